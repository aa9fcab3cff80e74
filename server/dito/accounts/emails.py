from datetime import timedelta
from email.mime.image import MIMEImage
from pathlib import Path

from django.core.mail import EmailMultiAlternatives
from django.template.loader import render_to_string

from dito.accounts.models import DeviceSession

MARK_PATH = Path(__file__).parent / "assets" / "mark.png"


def send_code_email(*, email: str, code: str, lifetime: timedelta) -> None:
    minutes = lifetime // timedelta(minutes=1)
    _send_email(
        email=email,
        subject="Your Dito sign-in code",
        code=code,
        text=(
            f"Enter this code in Dito within {minutes} minutes. "
            "Nobody from Dito will ever ask you for it. "
            "If you didn’t try to sign in, you can ignore this email."
        ),
    )


def send_new_device_email(session: DeviceSession) -> None:
    signed_in_at = session.created_at.astimezone(session.user.zone_info)
    _send_email(
        email=session.user.email,
        subject="New sign-in to Dito",
        text=(
            f"{session.device_name} signed in to your account on "
            f"{signed_in_at:%d %B at %H:%M %Z}. "
            "If that wasn’t you, open Profile, then Devices, and sign it out."
        ),
    )


def _send_email(*, email: str, subject: str, text: str, code: str = "") -> None:
    message = EmailMultiAlternatives(subject, f"{code}\n\n{text}".strip(), to=[email])
    html = render_to_string("accounts/email.html", {"subject": subject, "code": code, "text": text})
    message.attach_alternative(html, "text/html")
    mark = MIMEImage(MARK_PATH.read_bytes(), "png")
    mark["Content-ID"] = "<mark>"
    mark["Content-Disposition"] = "inline"
    message.attach(mark)
    message.mixed_subtype = "related"  # type: ignore[attr-defined]
    message.send()
