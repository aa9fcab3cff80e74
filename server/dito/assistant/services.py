from dataclasses import replace
from datetime import datetime, timedelta
from uuid import UUID

import msgspec
from django.db import transaction
from django.http import Http404
from django.utils import timezone

from dito.accounts.models import User
from dito.accounts.selectors import lock_open_account
from dito.assistant.models import ChatMessage, MessageRole
from dito.assistant.responses import Response, prepare_response
from dito.assistant.selectors import get_dialogue_state
from dito.core.idempotency import derive_action_id, make_idempotent
from dito.proposals.models import Proposal
from dito.proposals.services import cancel_open_proposal, create_proposal

TIMESTAMP_RESOLUTION = timedelta(microseconds=1)


def reply_to_message(*, user: User, idempotency_key: UUID, text: str) -> ChatMessage:
    """Store `text` and the assistant's reply, and return the reply."""
    previous_state = get_dialogue_state(user=user)
    # This can look up a Pix key with the provider, so it runs outside the transaction.
    response = prepare_response(user=user, text=text, state=previous_state)

    @make_idempotent(ChatMessage)
    def store_messages(*, user: User, idempotency_key: UUID, text: str) -> ChatMessage:
        _lock_conversation(user)
        proposal = None
        if response.terms is not None:
            proposal = create_proposal(user=user, **response.terms.build_proposal_fields())
        elif previous_state.proposal_id and response.state.proposal_id is None:
            cancel_open_proposal(user=user)
        reply_id = derive_action_id(user_id=user.id, idempotency_key=idempotency_key)
        return _create_messages(user, text, reply_id, response, proposal)

    try:
        return store_messages(user=user, idempotency_key=idempotency_key, text=text)
    except ChatMessage.DoesNotExist as error:
        raise Http404("the conversation was cleared after this key was used") from error


@transaction.atomic
def clear_conversation(*, user: User) -> None:
    _lock_conversation(user)
    cancel_open_proposal(user=user)
    user.chat_messages.all().delete()


def _lock_conversation(user: User) -> None:
    """Order concurrent messages, so that at most one Proposal is open."""
    lock_open_account(user)


def _get_next_timestamp(user: User) -> datetime:
    """Keep the history in order even if two servers' clocks differ."""
    messages = user.chat_messages.order_by("-created_at")
    latest = messages.values_list("created_at", flat=True).first()
    return max(timezone.now(), latest + TIMESTAMP_RESOLUTION) if latest else timezone.now()


def _create_messages(
    user: User, text: str, reply_id: UUID, response: Response, proposal: Proposal | None
) -> ChatMessage:
    created_at = _get_next_timestamp(user)
    state = replace(response.state, proposal_id=proposal.id) if proposal else response.state
    reply = response.reply
    messages = [
        ChatMessage(user=user, role=MessageRole.USER, text=text, created_at=created_at),
        ChatMessage(
            id=reply_id,
            user=user,
            role=MessageRole.ASSISTANT,
            text=reply.text,
            kind=reply.kind,
            topic=reply.topic,
            options=msgspec.to_builtins(reply.options),
            rows=msgspec.to_builtins(reply.rows),
            link=msgspec.to_builtins(reply.link),
            proposal=proposal,
            dialogue_state=msgspec.to_builtins(state),
            created_at=created_at + TIMESTAMP_RESOLUTION,
        ),
    ]
    return ChatMessage.objects.bulk_create(messages)[-1]
