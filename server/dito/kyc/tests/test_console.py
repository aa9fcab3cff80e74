import pytest
from django.contrib.auth.models import Permission
from django.test import Client

from dev.factories import create_sample_user
from dito.kyc.models import Submission

QUEUE_URL = "/console/kyc/submission/"


def sign_in_staff(*permission_codenames, staff=None):
    staff = staff or create_sample_user(email="reviewer@example.com")
    staff.is_staff = True
    staff.save(update_fields=["is_staff"])
    staff.user_permissions.set(Permission.objects.filter(codename__in=permission_codenames))
    client = Client()
    client.force_login(staff)
    return client


@pytest.fixture
def submission(submit):
    submit(legalName="Sam Review")
    return Submission.objects.get()


@pytest.fixture
def review_url(submission):
    return f"{QUEUE_URL}{submission.id}/change/"


@pytest.fixture
def photo_url(submission):
    return f"{QUEUE_URL}{submission.id}/photos/selfie/"


@pytest.fixture
def reviewer(db):
    return sign_in_staff("change_submission")


def test_queue_lists_submissions_that_wait_for_review(reviewer, submission):
    assert "Sam Review" in reviewer.get(QUEUE_URL).text


def test_queue_omits_decided_submissions(reviewer, submit):
    submit(legalName="Sam Reject")

    assert "Sam Reject" not in reviewer.get(QUEUE_URL).text


def test_review_page_shows_both_photos(reviewer, review_url):
    page = reviewer.get(review_url).text

    assert "/photos/id_photo/" in page
    assert "/photos/selfie/" in page


def test_approval_verifies_the_user(reviewer, review_url, api):
    reviewer.post(review_url, {"outcome": "verified"})

    assert api.get("/me").json()["kycStatus"] == "verified"


def test_rejection_sends_the_reason_to_the_user(reviewer, review_url, user):
    reviewer.post(review_url, {"outcome": "rejected", "reason": "Your ID has expired."})

    assert user.notifications.get().body == "Your ID has expired."


def test_rejection_requires_a_reason(reviewer, review_url, api):
    response = reviewer.post(review_url, {"outcome": "rejected", "reason": " "})

    assert "Give the user a reason" in response.text
    assert api.get("/me").json()["kycStatus"] == "pending"


def test_second_decision_is_refused(reviewer, review_url, api):
    reviewer.post(review_url, {"outcome": "rejected", "reason": "Your ID has expired."})

    reviewer.post(review_url, {"outcome": "verified"})

    assert api.get("/me").json()["kycStatus"] == "rejected"


def test_reviewer_cannot_decide_their_own_submission(review_url, user, api):
    sign_in_staff("change_submission", staff=user).post(review_url, {"outcome": "verified"})

    assert api.get("/me").json()["kycStatus"] == "pending"


def test_view_permission_cannot_decide(review_url):
    response = sign_in_staff("view_submission").post(review_url, {"outcome": "verified"})

    assert response.status_code == 403


def test_audit_trail_records_each_step_and_its_actor(reviewer, review_url, photo_url, submission):
    reviewer.get(photo_url)
    reviewer.post(review_url, {"outcome": "verified"})

    assert list(submission.audit_events.values_list("action", "actor__email")) == [
        ("submitted", submission.user.email),
        ("sent_to_review", None),
        ("photo_viewed", "reviewer@example.com"),
        ("approved", "reviewer@example.com"),
    ]


def test_photo_is_served_to_a_reviewer_uncached(reviewer, photo_url):
    response = reviewer.get(photo_url)

    assert response.getvalue().startswith(b"\xff\xd8")
    assert "no-store" in response["Cache-Control"]


def test_staff_without_the_permission_cannot_see_a_photo(photo_url):
    assert sign_in_staff().get(photo_url).status_code == 403


def test_staff_without_the_permission_cannot_see_the_review_page(review_url):
    assert sign_in_staff().get(review_url).status_code == 403


def test_bearer_token_does_not_open_a_photo(api, photo_url):
    assert api.get(photo_url)["Location"].startswith("/console/login/")
