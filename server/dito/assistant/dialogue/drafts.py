"""Decide whether a command starts a new draft or changes the current one, and apply it."""

from dataclasses import fields, replace

from dito.assistant.dialogue.state import DialogueState, Draft, SlotName
from dito.assistant.language.commands import Command
from dito.assistant.language.currencies import DOLLAR_CODES
from dito.assistant.language.entities import Currency, Person
from dito.assistant.language.intents import Action
from dito.assistant.language.slots import Slots

PERSON_ACTIONS = {Action.SEND, Action.REQUEST, Action.RECURRING, Action.SPLIT, Action.PIX, None}
SAVINGS_ACTIONS = {Action.SAVINGS_IN, Action.SAVINGS_OUT}
EMPTY_SLOTS = Slots()


def apply_command(command: Command, state: DialogueState) -> Draft | None:
    """Return the draft after `command`, or None if the command is not about a money action."""
    slots = command.slots
    if (
        command.has_pronoun()
        and not slots.people
        and state.last_person
        and not (state.draft and state.draft.slots.people)
    ):
        slots = replace(slots, people=(state.last_person,))
    if state.draft and _continues_draft(command, state.draft, state):
        action = _check_direction(_select_action(command, state.draft), command)
        return Draft(action, _merge_slots(action, state.draft.slots, slots, command, state))
    if command.intent is None:
        is_bare_payment = command.has_only_values() and slots.amount and slots.people
        return Draft(None, slots) if is_bare_payment else None
    action = _check_direction(command.intent.action, command)
    return Draft(action, _merge_slots(action, EMPTY_SLOTS, slots, command, DialogueState()))


def _check_direction(action: Action | None, command: Command) -> Action | None:
    """Return None, which asks for the direction, for a send that is "from" its recipient."""
    is_contradictory = command.has_reversed_direction() and len(command.slots.people) == 1
    return None if action is Action.SEND and is_contradictory else action


def _continues_draft(command: Command, draft: Draft, state: DialogueState) -> bool:
    new, old = command.slots, draft.slots
    if command.intent is None:
        if new == EMPTY_SLOTS or command.is_off_topic():
            return False
        is_amendment = command.has_only_values() or command.refers_back() or command.adds_people()
        return state.proposal_id is None or is_amendment or command.removes_people()

    action = command.intent.action
    is_complete = bool(new.amount and (new.people or new.tab or new.pix_target))
    if action in SAVINGS_ACTIONS and draft.action in PERSON_ACTIONS:
        # In "take it out of my savings", savings is where the payment should come from.
        return (
            action is Action.SAVINGS_OUT
            and state.proposal_id is None
            and (command.refers_back() or bool(old.people))
        )
    if action not in PERSON_ACTIONS or draft.action not in PERSON_ACTIONS:
        is_same_kind = action is draft.action or not command.intent.is_explicit
        is_restart = is_complete or (new.amount and old.amount and not command.refers_back())
        return is_same_kind and not is_restart
    if command.is_correction() or draft.action is None:
        return True
    if _select_action(command, draft) is not draft.action:
        return command.refers_back() and not is_complete
    has_other_person = bool(new.people and old.people) and not _is_same_person(new, old)
    if state.proposal_id is None:
        return not (is_complete and has_other_person)
    return (command.refers_back() and not is_complete) or (new != EMPTY_SLOTS and not new.people)


def _is_same_person(new: Slots, old: Slots) -> bool:
    return bool(set(new.people[0].candidate_ids) & set(old.people[0].candidate_ids))


def _select_action(command: Command, draft: Draft) -> Action | None:
    intent, slots = command.intent, command.slots
    if intent is None or intent.action in SAVINGS_ACTIONS - {draft.action}:
        return draft.action
    if draft.action is None:
        return intent.action
    if not intent.is_explicit or (
        intent.action is Action.SEND and draft.action is Action.RECURRING
    ):
        return draft.action
    # A request is also "sent", so only a whole new payment or "instead" reverses its direction.
    is_partial_send = intent.action is Action.SEND and not (slots.amount and slots.people)
    if is_partial_send and not command.is_correction():
        return draft.action
    return intent.action


