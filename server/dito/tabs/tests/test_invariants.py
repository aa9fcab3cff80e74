import random

import pytest
from django.db import connection
from django.db.models import F
from django.test import Client
from django.test.utils import CaptureQueriesContext

from dev.factories import create_sample_contact
from dev.testing import post_action
from dito.accounts.models import User
from dito.core.redis import get_redis
from dito.ledger.reconciliation import find_mismatches
from dito.notifications.events import build_channel_name
from dito.tabs.models import Member, Share, Tab, TabEntry


def run_random_action(generator, members):
    member = generator.choice(members)
    entries = member.get("/entries")["results"]
    action = generator.choice(
        ["add", "add", "edit", "dispute", "delete", "request", "pay", "settle"]
    )
    if action == "add" or not entries:
        shares = [
            {"memberId": participant.member_id, "weight": generator.randint(0, 3)}
            for participant in members
        ]
        currency = generator.choice(["USD", "BRL", "JPY"])
        amount_minor = generator.randint(1, 20_00)
        return member.add_expense(
            amount_minor, currency=currency, splitMode="shares", shares=shares
        )
    entry = member.get(f"/entries/{generator.choice(entries)['id']}")
    if action == "edit":
        return member.edit_expense(entry, amountMinor=generator.randint(1, 20_00))
    if action == "dispute":
        return member.post(f"/expenses/{entry['id']}/dispute")
    if action == "delete":
        return member.post(f"/entries/{entry['id']}/delete")
    if action == "request":
        return member.post("/requests")
    if action == "pay" and (money_requests := member.list_open_requests()):
        return post_action(member.api, f"/requests/{money_requests[0]['id']}/pay")
    return member.settle()


@pytest.mark.parametrize("seed", range(3))
def test_nets_sum_to_zero_after_any_sequence_of_actions(sam, alex, maria, seed):
    generator = random.Random(seed)

    for _ in range(30):
        assert run_random_action(generator, [sam, alex, maria]).status_code < 500
        assert sum(sam.get_nets()) == 0

    assert find_mismatches() == []


@pytest.mark.parametrize(
    ("model", "field", "expected_message"),
    [
        (Member, "net_minor", "tab net differs"),
        (Share, "amount_minor", "shares do not equal the tab entry"),
        (Tab, "spent_minor", "tab total differs"),
        (TabEntry, "amount_minor", "tab repayment does not equal its transaction"),
    ],
)
def test_reconciliation_finds_a_corrupted_amount(sam, alex, model, field, expected_message):
    sam.add_expense(90_00)
    alex.settle()

    model.objects.update(**{field: F(field) + 1})

    assert any(mismatch.startswith(expected_message) for mismatch in find_mismatches())


def test_query_count_does_not_grow_with_members_or_expenses(sam):
    expense_id = sam.add_expense(90_00).json()["id"]

    def count_queries():
        with CaptureQueriesContext(connection) as queries:
            sam.api.get("/tabs")
            for path in ("", "/entries", f"/entries/{expense_id}", "/events", "/plan"):
                sam.get(path)
        return len(queries)

    small_tab_query_count = count_queries()
    sam.post("/members", contactIds=[create_sample_contact(owner=sam.user).id for _ in range(5)])
    for _ in range(5):
        sam.add_expense(90_00)
    sam.post("/requests")

    assert count_queries() == small_tab_query_count


def test_uninvolved_member_gets_a_live_change(sam, alex, maria, django_capture_on_commit_callbacks):
    with get_redis().pubsub() as subscription:
        subscription.subscribe(build_channel_name(maria.user.id))
        subscription.get_message(timeout=2)

        with django_capture_on_commit_callbacks(execute=True):
            sam.add_expense(90_00, shares=[{"memberId": alex.member_id}])

        assert subscription.get_message(timeout=2)["data"] == b'{"type":"changed"}'


@pytest.mark.parametrize("model_name", ["tab", "member", "tabentry", "tabevent"])
def test_console_lists_rows_and_cannot_add_them(sam, model_name):
    sam.add_expense(90_00)
    console = Client()
    console.force_login(User.objects.create_superuser("staff@example.com", "password"))

    assert console.get(f"/console/tabs/{model_name}/?q={sam.tab_id}").status_code == 200
    assert console.get(f"/console/tabs/{model_name}/add/").status_code == 403
