"""Read amounts of money. An amount with more than one reading is tagged with a problem."""

import re
from decimal import Decimal

from dito.assistant.language.currencies import CURRENCIES_BY_NAME, PREFIX, SUBUNIT, SUBUNITS, UNIT
from dito.assistant.language.entities import Amount, Currency, Quantity
from dito.assistant.language.utterance import Span, Utterance, compile_pattern, join_alternatives
from dito.assistant.language.vocabulary import CLAUSE_END, NUMBER, is_common_word

SCALES = {
    "hundred": 100,
    **dict.fromkeys(("k", "thousand", "grand"), 10**3),
    **dict.fromkeys(("m", "mn", "mil", "million"), 10**6),
    **dict.fromkeys(("b", "bn", "billion"), 10**9),
}
SCALE = f"(?:{'|'.join(SCALES)})"
MAX_DIGIT_COUNT = 15

SYMBOL = r"\S*[$¢-¥₠-₿]"
MAGNITUDE = join_alternatives(
    rf"(?:an? )?(?P<number>{NUMBER})(?: (?P<scale>{SCALE}))?",
    r"(?:(?:a|one) )?(?P<bare_scale>hundred|thousand|million)",
    r"(?:a|one) (?P<grand>grand)",
    # "A dollar", but not the article of "a $5 payment".
    rf"(?:an?|one)(?= (?:{SUBUNIT}|{UNIT})(?!\S))(?! {SYMBOL})(?! {PREFIX} \d)",
    r"^one$",
)
UNIT_SUFFIX = join_alternatives(
    rf"(?P<subunit>{SUBUNIT})(?!\S)",
    # A symbol before another number starts the next amount.
    rf"(?!{SYMBOL} \d)(?P<unit>{UNIT}|real)(?: (?P<qualifier>{UNIT})(?! \d))?",
)
CENTS = join_alternatives(
    rf"(?:, |and )?(?P<cents>\d\d?|one|a) {SUBUNIT}",
    # "And 50" is cents only at the end of a clause: "15 dollars and 50 to Ana" is two payments.
    rf"and (?P<final_cents>\d\d){CLAUSE_END}",
    rf"(?P<bare_cents>\d\d)(?! (?:{UNIT}|{SCALE}|times|%)(?!\S))",
)
AMOUNT_PATTERN = compile_pattern(
    rf"(?:(?P<prefix>{PREFIX}|{SYMBOL}) )?{MAGNITUDE}(?: {UNIT_SUFFIX})?(?: {CENTS})?"
)
# Arithmetic, ranges and relative amounts are never evaluated.
OPERATOR = r"[-\u2212\u2013\u00d7+*/x]|plus|minus|point|twice"
MODIFIER = join_alternatives(
    rf"{OPERATOR}|negative|double|triple|times|few|several|by",
    r"(?:half|quarter|couple|\d/\d)(?: of)?(?: the| an?)?",
    r"(?:%|percent|share|rest|part|portion|remainder|\d+(?:rd|th)) of(?: the)?|the change from",
    r"(?<!it )up to|at least|at most|than|between|(?:all|everything) but|except",
)
MODIFIER_BEFORE = compile_pattern(f"{MODIFIER}$")
MODIFIER_AFTER = compile_pattern(
    rf"{OPERATOR}|%|percent|more|less|extra|and an? (?:half|quarter)|[1-3]\W[2-4]",
    r"dozen|lakhs?|crores?|trillion|(?:\S+ )?(?:cents?|pence)",
)
COUNTED_WORDS = {"day", "days", "week", "weeks", "month", "months", "year", "times", "ways"}
COUNTED_WORDS |= {"people", "friends", "drinks", "transactions", "payments", "things", "am"}
COUNTED_WORDS |= {"books", "gifts", "cards", "nights", "dinners", "messages", "notes"}
DIGIT_HOMOPHONES = {"to", "too", "for", "ate", "won", "tree"}
COUNT_PREFIX = re.compile(r"(?:^| )(?:at|number|room|table|apartment|flat|last|past|top)$")


