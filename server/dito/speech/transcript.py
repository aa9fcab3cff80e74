"""Write recognized words as a person would type them."""

import re
from dataclasses import dataclass

from text_to_num import alpha2digit

TEN_BY_TEEN = {
    "thirteen": "thirty",
    "fourteen": "forty",
    "fifteen": "fifty",
    "sixteen": "sixty",
    "seventeen": "seventy",
    "eighteen": "eighty",
    "nineteen": "ninety",
}
CONFUSABLE_WORDS = TEN_BY_TEEN | {ten: teen for teen, ten in TEN_BY_TEEN.items()}
UNIT_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine")
MAX_ALTERNATIVE_COUNT = 2
NUMBER_PATTERN = re.compile(r"\d+(?:\.\d+)?")

TEN = f"(?:twenty|{'|'.join(TEN_BY_TEEN.values())})"
CURRENCY = "(?:dollars|bucks|euros|pounds|reais|pesos|yen|francs)"
EXCHANGE_PATTERN = re.compile(r"\b(?:convert|exchange|change|swap|turn|switch|trade|sell|move)\b")
# Outside an exchange, "sixty to dollars" is 62 dollars. A trigram cannot see the verb.
HOMOPHONE_PATTERN = re.compile(rf"\b({TEN}|hundred(?: and)?) (to|for) (?={CURRENCY}\b)")
DIGIT_BY_HOMOPHONE = {"to": "two", "for": "four"}

WORD_REPLACEMENTS = (
    # Savings are held in dollars only.
    (r"\byen (?:in)?to (?=(?:my )?savings)", "into "),
    (r"\ba (?=hundred|thousand)", "one "),
    (rf"\boh(?= (?:{'|'.join(UNIT_WORDS)})\b)(?<=[a-z] oh)", "zero"),
)
TEXT_REPLACEMENTS = (
    (r"\b(1st|2nd|3rd|4th|last|other|this|which) 1(?=$| please)", r"\1 one"),
    (r"(\d) point (\d)", r"\1.\2"),
    (r"(\d) k\b", r"\1k"),
    (r"\b\d+(?: \d+){5,}\b", lambda match: match[0].replace(" ", "")),
    (r"\bplus (?=\d{6})", "+"),
    (r"\b(?:u s d|g b p|b r l|c p f|a p y|u s)\b", lambda match: match[0].replace(" ", "").upper()),
    (
        r"\b\w+(?: dot \w+)* at \w+(?: dot (?:b r|\w+))+",
        lambda match: match[0].replace(" dot ", ".").replace(" at ", "@").replace(" ", "").lower(),
    ),
    (r"\bi\b(?![@.])", "I"),
    (
        r"\b(?:(?:mon|tues|wednes|thurs|fri|satur|sun)day|january|february|march|april|june|july"
        r"|august|september|october|november|december|canadian|australian|swiss|mexican|british"
        r"|japanese|brazilian|brazil|american|dito)\b(?![@.])",
        lambda match: match[0].capitalize(),
    ),
    (r"^[a-z](?!\S*@)", lambda match: match[0].upper()),
)


@dataclass(frozen=True)
class Alternative:
    """The transcript with `amount` in place of a number that sounds like it."""

    text: str
    amount: str


@dataclass(frozen=True)
class Transcript:
    text: str
    alternatives: list[Alternative]


def build_transcript(words: list[str]) -> Transcript:
    text = format_words(words)
    heard_numbers = NUMBER_PATTERN.findall(text)
    alternatives = []
    for index, (word, next_word) in enumerate(zip(words, [*words[1:], ""], strict=True)):
        # "Fifty two" has no counterpart among the teens.
        if word not in CONFUSABLE_WORDS or next_word in UNIT_WORDS:
            continue
        other_text = format_words([*words[:index], CONFUSABLE_WORDS[word], *words[index + 1 :]])
        number_pairs = zip(NUMBER_PATTERN.findall(other_text), heard_numbers, strict=False)
        amount = next((other for other, heard in number_pairs if other != heard), None)
        if amount:
            alternatives.append(Alternative(other_text, amount))
    return Transcript(text, alternatives[:MAX_ALTERNATIVE_COUNT])


def format_words(words: list[str]) -> str:
    text = " ".join(words)
    if not EXCHANGE_PATTERN.search(text):
        text = HOMOPHONE_PATTERN.sub(
            lambda match: f"{match[1]} {DIGIT_BY_HOMOPHONE[match[2]]} ", text
        )
    for pattern, word_replacement in WORD_REPLACEMENTS:
        text = re.sub(pattern, word_replacement, text)
    text = alpha2digit(text, "en", 0)
    for pattern, replacement in TEXT_REPLACEMENTS:
        text = re.sub(pattern, replacement, text)
    return text
