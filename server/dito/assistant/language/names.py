"""Match names in a message against the user's contacts and tabs."""

import re
from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from rapidfuzz import process
from rapidfuzz.distance import OSA

from dito.assistant.language.normalize import normalize_name
from dito.assistant.language.vocabulary import COMMON_WORDS, RELATION, TITLE

MIN_PREFIX_LENGTH = 3
LONG_NAME_LENGTH = 6
QUALIFIER_PATTERN = re.compile(f"{TITLE}|{RELATION}")


class NamedRecord(NamedTuple):
    id: UUID
    name: str
    handle: str = ""
    email: str = ""

    def get_address(self) -> str:
        """Return the handle or email address, which tells two equal names apart."""
        return f"@{self.handle}" if self.handle else self.email


@dataclass(frozen=True)
class NameMatch:
    word_count: int
    ids: tuple[UUID, ...]


class NameIndex:
    def __init__(self, records: Iterable[NamedRecord] = ()) -> None:
        self.records = {record.id: record for record in records}
        self._records_by_word: dict[str, list[NamedRecord]] = defaultdict(list)
        for record in self.records.values():
            for word in set(normalize_name(record.name)):
                self._records_by_word[word].append(record)

    def __contains__(self, word: object) -> bool:
        return word in self._records_by_word

    def match_words(self, words: Sequence[str]) -> NameMatch | None:
        """Match the longest prefix of `words` that is part of one name."""
        if not words or words[0] not in self:
            return None
        records, word_count = self._records_by_word[words[0]], 1
        for word in words[1:]:
            remaining = [
                record for record in records if _continues_name(record, words[:word_count], word)
            ]
            if not remaining:
                break
            records, word_count = remaining, word_count + 1
        matched_words = tuple(words[:word_count])
        full_matches = [item for item in records if normalize_name(item.name) == matched_words]
        if not full_matches and all(_is_generic_word(word) for word in matched_words[1:]):
            first_word = matched_words[0]
            word_count, matched_words = 1, (first_word,)
            records = [
                record
                for record in self._records_by_word[first_word]
                if _is_identifying_word(record, first_word)
            ]
            full_matches = [item for item in records if normalize_name(item.name) == matched_words]
        # "Alex" matches both Alex and Alex Silva, but "Alex Silva" does not match Alex Silva Jr.
        if full_matches and word_count > 1:
            records = full_matches
        ids = tuple(record.id for record in records)
        return NameMatch(word_count, ids) if ids else None

    def match_address(self, address: str) -> tuple[UUID, ...]:
        return tuple(
            record.id
            for record in self.records.values()
            if address in (f"@{record.handle.lower()}", record.email.lower())
        )

    def find_similar(self, words: Iterable[str]) -> tuple[UUID, ...]:
        """Return records with a word that is a misspelling or the long form of one of `words`."""
        similar_words: list[str] = []
        for word in words:
            max_distance = 2 if len(word) >= LONG_NAME_LENGTH else 1
            matches = process.extract(
                word, list(self._records_by_word), scorer=OSA.distance, score_cutoff=max_distance
            )
            similar_words += [match[0] for match in matches]
            if len(word) >= MIN_PREFIX_LENGTH:
                similar_words += [item for item in self._records_by_word if item.startswith(word)]
        ids = (record.id for word in similar_words for record in self._records_by_word[word])
        return tuple(dict.fromkeys(ids))


def _continues_name(record: NamedRecord, previous_words: Sequence[str], word: str) -> bool:
    remaining_words = [item for item in normalize_name(record.name) if item not in previous_words]
    is_initial = len(word) == 1 and word.isalpha() and word not in COMMON_WORDS
    return any(item[0] == word if is_initial else item == word for item in remaining_words)


def _is_generic_word(word: str) -> bool:
    return word in COMMON_WORDS or not word.isalpha()


def _is_identifying_word(record: NamedRecord, word: str) -> bool:
    """Return whether `word` alone can refer to `record`: "Will" can, "the" and "Uncle" cannot."""
    name_words = normalize_name(record.name)
    if len(name_words) == 1:
        return True
    if QUALIFIER_PATTERN.fullmatch(word):
        return word in ("mom", "dad", "grandma", "grandpa") and "'s" not in name_words
    if word in COMMON_WORDS:
        return word == name_words[0] and word not in ("the", "my", "a", "an", "our")
    return word[0].isalpha() and len(word) > 1
