"""Adapt the acoustic model to one recording by a first-order vector Taylor series (VTS).

In the cepstral domain, clean speech x, a channel h and additive noise n combine as

    y = x + h + DCT log(1 + exp(INVERSE_DCT (n - x - h)))

The noise is measured in the quietest frames, the channel is fitted by expectation-maximization,
and every Gaussian is moved to where that formula puts it. Without noise the model stays as it is.
"""

from typing import NamedTuple

import numpy as np

from dito.speech.acoustic_model import Gaussians, load_gaussians
from dito.speech.audio import FloatArray
from dito.speech.features import (
    CEPSTRUM_SIZE,
    DCT,
    FILTER_COUNT,
    INVERSE_DCT,
    compute_moving_average,
)

NOISE_FRAME_FRACTION = 0.08
MIN_NOISE_FRAME_COUNT = 10
ENERGY_SMOOTHING_FRAME_COUNT = 5
CHANNEL_ITERATION_COUNT = 4
# The louder half of the frames lies about this far above the model's zero in coefficient 0.
SPEECH_ENERGY_OFFSET = 8
# Every fourth Gaussian is enough to fit the 13 coefficients of the channel.
CHANNEL_GAUSSIAN_STEP = 4
# Gaussians that training never reached have a variance of zero.
MIN_TRAINED_VARIANCE = 0.01
# A delta is the difference of two noise frames, and an acceleration of four.
NOISE_VARIANCE_FACTORS = {1: 2, 2: 4}

IDENTITY = np.eye(CEPSTRUM_SIZE, dtype=np.float32)
# Row m is the Jacobian dy/dx of a recording whose speech survives in mel filter m alone.
FILTER_JACOBIANS = np.einsum("im,mj->mij", DCT, INVERSE_DCT).reshape(FILTER_COUNT, -1)


class Environment(NamedTuple):
    channel: FloatArray
    noise_mean: FloatArray
    noise_variance: FloatArray


def estimate_environment(cepstra: FloatArray) -> Environment:
    energies = cepstra[:, 0]
    smoothed = compute_moving_average(energies, ENERGY_SMOOTHING_FRAME_COUNT)
    noise_frame_count = max(MIN_NOISE_FRAME_COUNT, int(len(cepstra) * NOISE_FRAME_FRACTION))
    noise_frames = cepstra[np.argsort(smoothed)[:noise_frame_count]]
    channel = cepstra[energies >= np.median(energies)].mean(axis=0)
    channel[0] -= SPEECH_ENERGY_OFFSET
    environment = Environment(channel, noise_frames.mean(axis=0), noise_frames.var(axis=0) + 0.1)

    means, variances = (parameters[:, 0] for parameters in load_gaussians())
    is_trained = variances.min(axis=-1) > MIN_TRAINED_VARIANCE
    mixture = Gaussians(
        means[is_trained][::CHANNEL_GAUSSIAN_STEP], variances[is_trained][::CHANNEL_GAUSSIAN_STEP]
    )
    for _ in range(CHANNEL_ITERATION_COUNT):
        environment = environment._replace(channel=_update_channel(cepstra, mixture, environment))
    return environment


def adapt_gaussians(environment: Environment) -> Gaussians:
    """Return the model for cepstra from which `environment.channel` has been subtracted."""
    clean = load_gaussians()
    means, variances = clean.means.copy(), clean.variances.copy()
    static, jacobians = _add_noise(Gaussians(means[:, 0], variances[:, 0]), environment)
    means[:, 0], variances[:, 0] = static.means - environment.channel, static.variances

    # The streams have separate Gaussians, so deltas use the mean Jacobian of their phone.
    mean_gain = jacobians.mean(axis=1).swapaxes(1, 2)
    variance_gain = np.square(jacobians).mean(axis=1).swapaxes(1, 2)
    noise_variance = np.square(IDENTITY - jacobians).mean(axis=1) @ environment.noise_variance
    for stream, noise_factor in NOISE_VARIANCE_FACTORS.items():
        means[:, stream] = means[:, stream] @ mean_gain
        variances[:, stream] = variances[:, stream] @ variance_gain
        variances[:, stream] += noise_factor * noise_variance[:, None]

    is_trained = clean.variances.min(axis=-1, keepdims=True) > MIN_TRAINED_VARIANCE
    return Gaussians(means, np.where(is_trained, variances, clean.variances))


def _add_noise(clean: Gaussians, environment: Environment) -> tuple[Gaussians, FloatArray]:
    """Return the Gaussians of y, and the Jacobian dy/dx of each."""
    speech_means = clean.means + environment.channel
    log_noise_ratios = np.clip((environment.noise_mean - speech_means) @ INVERSE_DCT.T, -30, 30)
    speech_fractions = 1 / (1 + np.exp(log_noise_ratios))
    jacobians = (speech_fractions @ FILTER_JACOBIANS).reshape(*clean.means.shape, CEPSTRUM_SIZE)
    means = speech_means + np.logaddexp(0, log_noise_ratios) @ DCT.T
    variances = np.einsum("...ij,...j->...i", np.square(jacobians), clean.variances)
    variances += np.square(IDENTITY - jacobians) @ environment.noise_variance
    return Gaussians(means, variances), jacobians


def _update_channel(cepstra: FloatArray, clean: Gaussians, environment: Environment) -> FloatArray:
    """Take one Gauss-Newton step towards the channel of maximum likelihood."""
    noisy, jacobians = _add_noise(clean, environment)
    posteriors = _compute_posteriors(cepstra, noisy)
    occupancies = posteriors.sum(axis=0)[:, None]
    residuals = (posteriors.T @ cepstra - occupancies * noisy.means) / noisy.variances
    gradient = np.einsum("kij,ki->j", jacobians, residuals)
    rows = jacobians.reshape(-1, CEPSTRUM_SIZE)
    hessian = rows.T @ (rows * (occupancies / noisy.variances).reshape(-1, 1))
    step = np.linalg.solve(hessian + 0.01 * IDENTITY, gradient)
    return np.asarray(environment.channel + step, np.float32)


def _compute_posteriors(cepstra: FloatArray, mixture: Gaussians) -> FloatArray:
    """Return the probability of each Gaussian (column) in each frame (row)."""
    precisions = 1 / mixture.variances
    constants = (np.square(mixture.means) * precisions + np.log(mixture.variances)).sum(axis=1)
    log_densities = cepstra @ (mixture.means * precisions).T
    log_densities -= (np.square(cepstra) @ precisions.T + constants) / 2
    # The floor avoids denormal numbers, which are slow to multiply.
    densities = np.exp(np.maximum(log_densities - log_densities.max(axis=1, keepdims=True), -30))
    return np.asarray(densities / densities.sum(axis=1, keepdims=True), np.float32)
