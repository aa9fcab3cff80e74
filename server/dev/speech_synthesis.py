"""Synthetic recordings for tests and benchmarks. They need the `flite` program."""

import subprocess
from fractions import Fraction
from io import BytesIO
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import cast

import av
import numpy as np

from dito.speech.audio import SAMPLE_RATE, FloatArray, decode_audio

# Container format: codec and sample rate, as phones and browsers record them.
ENCODINGS = {"mp4": ("aac", 44_100), "adts": ("aac", 44_100), "webm": ("libopus", 48_000)}


def synthesize_speech(text: str, *, voice: str = "rms") -> FloatArray:
    """`voice` names a flite voice, or a Festival voice as `festival:<name>`."""
    with TemporaryDirectory() as directory:
        path = Path(directory) / "speech.wav"
        if voice.startswith("festival:"):
            command = ["text2wave", "-eval", f"(voice_{voice.removeprefix('festival:')})"]
        else:
            command = ["flite", "-voice", voice, "-t", text]
        subprocess.run([*command, "-o", str(path)], input=text, text=True, check=True)
        return decode_audio(path.read_bytes())


def add_white_noise(samples: FloatArray, *, snr_decibels: float, seed: int = 0) -> FloatArray:
    noise_power = np.square(samples).mean() / 10 ** (snr_decibels / 10)
    noise = np.random.default_rng(seed).normal(0, np.sqrt(noise_power), len(samples))
    return np.asarray(samples + noise, np.float32)


def encode_audio(samples: FloatArray, *, container_format: str = "mp4") -> bytes:
    codec, sample_rate = ENCODINGS[container_format]
    integers = np.clip(samples, -32_768, 32_767).astype(np.int16)
    frame = av.AudioFrame.from_ndarray(integers[None], format="s16", layout="mono")
    frame.sample_rate, frame.time_base, frame.pts = SAMPLE_RATE, Fraction(1, SAMPLE_RATE), 0
    output = BytesIO()
    with av.open(output, "w", format=container_format) as container:
        stream = cast(
            av.AudioStream,
            container.add_stream(codec, rate=sample_rate, layout="mono", bit_rate=64_000),
        )
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return output.getvalue()
