import pytest

from dev.factories import create_sample_contact, create_sample_user
from dev.tab_client import TabClient
from dev.testing import create_client, post_action
from dito.contacts.models import Contact


@pytest.fixture
def friends(user):
    """The user's contacts Alex and Maria, who hold 100.00 USD each."""
    return [
        create_sample_contact(
            owner=user,
            name=name.split()[0],
            counterparty=create_sample_user(name=name, balances={"USD": 100_00}),
        )
        for name in ("Alex Silva", "Maria Lopes")
    ]


@pytest.fixture
def sam(api, user, friends):
    """The creator of a USD tab whose members are Sam, Alex and Maria, in that order."""
    contact_ids = [friend.id for friend in friends]
    tab = post_action(api, "/tabs", name="Rio", currency="USD", contactIds=contact_ids).json()
    return TabClient(user, api, tab["id"])


@pytest.fixture
def alex(sam, friends):
    return TabClient(friends[0].counterparty, create_client(friends[0].counterparty), sam.tab_id)


@pytest.fixture
def maria(sam, friends):
    return TabClient(friends[1].counterparty, create_client(friends[1].counterparty), sam.tab_id)


@pytest.fixture
def guest_contact(user):
    return Contact.objects.create(owner=user, name="Jo", email="jo@example.com")


@pytest.fixture
def guest_id(sam, guest_contact):
    """The id of a fourth member, who has no account."""
    return sam.post("/members", contactIds=[guest_contact.id]).json()["members"][-1]["id"]
