"""Pix payments."""

from uuid import UUID

from django.db import transaction

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.core.idempotency import make_idempotent
from dito.ledger.models import Account
from dito.notifications.events import publish_change
from dito.payments.models import Transaction, TransactionType
from dito.payments.pricing import redeem_price
from dito.payments.transfers import start_outgoing_payment
from dito.pix.gateway import get_pix_gateway
from dito.pix.models import PixPayment, PixRegistration
from dito.pix.refunds import MIN_POLL_INTERVAL
from dito.pix.rules import (
    check_not_duplicate,
    check_not_expired,
    check_paid_from_usd,
    get_payable_amount,
)
from dito.pix.selectors import get_parse, get_payment
from dito.pix.setup import check_pix_ready
from dito.proposals.models import ProposalAction
from dito.proposals.services import confirm_proposal


@make_idempotent(Transaction)
def start_pix_payment(
    *,
    user: User,
    idempotency_key: UUID,
    parse_id: UUID,
    quote_id: UUID,
    brl_minor: int | None = None,
    note: str = "",
    allow_duplicate: bool = False,
    proposal_id: UUID | None = None,
) -> Transaction:
    """Debit the quote into Pix clearing. Pass the pending result to `submit_payment`."""
    check_pix_ready(user)
    # Raises without a configured gateway, before anything is debited.
    get_pix_gateway()
    parse = get_parse(user=user, parse_id=parse_id)
    check_not_expired(parse)
    amount_minor = get_payable_amount(parse, brl_minor)
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.PIX,
        amount_minor=amount_minor,
        currency=Currency.BRL,
        details={"pix_parse_id": parse.id},
    )
    price = redeem_price(
        user=user, amount_minor=amount_minor, currency=Currency.BRL, quote_id=quote_id
    )
    check_paid_from_usd(price)
    pending = start_outgoing_payment(
        user=user,
        idempotency_key=idempotency_key,
        price=price,
        clearing_account=Account.PIX_CLEARING,
        transaction_type=TransactionType.PIX,
        title=parse.payee_name,
        note=note,
    )
    # After the debit, whose balance lock makes a concurrent payment of this code visible.
    if not allow_duplicate:
        check_not_duplicate(parse, amount_minor)
    PixPayment.objects.create(
        transaction=pending,
        user=user,
        parse=parse,
        brl_minor=amount_minor,
        next_refund_poll_at=pending.created_at + MIN_POLL_INTERVAL,
        created_at=pending.created_at,
    )
    return pending


def update_payment_note(*, user: User, transaction_id: UUID, note: str) -> PixPayment:
    payment = get_payment(user=user, transaction_id=transaction_id)
    payment.transaction.note = note
    payment.transaction.save(update_fields=["note"])
    publish_change(user.id)
    return payment


@transaction.atomic
def erase_pix_data(*, user: User) -> None:
    """Erase whom a closed account paid. Amounts and end-to-end ids stay, for late refunds."""
    user.pix_parses.filter(payments__isnull=True).delete()
    user.pix_parses.update(
        qr_payload="",
        pix_key="",
        payee_name="",
        institution_name="",
        account_reference="",
        txid="",
        message="",
    )
    PixRegistration.objects.filter(user=user).delete()
    User.objects.filter(id=user.id).update(pix_ready=False)
