from datetime import date
from uuid import UUID

from dito.accounts.models import User
from dito.contacts.selectors import get_recipient
from dito.payments.previews import Preview, find_recipient, find_refusal, preview_debit
from dito.payments.pricing import Price
from dito.recurring.dates import Recurrence
from dito.recurring.rules import check_new_schedule, get_retryable_run
from dito.recurring.selectors import get_schedule


def preview_schedule(
    *,
    user: User,
    contact_id: UUID,
    amount_minor: int,
    currency: str,
    frequency: str,
    start_date: date,
    end_date: date | None = None,
) -> Preview:
    recurrence = Recurrence(frequency, start_date, end_date)
    recipient, refusal = find_recipient(user, contact_id)
    refusal = refusal or find_refusal(
        lambda: check_new_schedule(
            user=user, amount_minor=amount_minor, currency=currency, recurrence=recurrence
        )
    )
    return Preview(Price(amount_minor, currency), recipient, refusal=refusal)


def preview_retry(*, user: User, schedule_id: UUID) -> Preview:
    schedule = get_schedule(user=user, schedule_id=schedule_id)
    recipient_refusal = find_refusal(lambda: get_recipient(schedule.contact))
    return preview_debit(
        user=user,
        price=Price(schedule.amount_minor, schedule.currency),
        recipient=None if recipient_refusal else get_recipient(schedule.contact),
        refusal=find_refusal(lambda: get_retryable_run(schedule)) or recipient_refusal,
    )
