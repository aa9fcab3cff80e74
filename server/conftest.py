from uuid import uuid4

import pytest
from hypothesis import settings as hypothesis_settings

from dev.factories import create_sample_contact, create_sample_rates, create_sample_user
from dev.testing import create_client
from dito.notifications.push import get_push_service

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def isolate_storage(settings, tmp_path):
    settings.REDIS_KEY_PREFIX = f"test-{uuid4()}"
    settings.MEDIA_ROOT = tmp_path


@pytest.fixture
def rates(db):
    create_sample_rates()


@pytest.fixture
def user(rates):
    """A verified user who holds 100.00 USD."""
    return create_sample_user(balances={"USD": 100_00})


@pytest.fixture
def api(user):
    return create_client(user)


@pytest.fixture
def contact(user):
    """The user's contact "Alex", a verified user with no money."""
    alex = create_sample_user(name="Alex Silva")
    return create_sample_contact(owner=user, name="Alex", counterparty=alex)


@pytest.fixture
def contact_api(contact):
    return create_client(contact.counterparty)


@pytest.fixture
def admin_user(db):
    return create_sample_user(name="Console Admin", is_staff=True, is_superuser=True)


@pytest.fixture
def push_service():
    return get_push_service()


@pytest.fixture
def unreachable_redis(settings, tmp_path):
    settings.REDIS_URL = f"unix://{tmp_path}/missing.sock"


@pytest.fixture
def unlimited_throttles(settings):
    settings.THROTTLE_RATES = dict.fromkeys(settings.THROTTLE_RATES, (10**9, 60))
