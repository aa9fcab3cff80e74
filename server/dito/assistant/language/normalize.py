"""Tokenize a message, expand contractions, correct misspellings and convert number words."""

import re
from collections.abc import Container, Iterator
from dataclasses import replace
from functools import lru_cache

import text_to_num
from rapidfuzz import process
from rapidfuzz.distance import OSA

from dito.assistant.language.entities import Note, PixTarget
from dito.assistant.language.utterance import Entity, Token, Utterance
from dito.assistant.language.vocabulary import COMMON_WORDS
from dito.core.text import normalize_search_text

TOKEN_PATTERN = re.compile(
    r"""
      (?P<payload>000201\d{4}\S.*6304[0-9a-f]{4}|000201\d{4}\S.{20,})
    | (?<=\s)["“](?P<quote>[^"“”]+)["”]
    | [0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}              # random Pix key
    | (?<![\w.+-])[\w.+-]+@[\w-]+(?:\.[\w-]+)+                 # email address
    | @\w+(?:[.-]\w+)*                                         # handle
    | \d{3}\.\d{3}\.\d{3}-\d\d                                 # CPF
    | \w\w\.\w{3}\.\w{3}/\w{4}-\d\d                            # CNPJ
    | (?:\+\d\d[ ]?\(?\d\d\)?|\(\d\d\)|\b\d\d(?=[ ]9\d{4}-))[ ]?\d{4,5}[ -]?\d{4}\b  # phone
    | \bu\.s\.
    | \d{4}-\d\d-\d\d | \d{1,2}/\d{1,2}(?:/\d{2,4})? | \d{1,2}:\d\d
    | \d+(?:st|nd|rd|th)\b
    | \d+(?:[.,]\d+)* | (?<![\w.])\.\d+
    | \b(?:[a-z]{1,2}|aud|cad|usd|mex)\$(?!\w*[a-z]) | €uros? | €ur\b
    | [^\W\d_]+(?:['’][^\W\d_]+)? | ['’]s\b
    | (?<![\w-])[-−](?=[\d$€£¥]) | (?<=\d)[-–](?=[\d$€£¥])
    | [.,?!;:&%+*/×=\n$¢-¥₠-₿]
    """,  # noqa: RUF001
    re.VERBOSE | re.IGNORECASE,
)

EXPANSIONS = {
    "\n": ".",
    "&": "and",
    "can't": "can not",
    "cannot": "can not",
    "cant": "can not",
    "won't": "will not",
    "wont": "will not",
    "let's": "let us",
    "lets": "let us",
    "im": "i am",
    "ive": "i have",
    "its": "it is",
    "wanna": "want to",
    "gonna": "going to",
    "gotta": "have to",
    "gimme": "give me",
    "lemme": "let me",
    "nevermind": "never mind",
    "nvm": "never mind",
    "someones": "someone 's",
    "u.s.": "us",
    "u": "you",
    "ur": "your",
    "acct": "account",
    "bal": "balance",
    **{f"{verb}nt": f"{verb} not" for verb in ("do", "did", "does", "has", "have", "is", "should")},
    **{f"{word}s": f"{word} is" for word in ("what", "that", "how", "who", "where", "there")},
    **dict.fromkeys(("pls", "plz", "plse"), "please"),
    **dict.fromkeys(("thx", "ty", "tks"), "thanks"),
    **dict.fromkeys(("sned", "snd", "sedn", "semd"), "send"),
    **dict.fromkeys(("xfer", "trasfer"), "transfer"),
    **dict.fromkeys(("convrt", "conver", "covnert", "covert"), "convert"),
    **dict.fromkeys(("fro", "frm", "form"), "from"),
    **dict.fromkeys(("tmrw", "tmr"), "tomorrow"),
    **dict.fromkeys(("mum", "mother", "mommy", "mummy", "mama", "momma"), "mom"),
    **dict.fromkeys(("father", "daddy", "papa"), "dad"),
    **dict.fromkeys(("grandmother", "granny"), "grandma"),
    "grandfather": "grandpa",
    "ot": "to",
    "req": "request",
}
SUFFIXES = {"n't": "not", "'m": "am", "'ll": "will", "'d": "would", "'ve": "have", "'re": "are"}
COPULA_SUBJECTS = {"it", "that", "what", "how", "who", "where", "when", "there", "he", "she"}
ABBREVIATIONS = {"mr", "mrs", "ms", "dr"}

