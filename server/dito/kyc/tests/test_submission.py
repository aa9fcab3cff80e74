from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from dev.factories import create_sample_user
from dev.testing import create_client
from dito.contacts.models import Contact
from dito.kyc.models import Submission
from dito.kyc.tasks import requeue_automated_checks, run_automated_check


def get_state(api):
    return api.get("/kyc").json()["submission"]["state"]


def test_new_user_has_no_submission(api):
    assert api.get("/kyc").json() == {"status": "none", "submission": None}


def test_submission_is_pending_until_the_check_runs(submit):
    response = submit(runs_check=False)

    assert (response.status_code, response.json()["status"]) == (201, "pending")


def test_provider_approval_verifies_the_user(submit, api):
    submit()

    me = api.get("/me").json()
    assert (me["kycStatus"], me["legalName"], me["country"]) == ("verified", "Sam Taylor", "PT")


def test_approval_notifies_the_user(submit, user):
    submit()

    assert user.notifications.get().title == "You’re verified"


def test_approval_links_contacts_that_invited_the_user(submit, user):
    invitation = Contact.objects.create(owner=create_sample_user(), name="Sam", email=user.email)

    submit()

    invitation.refresh_from_db()
    assert invitation.counterparty == user


def test_provider_rejection_gives_its_reason(submit, api):
    submit(legalName="Sam Reject")

    verification = api.get("/kyc").json()
    assert verification["status"] == "rejected"
    assert "doesn’t match" in verification["submission"]["rejectionReason"]


def test_manual_review_keeps_the_user_pending(submit, api):
    submit(legalName="Sam Review")

    assert (api.get("/kyc").json()["status"], get_state(api)) == ("pending", "in_review")


def test_nobody_is_verified_automatically_without_a_provider(submit, api, settings):
    settings.IDENTITY_VERIFIER = ""

    submit()

    assert get_state(api) == "in_review"


@pytest.mark.parametrize(
    ("date_of_birth", "expected_state"), [("2008-06-15", "approved"), ("2008-06-16", "rejected")]
)
def test_user_must_be_18_on_the_day_of_submission(submit, api, date_of_birth, expected_state):
    with time_machine.travel(datetime(2026, 6, 15, 12, tzinfo=UTC)):
        submit(dateOfBirth=date_of_birth)

    assert get_state(api) == expected_state


def test_rejected_user_can_resubmit(submit, api):
    submit(legalName="Sam Reject")

    submit()

    assert api.get("/kyc").json()["status"] == "verified"


def test_second_submission_is_refused_while_one_is_pending(submit):
    submit(runs_check=False)

    assert submit().json()["code"] == "kyc_pending"


def test_verified_user_cannot_replace_their_legal_name(submit):
    submit()

    assert submit(legalName="Someone Else").json()["code"] == "kyc_already_verified"


def test_retry_with_the_same_key_stores_one_submission(submit):
    key = uuid4()
    submit(idempotencyKey=key)

    assert submit(idempotencyKey=key).status_code == 201
    assert Submission.objects.count() == 1


def test_check_that_runs_twice_decides_once(submit, user):
    submit()

    run_automated_check(str(Submission.objects.get().id))

    assert user.notifications.count() == 1


def test_lost_check_is_requeued(submit, api):
    submit(runs_check=False)

    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        requeue_automated_checks()

    assert get_state(api) == "approved"


def test_provider_timeout_leaves_the_check_to_be_retried(submit, api):
    submit(legalName="Sam Timeout")

    assert get_state(api) == "checking"


def test_provider_outage_ends_in_manual_review(submit, api):
    submit(legalName="Sam Timeout")

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        requeue_automated_checks()

    assert get_state(api) == "in_review"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("legalName", ""),
        ("legalName", "12345"),
        ("legalName", "Sam\u202eTaylor"),
        ("legalName", "x" * 81),
        ("dateOfBirth", "2999-01-01"),
        ("dateOfBirth", "0001-01-01"),
        ("dateOfBirth", "14/03/1992"),
        ("country", "ZZ"),
        ("country", "P\x00"),
        ("idPhoto", "not a file"),
    ],
)
def test_invalid_field_is_named(submit, field, value):
    response = submit(**{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_submissions_are_throttled(submit, settings):
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, "kyc": (1, 60)}
    submit(legalName="Sam Reject")

    assert submit().status_code == 429


def test_another_user_does_not_see_the_submission(submit):
    submit()

    assert create_client(create_sample_user()).get("/kyc").json()["submission"] is None


def test_countries_are_sorted_by_name_ignoring_accents(api):
    names = [country["name"] for country in api.get("/countries").json()]

    assert names[:3] == ["Afghanistan", "Åland Islands", "Albania"]
