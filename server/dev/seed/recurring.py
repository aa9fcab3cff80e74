from datetime import datetime, timedelta
from uuid import uuid4

import time_machine
from django.utils import timezone

from dev.seed.clock import set_clock_back
from dev.seed.people import People
from dito.contacts.models import Contact
from dito.recurring.dates import RUN_TIME, Frequency
from dito.recurring.models import Schedule
from dito.recurring.runs import run_schedules
from dito.recurring.services import create_schedule, pause_schedule

# (friend, amount in minor units, currency, frequency, days since the start, note)
ACTIVE_SCHEDULES = [
    ("mom", 100_00, "USD", Frequency.MONTHLY, 110, "Phone plan"),
    ("maria", 12_00, "EUR", Frequency.WEEKLY, 52, "Portuguese lesson"),
    # The sample user holds no yen, so this one fails.
    ("kenji", 3_000, "JPY", Frequency.MONTHLY, 2, "Streaming"),
]


def seed_schedules(people: People) -> None:
    for handle, amount_minor, currency, frequency, days_ago, note in ACTIVE_SCHEDULES:
        with set_clock_back(days=days_ago):
            schedule = _create_sample_schedule(
                people.contacts[handle], amount_minor, currency, frequency, note
            )
        _run_until(schedule, timezone.now())
    with set_clock_back(days=75):
        schedule = _create_sample_schedule(
            people.contacts["alex"], 15_00, "USD", Frequency.WEEKLY, "Five-a-side"
        )
    _run_until(schedule, timezone.now() - timedelta(days=50))
    pause_schedule(user=people.user, idempotency_key=uuid4(), schedule_id=schedule.id)


def _create_sample_schedule(
    contact: Contact, amount_minor: int, currency: str, frequency: str, note: str
) -> Schedule:
    return create_schedule(
        user=contact.owner,
        idempotency_key=uuid4(),
        contact_id=contact.id,
        amount_minor=amount_minor,
        currency=currency,
        frequency=frequency,
        start_date=timezone.now().date(),
        note=note,
    )


def _run_until(schedule: Schedule, end: datetime) -> None:
    for due_date in schedule.recurrence.list_dates(
        first_day=schedule.start_date, last_day=end.date()
    ):
        due_at = datetime.combine(due_date, RUN_TIME, schedule.user.zone_info)
        if due_at <= end:
            with time_machine.travel(due_at):
                run_schedules(schedule_ids=[schedule.id], now=due_at)
