from functools import partial

import pytest

from dev.cards import SampleCard
from dev.factories import create_sample_card
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.ledger.reconciliation import find_mismatches


def test_withdrawal_debits_the_wallet(pay, card, user):
    assert pay("/withdrawals", card, 40_00).json()["status"] == "completed"
    assert get_balances(user) == {"USD": 60_00}


def test_withdrawal_counts_toward_the_daily_limit(pay, card, api):
    pay("/withdrawals", card, 40_00)

    assert api.get("/limits").json()["remainingUsdMinor"] == 24_960_00


@pytest.mark.parametrize(("path", "key"), [("", "code"), ("/preview", "refusalCode")])
def test_withdrawal_above_the_balance_is_refused(pay, card, path, key):
    assert pay(f"/withdrawals{path}", card, 100_01).json()[key] == "insufficient_balance"


def test_pending_withdrawal_holds_the_money(pay, user):
    card = create_sample_card(user=user, number=SampleCard.REQUEST_TIMES_OUT)

    assert pay("/withdrawals", card, 40_00).json()["status"] == "pending"
    assert get_balances(user) == {"USD": 60_00}


def test_declined_withdrawal_restores_the_balance_and_the_limit(pay, user, api, poll_gateway):
    card = create_sample_card(user=user, number=SampleCard.PENDING_THEN_DECLINED)
    pay("/withdrawals", card, 40_00)

    poll_gateway()

    assert get_balances(user) == {"USD": 100_00}
    assert api.get("/limits").json()["remainingUsdMinor"] == 25_000_00


def test_withdrawal_without_a_gateway_debits_nothing(pay, card, user, settings):
    settings.CARD_GATEWAY = ""

    assert pay("/withdrawals", card, 40_00).status_code == 503
    assert get_balances(user) == {"USD": 100_00}


def test_ledger_reconciles_through_every_gateway_outcome(pay, user, poll_gateway):
    for number in set(SampleCard) - {SampleCard.CANNOT_BE_LINKED}:
        card = create_sample_card(user=user, number=number)
        pay("/deposits", card, 7_00)
        pay("/withdrawals", card, 3_00)
    assert find_mismatches() == []

    poll_gateway()

    assert find_mismatches() == []


@pytest.mark.django_db(transaction=True)
def test_concurrent_withdrawals_do_not_overdraw(user, card):
    body = {"cardId": card.id, "amountMinor": 30_00, "currency": "USD"}

    run_concurrently(
        [partial(post_action, create_client(user), "/withdrawals", **body) for _ in range(6)]
    )

    assert get_balances(user) == {"USD": 10_00}
