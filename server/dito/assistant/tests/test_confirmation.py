"""Every kind of Proposal is confirmed through its action's own endpoint, from its own fields."""

import pytest

from dev.factories import create_sample_contact, fund_savings
from dev.pix.codes import build_static_payload
from dev.testing import create_client, get_balances, post_action, run_concurrently


def get_contact_ids(proposal):
    return [recipient["contactId"] for recipient in proposal["recipients"]]


def get_amount(proposal):
    return {"amountMinor": proposal["amountMinor"], "currency": proposal["currency"]}


def build_send(api, proposal):
    body = {"type": "send", "contactId": get_contact_ids(proposal)[0], **get_amount(proposal)}
    preview_body = {**body, "sourceCurrency": proposal["sourceCurrency"]}
    quote = api.post("/transactions/preview", preview_body).json()["quote"]
    return "/transactions", {**body, "quoteId": quote and quote["id"]}


def build_request(api, proposal):
    return "/requests", {"contactId": get_contact_ids(proposal)[0], **get_amount(proposal)}


def build_exchange(api, proposal):
    sides = {key: proposal["details"][key] for key in ("fromCurrency", "toCurrency", "fixedSide")}
    quote = api.post("/quotes", {**sides, "amountMinor": proposal["amountMinor"]}).json()
    return "/transactions", {"type": "exchange", "quoteId": quote["id"]}


def build_split(api, proposal):
    details = proposal["details"]
    body = {"description": details["note"], **get_amount(proposal)}
    if details["tabId"] is None:
        return "/splits", {**body, "contactIds": get_contact_ids(proposal)}
    body |= {"payerId": details["payerId"], "splitMode": "equal"}
    return f"/tabs/{details['tabId']}/expenses", body


def build_settlement(api, proposal):
    path = f"/tabs/{proposal['details']['tabId']}/settlements"
    preview = api.post(f"{path}/preview", {"sourceCurrency": proposal["sourceCurrency"]}).json()
    return path, {"payments": preview["payments"]}


def build_schedule(api, proposal):
    dates = {key: proposal["details"][key] for key in ("frequency", "startDate", "endDate")}
    return "/recurring", {
        "contactId": get_contact_ids(proposal)[0],
        **get_amount(proposal),
        **dates,
    }


def build_pix_payment(api, proposal):
    body = {"parseId": proposal["details"]["pixParseId"], "brlMinor": proposal["amountMinor"]}
    quote = api.post("/pix/payments/preview", body).json()["quote"]
    return "/pix/payments", {**body, "quoteId": quote["id"]}


def build_savings_move(api, proposal):
    path = "deposits" if proposal["action"] == "savings_in" else "withdrawals"
    return f"/savings/{path}", {"amountMinor": proposal["amountMinor"]}


BUILDERS = {
    "send": build_send,
    "request": build_request,
    "exchange": build_exchange,
    "split": build_split,
    "settle": build_settlement,
    "recurring": build_schedule,
    "pix": build_pix_payment,
    "savings_in": build_savings_move,
    "savings_out": build_savings_move,
}
COMMANDS_WITH_AMOUNT = [
    "pay Maria 20 euros for lunch",
    "send Alex 100 reais from my dollars",
    "send Alex 50 dollars",
    "ask Maria for 15",
    "convert 200 dollars to euros",
    "buy 500 reais",
    "split 90 with Alex and Maria",
    "add 120 reais for dinner to the Rio tab",
    "send Maria 100 on the first of every month for a year",
    "pix 25 reais to ana@example.com",
    "move 50 into savings",
    "take 20 out of savings",
]
COMMANDS = [
    *COMMANDS_WITH_AMOUNT,
    "settle up the Rio tab",
    build_static_payload("coco@pix.example", "25.00"),
]


@pytest.fixture(autouse=True)
def prepare_account(user, maria_tab):
    """The user owes Maria 30.00 USD in the tab, and has 100.00 USD in savings."""
    maria_tab.add_expense(90_00)
    fund_savings(user=user, amount_minor=100_00)


def confirm(api, proposal, **changes):
    path, body = BUILDERS[proposal["action"]](api, proposal)
    return post_action(api, path, **(body | {"proposalId": proposal["id"]} | changes))


def get_latest_proposal(api):
    messages = api.get("/assistant/messages").json()["results"]
    return next(message["proposal"] for message in messages if message["proposal"])


@pytest.mark.parametrize("text", COMMANDS)
def test_proposal_moves_no_money(say, user, text):
    balances = get_balances(user)

    assert say(text)["kind"] == "proposal"
    assert get_balances(user) == balances


