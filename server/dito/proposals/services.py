from collections.abc import Iterable, Mapping
from datetime import timedelta
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.proposals.models import Proposal, ProposalAction, ProposalState

PROPOSAL_LIFETIME = timedelta(minutes=15)


class ProposalMismatchError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "proposal_mismatch",
            "This is no longer what the assistant prepared. Ask again.",
            status=HTTPStatus.CONFLICT,
        )


@transaction.atomic
def create_proposal(*, user: User, **fields: Any) -> Proposal:
    """Create a proposal from `Proposal` fields. It replaces the user's open one."""
    user.proposals.filter(state=ProposalState.PROPOSED).update(state=ProposalState.EXPIRED)
    return user.proposals.create(expires_at=timezone.now() + PROPOSAL_LIFETIME, **fields)


@transaction.atomic
def cancel_proposal(*, user: User, proposal_id: UUID) -> Proposal:
    proposal = _lock_proposal(user, proposal_id)
    if proposal.state != ProposalState.CANCELLED:
        _close_proposal(proposal, ProposalState.CANCELLED)
    return proposal


def cancel_open_proposal(*, user: User) -> None:
    open_proposals = user.proposals.filter(
        state=ProposalState.PROPOSED, expires_at__gt=timezone.now()
    )
    open_proposals.update(state=ProposalState.CANCELLED)


def confirm_proposal(
    *,
    user: User,
    proposal_id: UUID | None,
    action: ProposalAction,
    amount_minor: int,
    currency: str,
    contact_ids: Iterable[UUID] = (),
    details: Mapping[str, object] | None = None,
) -> None:
    """Mark the proposal confirmed if it showed these values, inside the action's transaction.

    `details` holds the other parameters that identify the destination, such as `tab_id`. Nothing
    happens when `proposal_id` is None.
    """
    if proposal_id is None:
        return
    proposal = _lock_proposal(user, proposal_id)
    proposed_contact_ids = {row["contact_id"] for row in proposal.recipients if row["contact_id"]}
    proposed = (proposal.action, proposal.amount_minor, proposal.currency, proposed_contact_ids)
    if proposed != (
        action,
        amount_minor,
        currency,
        {str(contact_id) for contact_id in contact_ids},
    ):
        raise ProposalMismatchError
    _check_details(proposal, details or {})
    _close_proposal(proposal, ProposalState.CONFIRMED)


def check_proposal_details(
    *, user: User, proposal_id: UUID | None, details: Mapping[str, object]
) -> None:
    """After `confirm_proposal`, check `details` that are known only under a later lock."""
    if proposal_id is not None:
        _check_details(get_object_or_404(user.proposals, id=proposal_id), details)


def _check_details(proposal: Proposal, details: Mapping[str, object]) -> None:
    if any(str(proposal.details.get(key)) != str(value) for key, value in details.items()):
        raise ProposalMismatchError


def _lock_proposal(user: User, proposal_id: UUID) -> Proposal:
    return get_object_or_404(user.proposals.select_for_update(no_key=True), id=proposal_id)


def _close_proposal(proposal: Proposal, state: ProposalState) -> None:
    if proposal.current_state != ProposalState.PROPOSED:
        raise RefusalError(
            "proposal_closed",
            f"This proposal is already {proposal.current_state}.",
            status=HTTPStatus.CONFLICT,
        )
    proposal.state = state
    proposal.save(update_fields=["state"])
