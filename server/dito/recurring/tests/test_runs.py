from datetime import UTC, datetime
from functools import partial

import pytest

from dev.factories import create_sample_user, fund_wallet
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.accounts.models import User
from dito.core import jobs
from dito.ledger.reconciliation import find_mismatches
from dito.recurring import runs
from dito.recurring.models import Run, Schedule
from dito.recurring.tasks import run_schedule_batch


def list_outcomes(schedule_path):
    schedule_runs = Run.objects.filter(schedule_id=schedule_path.split("/")[-1])
    return [(str(run.due_date), run.status) for run in schedule_runs.order_by("due_date")]


@pytest.fixture
def failed_path(create_schedule, run_job):
    path = create_schedule(amountMinor=150_00)
    run_job("2030-01-31T09:00")
    return path


def test_due_run_creates_a_completed_send(create_schedule, run_job, api, contact):
    create_schedule(note="Rent")

    run_job("2030-01-31T09:00")

    sent = api.get("/transactions").json()["results"][0]
    assert (sent["type"], sent["status"], sent["note"]) == ("send", "completed", "Rent")
    assert get_balances(contact.counterparty) == {"USD": 10_00}


def test_monthly_runs_keep_the_start_day(create_schedule, run_job):
    create_schedule()
    next_runs = []

    for day in ["2030-01-31", "2030-02-28", "2030-03-31"]:
        run_job(f"{day}T09:00")
        next_runs.append(str(Schedule.objects.get().next_run))

    assert next_runs == ["2030-02-28", "2030-03-31", "2030-04-30"]


@pytest.mark.parametrize(
    ("time_zone", "due_date", "minute_before", "due_instant"),
    [
        ("UTC", "2030-03-09", "2030-03-09T08:59", "2030-03-09T09:00"),
        # New York's clocks go forward on 10 March and back on 3 November.
        ("America/New_York", "2030-03-09", "2030-03-09T13:59", "2030-03-09T14:00"),
        ("America/New_York", "2030-03-10", "2030-03-10T12:59", "2030-03-10T13:00"),
        ("America/New_York", "2030-11-02", "2030-11-02T12:59", "2030-11-02T13:00"),
        ("America/New_York", "2030-11-03", "2030-11-03T13:59", "2030-11-03T14:00"),
        ("Asia/Kathmandu", "2030-03-09", "2030-03-09T03:14", "2030-03-09T03:15"),
        ("Pacific/Kiritimati", "2030-03-09", "2030-03-08T18:59", "2030-03-08T19:00"),
        ("Pacific/Pago_Pago", "2030-03-09", "2030-03-09T19:59", "2030-03-09T20:00"),
    ],
)
def test_run_is_due_at_nine_local_time(
    create_schedule, run_job, api, time_zone, due_date, minute_before, due_instant
):
    api.patch("/me", {"timeZone": time_zone})
    path = create_schedule(startDate=due_date)

    run_job(minute_before)
    assert list_outcomes(path) == []

    run_job(due_instant)
    assert list_outcomes(path) == [(due_date, "completed")]


def test_time_zone_change_does_not_repeat_a_run(create_schedule, run_job, api, user):
    create_schedule()
    run_job("2030-01-31T09:00")
    api.patch("/me", {"timeZone": "America/Los_Angeles"})

    run_job("2030-01-31T17:00")

    assert get_balances(user) == {"USD": 90_00}


def test_outage_pays_only_the_latest_due_run(create_schedule, run_job, api):
    path = create_schedule(frequency="weekly")

    run_job("2030-02-15T12:00")

    history = api.get(f"{path}/runs").json()["results"]
    assert [(run["dueDate"], run["status"]) for run in history] == [
        ("2030-02-14", "completed"),
        ("2030-02-07", "missed"),
        ("2030-01-31", "missed"),
    ]


def test_last_run_ends_the_schedule(create_schedule, run_job, api):
    path = create_schedule(endDate="2030-02-27")

    run_job("2030-01-31T09:00")

    schedule = api.get(path).json()
    assert (schedule["status"], schedule["nextRun"]) == ("ended", None)


def test_insufficient_balance_fails_the_run_and_keeps_the_next(failed_path, api):
    schedule = api.get(failed_path).json()

    assert schedule["lastRun"]["failureCode"] == "insufficient_balance"
    assert (schedule["status"], schedule["nextRun"]) == ("active", "2030-02-28")


def test_failed_run_sends_a_push(
    create_schedule, run_job, user, push_service, django_capture_on_commit_callbacks
):
    create_schedule(amountMinor=150_00)

    with django_capture_on_commit_callbacks(execute=True):
        run_job("2030-01-31T09:00")

    [message] = push_service.list_messages(user.id)
    assert message.title == "Couldn’t send $150.00 to Alex"
    assert message.body == "Insufficient balance. The next one is on February 28."


