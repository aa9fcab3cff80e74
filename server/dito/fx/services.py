from datetime import timedelta
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.core.money import MAX_AMOUNT_MINOR
from dito.fx.conversion import FixedSide
from dito.fx.models import Quote
from dito.fx.selectors import get_currency_pair

QUOTE_LIFETIME = timedelta(seconds=30)


def create_quote(
    *, user: User, from_currency: str, to_currency: str, amount_minor: int, fixed_side: FixedSide
) -> Quote:
    if from_currency == to_currency:
        raise RefusalError("same_currency", "Choose two different currencies.")
    pair = get_currency_pair(from_currency=from_currency, to_currency=to_currency)
    conversion = pair.calculate_conversion(amount_minor, fixed_side)
    if conversion.to_amount_minor == 0:
        raise RefusalError("amount_too_small", "That amount is too small to exchange.")
    if max(conversion) > MAX_AMOUNT_MINOR:
        raise RefusalError("amount_too_large", "That amount is too large.")
    return Quote.objects.create(
        user=user,
        from_currency=from_currency,
        to_currency=to_currency,
        rate=pair.rate,
        fixed_side=fixed_side,
        expires_at=timezone.now() + QUOTE_LIFETIME,
        **conversion._asdict(),
    )


def check_quote_usable(quote: Quote) -> None:
    if quote.is_used:
        raise RefusalError("quote_used", "This quote was already used. Refresh it.")
    if quote.expires_at <= timezone.now():
        raise RefusalError("quote_expired", "This quote has expired. Refresh it.")


def redeem_quote(*, user: User, quote_id: UUID) -> Quote:
    """Lock the quote and mark it used, inside the payment's transaction."""
    quote = get_object_or_404(user.quotes.select_for_update(), id=quote_id)
    check_quote_usable(quote)
    quote.is_used = True
    quote.save(update_fields=["is_used"])
    return quote
