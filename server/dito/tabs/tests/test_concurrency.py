from functools import partial

import pytest

from dev.factories import create_sample_contact, fund_wallet
from dev.tab_client import TabClient
from dev.testing import get_balances, post_action, run_concurrently, run_interleaved
from dito.ledger.reconciliation import find_mismatches

pytestmark = pytest.mark.django_db(transaction=True)


def get_statuses(calls):
    return sorted(response.status_code for response in run_concurrently(calls))


def test_two_debtors_settling_at_once_both_succeed(sam, alex, maria):
    sam.add_expense(90_00)
    calls = [partial(debtor.settle, debtor.preview_settlement()) for debtor in (alex, maria)]

    assert get_statuses(calls) == [201, 201]
    assert sam.get_nets() == [0, 0, 0]


def test_two_debtors_cannot_overpay_one_creditor(sam, alex, maria, guest_id):
    sam.add_expense(30_00, shares=[{"memberId": alex.member_id}])
    sam.add_expense(30_00, payerId=guest_id, shares=[{"memberId": maria.member_id}])
    preview = {"payments": [{"memberId": sam.member_id, "amountMinor": 30_00}]}

    assert get_statuses([partial(debtor.settle, preview) for debtor in (alex, maria)]) == [201, 409]
    assert get_balances(sam.user) == {"USD": 130_00}


def test_one_debt_settled_from_several_devices_is_paid_once(sam, alex):
    sam.add_expense(90_00)

    assert get_statuses([partial(alex.settle, alex.preview_settlement())] * 3) == [201, 409, 409]
    assert get_balances(alex.user) == {"USD": 70_00}


def test_debt_repaid_by_every_route_at_once_is_reduced_once(sam, alex):
    sam.add_expense(90_00)
    sam.post("/requests")
    [money_request] = alex.list_open_requests()
    calls = [
        partial(alex.settle, alex.preview_settlement()),
        partial(post_action, alex.api, f"/requests/{money_request['id']}/pay"),
        partial(sam.record_repayment, alex.member_id, sam.member_id, 30_00),
    ]

    assert get_statuses(calls) == [201, 409, 409]
    assert sam.get_nets() == [30_00, 0, -30_00]


def test_concurrent_expenses_all_count(sam, alex, maria):
    run_concurrently([partial(member.add_expense, 30_00) for member in (sam, sam, alex, maria)])

    assert sam.get_nets() == [20_00, -10_00, -10_00]
    assert find_mismatches() == []


def test_settlement_of_two_creditors_does_not_deadlock_with_sends(sam, alex, maria, friends):
    for creditor in (alex, maria):
        creditor.add_expense(20_00, shares=[{"memberId": sam.member_id}])
    payments = [{"memberId": creditor.member_id, "amountMinor": 1_00} for creditor in (alex, maria)]
    send = partial(
        post_action, sam.api, "/transactions", type="send", amountMinor=1, currency="USD"
    )
    calls = [
        partial(sam.settle, {"payments": payments}),
        partial(sam.settle, {"payments": payments[::-1]}),
        *(partial(send, contactId=friend.id) for friend in friends),
    ]

    for _ in range(5):
        assert get_statuses(calls) == [201] * 4


def test_settlement_does_not_deadlock_with_a_creditors_first_credit(sam, alex, maria):
    first, second = sorted([alex, maria], key=lambda member: member.user.id)
    for member in (sam, second):
        fund_wallet(user=member.user, currency="EUR", amount_minor=50_00)
    contact_ids = [contact.id for contact in sam.user.contacts.all()]
    tab = post_action(sam.api, "/tabs", name="Lisbon", currency="EUR", contactIds=contact_ids)
    debtor = TabClient(sam.user, sam.api, tab.json()["id"])
    for member in (first, second):
        TabClient(member.user, member.api, debtor.tab_id).add_expense(30_00, currency="EUR")
    payee = create_sample_contact(owner=second.user, counterparty=first.user)
    send = {"type": "send", "contactId": payee.id, "amountMinor": 1_00, "currency": "EUR"}

    responses = run_interleaved(
        partial(debtor.settle, debtor.preview_settlement()),
        partial(post_action, second.api, "/transactions", **send),
        pause_before='INSERT INTO "ledger_posting"',
    )

    assert [response.status_code for response in responses] == [201, 201]
