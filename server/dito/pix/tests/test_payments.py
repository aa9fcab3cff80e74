from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from dev.factories import create_sample_user, fund_wallet
from dev.pix.codes import build_dynamic_payload
from dev.pix.gateway import EDITABLE_LOCATION, REJECTED_KEY
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.ledger.reconciliation import find_mismatches
from dito.proposals.services import create_proposal


def advance_clock(**duration):
    return time_machine.travel(timezone.now() + timedelta(**duration))


def test_preview_prices_the_brl_amount_in_usd(scan, preview):
    figures = preview(scan())

    assert (figures["amountMinor"], figures["currency"]) == (25_00, "BRL")
    assert (figures["totalMinor"], figures["feeMinor"], figures["rate"]) == (4_67, 4, "5.4")


def test_payment_debits_the_previewed_total(scan, pay, user):
    pay(scan())

    assert get_balances(user) == {"USD": 50_00 - 4_67}
    assert find_mismatches() == []


def test_payment_is_a_completed_pix_transaction(scan, pay):
    payment = pay(scan()).json()

    assert (payment["type"], payment["status"]) == ("pix", "completed")
    assert (payment["title"], payment["counterAmountMinor"]) == ("Barraca do Coco", 25_00)


def test_retry_with_the_same_key_pays_once(scan, preview, pay, user):
    parse = scan()
    body = {"idempotencyKey": uuid4(), "quoteId": preview(parse)["quote"]["id"]}

    first, retry = pay(parse, **body), pay(parse, **body)

    assert retry.json() == first.json()
    assert get_balances(user) == {"USD": 50_00 - 4_67}


def test_code_without_an_amount_requires_one(scan, preview):
    assert preview(scan(amount=None))["code"] == "pix_amount_required"


def test_code_without_an_amount_pays_the_entered_one(scan, pay):
    assert pay(scan(amount=None), brlMinor=8_00).json()["counterAmountMinor"] == 8_00


def test_fixed_amount_cannot_be_changed(scan, preview, pay):
    quote_id = preview(scan(amount="1.00"))["quote"]["id"]

    response = pay(scan(amount="25.00"), brlMinor=1_00, quoteId=quote_id)

    assert response.json()["code"] == "pix_amount_fixed"


def test_editable_dynamic_amount_can_be_changed(api, pay):
    parse = api.post("/pix/parse", {"qrPayload": build_dynamic_payload(EDITABLE_LOCATION)}).json()

    assert pay(parse, brlMinor=50_00).json()["counterAmountMinor"] == 50_00


def test_quote_for_another_amount_is_refused(scan, preview, pay):
    quote_id = preview(scan(amount="1.00"))["quote"]["id"]

    assert pay(scan(amount="25.00"), quoteId=quote_id).json()["code"] == "quote_mismatch"


def test_quote_from_another_currency_is_refused(api, scan, pay, user):
    fund_wallet(user=user, currency="EUR", amount_minor=50_00)
    body = {"fromCurrency": "EUR", "toCurrency": "BRL", "amountMinor": 25_00, "fixedSide": "to"}

    response = pay(scan(), quoteId=api.post("/quotes", body).json()["id"])

    assert response.json()["code"] == "quote_mismatch"


def test_expired_quote_is_refused(scan, preview, pay):
    parse = scan()
    quote_id = preview(parse)["quote"]["id"]

    with advance_clock(seconds=31):
        assert pay(parse, quoteId=quote_id).json()["code"] == "quote_expired"


def test_expired_parse_result_is_refused(scan, pay):
    parse = scan()

    with advance_clock(hours=2):
        assert pay(parse).json()["code"] == "pix_parse_expired"


def test_preview_reports_a_short_usd_balance(scan, preview):
    assert preview(scan(amount="300.00"))["refusalCode"] == "insufficient_balance"


def test_payment_above_the_usd_balance_is_refused(scan, pay):
    assert pay(scan(amount="300.00")).json()["code"] == "insufficient_balance"


def test_payment_above_the_transaction_limit_is_refused(scan, pay):
    assert pay(scan(amount="60000.00")).json()["code"] == "transaction_limit_exceeded"


def test_payment_without_a_gateway_debits_nothing(scan, pay, user, settings):
    parse = scan()
    settings.PIX_GATEWAY = ""

    assert pay(parse).status_code == 503
    assert get_balances(user) == {"USD": 50_00}


def test_parse_result_of_another_user_cannot_be_paid(scan):
    other_api = create_client(create_sample_user(pix_ready=True, balances={"USD": 50_00}))

    response = post_action(other_api, "/pix/payments", parseId=scan()["id"], quoteId=uuid4())

    assert response.status_code == 404


class TestDuplicates:
    def test_preview_asks_before_the_same_code_is_paid_again(self, scan, preview, pay):
        pay(scan())

        message = preview(scan())["refusalMessage"]

        assert message == "You paid Barraca do Coco R$25.00 a moment ago. Pay again?"

    def test_same_code_is_refused_whatever_the_amount(self, scan, pay, user):
        pay(scan(amount=None), brlMinor=25_00)

        assert pay(scan(amount=None), brlMinor=9_00).json()["code"] == "pix_duplicate"
        assert get_balances(user) == {"USD": 50_00 - 4_67}

    def test_same_key_and_amount_is_refused(self, api, scan, pay):
        pay(scan("coco@pix.example", "25.00"))
        parse = api.post("/pix/parse", {"pixKey": "coco@pix.example"}).json()

        assert pay(parse, brlMinor=25_00).json()["code"] == "pix_duplicate"

    def test_confirmed_duplicate_is_paid(self, scan, pay):
        pay(scan())

        assert pay(scan(), allowDuplicate=True).status_code == 201

    def test_another_code_of_the_same_payee_is_paid(self, scan, pay):
        pay(scan(amount="25.00"))

        assert pay(scan(amount="9.00")).status_code == 201

    def test_same_code_is_paid_after_the_window(self, scan, pay):
        pay(scan())

        with advance_clock(minutes=11):
            assert pay(scan()).status_code == 201

    def test_failed_payment_does_not_count(self, scan, pay):
        pay(scan(REJECTED_KEY))

        assert pay(scan(REJECTED_KEY)).status_code == 201

    @pytest.mark.django_db(transaction=True)
    def test_concurrent_payments_of_one_code_pay_once(self, scan, preview, user):
        def build_call(parse):
            api = create_client(user)
            body = {"parseId": parse["id"], "quoteId": preview(parse)["quote"]["id"]}
            return lambda: post_action(api, "/pix/payments", **body).status_code

        statuses = run_concurrently([build_call(scan()) for _ in range(4)])

        assert sorted(statuses) == [201, 409, 409, 409]


class TestProposals:
    @pytest.fixture
    def parse(self, scan):
        return scan()

    @pytest.fixture
    def proposal(self, user, parse):
        return create_proposal(
            user=user,
            action="pix",
            amount_minor=25_00,
            currency="BRL",
            details={"pix_parse_id": parse["id"]},
            source_currency="USD",
            fee_minor=4,
            total_minor=4_67,
        )

    def test_payment_confirms_its_proposal(self, pay, parse, proposal):
        pay(parse, proposalId=proposal.id)

        proposal.refresh_from_db()
        assert proposal.state == "confirmed"

    def test_payment_to_another_payee_is_refused(self, pay, scan, proposal):
        response = pay(scan("feira@pix.example"), proposalId=proposal.id)

        assert response.json()["code"] == "proposal_mismatch"
