from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from dev.cards import SampleCard
from dev.factories import (
    create_sample_card,
    create_sample_contact,
    create_sample_user,
    fund_savings,
    fund_wallet,
)
from dev.tab_client import TabClient
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.account_closure import services
from dito.account_closure.models import DeletionRequest
from dito.account_closure.tasks import retry_open_deletion_requests
from dito.accounts.models import KycStatus, User
from dito.ledger.reconciliation import find_mismatches
from dito.savings.interest import UNITS_PER_MINOR
from dito.savings.models import SavingsAccount


def is_open(user):
    return User.objects.get(id=user.id).is_active


@pytest.fixture
def balance(user):
    fund_wallet(user=user, currency="USD", amount_minor=5_00)


@pytest.fixture
def savings(user):
    fund_savings(user=user, amount_minor=5_00)


@pytest.fixture
def interest(user):
    now = timezone.now()
    SavingsAccount.objects.create(
        user=user,
        terms_version=1,
        terms_accepted_at=now,
        accrued_through=now.date(),
        accrued_units=5_00 * UNITS_PER_MINOR,
    )


@pytest.fixture
def tab_credit(tab):
    tab.add_expense(10_00)


@pytest.fixture
def pending_deposit(user, api):
    card = create_sample_card(user=user, number=SampleCard.PENDING_THEN_SUCCEEDS)
    post_action(api, "/deposits", cardId=card.id, amountMinor=5_00, currency="USD")


BLOCKER_KINDS_BY_FIXTURE = {
    "balance": "balance",
    "savings": "savings",
    "interest": "interest",
    "tab_credit": "tab",
    "pending_deposit": "pending_payment",
}


def test_empty_account_closes_at_once(request_deletion, api):
    assert request_deletion()["isClosed"] is True
    assert api.get("/me").status_code == 401


def test_unverified_user_can_close_their_account(db):
    api = create_client(create_sample_user(kyc_status=KycStatus.NONE))

    assert post_action(api, "/deletion-request").json()["isClosed"] is True


def test_empty_account_without_a_request_stays_open(user):
    services.close_account_if_possible(user=user)

    assert is_open(user)


@pytest.mark.parametrize(("fixture_name", "expected_kind"), BLOCKER_KINDS_BY_FIXTURE.items())
def test_blocker_is_listed(request, request_deletion, fixture_name, expected_kind):
    request.getfixturevalue(fixture_name)

    [blocker] = request_deletion()["blockers"]

    assert (blocker["kind"], blocker["amountMinor"]) == (expected_kind, 5_00)


@pytest.mark.parametrize("fixture_name", BLOCKER_KINDS_BY_FIXTURE)
def test_blocker_that_appears_after_the_first_check_rolls_closing_back(
    request, request_deletion, user, monkeypatch, fixture_name
):
    request.getfixturevalue(fixture_name)
    monkeypatch.setattr(services, "list_blockers", lambda user: [])

    request_deletion()

    assert (is_open(user), DeletionRequest.objects.get().status) == (True, "open")


def test_blocked_request_is_recorded_at_once(balance, request_deletion, api):
    request_deletion()

    assert api.get("/deletion-request").json()["requestedAt"] is not None


def test_periodic_task_closes_the_account_once_it_is_empty(
    balance, request_deletion, send_to_contact, user
):
    request_deletion()
    send_to_contact(5_00)

    retry_open_deletion_requests()

    assert not is_open(user)


def test_withdrawn_request_closes_nothing(balance, request_deletion, send_to_contact, api, user):
    request_deletion()
    api.delete("/deletion-request")
    send_to_contact(5_00)

    retry_open_deletion_requests()

    assert is_open(user)


def test_retry_does_not_reopen_a_withdrawn_request(balance, request_deletion, api):
    key = uuid4()
    request_deletion(idempotencyKey=key)
    api.delete("/deletion-request")

    assert request_deletion(idempotencyKey=key)["requestedAt"] is None


def test_repeated_request_is_recorded_once(balance, request_deletion):
    assert request_deletion()["requestedAt"] == request_deletion()["requestedAt"]


def test_closing_cancels_open_requests(request_deletion, api, contact, contact_api):
    post_action(api, "/requests", contactId=contact.id, amountMinor=5_00, currency="USD")

    request_deletion()

    assert contact_api.get("/requests").json()["results"][0]["status"] == "cancelled"


def test_closing_ends_schedules_that_pay_the_account(request_deletion, user, contact, contact_api):
    payee = create_sample_contact(owner=contact.counterparty, name="Z", counterparty=user)
    schedule = post_action(
        contact_api,
        "/recurring",
        contactId=payee.id,
        amountMinor=5_00,
        currency="USD",
        frequency="weekly",
        startDate=timezone.now().date() + timedelta(days=2),
    ).json()

    request_deletion()

    assert contact_api.get(f"/recurring/{schedule['id']}").json()["status"] == "ended"
    assert contact.counterparty.notifications.get().body == "The recipient closed their account."


@pytest.mark.django_db(transaction=True)
def test_closing_never_strands_a_concurrent_payment(rates):
    sender = create_sample_user(balances={"USD": 100_00})
    for _ in range(10):
        recipient = create_sample_user()
        contact = create_sample_contact(owner=sender, counterparty=recipient)
        body = {"type": "send", "contactId": contact.id, "amountMinor": 1_00, "currency": "USD"}

        responses = run_concurrently(
            [
                partial(post_action, create_client(recipient), "/deletion-request"),
                partial(post_action, create_client(sender), "/transactions", **body),
            ]
        )

        assert all(response.status_code < 500 for response in responses)
        assert is_open(recipient) == any(get_balances(recipient).values())
    assert find_mismatches() == []


def test_blocker_query_count_does_not_grow(api, user, contact, django_assert_num_queries):
    with CaptureQueriesContext(connection) as queries:
        api.get("/deletion-request")
    expected_count = len(queries)
    for _ in range(3):
        tab = post_action(api, "/tabs", name="Trip", currency="USD", contactIds=[contact.id])
        TabClient(user, api, tab.json()["id"]).add_expense(10_00)

    with django_assert_num_queries(expected_count):
        assert len(api.get("/deletion-request").json()["blockers"]) == 3
