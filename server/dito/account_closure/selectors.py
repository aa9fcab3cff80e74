from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db import models

from dito.account_closure.models import DeletionStatus
from dito.accounts.models import User
from dito.ledger.selectors import get_wallet_balances
from dito.payments.models import TransactionStatus
from dito.savings.models import SAVINGS_CURRENCY
from dito.savings.selectors import get_savings_balance_minor, get_unpaid_interest_minor
from dito.tabs.selectors import list_unsettled_tabs


class BlockerKind(models.TextChoices):
    BALANCE = "balance"
    SAVINGS = "savings"
    INTEREST = "interest"
    TAB = "tab"
    PENDING_PAYMENT = "pending_payment"


class Blocker(NamedTuple):
    """Money that keeps an account open. A tab's amount is negative when the user owes it."""

    kind: BlockerKind
    amount_minor: int
    currency: str
    # Of the tab or the transaction.
    id: UUID | None = None
    name: str = ""


class Deletion(NamedTuple):
    requested_at: datetime | None
    is_closed: bool
    blockers: list[Blocker]


def get_deletion(*, user: User) -> Deletion:
    deletion_request = user.deletion_requests.exclude(status=DeletionStatus.WITHDRAWN).first()
    if deletion_request is None:
        return Deletion(None, False, list_blockers(user=user))
    is_closed = deletion_request.status == DeletionStatus.COMPLETED
    return Deletion(deletion_request.created_at, is_closed, list_blockers(user=user))


def list_blockers(*, user: User) -> list[Blocker]:
    balances = get_wallet_balances(user_id=user.id)
    tabs = list_unsettled_tabs(user=user).order_by("name")
    payments = user.transactions.filter(status=TransactionStatus.PENDING)
    blockers = [
        *(Blocker(BlockerKind.BALANCE, amount, currency) for currency, amount in balances.items()),
        Blocker(BlockerKind.SAVINGS, get_savings_balance_minor(user=user), SAVINGS_CURRENCY),
        Blocker(BlockerKind.INTEREST, get_unpaid_interest_minor(user=user), SAVINGS_CURRENCY),
        *(Blocker(BlockerKind.TAB, tab.net_minor, tab.currency, tab.id, tab.name) for tab in tabs),
        *(
            Blocker(BlockerKind.PENDING_PAYMENT, row.total_minor, row.currency, row.id, row.title)
            for row in payments
        ),
    ]
    return [blocker for blocker in blockers if blocker.amount_minor != 0]
