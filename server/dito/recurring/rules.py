"""The checks that a preview and its action share."""

from http import HTTPStatus

from dateutil.relativedelta import relativedelta
from django.utils import timezone

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.payments.limits import check_transaction_limit
from dito.recurring.dates import Recurrence
from dito.recurring.models import Run, RunStatus, Schedule
from dito.recurring.selectors import list_schedules

MAX_SCHEDULE_COUNT = 100
MAX_YEARS_UNTIL_START = 5


def check_new_schedule(
    *, user: User, amount_minor: int, currency: str, recurrence: Recurrence
) -> None:
    """Refuse an invalid schedule. The balance and the daily limit are checked at each run."""
    _check_dates(user, recurrence)
    check_transaction_limit(amount_minor=amount_minor, currency=currency)
    if list_schedules(user=user).count() >= MAX_SCHEDULE_COUNT:
        raise RefusalError(
            "schedule_limit_reached",
            f"You can have {MAX_SCHEDULE_COUNT} recurring transfers. Delete one to add another.",
        )


def get_retryable_run(schedule: Schedule) -> Run:
    """Return the last run if it failed, or refuse."""
    if schedule.last_run is None or schedule.last_run.status != RunStatus.FAILED:
        raise RefusalError(
            "run_not_failed", "There’s no failed transfer to send.", status=HTTPStatus.CONFLICT
        )
    return schedule.last_run


def _check_dates(user: User, recurrence: Recurrence) -> None:
    today = timezone.localdate(timezone=user.zone_info)
    if recurrence.start_date < today:
        raise RefusalError(
            "start_date_invalid", "Choose today or a later date to start.", field="startDate"
        )
    if recurrence.start_date > today + relativedelta(years=MAX_YEARS_UNTIL_START):
        raise RefusalError(
            "start_date_invalid",
            f"Choose a start date in the next {MAX_YEARS_UNTIL_START} years.",
            field="startDate",
        )
    if recurrence.end_date and recurrence.end_date < recurrence.start_date:
        raise RefusalError(
            "end_date_invalid", "The end date can’t be before the start date.", field="endDate"
        )
