"""A user who owns one object of every kind, each in a state that its operations accept."""

from datetime import timedelta
from types import SimpleNamespace

from django.core import mail
from django.utils import timezone

from dev.factories import (
    create_sample_card,
    create_sample_contact,
    create_sample_user,
    fund_savings,
    fund_wallet,
)
from dev.pix.gateway import PARTIAL_REFUND_KEY
from dev.tab_client import TabClient
from dev.testing import create_client, post_action
from dito.accounts.sessions import create_session
from dito.pix.refunds import poll_refunds
from dito.recurring.runs import run_schedules


def create_scenario():
    user = create_sample_user(balances={"USD": 1_000_00, "EUR": 1_000_00}, pix_ready=True)
    friend = create_sample_user(name="Alex Silva")
    scenario = SimpleNamespace(
        user=user,
        api=create_client(user),
        friend=friend,
        friend_api=create_client(friend),
        stranger=create_sample_user(name="Noor Haddad"),
        contact_id=create_sample_contact(owner=user, counterparty=friend).id,
        second_contact_id=create_sample_contact(owner=user, name="Maria").id,
        session_id=create_session(user=user, device_name="Tablet")[0].id,
        card_id=create_sample_card(user=user).id,
        transaction_id=fund_savings(user=user, amount_minor=50_00).id,
    )
    for add_objects in (_add_requests, _add_tab, _add_schedule, _add_pix, _add_single_use_objects):
        add_objects(scenario)
    return scenario


def _create(api, path, **body):
    response = post_action(api, path, **body)
    assert response.status_code < 300, (path, response.content)
    return response.json()


def _add_requests(scenario):
    reverse_contact = create_sample_contact(owner=scenario.friend, counterparty=scenario.user)
    money = {"amountMinor": 5_00, "currency": "USD"}
    outgoing = _create(scenario.api, "/requests", contactId=scenario.contact_id, **money)
    incoming = _create(scenario.friend_api, "/requests", contactId=reverse_contact.id, **money)
    scenario.outgoing_request_id, scenario.incoming_request_id = outgoing["id"], incoming["id"]


def _add_tab(scenario):
    """Create a tab in which the user owes the friend, and one in which the friend owes."""
    api, contact_ids = scenario.api, [scenario.contact_id]
    tab = _create(api, "/tabs", name="Rio", currency="USD", contactIds=contact_ids)
    expense = TabClient(scenario.friend, scenario.friend_api, tab["id"]).add_expense(40_00)
    scenario.tab_id, scenario.expense_id = tab["id"], expense.json()["id"]
    scenario.own_member_id, scenario.friend_member_id = [row["id"] for row in tab["members"]]
    tab = _create(api, f"/tabs/{tab['id']}/members", contactIds=[scenario.second_contact_id])
    scenario.settled_member_id = tab["members"][-1]["id"]

    split = _create(api, "/splits", contactIds=contact_ids, amountMinor=40_00, currency="USD")
    scenario.credit_tab_id = split["tabId"]
    scenario.creditor_id, scenario.debtor_id = [row["memberId"] for row in split["shares"]]


def _add_schedule(scenario):
    """Create a schedule whose last run failed, and that can now be retried."""
    scenario.schedule_id = _create(
        scenario.api,
        "/recurring",
        contactId=scenario.contact_id,
        amountMinor=5_00,
        currency="GBP",
        frequency="weekly",
        startDate=timezone.now().date(),
    )["id"]
    run_schedules(schedule_ids=[scenario.schedule_id], now=timezone.now() + timedelta(days=1))
    fund_wallet(user=scenario.user, currency="GBP", amount_minor=5_00)


def _add_pix(scenario):
    scenario.parse_id = _create(scenario.api, "/pix/parse", pixKey=PARTIAL_REFUND_KEY)["id"]
    order = {"parseId": scenario.parse_id, "brlMinor": 10_00}
    quote_id = _create(scenario.api, "/pix/payments/preview", **order)["quote"]["id"]
    payment = _create(scenario.api, "/pix/payments", quoteId=quote_id, **order)
    scenario.pix_payment_id = payment["id"]
    poll_refunds(scenario.user.pix_payments.get())


def _add_single_use_objects(scenario):
    api = scenario.api
    conversion = {"fromCurrency": "USD", "toCurrency": "BRL", "fixedSide": "to"}
    scenario.quote_id = _create(api, "/quotes", amountMinor=25_00, **conversion)["id"]
    _create(api, "/assistant/messages", text="show my last transactions")
    reply = _create(api, "/assistant/messages", text="send Alex 5 dollars")
    scenario.proposal_id = reply["proposal"]["id"]
    api.post("/auth/code", {"email": scenario.user.email})
    scenario.sign_in_code = mail.outbox[-1].body.split()[0]
