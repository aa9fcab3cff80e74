from uuid import uuid4

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from dev.factories import create_sample_user
from dev.identity import draw_sample_id, draw_sample_selfie
from dito.accounts.models import KycStatus


@pytest.fixture
def user(rates):
    return create_sample_user(kyc_status=KycStatus.NONE)


@pytest.fixture
def submit(api, django_capture_on_commit_callbacks):
    """POST a submission and, unless `runs_check` is false, run its automated check."""

    def post_submission(*, id_photo=None, selfie=None, runs_check=True, **fields):
        body = {
            "idempotencyKey": uuid4(),
            "legalName": "Sam Taylor",
            "dateOfBirth": "1992-03-14",
            "country": "PT",
            "idPhoto": SimpleUploadedFile("id.jpg", id_photo or draw_sample_id()),
            "selfie": SimpleUploadedFile("selfie.jpg", selfie or draw_sample_selfie()),
            **fields,
        }
        with django_capture_on_commit_callbacks(execute=runs_check):
            return api.post("/kyc", body, format="multipart")

    return post_submission
