"""What a user does to a schedule. Every change happens under the schedule's row lock."""

from datetime import date
from http import HTTPStatus
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from dito.accounts.models import User
from dito.contacts.selectors import get_contact, get_recipient
from dito.contacts.services import mark_contact_used
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.money import format_money
from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.models import Transaction
from dito.proposals.models import ProposalAction
from dito.proposals.services import confirm_proposal
from dito.recurring.dates import Recurrence, get_latest_due_day
from dito.recurring.models import RunStatus, Schedule, ScheduleStatus
from dito.recurring.rules import check_new_schedule, get_retryable_run
from dito.recurring.runs import pay_schedule


@make_idempotent(Schedule)
def create_schedule(
    *,
    user: User,
    idempotency_key: UUID,
    contact_id: UUID,
    amount_minor: int,
    currency: str,
    frequency: str,
    start_date: date,
    end_date: date | None = None,
    note: str = "",
    proposal_id: UUID | None = None,
) -> Schedule:
    contact = get_contact(user=user, contact_id=contact_id)
    get_recipient(contact)
    recurrence = Recurrence(frequency, start_date, end_date)
    check_new_schedule(
        user=user, amount_minor=amount_minor, currency=currency, recurrence=recurrence
    )
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.RECURRING,
        amount_minor=amount_minor,
        currency=currency,
        contact_ids=[contact_id],
        details={"frequency": frequency, "start_date": start_date, "end_date": end_date},
    )
    mark_contact_used(contact)
    publish_change(user.id)
    return Schedule.objects.create(
        user=user,
        contact=contact,
        amount_minor=amount_minor,
        currency=currency,
        note=note,
        frequency=frequency,
        start_date=start_date,
        end_date=end_date,
        next_run=start_date,
    )


@make_idempotent(Schedule)
def pause_schedule(*, user: User, idempotency_key: UUID, schedule_id: UUID) -> Schedule:
    schedule = _lock_schedule(user, schedule_id)
    _check_not_ended(schedule)
    schedule.status = ScheduleStatus.PAUSED
    return _save_schedule(schedule)


@make_idempotent(Schedule)
def resume_schedule(*, user: User, idempotency_key: UUID, schedule_id: UUID) -> Schedule:
    """Continue from the next due date that is still ahead. Nothing is paid for the pause."""
    schedule = _lock_schedule(user, schedule_id)
    _check_not_ended(schedule)
    if schedule.status == ScheduleStatus.ACTIVE:
        return schedule
    schedule.status = ScheduleStatus.ACTIVE
    latest_due_day = get_latest_due_day(now=timezone.now(), zone=user.zone_info)
    if schedule.next_run and schedule.next_run <= latest_due_day:
        schedule.advance_past(latest_due_day)
    return _save_schedule(schedule)


@make_idempotent(Transaction)
def retry_failed_run(*, user: User, idempotency_key: UUID, schedule_id: UUID) -> Transaction:
    """Pay the last run, which failed. The next run does not move."""
    schedule = _lock_schedule(user, schedule_id)
    run = get_retryable_run(schedule)
    payment = pay_schedule(schedule=schedule, idempotency_key=idempotency_key)
    run.transaction = payment
    run.status = RunStatus.COMPLETED
    run.failure_code = run.failure_reason = ""
    run.save()
    schedule.needs_attention = False
    _save_schedule(schedule)
    return payment


@make_idempotent(Schedule)
def dismiss_failed_run(*, user: User, idempotency_key: UUID, schedule_id: UUID) -> Schedule:
    schedule = _lock_schedule(user, schedule_id)
    schedule.needs_attention = False
    return _save_schedule(schedule)


@transaction.atomic
def delete_schedule(*, user: User, schedule_id: UUID) -> None:
    """Delete a schedule. Deleting it again succeeds, so a retry needs no key."""
    get_object_or_404(user.schedules, id=schedule_id)
    _end_schedules(user.schedules.filter(id=schedule_id), is_deleted=True)
    publish_change(user.id)


def end_user_schedules(*, user: User) -> None:
    """End every schedule of `user`. Call it before locking balances, as a run does."""
    _end_schedules(user.schedules.filter(is_deleted=False), is_deleted=False)
    publish_change(user.id)


def end_schedules_to_recipient(*, recipient: User) -> None:
    """End the schedules that pay `recipient`. Call it before locking balances, as a run does."""
    schedules = Schedule.objects.filter(contact__counterparty=recipient).exclude(
        status=ScheduleStatus.ENDED
    )
    for schedule in schedules.select_related("user"):
        amount = format_money(schedule.amount_minor, schedule.currency)
        notify_user(
            user=schedule.user,
            category=NotificationCategory.RECURRING,
            title=f"Your {schedule.frequency} transfer of {amount} has ended",
            body="The recipient closed their account.",
            link="/recurring",
        )
    _end_schedules(schedules, is_deleted=False)


def _end_schedules(schedules: QuerySet[Schedule], *, is_deleted: bool) -> None:
    schedules.update(
        status=ScheduleStatus.ENDED, next_run=None, needs_attention=False, is_deleted=is_deleted
    )


def _lock_schedule(user: User, schedule_id: UUID) -> Schedule:
    # No join: after a wait for the lock, PostgreSQL would return the joined rows' old versions.
    schedules = user.schedules.select_for_update(no_key=True)
    return get_object_or_404(schedules, id=schedule_id, is_deleted=False)


def _check_not_ended(schedule: Schedule) -> None:
    if schedule.status == ScheduleStatus.ENDED:
        raise RefusalError(
            "schedule_ended", "This recurring transfer has ended.", status=HTTPStatus.CONFLICT
        )


def _save_schedule(schedule: Schedule) -> Schedule:
    schedule.save()
    publish_change(schedule.user_id)
    return schedule
