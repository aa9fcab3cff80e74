import pytest

from dev.factories import create_sample_contact, create_sample_user
from dev.tab_client import TabClient
from dev.testing import create_client, post_action


@pytest.fixture
def user(rates):
    """A verified user who is set up for Pix and holds 500.00 USD."""
    return create_sample_user(balances={"USD": 500_00}, pix_ready=True)


@pytest.fixture
def maria(user):
    """The user's contact "Maria", who holds 100.00 USD."""
    counterparty = create_sample_user(name="Maria Lopes", balances={"USD": 100_00})
    return create_sample_contact(owner=user, name="Maria", counterparty=counterparty)


@pytest.fixture
def tab(api, user, contact, maria):
    """The user's client for the USD tab "Rio", shared with Alex and Maria."""
    contact_ids = [contact.id, maria.id]
    tab = post_action(api, "/tabs", name="Rio", currency="USD", contactIds=contact_ids).json()
    return TabClient(user, api, tab["id"])


@pytest.fixture
def maria_tab(tab, maria):
    return TabClient(maria.counterparty, create_client(maria.counterparty), tab.tab_id)


@pytest.fixture
def say(api):
    """Send messages as the user, and return the reply to the last one."""

    def send_messages(*texts):
        for text in texts:
            response = post_action(api, "/assistant/messages", text=text)
            assert response.status_code == 201, response.content
        return response.json()

    return send_messages
