from decimal import Decimal
from uuid import uuid4

import pytest

from dev.testing import post_action
from dito.fx.models import ExchangeRate


def get_share_amounts(expense):
    return [share["amountMinor"] for share in expense["shares"]]


def change_brl_rate():
    ExchangeRate.objects.create(currency="BRL", units_per_usd=Decimal(4), fee_bps=80)


def test_equal_expense_gives_each_member_the_same_share(sam):
    assert get_share_amounts(sam.add_expense(90_00).json()) == [30_00, 30_00, 30_00]
    assert sam.get_nets() == [60_00, -30_00, -30_00]


def test_one_dollar_among_three_is_34_33_33(sam, maria):
    assert get_share_amounts(maria.add_expense(1_00).json()) == [34, 33, 33]
    assert sam.get_nets() == [-34, -33, 67]


def test_remainder_follows_joining_order_not_request_order(sam, alex, maria):
    shares = [{"memberId": maria.member_id}, {"memberId": alex.member_id}]

    sam.add_expense(1_01, shares=shares)

    assert sam.get_nets() == [1_01, -51, -50]


def test_foreign_expense_is_converted_before_it_is_split(sam):
    expense = sam.add_expense(100_00, currency="BRL").json()

    assert (expense["amountMinor"], expense["tabAmountMinor"]) == (100_00, 18_52)
    assert get_share_amounts(expense) == [6_18, 6_17, 6_17]


def test_exact_foreign_shares_sum_to_the_converted_amount(sam, alex):
    shares = [
        {"memberId": sam.member_id, "amountMinor": 33_33},
        {"memberId": alex.member_id, "amountMinor": 66_67},
    ]

    expense = sam.add_expense(100_00, currency="BRL", splitMode="exact", shares=shares).json()

    assert get_share_amounts(expense) == [6_18, 12_34]


def test_shares_divide_pro_rata(sam, alex, maria):
    weights = {sam.member_id: 0, alex.member_id: 2, maria.member_id: 1}
    shares = [{"memberId": member_id, "weight": weight} for member_id, weight in weights.items()]

    sam.add_expense(10_00, splitMode="shares", shares=shares)

    assert sam.get_nets() == [10_00, -6_67, -3_33]


@pytest.mark.parametrize(
    ("assigned_minor", "message"),
    [(7_00, "$3.00 is left to assign."), (11_00, "$1.00 too much is assigned.")],
)
def test_exact_split_must_sum_to_the_total(sam, assigned_minor, message):
    shares = [{"memberId": sam.member_id, "amountMinor": assigned_minor}]

    assert sam.add_expense(10_00, splitMode="exact", shares=shares).json()["message"] == message


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ({"shares": []}, "no_participants"),
        ({"shares": [{"memberId": uuid4()}]}, "member_not_found"),
        ({"shares": [{"memberId": uuid4()}] * 2}, "validation_error"),
        ({"shares": [None]}, "validation_error"),
        ({"payerId": uuid4()}, "member_not_found"),
        ({"description": " "}, "validation_error"),
        ({"amountMinor": 10_000_01}, "transaction_limit_exceeded"),
        ({"amountMinor": 1, "currency": "MXN"}, "amount_too_small"),
    ],
)
def test_invalid_expense_is_refused(sam, body, code):
    assert sam.add_expense(10_00, **body).json()["code"] == code


def test_retried_expense_counts_once(sam):
    key = uuid4()

    sam.add_expense(90_00, idempotencyKey=key)
    sam.add_expense(90_00, idempotencyKey=key)

    assert sam.get_nets() == [60_00, -30_00, -30_00]


def test_preview_shows_the_shares_that_are_saved(sam):
    preview = sam.post("/expenses/preview", amountMinor=100_00, currency="BRL", splitMode="equal")

    expense = sam.add_expense(100_00, currency="BRL")

    assert get_share_amounts(preview.json()) == get_share_amounts(expense.json())


def test_preview_reports_what_is_left_to_assign(sam):
    shares = [{"memberId": sam.member_id, "amountMinor": 7_00}]
    body = {"amountMinor": 10_00, "currency": "USD", "splitMode": "exact", "shares": shares}

    preview = sam.post("/expenses/preview", **body).json()

    assert (preview["unassignedMinor"], preview["refusalCode"]) == (3_00, "split_mismatch")


def test_rate_change_since_the_preview_is_refused(sam):
    change_brl_rate()

    response = sam.add_expense(100_00, currency="BRL", expectedTabAmountMinor=18_52)

    assert response.json()["code"] == "rate_changed"


def test_entries_show_their_effect_on_the_viewer(sam, alex):
    sam.add_expense(90_00)
    alex.add_expense(30_00)

    assert [entry["netMinor"] for entry in sam.get("/entries")["results"]] == [-10_00, 60_00]


def test_only_members_involved_in_an_expense_are_notified(sam, alex, maria):
    sam.add_expense(90_00, shares=[{"memberId": alex.member_id}])

    title = "Sam Taylor added “Dinner” ($90.00)"
    assert alex.user.notifications.filter(title=title).exists()
    assert not maria.user.notifications.filter(title=title).exists()


