"""Formatting for the assistant's replies, which are in English."""

from collections.abc import Iterable, Mapping
from datetime import date

from babel.dates import format_date
from babel.lists import format_list
from babel.numbers import get_currency_name
from dateutil.relativedelta import relativedelta

from dito.assistant.dialogue.state import Option
from dito.assistant.language.entities import DateRange
from dito.core.currencies import Currency
from dito.core.money import format_money

PLURAL_NAME_OVERRIDES = {"BRL": "Brazilian reais"}


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}{'' if count == 1 else 's'}"


def format_currency_name(currency: str) -> str:
    return PLURAL_NAME_OVERRIDES.get(currency) or get_currency_name(currency, 2, locale="en")


def format_day(day: date, *, today: date) -> str:
    if day == today:
        return "today"
    return format_date(day, "MMMM d" if day.year == today.year else "MMMM d, y", locale="en")


def format_on_day(day: date, *, today: date) -> str:
    return "today" if day == today else f"on {format_day(day, today=today)}"


def format_totals(amounts_minor: Mapping[str, int]) -> str:
    currencies = [currency for currency in Currency.values if currency in amounts_minor]
    return join_words(format_money(amounts_minor[currency], currency) for currency in currencies)


def format_period(period: DateRange, *, today: date) -> str:
    start, end = (format_day(day, today=today) for day in (period.start, min(period.end, today)))
    if period.start == period.end:
        return format_on_day(period.start, today=today)
    if period.start == today:
        return f"since {format_date(today, 'EEEE', locale='en')} (today)"
    if period.end >= today:
        return f"since {start}"
    is_whole_month = period.start.day == 1 and period.end == period.start + relativedelta(day=31)
    if is_whole_month:
        return f"in {format_date(period.start, 'MMMM y', locale='en')}"
    return f"from {start} to {end}"


def join_words(words: Iterable[str], *, is_choice: bool = False) -> str:
    return format_list(list(words), "or" if is_choice else "standard", locale="en_GB")


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]


def create_option(text: str) -> Option:
    return Option(capitalize_first(text), text)


def create_currency_options(currencies: Iterable[str]) -> tuple[Option, ...]:
    return tuple(create_option(format_currency_name(currency)) for currency in currencies)
