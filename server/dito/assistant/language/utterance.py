"""A token sequence that regular expressions can search and rewrite.

Each stage replaces a run of tokens with one entity token, so later stages match short templates
such as `send <person> <amount>`. Tokens keep their offsets in the source text.
"""

import re
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from typing import ClassVar, TypeVar


@dataclass(frozen=True)
class Entity:
    tag: ClassVar[str]


EntityT = TypeVar("EntityT", bound=Entity)


@dataclass(frozen=True, slots=True)
class Token:
    text: str
    start: int
    end: int
    entity: Entity | None = None


def join_alternatives(*alternatives: str) -> str:
    return f"(?:{'|'.join(alternatives)})"


def compile_pattern(*alternatives: str) -> re.Pattern[str]:
    """Compile a pattern that matches whole tokens only."""
    return re.compile(rf"(?<!\S){join_alternatives(*alternatives)}(?!\S)")


class Utterance:
    def __init__(self, source: str, tokens: Iterable[Token]) -> None:
        self.source = source
        self.tokens = tuple(tokens)
        self.text = " ".join(token.text for token in self.tokens)

    def __bool__(self) -> bool:
        return bool(self.tokens)

    def __add__(self, other: "Utterance") -> "Utterance":
        return Utterance(self.source, self.tokens + other.tokens)

    def get_slice(self, start: int, end: int | None = None) -> "Utterance":
        return Utterance(self.source, self.tokens[start:end])

    def get_source_text(self) -> str:
        """Return the text as the user typed it, from the first token to the last."""
        return self.source[self.tokens[0].start : self.tokens[-1].end] if self.tokens else ""

    def get_entities(self, entity_type: type[EntityT]) -> list[EntityT]:
        return [token.entity for token in self.tokens if isinstance(token.entity, entity_type)]

    def get_entity(self, entity_type: type[EntityT]) -> EntityT | None:
        return next(iter(self.get_entities(entity_type)), None)

    def contains(self, pattern: re.Pattern[str]) -> bool:
        return pattern.search(self.text) is not None

    def matches(self, pattern: re.Pattern[str]) -> bool:
        return pattern.fullmatch(self.text) is not None

    def find_spans(self, pattern: re.Pattern[str]) -> Iterator["Span"]:
        return (Span(self, match) for match in pattern.finditer(self.text) if match.group())

    def find_span(self, pattern: re.Pattern[str]) -> "Span | None":
        return next(self.find_spans(pattern), None)

    def find_entity(self, pattern: re.Pattern[str], entity_type: type[EntityT]) -> EntityT | None:
        span = self.find_span(pattern)
        return span.get_group().get_entity(entity_type) if span else None

    def tag(
        self, pattern: re.Pattern[str], parse: Callable[["Span"], Entity | None]
    ) -> "Utterance":
        """Replace each match, or its group named `value`, with the entity that `parse` returns."""
        group = "value" if "value" in pattern.groupindex else 0
        result = self
        for span in reversed(list(self.find_spans(pattern))):
            if (entity := parse(span)) is not None:
                result = result.replace_range(*span.get_range(group), entity)
        return result

    def replace_range(self, start: int, end: int, entity: Entity) -> "Utterance":
        token = Token(entity.tag, self.tokens[start].start, self.tokens[end - 1].end, entity)
        return Utterance(self.source, (*self.tokens[:start], token, *self.tokens[end:]))

    def remove(self, pattern: re.Pattern[str]) -> "Utterance":
        removed = {index for span in self.find_spans(pattern) for index in range(*span.get_range())}
        kept = (token for index, token in enumerate(self.tokens) if index not in removed)
        return Utterance(self.source, kept)

    def split_before(self, pattern: re.Pattern[str]) -> list["Utterance"]:
        """Split so that each match starts a part."""
        starts = sorted({0, *(span.get_range()[0] for span in self.find_spans(pattern))})
        ends = [*starts[1:], len(self.tokens)]
        return [self.get_slice(start, end) for start, end in zip(starts, ends, strict=True)]


@dataclass(frozen=True)
class Span:
    """A regular expression match, addressed in tokens."""

    utterance: Utterance
    match: re.Match[str]

    def __getitem__(self, group: str | int) -> str:
        return self.match.group(group) or ""

    def get_range(self, group: str | int = 0) -> tuple[int, int]:
        if not self[group]:
            return 0, 0
        start = self.utterance.text.count(" ", 0, self.match.start(group))
        return start, start + len(self[group].split())

    def get_group(self, group: str | int = 0) -> Utterance:
        return self.utterance.get_slice(*self.get_range(group))

    def get_preceding_text(self) -> str:
        return self.utterance.text[: self.match.start()].rstrip()

    def get_following_text(self) -> str:
        return self.utterance.text[self.match.end() :].lstrip()
