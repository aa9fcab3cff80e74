from uuid import uuid4

import pytest

from dev.factories import create_sample_user
from dev.testing import create_client, get_balances, post_action
from dito.contacts.models import Contact
from dito.proposals.services import create_proposal
from dito.recurring import rules
from dito.recurring.services import end_user_schedules


@pytest.fixture
def proposal(user, contact):
    return create_proposal(
        user=user,
        action="recurring",
        amount_minor=10_00,
        currency="USD",
        source_currency="USD",
        fee_minor=0,
        total_minor=10_00,
        recipients=[{"contact_id": str(contact.id), "name": "Alex"}],
        details={"frequency": "monthly", "start_date": "2030-01-31", "end_date": None},
    )


def test_new_schedule_first_runs_on_its_start_date(post_schedule):
    schedule = post_schedule(startDate="2030-02-10").json()

    assert (schedule["status"], schedule["nextRun"]) == ("active", "2030-02-10")


def test_creation_moves_no_money(post_schedule, user):
    post_schedule()

    assert get_balances(user) == {"USD": 100_00}


def test_retry_with_the_same_key_creates_one_schedule(post_schedule, api):
    key = uuid4()
    post_schedule(idempotencyKey=key)
    post_schedule(idempotencyKey=key)

    assert len(api.get("/recurring").json()["results"]) == 1


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        ({"startDate": "2030-01-30"}, "start_date_invalid"),
        ({"startDate": "9999-12-31"}, "start_date_invalid"),
        ({"endDate": "2030-01-30"}, "end_date_invalid"),
        ({"amountMinor": 10_000_01}, "transaction_limit_exceeded"),
    ],
)
def test_preview_and_creation_refuse_alike(
    api, post_schedule, schedule_body, changes, expected_code
):
    preview = api.post("/recurring/preview", schedule_body | changes).json()

    assert preview["refusalCode"] == post_schedule(**changes).json()["code"] == expected_code


def test_preview_allows_an_amount_above_the_current_balance(api, schedule_body):
    preview = api.post("/recurring/preview", schedule_body | {"amountMinor": 500_00}).json()

    assert preview["refusalCode"] is None


def test_start_date_is_checked_in_the_users_time_zone(api, post_schedule):
    api.patch("/me", {"timeZone": "America/Los_Angeles"})

    assert post_schedule(startDate="2030-01-30").status_code == 201


def test_contact_without_an_account_is_refused(post_schedule, user):
    guest = Contact.objects.create(owner=user, name="Jordan")

    assert post_schedule(contactId=guest.id).json()["code"] == "recipient_not_on_dito"


def test_schedule_above_the_count_limit_is_refused(post_schedule, monkeypatch):
    monkeypatch.setattr(rules, "MAX_SCHEDULE_COUNT", 1)
    post_schedule()

    assert post_schedule().json()["code"] == "schedule_limit_reached"


def test_unverified_user_cannot_create_a_schedule(schedule_body):
    client = create_client(create_sample_user(kyc_status="none"))

    response = post_action(client, "/recurring", **schedule_body)

    assert response.json()["code"] == "verification_required"


def test_creation_confirms_its_proposal(post_schedule, proposal):
    post_schedule(proposalId=proposal.id)

    proposal.refresh_from_db()
    assert proposal.state == "confirmed"


def test_frequency_that_differs_from_the_proposal_is_refused(post_schedule, proposal):
    response = post_schedule(proposalId=proposal.id, frequency="weekly")

    assert response.json()["code"] == "proposal_mismatch"


@pytest.mark.parametrize("action", ["pause", "resume", "dismiss", "retry", "retry/preview"])
def test_another_users_schedule_cannot_be_changed(create_schedule, contact_api, action):
    assert post_action(contact_api, f"{create_schedule()}/{action}").status_code == 404


def test_another_users_schedule_cannot_be_read_or_deleted(create_schedule, contact_api):
    path = create_schedule()

    responses = [contact_api.get(path), contact_api.get(f"{path}/runs"), contact_api.delete(path)]

    assert {response.status_code for response in responses} == {404}


def test_list_puts_the_next_run_first(create_schedule, api):
    create_schedule(startDate="2030-02-01")
    create_schedule(startDate="2030-03-01")

    schedules = api.get("/recurring").json()["results"]

    assert [schedule["nextRun"] for schedule in schedules] == ["2030-02-01", "2030-03-01"]


def test_list_query_count_does_not_grow(create_schedule, run_job, api, django_assert_num_queries):
    for _ in range(5):
        create_schedule()
    run_job("2030-01-31T09:00")
    api.get("/recurring")

    with django_assert_num_queries(2):
        api.get("/recurring")


def test_paused_schedule_does_not_run(create_schedule, run_job, api, user):
    post_action(api, f"{create_schedule()}/pause")

    run_job("2030-01-31T09:00")

    assert get_balances(user) == {"USD": 100_00}


def test_resume_never_pays_for_the_pause(create_schedule, run_job, api, user):
    path = create_schedule(frequency="weekly")
    post_action(api, f"{path}/pause")
    run_job("2030-02-14T10:00")

    schedule = post_action(api, f"{path}/resume").json()
    run_job("2030-02-14T10:01")

    assert schedule["nextRun"] == "2030-02-21"
    assert get_balances(user) == {"USD": 100_00}


def test_resume_before_nine_keeps_that_days_run(create_schedule, api):
    path = create_schedule()
    post_action(api, f"{path}/pause")

    assert post_action(api, f"{path}/resume").json()["nextRun"] == "2030-01-31"


def test_resume_after_the_end_date_ends_the_schedule(create_schedule, run_job, api):
    path = create_schedule(endDate="2030-02-01")
    post_action(api, f"{path}/pause")
    run_job("2030-02-05T09:00")

    assert post_action(api, f"{path}/resume").json()["status"] == "ended"


def test_ended_schedule_cannot_be_resumed(create_schedule, run_job, api):
    path = create_schedule(endDate="2030-01-31")
    run_job("2030-01-31T09:00")

    assert post_action(api, f"{path}/resume").json()["code"] == "schedule_ended"


def test_deleted_schedule_does_not_run(create_schedule, run_job, api, user):
    api.delete(create_schedule())

    run_job("2030-01-31T09:00")

    assert get_balances(user) == {"USD": 100_00}


def test_deleted_schedule_leaves_the_list(create_schedule, api):
    api.delete(create_schedule())

    assert api.get("/recurring").json()["results"] == []


def test_repeated_delete_succeeds(create_schedule, api):
    path = create_schedule()
    api.delete(path)

    assert api.delete(path).status_code == 204


def test_closing_users_schedules_end(create_schedule, api, user):
    path = create_schedule()

    end_user_schedules(user=user)

    assert api.get(path).json()["status"] == "ended"
