"""Pays due schedules. A run and the schedule's next date commit together, under its row lock."""

import logging
from collections.abc import Iterable
from datetime import date, datetime
from uuid import UUID, uuid5

from django.db import transaction

from dito.accounts.models import User
from dito.contacts.selectors import get_recipient
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.money import format_money
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.models import ReferenceType, Transaction, TransactionStatus, TransactionType
from dito.payments.pricing import Price
from dito.payments.transfers import Reference, transfer_money
from dito.recurring.dates import RUN_TIME, get_latest_due_day
from dito.recurring.models import Run, RunStatus, Schedule, ScheduleStatus
from dito.recurring.selectors import filter_due_schedules

logger = logging.getLogger(__name__)


def run_schedules(*, schedule_ids: Iterable[UUID], now: datetime) -> None:
    """Run each schedule that is due at `now`. One that raises stays due for the next job."""
    # A backlog is queued again every minute, so a batch that is already done must cost little.
    due_schedules = filter_due_schedules(Schedule.objects.filter(id__in=schedule_ids), now=now)
    for schedule_id in due_schedules.order_by("created_at").values_list("id", flat=True):
        try:
            _run_schedule(schedule_id, now)
        except Exception:
            logger.exception("schedule run raised: schedule_id=%s", schedule_id)


def pay_schedule(*, schedule: Schedule, idempotency_key: UUID) -> Transaction:
    """Make one payment of the locked `schedule`, inside the caller's transaction."""
    if not schedule.user.is_verified:
        raise RefusalError("verification_required", "Your account can’t send money right now.")
    return transfer_money(
        sender=schedule.user,
        idempotency_key=idempotency_key,
        recipient=get_recipient(schedule.contact),
        price=Price(schedule.amount_minor, schedule.currency),
        note=schedule.note,
        reference=Reference(ReferenceType.RECURRING, schedule.id),
    )


@transaction.atomic
def _run_schedule(schedule_id: UUID, now: datetime) -> None:
    schedule = (
        Schedule.objects.select_for_update(of=["self"], no_key=True, skip_locked=True)
        .select_related("user", "contact__counterparty")
        .filter(pk=schedule_id, status=ScheduleStatus.ACTIVE)
        .first()
    )
    if schedule is None or schedule.next_run is None:
        return
    due_dates = schedule.recurrence.list_dates(
        first_day=schedule.next_run,
        last_day=get_latest_due_day(now=now, zone=schedule.user.zone_info),
    )
    if not due_dates:
        return
    *missed_runs, run = [_build_run(schedule, due_date) for due_date in due_dates]
    _attempt_payment(schedule, run)
    Run.objects.bulk_create([*missed_runs, run])
    schedule.last_run = run
    schedule.needs_attention = run.status == RunStatus.FAILED
    schedule.advance_past(run.due_date)
    schedule.save(update_fields=["last_run", "needs_attention", "next_run", "status"])
    _notify_outcome(schedule, run)


def _build_run(schedule: Schedule, due_date: date) -> Run:
    due_at = datetime.combine(due_date, RUN_TIME, schedule.user.zone_info)
    return Run(schedule=schedule, due_date=due_date, due_at=due_at, status=RunStatus.MISSED)


def _attempt_payment(schedule: Schedule, run: Run) -> None:
    idempotency_key = uuid5(schedule.id, run.due_date.isoformat())
    try:
        run.transaction = _pay_run(
            user=schedule.user, idempotency_key=idempotency_key, schedule=schedule
        )
        run.status = RunStatus.COMPLETED
    except RefusalError as refusal:
        run.status = RunStatus.FAILED
        run.failure_code = refusal.code
        run.failure_reason = refusal.message
        run.transaction = _create_failed_transaction(schedule, refusal.message)


@make_idempotent(Transaction)
def _pay_run(*, user: User, idempotency_key: UUID, schedule: Schedule) -> Transaction:
    return pay_schedule(schedule=schedule, idempotency_key=idempotency_key)


def _create_failed_transaction(schedule: Schedule, reason: str) -> Transaction:
    return Transaction.objects.create(
        user=schedule.user,
        type=TransactionType.SEND,
        status=TransactionStatus.FAILED,
        title=schedule.contact.name,
        counterparty=schedule.contact.counterparty,
        amount_minor=schedule.amount_minor,
        currency=schedule.currency,
        note=schedule.note,
        failure_reason=reason,
        reference_type=ReferenceType.RECURRING,
        reference_id=schedule.id,
    )


def _notify_outcome(schedule: Schedule, run: Run) -> None:
    payment = f"{format_money(schedule.amount_minor, schedule.currency)} to {schedule.contact.name}"
    if run.status == RunStatus.COMPLETED:
        title, body = f"Sent {payment}", f"Your {schedule.frequency} transfer went through."
    else:
        title, body = f"Couldn’t send {payment}", f"{run.failure_reason.removesuffix('.')}."
    if schedule.next_run:
        body += f" The next one is on {schedule.next_run:%B} {schedule.next_run.day}."
    else:
        body += " That was the last one."
    notify_user(
        user=schedule.user,
        category=NotificationCategory.RECURRING,
        title=title,
        body=body,
        link=f"/recurring/{schedule.id}",
    )
