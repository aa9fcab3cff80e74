"""Parser and sampler for the phrase templates in data/phrases.txt."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from random import Random

TOKEN_PATTERN = re.compile(r"[()\[\]|]|[^\s()\[\]|]+")
WEIGHT_PATTERN = re.compile(r"(?:(\d+)\* )?(.*)")


@dataclass(frozen=True)
class Choice:
    """Equally probable alternatives. A weight is represented by repetition."""

    alternatives: list[list["str | Choice"]]


Rules = dict[str, Choice]


def parse_rules(source: str) -> Rules:
    rules: Rules = {}
    for line in source.splitlines():
        if not line or line.startswith("#"):
            continue
        if not line.startswith(" "):
            rule = rules[line.removesuffix(":")] = Choice([])
            continue
        weight, template = WEIGHT_PATTERN.findall(line.strip())[0]
        choice = _parse_choice(iter(TOKEN_PATTERN.findall(template)))
        rule.alternatives.extend([[choice]] * int(weight or 1))
    return rules


def sample_sentence(rules: Rules, start_rule: str, random: Random) -> list[str]:
    words: list[str] = []
    stack: list[str | Choice] = [start_rule]
    while stack:
        item = stack.pop()
        if isinstance(item, Choice):
            stack.extend(reversed(random.choice(item.alternatives)))
        elif item.startswith("<"):
            stack.append(rules[item])
        else:
            words.append(item)
    return words


def _parse_choice(tokens: Iterator[str]) -> Choice:
    """Consume tokens up to the closing bracket of the current group."""
    alternatives: list[list[str | Choice]] = [[]]
    for token in tokens:
        if token in ")]":
            break
        if token == "|":
            alternatives.append([])
        elif token == "(":
            alternatives[-1].append(_parse_choice(tokens))
        elif token == "[":
            alternatives[-1].append(Choice([[], [_parse_choice(tokens)]]))
        else:
            alternatives[-1].append(token)
    return Choice(alternatives)