def tag_amounts(utterance: Utterance, *, group_symbol: str = ",") -> Utterance:
    """Tag every number as an Amount, or as a Quantity if it counts something else.

    `group_symbol` is the digit grouping symbol of the user's locale.
    """
    return utterance.tag(AMOUNT_PATTERN, lambda span: _parse_amount(span, group_symbol))


def parse_number(text: str, *, group_symbol: str) -> Amount:
    """Read digits with separators: `15,38` and `15.38` are equal, and `1.234,56` is 1234.56."""
    if len(text) > MAX_DIGIT_COUNT:
        return Amount(None, problem="unclear")
    if re.fullmatch(r"\d*(?:[.,]\d\d?)?", text):
        return Amount(Decimal(text.replace(",", ".")))
    grouped = re.fullmatch(
        r"(?P<whole>[1-9]\d{0,2}(?P<symbol>[.,])\d{3}(?P<more>(?:(?P=symbol)\d{3})*))"
        r"(?:(?!(?P=symbol))[.,](?P<fraction>\d\d?))?",
        text,
    )
    if grouped is None:
        return Amount(None, problem="unclear")
    whole = grouped["whole"].replace(grouped["symbol"], "")
    value = Decimal(f"{whole}.{grouped['fraction']}" if grouped["fraction"] else whole)
    if grouped["more"] or grouped["fraction"] or grouped["symbol"] == group_symbol:
        return Amount(value)
    return Amount(None, problem="ambiguous_separator", candidates=(value,))


def _parse_amount(span: Span, group_symbol: str) -> Amount | Quantity:
    currencies = _get_currencies(span)
    specific_codes = {currency.code for currency in currencies if not currency.is_generic}
    currency = min(currencies, key=lambda item: item.is_generic, default=None)
    if currency is None and _is_quantity(span):
        is_count = span["number"].isdecimal() and len(span["number"]) <= MAX_DIGIT_COUNT
        return Quantity(int(span["number"]) if is_count else None)
    number = parse_number(span["number"] or "1", group_symbol=group_symbol)
    if number.value is None:
        return Amount(None, currency, number.problem, number.candidates)
    if len(specific_codes) > 1 or _has_modifier(span) or _has_misheard_multiplier(span):
        return Amount(None, currency, "unclear")

    value = number.value * SCALES.get(span["scale"] or span["bare_scale"] or span["grand"], 1)
    if span["subunit"]:
        value /= 100
    cents = span["cents"] or span["final_cents"] or span["bare_cents"]
    if not cents:
        return Amount(value, currency)
    if span["subunit"] or span["scale"] or value != int(value):
        return Amount(None, currency, "unclear")
    cent_count = int(cents) if cents.isdigit() else 1
    with_cents = value + Decimal(cent_count) / 100
    if currency is None and not span["cents"]:
        # "Two fifty" is 2.50 or 250.
        return Amount(None, None, "unclear", (with_cents, value * 100 + cent_count))
    return Amount(with_cents, currency)


def _get_currencies(span: Span) -> list[Currency]:
    names = [name for name in (span["prefix"], span["unit"], span["qualifier"]) if name]
    currencies = [
        CURRENCIES_BY_NAME.get("reais" if name == "real" else name, Currency(name.upper()))
        for name in names
    ]
    if span["subunit"]:
        currencies.append(SUBUNITS[span["subunit"]])
    return currencies


def _is_quantity(span: Span) -> bool:
    next_word = span.get_following_text().partition(" ")[0]
    is_counted_noun = next_word in COUNTED_WORDS or (
        next_word.isalpha() and not is_common_word(next_word)
    )
    # In text messages, "send it 2 Ana" means "to Ana".
    if span[0] == "2" and next_word == "<person>":
        return True
    return is_counted_noun or COUNT_PREFIX.search(span.get_preceding_text()) is not None


def _has_modifier(span: Span) -> bool:
    return bool(
        MODIFIER_BEFORE.search(span.get_preceding_text())
        or MODIFIER_AFTER.match(span.get_following_text())
    )


def _has_misheard_multiplier(span: Span) -> bool:
    """Dictation writes "four hundred" as "for hundred"."""
    previous_word = span.get_preceding_text().rpartition(" ")[2]
    return span[0].partition(" ")[0] in SCALES and previous_word in DIGIT_HOMOPHONES
