from uuid import uuid4

import pytest

from dev.factories import create_sample_contact, create_sample_user
from dev.testing import create_client, get_balances, post_action
from dito.contacts.models import Contact
from dito.ledger.reconciliation import find_mismatches


def test_send_moves_the_amount_without_a_fee(send, user, contact):
    send(50_00)

    assert get_balances(user) == {"USD": 50_00}
    assert get_balances(contact.counterparty) == {"USD": 50_00}


def test_send_appears_in_both_users_activity(send, api, contact_api):
    send(50_00, note="Lunch")

    sent = api.get("/transactions").json()["results"][0]
    received = contact_api.get("/transactions").json()["results"][0]
    assert (sent["type"], sent["status"], sent["title"]) == ("send", "completed", "Alex")
    assert (received["type"], received["title"], received["note"]) == (
        "receive",
        "Sam Taylor",
        "Lunch",
    )


def test_send_above_the_balance_is_refused(send, user):
    assert send(100_01).json()["code"] == "insufficient_balance"
    assert get_balances(user) == {"USD": 100_00}


def test_send_in_a_currency_never_held_is_refused(send):
    assert send(1, "EUR").json()["code"] == "insufficient_balance"


@pytest.mark.parametrize("amount_minor", [0, -1, 1.5, 2**63, "ten", True, None])
def test_invalid_amount_is_refused(send, amount_minor):
    response = send(amount_minor)

    assert response.status_code == 400
    assert list(response.json()["fields"]) == ["amountMinor"]


def test_send_without_a_contact_names_the_field(api):
    response = post_action(api, "/transactions", type="send", amountMinor=1, currency="USD")

    assert list(response.json()["fields"]) == ["contactId"]


def test_unverified_user_cannot_send(rates):
    user = create_sample_user(kyc_status="pending", balances={"USD": 100})
    body = {"contactId": create_sample_contact(owner=user).id, "amountMinor": 1, "currency": "USD"}

    response = post_action(create_client(user), "/transactions", type="send", **body)

    assert (response.status_code, response.json()["code"]) == (403, "verification_required")


def test_contact_without_an_account_cannot_be_paid(send, user):
    invited = Contact.objects.create(owner=user, name="Jo", email="jo@example.com")

    assert send(1, contactId=invited.id).json()["code"] == "recipient_not_on_dito"


def test_another_users_contact_cannot_be_used(send):
    other_contact = create_sample_contact(owner=create_sample_user())

    assert send(1, contactId=other_contact.id).status_code == 404


def test_another_users_transaction_cannot_be_read(send, contact_api):
    assert contact_api.get(f"/transactions/{send(1).json()['id']}").status_code == 404


def test_retry_returns_the_original_result_and_pays_once(send, user):
    key = uuid4()

    assert send(10_00, idempotencyKey=key).json() == send(10_00, idempotencyKey=key).json()
    assert get_balances(user) == {"USD": 90_00}


def test_key_reused_with_another_body_is_a_conflict(send):
    key = uuid4()
    send(10_00, idempotencyKey=key)

    response = send(11_00, idempotencyKey=key)

    assert (response.status_code, response.json()["code"]) == (409, "idempotency_key_reused")


def test_resolving_a_used_key_returns_its_transaction(send, api):
    key = uuid4()
    payment = send(10_00, idempotencyKey=key).json()

    resolution = post_action(api, "/actions/resolve", idempotencyKey=key).json()

    assert resolution == {"status": "applied", "transaction": payment}


def test_resolving_an_unused_key_blocks_a_late_request(send, api):
    key = uuid4()

    resolution = post_action(api, "/actions/resolve", idempotencyKey=key).json()

    assert resolution["status"] == "cancelled"
    assert send(10_00, idempotencyKey=key).json()["code"] == "idempotency_key_cancelled"


def test_preview_shows_the_verified_recipient(preview, contact):
    assert preview(50_00)["recipient"] == {
        "name": "Alex",
        "verifiedName": "Alex S.",
        "handle": contact.counterparty.handle,
    }


def test_preview_reports_an_insufficient_balance(preview):
    assert preview(150_00)["refusalCode"] == "insufficient_balance"


def test_cross_border_send_executes_the_previewed_figures(preview, send, user, contact):
    figures = preview(270_00, "BRL", sourceCurrency="USD")

    send(270_00, "BRL", quoteId=figures["quote"]["id"])

    assert (figures["rate"], figures["feeMinor"], figures["totalMinor"]) == ("5.4", 40, 50_40)
    assert get_balances(user) == {"USD": figures["balanceAfterMinor"]}
    assert get_balances(contact.counterparty) == {"BRL": 270_00}


def test_quote_for_another_amount_is_refused(send, quote):
    quote_id = quote(10_00, fixed_side="to")["id"]

    assert send(20_00, "EUR", quoteId=quote_id).json()["code"] == "quote_mismatch"


def test_ledger_reconciles_after_sends(send, quote):
    send(10_00)
    send(500, "JPY", quoteId=quote(500, to_currency="JPY", fixed_side="to")["id"])

    assert find_mismatches() == []


@pytest.mark.django_db(transaction=True)
def test_send_succeeds_without_redis(unreachable_redis, send, user):
    assert send(10_00).status_code == 201
    assert get_balances(user) == {"USD": 90_00}
