"""Recurring transfers."""

import calendar
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone
from hypothesis import strategies as st
from hypothesis.stateful import rule

from dev.tests.money_simulation.machine import USERS, Machine
from dev.tests.money_simulation.model import refuse_if
from dev.tests.money_simulation.prices import Price, build_free_price
from dev.tests.money_simulation.strategies import amounts, choose, currencies, indexes


@dataclass
class Schedule:
    id: str
    sender: str
    recipient: str
    price: Price
    frequency: str
    start_date: date
    next_run_index: int = 0
    is_paused: bool = False
    has_failed: bool = False

    def skip_due_runs(self):
        """Move past every run that is due, and return whether there was one."""
        first_index = self.next_run_index
        zone = get_zone(self.sender)
        while datetime.combine(self._get_next_date(), time(9), zone) <= timezone.now():
            self.next_run_index += 1
        return self.next_run_index > first_index

    def _get_next_date(self):
        if self.frequency == "weekly":
            return self.start_date + timedelta(weeks=self.next_run_index)
        year_count, month_index = divmod(self.start_date.month - 1 + self.next_run_index, 12)
        year, month = self.start_date.year + year_count, month_index + 1
        return date(year, month, min(self.start_date.day, calendar.monthrange(year, month)[1]))


def get_zone(user):
    return ZoneInfo(USERS[user][0])


class ScheduleRules(Machine):
    def __init__(self, *args):
        super().__init__(*args)
        self.schedules = []

    @rule(
        index=indexes,
        amount_minor=amounts,
        currency=currencies,
        frequency=st.sampled_from(["weekly", "monthly"]),
        day_count=st.integers(0, 3),
    )
    def create_schedule(self, index, amount_minor, currency, frequency, day_count):
        sender, recipient = self.choose_pair(index)
        start_date = timezone.localdate(timezone=get_zone(sender)) + timedelta(days=day_count)

        def update_model():
            self.model.check_contacts_exist(recipient)
            self.model.check_transaction_limit(amount_minor, currency)

        created = self.perform(
            "schedule",
            sender,
            "/recurring",
            update_model,
            contactId=self.contact_ids[sender, recipient],
            amountMinor=amount_minor,
            currency=currency,
            frequency=frequency,
            startDate=start_date,
        )
        if created:
            price = build_free_price(amount_minor, currency)
            self.schedules.append(
                Schedule(created["id"], sender, recipient, price, frequency, start_date)
            )

    @rule(index=indexes)
    def pause_or_resume_schedule(self, index):
        if (schedule := choose(self._list_schedules(), index)) is None:
            return

        def update_model():
            if schedule.is_paused:
                schedule.skip_due_runs()
            schedule.is_paused = not schedule.is_paused

        path = f"/recurring/{schedule.id}/{'resume' if schedule.is_paused else 'pause'}"
        self.perform("schedule pause", schedule.sender, path, update_model)

    @rule(index=indexes)
    def retry_failed_run(self, index):
        schedules = self._list_schedules()
        failed_schedules = [schedule for schedule in schedules if schedule.has_failed]
        if (schedule := choose(failed_schedules or schedules, index)) is None:
            return

        def update_model():
            refuse_if(not schedule.has_failed, "run_not_failed")
            self.model.transfer(schedule.sender, schedule.recipient, schedule.price)
            schedule.has_failed = False

        self.perform("run retry", schedule.sender, f"/recurring/{schedule.id}/retry", update_model)

    def run_due_schedules_in_model(self):
        for schedule in self._list_schedules():
            if not schedule.is_paused and schedule.skip_due_runs():
                self._run_schedule_in_model(schedule)

    def _run_schedule_in_model(self, schedule):
        refusal_code = self.apply_to_model(
            lambda: self.model.transfer(schedule.sender, schedule.recipient, schedule.price)
        )
        schedule.has_failed = refusal_code is not None
        self.statistics["recurring run", refusal_code or "applied"] += 1

    def _list_schedules(self):
        return [
            schedule
            for schedule in self.schedules
            if self.model.closed_users.isdisjoint([schedule.sender, schedule.recipient])
        ]
