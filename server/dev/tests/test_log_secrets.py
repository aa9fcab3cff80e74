"""No log line holds a secret, at any level, whether the request succeeds or raises."""

import base64
import logging
from uuid import uuid4

import pytest
from django.core import mail
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection
from django.test.utils import CaptureQueriesContext
from rest_framework.test import APIClient

from dev.factories import create_sample_user, create_token
from dev.identity import draw_sample_id, draw_sample_selfie
from dev.testing import create_client, format_as_in_production, post_action
from dito.accounts.models import KycStatus

CARD_NUMBER = "5555555555554444"


@pytest.fixture(params=["success", "exception"])
def capture_logs(request, rates, caplog, django_capture_on_commit_callbacks):
    """Return a function that makes a request and returns its log lines."""
    is_failing = request.param == "exception"
    for logger_name in ("", "django", "django.request", "dito.access", "celery"):
        caplog.set_level(logging.DEBUG, logger_name)

    def fail_inserts(execute, sql, *arguments):
        if is_failing and sql.startswith("INSERT"):
            raise RuntimeError("injected failure")
        return execute(sql, *arguments)

    def make_request(api, send_request):
        api.raise_request_exception = False
        caplog.clear()
        # Capturing the queries makes Django log each one with its parameters.
        with (
            CaptureQueriesContext(connection),
            connection.execute_wrapper(fail_inserts),
            django_capture_on_commit_callbacks(execute=True),
        ):
            response = send_request()
        logs = str([format_as_in_production(record) for record in caplog.records])
        assert response.status_code in ([500] if is_failing else range(200, 300))
        assert ("Traceback" in logs) == is_failing
        assert "request handled" in logs
        return logs

    return make_request


@pytest.fixture
def code(monkeypatch):
    """Fixed, because six random digits occasionally occur in a timestamp or a hash."""
    monkeypatch.setattr("dito.accounts.sign_in.secrets.randbelow", lambda _: 731_906)
    return "731906"


def test_sending_a_code_does_not_log_it(capture_logs, code):
    api = APIClient()

    logs = capture_logs(api, lambda: api.post("/auth/code", {"email": "sam@example.com"}))

    assert code not in logs


def test_signing_in_logs_neither_the_code_nor_the_token(capture_logs, code, user, monkeypatch):
    monkeypatch.setattr("dito.accounts.sessions.secrets.token_urlsafe", lambda _: "sample-token")
    api = APIClient()
    api.post("/auth/code", {"email": user.email})
    assert code in mail.outbox[0].body

    logs = capture_logs(api, lambda: api.post("/auth/verify", {"email": user.email, "code": code}))

    assert code not in logs
    assert "sample-token" not in logs


def test_signed_in_call_does_not_log_its_token(capture_logs, user):
    token = create_token(user)
    api = APIClient(HTTP_AUTHORIZATION=f"Bearer {token}")

    logs = capture_logs(api, lambda: post_action(api, "/actions/resolve"))

    assert token not in logs


def test_linking_a_card_does_not_log_its_number(capture_logs, api):
    card = {"number": CARD_NUMBER, "expiryMonth": 8, "expiryYear": 2099, "securityCode": "737"}

    logs = capture_logs(api, lambda: post_action(api, "/cards", **card))

    assert CARD_NUMBER not in logs


def test_submitting_an_identity_does_not_log_its_photos(capture_logs):
    api = create_client(create_sample_user(kyc_status=KycStatus.NONE))
    photo = draw_sample_id()
    body = {
        "idempotencyKey": uuid4(),
        "legalName": "Sam Taylor",
        "dateOfBirth": "1992-03-14",
        "country": "US",
        "idPhoto": SimpleUploadedFile("id.jpg", photo),
        "selfie": SimpleUploadedFile("selfie.jpg", draw_sample_selfie()),
    }

    logs = capture_logs(api, lambda: api.post("/kyc", body, format="multipart"))

    # The header that every JPEG starts with, as text, in base64 and in hexadecimal.
    encoded_headers = ["JFIF", base64.b64encode(photo[:9]).decode(), photo[:9].hex()]
    assert [header for header in encoded_headers if header in logs] == []
