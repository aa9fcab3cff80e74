"""Tag dates and periods, relative to the user's own date."""

import re
from collections.abc import Callable, Container
from datetime import date, datetime, timedelta
from functools import partial

from babel.dates import get_day_names, get_month_names
from dateutil import parser as date_parser
from dateutil.relativedelta import relativedelta
from dateutil.rrule import MONTHLY, YEARLY, rrule

from dito.assistant.language.currencies import UNIT
from dito.assistant.language.entities import (
    DateRange,
    DateReference,
    UnreadDate,
)
from dito.assistant.language.utterance import Span, Utterance, compile_pattern

MONTHS = {
    name.lower(): number
    for names in (get_month_names("wide", locale="en"), get_month_names("abbreviated", locale="en"))
    for number, name in names.items()
} | {"sept": 9}
WEEKDAYS = {name.lower(): number for number, name in get_day_names("wide", locale="en").items()}
MONTH = f"(?:{'|'.join(MONTHS)})"
WEEKDAY = f"(?:{'|'.join(WEEKDAYS)})"
ORDINAL = r"(?:\d\d?(?:st|nd|rd|th))"
YEAR = r"(?:20\d\d)"
PERIOD = r"(?:day|week|month|year)"
COUNT = r"(?:\d{1,3}|an?|one|few|couple(?: of)?|several)"
NOT_MONEY = rf"(?! (?:{UNIT}|k|grand)(?!\S))"
DATE_PREPOSITION = (
    r"(?:on|in|of|until|till|til|through|thru|since|during|starting|beginning|ending|start|end"
    r"|from|for|by|before|after|next|last|this)"
)
VAGUE_COUNTS = {"few": 3, "several": 7, "couple": 2, "couple of": 2}
DAY_OFFSETS = {"today": 0, "tonight": 0, "this morning": 0, "yesterday": -1, "last night": -1}
DAY_OFFSETS |= {"tomorrow": 1, "day after tomorrow": 2, "day before yesterday": -2}
UNREAD_DATE = compile_pattern(
    r"(?:until|till|starting|ending)(?: (?:on|in|from|at|after|the|end|of))*+"
    r" (?!<date>|now|i |further)[^\s<]+(?: \d\d?(?:st|nd|rd|th)?)?"
)


def tag_dates(
    utterance: Utterance, *, today: date, is_day_first: bool, name_words: Container[str] = ()
) -> Utterance:
    """`name_words` keeps a contact called April or June from being read as a month."""
    utterance = utterance.tag(
        NUMERIC_DATE, partial(_parse_numeric_date, today=today, is_day_first=is_day_first)
    )
    for pattern, parse in DATE_RULES:
        if any(not _is_name(span, name_words) for span in utterance.find_spans(pattern)):
            utterance = utterance.tag(pattern, partial(parse, today=today))
    return utterance.tag(UNREAD_DATE, lambda _: UnreadDate())


def _is_name(span: Span, name_words: Container[str]) -> bool:
    if "month" not in span.match.re.groupindex or span["month"] not in name_words:
        return False
    preposition = f"{span.get_preceding_text()} {span[0]}".partition(span["month"])[0].split()[-1:]
    return preposition in ([], ["from"], ["for"], ["of"]) and not re.search(ORDINAL, span[0])


def _create_reference(start: date, end: date | None = None) -> DateReference:
    date_range = DateRange(start, end or start)
    return DateReference(past=date_range, future=date_range)


def parse_count(text: str) -> int:
    return int(text) if text.isdigit() else VAGUE_COUNTS.get(text, 1)


def _get_offset(period: str, count: int) -> relativedelta:
    offsets = {
        "day": relativedelta(days=1),
        "week": relativedelta(weeks=1),
        "month": relativedelta(months=1),
        "year": relativedelta(years=1),
    }
    return offsets[period] * count


