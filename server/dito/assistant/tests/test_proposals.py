import pytest
import time_machine

from dev.factories import create_sample_contact, create_sample_user, fund_wallet
from dev.pix.codes import build_static_payload
from dev.pix.gateway import NOT_FOUND_KEY
from dev.testing import create_client, post_action
from dito.contacts.models import Contact


def get_labels(reply):
    return [option["label"] for option in reply["options"]]


def test_send_card_shows_recipient_fee_and_total(say, contact):
    proposal = say("send Alex 50 dollars")["proposal"]

    expected = {
        "action": "send",
        "amountMinor": 50_00,
        "currency": "USD",
        "recipients": [{"contactId": str(contact.id), "name": "Alex"}],
        "feeMinor": 0,
        "rate": None,
        "totalMinor": 50_00,
        "state": "proposed",
    }
    assert {key: proposal[key] for key in expected} == expected


def test_converted_send_card_shows_the_previews_figures(api, say, contact):
    proposal = say("send Alex 100 reais from my dollars")["proposal"]

    body = {"type": "send", "contactId": contact.id, "amountMinor": 100_00, "currency": "BRL"}
    preview = api.post("/transactions/preview", {**body, "sourceCurrency": "USD"}).json()
    keys = ("sourceCurrency", "feeMinor", "rate", "totalMinor")
    assert [proposal[key] for key in keys] == [preview[key] for key in keys]


def test_recipient_is_found_by_handle(say, user):
    counterparty = create_sample_user(name="Maria Lopes", handle="maria")
    create_sample_contact(owner=user, name="Sis", counterparty=counterparty)

    proposal = say("pay @maria 20 euros for lunch")["proposal"]

    assert (proposal["recipients"][0]["name"], proposal["details"]["note"]) == ("Sis", "lunch")


def test_two_contacts_named_alex_get_a_question_and_no_proposal(say, user, contact):
    create_sample_contact(owner=user, name="Alex")

    assert say("pay Alex 10")["kind"] == "clarification"
    assert not user.proposals.exists()


def test_tapped_chip_selects_its_contact(say, user, contact):
    create_sample_contact(owner=user, name="Alex")
    options = say("pay Alex 10")["options"]
    chip = next(option for option in options if contact.counterparty.handle in option["label"])

    assert say(chip["text"])["proposal"]["recipients"][0]["contactId"] == str(contact.id)


def test_another_users_contact_is_unknown(contact, maria):
    client = create_client(maria.counterparty)

    reply = post_action(client, "/assistant/messages", text="send Alex 5").json()

    assert reply["link"]["path"] == "/contacts/new?name=Alex"


def test_currency_is_asked_for_when_several_are_held(say, user, contact):
    fund_wallet(user=user, currency="EUR", amount_minor=10_00)

    assert get_labels(say("pay Alex 10")) == ["US dollars", "Euros"]


def test_amount_follows_the_users_locale(api, say, contact):
    api.patch("/me", {"locale": "pt-BR"})

    assert say("send Alex R$ 1.234")["proposal"]["amountMinor"] == 1234_00


def test_insufficient_balance_still_gets_a_proposal_with_a_remedy(say, contact):
    reply = say("send Alex 900")

    assert (reply["kind"], reply["link"]["path"]) == ("proposal", "/add-funds?currency=USD")


def test_named_card_is_corrected_to_the_balance(say, contact):
    assert "paid from your Dito balance" in say("send Alex 5 from my visa")["text"]


def test_contact_without_an_account_gets_no_proposal(say, user):
    Contact.objects.create(owner=user, name="Jo", email="jo@example.com")

    reply = say("send Jo 5")

    assert (reply["text"], reply["proposal"]) == ("Jo is not on Dito yet.", None)


def test_unverified_user_is_sent_to_verification(rates):
    client = create_client(create_sample_user(kyc_status="none"))

    reply = post_action(client, "/assistant/messages", text="buy 500 reais").json()

    assert (reply["proposal"], reply["link"]["path"]) == (None, "/onboarding")


@time_machine.travel("2027-01-11T12:00:00Z")
def test_schedule_states_its_first_and_last_payment(rates):
    user = create_sample_user(balances={"USD": 1_00})
    create_sample_contact(owner=user, name="Mom")
    text = "send Mom 100 on the first of every month until June"

    reply = post_action(create_client(user), "/assistant/messages", text=text).json()

    assert reply["text"] == (
        "Ready to send $100.00 to Mom every month, starting February 1. "
        "The last payment is on June 1."
    )


def test_tab_expense_names_the_other_members(say, tab):
    recipients = say("add 120 reais for dinner to the Rio tab")["proposal"]["recipients"]

    assert [recipient["name"] for recipient in recipients] == ["Alex", "Maria"]


def test_tab_expense_for_some_members_links_to_the_form(say, tab):
    reply = say("split 90 with Maria in the Rio tab")

    assert reply["link"]["path"] == f"/add-expense?tabId={tab.tab_id}"


def test_settlement_finds_the_only_tab_with_a_debt(say, maria_tab):
    maria_tab.add_expense(90_00)

    assert say("settle up with Maria")["text"] == "Ready to settle up in Rio: $30.00 to Maria."


def test_settlement_of_another_amount_than_is_owed_gets_no_proposal(say, maria_tab):
    maria_tab.add_expense(90_00)

    assert say("settle up 10 dollars in the Rio tab")["proposal"] is None


def test_creditor_who_settles_up_is_told_what_they_can_request(say, tab):
    tab.add_expense(90_00)

    assert "You’re owed $60.00" in say("settle up the Rio tab")["text"]


def test_pix_code_without_an_amount_takes_one_next(say):
    reply = say(build_static_payload("coco@pix.example"), "25")

    assert reply["proposal"]["amountMinor"] == 25_00


def test_pix_code_with_a_fixed_amount_offers_that_amount(say):
    reply = say(f"pay 30 reais {build_static_payload('coco@pix.example', '25.00')}")

    assert get_labels(reply) == ["Pay R$25.00"]


def test_damaged_pix_code_is_not_recognised(say):
    payload = build_static_payload("coco@pix.example", "25.00").replace("25.00", "95.00")

    assert say(payload)["text"] == "Code not recognised"


def test_unregistered_pix_key_can_be_retyped(say):
    reply = say(f"pix 25 to {NOT_FOUND_KEY}", "ana@example.com")

    assert reply["proposal"]["amountMinor"] == 25_00


@pytest.mark.parametrize("answer", ["CPF", "mobile number"])
def test_pix_key_that_is_a_cpf_and_a_phone_number_is_asked_about(say, answer):
    assert say("pix 25 to 11987654374")["kind"] == "clarification"
    assert say(answer)["kind"] == "proposal"


def test_pix_before_setup_links_to_it(say, user):
    user.pix_ready = False
    user.save()

    assert say("pix 25 reais to ana@example.com")["link"]["path"] == "/pix"
