from datetime import UTC, datetime

import pytest

from dev.testing import post_action
from dito.savings.tasks import enqueue_accruals


@pytest.fixture(autouse=True)
def start_clock(time_machine):
    time_machine.move_to(datetime(2030, 1, 20, 12, tzinfo=UTC))


@pytest.fixture
def accepted_terms(api):
    post_action(api, "/savings/terms/accept")


@pytest.fixture
def deposit(api):
    return lambda amount_minor, **body: post_action(
        api, "/savings/deposits", amountMinor=amount_minor, **body
    )


@pytest.fixture
def withdraw(api):
    return lambda amount_minor, **body: post_action(
        api, "/savings/withdrawals", amountMinor=amount_minor, **body
    )


@pytest.fixture
def run_job(time_machine):
    def run_job_on(day):
        time_machine.move_to(datetime.fromisoformat(day).replace(hour=13, tzinfo=UTC))
        enqueue_accruals()

    return run_job_on
