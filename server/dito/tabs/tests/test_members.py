from uuid import uuid4

import pytest
from django.db import transaction

from dev.factories import create_sample_contact, create_sample_user
from dev.testing import create_client, post_action
from dito.contacts.services import link_invited_contacts
from dito.core.errors import RefusalError
from dito.tabs import services
from dito.tabs.selectors import list_unsettled_tabs


def test_members_are_listed_in_joining_order(sam, alex, maria):
    user_ids = [member["userId"] for member in maria.get()["members"]]

    assert user_ids == [str(member.user.id) for member in (sam, alex, maria)]


def test_members_appear_under_the_viewers_own_nicknames(sam, maria):
    assert sam.get()["members"][1]["name"] == "Alex"
    assert maria.get()["members"][1]["name"] == "Alex Silva"


def test_new_member_is_notified(alex, sam):
    notification = alex.user.notifications.get()

    assert notification.title == "Sam Taylor added you to a tab"
    assert notification.link == f"/tabs/{sam.tab_id}"


def test_retried_creation_makes_one_tab(api):
    body = {"idempotencyKey": uuid4(), "name": "Flat", "currency": "EUR", "contactIds": []}

    api.post("/tabs", body)
    api.post("/tabs", body)

    assert len(api.get("/tabs").json()["results"]) == 1


def test_another_users_contact_cannot_be_added(sam):
    other_contact = create_sample_contact(owner=create_sample_user())

    assert sam.post("/members", contactIds=[other_contact.id]).status_code == 404


def test_closed_account_cannot_be_added(sam, user):
    contact = create_sample_contact(owner=user, counterparty=create_sample_user(is_active=False))

    assert sam.post("/members", contactIds=[contact.id]).json()["code"] == "recipient_unavailable"


def test_adding_a_current_member_changes_nothing(sam, friends):
    assert len(sam.post("/members", contactIds=[friends[0].id]).json()["members"]) == 3


def test_member_count_is_limited(sam, guest_contact, monkeypatch):
    monkeypatch.setattr(services, "MAX_MEMBER_COUNT", 3)

    assert sam.post("/members", contactIds=[guest_contact.id]).json()["code"] == "too_many_members"


@pytest.mark.parametrize("path", ["", "/entries", "/events", "/plan"])
def test_outsider_cannot_read_a_tab(sam, path):
    outsider = create_client(create_sample_user())

    assert outsider.get(f"/tabs/{sam.tab_id}{path}").status_code == 404


def test_outsider_cannot_change_a_tab(sam):
    outsider = create_client(create_sample_user())

    assert post_action(outsider, f"/tabs/{sam.tab_id}/rename", name="Mine").status_code == 404


def test_rename_is_visible_to_other_members(sam, alex):
    sam.post("/rename", name="Rio 2027")

    assert alex.get()["name"] == "Rio 2027"


def test_list_shows_the_users_own_net(sam, alex):
    sam.add_expense(90_00)

    [tab] = alex.api.get("/tabs").json()["results"]

    assert (tab["name"], tab["netMinor"], tab["memberCount"]) == ("Rio", -30_00, 3)


def test_summary_values_every_tab_in_the_display_currency(sam, api, friends):
    sam.add_expense(90_00)
    flat = post_action(api, "/tabs", name="Flat", currency="EUR", contactIds=[friends[0].id]).json()
    body = {"amountMinor": 18_40, "currency": "EUR", "description": "Gas", "splitMode": "equal"}
    post_action(api, f"/tabs/{flat['id']}/expenses", payerId=flat["members"][1]["id"], **body)

    assert api.get("/tabs").json()["summary"] == {
        "currency": "USD",
        "owedMinor": 60_00,
        "owingMinor": 10_00,
        "netMinor": 50_00,
    }


def test_member_with_a_debt_cannot_leave(sam, alex):
    sam.add_expense(90_00)

    assert alex.leave().json()["code"] == "member_not_settled"


def test_former_member_loses_access(alex):
    alex.leave()

    assert alex.get()["code"] == "not_found"
    assert alex.add_expense(1_00).status_code == 404
    assert alex.api.get("/tabs").json()["results"] == []


def test_former_member_takes_no_part_in_new_expenses(sam, alex):
    alex.leave()

    sam.add_expense(90_00)

    assert sam.get_nets() == [45_00, 0, -45_00]


def test_former_member_rejoins_as_the_same_member(sam, alex, friends):
    alex.leave()

    sam.post("/members", contactIds=[friends[0].id])

    assert alex.get()["ownMemberId"] == alex.member_id


def test_member_with_no_history_can_be_removed(sam, alex):
    assert sam.post(f"/members/{alex.member_id}/remove").status_code == 204


def test_member_with_a_history_cannot_be_removed_by_another(sam, alex):
    sam.add_expense(90_00)
    alex.settle()

    assert sam.post(f"/members/{alex.member_id}/remove").json()["code"] == "member_not_removable"


def test_guest_who_joins_takes_over_their_net(sam, guest_id):
    sam.add_expense(100_00)
    jo = create_sample_user(email="jo@example.com")

    link_invited_contacts(user=jo)

    tab = create_client(jo).get(f"/tabs/{sam.tab_id}").json()
    assert (tab["ownMemberId"], tab["netMinor"]) == (guest_id, -25_00)


def test_guest_stays_a_guest_when_their_account_is_already_a_member(sam, alex, guest_id):
    jo = create_sample_user(email="jo@example.com")
    alex.post("/members", contactIds=[create_sample_contact(owner=alex.user, counterparty=jo).id])

    link_invited_contacts(user=jo)

    assert [member["userId"] for member in sam.get()["members"][3:]] == [None, str(jo.id)]


def test_unsettled_tabs_exclude_a_zero_net(sam, alex, maria):
    sam.add_expense(90_00)
    alex.settle()

    assert list(list_unsettled_tabs(user=alex.user)) == []
    assert [tab.net_minor for tab in list_unsettled_tabs(user=maria.user)] == [-30_00]


def test_closed_users_membership_is_pseudonymized(sam, alex):
    services.pseudonymize_memberships(user=alex.user)

    member = sam.get()["members"][1]
    assert (member["name"], member["userId"], member["hasLeft"]) == ("Former member", None, True)


def test_closed_users_dispute_reason_is_erased(sam, alex):
    expense_id = sam.add_expense(90_00).json()["id"]
    alex.post(f"/expenses/{expense_id}/dispute", reason="I was in hospital")

    services.pseudonymize_memberships(user=alex.user)

    assert not any(event["text"] for event in sam.get("/events")["results"])


def test_user_with_a_net_is_not_pseudonymized(sam, alex):
    sam.add_expense(90_00)

    with pytest.raises(RefusalError, match="settle up"), transaction.atomic():
        services.pseudonymize_memberships(user=alex.user)
