import email
from datetime import timedelta

import pytest
from aiosmtpd.controller import Controller
from django.utils import timezone
from rest_framework.test import APIClient

from dev.ports import find_free_port
from dev.testing import run_concurrently
from dito.accounts.models import DeviceSession, SignInCode

pytestmark = pytest.mark.django_db

EMAIL = "rae@example.com"


@pytest.fixture
def request_code(mailoutbox):
    def post_code_request(address=EMAIL):
        APIClient().post("/auth/code", {"email": address})
        return mailoutbox[-1].body.split()[0]

    return post_code_request


def verify_code(code, address=EMAIL):
    return APIClient().post("/auth/verify", {"email": address, "code": code})


def build_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


class RecordingSmtpHandler:
    def __init__(self):
        self.envelopes = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.envelopes.append(envelope)
        return "250 OK"


@pytest.fixture
def smtp_port(settings):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", find_free_port()
    return settings.EMAIL_PORT


@pytest.fixture
def smtp_envelopes(smtp_port):
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=smtp_port)
    controller.start()
    yield controller.handler.envelopes
    controller.stop()


def test_code_delivered_over_smtp_signs_in(smtp_envelopes):
    APIClient().post("/auth/code", {"email": EMAIL})

    (envelope,) = smtp_envelopes
    parts = email.message_from_bytes(envelope.content).walk()
    text = next(part for part in parts if part.get_content_type() == "text/plain").get_payload()
    assert envelope.rcpt_tos == [EMAIL]
    assert verify_code(text.split()[0]).status_code == 200


def test_unreachable_smtp_server_is_reported(smtp_port):
    assert APIClient().post("/auth/code", {"email": EMAIL}).json()["code"] == "email_unavailable"


def test_first_sign_in_creates_an_unverified_user(request_code):
    user = verify_code(request_code()).json()["user"]

    assert (user["email"], user["handle"], user["kycStatus"]) == (EMAIL, "rae", "none")


def test_token_authenticates_requests(request_code):
    token = verify_code(request_code()).json()["token"]

    assert APIClient().get("/me", HTTP_AUTHORIZATION=f"Bearer {token}").json()["email"] == EMAIL


def test_email_ignores_case_and_outer_spaces(request_code):
    assert verify_code(request_code(" Rae@Example.com "), "RAE@example.com").status_code == 200


def test_same_local_part_gets_another_handle(request_code):
    verify_code(request_code())

    user = verify_code(request_code("rae@example.org"), "rae@example.org").json()["user"]

    assert user["handle"].removeprefix("rae").isdigit()


def test_code_is_not_stored_in_clear(request_code):
    code = request_code()

    assert code not in SignInCode.objects.values_list().get()


def test_token_is_not_stored_in_clear(request_code):
    token = verify_code(request_code()).json()["token"]

    assert token not in DeviceSession.objects.values_list().get()


def test_code_works_once(request_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(request_code, time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10))

    assert verify_code(code).json()["code"] == "code_expired"


def test_right_code_is_refused_after_five_wrong_ones(request_code):
    code = request_code()
    for _ in range(5):
        verify_code(build_wrong_code(code))

    assert verify_code(code).json()["code"] == "code_locked"


@pytest.mark.django_db(transaction=True)
def test_concurrent_attempts_share_the_limit_of_five(request_code):
    wrong_code = build_wrong_code(request_code())

    codes = run_concurrently([lambda: verify_code(wrong_code).json()["code"]] * 9)

    assert sorted(codes) == ["code_incorrect"] * 5 + ["code_locked"] * 4


def test_sixth_code_request_for_an_email_is_throttled():
    statuses = [APIClient().post("/auth/code", {"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


def test_code_requests_are_throttled_per_address(settings):
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, "sign_in_per_address": (1, 60)}
    APIClient().post("/auth/code", {"email": "first@example.com"})

    assert APIClient().post("/auth/code", {"email": "second@example.com"}).status_code == 429


def test_sign_in_is_refused_without_redis(unreachable_redis):
    assert APIClient().post("/auth/code", {"email": EMAIL}).status_code == 503


@pytest.mark.django_db(transaction=True)
def test_sign_in_on_another_device_sends_an_alert(request_code, mailoutbox):
    verify_code(request_code())
    verify_code(request_code())

    assert [message.subject for message in mailoutbox].count("New sign-in to Dito") == 1
