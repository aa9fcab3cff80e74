"""Turn a draft into an instruction, or raise the first question that stands in the way."""

from collections.abc import Callable
from dataclasses import replace

from dito.assistant.dialogue import money, references, schedules
from dito.assistant.dialogue.money import SUPPORTED_CURRENCIES
from dito.assistant.dialogue.state import (
    ClarificationNeededError,
    Draft,
    Instruction,
    Link,
    Option,
    SlotName,
    Wallet,
)
from dito.assistant.dialogue.wording import (
    create_currency_options,
    format_currency_name,
    join_words,
)
from dito.assistant.language.entities import FundingSource
from dito.assistant.language.intents import Action
from dito.assistant.language.names import NamedRecord
from dito.assistant.language.slots import Slots
from dito.core.serializers import MAX_NOTE_LENGTH

SUGGESTED_CONTACT_COUNT = 4
SAVINGS_CURRENCY = "USD"
PIX_CURRENCY = "BRL"


def resolve_draft(draft: Draft, wallet: Wallet) -> Instruction:
    if draft.action is None:
        raise ClarificationNeededError(
            SlotName.ACTION,
            "Should I send that or request it?",
            options=(Option("Send", "send it"), Option("Request", "request it")),
        )
    slots = draft.slots
    return replace(
        RESOLVERS[draft.action](draft.action, slots, wallet),
        note=slots.note.text[:MAX_NOTE_LENGTH] if slots.note else "",
    )


def _resolve_recipient(slots: Slots, wallet: Wallet, *, question: str) -> NamedRecord:
    contacts = wallet.parsing.contacts
    if len(slots.people) == 1:
        return references.resolve_person(slots.people[0], contacts)
    if not slots.people:
        records = list(contacts.records.values())[:SUGGESTED_CONTACT_COUNT]
        raise ClarificationNeededError(
            SlotName.RECIPIENT,
            question,
            options=references.create_contact_options(records, contacts),
            link=None if records else Link("Add a contact", "/contacts/new"),
        )
    names = [wallet.get_name(person) for person in slots.people[: references.MAX_OPTION_COUNT]]
    raise ClarificationNeededError(
        SlotName.RECIPIENT,
        f"You named {join_words(names)}, and I prepare one payment at a time. Who is this one for?",
        options=tuple(
            Option(name, person.text) for name, person in zip(names, slots.people, strict=False)
        ),
    )


