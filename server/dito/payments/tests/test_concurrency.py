from functools import partial
from uuid import uuid4

import pytest

from dev.factories import create_sample_contact, fund_wallet
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.ledger.reconciliation import find_mismatches

pytestmark = pytest.mark.django_db(transaction=True)


def build_call(user, path, **body):
    """Return a call with its own client, which gives its refusal code or "ok"."""
    client = create_client(user)
    return lambda: post_action(client, path, **body).json().get("code", "ok")


def build_send(contact, amount_minor, **body):
    body = {"contactId": contact.id, "amountMinor": amount_minor, "currency": "USD", **body}
    return build_call(contact.owner, "/transactions", type="send", **body)


@pytest.fixture
def request_path(user, contact):
    """A request for 20.00 USD from Alex to the user."""
    reverse_contact = create_sample_contact(owner=contact.counterparty, counterparty=user)
    body = {"contactId": reverse_contact.id, "amountMinor": 20_00, "currency": "USD"}
    response = post_action(create_client(contact.counterparty), "/requests", **body)
    return f"/requests/{response.json()['id']}"


def test_concurrent_sends_do_not_overdraw(user, contact):
    outcomes = run_concurrently([build_send(contact, 30_00) for _ in range(8)])

    assert sorted(outcomes) == ["insufficient_balance"] * 5 + ["ok"] * 3
    assert get_balances(user) == {"USD": 10_00}


def test_concurrent_sends_with_one_key_pay_once(user, contact):
    key = uuid4()

    outcomes = run_concurrently([build_send(contact, 10_00, idempotencyKey=key) for _ in range(8)])

    assert outcomes == ["ok"] * 8
    assert get_balances(user) == {"USD": 90_00}


def test_concurrent_sends_do_not_exceed_the_daily_limit(user, contact):
    fund_wallet(user=user, currency="USD", amount_minor=100_000_00)

    outcomes = run_concurrently([build_send(contact, 6_000_00) for _ in range(8)])

    assert sorted(outcomes) == ["daily_limit_exceeded"] * 4 + ["ok"] * 4


def test_two_users_paying_each_other_do_not_deadlock(user, contact):
    fund_wallet(user=contact.counterparty, currency="USD", amount_minor=100_00)
    reverse_contact = create_sample_contact(owner=contact.counterparty, counterparty=user)

    def repeat_call(call):
        return {call() for _ in range(30)}

    sends = [build_send(contact, 1_00), build_send(reverse_contact, 1_00)]
    assert run_concurrently([partial(repeat_call, send) for send in sends]) == [{"ok"}, {"ok"}]
    assert find_mismatches() == []


def test_one_quote_pays_for_one_exchange(user, quote):
    body = {"type": "exchange", "quoteId": quote(10_00)["id"]}

    outcomes = run_concurrently([build_call(user, "/transactions", **body) for _ in range(4)])

    assert sorted(outcomes) == ["ok"] + ["quote_used"] * 3


def test_request_paid_twice_at_once_is_paid_once(user, request_path):
    outcomes = run_concurrently([build_call(user, f"{request_path}/pay") for _ in range(4)])

    assert sorted(outcomes) == ["ok"] + ["request_closed"] * 3
    assert get_balances(user) == {"USD": 80_00}


def test_pay_racing_cancel_has_one_outcome(user, api, contact, request_path):
    pay = build_call(user, f"{request_path}/pay")
    cancel = build_call(contact.counterparty, f"{request_path}/cancel")

    outcomes = run_concurrently([pay, cancel])

    assert (outcomes, api.get(request_path).json()["status"], get_balances(user)["USD"]) in [
        (["ok", "request_closed"], "paid", 80_00),
        (["request_closed", "ok"], "cancelled", 100_00),
    ]


def test_send_racing_its_resolution_agrees_with_it(user, api, contact):
    key = uuid4()

    def resolve_key():
        return post_action(api, "/actions/resolve", idempotencyKey=key).json()["status"]

    outcomes = run_concurrently([build_send(contact, 10_00, idempotencyKey=key), resolve_key])

    assert (outcomes, get_balances(user)["USD"]) in [
        (["ok", "applied"], 90_00),
        (["idempotency_key_cancelled", "cancelled"], 100_00),
    ]