def test_edit_replaces_the_effect_on_nets(sam, alex):
    expense = sam.add_expense(90_00).json()

    alex.edit_expense(expense, amountMinor=60_00, payerId=alex.member_id)

    assert sam.get_nets() == [-20_00, 40_00, -20_00]


def test_edit_keeps_the_original_rate(sam):
    expense = sam.add_expense(100_00, currency="BRL").json()
    change_brl_rate()

    assert sam.edit_expense(expense, amountMinor=54_00).json()["tabAmountMinor"] == 10_00


def test_edit_of_a_stale_version_is_refused(sam, alex):
    expense = sam.add_expense(90_00).json()
    alex.edit_expense(expense, description="Lunch")

    assert sam.edit_expense(expense, amountMinor=60_00).json()["code"] == "expense_changed"


def test_history_shows_who_changed_what(sam, alex):
    expense = sam.add_expense(90_00).json()
    alex.edit_expense(expense, amountMinor=60_00)

    edit, addition = sam.get(f"/events?entryId={expense['id']}")["results"]

    assert (addition["kind"], addition["actorId"]) == ("entry_added", sam.member_id)
    assert (edit["kind"], edit["actorId"]) == ("entry_edited", alex.member_id)
    assert (edit["before"]["amountMinor"], edit["after"]["amountMinor"]) == (90_00, 60_00)
    assert [change["afterMinor"] for change in edit["shareChanges"]] == [20_00] * 3


def test_edit_that_changes_nothing_is_not_in_the_history(sam):
    expense = sam.add_expense(90_00).json()

    sam.edit_expense(expense)

    assert len(sam.get(f"/events?entryId={expense['id']}")["results"]) == 1


def test_deleted_expense_leaves_the_nets_and_the_list(sam, alex):
    alex.post(f"/entries/{sam.add_expense(90_00).json()['id']}/delete")

    assert sam.get_nets() == [0, 0, 0]
    assert sam.get("/entries")["results"] == []


def test_restored_expense_counts_again(sam):
    expense_id = sam.add_expense(90_00).json()["id"]
    sam.post(f"/entries/{expense_id}/delete")

    sam.post(f"/entries/{expense_id}/restore")

    assert sam.get_nets() == [60_00, -30_00, -30_00]


def test_deleted_expense_cannot_be_edited(sam):
    expense = sam.post(f"/entries/{sam.add_expense(90_00).json()['id']}/delete").json()

    assert sam.edit_expense(expense, amountMinor=1).json()["code"] == "expense_deleted"


def test_expense_cannot_be_reached_through_another_tab(sam, api):
    expense_id = sam.add_expense(90_00).json()["id"]
    other_tab = post_action(api, "/tabs", name="Flat", currency="USD").json()

    assert api.get(f"/tabs/{other_tab['id']}/entries/{expense_id}").status_code == 404


class TestFormerPayer:
    @pytest.fixture
    def expense(self, sam, alex, maria):
        expense = alex.add_expense(90_00).json()
        sam.settle()
        maria.settle()
        alex.leave()
        return expense

    def test_edit_keeps_the_payer(self, sam, alex, expense):
        edited = sam.edit_expense(expense, description="Lunch").json()

        assert (edited["description"], edited["payerId"]) == ("Lunch", alex.member_id)

    def test_payer_cannot_be_replaced(self, sam, expense):
        assert sam.edit_expense(expense, payerId=sam.member_id).json()["code"] == "member_has_left"

    def test_edit_that_changes_their_net_is_refused(self, sam, expense):
        assert sam.edit_expense(expense, amountMinor=60_00).json()["code"] == "member_has_left"

    def test_deletion_is_refused(self, sam, expense):
        assert sam.post(f"/entries/{expense['id']}/delete").json()["code"] == "member_has_left"


class TestDispute:
    @pytest.fixture
    def expense(self, sam, alex):
        expense_id = sam.add_expense(90_00).json()["id"]
        return alex.post(f"/expenses/{expense_id}/dispute", reason="I was away").json()

    def test_share_returns_to_the_payer(self, sam, expense):
        assert sam.get_nets() == [30_00, 0, -30_00]
        assert sam.get(f"/entries/{expense['id']}")["netMinor"] == 30_00

    def test_reason_is_in_the_history(self, sam, expense):
        assert sam.get("/events")["results"][0]["text"] == "I was away"

    def test_accepting_the_share_restores_it(self, sam, alex, expense):
        alex.post(f"/expenses/{expense['id']}/accept")

        assert sam.get_nets() == [60_00, -30_00, -30_00]

    def test_description_edit_keeps_the_dispute(self, sam, expense):
        sam.edit_expense(expense, description="Lunch")

        assert sam.get_nets() == [30_00, 0, -30_00]

    def test_new_split_ends_the_dispute(self, sam, expense):
        sam.edit_expense(expense, amountMinor=30_00)

        assert sam.get_nets() == [20_00, -10_00, -10_00]

    def test_payer_has_nothing_to_dispute(self, sam, expense):
        assert sam.post(f"/expenses/{expense['id']}/dispute").json()["code"] == "nothing_to_dispute"
