"""Work out the response to a message. Nothing here stores the message or moves money."""

from dataclasses import dataclass, replace

from dito.accounts.models import User
from dito.assistant.answers.navigation import answer_navigation
from dito.assistant.answers.topics import answer_question
from dito.assistant.dialogue.state import (
    ClarificationNeededError,
    DialogueState,
    Instruction,
    Link,
    LinkedRefusalError,
    Navigation,
    Reply,
    ReplyKind,
    Wallet,
)
from dito.assistant.dialogue.tracker import interpret_message
from dito.assistant.language.questions import Question
from dito.assistant.proposals.actions import prepare_proposal
from dito.assistant.proposals.terms import ProposalTerms
from dito.assistant.selectors import get_wallet
from dito.core.errors import RefusalError

VERIFICATION_REQUIRED = Reply(
    ReplyKind.UNSUPPORTED,
    "I can prepare that once your identity is verified.",
    link=Link("Verify your identity", "/onboarding"),
)
REMEDIES = {
    "recipient_not_on_dito": Link("Invite them from Contacts", "/contacts"),
    "pix_setup_required": Link("Set up Pix", "/pix"),
    "pix_code_invalid": Link("Scan a code", "/pix"),
    "savings_ineligible": Link("Open Savings", "/savings"),
    "savings_terms_required": Link("Read the savings terms", "/savings"),
}


@dataclass(frozen=True)
class Response:
    reply: Reply
    state: DialogueState
    terms: ProposalTerms | None = None


def prepare_response(*, user: User, text: str, state: DialogueState) -> Response:
    wallet = get_wallet(user=user)
    turn = interpret_message(text, state=state, wallet=wallet)
    if turn.state.draft is not None and not user.is_verified:
        return Response(VERIFICATION_REQUIRED, DialogueState())
    try:
        if isinstance(turn.outcome, Question):
            reply = answer_question(user=user, question=turn.outcome, wallet=wallet)
            return Response(reply, turn.state)
        if isinstance(turn.outcome, Navigation):
            return Response(answer_navigation(user=user, navigation=turn.outcome), turn.state)
        if isinstance(turn.outcome, Instruction):
            return _propose_action(user, turn.outcome, turn.state, wallet)
    except ClarificationNeededError as error:
        reply = error.reply
        pending = replace(turn.state, pending_slot=reply.pending_slot, options=reply.options)
        return Response(reply, pending)
    except LinkedRefusalError as error:
        return Response(error.reply, DialogueState())
    except RefusalError as refusal:
        reply = Reply(ReplyKind.UNSUPPORTED, refusal.message, link=REMEDIES.get(refusal.code))
        is_question = isinstance(turn.outcome, Question)
        return Response(reply, turn.state if is_question else DialogueState())
    return Response(turn.outcome, turn.state)


def _propose_action(
    user: User, instruction: Instruction, state: DialogueState, wallet: Wallet
) -> Response:
    terms = prepare_proposal(user=user, instruction=instruction, wallet=wallet)
    sentences = [terms.summary]
    link = None
    if refusal := terms.refusal:
        sentences.append(refusal.message if refusal.message[-1] in ".?" else f"{refusal.message}.")
        add_funds_link = Link("Add funds", f"/add-funds?currency={terms.source_currency}")
        link = (REMEDIES | {"insufficient_balance": add_funds_link}).get(refusal.code)
    if state.queued_commands:
        sentences.append("Confirm this one first, then tap the next.")
    text = " ".join(sentences)
    reply = Reply(ReplyKind.PROPOSAL, text, options=state.queued_commands, link=link)
    return Response(reply, state, terms)
