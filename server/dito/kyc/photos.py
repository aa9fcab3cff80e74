"""Decodes uploaded photos and judges whether they can be read."""

import io
from typing import IO

from PIL import Image, ImageFilter, ImageOps, ImageStat

ACCEPTED_FORMATS = ["JPEG", "PNG", "WEBP"]
MAX_PHOTO_BYTES = 5 * 1024 * 1024
MAX_PIXEL_COUNT = 25_000_000
MAX_STORED_SIDE = 2000
JPEG_QUALITY = 88

MIN_SIDE = 240
MIN_BRIGHTNESS = 20
MIN_EDGE_VARIANCE = 2
ANALYSIS_SIDE = 512
LAPLACIAN = ImageFilter.Kernel((3, 3), [0, 1, 0, 1, -4, 1, 0, 1, 0], scale=1, offset=128)


class InvalidPhotoError(Exception):
    pass


class OversizedPhotoError(InvalidPhotoError):
    pass


def sanitize_photo(upload: IO[bytes]) -> bytes:
    """Return `upload` re-encoded as an upright JPEG with no metadata."""
    try:
        with Image.open(upload, formats=ACCEPTED_FORMATS) as source:
            # Only the header has been read, so a decompression bomb is never expanded.
            if source.width * source.height > MAX_PIXEL_COUNT:
                raise Image.DecompressionBombError(f"too many pixels: size={source.size}")
            source.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE))
            photo = ImageOps.exif_transpose(source).convert("RGB")
    except Image.DecompressionBombError as error:
        raise OversizedPhotoError(str(error)) from error
    except Exception as error:
        # Pillow raises many unrelated types for a corrupt file, IndexError among them.
        raise InvalidPhotoError(str(error)) from error
    photo.info.clear()
    output = io.BytesIO()
    photo.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def find_photo_defect(jpeg: bytes) -> str | None:
    """Return why `jpeg` is unreadable, as the end of "The photo is ...", or None."""
    photo = Image.open(io.BytesIO(jpeg)).convert("L")
    if min(photo.size) < MIN_SIDE:
        return "too small"
    photo.thumbnail((ANALYSIS_SIDE, ANALYSIS_SIDE))
    if ImageStat.Stat(photo).mean[0] < MIN_BRIGHTNESS:
        return "too dark"
    # A kernel leaves the outermost pixels unfiltered.
    edges = ImageOps.crop(photo.filter(LAPLACIAN), border=1)
    if ImageStat.Stat(edges).var[0] < MIN_EDGE_VARIANCE:
        return "blank or too blurry"
    return None
