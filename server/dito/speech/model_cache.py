"""Build each language model at first use, and keep it in DATA_DIRECTORY."""

import hashlib
import heapq
import threading
from enum import StrEnum
from functools import cache
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory

from django.conf import settings
from pocketsphinx import Config, LogMath, NGramModel, get_model_path

from dito.speech.language_model import estimate_model, format_arpa
from dito.speech.pronunciation import format_entries, load_dictionary, load_given_names
from dito.speech.templates import parse_rules

PACKAGE_DIRECTORY = Path(__file__).parent
PHRASES_PATH = PACKAGE_DIRECTORY / "data" / "phrases.txt"
LANGUAGE_MODEL_FILE_NAME = "commands.lm.bin"
DICTIONARY_FILE_NAME = "commands.dict"
GENERAL_WORD_COUNT = 2000

_build_lock = threading.Lock()


class Prompt(StrEnum):
    """What the user is expected to say. Each value is a rule of the phrase templates."""

    ANYTHING = "utterance"
    AMOUNT = "amount_reply"


def get_model_directory(prompt: Prompt) -> Path:
    directory = Path(settings.DATA_DIRECTORY) / "speech" / f"{prompt}-{_hash_sources()}"
    with _build_lock:
        # The language model is published last, so its presence implies the dictionary's.
        if not (directory / LANGUAGE_MODEL_FILE_NAME).exists():
            _build_model(prompt, directory)
    return directory


@cache
def _hash_sources() -> str:
    digest = hashlib.sha256(f"{version('pocketsphinx')} {GENERAL_WORD_COUNT}".encode())
    for pattern in ("data/*.txt", "language_model.py", "templates.py"):
        for path in sorted(PACKAGE_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    return digest.hexdigest()[:12]


def _build_model(prompt: Prompt, directory: Path) -> None:
    model = estimate_model(
        rules=parse_rules(PHRASES_PATH.read_text()),
        start_rule=f"<{prompt}>",
        general_unigrams=_load_general_unigrams(),
    )
    dictionary = load_dictionary()
    entries = [format_entries(word, dictionary.get(word, [])) for word in model.list_words()]
    directory.mkdir(parents=True, exist_ok=True)
    # Files are renamed into position, because another process may be building or reading them.
    with TemporaryDirectory(dir=directory) as staging_name:
        staging_directory = Path(staging_name)
        arpa_path = staging_directory / "commands.arpa"
        arpa_path.write_text(format_arpa(model))
        NGramModel(Config(), LogMath(), str(arpa_path)).write(
            str(staging_directory / LANGUAGE_MODEL_FILE_NAME), NGramModel.str_to_type("bin")
        )
        (staging_directory / DICTIONARY_FILE_NAME).write_text("".join(entries))
        for file_name in (DICTIONARY_FILE_NAME, LANGUAGE_MODEL_FILE_NAME):
            (staging_directory / file_name).replace(directory / file_name)


def _load_general_unigrams() -> dict[str, float]:
    """Return the most frequent words of the general English model, except names."""
    log_math = LogMath()
    general_model = NGramModel(Config(), log_math, get_model_path("en-us/en-us.lm.bin"))
    names = {name.lower() for name in load_given_names()}
    scores = ((general_model.prob([word]), word) for word in load_dictionary() if word not in names)
    return {word: log_math.exp(score) for score, word in heapq.nlargest(GENERAL_WORD_COUNT, scores)}
