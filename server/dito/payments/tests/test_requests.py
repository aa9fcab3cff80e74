from datetime import timedelta

import pytest
from django.utils import timezone

from dev.factories import create_sample_contact, create_sample_user, fund_wallet
from dev.testing import create_client, get_balances, post_action


@pytest.fixture
def request_path(api, contact):
    """A request for 20.00 USD from the user to Alex, who holds 50.00 USD."""
    fund_wallet(user=contact.counterparty, currency="USD", amount_minor=50_00)
    body = {"contactId": contact.id, "amountMinor": 20_00, "currency": "USD", "note": "Taxi"}
    return f"/requests/{post_action(api, '/requests', **body).json()['id']}"


def test_payer_sees_the_request_on_home(request_path, contact_api):
    (request,) = contact_api.get("/home").json()["incomingRequests"]

    assert (request["counterparty"]["name"], request["note"]) == ("Sam Taylor", "Taxi")


def test_paying_moves_the_money(request_path, contact_api, user):
    post_action(contact_api, f"{request_path}/pay")

    assert get_balances(user) == {"USD": 120_00}


def test_request_can_be_paid_from_another_currency(request_path, contact_api, contact):
    fund_wallet(user=contact.counterparty, currency="EUR", amount_minor=50_00)
    preview = contact_api.post(f"{request_path}/preview", {"sourceCurrency": "EUR"}).json()

    post_action(contact_api, f"{request_path}/pay", quoteId=preview["quote"]["id"])

    assert get_balances(contact.counterparty) == {"USD": 50_00, "EUR": 31_52}


def test_refused_payment_leaves_the_request_open(api, contact, contact_api):
    body = {"contactId": contact.id, "amountMinor": 1, "currency": "USD"}
    path = f"/requests/{post_action(api, '/requests', **body).json()['id']}"

    post_action(contact_api, f"{path}/pay")

    assert api.get(path).json()["status"] == "open"


@pytest.mark.parametrize("action", ["pay", "decline"])
def test_answered_request_cannot_be_paid(request_path, contact_api, action):
    post_action(contact_api, f"{request_path}/{action}")

    assert post_action(contact_api, f"{request_path}/pay").json()["code"] == "request_closed"


def test_cancelled_request_previews_as_closed(request_path, api, contact_api):
    post_action(api, f"{request_path}/cancel")

    assert contact_api.post(f"{request_path}/preview").json()["refusalCode"] == "request_closed"


@pytest.mark.parametrize("action", ["pay", "decline"])
def test_requester_cannot_answer_for_the_payer(request_path, api, action):
    assert post_action(api, f"{request_path}/{action}").status_code == 404


@pytest.mark.parametrize("action", ["cancel", "remind"])
def test_payer_cannot_act_for_the_requester(request_path, contact_api, action):
    assert post_action(contact_api, f"{request_path}/{action}").status_code == 404


def test_third_party_cannot_read_the_request(request_path):
    assert create_client(create_sample_user()).get(request_path).status_code == 404


def test_second_reminder_within_a_day_is_refused(request_path, api):
    post_action(api, f"{request_path}/remind")

    assert post_action(api, f"{request_path}/remind").json()["code"] == "reminder_too_soon"


def test_reminder_is_allowed_again_after_a_day(request_path, api, time_machine):
    post_action(api, f"{request_path}/remind")
    time_machine.move_to(timezone.now() + timedelta(days=1))

    assert post_action(api, f"{request_path}/remind").status_code == 200


def test_list_merges_both_directions_newest_first(request_path, api, user, contact, contact_api):
    reverse_contact = create_sample_contact(owner=contact.counterparty, counterparty=user)
    post_action(
        contact_api, "/requests", contactId=reverse_contact.id, amountMinor=1, currency="USD"
    )

    directions = [row["direction"] for row in api.get("/requests").json()["results"]]

    assert directions == ["incoming", "outgoing"]
