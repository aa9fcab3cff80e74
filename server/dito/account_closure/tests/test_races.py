"""A closure, paused at one query, against each action that involves the closing user."""

from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from dev.factories import create_sample_card, create_sample_contact, fund_wallet
from dev.pix.gateway import REFUND_KEY
from dev.testing import get_balances, post_action, run_interleaved
from dito.accounts.models import User
from dito.ledger.reconciliation import find_mismatches
from dito.payments.models import MoneyRequest, RequestStatus
from dito.pix.refunds import poll_refunds
from dito.recurring.models import Schedule, ScheduleStatus
from dito.tabs.models import Member

pytestmark = pytest.mark.django_db(transaction=True)

# By this query the closure has ended every commitment and holds the locks of the balances.
CLOSING_BALANCES_SQL = 'UPDATE "ledger_balance" SET "is_closed"'
MONEY = {"amountMinor": 5_00, "currency": "USD"}


@pytest.fixture
def close_during(api):
    """Run the closure against `action`, and return the result of `action`."""

    def run_against_closure(action):
        closure, result = run_interleaved(
            partial(post_action, api, "/deletion-request"),
            action,
            pause_before=CLOSING_BALANCES_SQL,
        )
        assert closure.json().get("isClosed") is True
        return result

    return run_against_closure


@pytest.fixture
def payee_id(user, contact):
    """Alex's contact for the closing user."""
    return create_sample_contact(owner=contact.counterparty, name="Zelda", counterparty=user).id


def test_send_to_a_closing_account_is_refused_without_a_deadlock(
    close_during, contact, contact_api, payee_id
):
    fund_wallet(user=contact.counterparty, currency="USD", amount_minor=5_00)

    response = close_during(
        partial(post_action, contact_api, "/transactions", type="send", contactId=payee_id, **MONEY)
    )

    assert 400 <= response.status_code < 500
    assert get_balances(contact.counterparty) == {"USD": 5_00}


def test_no_request_stays_open_to_a_closing_account(close_during, contact_api, payee_id):
    close_during(partial(post_action, contact_api, "/requests", contactId=payee_id, **MONEY))

    assert not MoneyRequest.objects.filter(status=RequestStatus.OPEN).exists()


def test_no_schedule_stays_active_to_a_closing_account(close_during, contact_api, payee_id):
    recurrence = {"frequency": "weekly", "startDate": timezone.now().date() + timedelta(days=1)}

    close_during(
        partial(post_action, contact_api, "/recurring", contactId=payee_id, **MONEY, **recurrence)
    )

    assert not Schedule.objects.filter(status=ScheduleStatus.ACTIVE).exists()


def test_closing_account_is_not_given_a_debt(close_during, user, contact_api, payee_id):
    close_during(partial(post_action, contact_api, "/splits", contactIds=[payee_id], **MONEY))

    assert not Member.objects.filter(user=user).exists()


def test_closing_account_cannot_open_a_tab(close_during, user, api):
    close_during(partial(post_action, api, "/tabs", name="Trip", currency="USD"))

    assert not Member.objects.filter(user=user).exists()


def test_contact_is_not_stored_after_erasure(close_during, user, api):
    close_during(partial(post_action, api, "/contacts", name="Mum"))

    assert not user.contacts.exists()


def test_chat_message_is_not_stored_after_erasure(close_during, user, api):
    close_during(partial(post_action, api, "/assistant/messages", text="my name is Zelda"))

    assert not user.chat_messages.exists()


def test_profile_is_not_rewritten_after_erasure(close_during, user, api):
    close_during(partial(api.patch, "/me", {"name": "Zelda"}))

    user.refresh_from_db()
    assert user.name == "Closed account"


def test_pix_refund_to_a_closing_account_does_not_deadlock(close_during, user, api):
    User.objects.filter(id=user.id).update(pix_ready=True)
    fund_wallet(user=user, currency="USD", amount_minor=10_00)
    parse = api.post("/pix/parse", {"pixKey": REFUND_KEY}).json()
    order = {"parseId": parse["id"], "brlMinor": 25_00}
    quote = api.post("/pix/payments/preview", order).json()["quote"]
    post_action(api, "/pix/payments", quoteId=quote["id"], **order)
    withdrawal = {"amountMinor": get_balances(user)["USD"], "currency": "USD"}
    post_action(api, "/withdrawals", cardId=create_sample_card(user=user).id, **withdrawal)
    payment = user.pix_payments.get()

    close_during(partial(poll_refunds, payment))

    assert payment.refunds.get().transaction is None
    assert find_mismatches() == []
