"""Decide whether a command starts a new draft or changes the current one, and apply it."""

from dataclasses import fields, replace

from dito.assistant.dialogue.state import DialogueState, Draft, SlotName
from dito.assistant.language.commands import ACTIONS_WITHOUT_RECIPIENT, Command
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
    has_person = slots.people or (state.draft and state.draft.slots.people)
    if command.has_pronoun() and state.last_person and not has_person:
        slots = replace(slots, people=(state.last_person,))
    if _is_direction_in_doubt(command, state):
        return Draft(None, _merge_slots(None, EMPTY_SLOTS, slots, command, DialogueState()))
    if state.draft and _continues_draft(command, state.draft, state):
        action = _check_direction(_select_action(command, state.draft), command)
        return Draft(action, _merge_slots(action, state.draft.slots, slots, command, state))
    if command.intent is None:
        is_bare_payment = command.has_only_values() and slots.amount and slots.people
        return Draft(None, slots) if is_bare_payment else None
    action = _check_direction(command.intent.action, command)
    return Draft(action, _merge_slots(action, EMPTY_SLOTS, slots, command, DialogueState()))


def _check_direction(action: Action | None, command: Command) -> Action | None:
    """Return None, which asks for the direction, if the wording contradicts `action`."""
    return None if command.contradicts(action) and len(command.slots.people) < 2 else action


def _is_direction_in_doubt(command: Command, state: DialogueState) -> bool:
    """After "Who should I ask?", "send 50 to Ana" may be the answer or a change of mind."""
    draft = state.draft
    if draft is None or draft.action is not Action.REQUEST or state.proposal_id is not None:
        return False
    intent = command.intent
    if intent is None or intent.action is not Action.SEND or command.is_retraction():
        return False
    return command.describes_outgoing_payment() or (
        intent.is_explicit and command.states_whole_payment()
    )


def _continues_draft(command: Command, draft: Draft, state: DialogueState) -> bool:
    is_proposed = state.proposal_id is not None
    if command.intent is None:
        return _is_follow_up(command, draft, is_proposed=is_proposed)
    action, new, old = command.intent.action, command.slots, draft.slots
    if action is Action.EXCHANGE and not command.intent.is_explicit and not is_proposed:
        return True
    if action in SAVINGS_ACTIONS and draft.action in PERSON_ACTIONS:
        # In "take it out of my savings", savings is where the payment should come from.
        is_about_payment = command.refers_back() or command.has_only_values() or bool(old.people)
        return action is Action.SAVINGS_OUT and is_about_payment and not is_proposed
    if action in PERSON_ACTIONS and draft.action in PERSON_ACTIONS:
        return _continues_payment(command, draft, is_proposed=is_proposed)
    is_restart = bool(new.amount and old.amount) and not command.refers_back()
    return action is draft.action and not is_restart


def _is_follow_up(command: Command, draft: Draft, *, is_proposed: bool) -> bool:
    """Values without a verb answer a question, but change a Proposal only if they clearly do."""
    if command.slots == EMPTY_SLOTS or command.is_off_topic():
        return False
    if command.slots.people and draft.action in ACTIONS_WITHOUT_RECIPIENT:
        return False
    return (
        not is_proposed
        or command.has_only_values()
        or command.refers_back()
        or (draft.action is Action.SPLIT and (command.adds_people() or command.removes_people()))
    )


def _continues_payment(command: Command, draft: Draft, *, is_proposed: bool) -> bool:
    new, old = command.slots, draft.slots
    has_other_person = bool(new.people and old.people) and not _is_same_person(new, old)
    is_explicit = command.intent is not None and command.intent.is_explicit
    if command.states_whole_payment() and has_other_person and is_explicit:
        return False
    if command.is_correction() or draft.action is None:
        return True
    is_partial_reference = command.refers_back() and not command.is_complete()
    if _select_action(command, draft) is not draft.action:
        return is_partial_reference
    return not is_proposed or is_partial_reference or (new != EMPTY_SLOTS and not new.people)


def _is_same_person(new: Slots, old: Slots) -> bool:
    return bool(set(new.people[0].candidate_ids) & set(old.people[0].candidate_ids))


def _select_action(command: Command, draft: Draft) -> Action | None:
    intent = command.intent
    if intent is None or intent.action in SAVINGS_ACTIONS - {draft.action}:
        return draft.action
    if draft.action is None:
        return intent.action
    if not intent.is_explicit or (
        intent.action is Action.SEND and draft.action is Action.RECURRING
    ):
        return draft.action
    # A request is also "sent", so only a whole new payment or "instead" reverses its direction.
    is_partial_send = intent.action is Action.SEND and not command.states_whole_payment()
    if is_partial_send and not command.is_retraction():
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
