from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.testing import get_balances, post_action, run_interleaved
from dito.core.errors import RefusalError
from dito.proposals.models import ProposalAction
from dito.proposals.services import PROPOSAL_LIFETIME, confirm_proposal, create_proposal


@pytest.fixture
def propose_send(user, contact):
    def create_send_proposal(amount_minor=50_00):
        return create_proposal(
            user=user,
            action=ProposalAction.SEND,
            amount_minor=amount_minor,
            currency="USD",
            recipients=[{"contact_id": str(contact.id), "name": contact.name}],
            details={"tab_id": None},
            source_currency="USD",
            fee_minor=0,
            total_minor=amount_minor,
        )

    return create_send_proposal


@pytest.fixture
def confirm(api, contact):
    def post_send(proposal):
        body = {"contactId": contact.id, "amountMinor": proposal.amount_minor, "currency": "USD"}
        return post_action(api, "/transactions", type="send", proposalId=proposal.id, **body)

    return post_send


@pytest.fixture
def cancel(api):
    return lambda proposal: api.post(f"/proposals/{proposal.id}/cancel")


def get_state(proposal):
    proposal.refresh_from_db()
    return proposal.current_state


def test_action_confirms_its_proposal(propose_send, confirm):
    proposal = propose_send()

    confirm(proposal)

    assert get_state(proposal) == "confirmed"


def test_refused_action_leaves_its_proposal_open(propose_send, confirm):
    proposal = propose_send(100_01)

    assert confirm(proposal).json()["code"] == "insufficient_balance"
    assert get_state(proposal) == "proposed"


@pytest.mark.parametrize(
    "change",
    [
        {"action": ProposalAction.REQUEST},
        {"amount_minor": 50_01},
        {"currency": "EUR"},
        {"contact_ids": [uuid4()]},
        {"contact_ids": []},
        {"details": {"tab_id": uuid4()}},
    ],
)
def test_action_that_differs_from_its_proposal_is_refused(user, contact, propose_send, change):
    terms = {
        "action": ProposalAction.SEND,
        "amount_minor": 50_00,
        "currency": "USD",
        "contact_ids": [contact.id],
    }

    with pytest.raises(RefusalError) as raised:
        confirm_proposal(user=user, proposal_id=propose_send().id, **(terms | change))

    assert raised.value.code == "proposal_mismatch"


def test_expired_proposal_is_refused(propose_send, confirm, time_machine):
    proposal = propose_send()
    time_machine.move_to(proposal.created_at + PROPOSAL_LIFETIME + timedelta(seconds=1))

    assert confirm(proposal).json()["code"] == "proposal_closed"


def test_new_proposal_replaces_the_open_one(propose_send):
    proposals = [propose_send(), propose_send()]

    assert [get_state(proposal) for proposal in proposals] == ["expired", "proposed"]


def test_cancelling_twice_succeeds(propose_send, cancel):
    proposal = propose_send()

    assert [cancel(proposal).json()["state"] for _ in range(2)] == ["cancelled", "cancelled"]


def test_confirmed_proposal_cannot_be_cancelled(propose_send, confirm, cancel):
    proposal = propose_send()
    confirm(proposal)

    assert cancel(proposal).json()["code"] == "proposal_closed"


@pytest.mark.django_db(transaction=True)
def test_concurrent_confirmations_pay_once(user, propose_send, confirm):
    confirm_once = partial(confirm, propose_send())

    responses = run_interleaved(
        confirm_once, confirm_once, pause_before='UPDATE "proposals_proposal"'
    )

    assert [response.status_code for response in responses] == [201, 409]
    assert get_balances(user) == {"USD": 50_00}
