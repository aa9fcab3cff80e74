"""The per-transaction and daily limits, in USD equivalent. Fees do not count."""

from datetime import UTC, date, datetime, time, timedelta
from typing import NamedTuple

from django.db.models import F
from django.utils import timezone

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.core.errors import RefusalError
from dito.core.money import format_money
from dito.fx.selectors import get_usd_value_minor
from dito.payments.models import DailyUsage, Transaction

TRANSACTION_LIMIT_USD_MINOR = 10_000_00
DAILY_LIMIT_USD_MINOR = 25_000_00


class Limits(NamedTuple):
    transaction_limit_usd_minor: int
    daily_limit_usd_minor: int
    remaining_usd_minor: int
    resets_at: datetime


def get_limits(*, user: User) -> Limits:
    today = timezone.now().date()
    usages = DailyUsage.objects.filter(user=user, date=today)
    used_usd_minor = usages.values_list("usd_minor", flat=True).first() or 0
    return Limits(
        transaction_limit_usd_minor=TRANSACTION_LIMIT_USD_MINOR,
        daily_limit_usd_minor=DAILY_LIMIT_USD_MINOR,
        remaining_usd_minor=DAILY_LIMIT_USD_MINOR - used_usd_minor,
        resets_at=datetime.combine(today + timedelta(days=1), time.min, UTC),
    )


def check_transaction_limit(*, amount_minor: int, currency: str) -> int:
    """Refuse an amount above the per-transaction limit; otherwise return its USD value."""
    usd_minor = get_usd_value_minor(amount_minor=amount_minor, currency=currency)
    if usd_minor > TRANSACTION_LIMIT_USD_MINOR:
        limit = format_money(TRANSACTION_LIMIT_USD_MINOR, Currency.USD)
        raise RefusalError(
            "transaction_limit_exceeded",
            f"The most you can move at once is {limit}, or its equivalent.",
        )
    return usd_minor


def check_daily_limit(*, user: User, usd_minor: int) -> None:
    limits = get_limits(user=user)
    if usd_minor > limits.remaining_usd_minor:
        raise _build_daily_limit_refusal(user, limits)


def consume_daily_limit(*, user: User, usd_minor: int, day: date) -> None:
    """Add `usd_minor` to the counter of `day`, which stays locked until the transaction ends."""
    usage_with_capacity = DailyUsage.objects.filter(
        user=user, date=day, usd_minor__lte=DAILY_LIMIT_USD_MINOR - usd_minor
    )
    if usage_with_capacity.update(usd_minor=F("usd_minor") + usd_minor):
        return
    DailyUsage.objects.bulk_create([DailyUsage(user=user, date=day)], ignore_conflicts=True)
    if not usage_with_capacity.update(usd_minor=F("usd_minor") + usd_minor):
        raise _build_daily_limit_refusal(user, get_limits(user=user))


def restore_daily_limit(payment: Transaction) -> None:
    """Give a reversed payment's amount back to the day on which it was counted."""
    usage = DailyUsage.objects.filter(user_id=payment.user_id, date=payment.created_at.date())
    usage.update(usd_minor=F("usd_minor") - payment.limit_usd_minor)


def _build_daily_limit_refusal(user: User, limits: Limits) -> RefusalError:
    remaining = format_money(limits.remaining_usd_minor, Currency.USD)
    resets_at = limits.resets_at.astimezone(user.zone_info)
    return RefusalError(
        "daily_limit_exceeded",
        f"You have {remaining} left of your daily limit. It resets at {resets_at:%H:%M}.",
    )
