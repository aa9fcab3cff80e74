import pytest

from dev.testing import post_action
from dito.proposals.services import create_proposal


def propose(user, action, amount_minor, **fields):
    figures = {"source_currency": "USD", "fee_minor": 0, "total_minor": amount_minor}
    return create_proposal(
        user=user, action=action, amount_minor=amount_minor, currency="USD", **figures, **fields
    )


@pytest.fixture
def split(api, friends):
    def post_split(path="/splits", contacts=friends, **body):
        body = {"amountMinor": 1_00, "currency": "USD", **body}
        return post_action(
            api, path, contactIds=[contact.id for contact in contacts], **body
        ).json()

    return post_split


def test_split_with_contacts_opens_a_tab_named_for_them(split, api):
    tab = api.get(f"/tabs/{split()['tabId']}").json()

    assert tab["name"] == "Sam, Alex & Maria"
    assert [member["netMinor"] for member in tab["members"]] == [66, -33, -33]


def test_second_split_with_the_same_people_reuses_the_tab(split, friends):
    assert split()["tabId"] == split(contacts=friends[::-1])["tabId"]


def test_split_with_other_people_opens_another_tab(split, friends):
    assert split()["tabId"] != split(contacts=friends[:1])["tabId"]


def test_split_never_reuses_a_named_tab(split, sam):
    assert split()["tabId"] != sam.tab_id


def test_split_preview_names_each_share(split):
    shares = split("/splits/preview")["shares"]

    assert [(share["name"], share["amountMinor"]) for share in shares] == [
        ("Sam Taylor", 34),
        ("Alex", 33),
        ("Maria", 33),
    ]


def test_split_proposal_binds_its_contacts(split, user, friends):
    recipients = [{"contact_id": str(friends[0].id), "name": "Alex"}]
    proposal = propose(user, "split", 1_00, recipients=recipients)

    assert split(proposalId=proposal.id)["code"] == "proposal_mismatch"


def test_expense_proposal_is_confirmed_once(sam):
    member_ids = [member["id"] for member in sam.get()["members"]]
    split = " ".join(["equal", *member_ids])
    details = {"tab_id": sam.tab_id, "payer_id": sam.member_id, "split": split}
    proposal = propose(sam.user, "split", 90_00, details=details)

    assert sam.add_expense(90_00, proposalId=proposal.id).status_code == 201
    assert sam.add_expense(90_00, proposalId=proposal.id).json()["code"] == "proposal_closed"


def test_settlement_confirms_its_proposal(sam, alex):
    sam.add_expense(90_00)
    details = {"tab_id": sam.tab_id, "payments": f"{sam.member_id}=3000"}
    proposal = propose(alex.user, "settle", 30_00, details=details)

    alex.settle(proposalId=proposal.id)

    proposal.refresh_from_db()
    assert proposal.state == "confirmed"


def test_settlement_of_another_amount_than_proposed_is_refused(sam, alex):
    sam.add_expense(90_00)
    proposal = propose(alex.user, "settle", 10_00, details={"tab_id": sam.tab_id})

    assert alex.settle(proposalId=proposal.id).json()["code"] == "proposal_mismatch"
