from datetime import UTC, date, datetime
from functools import partial

import pytest

from dev.factories import create_sample_user, fund_savings
from dev.testing import run_concurrently
from dito.core import jobs
from dito.ledger.models import Posting
from dito.savings.accrual import accrue_interest
from dito.savings.models import SavingsRate
from dito.savings.selectors import get_savings
from dito.savings.services import close_savings_account
from dito.savings.tasks import accrue_batch


@pytest.fixture
def saver(user):
    """The user, with 1,000.00 USD in savings since 20 January, at 500 bps."""
    fund_savings(user=user, amount_minor=1_000_00)
    return user


@pytest.fixture
def savers(rates):
    users = [create_sample_user() for _ in range(5)]
    for user in users:
        fund_savings(user=user, amount_minor=1_000_00)
    return users


def test_one_day_accrues_14_cents(saver, run_job):
    run_job("2030-01-21")

    assert get_savings(user=saver).accrued_minor == 14


def test_unfinished_day_does_not_accrue(saver, run_job):
    run_job("2030-01-20")

    assert get_savings(user=saver).accrued_minor == 0


def test_rerun_accrues_nothing_more(saver, run_job):
    run_job("2030-01-21")

    accrue_batch([str(saver.id)])

    assert get_savings(user=saver).accrued_minor == 14


def test_day_accrues_on_its_closing_balance(saver, withdraw, run_job):
    withdraw(500_00)

    run_job("2030-01-21")

    assert get_savings(user=saver).accrued_minor == 7


def test_new_rate_applies_from_the_next_day(saver, run_job):
    SavingsRate.objects.create(rate_bps=1000)

    run_job("2030-01-22")

    # 13.70 cents at 500 bps, then 27.40 cents at 1,000 bps.
    assert get_savings(user=saver).accrued_minor == 41


def test_month_end_credits_whole_cents(saver, run_job):
    run_job("2030-02-01")

    # Twelve days earn 164.38 cents.
    savings = get_savings(user=saver)
    assert (savings.balance_minor, savings.earned_minor) == (1_001_64, 1_64)


def test_credit_appears_in_activity(saver, run_job):
    run_job("2030-02-01")

    assert saver.transactions.get(type="interest").title == "January interest"


def test_credit_notifies_the_saver(saver, run_job):
    run_job("2030-02-01")

    assert saver.notifications.get().title == "You earned $1.64"


def test_late_credits_keep_their_effective_dates(saver, run_job):
    run_job("2030-03-10")

    postings = Posting.objects.filter(account="interest").order_by("effective_date")
    assert [row.effective_date for row in postings] == [date(2030, 2, 1), date(2030, 3, 1)]


def test_job_accrues_every_batch(savers, run_job, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 2)

    run_job("2030-01-21")

    assert [get_savings(user=user).accrued_minor for user in savers] == [14] * 5


def test_daily_batch_query_count_does_not_grow(savers, django_assert_num_queries):
    with django_assert_num_queries(7):
        accrue_interest(user_ids=[user.id for user in savers], today=date(2030, 1, 21))


@pytest.mark.django_db(transaction=True)
def test_two_workers_credit_once(saver, time_machine):
    time_machine.move_to(datetime(2030, 2, 1, 0, 5, tzinfo=UTC))

    run_concurrently([partial(accrue_batch, [str(saver.id)])] * 2)

    assert get_savings(user=saver).balance_minor == 1_001_64


def test_balance_blocks_closing(saver):
    assert not close_savings_account(user=saver)


def test_interest_that_the_job_has_not_accrued_yet_blocks_closing(saver, withdraw, time_machine):
    time_machine.move_to(datetime(2030, 1, 22, tzinfo=UTC))
    withdraw(1_000_00)

    assert not close_savings_account(user=saver)


def test_less_than_a_cent_does_not_block_closing(user, withdraw, run_job):
    fund_savings(user=user, amount_minor=1_00)
    run_job("2030-01-22")
    withdraw(1_00)

    assert close_savings_account(user=user)


def test_dev_routes_fund_savings_and_run_the_job(api):
    created = api.post("/dev/users", {"savingsMinor": 1_000_00}).json()
    api.credentials(HTTP_AUTHORIZATION=f"Bearer {created['token']}")

    api.post("/dev/jobs/savings", {"userId": created["user"]["id"], "now": "2030-01-21T12:00:00Z"})

    savings = api.get("/savings").json()
    assert (savings["balanceMinor"], savings["accruedMinor"]) == (1_000_00, 14)
