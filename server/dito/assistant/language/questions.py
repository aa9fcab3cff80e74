"""Classify a question by topic and extract what it asks about."""

import re
from dataclasses import dataclass
from datetime import date
from enum import StrEnum
from typing import Literal

from dito.assistant.language.currencies import tag_countries
from dito.assistant.language.entities import (
    Amount,
    Currency,
    DateRange,
    DateReference,
    Person,
    Quantity,
    TabName,
)
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import PUNCTUATION, WORD


class Topic(StrEnum):
    BALANCE = "balance"
    TRANSACTIONS = "transactions"
    SPENDING = "spending"
    SAVINGS_RATE = "savings_rate"
    EXCHANGE_RATE = "exchange_rate"
    DEBTS = "debts"
    UPCOMING = "upcoming"
    LIMITS = "limits"
    NAVIGATION = "navigation"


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


ANY = r"(?: \S+)*?"
VALUE = r"(?:<amount>|<currency>)"
CASH = r"(?:money|cash|funds|dough|moolah?|savings|<currency>)"
HOLDING = r"(?:accounts?|bank|checking|savings?|wallet|dito)"
RECORD = (
    r"(?:transactions?|purchases?|payments|transfers|charges|withdrawals|deposits|debits|activity"
    r"|activities|statements?|history|exchanges)"
)
LATEST = r"(?:last|latest|recent|recently|previous|newest)"
SPEND_VERB = (
    r"(?:send|sent|pay|paid|paying|give|given|transfer|transferred|buy|bought|buying|drop|dropped"
    r"|blow|blown|blew|use|used|waste|wasted|shell|shelled|fork|forked|put|charged?|purchased?)"
)

FOREIGN_PRODUCT = compile_pattern(
    r"credit (?:score|limit|rating)|mortgage|loans?|401 k|tax(?:es)?|pto|vacation days|rewards?",
    r"(?:apr|interest|rate|balance|limit) (?:on|of|for) (?:\S+ ){1,4}card|card (?:apr|balance"
    r"|limit)",
)
LIMITS = compile_pattern(
    r"(?:my|daily|remaining|send|sending|transfer|payment|transaction|spending|the|a) limits?",
    rf"^limits?|how much{ANY} (?:can i|am i allowed to)(?: still)? (?:send|transfer|pay)",
    rf"(?:most|max|maximum){ANY} i can (?:send|transfer)|left to send",
)
SAVINGS_RATE = compile_pattern(
    r"(?<!no )interest(?! in)|apr|apy|yield|savings?(?: account)?(?: 's)? rate",
    rf"(?:rate|percent|percentage|return|earn|earned|earning|earnings){ANY} (?:savings?|account)",
    rf"(?:savings?|account){ANY} (?:earn|earns|earned|earning|paying|rate)|rate am i|my rate",
)
EXCHANGE_RATE = compile_pattern(
    r"(?:exchange|conversion|currency|fx|forex) rates?|rates? of (?:exchange|conversion)|^rates?",
    rf"{VALUE}{ANY} (?:rates?|conversion|exchange|worth|equals?|equivalent|value|trading|convert)",
    rf"(?:rates?|conversion|exchange|value|price|convert|equivalent){ANY} {VALUE}",
    r"how much (?:is|are) (?:an? |the |one )?(?:<amount>|<currency>)|how is the <currency>",
)
DEBTS = compile_pattern(
    r"owes?|owed|owing|debts?|<tab>|tabs|settled|(?:are we|am i) (?:even|square)",
    r"(?:open|pending|unpaid|outstanding|any|my|money|payment) requests",
)
UPCOMING = compile_pattern(
    r"upcoming|scheduled|schedules|recurring|repeating|standing orders?|coming up|due",
    r"next (?:payment|transfer)s?|(?:is|are) going out",
)
SPENDING = compile_pattern(
    r"(?<!have to )(?<!left to )(?<!can i )(?<!available to )spend|spent|spending|spendings",
    r"expenses|expenditures?|outgoings|(?:money|cash) (?:go|gone|went)",
    rf"(?:how much|total|amount|sum){ANY} (?:(?:did|have|had) (?:i|we)|i have(?! to)|i){ANY}"
    rf" (?<!can )(?<!to ){SPEND_VERB}",
    rf"(?:have|did|am) i{ANY} {SPEND_VERB}{ANY} (?:a lot|too much|much)|how much{ANY} cost me",
)
LATEST_RECORD = compile_pattern(
    rf"{LATEST} (?:\S+ )?(?:transaction|purchase|payment|transfer|charge|deposit)",
    rf"last (?:time i )?(?:{SPEND_VERB}|spend|spent|make)",
)
TRANSACTIONS = compile_pattern(
    rf"(?<!credit ){RECORD}",
    rf"(?:did|have|has|had) (?:i|<person>|he|she|they|anyone|anybody){ANY}"
    rf" (?:{SPEND_VERB}|receive|received|get|got|gotten)",
    r"(?:who|what) (?:has )?(?:paid|sent) me|(?:came|come) in|i (?:bought|purchased|received)",
    rf"(?:if|whether) (?:i|<person>){ANY} (?:paid|sent)",
    rf"(?:did|has|is) (?:my|the){ANY} (?:payment|transfer|pix|money){ANY} (?:through|arrived?"
    r"|pending)",
)
BALANCE = compile_pattern(
    r"balances?|net worth|coffers|broke|afford|how rich|bankroll",
    rf"how (?:much|many){ANY} (?:i (?:still |currently )?(?:have|got|hold|own)(?! to pay)|have i"
    r"|left|available|saved|remains?|remaining|can i spend)",
    rf"(?:how much|what|amount|total|number|status){ANY} (?:in|inside|on|of)(?: all| each)?(?: of)?"
    rf"(?: my| the| our)?(?: \S+){{0,3}} {HOLDING}",
    rf"(?:any|enough|much|total|available|remaining)(?: \S+)? {CASH}|i have enough|{CASH} (?:left"
    r"|do i have)",
    rf"(?:what|how|check|show|see|view|look at){ANY} my(?: \S+){{0,2}} (?:{HOLDING}|money|funds)"
    rf"(?= {PUNCTUATION}| look| looking| have| hold| doing| at| total| amount| please|$)",
)
COUNT_OF_OTHER_THINGS = compile_pattern(r"how (?:many|much) (?:time|days|points|\S+ messages|gas)")
OWNERSHIP = compile_pattern(r"balances?|i (?:have|hold|own)|left")
INCOMING = compile_pattern(
    r"(?:pay|paid|send|sent|give|given|gave|transfer|transferred) me|receive|received|incoming",
    r"(?:came|come) in|(?:get|got|been) paid|(?:get|got|payments?|money) from <person>|owes? me"
    r"|owed",
)
OUTGOING = compile_pattern(rf"i(?: \S+)? (?:{SPEND_VERB}|owe)|purchases?|outgoing|to <person>")
ROW_COUNT = compile_pattern(rf"{LATEST} <quantity>|<quantity> (?:most )?{LATEST}")
SAVINGS = compile_pattern(r"savings?|saved")
TOTAL = compile_pattern(r"how much|total|sum")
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

