"""Extract what a question asks about."""

from dataclasses import dataclass
from datetime import date
from typing import Literal

from dito.assistant.language.currencies import get_currencies, tag_countries
from dito.assistant.language.entities import (
    Amount,
    Currency,
    DateRange,
    DateReference,
    Person,
    Quantity,
    TabName,
)
from dito.assistant.language.topics import LATEST, LATEST_RECORD, SPEND_VERB, Topic
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import WORD


@dataclass(frozen=True)
class Question:
    topic: Topic
    person: Person | None = None
    tab: TabName | None = None
    period: DateRange | None = None
    # For an exchange rate, the currency of `amount` comes first.
    currencies: tuple[Currency, ...] = ()
    amount: Amount | None = None
    search_text: str = ""
    row_count: int | None = None
    direction: Literal["incoming", "outgoing"] | None = None
    is_about_savings: bool = False
    is_total: bool = False


INCOMING = compile_pattern(
    r"(?:pay|paid|send|sent|give|given|gave|transfer|transferred) me|receive|received|incoming",
    r"(?:came|come) in|(?:get|got|been|<person>) paid|owes? me|(?:am i|i am) owed",
    r"(?:get|got|payments?|money) from <person>",
)
OUTGOING = compile_pattern(
    rf"i(?: \S+)? (?:{SPEND_VERB}|owe)|purchases?|outgoing|to <person>|went out"
)
ROW_COUNT = compile_pattern(rf"{LATEST} <quantity>|<quantity> (?:most )?{LATEST}")
SAVINGS = compile_pattern(r"savings?|saved")
TOTAL = compile_pattern(r"how much|total|sum")
HISTORY = compile_pattern(r"history")
SINCE = compile_pattern(r"since(?: \S+){0,3} <date>")
SEARCH_STOP_WORD = (
    r"(?:i|my|me|the|a|an|all|any|some|of|in|on|at|for|over|during|since|within|from|to|so|this"
    r"|that|lately|recently|recent|latest|last|past|previous|most|total|please|accounts?|have|has"
    r"|did|is|are|was|were|what|which|show|see|view|list|get|find|check|up|about|and|or|new|many"
    r"|bank|checking|savings?|card|credit|debit|late|average|things|stuff|there|dito|out|incoming"
    r"|outgoing|account|transaction|payment|full|entire|current|it|you|us|do|am)(?!\S)"
)
SEARCH_WORDS = rf"(?P<text>(?!{SEARCH_STOP_WORD}){WORD}(?: (?!{SEARCH_STOP_WORD}){WORD}){{0,3}})"
SEARCH_PATTERNS = (
    compile_pattern(rf"(?:on|at|for|about|related to|regarding)(?: the| my| a)? {SEARCH_WORDS}"),
    compile_pattern(rf"(?:my|all|me) {SEARCH_WORDS} (?:transactions|purchases|payments|expenses)"),
)


def extract_question(words: Utterance, topic: Topic, *, today: date) -> Question:
    if topic is Topic.EXCHANGE_RATE:
        words = tag_countries(words)
    is_incoming, is_outgoing = words.contains(INCOMING), words.contains(OUTGOING)
    return Question(
        topic=topic,
        person=words.get_entity(Person),
        tab=words.get_entity(TabName),
        period=_extract_period(words, today),
        currencies=get_currencies(words),
        amount=words.get_entity(Amount),
        search_text=_extract_search_text(words),
        row_count=_extract_row_count(words),
        direction="incoming" if is_incoming else "outgoing" if is_outgoing else None,
        is_about_savings=words.contains(SAVINGS),
        is_total=words.contains(TOTAL),
    )


def _extract_period(words: Utterance, today: date) -> DateRange | None:
    ranges = [reference.past for reference in words.get_entities(DateReference)]
    if not ranges:
        return None
    end = today if words.contains(SINCE) else max(item.end for item in ranges)
    return DateRange(min(item.start for item in ranges), end)


def _extract_search_text(words: Utterance) -> str:
    spans = (words.find_span(pattern) for pattern in SEARCH_PATTERNS)
    return next((span.get_group("text").get_source_text() for span in spans if span), "")


def _extract_row_count(words: Utterance) -> int | None:
    quantity = words.find_entity(ROW_COUNT, Quantity)
    if quantity:
        return quantity.count
    return 1 if words.contains(LATEST_RECORD) and not words.contains(HISTORY) else None
