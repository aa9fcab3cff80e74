from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date, timedelta
from typing import NamedTuple
from uuid import UUID

from django.db.models import QuerySet, Sum
from django.utils import timezone

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.ledger.models import Account, Balance, Posting
from dito.ledger.selectors import get_balance_minor
from dito.payments.models import Transaction
from dito.savings.interest import (
    UNITS_PER_MINOR,
    get_next_credit_date,
    get_rate_bps,
    iterate_closing_balances,
    round_to_minor,
)
from dito.savings.models import (
    SAVINGS_CURRENCY,
    TERMS_VERSION,
    ExcludedCountry,
    SavingsAccount,
    SavingsRate,
)

LATEST_TRANSACTION_COUNT = 10


class RateChange(NamedTuple):
    rate_bps: int
    effective_date: date


class BalancePoint(NamedTuple):
    date: date
    balance_minor: int


@dataclass(frozen=True)
class Savings:
    balance_minor: int
    current_rate_bps: int
    rate_change: RateChange | None
    accrued_minor: int
    earned_minor: int
    next_credit_date: date
    has_accepted_terms: bool
    ineligibility: RefusalError | None


def get_savings(*, user: User) -> Savings:
    today = timezone.now().date()
    rates_by_date = get_rates_by_date()
    account = SavingsAccount.objects.filter(user=user).first()
    return Savings(
        balance_minor=get_savings_balance_minor(user=user),
        current_rate_bps=get_rate_bps(rates_by_date, today),
        rate_change=_find_rate_change(rates_by_date, today),
        accrued_minor=round_to_minor(account.accrued_units) if account else 0,
        earned_minor=account.earned_minor if account else 0,
        next_credit_date=get_next_credit_date(today),
        has_accepted_terms=account is not None and account.terms_version == TERMS_VERSION,
        ineligibility=find_ineligibility(user=user),
    )


def get_savings_balance_minor(*, user: User) -> int:
    return get_balance_minor(user_id=user.id, currency=SAVINGS_CURRENCY, account=Account.SAVINGS)


def get_unpaid_interest_minor(*, user: User) -> int:
    """Return the whole cents that have accrued and await the next monthly credit."""
    accounts = SavingsAccount.objects.filter(user=user)
    return (accounts.values_list("accrued_units", flat=True).first() or 0) // UNITS_PER_MINOR


def get_rates_by_date() -> dict[date, int]:
    rates = SavingsRate.objects.order_by("effective_date", "created_at")
    return dict(rates.values_list("effective_date", "rate_bps"))


def get_current_rate_bps() -> int:
    return get_rate_bps(get_rates_by_date(), timezone.now().date())


def find_ineligibility(*, user: User) -> RefusalError | None:
    """Return the reason why `user` cannot deposit, if there is one."""
    if not user.is_verified:
        return RefusalError("verification_required", "Verify your identity to start saving.")
    if not user.savings_eligible:
        return RefusalError("savings_ineligible", "Savings isn’t available for your account.")
    if ExcludedCountry.objects.filter(code=user.country).exists():
        return RefusalError("savings_ineligible", "Savings isn’t available in your country.")
    return None


def list_balance_history(*, user: User, day_count: int) -> list[BalancePoint]:
    """Return the closing balance of each of the last `day_count` UTC days, oldest first."""
    today = timezone.now().date()
    first_day = today - timedelta(days=day_count - 1)
    closing_balances = iterate_closing_balances(
        first_day=first_day,
        last_day=today,
        balance_minor=get_savings_balance_minor(user=user),
        changes_by_date=get_balance_changes(user_ids=[user.id], first_day=first_day)[user.id],
    )
    return [BalancePoint(*closing_balance) for closing_balance in closing_balances]


def list_latest_transactions(*, user: User) -> QuerySet[Transaction]:
    # A savings entry shares its id with its transaction, so no other activity is scanned.
    postings = Posting.objects.filter(user=user, account=Account.SAVINGS)
    entry_ids = postings.order_by("-effective_date", "-id").values("entry_id")
    latest = Transaction.objects.filter(id__in=entry_ids[:LATEST_TRANSACTION_COUNT])
    return latest.order_by("-created_at")


def get_balances_by_user(*, user_ids: Iterable[UUID]) -> dict[UUID, int]:
    balances = Balance.objects.filter(user_id__in=user_ids, account=Account.SAVINGS)
    return defaultdict(int, balances.values_list("user_id", "amount_minor"))


def get_balance_changes(
    *, user_ids: Iterable[UUID], first_day: date
) -> dict[UUID, dict[date, int]]:
    """Return each user's net change of the savings balance per date, from `first_day` on."""
    postings = Posting.objects.filter(
        user_id__in=user_ids, account=Account.SAVINGS, effective_date__gte=first_day
    )
    rows = postings.values_list("user_id", "effective_date").annotate(Sum("amount_minor"))
    changes: dict[UUID, dict[date, int]] = defaultdict(dict)
    for user_id, day, change_minor in rows:
        changes[user_id][day] = change_minor
    return changes


def list_accounts_to_accrue(*, today: date) -> QuerySet[SavingsAccount]:
    return SavingsAccount.objects.filter(accrued_through__lt=today - timedelta(days=1))


def _find_rate_change(rates_by_date: dict[date, int], today: date) -> RateChange | None:
    current_rate_bps = get_rate_bps(rates_by_date, today)
    for effective_date, rate_bps in rates_by_date.items():
        if effective_date > today and rate_bps != current_rate_bps:
            return RateChange(rate_bps, effective_date)
    return None
