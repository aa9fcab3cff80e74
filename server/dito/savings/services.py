from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dito.accounts.models import User
from dito.core.idempotency import derive_action_id, make_idempotent
from dito.ledger.models import Account
from dito.ledger.services import Entry, Line, post_entries
from dito.notifications.events import publish_change
from dito.payments.limits import check_transaction_limit
from dito.payments.models import Transaction, TransactionStatus, TransactionType
from dito.proposals.models import ProposalAction
from dito.proposals.services import confirm_proposal
from dito.savings.accrual import accrue_interest
from dito.savings.models import SAVINGS_CURRENCY, TERMS_VERSION, SavingsAccount
from dito.savings.rules import check_deposit_allowed, check_eligibility, check_withdrawal_covered
from dito.savings.selectors import get_savings_balance_minor, get_unpaid_interest_minor


@make_idempotent(SavingsAccount)
def accept_terms(*, user: User, idempotency_key: UUID) -> SavingsAccount:
    check_eligibility(user=user)
    now = timezone.now()
    acceptance = {"terms_version": TERMS_VERSION, "terms_accepted_at": now}
    account, _ = SavingsAccount.objects.update_or_create(
        user=user,
        defaults=acceptance,
        create_defaults={**acceptance, "accrued_through": now.date() - timedelta(days=1)},
    )
    publish_change(user.id)
    return account


@make_idempotent(Transaction)
def deposit_to_savings(
    *, user: User, idempotency_key: UUID, amount_minor: int, proposal_id: UUID | None = None
) -> Transaction:
    _begin_move(user, proposal_id, ProposalAction.SAVINGS_IN, amount_minor)
    check_deposit_allowed(user=user)
    return post_savings_move(
        user=user, idempotency_key=idempotency_key, savings_change_minor=amount_minor
    )


@make_idempotent(Transaction)
def withdraw_from_savings(
    *, user: User, idempotency_key: UUID, amount_minor: int, proposal_id: UUID | None = None
) -> Transaction:
    """Move savings to the USD wallet. It needs neither eligibility nor the current terms."""
    _begin_move(user, proposal_id, ProposalAction.SAVINGS_OUT, amount_minor)
    check_withdrawal_covered(user=user, amount_minor=amount_minor)
    return post_savings_move(
        user=user, idempotency_key=idempotency_key, savings_change_minor=-amount_minor
    )


@transaction.atomic
def close_savings_account(*, user: User) -> bool:
    """Stop accruing, unless a balance or a whole cent of interest remains. Return whether it did.

    Call it before locking balances, as a deposit does. Less than a cent of interest is forfeited.
    """
    _lock_account(user)
    accrue_interest(user_ids=[user.id], today=timezone.now().date())
    if get_savings_balance_minor(user=user) or get_unpaid_interest_minor(user=user):
        return False
    SavingsAccount.objects.filter(user=user).delete()
    return True


def post_savings_move(
    *, user: User, idempotency_key: UUID, savings_change_minor: int
) -> Transaction:
    """Move money between the USD wallet and savings, inside the caller's transaction."""
    is_deposit = savings_change_minor > 0
    entry = Entry(
        id=derive_action_id(user_id=user.id, idempotency_key=idempotency_key),
        lines=[
            Line(Account.SAVINGS, SAVINGS_CURRENCY, savings_change_minor, user.id),
            Line(Account.WALLET, SAVINGS_CURRENCY, -savings_change_minor, user.id),
        ],
    )
    post_entries([entry])
    publish_change(user.id)
    return Transaction.objects.create(
        id=entry.id,
        entry_id=entry.id,
        user=user,
        idempotency_key=idempotency_key,
        type=TransactionType.SAVINGS_IN if is_deposit else TransactionType.SAVINGS_OUT,
        status=TransactionStatus.COMPLETED,
        title="Moved to savings" if is_deposit else "Moved from savings",
        amount_minor=abs(savings_change_minor),
        currency=SAVINGS_CURRENCY,
    )


def _begin_move(
    user: User, proposal_id: UUID | None, action: ProposalAction, amount_minor: int
) -> None:
    check_transaction_limit(amount_minor=amount_minor, currency=SAVINGS_CURRENCY)
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=action,
        amount_minor=amount_minor,
        currency=SAVINGS_CURRENCY,
    )
    # The entry is dated after this lock, so it cannot land on a day that has already accrued.
    _lock_account(user)


def _lock_account(user: User) -> None:
    SavingsAccount.objects.select_for_update().filter(user=user).first()
