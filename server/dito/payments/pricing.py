"""What a payment costs its payer, with or without a conversion."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Any, Self
from uuid import UUID

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.fx.models import Quote
from dito.fx.selectors import get_quote
from dito.fx.services import create_quote, redeem_quote
from dito.ledger.models import Account
from dito.ledger.services import Line


@dataclass(frozen=True)
class Price:
    """`amount_minor` of `currency` is delivered. With a quote, another currency pays for it."""

    amount_minor: int
    currency: str
    quote: Quote | None = None

    @classmethod
    def from_quote(cls, quote: Quote) -> Self:
        return cls(quote.to_amount_minor, quote.to_currency, quote)

    @property
    def source_currency(self) -> str:
        return self.quote.from_currency if self.quote else self.currency

    @property
    def source_amount_minor(self) -> int:
        return self.quote.from_amount_minor if self.quote else self.amount_minor

    @property
    def fee_minor(self) -> int:
        return self.quote.fee_minor if self.quote else 0

    @property
    def total_minor(self) -> int:
        return self.source_amount_minor + self.fee_minor

    @property
    def rate(self) -> Decimal | None:
        return self.quote.rate if self.quote else None

    def build_debit_lines(self, payer_id: UUID) -> list[Line]:
        """Return the payer's side of the entry. The caller credits `amount_minor` to balance it."""
        lines = [Line(Account.WALLET, self.source_currency, -self.total_minor, payer_id)]
        if self.quote:
            lines += [
                Line(Account.FEES, self.source_currency, self.fee_minor),
                Line(Account.FX, self.source_currency, self.source_amount_minor),
                Line(Account.FX, self.currency, -self.amount_minor),
            ]
        return lines

    def build_transaction_fields(self) -> dict[str, Any]:
        """Return the amount fields of the payer's `Transaction`."""
        return {
            "amount_minor": self.source_amount_minor,
            "currency": self.source_currency,
            "fee_minor": self.fee_minor,
            "counter_amount_minor": self.amount_minor if self.quote else None,
            "counter_currency": self.currency if self.quote else None,
            "rate": self.rate,
        }


def quote_price(
    *,
    user: User,
    amount_minor: int,
    currency: str,
    source_currency: str | None = None,
    quote_id: UUID | None = None,
) -> Price:
    """Return the price to preview. Without `quote_id`, a conversion gets a new quote."""
    if quote_id is not None:
        return _match_quote(get_quote(user=user, quote_id=quote_id), amount_minor, currency)
    if source_currency is None or source_currency == currency:
        return Price(amount_minor, currency)
    quote = create_quote(
        user=user,
        from_currency=source_currency,
        to_currency=currency,
        amount_minor=amount_minor,
        fixed_side="to",
    )
    return Price.from_quote(quote)


def redeem_price(*, user: User, amount_minor: int, currency: str, quote_id: UUID | None) -> Price:
    """Return the price to pay, and use up its quote."""
    if quote_id is None:
        return Price(amount_minor, currency)
    return _match_quote(redeem_quote(user=user, quote_id=quote_id), amount_minor, currency)


def _match_quote(quote: Quote, amount_minor: int, currency: str) -> Price:
    if (quote.to_amount_minor, quote.to_currency) != (amount_minor, currency):
        raise RefusalError("quote_mismatch", "This quote is for a different amount. Refresh it.")
    return Price.from_quote(quote)