def _merge_slots(
    action: Action | None, old: Slots, new: Slots, command: Command, state: DialogueState
) -> Slots:
    if action is Action.EXCHANGE:
        new = _assign_exchange_sides(old, new, state.pending_slot)
    else:
        new = _assign_payment_currency(new, state.pending_slot)
    changes = {
        field.name: getattr(new, field.name)
        for field in fields(Slots)
        if getattr(new, field.name) not in (None, ())
    }
    merged = replace(old, **changes)
    if new.is_deferred is False and not new.frequency and not new.start_date:
        merged = replace(merged, frequency=None, start_date=None, end_date=None, duration=None)
    if new.frequency and new.frequency.first_date and not new.start_date:
        merged = replace(merged, start_date=None)
    if new.end_date or new.duration:
        merged = replace(merged, end_date=new.end_date, duration=new.duration)
    if new.people:
        merged = replace(merged, people=_merge_people(action, old.people, new.people, command))
    if action is Action.SPLIT and old is not EMPTY_SLOTS and new.people and not new.party_size:
        merged = replace(merged, party_size=None)
    return merged


def _assign_payment_currency(slots: Slots, pending_slot: SlotName | None) -> Slots:
    if pending_slot is SlotName.SOURCE_CURRENCY and not slots.amount:
        return replace(
            slots, currency=None, source_currency=slots.source_currency or slots.currency
        )
    target, currency = slots.target_currency, slots.currency
    if target and currency and not _can_name(currency, target):
        # "50 dollars in euros" names what the user pays, not what the recipient gets.
        return replace(
            slots,
            amount=slots.amount and replace(slots.amount, value=None, problem="other_currency"),
            currency=target,
            source_currency=currency,
            target_currency=None,
        )
    return replace(slots, currency=target or currency, target_currency=None)


def _can_name(name: Currency, currency: Currency) -> bool:
    return name.code == currency.code or (name.is_generic and currency.code in DOLLAR_CODES)


def _assign_exchange_sides(old: Slots, new: Slots, pending_slot: SlotName | None) -> Slots:
    """Give a currency that has no preposition its side of the exchange."""
    currency = new.currency
    new = replace(new, currency=None)
    if currency is None:
        return new
    if new.amount is None:
        is_source = pending_slot is SlotName.SOURCE_CURRENCY or new.target_currency is not None
    elif new.is_buying or new.source_currency or new.target_currency:
        is_source = not new.is_buying and not _has_other_code(new.source_currency, currency)
    else:
        is_source = _has_code(old.source_currency, currency) or not (
            _has_code(old.target_currency, currency) or old.is_buying
        )
    is_buying = not is_source if new.amount else None
    if is_source:
        return replace(new, source_currency=currency, is_buying=is_buying)
    return replace(new, target_currency=currency, is_buying=is_buying)


def _has_code(side: Currency | None, currency: Currency) -> bool:
    return side is not None and side.code == currency.code


def _has_other_code(side: Currency | None, currency: Currency) -> bool:
    return side is not None and side.code != currency.code


def _merge_people(
    action: Action | None, old: tuple[Person, ...], new: tuple[Person, ...], command: Command
) -> tuple[Person, ...]:
    if action is Action.SPLIT and command.removes_people():
        removed_ids = {contact_id for person in new for contact_id in person.candidate_ids}
        return tuple(person for person in old if person.get_resolved_id() not in removed_ids)
    unresolved = next((person for person in old if person.get_resolved_id() is None), None)
    if unresolved and len(new) == 1:
        answer = _narrow_candidates(unresolved, new[0])
        if action is Action.SPLIT:
            return tuple(answer if person is unresolved else person for person in old)
        return (answer,)
    return old + new if action is Action.SPLIT and command.adds_people() else new


def _narrow_candidates(question: Person, answer: Person) -> Person:
    """Read "Silva" as the Silva among the Alexes that were offered."""
    common_ids = tuple(item for item in answer.candidate_ids if item in question.candidate_ids)
    return replace(answer, candidate_ids=common_ids) if common_ids else answer
