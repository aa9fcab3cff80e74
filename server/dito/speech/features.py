"""Mel-frequency cepstra with the parameters that the acoustic model was trained with.

They are computed here rather than in pocketsphinx, because noise compensation needs them before
decoding starts.
"""

import numpy as np
from numpy.lib.stride_tricks import sliding_window_view

from dito.speech.audio import SAMPLE_RATE, FloatArray

FRAME_LENGTH = 410
FRAME_STEP = 160
FFT_SIZE = 512
PRE_EMPHASIS = 0.97
FILTER_COUNT = 25
FILTER_RANGE_HERTZ = (130, 6800)
CEPSTRUM_SIZE = 13
LIFTER = 22

NORMALIZED_PEAK = 8000
MIN_AUDIBLE_AMPLITUDE = 3
MIN_SPEECH_SAMPLE_COUNT = SAMPLE_RATE // 8
MIN_SPEECH_RANGE_DECIBELS = 6
MAX_NOISE_RANGE_DECIBELS = 2.5


def _build_mel_filters() -> FloatArray:
    low_mel, high_mel = 2595 * np.log10(1 + np.array(FILTER_RANGE_HERTZ) / 700)
    edges = 700 * (10 ** (np.linspace(low_mel, high_mel, FILTER_COUNT + 2) / 2595) - 1)
    bin_width = SAMPLE_RATE / FFT_SIZE
    edges = np.round(edges / bin_width) * bin_width
    left, center, right = edges[:-2], edges[1:-1], edges[2:]
    frequencies = np.arange(FFT_SIZE // 2 + 1)[:, None] * bin_width
    rising = (frequencies - left) / (center - left)
    falling = (right - frequencies) / (right - center)
    triangles = np.maximum(0, np.minimum(rising, falling))
    return np.asarray(triangles * 2 / (right - left), np.float32)


def _build_cosine_transforms() -> tuple[FloatArray, FloatArray]:
    """Return the liftered DCT from log-mel to cepstrum, and its pseudo-inverse."""
    orders = np.arange(CEPSTRUM_SIZE)[:, None]
    basis = np.cos(np.pi * orders * (np.arange(FILTER_COUNT) + 0.5) / FILTER_COUNT)
    basis /= np.linalg.norm(basis, axis=1, keepdims=True)
    lifter = 1 + LIFTER / 2 * np.sin(np.pi * orders / LIFTER)
    return np.asarray(basis * lifter, np.float32), np.asarray((basis / lifter).T, np.float32)


MEL_FILTERS = _build_mel_filters()
DCT, INVERSE_DCT = _build_cosine_transforms()


def trim_digital_silence(samples: FloatArray) -> FloatArray:
    """Remove the zeros that recorders add at both ends, if they hide a steady noise floor.

    Without such a floor they stay, or the quietest speech would be taken for noise.
    """
    audible_indexes = np.flatnonzero(np.abs(samples) >= MIN_AUDIBLE_AMPLITUDE)
    if len(audible_indexes) < MIN_SPEECH_SAMPLE_COUNT:
        return samples[:0]
    trimmed = samples[audible_indexes[0] : audible_indexes[-1] + 1]
    has_noise_floor = _measure_level_range(trimmed, 2, 10) <= MAX_NOISE_RANGE_DECIBELS
    return trimmed if has_noise_floor else samples


def contains_speech(samples: FloatArray) -> bool:
    """Return False for silence and steady noise, whose level hardly varies."""
    if len(samples) < MIN_SPEECH_SAMPLE_COUNT:
        return False
    return _measure_level_range(samples, 5, 99) >= MIN_SPEECH_RANGE_DECIBELS


def compute_cepstra(samples: FloatArray) -> FloatArray:
    """Return one row of CEPSTRUM_SIZE coefficients for each 10 ms frame."""
    dither = np.random.default_rng(0).standard_normal(len(samples), np.float32)
    signal = samples * (NORMALIZED_PEAK / np.abs(samples).max()) + dither
    frames = _split_frames(signal[1:] - PRE_EMPHASIS * signal[:-1])
    power_spectra = np.abs(np.fft.rfft(frames * np.hamming(FRAME_LENGTH), FFT_SIZE)) ** 2
    return np.asarray(np.log(power_spectra @ MEL_FILTERS) @ DCT.T, np.float32)


def _split_frames(samples: FloatArray) -> FloatArray:
    return sliding_window_view(samples, FRAME_LENGTH)[::FRAME_STEP]


def _measure_level_range(samples: FloatArray, low_percentile: int, high_percentile: int) -> float:
    """Return the decibels between two percentiles of the frame levels."""
    frame_powers = np.square(_split_frames(samples)).mean(axis=1) + 1
    low_power, high_power = np.percentile(frame_powers, [low_percentile, high_percentile])
    return float(10 * np.log10(high_power / low_power))
