"""Tag how often a transfer repeats, and for how long."""

from datetime import date
from functools import partial
from typing import Literal

from dateutil.relativedelta import relativedelta

from dito.assistant.language.dates import ORDINAL, PERIOD, WEEKDAY, WEEKDAYS, parse_count
from dito.assistant.language.entities import Duration, Frequency
from dito.assistant.language.utterance import Span, Utterance, compile_pattern

DURATION_UNITS: dict[str, Literal["week", "month", "year"]] = {
    "week": "week",
    "month": "month",
    "year": "year",
}

UNSUPPORTED_FREQUENCY = compile_pattern(
    rf"(?:every|each) (?:other|{ORDINAL}|[2-9]|\d\d|few|last) (?:{PERIOD}|{WEEKDAY})s?",
    r"(?:every|each|per) (?:day|weekday|morning|night|hour|fortnight|quarter|year)",
    rf"(?:twice|\d times) (?:a|per|every) {PERIOD}",
    rf"(?:every|each) {WEEKDAY} (?:and|or|,) {WEEKDAY}|{ORDINAL} and (?:the )?{ORDINAL}",
    r"daily|hourly|(?:bi|semi) ?(?:weekly|monthly)|fortnightly|quarterly|yearly|annually",
)
# "Pay the monthly rent" may mean this month's or every month's.
UNCLEAR_FREQUENCY = compile_pattern(r"(?:the|my|our|his|her|their) (?P<value>weekly|monthly)")
WEEKLY = compile_pattern(
    rf"(?:every|each) (?P<weekday>{WEEKDAY})|(?:on )?(?P<plural>{WEEKDAY})s",
    r"weekly|(?:every|each|per|once a|/) week|(?<!in )(?<!for )a week(?! ago| from)",
)
MONTHLY_PATTERN = compile_pattern(
    r"monthly|(?:every|each|per|once a|/) month|(?<!in )(?<!for )a month(?! ago| from)",
    rf"(?:every|each)(?= {ORDINAL})",
)
DURATION = compile_pattern(
    r"for (?:the next )?(?P<count>\d{1,3}|a|one) (?P<unit>week|month|year)s?(?! 's| of)",
    r"(?:for )?(?P<times>\d{1,3}) (?:times|payments)",
)


def tag_frequencies(utterance: Utterance, *, today: date) -> Utterance:
    utterance = utterance.tag(UNSUPPORTED_FREQUENCY, lambda _: Frequency("unsupported"))
    utterance = utterance.tag(UNCLEAR_FREQUENCY, lambda _: Frequency("unclear"))
    utterance = utterance.tag(WEEKLY, partial(_parse_weekly, today=today))
    utterance = utterance.tag(MONTHLY_PATTERN, lambda _: Frequency("monthly"))
    return utterance.tag(DURATION, _parse_duration)


def _parse_weekly(span: Span, today: date) -> Frequency:
    weekday = span["weekday"] or span["plural"]
    first_date = today + relativedelta(weekday=WEEKDAYS[weekday]) if weekday else None
    return Frequency("weekly", first_date)


def _parse_duration(span: Span) -> Duration:
    count = parse_count(span["count"] or span["times"])
    return Duration(count, DURATION_UNITS[span["unit"]] if span["unit"] else "payment")
