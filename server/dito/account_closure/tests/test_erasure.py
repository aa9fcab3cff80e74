from datetime import date, timedelta
from uuid import uuid4

import pytest
from django.apps import apps
from django.core import serializers
from django.utils import timezone

from dev.factories import create_sample_card, create_sample_contact, fund_wallet
from dev.identity import draw_sample_id, draw_sample_selfie
from dev.pix.codes import build_static_payload
from dev.tab_client import TabClient
from dev.testing import create_client, get_balances, post_action
from dito.accounts.models import KycStatus, User
from dito.accounts.services import create_user, mark_user_verified
from dito.kyc.services import submit_identity
from dito.ledger.models import Posting
from dito.ledger.reconciliation import find_mismatches

PERSONAL_TEXTS = ["zelda", "quartermain", "1987-06-05", "visa", "coco@pix.example", "private note"]


def find_personal_texts():
    rows = [row for model in apps.get_models() for row in model._default_manager.all()]
    dump = serializers.serialize("json", rows).lower()
    return [text for text in PERSONAL_TEXTS if text in dump]


def post_successfully(client, path, **body):
    response = post_action(client, path, **body)
    assert response.status_code < 300, response.text
    return response.json()


@pytest.fixture
def history(user, api, contact, contact_api, tab):
    """The user has used every feature with their contact, and holds and owes nothing."""
    User.objects.filter(id=user.id).update(kyc_status=KycStatus.NONE, pix_ready=True)
    submit_identity(
        user=user,
        idempotency_key=uuid4(),
        legal_name=user.legal_name,
        date_of_birth=date(1987, 6, 5),
        country="PT",
        id_photo=draw_sample_id(),
        selfie=draw_sample_selfie(),
    )
    mark_user_verified(user=user, legal_name=user.legal_name, country="PT")
    nickname = create_sample_contact(owner=contact.counterparty, name="Zelda", counterparty=user)
    fund_wallet(user=contact.counterparty, currency="USD", amount_minor=50_00)
    amount = {"amountMinor": 10_00, "currency": "USD"}
    schedule = {"frequency": "weekly", "startDate": timezone.now().date() + timedelta(days=2)}
    card = create_sample_card(user=user)
    post_successfully(api, "/deposits", cardId=card.id, **amount)
    for client, payee in ((api, contact), (contact_api, nickname)):
        post_successfully(client, "/transactions", type="send", contactId=payee.id, **amount)
        post_successfully(client, "/requests", contactId=payee.id, **amount)
        post_successfully(client, "/recurring", contactId=payee.id, **amount, **schedule)
    post_successfully(
        api, "/recurring", contactId=contact.id, note="Private note", **amount, **schedule
    )
    post_successfully(api, "/assistant/messages", text="send Alex 1 dollar for private note")
    payload = build_static_payload("coco@pix.example", "25.00")
    parse = post_successfully(api, "/pix/parse", qrPayload=payload)
    quote = post_successfully(api, "/pix/payments/preview", parseId=parse["id"])["quote"]
    post_successfully(api, "/pix/payments", parseId=parse["id"], quoteId=quote["id"])
    tab.add_expense(10_00)
    tab.record_repayment(tab.get()["members"][1]["id"], tab.member_id, 5_00)
    remaining = {"amountMinor": get_balances(user)["USD"], "currency": "USD"}
    post_successfully(api, "/withdrawals", cardId=card.id, **remaining)


def test_no_personal_data_remains_in_any_table(history, request_deletion):
    assert find_personal_texts() == PERSONAL_TEXTS

    request_deletion()

    assert find_personal_texts() == []


def test_photos_are_deleted(history, request_deletion, settings):
    assert len(list(settings.MEDIA_ROOT.rglob("*.jpg"))) == 2

    request_deletion()

    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []


def test_ledger_is_kept_and_reconciles(history, request_deletion):
    posting_count = Posting.objects.count()

    request_deletion()

    assert (Posting.objects.count(), find_mismatches()) == (posting_count, [])


def test_other_party_keeps_their_payments_without_the_name(history, request_deletion, contact_api):
    request_deletion()

    payments = contact_api.get("/transactions?type=send&type=receive").json()["results"]
    assert [payment["title"] for payment in payments] == ["Closed account"] * 2


def test_other_party_keeps_notifications_about_other_people(
    history, request_deletion, contact, contact_api
):
    friend = create_sample_contact(owner=contact.counterparty, name="Maria").counterparty
    payer = create_sample_contact(owner=friend, counterparty=contact.counterparty)
    body = {"contactId": payer.id, "amountMinor": 1_00, "currency": "USD"}
    post_successfully(create_client(friend), "/requests", **body)

    request_deletion()

    titles = [row["title"] for row in contact_api.get("/notifications").json()["results"]]
    assert "Maria requested $1.00" in titles


@pytest.mark.parametrize("path", ["/home", "/contacts", "/requests", "/recurring", "/tabs"])
def test_other_partys_screens_still_load(history, request_deletion, contact_api, path):
    request_deletion()

    assert contact_api.get(path).status_code == 200


def test_email_can_open_a_new_account(request_deletion, user):
    request_deletion()

    assert create_user(email=user.email).id != user.id


def test_settlement_note_keeps_no_name_from_a_generated_tab_name(
    request_deletion, user, api, contact, contact_api
):
    fund_wallet(user=user, currency="USD", amount_minor=5_00)
    payee = create_sample_contact(owner=contact.counterparty, name="Z", counterparty=user)
    split = {"contactIds": [payee.id], "amountMinor": 10_00, "currency": "USD"}
    TabClient(user, api, post_action(contact_api, "/splits", **split).json()["tabId"]).settle()

    assert request_deletion()["isClosed"]
    assert "Zelda" not in contact_api.get("/transactions").text
