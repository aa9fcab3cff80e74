"""Classify what a question is about."""

import re
from enum import StrEnum

from dito.assistant.language.currencies import get_currencies, tag_countries
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import PUNCTUATION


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
    r"(?:apr|interest|rate|balance|limit) (?:on|of|for) (?:\S+ ){1,4}card",
    r"card (?:apr|balance|limit)|how (?:many|much) (?:time|days|points|calories|\S+ messages)",
)
LIMITS = compile_pattern(
    r"(?:my|<frequency>|remaining|send|sending|transfer|payment|transaction|spending|the|a)"
    r" limits?",
    rf"^limits?|how much{ANY} (?:can i|am i allowed to)(?: still)? (?:send|transfer|pay)",
    rf"(?:most|max|maximum){ANY} i can (?:send|transfer)|left to send",
)
EXCHANGE_RATE = compile_pattern(
    r"(?:exchange|conversion|currency|fx|forex) rates?|rates? of (?:exchange|conversion)",
    r"^rates?(?: \?)?$|currency (?:conversion|exchange)",
    rf"{VALUE}{ANY} (?:rates?|conversion|exchange|worth|equals?|equivalent|value|trading|convert)",
    rf"(?:rates?|conversion|exchange|value|price|convert|equivalent){ANY} {VALUE}",
    rf"how much (?:is|are) (?:an? |the |one )?{VALUE}|(?:how|what|where) is the <currency>",
    r"(?:would|does|do|will) <amount> cost|<currency> (?:to|in|per|vs) (?:the )?real",
)
SAVINGS_RATE = compile_pattern(
    r"(?<!no )interest(?! in )|interest in my|apr|apy|yield|savings?(?: account)?(?: 's)? rate",
    rf"(?:rate|percent|percentage|return|earn|earned|earning|earnings){ANY} (?:savings?|account)",
    rf"(?:savings?|account|money){ANY} (?:earn|earns|earned|earning|rate)|savings (?:pay|paying)",
    r"(?:rate|percent|percentage) (?:am i|do i)|my(?: current)? rate",
)
DEBTS = compile_pattern(
    r"owes?|owed|owing|debts?|<tab>|tabs|settled|(?:are we|am i) (?:even|square)",
    r"(?:open|pending|unpaid|outstanding|any|my|money|payment) requests",
)
UPCOMING = compile_pattern(
    r"upcoming|scheduled|schedules|recurring|repeating|standing orders?|coming up",
    r"next (?:payment|transfer)s?|(?:is|are) going out|(?:payments?|transfers?|what)(?: is)? due",
)
NAMED_BALANCE = compile_pattern(r"balances?(?! history)")
LATEST_RECORD = compile_pattern(
    rf"{LATEST} (?:\S+ )?(?:transaction|purchase|payment|transfer|charge|deposit)",
    rf"last (?:(?:time|thing|item) (?:that )?i )?(?:{SPEND_VERB}|spend|spent|make)",
)
SPENDING = compile_pattern(
    r"(?<!have to )(?<!left to )(?<!can i )(?<!available to )spend",
    r"(?:over)?(?:spent|spending)|spendings|expenses|expenditures?|outgoings",
    r"(?:money|cash|much)(?: has)? (?:go|goes|going|gone|went)",
    rf"(?:how much|total|amount|sum){ANY} (?:(?:did|have|had) (?:i|we)|i have(?! to)|i){ANY}"
    rf" (?<!can )(?<!to ){SPEND_VERB}",
    rf"(?:have|did|am) i{ANY} {SPEND_VERB}{ANY} (?:a lot|too much|much)",
    rf"(?:how much|what) (?:did|has|have){ANY} cost",
)
TRANSACTIONS = compile_pattern(
    rf"(?<!credit ){RECORD}",
    rf"(?:did|have|has|had) (?:i|<person>|he|she|they|anyone|anybody){ANY}"
    rf" (?:{SPEND_VERB}|receive|received|(?:get|got|gotten) (?:paid|any|{CASH}|from|<amount>))",
    r"(?:who|what) (?:has )?(?:paid|sent) me|(?:came|come) in|went out",
    rf"(?:if|whether|what|where|when){ANY} (?:i|<person>)(?: have)? (?:paid|sent|bought|received)",
    r"i (?:bought|purchased)",
    rf"(?:did|has|is|show|find|status){ANY} (?:payment|transfer|pix|money)"
    rf"{ANY} (?:through|arrived?|pending|<person>)",
)
BALANCE = compile_pattern(
    r"net worth|coffers|broke|afford|how rich|bankroll|saved up",
    rf"how (?:much|many){ANY} (?:i (?:still |currently )?(?:have|got|hold|own)(?! to pay)|have i"
    r"|left|available|saved|remains?|remaining|can i spend)",
    rf"(?:how much|what|amount|total|number|status|{CASH}){ANY} (?:in|inside|on|of)"
    rf"(?: all| each)?(?: of)?(?: my| the| our)?(?: \S+){{0,3}} {HOLDING}",
    rf"(?:any|enough|much|total|available|remaining)(?: \S+)? {CASH}",
    rf"i have enough|{CASH} (?:left|do i have)",
    rf"(?:what|how|check|show|see|view|look (?:at|up)|know){ANY} my(?: \S+){{0,2}}"
    rf" (?:{HOLDING}|money|funds)"
    rf"(?= {PUNCTUATION}| look| looking| have| hold| doing| at| total| amount| please|$)",
)
# These apply only when nothing above does.
LOOSE_SPENDING = compile_pattern(
    rf"(?:how much|total|budget){ANY} (?:on|for|at){ANY} (?:<date>|recently|lately)",
    r"over (?:my )?budget",
)
LOOSE_SAVINGS_RATE = compile_pattern(r"(?:current|the|your) rate(?: \?)?$")
OWNERSHIP = compile_pattern(r"balances?|i (?:have|hold|own)|left")
COUNT_OF_OTHER_THINGS = compile_pattern(r"how many (?!<currency>)\S+")

TOPIC_RULES: tuple[tuple[re.Pattern[str], Topic], ...] = (
    (LIMITS, Topic.LIMITS),
    (EXCHANGE_RATE, Topic.EXCHANGE_RATE),
    (SAVINGS_RATE, Topic.SAVINGS_RATE),
    (DEBTS, Topic.DEBTS),
    (UPCOMING, Topic.UPCOMING),
    (NAMED_BALANCE, Topic.BALANCE),
    (LATEST_RECORD, Topic.TRANSACTIONS),
    (SPENDING, Topic.SPENDING),
    (TRANSACTIONS, Topic.TRANSACTIONS),
    (BALANCE, Topic.BALANCE),
    (LOOSE_SPENDING, Topic.SPENDING),
    (LOOSE_SAVINGS_RATE, Topic.SAVINGS_RATE),
)


def classify_topic(words: Utterance) -> Topic | None:
    if words.contains(FOREIGN_PRODUCT) and not words.contains(SPENDING):
        return None
    topic = next((topic for pattern, topic in TOPIC_RULES if words.contains(pattern)), None)
    may_compare = topic is None or (topic is Topic.BALANCE and not words.contains(OWNERSHIP))
    if may_compare and len(get_currencies(tag_countries(words))) > 1:
        return Topic.EXCHANGE_RATE
    if topic is Topic.BALANCE and words.contains(COUNT_OF_OTHER_THINGS):
        return None
    return topic
