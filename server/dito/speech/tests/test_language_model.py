from random import Random

import pytest

from dito.speech.language_model import estimate_model
from dito.speech.model_cache import PHRASES_PATH
from dito.speech.pronunciation import list_pronunciations, load_dictionary
from dito.speech.templates import parse_rules, sample_sentence

SOURCE = """
<start>:
  2* [please] (send | pay) <who>
<who>:
  NAME
  me
"""


def test_sampling_reaches_every_expansion():
    rules, random = parse_rules(SOURCE), Random(0)

    sentences = {" ".join(sample_sentence(rules, "<start>", random)) for _ in range(200)}

    assert sentences == {
        f"{opening}{verb} {person}"
        for opening in ("", "please ")
        for verb in ("send", "pay")
        for person in ("NAME", "me")
    }


def test_probabilities_after_a_word_sum_to_one():
    model = estimate_model(
        rules=parse_rules(SOURCE), start_rule="<start>", general_unigrams={"the": 0.1, "me": 0.05}
    )
    probabilities, backoff_weight = model.probabilities, model.backoff_weights[("send",)]

    total = sum(
        probabilities.get(("send", word), backoff_weight * probabilities[(word,)])
        for word in model.list_words()
    )

    assert total == pytest.approx(1)


def test_every_template_word_has_a_pronunciation():
    rules, random = parse_rules(PHRASES_PATH.read_text()), Random(0)

    words = {word for _ in range(20_000) for word in sample_sentence(rules, "<utterance>", random)}

    assert words - load_dictionary().keys() == {"NAME", "TAB", "WORD"}


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Thiago", "T IY AA G OW"), ("João", "ZH OW AW"), ("Pranav", "P R AA N AA V")],
)
def test_guesses_the_pronunciation_of_a_name(name, expected):
    assert expected in list_pronunciations(name)


def test_name_without_latin_letters_has_no_pronunciation():
    assert list_pronunciations("李明") == []
