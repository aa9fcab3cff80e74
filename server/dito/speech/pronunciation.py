"""Pronunciations in ARPAbet: the CMU dictionary, and letter rules for the names that it lacks."""

import re
import unicodedata
from collections import defaultdict
from functools import cache, lru_cache
from itertools import groupby, islice, product
from pathlib import Path

from pocketsphinx import get_model_path

DATA_DIRECTORY = Path(__file__).parent / "data"
MAX_GUESS_COUNT = 12

# Spelling patterns with their readings, most probable first. The first matching pattern applies.
# Names come from many languages, so a vowel has its continental and its English readings.
LETTER_RULES = {
    "tch": "CH", "sch": "SH", "ch": "CH,SH,K", "sh": "SH", "zh": "JH,ZH", "ph": "F", "th": "T,TH",
    "kh": "K", "gh": "G,G HH", "bh": "B,B HH", "dh": "D", "nh": "N Y", "lh": "L Y", "ck": "K",
    "qu": "K,K W", "ng$": "NG", "gu(?=[ei])": "G", "c(?=[eiy])": "S", "g(?=[eiy])": "JH,G",
    "^x": "SH,Z", "x": "K S,SH", "j": "JH,ZH,HH,Y", "(?<=[aeiou])s(?=[aeiou])": "S,Z",
    "(?<=[aeiou])h(?![aeiou])": "", "y(?=[aeiou])": "Y", "ee": "IY", "oo": "UW", "ou": "UW,OW",
    "a[iy]": "AY,EY", "e[iy]": "EY,IY", "o[iy]": "OY", "a[ou]": "AW,AO", "aa": "AA", "ie$": "IY",
    "ue$": "UW,W EY", "[eiu]r(?![aeiouy])": "ER,IH R", "a$": "AH", "e$": "EY,,IY", "[iy]$": "IY",
    "o$": "OW", "a": "AA,AE,AH", "e": "EH,EY", "[iy]": "IY,IH", "o": "OW,AA", "u": "UW,AH",
    "[ckq]": "K", "h": "HH",
}  # fmt: skip
_COMPILED_RULES = [(re.compile(pattern), text.split(",")) for pattern, text in LETTER_RULES.items()]


def _read_data_lines(file_name: str) -> list[str]:
    lines = (DATA_DIRECTORY / file_name).read_text().splitlines()
    return [line for line in lines if not line.startswith("#")]


@cache
def load_dictionary() -> dict[str, list[str]]:
    cmu_lines = Path(get_model_path("en-us/cmudict-en-us.dict")).read_text().splitlines()
    dictionary = defaultdict(list)
    for line in cmu_lines + _read_data_lines("pronunciations.txt"):
        entry, phones = line.split(" ", 1)
        dictionary[entry.partition("(")[0]].append(phones)
    return dict(dictionary)


@cache
def load_given_names() -> list[str]:
    return [name for line in _read_data_lines("given_names.txt") for name in line.split()]


def format_entries(word: str, pronunciations: list[str]) -> str:
    """Return dictionary lines, where `word(2)` is the second pronunciation of `word`."""
    return "".join(
        f"{word}({number}) {phones}\n" if number > 1 else f"{word} {phones}\n"
        for number, phones in enumerate(pronunciations, start=1)
    )


@lru_cache(maxsize=20_000)
def list_pronunciations(phrase: str) -> list[str]:
    """Return the pronunciations of a name; none if it has no Latin letter."""
    ascii_phrase = unicodedata.normalize("NFKD", phrase.lower().replace("ç", "s"))
    words = re.findall("[a-z]+", ascii_phrase.encode("ascii", "ignore").decode().replace("'", ""))
    readings = [_list_word_pronunciations(word, is_foreign=not phrase.isascii()) for word in words]
    phrases = (" ".join(phones) for phones in islice(product(*readings), MAX_GUESS_COUNT))
    return [phones for phones in phrases if phones]


def _list_word_pronunciations(word: str, *, is_foreign: bool) -> list[str]:
    """The dictionary reads a foreign name as if it were English, so guesses are added to it."""
    entries = load_dictionary().get(word, [])
    return entries + _guess_pronunciations(word) if is_foreign or not entries else entries


def _guess_pronunciations(word: str) -> list[str]:
    word = re.sub(r"([^aeo])\1+", r"\1", word)
    # Beam search; a reading costs its rank in the rule.
    guesses: list[tuple[int, list[str]]] = [(0, [])]
    index = 0
    while index < len(word):
        readings, index = _read_letters(word, index)
        guesses = sorted(
            (cost + rank, phones + reading.split())
            for cost, phones in guesses
            for rank, reading in enumerate(readings)
        )[:MAX_GUESS_COUNT]
    return [" ".join(phone for phone, _ in groupby(phones)) for _, phones in guesses]


def _read_letters(word: str, index: int) -> tuple[list[str], int]:
    """Return the readings of the letters at `index`, and the index after them."""
    for pattern, readings in _COMPILED_RULES:
        if match := pattern.match(word, index):
            return readings, match.end()
    return [word[index].upper()], index + 1
