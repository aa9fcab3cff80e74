from uuid import uuid4

import pytest
from django.db import connection

from dev.cards import FakeCardGateway, SampleCard
from dev.factories import create_sample_card, create_sample_user
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.funding.models import Card
from dito.ledger.models import Account, Posting
from dito.ledger.reconciliation import find_mismatches
from dito.ledger.services import Line, close_balances, post_entry
from dito.payments.models import Transaction
from dito.payments.provider_payments import ProviderResult, ProviderStatus


def test_deposit_credits_the_chosen_currency(pay, card, user):
    deposit = pay("/deposits", card, 5_000, "JPY").json()

    assert (deposit["status"], deposit["title"]) == ("completed", "Visa •••• 4242")
    assert get_balances(user) == {"USD": 100_00, "JPY": 5_000}


def test_declined_deposit_credits_nothing(pay, user):
    card = create_sample_card(user=user, number=SampleCard.DECLINED)

    deposit = pay("/deposits", card, 50_00).json()

    assert deposit["failureReason"] == "Your bank declined this payment."
    assert get_balances(user) == {"USD": 100_00}


@pytest.mark.parametrize(
    "number",
    [SampleCard.PENDING_THEN_SUCCEEDS, SampleCard.REQUEST_TIMES_OUT, SampleCard.RESPONSE_TIMES_OUT],
)
def test_deposit_is_credited_once_and_only_on_its_final_status(pay, user, poll_gateway, number):
    deposit = pay("/deposits", create_sample_card(user=user, number=number), 50_00).json()
    assert (deposit["status"], get_balances(user)) == ("pending", {"USD": 100_00})

    poll_gateway()
    poll_gateway()

    assert get_balances(user) == {"USD": 150_00}


def test_late_outcome_notifies_the_user(pay, user, poll_gateway):
    pay("/deposits", create_sample_card(user=user, number=SampleCard.PENDING_THEN_DECLINED), 50_00)

    poll_gateway()

    assert user.notifications.get().title == "Your top-up of $50.00 failed"


def test_adapter_error_leaves_the_deposit_pending(pay, card, unreachable_redis):
    assert pay("/deposits", card, 50_00).json()["status"] == "pending"


def test_retry_charges_once(pay, card, user):
    key = uuid4()

    responses = [pay("/deposits", card, 50_00, idempotencyKey=key).json() for _ in range(2)]

    assert responses[0] == responses[1]
    assert get_balances(user) == {"USD": 150_00}


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_credit_once(user, card):
    body = {"idempotencyKey": uuid4(), "cardId": card.id, "amountMinor": 50_00, "currency": "USD"}
    clients = [create_client(user) for _ in range(6)]

    run_concurrently([lambda client=client: client.post("/deposits", body) for client in clients])

    assert get_balances(user) == {"USD": 150_00}


@pytest.mark.django_db(transaction=True)
def test_gateway_is_called_after_the_pending_row_is_committed(pay, card, monkeypatch):
    observations = []

    def observe_charge(self, *, reference, **arguments):
        status = Transaction.objects.get(id=reference).status
        observations.append((status, connection.in_atomic_block))
        return ProviderResult(ProviderStatus.SUCCEEDED)

    monkeypatch.setattr(FakeCardGateway, "charge_card", observe_charge)

    pay("/deposits", card, 50_00)

    assert observations == [("pending", False)]


def test_credit_for_a_closed_account_goes_to_suspense(rates, poll_gateway):
    user = create_sample_user()
    card = create_sample_card(user=user, number=SampleCard.PENDING_THEN_SUCCEEDS)
    post_action(create_client(user), "/deposits", cardId=card.id, amountMinor=50_00, currency="USD")
    close_balances(user_id=user.id)

    poll_gateway()

    assert Posting.objects.get(account=Account.SUSPENSE).amount_minor == 50_00
    assert find_mismatches() == []


def test_deposit_without_a_gateway_records_nothing(pay, card, user, settings):
    settings.CARD_GATEWAY = ""

    response = pay("/deposits", card, 50_00)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert not user.transactions.filter(status="pending").exists()


@pytest.mark.parametrize(("path", "key"), [("", "code"), ("/preview", "refusalCode")])
def test_transaction_limit_applies(pay, card, path, key):
    assert pay(f"/deposits{path}", card, 10_000_01).json()[key] == "transaction_limit_exceeded"


@pytest.mark.parametrize(("path", "key"), [("", "code"), ("/preview", "refusalCode")])
def test_expired_card_is_refused(pay, card, path, key):
    Card.objects.update(expiry_year=2020)

    assert pay(f"/deposits{path}", card, 50_00).json()[key] == "card_expired"


@pytest.mark.parametrize(
    "path", ["/deposits", "/deposits/preview", "/withdrawals", "/withdrawals/preview"]
)
def test_another_users_card_is_not_found(pay, path):
    assert pay(path, create_sample_card(user=create_sample_user()), 1_00).status_code == 404


def test_preview_shows_the_balance_after_the_deposit(pay, card):
    preview = pay("/deposits/preview", card, 50_00).json()

    assert (preview["totalMinor"], preview["balanceAfterMinor"]) == (50_00, 150_00)


def test_reconciliation_reports_card_clearing_without_activity(db):
    post_entry([Line(Account.CARD_CLEARING, "USD", -1), Line(Account.FEES, "USD", 1)])

    [mismatch] = find_mismatches()

    assert mismatch.startswith("card clearing does not equal deposits and withdrawals")
