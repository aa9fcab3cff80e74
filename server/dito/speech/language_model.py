"""Estimation of the command trigram from the phrase templates and general English."""

import math
from collections import defaultdict
from collections.abc import Iterable, Mapping
from random import Random
from typing import NamedTuple

from dito.speech.templates import Rules, sample_sentence

NAME_CLASS = "[name]"
TAB_CLASS = "[tab]"
SENTENCE_START = "<s>"
SENTENCE_END = "</s>"
SENTENCE_COUNT = 60_000
# Probability reserved for the next lower order, so that phrasing outside the templates decodes.
MIN_BACKOFF_MASS = 0.12
GENERAL_UNIGRAM_WEIGHT = 0.5

Ngram = tuple[str, ...]
Counts = dict[Ngram, dict[str, int]]


class BackoffModel(NamedTuple):
    probabilities: dict[Ngram, float]
    backoff_weights: dict[Ngram, float]

    def list_words(self) -> list[str]:
        return [ngram[0] for ngram in self.probabilities if len(ngram) == 1]


def estimate_model(
    *, rules: Rules, start_rule: str, general_unigrams: Mapping[str, float]
) -> BackoffModel:
    """Return an interpolated Witten-Bell trigram of sentences sampled from `start_rule`."""
    counts = _count_ngrams(_sample_sentences(rules, start_rule, general_unigrams))
    probabilities = _estimate_unigrams(counts, general_unigrams)
    backoff_weights: dict[Ngram, float] = {}
    for history in sorted(counts, key=len):
        followers = counts[history]
        total_count = sum(followers.values())
        backoff_mass = max(MIN_BACKOFF_MASS, len(followers) / (len(followers) + total_count))
        backoff_weights[history] = backoff_mass
        for word, count in followers.items():
            probabilities[(*history, word)] = (1 - backoff_mass) * count / total_count + (
                backoff_mass * probabilities[(*history[1:], word)]
            )
    return BackoffModel(probabilities, backoff_weights)


def _sample_sentences(
    rules: Rules, start_rule: str, general_unigrams: Mapping[str, float]
) -> Iterable[list[str]]:
    random = Random(0)
    # The square root flattens the distribution: a note is a content word, rarely a function word.
    weights = [math.sqrt(probability) for probability in general_unigrams.values()]
    general_words = random.choices(list(general_unigrams), weights, k=SENTENCE_COUNT)
    classes = {"NAME": NAME_CLASS, "TAB": TAB_CLASS}
    for _ in range(SENTENCE_COUNT):
        words = [
            random.choice(general_words) if word == "WORD" else classes.get(word, word)
            for word in sample_sentence(rules, start_rule, random)
        ]
        yield [SENTENCE_START, *words, SENTENCE_END]


def _count_ngrams(sentences: Iterable[list[str]]) -> Counts:
    counts: Counts = defaultdict(lambda: defaultdict(int))
    for words in sentences:
        for index in range(1, len(words)):
            counts[(words[index - 1],)][words[index]] += 1
            if index > 1:
                counts[words[index - 2], words[index - 1]][words[index]] += 1
    return counts


def _estimate_unigrams(counts: Counts, general_unigrams: Mapping[str, float]) -> dict[Ngram, float]:
    """Mix general English with Kneser-Ney continuation counts of the templates."""
    bigram_ends = [word for history in counts if len(history) == 1 for word in counts[history]]
    unigrams: dict[Ngram, float] = defaultdict(float, {(SENTENCE_START,): 1e-99})
    for word in bigram_ends:
        unigrams[(word,)] += (1 - GENERAL_UNIGRAM_WEIGHT) / len(bigram_ends)
    general_total = sum(general_unigrams.values())
    for word, probability in general_unigrams.items():
        unigrams[(word,)] += GENERAL_UNIGRAM_WEIGHT * probability / general_total
    return dict(unigrams)


def format_arpa(model: BackoffModel) -> str:
    probabilities, backoff_weights = model
    header, sections = ["\\data\\"], []
    for order in (1, 2, 3):
        ngrams = sorted(ngram for ngram in probabilities if len(ngram) == order)
        header.append(f"ngram {order}={len(ngrams)}")
        sections.append(f"\n\\{order}-grams:")
        for ngram in ngrams:
            line = f"{math.log10(probabilities[ngram]):.4f} {' '.join(ngram)}"
            if order < 3:
                line += f" {math.log10(backoff_weights.get(ngram, 1)):.4f}"
            sections.append(line)
    return "\n".join([*header, *sections, "\n\\end\\\n"])
