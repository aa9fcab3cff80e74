from uuid import uuid4

import pytest
import time_machine
from django.core import mail
from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from dev.factories import create_sample_rates
from dev.tests.api_sweep.samples import build_sample
from dev.tests.api_sweep.scenario import create_scenario
from dito.accounts.models import KycStatus, User


@pytest.fixture(scope="module")
def scenarios(django_db_setup, django_db_blocker):
    """Two unrelated users, built once. The clock stands still, so that no quote expires."""
    mail.outbox = []
    with (
        django_db_blocker.unblock(),
        transaction.atomic(),
        time_machine.travel(timezone.now(), tick=False),
        override_settings(REDIS_KEY_PREFIX=f"test-{uuid4()}"),
    ):
        create_sample_rates()
        yield create_scenario(), create_scenario()
        transaction.set_rollback(True)


@pytest.fixture
def scenario(scenarios, db, unlimited_throttles):
    own_scenario = scenarios[0]
    own_scenario.api.raise_request_exception = False
    return own_scenario


@pytest.fixture
def other_scenario(scenarios):
    return scenarios[1]


@pytest.fixture
def sample(operation, scenario):
    if operation.id == "submitIdentity":
        User.objects.filter(id=scenario.user.id).update(kyc_status=KycStatus.NONE)
    return build_sample(operation, scenario)
