"""Interpret one message in the context of the conversation."""

from dataclasses import dataclass, replace

from dito.assistant.dialogue import replies
from dito.assistant.dialogue.drafts import SAVINGS_ACTIONS, apply_command
from dito.assistant.dialogue.options import substitute_answer
from dito.assistant.dialogue.questions import check_question_names, continue_question
from dito.assistant.dialogue.references import MAX_OPTION_COUNT
from dito.assistant.dialogue.resolution import resolve_draft
from dito.assistant.dialogue.state import (
    ClarificationNeededError,
    DialogueState,
    Draft,
    Instruction,
    Navigation,
    Reply,
    SlotName,
    Wallet,
)
from dito.assistant.dialogue.wording import create_option
from dito.assistant.language.commands import Command
from dito.assistant.language.conversation import OWN_REQUEST_CHANGE, STOP_TRANSFER, Screen, Signal
from dito.assistant.language.entities import Amount, Person
from dito.assistant.language.intents import Action
from dito.assistant.language.normalize import count_tokens
from dito.assistant.language.parser import ParsedMessage, parse_message
from dito.assistant.language.questions import Question, extract_question
from dito.assistant.language.topics import Topic

# Parsing time grows with the square of the length.
MAX_TOKEN_COUNT = 120


@dataclass(frozen=True)
class Turn:
    """`state.proposal_id` is None if the message replaced or cancelled the open Proposal."""

    outcome: Instruction | Question | Navigation | Reply
    state: DialogueState


def interpret_message(text: str, *, state: DialogueState, wallet: Wallet) -> Turn:
    if count_tokens(text) > MAX_TOKEN_COUNT:
        return Turn(replies.TOO_LONG, state)
    is_pix_expected = state.draft is not None and state.draft.action is Action.PIX
    context = replace(wallet.parsing, is_pix_expected=is_pix_expected)
    message = substitute_answer(parse_message(text, context), state=state, context=context)
    if message.signal is not None:
        return _handle_signal(message, state, wallet)
    if state.draft is None and message.words.contains(STOP_TRANSFER):
        return Turn(_create_navigation(message, Screen.RECURRING), state)
    if message.screen is not None and _is_navigation(message):
        return Turn(_create_navigation(message, message.screen), state)
    if not _is_question(message) and (turn := _handle_commands(message, state, wallet)):
        return turn
    if message.has_negated_command and message.topic is None:
        return _cancel_draft(state, fallback=replies.NOTHING_PREPARED)
    return _handle_question(message, state, wallet)


def _create_navigation(message: ParsedMessage, screen: Screen) -> Navigation:
    words = message.words
    person = words.get_entity(Person)
    return Navigation(
        screen,
        contact_id=person.get_resolved_id() if person else None,
        amount=words.get_entity(Amount),
        direction="outgoing" if words.contains(OWN_REQUEST_CHANGE) else "incoming",
    )


def _is_navigation(message: ParsedMessage) -> bool:
    """A complete command outranks a screen's name, but never duplicates an existing request."""
    return message.screen is Screen.REQUESTS or not any(
        command.is_complete() for command in message.commands
    )


def _is_question(message: ParsedMessage) -> bool:
    """A question outranks a command that is only implied or has no values."""
    if message.topic is Topic.EXCHANGE_RATE:
        intents = [
            item.intent for item in message.commands if item.intent and item.intent.is_explicit
        ]
        if message.has_question and all(intent.action is Action.EXCHANGE for intent in intents):
            return True
        return not intents and not any(command.is_correction() for command in message.commands)
    if message.topic is None or not message.is_inquiry:
        return False
    return not any(
        command.is_complete()
        or (command.intent and command.intent.is_explicit and command.has_values())
        for command in message.commands
    )


def _handle_signal(message: ParsedMessage, state: DialogueState, wallet: Wallet) -> Turn:
    signal, draft = message.signal, state.draft
    if signal is Signal.GREETING:
        return Turn(replies.GREETING, state)
    if signal is Signal.THANKS:
        return Turn(replies.THANKS, state)
    if signal is Signal.AFFIRM and state.proposal_id:
        return Turn(replies.CONFIRM_ON_CARD, state)
    if signal is Signal.AFFIRM:
        return (
            _resolve_turn(draft, state, wallet)
            if draft
            else Turn(replies.NOTHING_TO_CONFIRM, state)
        )
    is_recipient_denied = signal is Signal.DENY and state.pending_slot is SlotName.RECIPIENT
    if is_recipient_denied and draft and draft.slots.people:
        return _resolve_turn(replace(draft, slots=replace(draft.slots, people=())), state, wallet)
    is_bare_cancellation = signal is Signal.CANCEL and not message.words.get_entity(Person)
    fallback = replies.NOTHING_TO_CANCEL if is_bare_cancellation else replies.NOTHING_PREPARED
    return _cancel_draft(state, fallback=fallback)


