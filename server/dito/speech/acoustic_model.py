"""Read and write the Gaussians of the CMU US English acoustic model in the pocketsphinx wheel."""

import math
import struct
from functools import cache
from pathlib import Path
from typing import NamedTuple

import numpy as np
from pocketsphinx import get_model_path

from dito.speech.audio import FloatArray

MODEL_DIRECTORY = Path(get_model_path("en-us/en-us"))
# Phone codebook, feature stream (cepstrum, delta, acceleration), Gaussian, coefficient.
PARAMETER_SHAPE = (42, 3, 128, 13)
PARAMETER_COUNT = math.prod(PARAMETER_SHAPE)
HEADER_END = b"endhdr\n"
# Byte order mark, codebook, stream and Gaussian counts, three stream sizes, parameter count.
DIMENSIONS = struct.pack("<8i", 0x11223344, *PARAMETER_SHAPE[:3], 13, 13, 13, PARAMETER_COUNT)


class Gaussians(NamedTuple):
    means: FloatArray
    variances: FloatArray


@cache
def load_gaussians() -> Gaussians:
    return Gaussians(_read_parameters("means"), _read_parameters("variances"))


def write_parameters(path: Path, parameters: FloatArray) -> Path:
    header = b"s3\nversion 1.0\n" + HEADER_END + DIMENSIONS
    path.write_bytes(header + parameters.astype("<f4").tobytes())
    return path


def _read_parameters(file_name: str) -> FloatArray:
    body = (MODEL_DIRECTORY / file_name).read_bytes().partition(HEADER_END)[2]
    if not body.startswith(DIMENSIONS):
        raise ValueError(f"unexpected dimensions: file_name={file_name}, shape={PARAMETER_SHAPE}")
    parameters = np.frombuffer(body, "<f4", PARAMETER_COUNT, offset=len(DIMENSIONS))
    return parameters.reshape(PARAMETER_SHAPE)