TOPIC_RULES: tuple[tuple[re.Pattern[str], Topic], ...] = (
    (LIMITS, Topic.LIMITS),
    (EXCHANGE_RATE, Topic.EXCHANGE_RATE),
    (SAVINGS_RATE, Topic.SAVINGS_RATE),
    (DEBTS, Topic.DEBTS),
    (UPCOMING, Topic.UPCOMING),
    (compile_pattern(r"balances?(?! history)"), Topic.BALANCE),
    (LATEST_RECORD, Topic.TRANSACTIONS),
    (SPENDING, Topic.SPENDING),
    (TRANSACTIONS, Topic.TRANSACTIONS),
    (BALANCE, Topic.BALANCE),
)


def classify_topic(words: Utterance) -> Topic | None:
    if words.contains(FOREIGN_PRODUCT) and not words.contains(SPENDING):
        return None
    topic = next((topic for pattern, topic in TOPIC_RULES if words.contains(pattern)), None)
    if topic is Topic.BALANCE and words.contains(COUNT_OF_OTHER_THINGS):
        return None
    is_comparison = topic is None or (topic is Topic.BALANCE and not words.contains(OWNERSHIP))
    if is_comparison and len(_get_currencies(tag_countries(words))) > 1:
        return Topic.EXCHANGE_RATE
    return topic


def extract_question(words: Utterance, topic: Topic, *, today: date) -> Question:
    if topic is Topic.EXCHANGE_RATE:
        words = tag_countries(words)
    is_incoming, is_outgoing = words.contains(INCOMING), words.contains(OUTGOING)
    return Question(
        topic=topic,
        person=words.get_entity(Person),
        tab=words.get_entity(TabName),
        period=_extract_period(words, today),
        currencies=_get_currencies(words),
        amount=words.get_entity(Amount),
        search_text=_extract_search_text(words),
        row_count=_extract_row_count(words),
        direction="incoming" if is_incoming else "outgoing" if is_outgoing else None,
        is_about_savings=words.contains(SAVINGS),
        is_total=words.contains(TOTAL),
    )


def _get_currencies(words: Utterance) -> tuple[Currency, ...]:
    attached = [amount.currency for amount in words.get_entities(Amount) if amount.currency]
    by_code = {currency.code: currency for currency in attached + words.get_entities(Currency)}
    return tuple(by_code.values())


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
    return 1 if words.contains(LATEST_RECORD) and not words.text.count(" history") else None
