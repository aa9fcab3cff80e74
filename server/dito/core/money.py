from decimal import Decimal

from babel.numbers import format_currency

from dito.core.currencies import get_decimal_count

# Far above every limit, and small enough that converted amounts stay exact in JavaScript.
MAX_AMOUNT_MINOR = 10**12
BASIS_POINTS_PER_UNIT = 10_000


def convert_to_major(amount_minor: int, currency: str) -> Decimal:
    return Decimal(amount_minor).scaleb(-get_decimal_count(currency))


def format_money(amount_minor: int, currency: str) -> str:
    return format_currency(convert_to_major(amount_minor, currency), currency, locale="en_US")
