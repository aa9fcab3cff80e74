"""A stand-in identity provider, and drawn photos for sample submissions."""

import io

from PIL import Image, ImageDraw, ImageFont

from dito.kyc.verifier import Applicant, Outcome, Verdict


class FakeIdentityVerifier:
    """Verifies everyone, unless the legal name has the word Reject, Review or Timeout."""

    def verify_identity(self, applicant: Applicant) -> Verdict:
        words = applicant.legal_name.lower().split()
        if "timeout" in words:
            raise TimeoutError(f"the provider did not answer: reference={applicant.reference}")
        if "reject" in words:
            return Verdict(Outcome.REJECTED, "The name on your ID doesn’t match the one you gave.")
        if "review" in words:
            return Verdict(Outcome.MANUAL_REVIEW, "The selfie is a weak match for the ID.")
        return Verdict(Outcome.VERIFIED)


def draw_sample_id(*, name: str = "Sam Taylor") -> bytes:
    image = Image.new("RGB", (856, 540), "#DCE8F2")
    image.paste(_draw_portrait().resize((240, 320)), (48, 160))
    canvas = ImageDraw.Draw(image)
    canvas.rectangle((0, 0, 856, 112), "#27496D")
    canvas.text((48, 32), "SAMPLE IDENTITY CARD", "white", ImageFont.load_default(44))
    lines = f"{name.upper()}\nBorn 14 March 1992\nNot a real document"
    canvas.multiline_text((328, 190), lines, "#142850", ImageFont.load_default(38), spacing=44)
    return _encode_jpeg(image)


def draw_sample_selfie() -> bytes:
    return _encode_jpeg(_draw_portrait())


def _draw_portrait() -> Image.Image:
    image = Image.new("RGB", (480, 640), "#C9D6C3")
    canvas = ImageDraw.Draw(image)
    canvas.ellipse((40, 420, 440, 860), "#39505F")
    canvas.ellipse((120, 90, 360, 370), "#3B2B24")
    canvas.ellipse((138, 150, 342, 410), "#D6A37E")
    return image


def _encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG")
    return output.getvalue()