def test_daily_limit_fails_the_run(create_schedule, run_job, user):
    fund_wallet(user=user, currency="USD", amount_minor=30_000_00)
    for _ in range(3):
        create_schedule(amountMinor=10_000_00)

    run_job("2030-01-31T09:00")

    assert Run.objects.get(status="failed").failure_code == "daily_limit_exceeded"


def test_closed_recipient_fails_the_run(create_schedule, run_job, contact):
    create_schedule()
    User.objects.filter(id=contact.counterparty_id).update(is_active=False)

    run_job("2030-01-31T09:00")

    assert Run.objects.get().failure_code == "recipient_unavailable"


def test_deactivated_sender_pays_nothing(create_schedule, run_job, user):
    create_schedule()
    User.objects.filter(id=user.id).update(is_active=False)

    run_job("2030-01-31T09:00")

    assert get_balances(user) == {"USD": 100_00}


def test_schedule_that_raises_does_not_stop_the_rest(create_schedule, run_job, monkeypatch):
    broken_path, working_path = create_schedule(note="broken"), create_schedule()
    transfer_money = runs.transfer_money

    def transfer_unless_broken(**arguments):
        if arguments["note"] == "broken":
            raise RuntimeError("injected fault")
        return transfer_money(**arguments)

    monkeypatch.setattr(runs, "transfer_money", transfer_unless_broken)

    run_job("2030-01-31T09:00")

    assert list_outcomes(broken_path) == []
    assert list_outcomes(working_path) == [("2030-01-31", "completed")]


def test_job_runs_every_batch(create_schedule, run_job, user, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)
    for _ in range(5):
        create_schedule()

    run_job("2030-01-31T09:00")

    assert get_balances(user) == {"USD": 50_00}


def test_redelivered_task_pays_once(post_schedule, run_job, user):
    schedule_id = post_schedule().json()["id"]
    run_job("2030-01-31T09:00")

    run_schedule_batch([schedule_id])

    assert get_balances(user) == {"USD": 90_00}


def test_batch_that_is_already_done_costs_one_query(
    post_schedule, run_job, django_assert_num_queries
):
    schedule_ids = [post_schedule().json()["id"] for _ in range(5)]
    run_job("2030-01-31T09:00")

    with django_assert_num_queries(1):
        run_schedule_batch(schedule_ids)


@pytest.mark.django_db(transaction=True)
def test_two_workers_pay_each_schedule_once(post_schedule, time_machine, user, caplog):
    schedule_ids = [post_schedule().json()["id"] for _ in range(8)]
    time_machine.move_to(datetime(2030, 1, 31, 9, tzinfo=UTC))

    run_concurrently([partial(run_schedule_batch, schedule_ids)] * 2)

    assert get_balances(user) == {"USD": 20_00}
    assert "schedule run raised" not in caplog.text


def test_failed_run_is_on_home_until_dismissed(failed_path, api):
    assert len(api.get("/home").json()["failedSchedules"]) == 1

    post_action(api, f"{failed_path}/dismiss")

    assert api.get("/home").json()["failedSchedules"] == []


def test_retry_completes_the_failed_run(failed_path, api, user):
    fund_wallet(user=user, currency="USD", amount_minor=50_00)

    post_action(api, f"{failed_path}/retry")

    assert list_outcomes(failed_path) == [("2030-01-31", "completed")]
    assert get_balances(user) == {"USD": 0}


def test_retry_preview_refuses_an_insufficient_balance(failed_path, api):
    assert api.post(f"{failed_path}/retry/preview").json()["refusalCode"] == "insufficient_balance"


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_pay_once(failed_path, user):
    fund_wallet(user=user, currency="USD", amount_minor=500_00)
    clients = [create_client(user), create_client(user)]

    responses = run_concurrently(
        [partial(post_action, client, f"{failed_path}/retry") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_runs_reconcile(create_schedule, run_job):
    create_schedule(frequency="weekly")
    create_schedule(amountMinor=150_00)

    run_job("2030-02-15T09:00")

    assert find_mismatches() == []


def test_payment_without_a_run_is_a_mismatch(create_schedule, run_job):
    create_schedule()
    run_job("2030-01-31T09:00")

    Run.objects.all().delete()

    [mismatch] = find_mismatches()
    assert mismatch.startswith("recurring payment has no completed run")


def test_dev_job_runs_only_the_named_users_schedules(create_schedule, api, user):
    path = create_schedule()
    job = {"now": "2030-01-31T09:00:00Z"}

    api.post("/dev/jobs/recurring", job | {"userId": create_sample_user().id})
    assert list_outcomes(path) == []

    api.post("/dev/jobs/recurring", job | {"userId": user.id})
    assert list_outcomes(path) == [("2030-01-31", "completed")]


def test_key_of_a_run_resolves_to_its_payment(api, create_schedule, run_job):
    create_schedule()
    run_job("2030-01-31 09:00")
    payment = api.get("/transactions?type=send").json()["results"][0]

    resolution = api.post("/actions/resolve", {"idempotencyKey": payment["idempotencyKey"]})

    assert resolution.json() == {"status": "applied", "transaction": payment}