def _cancel_draft(state: DialogueState, *, fallback: Reply) -> Turn:
    has_pending_work = state.draft is not None or bool(state.queued_commands)
    return Turn(replies.CANCELLED if has_pending_work else fallback, DialogueState())


def _handle_commands(message: ParsedMessage, state: DialogueState, wallet: Wallet) -> Turn | None:
    commands = message.commands
    if not all(command.amends_previous() for command in commands[1:]):
        return _ask_which_command(commands, state)
    draft = _apply_commands(message, state)
    if draft is None:
        return None
    if draft.action in SAVINGS_ACTIONS and any(item.names_other_account() for item in commands):
        return Turn(replies.OTHER_ACCOUNT, state)
    if draft.action is Action.SPLIT and any(item.is_unequal_split() for item in commands):
        return Turn(replies.UNEQUAL_SPLIT, DialogueState())
    queued = list(state.queued_commands)
    if chosen := next((item for item in queued if item.text == message.words.source), None):
        queued.remove(chosen)
    turn = _resolve_turn(draft, replace(state, queued_commands=tuple(queued)), wallet)
    is_answer = state.draft is not None and state.proposal_id is None
    if isinstance(turn.outcome, Instruction) and not is_answer and commands[0].is_uncertain():
        return _ask_question(replies.create_confirmation_reply(turn.outcome), turn.state)
    return turn


def _apply_commands(message: ParsedMessage, state: DialogueState) -> Draft | None:
    """Apply a command and the corrections that follow it in the same message."""
    people = message.words.get_entities(Person)
    if people:
        state = replace(state, last_person=people[0] if len(people) == 1 else None)
    draft = None
    for command in message.commands:
        if draft := apply_command(command, state) or draft:
            state = DialogueState(draft=draft)
    return draft


def _ask_which_command(commands: list[Command], state: DialogueState) -> Turn | None:
    if state.draft is None and all(command.intent is None for command in commands):
        return None
    options = tuple(create_option(command.text) for command in commands[:MAX_OPTION_COUNT])
    reply = replies.create_order_reply(len(commands), options)
    return _ask_question(reply, DialogueState(queued_commands=options))


def _ask_question(reply: Reply, state: DialogueState) -> Turn:
    return Turn(reply, replace(state, pending_slot=reply.pending_slot, options=reply.options))


def _resolve_turn(draft: Draft, state: DialogueState, wallet: Wallet) -> Turn:
    people = draft.slots.people
    next_state = DialogueState(
        draft=draft,
        queued_commands=state.queued_commands,
        last_person=people[0] if len(people) == 1 else None,
    )
    try:
        return Turn(resolve_draft(draft, wallet), next_state)
    except ClarificationNeededError as error:
        return _ask_question(error.reply, next_state)


def _handle_question(message: ParsedMessage, state: DialogueState, wallet: Wallet) -> Turn:
    today = wallet.parsing.today
    if message.topic:
        question = extract_question(message.words, message.topic, today=today)
    elif follow_up := continue_question(message, state.last_question, today=today):
        question = follow_up
    else:
        return _handle_unsupported(message, state, wallet)
    if question.person is None and message.has_pronoun:
        question = replace(question, person=state.last_person)
    try:
        check_question_names(question, wallet)
    except ClarificationNeededError as error:
        return _ask_question(error.reply, DialogueState(last_question=question))
    return Turn(question, replace(state, last_question=question, last_person=question.person))


def _handle_unsupported(message: ParsedMessage, state: DialogueState, wallet: Wallet) -> Turn:
    if state.draft is not None and state.proposal_id is None:
        turn = _resolve_turn(state.draft, state, wallet)
        # Repeat the pending question. Only an answer to it can complete the draft.
        if isinstance(turn.outcome, Reply):
            return turn
    if state.proposal_id is not None:
        return Turn(replies.PROPOSAL_UNCHANGED, state)
    is_report = message.has_report and message.words.get_entity(Person) is not None
    return Turn(replies.NOT_AN_INSTRUCTION if is_report else replies.UNSUPPORTED, DialogueState())