def _resolve_send(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    if not slots.people and slots.funding == FundingSource("savings"):
        raise ClarificationNeededError(
            SlotName.RECIPIENT, "Who should get it?", options=(_create_savings_option(slots),)
        )
    recipient = _resolve_recipient(slots, wallet, question="Who should get it?")
    value = money.resolve_value(slots.amount, question=f"How much should {recipient.name} get?")
    currency = money.resolve_currency(slots.currency or slots.source_currency, wallet)
    instruction = Instruction(
        Action.SEND,
        currency,
        money.convert_to_minor(value, currency),
        recipients=(recipient,),
        names_external_funding=slots.funding is not None and slots.funding.kind != "wallet",
    )
    today = wallet.parsing.today
    if schedules.is_repeating(slots) or (
        action is Action.RECURRING and slots.is_deferred is not False
    ):
        if slots.source_currency and slots.source_currency.code != currency:
            raise ClarificationNeededError(
                SlotName.SOURCE_CURRENCY,
                "A recurring transfer is paid in the currency that arrives. "
                f"Pay it from your {format_currency_name(currency)}?",
                options=create_currency_options([currency]),
            )
        schedule = schedules.resolve_schedule(slots, today=today)
        return replace(instruction, action=Action.RECURRING, schedule=schedule)
    schedules.require_immediate(slots, today=today, can_repeat=True)
    source = money.resolve_source_currency(slots.source_currency, wallet, currency=currency)
    return replace(instruction, source_currency=source)


def _create_savings_option(slots: Slots) -> Option:
    amount = slots.amount.value if slots.amount and slots.amount.value else "money"
    return Option("My own balance", f"take {amount} out of savings")


def _resolve_request(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    payer = _resolve_recipient(slots, wallet, question="Who should I ask?")
    value = money.resolve_value(slots.amount, question=f"How much should I ask {payer.name} for?")
    currency = money.resolve_currency(slots.currency, wallet)
    schedules.require_immediate(slots, today=wallet.parsing.today)
    return Instruction(action, currency, money.convert_to_minor(value, currency), (payer,))


def _resolve_split(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    contacts, tabs = wallet.parsing.contacts, wallet.parsing.tabs
    tab = references.resolve_tab(slots.tab, tabs) if slots.tab else None
    people = tuple(
        dict.fromkeys(references.resolve_person(item, contacts) for item in slots.people)
    )
    if not tab and not people:
        records = list(contacts.records.values())[:SUGGESTED_CONTACT_COUNT]
        tab_options = [Option(item.name, f"the {item.name} tab") for item in tabs.records.values()]
        options = (*tab_options[:2], *references.create_contact_options(records, contacts))
        raise ClarificationNeededError(SlotName.RECIPIENT, "Who shares it?", options=options)
    if not tab and slots.party_size and slots.party_size.count != len(people) + 1:
        text = f"That’s {len(people) + 1} people with you, not {slots.party_size.count}. "
        raise ClarificationNeededError(SlotName.RECIPIENT, f"{text}Who shares it? Name everyone.")
    if slots.is_user_included is False and people:
        raise ClarificationNeededError(
            SlotName.ACTION,
            "A split here includes your own share. Is that right?",
            options=(Option("Yes, include me", "including me"),),
            link=Link("Choose the shares myself", "/add-expense"),
        )
    value = money.resolve_value(slots.amount, question="How much was it in total?")
    if tab and slots.currency is None:
        currency = wallet.tab_currencies[tab.id]
    else:
        currency = money.resolve_currency(slots.currency, wallet)
    if schedules.is_repeating(slots):
        schedules.require_immediate(slots, today=wallet.parsing.today)
    return Instruction(action, currency, money.convert_to_minor(value, currency), people, tab=tab)


def _resolve_settlement(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    """The amount, and the tab unless the user names one, follow from the user's debts."""
    contacts, tabs = wallet.parsing.contacts, wallet.parsing.tabs
    people = tuple(references.resolve_person(person, contacts) for person in slots.people)
    tab = references.resolve_tab(slots.tab, tabs) if slots.tab or slots.amount else None
    schedules.require_immediate(slots, today=wallet.parsing.today)
    currency = wallet.tab_currencies[tab.id] if tab else wallet.display_currency
    instruction = Instruction(action, currency, recipients=people, tab=tab)
    if slots.amount:
        value = money.resolve_value(slots.amount, question="How much?")
        currency = money.resolve_currency(slots.currency, wallet) if slots.currency else currency
        amount_minor = money.convert_to_minor(value, currency)
        instruction = replace(instruction, currency=currency, amount_minor=amount_minor)
    if slots.source_currency:
        source = money.resolve_source_currency(slots.source_currency, wallet, currency=currency)
        instruction = replace(instruction, source_currency=source)
    return instruction


def _resolve_exchange(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    target = slots.target_currency and money.resolve_named_currency(
        slots.target_currency, replace(wallet, balances_minor={}), SlotName.TARGET_CURRENCY
    )
    held = [code for code in wallet.balances_minor if code != target]
    if slots.source_currency:
        source = money.resolve_named_currency(
            slots.source_currency, wallet, SlotName.SOURCE_CURRENCY
        )
    elif len(held) == 1:
        source = held[0]
    else:
        options = create_currency_options(held or [c for c in SUPPORTED_CURRENCIES if c != target])
        text = "Which currency do you want to pay with?"
        raise ClarificationNeededError(SlotName.SOURCE_CURRENCY, text, options=options)
    if not target or target == source:
        options = create_currency_options(code for code in SUPPORTED_CURRENCIES if code != source)
        text = f"Which currency do you want for your {format_currency_name(source)}?"
        raise ClarificationNeededError(SlotName.TARGET_CURRENCY, text, options=options)
    currency = target if slots.is_buying else source
    question = f"How many {format_currency_name(currency)}?"
    amount_minor = money.convert_to_minor(
        money.resolve_value(slots.amount, question=question), currency
    )
    schedules.require_immediate(slots, today=wallet.parsing.today)
    return Instruction(
        action, currency, amount_minor, source_currency=source, target_currency=target
    )


def _resolve_pix(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    if slots.pix_target is None:
        text = "What’s the Pix key? You can also paste a Pix code."
        raise ClarificationNeededError(SlotName.PIX_KEY, text, link=Link("Scan a code", "/pix"))
    amount_minor = 0
    if slots.amount or not slots.pix_target.is_payload:
        value = money.resolve_value(slots.amount, question="How many reais?")
        money.require_currency(slots.currency, expected=PIX_CURRENCY, reason="Pix pays in reais.")
        amount_minor = money.convert_to_minor(value, PIX_CURRENCY)
    schedules.require_immediate(slots, today=wallet.parsing.today)
    return Instruction(action, PIX_CURRENCY, amount_minor, pix_target=slots.pix_target)


def _resolve_savings(action: Action, slots: Slots, wallet: Wallet) -> Instruction:
    direction = "into" if action is Action.SAVINGS_IN else "out of"
    value = money.resolve_value(slots.amount, question=f"How much should go {direction} savings?")
    currency = slots.currency or slots.source_currency or slots.target_currency
    money.require_currency(currency, expected=SAVINGS_CURRENCY, reason="Savings is in US dollars.")
    schedules.require_immediate(slots, today=wallet.parsing.today)
    return Instruction(action, SAVINGS_CURRENCY, money.convert_to_minor(value, SAVINGS_CURRENCY))


RESOLVERS: dict[Action, Callable[[Action, Slots, Wallet], Instruction]] = {
    Action.SEND: _resolve_send,
    Action.RECURRING: _resolve_send,
    Action.REQUEST: _resolve_request,
    Action.SPLIT: _resolve_split,
    Action.SETTLE: _resolve_settlement,
    Action.EXCHANGE: _resolve_exchange,
    Action.PIX: _resolve_pix,
    Action.SAVINGS_IN: _resolve_savings,
    Action.SAVINGS_OUT: _resolve_savings,
}