# Misspellings one edit from these are corrected. "convert" is absent because of "concert".
CORRECTABLE_WORDS = (
    *("transfer", "transferring", "transferred", "request", "payment", "exchange", "balance"),
    *("savings", "checking", "account", "interest", "transaction", "transactions", "dollars"),
    *("monthly", "weekly", "every", "tomorrow", "please", "amount", "hundred", "thousand"),
    *("twenty", "thirty", "forty", "fifty", "sixty", "seventy", "eighty", "ninety", "fifteen"),
)
MIN_CORRECTABLE_LENGTH = 5
# Alone, these are a pronoun or a multiplier. The amount stage reads them in context.
CONTEXTUAL_NUMBER_WORDS = {"one", "hundred", "thousand", "million", "billion", "o", "oh"}


def normalize_text(source: str, *, name_words: Container[str] = ()) -> Utterance:
    """Return the normalized tokens of `source`. Words in `name_words` are never corrected."""
    tokens = [
        replace(token, text=word)
        for token in _tokenize_text(source)
        for word in _expand_word(token.text, name_words)
    ]
    return Utterance(source, _convert_number_words(_remove_commas_in_numbers(tokens)))


@lru_cache(maxsize=50_000)
def normalize_name(name: str) -> tuple[str, ...]:
    """Return the words of a stored name as they would appear in a normalized message."""
    words = _fold_text(name).split()
    if all(word.isalpha() for word in words) and not any(word in COMMON_WORDS for word in words):
        return tuple(part for word in words for part in EXPANSIONS.get(word, word).split())
    tokens = normalize_text(name, name_words=words).tokens
    return tuple(token.text for token in tokens if token.text[-1].isalnum())


def count_tokens(source: str) -> int:
    return sum(1 for _ in TOKEN_PATTERN.finditer(source))


def _fold_text(text: str) -> str:
    return normalize_search_text(text.replace("’", "'"))


def _tokenize_text(source: str) -> Iterator[Token]:
    previous_text = ""
    for match in TOKEN_PATTERN.finditer(source):
        entity: Entity | None = None
        if match["payload"]:
            entity = PixTarget(match["payload"], is_payload=True)
        elif match["quote"]:
            entity = Note(match["quote"].strip())
        text = entity.tag if entity else _fold_text(match.group()).replace(" ", "")
        if text and not (text == "." and previous_text in ABBREVIATIONS):
            yield Token(text, match.start(), match.end(), entity)
        previous_text = text


def _expand_word(word: str, name_words: Container[str]) -> list[str]:
    if word in EXPANSIONS:
        return EXPANSIONS[word].split()
    if word.endswith("'s") and (stem := word.removesuffix("'s")):
        return [EXPANSIONS.get(stem, stem), "is" if stem in COPULA_SUBJECTS else "'s"]
    for suffix, expansion in SUFFIXES.items():
        if word.endswith(suffix):
            return [word.removesuffix(suffix), expansion]
    return [word if word in name_words else _correct_spelling(word)]


def _correct_spelling(word: str) -> str:
    if len(word) < MIN_CORRECTABLE_LENGTH or word in COMMON_WORDS or not word.isalpha():
        return word
    match = process.extractOne(word, CORRECTABLE_WORDS, scorer=OSA.distance, score_cutoff=1)
    if match is None:
        return word
    correction = match[0]
    is_inflection = word in (f"{correction}s", f"{correction}d")
    return correction if correction[0] == word[0] and not is_inflection else word


class _NumberToken(text_to_num.Token):  # type: ignore[misc]
    def __init__(self, word: str) -> None:
        self.word = word

    def text(self) -> str:
        return self.word


def _remove_commas_in_numbers(tokens: list[Token]) -> list[Token]:
    """Join "one thousand, two hundred"."""
    texts = [token.text for token in tokens]
    return [
        token
        for index, token in enumerate(tokens)
        if texts[index - 1 : index + 1] != ["thousand", ","]
        or texts[index + 2 : index + 3] != ["hundred"]
    ]


def _convert_number_words(tokens: list[Token]) -> list[Token]:
    numbers = text_to_num.find_numbers([_NumberToken(token.text) for token in tokens], "en", 0)
    converted = list(tokens)
    for number in reversed(numbers):
        first, last = tokens[number.start], tokens[number.end - 1]
        # The "one" of "one fifty" is part of an amount.
        is_digit = first.text == "one" and number.end in {item.start for item in numbers}
        if first is not last or is_digit or first.text not in CONTEXTUAL_NUMBER_WORDS:
            converted[number.start : number.end] = [Token(number.text, first.start, last.end)]
    return converted
