"""Matches search words against a transaction's title, note and amounts."""

import re
from decimal import Decimal

from django.db.models import Expression, F, Func, Q, TextField, Value
from django.db.models.functions import Lower
from django.db.models.lookups import Range

from dito.core.currencies import Currency, get_decimal_count

COMBINING_MARKS_PATTERN = r"[\u0300-\u036f]"
AMOUNT_PATTERN = re.compile(
    r"""
    [-+\u2212]? (?:[A-Z]{0,2}\$|[€£¥])?
    (?P<integer> [0-9]{1,12} | [0-9]{1,3} (?:[.,][0-9]{3}){1,3} )
    (?: [.,] (?P<fraction> [0-9]{0,2} ) )?
    """,
    re.VERBOSE | re.IGNORECASE,
)


def build_search_text(text: Expression) -> Expression:
    """Return SQL for `text` without case or accents. It is immutable, as a stored column needs."""
    decomposed = Func(text, template="NORMALIZE(%(expressions)s, NFKD)", output_field=TextField())
    arguments = [Value(COMBINING_MARKS_PATTERN), Value(""), Value("g")]
    return Lower(Func(decomposed, *arguments, function="REGEXP_REPLACE", output_field=TextField()))


def build_search_filter(search: str) -> Q:
    """Require every word of `search` to occur in the text or to be one of the amounts."""
    return Q(*(_build_text_filter(word) | _build_amount_filter(word) for word in search.split()))


def _build_text_filter(word: str) -> Q:
    return Q(search_text__contains=build_search_text(Value(word)))


def _build_amount_filter(word: str) -> Q:
    """Match the digits that were typed: "54" finds 54.00 to 54.99, and "54.3" 54.30 to 54.39."""
    match = AMOUNT_PATTERN.fullmatch(word)
    if match is None:
        return Q()
    fraction = match["fraction"] or ""
    amount = Decimal(re.sub(r"[.,]", "", match["integer"]) + "." + fraction)

    amount_filter = Q()
    for decimal_count in sorted({get_decimal_count(currency) for currency in Currency}):
        if len(fraction) > decimal_count:
            continue
        currencies = [code for code in Currency.values if get_decimal_count(code) == decimal_count]
        min_minor = int(amount.scaleb(decimal_count))
        bounds = (min_minor, min_minor + 10 ** (decimal_count - len(fraction)) - 1)
        is_total = Q(Range(F("amount_minor") + F("fee_minor"), bounds), fee_minor__gt=0)
        is_own_amount = Q(amount_minor__range=bounds) | is_total
        amount_filter |= is_own_amount & Q(currency__in=currencies)
        amount_filter |= Q(counter_amount_minor__range=bounds) & Q(counter_currency__in=currencies)
    return amount_filter