@pytest.mark.parametrize("text", COMMANDS)
def test_proposal_is_confirmed_through_its_action(api, say, text):
    response = confirm(api, say(text)["proposal"])

    assert response.status_code in (200, 201), response.content
    assert get_latest_proposal(api)["state"] == "confirmed"


@pytest.mark.parametrize("text", COMMANDS)
def test_proposal_is_confirmed_at_most_once(api, say, text):
    proposal = say(text)["proposal"]
    path, body = BUILDERS[proposal["action"]](api, proposal)
    post_action(api, path, proposalId=proposal["id"], **body)

    response = post_action(api, path, proposalId=proposal["id"], **body)

    assert response.json()["code"] == "proposal_closed"


@pytest.mark.parametrize("text", COMMANDS_WITH_AMOUNT)
def test_another_amount_is_refused(api, say, text):
    proposal = say(text)["proposal"]

    response = confirm(api, proposal | {"amountMinor": proposal["amountMinor"] + 1})

    assert response.json()["code"] == "proposal_mismatch"


@pytest.mark.parametrize(
    "text",
    ["send Alex 5", "ask Alex for 5", "split 6 with Alex", "add 6 to Rio", "send Alex 5 weekly"],
)
def test_another_currency_is_refused(api, say, text):
    proposal = say(text)["proposal"] | {"currency": "EUR"}

    assert confirm(api, proposal).json()["code"] == "proposal_mismatch"


@pytest.mark.parametrize(
    "text", ["send Alex 5", "ask Alex for 5", "split 6 with Alex", "send Alex 5 weekly"]
)
def test_another_contact_is_refused(api, say, maria, text):
    proposal = say(text)["proposal"] | {"recipients": [{"contactId": maria.id}]}

    assert confirm(api, proposal).json()["code"] == "proposal_mismatch"


@pytest.mark.parametrize(
    ("text", "changes"),
    [
        ("convert 20 dollars to euros", {"toCurrency": "GBP"}),
        ("send Alex 5 monthly", {"frequency": "weekly"}),
        ("send Alex 5 weekly for a month", {"endDate": None}),
    ],
)
def test_other_details_are_refused(api, say, text, changes):
    proposal = say(text)["proposal"]
    proposal["details"] |= changes

    assert confirm(api, proposal).json()["code"] == "proposal_mismatch"


def test_another_pix_payee_is_refused(api, say):
    proposal = say("pix 25 reais to ana@example.com")["proposal"]
    other_parse = api.post("/pix/parse", {"pixKey": "bia@example.com"}).json()
    proposal["details"]["pixParseId"] = other_parse["id"]

    assert confirm(api, proposal).json()["code"] == "proposal_mismatch"


def test_tab_expense_is_refused_after_a_member_joins(api, say, user, tab):
    proposal = say("add 90 to the Rio tab")["proposal"]
    tab.post("/members", contactIds=[create_sample_contact(owner=user, name="Jo").id])

    assert confirm(api, proposal).json()["code"] == "proposal_mismatch"


def test_tab_expense_with_another_payer_is_refused(api, say, maria_tab):
    response = confirm(api, say("add 90 to the Rio tab")["proposal"], payerId=maria_tab.member_id)

    assert response.json()["code"] == "proposal_mismatch"


def test_settlement_is_refused_after_the_creditor_changes(api, say, tab, maria_tab):
    proposal = say("settle up the Rio tab")["proposal"]
    alex_id, maria_id = (member["id"] for member in tab.get()["members"][1:])
    tab.add_expense(90_00, payerId=alex_id, shares=[{"memberId": maria_id}])

    assert confirm(api, proposal).json()["code"] == "proposal_mismatch"


def test_replaced_proposal_cannot_be_confirmed(api, say):
    proposal = say("send Alex 50")["proposal"]
    say("actually make it 60")

    assert confirm(api, proposal).json()["code"] == "proposal_closed"


def test_another_users_proposal_cannot_be_cancelled(say, contact_api):
    proposal = say("send Alex 50")["proposal"]

    assert contact_api.post(f"/proposals/{proposal['id']}/cancel").status_code == 404


def test_confirmed_proposal_cannot_be_corrected(api, say):
    confirm(api, say("send Alex 50")["proposal"])

    assert say("make it 60")["proposal"] is None


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_pay_once(say, user, contact):
    proposal = say("send Alex 50")["proposal"]
    clients = [create_client(user) for _ in range(4)]

    run_concurrently([lambda client=client: confirm(client, proposal) for client in clients])

    assert get_balances(contact.counterparty) == {"USD": 50_00}
