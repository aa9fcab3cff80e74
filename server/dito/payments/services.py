"""Sends and exchanges."""

from typing import NamedTuple
from uuid import UUID

from dito.accounts.models import User
from dito.contacts.selectors import get_contact, get_recipient
from dito.contacts.services import mark_contact_used
from dito.core.idempotency import make_idempotent, resolve_idempotency_key
from dito.fx.models import Quote
from dito.fx.selectors import get_quote
from dito.fx.services import redeem_quote
from dito.ledger.models import Account
from dito.ledger.services import Line, post_entry
from dito.notifications.events import publish_change
from dito.payments.limits import check_transaction_limit
from dito.payments.models import Transaction, TransactionStatus, TransactionType
from dito.payments.pricing import Price, redeem_price
from dito.payments.transfers import transfer_money
from dito.proposals.models import ProposalAction
from dito.proposals.services import confirm_proposal


class ActionResolution(NamedTuple):
    status: str
    transaction: Transaction | None


@make_idempotent(Transaction)
def send_money(
    *,
    user: User,
    idempotency_key: UUID,
    contact_id: UUID,
    amount_minor: int,
    currency: str,
    quote_id: UUID | None = None,
    note: str = "",
    proposal_id: UUID | None = None,
) -> Transaction:
    """Deliver `amount_minor` of `currency`; with `quote_id`, from the quote's source currency."""
    contact = get_contact(user=user, contact_id=contact_id)
    recipient = get_recipient(contact)
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.SEND,
        amount_minor=amount_minor,
        currency=currency,
        contact_ids=[contact_id],
    )
    mark_contact_used(contact)
    price = redeem_price(user=user, amount_minor=amount_minor, currency=currency, quote_id=quote_id)
    return transfer_money(
        sender=user, idempotency_key=idempotency_key, recipient=recipient, price=price, note=note
    )


@make_idempotent(Transaction)
def exchange_money(
    *, user: User, idempotency_key: UUID, quote_id: UUID, proposal_id: UUID | None = None
) -> Transaction:
    if proposal_id is not None:
        _confirm_exchange_proposal(user, proposal_id, get_quote(user=user, quote_id=quote_id))
    price = Price.from_quote(redeem_quote(user=user, quote_id=quote_id))
    check_transaction_limit(amount_minor=price.source_amount_minor, currency=price.source_currency)
    credit = Line(Account.WALLET, price.currency, price.amount_minor, user.id)
    entry_id = post_entry([*price.build_debit_lines(user.id), credit])
    publish_change(user.id)
    return Transaction.objects.create(
        user=user,
        idempotency_key=idempotency_key,
        type=TransactionType.EXCHANGE,
        status=TransactionStatus.COMPLETED,
        title=f"{price.source_currency} to {price.currency}",
        entry_id=entry_id,
        **price.build_transaction_fields(),
    )


def resolve_action(*, user: User, idempotency_key: UUID) -> ActionResolution:
    """Report whether the action applied. If it has not, it never will."""
    record = resolve_idempotency_key(user_id=user.id, idempotency_key=idempotency_key)
    if record.result_id is None:
        return ActionResolution("cancelled", None)
    return ActionResolution("applied", user.transactions.filter(id=record.result_id).first())


def _confirm_exchange_proposal(user: User, proposal_id: UUID, quote: Quote) -> None:
    """A proposal states the amount of the side that the user fixed, and both currencies."""
    is_target_fixed = quote.fixed_side == "to"
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.EXCHANGE,
        amount_minor=quote.to_amount_minor if is_target_fixed else quote.from_amount_minor,
        currency=quote.to_currency if is_target_fixed else quote.from_currency,
        details={"from_currency": quote.from_currency, "to_currency": quote.to_currency},
    )
