import pytest

from dev.factories import create_sample_user
from dev.tab_client import TabClient
from dev.testing import post_action


@pytest.fixture
def user(rates):
    """A verified user with no money, and a name that appears nowhere else."""
    return create_sample_user(name="Zelda Quartermain")


@pytest.fixture
def request_deletion(api):
    return lambda **body: post_action(api, "/deletion-request", **body).json()


@pytest.fixture
def send_to_contact(api, contact):
    def post_send(amount_minor):
        body = {"contactId": contact.id, "amountMinor": amount_minor, "currency": "USD"}
        return post_action(api, "/transactions", type="send", **body)

    return post_send


@pytest.fixture
def tab(user, api, contact):
    response = post_action(api, "/tabs", name="Trip", currency="USD", contactIds=[contact.id])
    return TabClient(user, api, response.json()["id"])
