from datetime import UTC, datetime

import pytest

from dev.testing import post_action
from dito.recurring.tasks import enqueue_due_schedules


@pytest.fixture(autouse=True)
def start_clock(time_machine):
    time_machine.move_to(datetime(2030, 1, 31, 6, tzinfo=UTC))


@pytest.fixture
def schedule_body(contact):
    """A monthly 10.00 USD transfer that starts today."""
    return {
        "contactId": contact.id,
        "amountMinor": 10_00,
        "currency": "USD",
        "frequency": "monthly",
        "startDate": "2030-01-31",
    }


@pytest.fixture
def post_schedule(api, schedule_body):
    return lambda **changes: post_action(api, "/recurring", **(schedule_body | changes))


@pytest.fixture
def create_schedule(post_schedule):
    """Create a schedule and return its API path."""
    return lambda **changes: f"/recurring/{post_schedule(**changes).json()['id']}"


@pytest.fixture
def run_job(time_machine):
    def run_job_at(instant):
        time_machine.move_to(datetime.fromisoformat(instant).replace(tzinfo=UTC))
        enqueue_due_schedules()

    return run_job_at
