from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from django.db import transaction
from django.utils import timezone

from dev.factories import create_sample_contact
from dev.pix.gateway import PARTIAL_REFUND_KEY, REFUND_KEY, REJECTED_KEY
from dev.testing import get_balances, post_action, run_concurrently
from dito.ledger.models import Account, Posting
from dito.ledger.reconciliation import find_mismatches
from dito.ledger.services import close_balances
from dito.payments.provider_payments import ProviderTimeoutError
from dito.pix.gateway import SettledRefund
from dito.pix.models import PixPayment
from dito.pix.refunds import credit_refund
from dito.pix.tasks import enqueue_refund_polls

BALANCES_AFTER_PAYMENT = {"USD": 50_00 - 4_67}
# A refund returns the converted amount. The fee is kept.
BALANCES_AFTER_FULL_REFUND = {"USD": 50_00 - 4}


@pytest.fixture
def payment_id(scan, pay):
    return pay(scan()).json()["id"]


def run_poll(**elapsed):
    with time_machine.travel(timezone.now() + timedelta(**elapsed)):
        enqueue_refund_polls()


def test_reported_refund_is_credited_once(scan, pay, user):
    pay(scan(REFUND_KEY))

    run_poll(minutes=2)
    run_poll(days=1)

    assert get_balances(user) == BALANCES_AFTER_FULL_REFUND
    assert find_mismatches() == []


def test_refund_is_a_transaction_linked_to_its_payment(api, scan, pay):
    payment_id = pay(scan(PARTIAL_REFUND_KEY)).json()["id"]

    run_poll(minutes=2)

    refund = api.get("/transactions").json()["results"][0]
    assert (refund["type"], refund["referenceId"]) == ("refund", payment_id)
    assert (refund["amountMinor"], refund["counterAmountMinor"]) == (2_31, 12_50)


def test_refund_notifies_the_payer(scan, pay, user):
    pay(scan(REFUND_KEY))

    run_poll(minutes=2)

    assert user.notifications.get().body == "$4.63 is back in your balance."


def test_partial_refunds_add_up_to_the_original_amount(payment_id, user):
    for index, brl_minor in enumerate([1, 8_33, 8_33, 8_33]):
        credit_refund(transaction_id=payment_id, refund=SettledRefund(str(index), brl_minor))

    assert get_balances(user) == BALANCES_AFTER_FULL_REFUND
    assert find_mismatches() == []


@pytest.mark.parametrize("brl_minor", [25_01, 0, -1])
def test_refund_outside_the_paid_amount_is_not_credited(payment_id, user, brl_minor):
    credit_refund(transaction_id=payment_id, refund=SettledRefund("refund", brl_minor))

    assert get_balances(user) == BALANCES_AFTER_PAYMENT


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_of_a_refund_credit_it_once(payment_id, user):
    refund = SettledRefund("refund", 5_40)

    run_concurrently([lambda: credit_refund(transaction_id=payment_id, refund=refund)] * 4)

    assert get_balances(user) == {"USD": 50_00 - 4_67 + 1_00}


def test_refund_to_a_closed_account_goes_to_suspense(api, payment_id, user):
    body = {"contactId": create_sample_contact(owner=user).id, "currency": "USD"}
    post_action(api, "/transactions", type="send", amountMinor=50_00 - 4_67, **body)
    with transaction.atomic():
        close_balances(user_id=user.id)

    credit_refund(transaction_id=payment_id, refund=SettledRefund("refund", 25_00))

    assert Posting.objects.get(account=Account.SUSPENSE).amount_minor == 4_63
    assert find_mismatches() == []


def test_poll_that_times_out_is_repeated(scan, pay, user, gateway):
    pay(scan(REFUND_KEY))
    with patch.object(gateway, "get_status", side_effect=ProviderTimeoutError):
        run_poll(minutes=2)

    run_poll(minutes=4)

    assert get_balances(user) == BALANCES_AFTER_FULL_REFUND


def test_polling_ends_after_the_refund_window(payment_id):
    run_poll(days=91)

    assert PixPayment.objects.get(pk=payment_id).next_refund_poll_at is None


def test_polling_ends_for_a_failed_payment(scan, pay):
    pay(scan(REJECTED_KEY))

    run_poll(minutes=2)

    assert PixPayment.objects.get().next_refund_poll_at is None
