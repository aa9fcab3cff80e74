"""The only code that writes postings and balances."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass, field
from datetime import date
from itertools import product
from uuid import UUID, uuid4

from django.db import IntegrityError
from django.utils import timezone

from dito.core.currencies import Currency
from dito.core.errors import get_constraint_name
from dito.ledger.errors import AccountClosedError, InsufficientBalanceError
from dito.ledger.models import (
    EMPTY_CLOSED_BALANCE_CONSTRAINT,
    NON_NEGATIVE_BALANCE_CONSTRAINT,
    USER_ACCOUNTS,
    Account,
    Balance,
    Posting,
)


@dataclass(frozen=True)
class Line:
    account: Account
    currency: str
    amount_minor: int
    user_id: UUID | None = None


@dataclass(frozen=True)
class Entry:
    lines: Sequence[Line]
    effective_date: date = field(default_factory=lambda: timezone.now().date())
    id: UUID = field(default_factory=uuid4)


def post_entry(lines: Sequence[Line]) -> UUID:
    """Post `lines` as one entry dated today (UTC) and return its id. See `post_entries`."""
    entry = Entry(lines)
    post_entries([entry])
    return entry.id


def post_entries(entries: Iterable[Entry]) -> None:
    """Post `entries` in one statement, which also locks and updates the balances.

    Lines of zero are dropped. `InsufficientBalanceError` and `AccountClosedError` abort the
    enclosing `atomic` block, so catch them outside it.
    """
    postings = [
        Posting(
            entry_id=entry.id,
            effective_date=entry.effective_date,
            account=line.account,
            user_id=line.user_id,
            currency=line.currency,
            amount_minor=line.amount_minor,
        )
        for entry in entries
        for line in entry.lines
        if line.amount_minor != 0
    ]
    try:
        Posting.objects.bulk_create(postings)
    except IntegrityError as error:
        constraint_name = get_constraint_name(error)
        if constraint_name == NON_NEGATIVE_BALANCE_CONSTRAINT:
            raise InsufficientBalanceError from error
        if constraint_name == EMPTY_CLOSED_BALANCE_CONSTRAINT:
            raise AccountClosedError from error
        raise


def reverse_entry(entry_id: UUID) -> UUID:
    """Post the opposite of every line of `entry_id` and return the new entry's id."""
    return post_entry(
        [
            Line(Account(posting.account), posting.currency, -posting.amount_minor, posting.user_id)
            for posting in Posting.objects.filter(entry_id=entry_id)
        ]
    )


def lock_wallets(wallets: Iterable[tuple[UUID, str]]) -> None:
    """Lock each (user_id, currency), as a transaction must before it posts more than once.

    The upsert also covers a wallet that has no row yet, which a SELECT could not lock.
    """
    Balance.objects.bulk_create(
        [
            Balance(user_id=user_id, account=Account.WALLET, currency=currency)
            for user_id, currency in sorted(set(wallets))
        ],
        update_conflicts=True,
        unique_fields=["user", "account", "currency"],
        update_fields=["updated_at"],
    )


def close_balances(*, user_id: UUID) -> bool:
    """Make every account of `user_id` refuse credits, unless one of them holds money.

    Return whether they closed. The balances stay locked until the transaction ends.
    """
    if any(balance.amount_minor for balance in _lock_balances(user_id)):
        return False
    # A row for every currency, so that a concurrent first credit meets a closed one.
    Balance.objects.bulk_create(
        [
            Balance(user_id=user_id, account=account, currency=currency, is_closed=True)
            for account, currency in sorted(product(USER_ACCOUNTS, Currency.values))
        ],
        ignore_conflicts=True,
    )
    balances = Balance.objects.filter(user_id=user_id)
    if any(balance.amount_minor for balance in _lock_balances(user_id)):
        balances.filter(is_closed=True).delete()
        return False
    balances.update(is_closed=True)
    return True


def _lock_balances(user_id: UUID) -> list[Balance]:
    balances = Balance.objects.select_for_update().filter(user_id=user_id)
    return list(balances.order_by("account", "currency"))
