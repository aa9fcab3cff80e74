"""The daily accrual and the monthly credit, for a batch of accounts in one transaction."""

from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID, uuid5

from django.db import transaction

from dito.accounts.models import User
from dito.core.money import format_money
from dito.ledger.models import Account
from dito.ledger.services import Entry, Line, post_entries
from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.models import Transaction, TransactionStatus, TransactionType
from dito.savings.interest import Credit, calculate_accrual
from dito.savings.models import SAVINGS_CURRENCY, SavingsAccount
from dito.savings.selectors import (
    get_balance_changes,
    get_balances_by_user,
    get_rates_by_date,
    list_accounts_to_accrue,
)


@transaction.atomic
def accrue_interest(*, user_ids: Iterable[UUID], today: date) -> None:
    """Accrue every UTC day before `today` that has not accrued, and credit each finished month."""
    pending = list_accounts_to_accrue(today=today).filter(pk__in=user_ids)
    accounts = list(pending.select_for_update().order_by("pk"))
    if not accounts:
        return
    locked_ids = [account.user_id for account in accounts]
    first_day = min(account.accrued_through for account in accounts) + timedelta(days=1)
    last_day = today - timedelta(days=1)
    balances = get_balances_by_user(user_ids=locked_ids)
    changes = get_balance_changes(user_ids=locked_ids, first_day=first_day)
    rates_by_date = get_rates_by_date()
    monthly_credits: list[tuple[UUID, Credit]] = []
    for account in accounts:
        accrual = calculate_accrual(
            accrued_through=account.accrued_through,
            accrued_units=account.accrued_units,
            last_day=last_day,
            balance_minor=balances[account.user_id],
            changes_by_date=changes[account.user_id],
            rates_by_date=rates_by_date,
        )
        account.accrued_through = last_day
        account.accrued_units = accrual.accrued_units
        account.earned_minor += sum(credit.amount_minor for credit in accrual.monthly_credits)
        monthly_credits += [(account.user_id, credit) for credit in accrual.monthly_credits]
    # An upsert of existing rows: `bulk_update` would compile a CASE branch per row and field.
    SavingsAccount.objects.bulk_create(
        accounts,
        update_conflicts=True,
        unique_fields=["user"],
        update_fields=["accrued_through", "accrued_units", "earned_minor"],
    )
    _pay_credits(monthly_credits)
    publish_change(*locked_ids)


def _pay_credits(monthly_credits: list[tuple[UUID, Credit]]) -> None:
    users = User.objects.in_bulk({user_id for user_id, _ in monthly_credits})
    payments = [_build_payment(users[user_id], credit) for user_id, credit in monthly_credits]
    post_entries(_build_entry(user_id, credit) for user_id, credit in monthly_credits)
    Transaction.objects.bulk_create(payments)
    for payment in payments:
        notify_user(
            user=payment.user,
            category=NotificationCategory.SAVINGS,
            title=f"You earned {format_money(payment.amount_minor, SAVINGS_CURRENCY)}",
            body=f"{payment.title} was added to your savings.",
            link="/savings",
        )


def _build_entry(user_id: UUID, credit: Credit) -> Entry:
    return Entry(
        id=_derive_credit_id(user_id, credit),
        effective_date=credit.effective_date,
        lines=[
            Line(Account.INTEREST, SAVINGS_CURRENCY, -credit.amount_minor),
            Line(Account.SAVINGS, SAVINGS_CURRENCY, credit.amount_minor, user_id),
        ],
    )


def _build_payment(user: User, credit: Credit) -> Transaction:
    credit_id = _derive_credit_id(user.id, credit)
    return Transaction(
        id=credit_id,
        entry_id=credit_id,
        user=user,
        type=TransactionType.INTEREST,
        status=TransactionStatus.COMPLETED,
        title=f"{credit.effective_date - timedelta(days=1):%B} interest",
        amount_minor=credit.amount_minor,
        currency=SAVINGS_CURRENCY,
    )


def _derive_credit_id(user_id: UUID, credit: Credit) -> UUID:
    """Return one id per user and month, so the primary key refuses a second credit."""
    return uuid5(user_id, f"interest:{credit.effective_date}")
