"""The user's own words, as members of the language model's classes."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from dito.speech.language_model import NAME_CLASS, TAB_CLASS
from dito.speech.pronunciation import format_entries, list_pronunciations, load_given_names

MAX_NAME_COUNT = 1000
MAX_NAME_WORD_COUNT = 4
# Prior probability that a spoken name is not one of the user's contacts.
UNKNOWN_NAME_PROBABILITY = 0.35
# A name's weight is 1 / (RECENCY_OFFSET + index), with the most recently used name at index 0.
RECENCY_OFFSET = 20
# pocketsphinx does not apply its language weight inside a class, so it is applied here.
CLASS_LANGUAGE_WEIGHT = 6
# The power above must stay within the range of a 32-bit float.
MIN_MEMBER_PROBABILITY = 3e-5


@dataclass(frozen=True)
class ClassMember:
    class_name: str
    text: str
    probability: float


# Keyed by the token that stands for the member in the decoder. User text is never a token:
# pocketsphinx crashes on a class member that repeats a word.
Vocabulary = dict[str, ClassMember]


def build_vocabulary(*, contact_names: Sequence[str], tab_names: Sequence[str]) -> Vocabulary:
    """Both sequences are ordered by most recent use."""
    members = _weigh_names(NAME_CLASS, contact_names, 1 - UNKNOWN_NAME_PROBABILITY)
    contact_words = {member.text.lower() for member in members}
    other_names = [name for name in load_given_names() if name.lower() not in contact_words]
    members += [
        ClassMember(NAME_CLASS, name, UNKNOWN_NAME_PROBABILITY / len(other_names))
        for name in other_names
    ]
    members += _weigh_names(TAB_CLASS, tab_names, 1)
    return {f"member:{index}": member for index, member in enumerate(members)}


def format_dictionary(vocabulary: Vocabulary) -> str:
    return "".join(
        format_entries(token, list_pronunciations(member.text))
        for token, member in vocabulary.items()
    )


def format_class_definitions(vocabulary: Vocabulary) -> str:
    lines = []
    for class_name in (NAME_CLASS, TAB_CLASS):
        weights = {
            token: max(member.probability, MIN_MEMBER_PROBABILITY) ** CLASS_LANGUAGE_WEIGHT
            for token, member in vocabulary.items()
            if member.class_name == class_name
        }
        # pocketsphinx normalizes a class, so a token without a pronunciation holds the remainder.
        weights[f"remainder:{class_name}"] = max(1 - sum(weights.values()), 1e-9)
        lines += [f"LMCLASS {class_name}"]
        lines += [f"{token} {weight:.3e}" for token, weight in weights.items()]
        lines += [f"END {class_name}\n"]
    return "\n".join(lines)


def _weigh_names(class_name: str, names: Sequence[str], probability: float) -> list[ClassMember]:
    """Share `probability` among the ways to say each name: in full, or by one of its words."""
    weights: dict[str, float] = defaultdict(float)
    for index, name in enumerate(names[:MAX_NAME_COUNT]):
        words = [word for word in name.split() if list_pronunciations(word)][:MAX_NAME_WORD_COUNT]
        weight = 1 / (RECENCY_OFFSET + index)
        if words:
            weights[words[0]] += weight
            weights[" ".join(words)] += weight
            weights[words[-1]] += weight / 4
    total_weight = sum(weights.values())
    return [
        ClassMember(class_name, text, probability * weight / total_weight)
        for text, weight in weights.items()
    ]
