"""Deposits from a card and withdrawals to one."""

from uuid import UUID

from dito.accounts.models import User
from dito.core.idempotency import derive_action_id, make_idempotent
from dito.funding.card_services import lock_card
from dito.funding.gateway import get_card_gateway
from dito.funding.models import Card, CardPayment
from dito.funding.selectors import check_card_usable
from dito.ledger.models import Account
from dito.notifications.events import publish_change
from dito.payments.limits import check_transaction_limit
from dito.payments.models import Transaction, TransactionStatus, TransactionType
from dito.payments.pricing import Price
from dito.payments.provider_payments import submit_payment
from dito.payments.transfers import start_outgoing_payment


def deposit_money(
    *, user: User, idempotency_key: UUID, card_id: UUID, amount_minor: int, currency: str
) -> Transaction:
    """Charge the card. The wallet is credited only when the gateway reports success."""
    deposit = _start_deposit(
        user=user,
        idempotency_key=idempotency_key,
        card_id=card_id,
        amount_minor=amount_minor,
        currency=currency,
    )
    return submit_payment(deposit)


def withdraw_money(
    *, user: User, idempotency_key: UUID, card_id: UUID, amount_minor: int, currency: str
) -> Transaction:
    """Debit the wallet and pay out to the card. A failed payout is refunded."""
    withdrawal = _start_withdrawal(
        user=user,
        idempotency_key=idempotency_key,
        card_id=card_id,
        amount_minor=amount_minor,
        currency=currency,
    )
    return submit_payment(withdrawal)


@make_idempotent(Transaction)
def _start_deposit(
    *, user: User, idempotency_key: UUID, card_id: UUID, amount_minor: int, currency: str
) -> Transaction:
    card = _lock_usable_card(user, card_id)
    check_transaction_limit(amount_minor=amount_minor, currency=currency)
    deposit = Transaction.objects.create(
        id=derive_action_id(user_id=user.id, idempotency_key=idempotency_key),
        user=user,
        idempotency_key=idempotency_key,
        type=TransactionType.DEPOSIT,
        status=TransactionStatus.PENDING,
        title=card.label,
        amount_minor=amount_minor,
        currency=currency,
    )
    CardPayment.objects.create(transaction=deposit, card=card)
    publish_change(user.id)
    return deposit


@make_idempotent(Transaction)
def _start_withdrawal(
    *, user: User, idempotency_key: UUID, card_id: UUID, amount_minor: int, currency: str
) -> Transaction:
    card = _lock_usable_card(user, card_id)
    withdrawal = start_outgoing_payment(
        user=user,
        idempotency_key=idempotency_key,
        price=Price(amount_minor, currency),
        clearing_account=Account.CARD_CLEARING,
        transaction_type=TransactionType.WITHDRAWAL,
        title=card.label,
    )
    CardPayment.objects.create(transaction=withdrawal, card=card)
    return withdrawal


def _lock_usable_card(user: User, card_id: UUID) -> Card:
    # Refuses a missing gateway before anything is debited.
    get_card_gateway()
    card = lock_card(user=user, card_id=card_id)
    check_card_usable(card)
    return card
