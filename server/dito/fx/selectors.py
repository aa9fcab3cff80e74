from decimal import Decimal
from uuid import UUID

from django.shortcuts import get_object_or_404
from django.utils import timezone

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.core.errors import RefusalError
from dito.fx.conversion import CurrencyPair, CurrencyRate
from dito.fx.models import ExchangeRate, Quote

USD_RATE = CurrencyRate(Currency.USD, Decimal(1), 0)


class RateUnavailableError(RefusalError):
    def __init__(self, currency: str) -> None:
        super().__init__("rate_unavailable", f"There’s no exchange rate for {currency} right now.")


def get_current_rates() -> dict[str, CurrencyRate]:
    rows = (
        ExchangeRate.objects.filter(effective_at__lte=timezone.now())
        .order_by("-currency", "-effective_at")
        .distinct("currency")
        .values_list("currency", "units_per_usd", "fee_bps")
    )
    return {Currency.USD: USD_RATE} | {row[0]: CurrencyRate(*row) for row in rows}


def get_currency_pair(*, from_currency: str, to_currency: str) -> CurrencyPair:
    rates = get_current_rates()
    for currency in (from_currency, to_currency):
        if currency not in rates:
            raise RateUnavailableError(currency)
    return CurrencyPair(rates[from_currency], rates[to_currency])


def get_usd_value_minor(*, amount_minor: int, currency: str) -> int:
    if currency == Currency.USD:
        return amount_minor
    pair = get_currency_pair(from_currency=currency, to_currency=Currency.USD)
    return pair.convert_to_nearest(amount_minor)


def get_total_value_minor(*, amounts: dict[str, int], currency: str) -> int | None:
    """Return the value of `amounts` in `currency`, or None if a needed rate is missing."""
    foreign = {code: amount for code, amount in amounts.items() if amount and code != currency}
    rates = get_current_rates() if foreign else {}
    if foreign and not {*foreign, currency} <= rates.keys():
        return None
    return amounts.get(currency, 0) + sum(
        CurrencyPair(rates[code], rates[currency]).convert_to_nearest(amount)
        for code, amount in foreign.items()
    )


def get_quote(*, user: User, quote_id: UUID) -> Quote:
    return get_object_or_404(user.quotes, id=quote_id)
