import io
import random
import stat
from contextlib import suppress
from pathlib import Path

import pytest
from PIL import ExifTags, Image, ImageFilter

from dev.identity import draw_sample_id
from dito.kyc.models import Submission
from dito.kyc.photos import InvalidPhotoError, sanitize_photo


def encode_image(image, image_format="JPEG", **options):
    output = io.BytesIO()
    image.save(output, image_format, **options)
    return output.getvalue()


def open_sample_id():
    return Image.open(io.BytesIO(draw_sample_id()))


def test_stored_photo_has_no_metadata(submit):
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"

    submit(id_photo=encode_image(open_sample_id(), exif=exif, comment="secret", xmp=b"secret"))

    assert b"secret" not in Path(Submission.objects.get().id_photo.path).read_bytes()


def test_stored_photo_is_readable_only_by_the_server(submit):
    submit()

    assert stat.S_IMODE(Path(Submission.objects.get().selfie.path).stat().st_mode) == 0o600


def test_exif_orientation_is_applied():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    jpeg = sanitize_photo(io.BytesIO(encode_image(open_sample_id(), exif=exif)))

    assert Image.open(io.BytesIO(jpeg)).size == (540, 856)


def test_large_photo_is_scaled_down():
    jpeg = sanitize_photo(io.BytesIO(encode_image(Image.new("RGB", (4000, 3000)))))

    assert Image.open(io.BytesIO(jpeg)).size == (2000, 1500)


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_other_accepted_formats_pass(submit, api, image_format):
    submit(id_photo=encode_image(open_sample_id().convert("RGBA"), image_format))

    assert api.get("/kyc").json()["status"] == "verified"


@pytest.mark.parametrize(
    "content",
    [b"%PDF-1.7", draw_sample_id()[:2000], encode_image(open_sample_id(), "GIF")],
    ids=["pdf", "truncated", "gif"],
)
def test_undecodable_upload_is_refused(submit, content):
    response = submit(selfie=content)

    assert (response.status_code, list(response.json()["fields"])) == (400, ["selfie"])


@pytest.mark.parametrize("side", [6_000, 14_000])
def test_decompression_bomb_is_refused(submit, side):
    response = submit(id_photo=encode_image(Image.new("1", (side, side)), "PNG"))

    assert "too large" in response.json()["fields"]["idPhoto"][0]


def test_upload_above_the_byte_limit_is_refused(submit):
    response = submit(id_photo=draw_sample_id() + bytes(5 * 1024 * 1024))

    assert "too large" in response.json()["fields"]["idPhoto"][0]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
@pytest.mark.filterwarnings("ignore::UserWarning", "ignore::PIL.Image.DecompressionBombWarning")
def test_corrupt_file_is_refused_or_becomes_a_jpeg(image_format):
    generator = random.Random(0)
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    original = encode_image(open_sample_id().resize((64, 40)), image_format, exif=exif)

    for _ in range(200):
        corrupt = bytearray(original)
        for _ in range(3):
            corrupt[generator.randrange(len(corrupt))] = generator.randrange(256)
        with suppress(InvalidPhotoError):
            assert sanitize_photo(io.BytesIO(corrupt)).startswith(b"\xff\xd8")


@pytest.mark.parametrize(
    ("image", "expected_defect"),
    [
        (open_sample_id().resize((200, 126)), "too small"),
        (open_sample_id().point(lambda level: level // 16), "too dark"),
        (Image.new("RGB", (800, 600), "white"), "blank or too blurry"),
        (open_sample_id().filter(ImageFilter.GaussianBlur(12)), "blank or too blurry"),
    ],
    ids=["small", "dark", "blank", "blurred"],
)
def test_unreadable_photo_is_rejected_with_the_reason(submit, api, image, expected_defect):
    submit(id_photo=encode_image(image))

    reason = api.get("/kyc").json()["submission"]["rejectionReason"]
    assert reason.startswith(f"The photo of your ID is {expected_defect}.")
