import pytest

from dev.factories import create_sample_contact, create_sample_user
from dev.testing import post_action
from dito.accounts.services import mark_user_verified
from dito.contacts.models import Contact


@pytest.fixture
def maria(db):
    return create_sample_user(name="Maria Costa", handle="maria", email="maria@example.com")


def add_contact(api, identifier, name=""):
    return post_action(api, "/contacts", identifier=identifier, name=name).json()


def list_names(api, **query):
    return [row["name"] for row in api.get("/contacts", query).json()["results"]]


@pytest.mark.parametrize("identifier", ["maria", " @Maria ", "MARIA@example.com"])
def test_handle_or_email_links_the_account(api, maria, identifier):
    assert add_contact(api, identifier)["userId"] == str(maria.id)


def test_name_defaults_to_the_verified_name(api, maria):
    assert add_contact(api, "maria")["name"] == "Maria C."


def test_unknown_handle_is_refused(api):
    assert add_contact(api, "@nobody")["code"] == "handle_not_found"


def test_malformed_email_names_the_field(api):
    assert list(add_contact(api, "maria@example")["fields"]) == ["identifier"]


def test_own_account_is_refused(api, user):
    assert add_contact(api, user.email)["code"] == "contact_is_self"


def test_same_person_cannot_be_added_twice(api, maria):
    add_contact(api, "maria")

    assert add_contact(api, "maria@example.com")["code"] == "contact_exists"


def test_removed_contact_can_be_added_again(api, maria):
    api.delete(f"/contacts/{add_contact(api, 'maria', 'First')['id']}")
    add_contact(api, "maria", "Second")

    assert list_names(api) == ["Second"]


def test_unverified_account_is_not_revealed(api):
    unverified = create_sample_user(kyc_status="pending")

    assert add_contact(api, unverified.email)["userId"] is None


def test_invited_contact_is_linked_on_verification(api):
    contact_id = add_contact(api, "jo@example.com", "Jo")["id"]
    jo = create_sample_user(email="jo@example.com", kyc_status="pending")

    mark_user_verified(user=jo, legal_name="Jo Park", country="US")

    assert api.get(f"/contacts/{contact_id}").json()["isPayable"]


def test_owner_is_notified_when_an_invited_contact_joins(api):
    add_contact(api, "jo@example.com", "Jo")
    jo = create_sample_user(email="jo@example.com", kyc_status="pending")

    mark_user_verified(user=jo, legal_name="Jo Park", country="US")

    assert api.get("/notifications").json()["results"][0]["title"] == "Jo joined Dito"


def test_linked_contact_cannot_be_pointed_at_someone_else(api, contact, maria):
    response = api.patch(f"/contacts/{contact.id}", {"identifier": "maria"})

    assert response.json()["code"] == "contact_already_linked"


def test_renamed_contact_is_found_ignoring_case_and_accents(api, contact):
    api.patch(f"/contacts/{contact.id}", {"name": "João"})

    assert list_names(api, search="JOAO") == ["João"]


def test_last_paid_contact_is_listed_first(api, user, contact):
    create_sample_contact(owner=user, name="Newer")

    post_action(
        api, "/transactions", type="send", contactId=contact.id, amountMinor=1, currency="USD"
    )

    assert list_names(api) == ["Alex", "Newer"]


def test_pages_cover_contacts_with_equal_timestamps(api, user):
    for index in range(30):
        Contact.objects.create(owner=user, name=str(index), last_used_at=user.created_at)

    first_page = api.get("/contacts").json()

    names = list_names(api) + list_names(api, cursor=first_page["next"])
    assert sorted(map(int, names)) == list(range(30))


def test_another_users_contact_cannot_be_renamed(contact, contact_api):
    assert contact_api.patch(f"/contacts/{contact.id}", {"name": "X"}).status_code == 404


def test_lookups_are_throttled(api, maria, settings):
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, "lookup": (1, 60)}
    api.post("/contacts/lookup", {"handle": "maria"})

    assert api.post("/contacts/lookup", {"handle": "maria"}).status_code == 429
