"""Decode an uploaded recording in memory."""

from collections.abc import Iterator
from http import HTTPStatus
from io import BytesIO

import av
import numpy as np
from av.container import InputContainer
from numpy.typing import NDArray

from dito.core.errors import RefusalError

SAMPLE_RATE = 16_000
MAX_AUDIO_BYTES = 2 * 1024 * 1024
MAX_DURATION_SECONDS = 30
# Encoders pad the last frame, so a recording of exactly the maximum decodes slightly longer.
MAX_SAMPLE_COUNT = int((MAX_DURATION_SECONDS + 0.25) * SAMPLE_RATE)
# FFmpeg has demuxers, such as playlists, that open other files and URLs. Only these may run.
CONTAINER_FORMATS = "mov,aac,matroska,ogg,wav"

FloatArray = NDArray[np.float32]


def decode_audio(content: bytes) -> FloatArray:
    """Return mono samples at SAMPLE_RATE, on the scale of 16-bit integers."""
    if len(content) > MAX_AUDIO_BYTES:
        raise RefusalError(
            "audio_too_large",
            "That recording is larger than 2 MB. Try a shorter one.",
            status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
        )
    chunks = [np.empty(0, np.float32)]
    sample_count = 0
    try:
        options = {"format_whitelist": CONTAINER_FORMATS}
        with av.open(BytesIO(content), "r", options=options) as container:
            for chunk in _read_chunks(container):
                chunks.append(chunk)
                sample_count += len(chunk)
                if sample_count > MAX_SAMPLE_COUNT:
                    raise RefusalError(
                        "audio_too_long",
                        f"That recording is longer than {MAX_DURATION_SECONDS} seconds. "
                        "Try a shorter one.",
                    )
    except (av.FFmpegError, OSError, ValueError) as error:
        raise RefusalError(
            "audio_invalid", "That recording couldn’t be read. Try again, or type your message."
        ) from error
    return np.concatenate(chunks)


def _read_chunks(container: InputContainer) -> Iterator[FloatArray]:
    if not container.streams.audio:
        raise ValueError("container has no audio stream")
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    for frame in container.decode(container.streams.audio[0]):
        for resampled_frame in resampler.resample(frame):
            yield resampled_frame.to_ndarray()[0].astype(np.float32)
    for resampled_frame in resampler.resample(None):
        yield resampled_frame.to_ndarray()[0].astype(np.float32)