def _get_month_range(day: date) -> DateRange:
    return DateRange(day.replace(day=1), day + relativedelta(day=31))


def _parse_numeric_date(span: Span, today: date, is_day_first: bool) -> DateReference | None:
    try:
        parsed = date_parser.parse(
            span[0],
            dayfirst=is_day_first and "/" in span[0],
            default=datetime.combine(today, datetime.min.time()),
        ).date()
    except ValueError:
        return None
    if span["short"]:
        return _find_nearest_dates(today, day=parsed.day, month=parsed.month)
    return _create_reference(parsed) if re.fullmatch(YEAR, str(parsed.year)) else None


def _find_nearest_dates(today: date, *, day: int, month: int | None) -> DateReference | None:
    """Return the latest and the next date with this day, or None if there is no such date."""
    if not _is_valid_day(day, month):
        return None
    # Four years back always include a 29 February.
    start = today - relativedelta(years=4 if month else 1)
    rule = rrule(YEARLY if month else MONTHLY, start, count=24, bymonth=month, bymonthday=day)
    dates = [occurrence.date() for occurrence in rule]
    past = max(item for item in dates if item <= today)
    future = min(item for item in dates if item >= today)
    return DateReference(past=DateRange(past, past), future=DateRange(future, future))


def _is_valid_day(day: int, month: int | None) -> bool:
    leap_year_month = date(2000, month or 1, 1)
    return 1 <= day <= _get_month_range(leap_year_month).end.day


def _parse_month_day(span: Span, today: date) -> DateReference | None:
    day, month = int(span["day"].rstrip("stndrh")), MONTHS[span["month"]]
    if not span["year"]:
        return _find_nearest_dates(today, day=day, month=month)
    try:
        return _create_reference(date(int(span["year"]), month, day))
    except ValueError:
        return None


def _parse_month(span: Span, today: date) -> DateReference:
    first_day = date(int(span["year"] or today.year), MONTHS[span["month"]], 1)
    if span["year"]:
        return _create_reference(first_day, _get_month_range(first_day).end)
    past = first_day - relativedelta(years=first_day.month > today.month)
    future = first_day + relativedelta(years=first_day.month < today.month)
    return DateReference(past=_get_month_range(past), future=_get_month_range(future))


def _parse_day_of_month(span: Span, today: date) -> DateReference | None:
    day = int(span["day"].rstrip("stndrh") or (1 if span["first"] else 31))
    return _find_nearest_dates(today, day=day, month=None)


def _parse_weekday(span: Span, today: date) -> DateReference:
    weekday = WEEKDAYS[span["weekday"]]
    past = today - timedelta(days=(today.weekday() - weekday) % 7)
    future = today + relativedelta(weekday=weekday)
    if span["relation"] == "last":
        return _create_reference(past - timedelta(weeks=past == today))
    if span["relation"] == "next":
        return _create_reference(future + timedelta(weeks=future == today))
    return DateReference(past=DateRange(past, past), future=DateRange(future, future))


def _parse_calendar_period(span: Span, today: date) -> DateReference:
    period = span["period"]
    if period == "weekend":
        saturday = today - timedelta(days=(today.weekday() - WEEKDAYS["saturday"]) % 7)
        upcoming = today + relativedelta(weekday=WEEKDAYS["saturday"])
        return DateReference(
            past=DateRange(saturday, saturday + timedelta(days=1)),
            future=DateRange(upcoming, upcoming + timedelta(days=1)),
        )
    current_start = {
        "week": today - timedelta(days=today.weekday()),
        "month": today.replace(day=1),
        "year": today.replace(month=1, day=1),
    }[period]
    offset = {"last": -1, "previous": -1, "next": 1}.get(span["relation"], 0)
    start = current_start + _get_offset(period, offset)
    return _create_reference(start, start + _get_offset(period, 1) - timedelta(days=1))


