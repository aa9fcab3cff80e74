"""Final statuses, timeouts, and a crash between each pair of steps."""

from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.utils import timezone

from dev.pix import gateway as fake
from dev.pix.codes import build_payload, build_template, encode_fields
from dev.testing import get_balances
from dito.ledger.reconciliation import find_mismatches
from dito.payments.tasks import poll_pending_payments
from dito.pix.models import PixPayment

DEBITED_BALANCES = {"USD": 50_00 - 4_67}


class ProcessCrash(BaseException):
    """Like a killed process, it passes every `except Exception`."""


@pytest.fixture
def submit_spy(gateway):
    with patch.object(gateway, "submit_payment", wraps=gateway.submit_payment) as spy:
        yield spy


def run_poll():
    with time_machine.travel(timezone.now() + timedelta(minutes=1)):
        poll_pending_payments()


def get_status():
    return PixPayment.objects.get().transaction.status


def test_payment_is_submitted_once(scan, pay, submit_spy):
    pay(scan())
    run_poll()

    assert submit_spy.call_count == 1


def test_txid_is_forwarded_to_the_gateway(api, pay, submit_spy):
    template = build_template({"01": "coco@pix.example"})
    payload = build_payload({"26": template, "54": "5", "62": encode_fields({"05": "MESA4"})})

    pay(api.post("/pix/parse", {"qrPayload": payload}).json())

    assert submit_spy.call_args.args[0].txid == "MESA4"


def test_rejection_refunds_the_amount_and_the_fee(scan, pay, user):
    payment = pay(scan(fake.REJECTED_KEY)).json()

    assert (payment["status"], payment["failureReason"]) == ("failed", fake.REJECTION_REASON)
    assert get_balances(user) == {"USD": 50_00}
    assert find_mismatches() == []


@pytest.mark.parametrize("key", [fake.SLOW_KEY, fake.TIMEOUT_KEY, fake.LOST_KEY])
def test_payment_without_a_final_status_stays_pending_and_debited(scan, pay, user, key):
    assert pay(scan(key)).json()["status"] == "pending"
    assert get_balances(user) == DEBITED_BALANCES
    assert find_mismatches() == []


@pytest.mark.parametrize("key", [fake.SLOW_KEY, fake.TIMEOUT_KEY, fake.LOST_KEY])
def test_poll_completes_a_pending_payment(scan, pay, user, key):
    pay(scan(key))

    run_poll()

    assert get_status() == "completed"
    assert get_balances(user) == DEBITED_BALANCES
    assert find_mismatches() == []


def test_late_rejection_refunds_once(scan, pay, user):
    pay(scan(fake.SLOW_REJECTED_KEY))

    run_poll()
    run_poll()

    assert get_status() == "failed"
    assert get_balances(user) == {"USD": 50_00}


def test_crash_before_the_commit_debits_nothing(scan, pay, user, submit_spy):
    crash = patch.object(PixPayment.objects, "create", side_effect=ProcessCrash)
    with crash, pytest.raises(ProcessCrash):
        pay(scan())

    run_poll()

    assert get_balances(user) == {"USD": 50_00}
    assert submit_spy.call_count == 0


@pytest.mark.parametrize(
    "interrupted_step",
    [
        "dito.pix.views.submit_payment",
        "dito.pix.provider_routes._store_end_to_end_id",
        "dito.payments.provider_payments.complete_transaction",
    ],
)
def test_crash_after_the_commit_pays_exactly_once(scan, pay, user, submit_spy, interrupted_step):
    with patch(interrupted_step, side_effect=ProcessCrash), pytest.raises(ProcessCrash):
        pay(scan())

    run_poll()

    assert (get_status(), submit_spy.call_count) == ("completed", 1)
    assert get_balances(user) == DEBITED_BALANCES
    assert find_mismatches() == []


def test_crash_during_a_reversal_refunds_exactly_once(scan, pay, user):
    crash = patch("dito.payments.transfers.reverse_entry", side_effect=ProcessCrash)
    with crash, pytest.raises(ProcessCrash):
        pay(scan(fake.REJECTED_KEY))

    run_poll()

    assert get_balances(user) == {"USD": 50_00}
    assert find_mismatches() == []


def test_reconciliation_reports_a_payment_that_differs_from_clearing(scan, pay):
    pay(scan())
    PixPayment.objects.update(brl_minor=24_00)

    assert any("Pix clearing does not equal" in mismatch for mismatch in find_mismatches())


def test_reconciliation_reports_a_completed_payment_without_its_id(scan, pay):
    payment_id = pay(scan()).json()["id"]
    PixPayment.objects.update(end_to_end_id="")

    assert [payment_id in mismatch for mismatch in find_mismatches()] == [True]
