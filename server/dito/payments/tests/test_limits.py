from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from dev.factories import fund_wallet
from dev.testing import post_action
from dito.ledger.models import Account
from dito.payments.limits import get_limits
from dito.payments.pricing import Price
from dito.payments.transfers import fail_transaction, start_outgoing_payment


@pytest.fixture(autouse=True)
def large_balances(user, time_machine):
    time_machine.move_to(datetime.now(UTC).replace(hour=12))
    fund_wallet(user=user, currency="USD", amount_minor=50_000_00)
    fund_wallet(user=user, currency="EUR", amount_minor=50_000_00)


def test_transaction_limit_is_inclusive(send):
    assert send(10_000_00).status_code == 201


def test_transaction_limit_applies_in_usd_equivalent(send):
    assert send(9_200_01, "EUR").json()["code"] == "transaction_limit_exceeded"


def test_transaction_limit_applies_to_exchanges(api, quote):
    response = post_action(api, "/transactions", type="exchange", quoteId=quote(10_000_01)["id"])

    assert response.json()["code"] == "transaction_limit_exceeded"


def test_daily_limit_refusal_gives_the_remainder_and_the_local_reset(send, api):
    api.patch("/me", {"timeZone": "America/Sao_Paulo"})
    send(10_000_00)
    send(9_200_00, "EUR")

    assert send(5_000_01).json() == {
        "code": "daily_limit_exceeded",
        "message": "You have $5,000.00 left of your daily limit. It resets at 21:00.",
    }


def test_preview_reports_the_daily_limit(send, preview):
    send(10_000_00)
    send(10_000_00)

    assert preview(5_000_01)["refusalCode"] == "daily_limit_exceeded"


def test_daily_limit_resets_on_the_next_utc_day(send, time_machine):
    send(10_000_00)
    send(10_000_00)
    time_machine.shift(timedelta(hours=12))

    assert send(10_000_00).status_code == 201


def test_reversal_restores_the_original_day_only(user, send, time_machine):
    payment = start_outgoing_payment(
        user=user,
        idempotency_key=uuid4(),
        price=Price(1_000_00, "USD"),
        clearing_account=Account.CARD_CLEARING,
        transaction_type="withdrawal",
        title="Withdrawal",
    )
    time_machine.shift(timedelta(days=1))
    send(3_000_00)

    fail_transaction(payment, reason="Declined")

    assert get_limits(user=user).remaining_usd_minor == 22_000_00
