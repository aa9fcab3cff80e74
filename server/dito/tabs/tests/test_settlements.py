from uuid import uuid4

import pytest
from django.utils import timezone

from dev.factories import fund_wallet
from dev.testing import get_balances, post_action
from dito.ledger.models import Posting
from dito.payments.limits import DAILY_LIMIT_USD_MINOR, consume_daily_limit


@pytest.fixture
def two_creditors(sam, alex, maria):
    """Sam owes Alex 40.00 and Maria 20.00."""
    alex.add_expense(40_00, shares=[{"memberId": sam.member_id}])
    maria.add_expense(20_00, shares=[{"memberId": sam.member_id}])


def pay_request(member, money_request):
    return post_action(member.api, f"/requests/{money_request['id']}/pay")


def test_plan_lists_the_greedy_transfers(sam, alex, maria, two_creditors):
    plan = sam.get("/plan")

    assert [(step["creditorId"], step["amountMinor"]) for step in plan["steps"]] == [
        (alex.member_id, 40_00),
        (maria.member_id, 20_00),
    ]
    assert plan["payableMinor"] == 60_00


def test_settlement_pays_every_creditor(sam, alex, maria, two_creditors):
    sam.settle()

    balances = [get_balances(member.user)["USD"] for member in (sam, alex, maria)]
    assert balances == [40_00, 140_00, 120_00]
    assert sam.get_nets() == [0, 0, 0]


def test_settlement_from_another_currency_costs_what_was_previewed(sam, alex, two_creditors):
    fund_wallet(user=sam.user, currency="EUR", amount_minor=100_00)
    preview = sam.preview_settlement(sourceCurrency="EUR")

    sam.settle(preview)

    assert (preview["totalMinor"], preview["feeMinor"]) == (55_43, 23)
    assert get_balances(sam.user) == {"USD": 100_00, "EUR": preview["balanceAfterMinor"]}
    assert get_balances(alex.user) == {"USD": 140_00}


def test_expired_quote_is_refused(sam, two_creditors):
    preview = sam.preview_settlement(sourceCurrency="EUR")
    sam.user.quotes.update(expires_at=timezone.now())

    assert sam.settle(preview).json()["code"] == "quote_expired"


def test_no_creditor_is_paid_when_the_balance_covers_only_one(sam, alex, maria):
    alex.add_expense(80_00, shares=[{"memberId": sam.member_id}])
    maria.add_expense(70_00, shares=[{"memberId": sam.member_id}])

    assert sam.settle().json()["code"] == "insufficient_balance"
    assert get_balances(sam.user) == {"USD": 100_00}
    assert sam.get_nets() == [-150_00, 80_00, 70_00]


def test_daily_limit_applies_to_the_sum_of_the_payments(sam, two_creditors):
    used_minor = DAILY_LIMIT_USD_MINOR - 50_00
    consume_daily_limit(user=sam.user, usd_minor=used_minor, day=timezone.now().date())

    assert sam.preview_settlement()["refusalCode"] == "daily_limit_exceeded"
    assert sam.settle().json()["code"] == "daily_limit_exceeded"


def test_debt_above_the_transaction_limit_is_paid_in_parts(sam, alex):
    fund_wallet(user=sam.user, currency="USD", amount_minor=12_000_00)
    for _ in range(2):
        alex.add_expense(6_000_00, shares=[{"memberId": sam.member_id}])

    assert sam.settle().json()["netMinor"] == -2_000_00
    assert sam.settle().json()["netMinor"] == 0


def test_part_of_a_debt_can_be_paid(sam, alex, two_creditors):
    sam.settle(sam.preview_settlement(payments=[{"memberId": alex.member_id, "amountMinor": 5_00}]))

    assert sam.get_nets() == [-55_00, 35_00, 20_00]


