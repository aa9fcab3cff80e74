import numpy as np
import pytest

from dev.speech_synthesis import add_white_noise, synthesize_speech
from dito.speech import features
from dito.speech.acoustic_model import load_gaussians
from dito.speech.audio import SAMPLE_RATE
from dito.speech.noise_compensation import adapt_gaussians, estimate_environment


@pytest.fixture(scope="module")
def speech():
    return synthesize_speech("send Alex fifty dollars")


@pytest.mark.parametrize("pitch_hertz", [90, 130, 180, 250])
def test_estimates_the_pitch_in_noise(pitch_hertz):
    phases = 2 * np.pi * pitch_hertz * np.arange(SAMPLE_RATE) / SAMPLE_RATE
    voice = sum(1000 * np.sin(harmonic * phases) / harmonic for harmonic in range(1, 10))

    pitch = features.estimate_pitch(add_white_noise(voice, snr_decibels=10))

    assert pitch == pytest.approx(pitch_hertz, rel=0.03)


def test_trims_zeros_that_hide_a_noise_floor(speech):
    noisy_speech = add_white_noise(speech, snr_decibels=15)

    trimmed = features.trim_digital_silence(np.pad(noisy_speech, SAMPLE_RATE))

    assert len(noisy_speech) - SAMPLE_RATE // 10 < len(trimmed) <= len(noisy_speech)


def test_adaptation_without_noise_keeps_the_model(speech):
    environment = estimate_environment(features.compute_cepstra(speech))
    inaudible_noise = np.array([-200] + [0] * 12, np.float32)

    adapted = adapt_gaussians(environment._replace(noise_mean=inaudible_noise))

    np.testing.assert_allclose(adapted.means, load_gaussians().means, atol=0.01)
