from uuid import UUID

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.payments.previews import Preview, find_refusal, preview_debit
from dito.payments.pricing import quote_price
from dito.pix.rules import (
    check_not_duplicate,
    check_not_expired,
    check_paid_from_usd,
    get_payable_amount,
)
from dito.pix.selectors import get_parse
from dito.pix.setup import check_pix_ready


def preview_pix_payment(
    *,
    user: User,
    parse_id: UUID,
    brl_minor: int | None = None,
    quote_id: UUID | None = None,
    allow_duplicate: bool = False,
) -> Preview:
    """Preview paying a parse result from the USD balance. Without `quote_id`, get a new quote."""
    check_pix_ready(user)
    parse = get_parse(user=user, parse_id=parse_id)
    price = quote_price(
        user=user,
        amount_minor=get_payable_amount(parse, brl_minor),
        currency=Currency.BRL,
        source_currency=Currency.USD,
        quote_id=quote_id,
    )
    check_paid_from_usd(price)

    def check_payment() -> None:
        check_not_expired(parse)
        if not allow_duplicate:
            check_not_duplicate(parse, price.amount_minor)

    return preview_debit(user=user, price=price, refusal=find_refusal(check_payment))
