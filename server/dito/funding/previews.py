from uuid import UUID

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.funding.gateway import get_card_gateway
from dito.funding.selectors import check_card_usable, get_card
from dito.ledger.selectors import get_balance_minor
from dito.payments.limits import check_transaction_limit
from dito.payments.previews import Preview, find_refusal, preview_debit
from dito.payments.pricing import Price


def preview_deposit(*, user: User, card_id: UUID, amount_minor: int, currency: str) -> Preview:
    refusal = _find_card_refusal(user, card_id) or find_refusal(
        lambda: check_transaction_limit(amount_minor=amount_minor, currency=currency)
    )
    return Preview(
        Price(amount_minor, currency),
        balance_after_minor=get_balance_minor(user_id=user.id, currency=currency) + amount_minor,
        refusal=refusal,
    )


def preview_withdrawal(*, user: User, card_id: UUID, amount_minor: int, currency: str) -> Preview:
    refusal = _find_card_refusal(user, card_id)
    return preview_debit(user=user, price=Price(amount_minor, currency), refusal=refusal)


def _find_card_refusal(user: User, card_id: UUID) -> RefusalError | None:
    card = get_card(user=user, card_id=card_id)
    return find_refusal(get_card_gateway) or find_refusal(lambda: check_card_usable(card))
