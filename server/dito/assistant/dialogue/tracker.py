"""Interpret one message in the context of the conversation."""

from dataclasses import dataclass, replace

from dito.assistant.dialogue import replies
from dito.assistant.dialogue.drafts import SAVINGS_ACTIONS, apply_command
from dito.assistant.dialogue.options import substitute_answer
from dito.assistant.dialogue.questions import continue_question, resolve_question
from dito.assistant.dialogue.references import MAX_OPTION_COUNT
from dito.assistant.dialogue.resolution import resolve_draft
from dito.assistant.dialogue.state import (
    ClarificationNeededError,
    DialogueState,
    Draft,
    Instruction,
    Reply,
    ReplyKind,
    SlotName,
    Wallet,
)
from dito.assistant.dialogue.wording import create_option
from dito.assistant.language.commands import Command
from dito.assistant.language.conversation import Signal
from dito.assistant.language.entities import Person
from dito.assistant.language.intents import Action
from dito.assistant.language.parser import ParsedMessage, parse_message
from dito.assistant.language.questions import Question, extract_question


@dataclass(frozen=True)
class Turn:
    """`state.proposal_id` is None if the message replaced or cancelled the open Proposal."""

    outcome: Instruction | Question | Reply
    state: DialogueState


def interpret_message(text: str, *, state: DialogueState, wallet: Wallet) -> Turn:
    is_pix_expected = state.draft is not None and state.draft.action is Action.PIX
    context = replace(wallet.parsing, is_pix_expected=is_pix_expected)
    message = substitute_answer(parse_message(text, context), state=state, context=context)
    if message.signal is not None:
        return _handle_signal(message.signal, state, wallet)
    if message.screen is not None and not _has_complete_command(message):
        return Turn(replies.create_navigation_reply(message.screen), state)
    if not _is_question(message) and (turn := _handle_commands(message, state, wallet)):
        return turn
    if message.has_negated_command and message.topic is None:
        return _cancel(state, fallback=replies.NOTHING_PREPARED)
    return _handle_question(message, state, wallet)


def _has_complete_command(message: ParsedMessage) -> bool:
    return any(
        command.intent
        and (command.slots.amount or command.slots.pix_target)
        and command.intent.action is not Action.EXCHANGE
        and (
            command.slots.people
            or command.slots.tab
            or command.slots.pix_target
            or command.intent.action in SAVINGS_ACTIONS
        )
        for command in message.commands
    )


def _is_question(message: ParsedMessage) -> bool:
    """A question outranks a command that is only implied or has no values."""
    if message.topic is None or not message.is_inquiry:
        return False
    return not any(
        command.intent
        and (command.slots.amount or command.slots.people or command.slots.tab)
        and (command.intent.is_explicit or (command.slots.amount and command.slots.people))
        for command in message.commands
    )


def _handle_signal(signal: Signal, state: DialogueState, wallet: Wallet) -> Turn:
    if signal is Signal.GREETING:
        return Turn(replies.GREETING, state)
    if signal is Signal.THANKS:
        return Turn(replies.THANKS, state)
    if signal is Signal.AFFIRM:
        if state.draft and state.proposal_id is None:
            return _resolve(state.draft, state, wallet)
        reply = replies.CONFIRM_ON_CARD if state.proposal_id else replies.NOTHING_TO_CONFIRM
        return Turn(reply, state)
    if signal is Signal.DENY and state.draft and state.pending_slot is SlotName.RECIPIENT:
        people = tuple(item for item in state.draft.slots.people if item.get_resolved_id())
        if people != state.draft.slots.people and state.draft.action is not Action.SPLIT:
            slots = replace(state.draft.slots, people=())
            return _resolve(replace(state.draft, slots=slots), state, wallet)
    is_cancellation = signal is Signal.CANCEL
    return _cancel(
        state, fallback=replies.NOTHING_TO_CANCEL if is_cancellation else replies.NOTHING_PREPARED
    )


def _cancel(state: DialogueState, *, fallback: Reply) -> Turn:
    has_pending_work = state.draft is not None or bool(state.queued_commands)
    return Turn(replies.CANCELLED if has_pending_work else fallback, DialogueState())


def _handle_commands(message: ParsedMessage, state: DialogueState, wallet: Wallet) -> Turn | None:
    commands = message.commands
    if not commands:
        return None
    if any(not command.is_correction() for command in commands[1:]):
        return _ask_which_command(commands, state)
    current, draft = state, None
    for command in commands:
        draft = apply_command(command, current) or draft
        if draft is not None:
            current = DialogueState(draft=draft, pending_slot=current.pending_slot)
    if draft is None:
        return None
    if draft.action in SAVINGS_ACTIONS and any(item.names_other_account() for item in commands):
        return Turn(replies.OTHER_ACCOUNT, state)
    if draft.action is Action.SPLIT and any(item.is_unequal_split() for item in commands):
        return Turn(replies.UNEQUAL_SPLIT, DialogueState())
    queued = tuple(item for item in state.queued_commands if item.text != message.words.source)
    return _resolve(draft, replace(state, queued_commands=queued), wallet)


def _ask_which_command(commands: list[Command], state: DialogueState) -> Turn | None:
    if state.draft is None and all(command.intent is None for command in commands):
        return None
    options = tuple(create_option(command.text) for command in commands[:MAX_OPTION_COUNT])
    reply = Reply(
        ReplyKind.CLARIFICATION,
        f"That's {len(commands)} payments, and I prepare one at a time. Which comes first?",
        options=options,
        pending_slot=SlotName.ACTION,
    )
    return Turn(
        reply,
        DialogueState(pending_slot=SlotName.ACTION, options=options, queued_commands=options),
    )


def _resolve(draft: Draft, state: DialogueState, wallet: Wallet) -> Turn:
    people = draft.slots.people
    next_state = DialogueState(
        draft=draft,
        queued_commands=state.queued_commands,
        last_person=people[0] if len(people) == 1 else None,
    )
    try:
        return Turn(resolve_draft(draft, wallet), next_state)
    except ClarificationNeededError as error:
        reply = error.reply
        return Turn(
            reply, replace(next_state, pending_slot=reply.pending_slot, options=reply.options)
        )


def _handle_question(message: ParsedMessage, state: DialogueState, wallet: Wallet) -> Turn:
    today = wallet.parsing.today
    question = (
        extract_question(message.words, message.topic, today=today)
        if message.topic
        else continue_question(message, state.last_question, today=today)
    )
    if question is not None:
        if question.person is None and message.has_pronoun:
            question = replace(question, person=state.last_person)
        try:
            resolve_question(question, wallet)
        except ClarificationNeededError as error:
            reply = error.reply
            pending = DialogueState(
                pending_slot=reply.pending_slot, options=reply.options, last_question=question
            )
            return Turn(reply, pending)
        return Turn(question, replace(state, last_question=question, last_person=question.person))
    if state.draft is not None and state.proposal_id is None:
        return _resolve(state.draft, state, wallet)
    mentions_payment = message.has_report and message.words.get_entity(Person) is not None
    return Turn(replies.NOT_AN_INSTRUCTION if mentions_payment else replies.UNSUPPORTED, state)
