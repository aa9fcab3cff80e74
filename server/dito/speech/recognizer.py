"""Recognize the words of one recording with pocketsphinx."""

from pathlib import Path
from tempfile import TemporaryDirectory

from pocketsphinx import Decoder
from threadpoolctl import threadpool_limits

from dito.speech import features
from dito.speech.acoustic_model import MODEL_DIRECTORY, Gaussians, write_parameters
from dito.speech.audio import FloatArray
from dito.speech.language_model import NAME_CLASS, TAB_CLASS
from dito.speech.model_cache import (
    DICTIONARY_FILE_NAME,
    LANGUAGE_MODEL_FILE_NAME,
    Prompt,
    get_model_directory,
)
from dito.speech.noise_compensation import adapt_gaussians, estimate_environment
from dito.speech.vocabulary import Vocabulary, format_class_definitions, format_dictionary

# The matrices here are small, and idle BLAS threads would double the CPU time by spinning.
threadpool_limits(limits=1, user_api="blas")


def recognize_words(samples: FloatArray, *, vocabulary: Vocabulary, prompt: Prompt) -> list[str]:
    """Return the spoken words, or none for a recording without speech."""
    samples = features.trim_digital_silence(samples)
    if not features.contains_speech(samples):
        return []
    cepstra = features.compute_cepstra(samples)
    environment = estimate_environment(cepstra)
    decoder = _create_decoder(adapt_gaussians(environment), vocabulary, prompt)
    decoder.start_utt()
    decoder.process_cep((cepstra - environment.channel).tobytes(), full_utt=True)
    decoder.end_utt()
    hypothesis = decoder.hyp()
    tokens = hypothesis.hypstr.split() if hypothesis else []
    return [vocabulary[token].text if token in vocabulary else token for token in tokens]


def _create_decoder(gaussians: Gaussians, vocabulary: Vocabulary, prompt: Prompt) -> Decoder:
    """A decoder is not thread-safe and holds one user's names, so each recording gets its own."""
    model_directory = get_model_directory(prompt)
    dictionary = (model_directory / DICTIONARY_FILE_NAME).read_text()
    feature_parameters = (MODEL_DIRECTORY / "feat.params").read_text()
    # pocketsphinx loads models only from files.
    with TemporaryDirectory() as directory_name:
        directory = Path(directory_name)
        (directory / "words.dict").write_text(dictionary + format_dictionary(vocabulary))
        (directory / "classes.def").write_text(format_class_definitions(vocabulary))
        # The control file cannot quote a path with spaces, so it names files beside itself.
        (directory / "model.lm.bin").symlink_to(
            model_directory.resolve() / LANGUAGE_MODEL_FILE_NAME
        )
        (directory / "models.ctl").write_text(
            f"{{ classes.def }}\nmodel.lm.bin commands {{ {NAME_CLASS} {TAB_CLASS} }}\n"
        )
        # Subtracting the channel replaces cepstral mean normalization.
        (directory / "feat.params").write_text(
            feature_parameters.replace("-cmn batch", "-cmn none")
        )
        return Decoder(
            lm=None,
            lmctl=str(directory / "models.ctl"),
            lmname="commands",
            dict=str(directory / "words.dict"),
            featparams=str(directory / "feat.params"),
            mean=str(write_parameters(directory / "means", gaussians.means)),
            var=str(write_parameters(directory / "variances", gaussians.variances)),
            loglevel="FATAL",
        )