def test_retried_settlement_pays_once(sam, two_creditors):
    preview, key = sam.preview_settlement(), uuid4()

    responses = [sam.settle(preview, idempotencyKey=key) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert get_balances(sam.user) == {"USD": 40_00}


def test_expense_added_during_review_cannot_cause_an_overpayment(sam, alex):
    sam.add_expense(90_00)
    preview = alex.preview_settlement()
    alex.add_expense(15_00)

    assert alex.settle(preview).json()["code"] == "amount_exceeds_debt"
    assert get_balances(alex.user) == {"USD": 100_00}


def test_larger_debt_since_review_pays_only_the_reviewed_amount(sam, alex):
    sam.add_expense(90_00)
    preview = alex.preview_settlement()
    sam.add_expense(30_00)

    assert alex.settle(preview).json()["netMinor"] == -10_00


def test_member_who_repaid_the_displayed_amount_can_leave(sam, alex):
    sam.add_expense(100_00, currency="BRL")
    sam.add_expense(1_000, currency="JPY")

    sam.record_repayment(alex.member_id, sam.member_id, -alex.get()["netMinor"])

    assert alex.get()["netMinor"] == 0
    assert alex.leave().status_code == 204


def test_member_without_a_debt_has_nothing_to_settle(sam):
    assert sam.preview_settlement()["refusalCode"] == "nothing_to_settle"


def test_plain_send_does_not_change_a_tab(sam, api, friends, two_creditors):
    body = {"contactId": friends[0].id, "amountMinor": 40_00, "currency": "USD"}

    assert post_action(api, "/transactions", type="send", **body).status_code == 201
    assert sam.get_nets() == [-60_00, 40_00, 20_00]


def test_payment_through_dito_cannot_be_deleted(sam, alex, two_creditors):
    sam.settle()
    payment = sam.get("/entries")["results"][0]

    assert alex.post(f"/entries/{payment['id']}/delete").json()["code"] == "entry_not_changeable"


class TestRequests:
    @pytest.fixture
    def money_request(self, sam, alex):
        """Sam's request to Alex for a 30.00 share. Maria has one too."""
        sam.add_expense(90_00)
        sam.post("/requests")
        [money_request] = alex.list_open_requests()
        return money_request

    def test_creditor_requests_each_debt(self, sam, money_request):
        assert [request["amountMinor"] for request in sam.list_open_requests()] == [30_00, 30_00]

    def test_debt_is_not_requested_twice(self, sam, money_request):
        assert sam.post("/requests").json()["code"] == "nothing_to_request"

    def test_request_for_a_grown_debt_replaces_the_old_one(self, sam, alex, money_request):
        sam.add_expense(30_00)

        sam.post("/requests")

        assert [request["amountMinor"] for request in alex.list_open_requests()] == [40_00]

    def test_paying_the_request_reduces_the_net(self, sam, alex, money_request):
        pay_request(alex, money_request)

        assert sam.get_nets() == [30_00, 0, -30_00]

    def test_other_debtors_request_stays_open(self, alex, maria, money_request):
        pay_request(alex, money_request)

        assert len(maria.list_open_requests()) == 1

    def test_settling_in_the_tab_closes_the_request(self, alex, money_request):
        alex.settle()

        assert pay_request(alex, money_request).json()["code"] == "request_closed"

    def test_request_is_cancelled_when_the_debt_shrinks(self, alex, money_request):
        alex.add_expense(3_00)

        assert alex.api.get(f"/requests/{money_request['id']}").json()["status"] == "cancelled"

    def test_declining_leaves_the_debt(self, sam, alex, money_request):
        post_action(alex.api, f"/requests/{money_request['id']}/decline")

        assert sam.get("/plan")["requestableMinor"] == 30_00


class TestCash:
    @pytest.fixture(autouse=True)
    def add_expense(self, sam):
        sam.add_expense(90_00)

    def test_repayment_changes_nets_without_a_ledger_entry(self, sam, alex):
        posting_count = Posting.objects.count()

        sam.record_repayment(alex.member_id, sam.member_id, 30_00)

        assert sam.get_nets() == [30_00, 0, -30_00]
        assert Posting.objects.count() == posting_count

    def test_debtor_cannot_record_their_own_repayment(self, sam, alex):
        response = alex.record_repayment(alex.member_id, sam.member_id, 30_00)

        assert response.json()["code"] == "creditor_only"

    def test_repayment_above_the_debt_is_refused(self, sam, alex):
        response = sam.record_repayment(alex.member_id, sam.member_id, 30_01)

        assert response.json()["code"] == "amount_exceeds_debt"

    def test_any_member_records_a_repayment_to_a_guest(self, sam, alex, maria, guest_id):
        sam.add_expense(40_00, payerId=guest_id)

        assert maria.record_repayment(alex.member_id, guest_id, 10_00).status_code == 201

    def test_guest_cannot_be_paid_through_dito(self, sam, alex, guest_id):
        sam.add_expense(40_00, payerId=guest_id)

        response = alex.settle({"payments": [{"memberId": guest_id, "amountMinor": 10_00}]})

        assert response.json()["code"] == "recipient_not_on_dito"

    def test_creditor_can_delete_a_mistaken_repayment(self, sam, alex):
        repayment = sam.record_repayment(alex.member_id, sam.member_id, 30_00).json()

        sam.post(f"/entries/{repayment['id']}/delete")

        assert sam.get_nets() == [60_00, -30_00, -30_00]


def test_key_shown_on_a_settlement_payment_cannot_pay_again(sam, alex, friends):
    alex.add_expense(30_00)
    sam.settle()
    key = sam.api.get("/transactions").json()["results"][0]["idempotencyKey"]
    send = {"type": "send", "contactId": friends[0].id, "amountMinor": 1_00, "currency": "USD"}

    response = post_action(sam.api, "/transactions", idempotencyKey=key, **send)

    assert response.json()["code"] == "idempotency_key_reused"
