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
# A codec smears the edge of a sound over this many samples of the adjacent silence.
CODEC_ECHO_SAMPLE_COUNT = 560
MIN_SPEECH_SAMPLE_COUNT = SAMPLE_RATE // 8
MIN_SPEECH_RANGE_DECIBELS = 6
MAX_STEADY_RANGE_DECIBELS = 2.5

# Above this range between loud and quiet frames, the Wiener filter costs more words than it saves.
MAX_NOISY_RANGE_DECIBELS = 25
MIN_WIENER_GAIN = 0.12
NOISE_SMOOTHING_BIN_COUNT = 9
# Bins below 1,250 Hz, where speech stands out from noise the most.
LOW_BIN_COUNT = 40

PITCH_FRAME_LENGTH = 640
PITCH_RANGE_HERTZ = (70, 320)
PITCH_CUTOFF_HERTZ = 900
# A higher voice has a shorter vocal tract and higher formants, so its mel filters move up.
WARP_FACTOR_BY_PITCH_HERTZ = {135: 1.0, 170: 1.1}


def _build_mel_filters(warp_factor: float) -> FloatArray:
    low_mel, high_mel = 2595 * np.log10(1 + np.array(FILTER_RANGE_HERTZ) / 700)
    edges = 700 * (10 ** (np.linspace(low_mel, high_mel, FILTER_COUNT + 2) / 2595) - 1)
    bin_width = SAMPLE_RATE / FFT_SIZE
    edges = np.round(warp_factor * edges / bin_width) * bin_width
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


DCT, INVERSE_DCT = _build_cosine_transforms()


def trim_digital_silence(samples: FloatArray) -> FloatArray:
    """Remove the zeros that recorders add at both ends, if they hide a steady noise floor.

    Without such a floor they stay, or the quietest speech would be taken for noise.
    """
    audible_indexes = np.flatnonzero(np.abs(samples) >= MIN_AUDIBLE_AMPLITUDE)
    if len(audible_indexes) < MIN_SPEECH_SAMPLE_COUNT:
        return samples[:0]
    start, end = audible_indexes[0], audible_indexes[-1] + 1
    if start > FRAME_STEP:
        start += CODEC_ECHO_SAMPLE_COUNT
    if end < len(samples) - FRAME_STEP:
        end -= CODEC_ECHO_SAMPLE_COUNT
    trimmed = samples[start:end]
    has_noise_floor = _measure_level_range(trimmed, 2, 10) <= MAX_STEADY_RANGE_DECIBELS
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
    if _measure_level_range(samples, 5, 95) < MAX_NOISY_RANGE_DECIBELS:
        power_spectra = _suppress_noise(power_spectra)
    pitches, warp_factors = zip(*WARP_FACTOR_BY_PITCH_HERTZ.items(), strict=True)
    mel_filters = _build_mel_filters(
        float(np.interp(estimate_pitch(samples), pitches, warp_factors))
    )
    return np.asarray(np.log(power_spectra @ mel_filters) @ DCT.T, np.float32)


def estimate_pitch(samples: FloatArray) -> float:
    """Return the median pitch of the loudest frames in hertz, by autocorrelation."""
    fft_size = 2 * PITCH_FRAME_LENGTH
    frames = sliding_window_view(samples, PITCH_FRAME_LENGTH)[::FRAME_STEP]
    energies = np.square(frames).sum(axis=1)
    loud_frames = frames[energies >= np.percentile(energies, 70)]
    magnitudes = np.abs(np.fft.rfft(loud_frames * np.hanning(PITCH_FRAME_LENGTH), fft_size))
    # Magnitudes rather than powers, so that one strong harmonic does not decide the period.
    correlations = np.fft.irfft(
        magnitudes[:, : PITCH_CUTOFF_HERTZ * fft_size // SAMPLE_RATE], fft_size
    )
    max_lag, min_lag = (SAMPLE_RATE // hertz for hertz in PITCH_RANGE_HERTZ)
    lags = min_lag + correlations[:, min_lag:max_lag].argmax(axis=1)
    return float(SAMPLE_RATE / np.median(lags))


def _suppress_noise(power_spectra: FloatArray) -> FloatArray:
    """Apply a Wiener filter, which removes the noise between harmonics before bins are summed."""
    quiet_order = np.argsort(power_spectra[:, :LOW_BIN_COUNT].sum(axis=1))
    noise_spectrum = power_spectra[quiet_order[: max(10, len(quiet_order) // 10)]].mean(axis=0)
    noise_spectrum = compute_moving_average(noise_spectrum, NOISE_SMOOTHING_BIN_COUNT)
    gains = 1 - noise_spectrum / compute_moving_average(power_spectra, 3)
    return np.asarray(power_spectra * np.maximum(gains, MIN_WIENER_GAIN), np.float32)


def compute_moving_average(values: FloatArray, window_size: int) -> FloatArray:
    """Average along the first axis, repeating the edges. `window_size` is odd."""
    indexes = np.arange(len(values))[:, None] + np.arange(window_size) - window_size // 2
    return np.asarray(values[indexes.clip(0, len(values) - 1)].mean(axis=1), np.float32)


def _split_frames(samples: FloatArray) -> FloatArray:
    return sliding_window_view(samples, FRAME_LENGTH)[::FRAME_STEP]


def _measure_level_range(samples: FloatArray, low_percentile: int, high_percentile: int) -> float:
    """Return the decibels between two percentiles of the frame levels."""
    frame_powers = np.square(_split_frames(samples)).mean(axis=1) + 1
    low_power, high_power = np.percentile(frame_powers, [low_percentile, high_percentile])
    return float(10 * np.log10(high_power / low_power))