def _parse_trailing_period(span: Span, today: date) -> DateReference:
    offset = _get_offset(span["period"], parse_count(span["count"]))
    return _create_reference(today - offset + timedelta(days=1), today)


def _parse_offset(span: Span, today: date) -> DateReference | None:
    if not (span["future"] or span["suffix"]):
        return None
    offset = _get_offset(span["period"], parse_count(span["count"]))
    return _create_reference(today - offset if span["suffix"] == "ago" else today + offset)


def _parse_year(span: Span, today: date) -> DateReference:
    return _create_reference(date(int(span["value"]), 1, 1), date(int(span["value"]), 12, 31))


def _parse_relative_day(span: Span, today: date) -> DateReference:
    return _create_reference(today + timedelta(days=DAY_OFFSETS[span[0]]))


NUMERIC_DATE = compile_pattern(rf"{YEAR}-\d\d-\d\d|\d\d?/\d\d?/\d+|(?P<short>\d\d?/\d\d?)")
OPTIONAL_YEAR = rf"(?:(?: ,)? (?P<year>{YEAR}){NOT_MONEY})?"
DATE_RULES: tuple[tuple[re.Pattern[str], Callable[..., DateReference | None]], ...] = (
    (
        compile_pattern(
            rf"(?:^|{DATE_PREPOSITION} |(?={MONTH} (?:the )?{ORDINAL}))(?P<value>(?P<month>{MONTH})"
            rf" (?:the )?(?P<day>{ORDINAL}|\d\d?{NOT_MONEY}){OPTIONAL_YEAR})"
        ),
        _parse_month_day,
    ),
    (
        compile_pattern(
            rf"(?:^|{DATE_PREPOSITION} |(?=(?:the )?{ORDINAL}))(?P<value>(?:the )?"
            rf"(?P<day>{ORDINAL}|\d\d?) (?:of )?(?P<month>{MONTH}){OPTIONAL_YEAR})"
        ),
        _parse_month_day,
    ),
    (
        compile_pattern(
            rf"(?:^(?={MONTH}$)|{DATE_PREPOSITION} )"
            rf"(?P<value>(?:the (?:end|month) of )?(?P<month>{MONTH}){OPTIONAL_YEAR})"
            r"(?! (?:29|3\d)$)"
        ),
        _parse_month,
    ),
    (
        compile_pattern(
            rf"(?:the (?:last|previous)|(?:the |this )?past|last(?= {COUNT} ))"
            rf"(?: (?P<count>{COUNT}))? (?P<period>{PERIOD})s?(?! of (?:the month|<frequency>))"
        ),
        _parse_trailing_period,
    ),
    (
        compile_pattern(
            r"(?P<relation>this|last|next|previous|current|the end of(?: the| this)?(?= year))"
            r" (?P<period>weekend|week|month|year)"
        ),
        _parse_calendar_period,
    ),
    (
        compile_pattern(
            rf"(?:(?:the |(?<=<frequency> )|(?<=on ))(?P<day>{ORDINAL})(?: day)?(?! one| time)"
            r"|(?:the )?(?:(?P<first>start|beginning)|end|last day)"
            r"(?= of (?:the month|<frequency>)))(?: of the month)?"
        ),
        _parse_day_of_month,
    ),
    (
        compile_pattern(
            rf"(?:(?P<future>in) )?(?P<count>{COUNT}) (?P<period>{PERIOD})s?"
            r"(?: (?P<suffix>ago|from now|from today))?"
        ),
        _parse_offset,
    ),
    (compile_pattern(rf"(?:(?P<relation>last|next|this) )?(?P<weekday>{WEEKDAY})"), _parse_weekday),
    (
        compile_pattern(
            rf"(?:in|since|during|until|through|(?:start|beginning|end) of) (?P<value>{YEAR})"
            rf"{NOT_MONEY}"
        ),
        _parse_year,
    ),
    (compile_pattern(*DAY_OFFSETS), _parse_relative_day),
)
