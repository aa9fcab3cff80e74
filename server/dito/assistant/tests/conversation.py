"""Runs the dialogue stages without a database. The test sentences are model-labelled."""

from dataclasses import replace
from datetime import date
from uuid import uuid4

from dito.assistant.dialogue.state import DialogueState, Instruction, Wallet
from dito.assistant.dialogue.tracker import interpret_message
from dito.assistant.language.names import NamedRecord, NameIndex
from dito.assistant.language.parser import ParsingContext

MONDAY = date(2027, 1, 11)
CONTACT_NAMES = ("Alex Silva", "Maria", "Sam", "Ana", "Mom", "Will", "June Carter", "José Núñez")
TAB_CURRENCIES = {"Rio trip": "BRL", "Flat 4B": "GBP"}


def create_wallet(*, contacts=CONTACT_NAMES, currencies=("USD",), **conventions):
    contact_records = [
        NamedRecord(uuid4(), name, handle=f"{name.split()[0].lower()}{index or ''}")
        for index, name in enumerate(contacts)
    ]
    tabs = [NamedRecord(uuid4(), name) for name in TAB_CURRENCIES]
    return Wallet(
        ParsingContext(MONDAY, NameIndex(contact_records), NameIndex(tabs), **conventions),
        balances_minor=dict.fromkeys(currencies, 1000_00),
        tab_currencies={tab.id: TAB_CURRENCIES[tab.name] for tab in tabs},
    )


def run_turns(*texts, **wallet_options):
    """Return the last turn. An instruction counts as an open Proposal for the next one."""
    wallet, state = create_wallet(**wallet_options), DialogueState()
    for text in texts:
        turn = interpret_message(text, state=state, wallet=wallet)
        is_proposal = isinstance(turn.outcome, Instruction)
        state = replace(turn.state, proposal_id=uuid4()) if is_proposal else turn.state
    return turn


def interpret(*texts, **wallet_options):
    return run_turns(*texts, **wallet_options).outcome


def describe(outcome):
    """Return an instruction as "send 5000 USD Sam", and any other outcome unchanged."""
    if not isinstance(outcome, Instruction):
        return outcome
    names = [record.name for record in (*outcome.recipients, outcome.tab) if record]
    return f"{outcome.action} {outcome.amount_minor} {outcome.currency} {', '.join(names)}".strip()


def get_labels(reply):
    return [option.label for option in reply.options]
