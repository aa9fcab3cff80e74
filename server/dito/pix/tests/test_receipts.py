import re

import pytest
from django.db import connection
from django.test import Client
from django.test.utils import CaptureQueriesContext

from dev.factories import create_sample_user
from dev.pix.gateway import REJECTED_KEY
from dev.testing import create_client
from dito.accounts.models import User
from dito.ledger.reconciliation import find_mismatches
from dito.pix.gateway import SettledRefund
from dito.pix.models import PixParse
from dito.pix.refunds import credit_refund
from dito.pix.services import erase_pix_data


@pytest.fixture
def payment_id(scan, pay):
    return pay(scan()).json()["id"]


def list_recent_payee_names(api):
    return [row["payee"]["payeeName"] for row in api.get("/pix").json()["recentPayees"]]


def count_queries(api, path):
    with CaptureQueriesContext(connection) as queries:
        api.get(path)
    return len(queries)


def test_receipt_has_the_end_to_end_id(api, payment_id):
    receipt = api.get(f"/pix/payments/{payment_id}").json()

    assert re.fullmatch(r"E\d{20}[A-Za-z0-9]{11}", receipt["endToEndId"])


def test_receipt_lists_refunds(api, payment_id):
    credit_refund(transaction_id=payment_id, refund=SettledRefund("refund", 5_40))

    refunds = api.get(f"/pix/payments/{payment_id}").json()["refunds"]

    assert [(refund["brlMinor"], refund["usdMinor"]) for refund in refunds] == [(5_40, 1_00)]


def test_note_is_saved_on_the_transaction(api, payment_id):
    api.put(f"/pix/payments/{payment_id}/note", {"note": "Coconut"})

    assert api.get(f"/transactions/{payment_id}").json()["note"] == "Coconut"


def test_receipt_is_private_to_its_payer(payment_id):
    other_api = create_client(create_sample_user(pix_ready=True))

    assert other_api.get(f"/pix/payments/{payment_id}").status_code == 404
    assert other_api.put(f"/pix/payments/{payment_id}/note", {"note": "x"}).status_code == 404


def test_recent_payees_are_distinct_and_newest_first(api, scan, pay):
    pay(scan("coco@pix.example", "1.00"))
    pay(scan("feira@pix.example", "2.00"))
    pay(scan("coco@pix.example", "3.00"))

    assert list_recent_payee_names(api) == ["Barraca do Coco", "Tapioca da Feira"]


def test_recent_payees_exclude_failed_payments(api, scan, pay):
    pay(scan(REJECTED_KEY))

    assert list_recent_payee_names(api) == []


def test_overview_query_count_does_not_grow_with_payments(api, scan, pay, payment_id):
    initial_count = count_queries(api, "/pix")
    for index in range(5):
        pay(scan(f"stall{index}@example.com"))

    assert count_queries(api, "/pix") == initial_count


def test_erasure_removes_the_payee(user, scan, payment_id):
    scan("feira@pix.example")

    erase_pix_data(user=user)

    assert list(PixParse.objects.values_list("pix_key", "payee_name", "qr_payload")) == [("",) * 3]
    assert find_mismatches() == []


@pytest.mark.parametrize("model_name", ["pixpayment", "pixrefund", "pixregistration"])
def test_console_is_read_only(payment_id, model_name):
    credit_refund(transaction_id=payment_id, refund=SettledRefund("refund", 5_40))
    console = Client()
    console.force_login(User.objects.create_superuser("ops@example.com", "password"))

    assert console.get(f"/console/pix/{model_name}/", {"q": "E1"}).status_code == 200
    assert console.get(f"/console/pix/{model_name}/").status_code == 200
    assert console.get(f"/console/pix/{model_name}/add/").status_code == 403
