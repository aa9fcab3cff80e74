"""The values that pass between the dialogue stages, and the state kept between messages."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Literal
from uuid import UUID

from dito.assistant.language.conversation import Screen
from dito.assistant.language.entities import Amount, Person, PixTarget
from dito.assistant.language.intents import Action
from dito.assistant.language.names import NamedRecord
from dito.assistant.language.parser import ParsingContext
from dito.assistant.language.questions import Question
from dito.assistant.language.slots import Slots
from dito.assistant.language.topics import Topic
from dito.core.money import format_money


class ReplyKind(StrEnum):
    PROPOSAL = "proposal"
    CLARIFICATION = "clarification"
    ANSWER = "answer"
    UNSUPPORTED = "unsupported"


class SlotName(StrEnum):
    ACTION = "action"
    RECIPIENT = "recipient"
    AMOUNT = "amount"
    CURRENCY = "currency"
    SOURCE_CURRENCY = "source_currency"
    TARGET_CURRENCY = "target_currency"
    TAB = "tab"
    PIX_KEY = "pix_key"
    SCHEDULE = "schedule"


@dataclass(frozen=True)
class Option:
    """A chip. A tap sends `text` as the user's next message."""

    label: str
    text: str


@dataclass(frozen=True)
class Link:
    label: str
    path: str


@dataclass(frozen=True)
class AmountRow:
    label: str
    amount_minor: int
    currency: str
    detail: str = ""
    link: str | None = None


@dataclass(frozen=True)
class Reply:
    kind: ReplyKind
    text: str
    topic: Topic | None = None
    options: tuple[Option, ...] = ()
    rows: tuple[AmountRow, ...] = ()
    link: Link | None = None
    pending_slot: SlotName | None = None


@dataclass(frozen=True)
class Draft:
    """A money action as far as the user has described it. `action` is None for "Ana 50"."""

    action: Action | None
    slots: Slots


@dataclass(frozen=True)
class DialogueState:
    draft: Draft | None = None
    # Set while the draft's Proposal is open.
    proposal_id: UUID | None = None
    pending_slot: SlotName | None = None
    options: tuple[Option, ...] = ()
    # Payments from the same message that have not been prepared yet.
    queued_commands: tuple[Option, ...] = ()
    last_person: Person | None = None
    last_question: Question | None = None


@dataclass(frozen=True)
class Wallet:
    """What the dialogue knows about the user."""

    parsing: ParsingContext
    display_currency: str = "USD"
    # Non-zero balances only.
    balances_minor: Mapping[str, int] = field(default_factory=dict)
    tab_currencies: Mapping[UUID, str] = field(default_factory=dict)

    def get_name(self, person: Person) -> str:
        """Return the contact's saved name, or the name as typed if it is not a contact's."""
        contact_id = person.get_resolved_id()
        contact = self.parsing.contacts.records.get(contact_id) if contact_id else None
        return contact.name if contact else person.text


@dataclass(frozen=True)
class Schedule:
    frequency: Literal["weekly", "monthly"]
    start_date: date
    end_date: date | None


@dataclass(frozen=True)
class Instruction:
    """A fully resolved money action, ready to be previewed."""

    action: Action
    currency: str
    # Zero where the action supplies it: a settlement, or a Pix code that has an amount.
    amount_minor: int = 0
    recipients: tuple[NamedRecord, ...] = ()
    source_currency: str = ""
    target_currency: str = ""
    tab: NamedRecord | None = None
    pix_target: PixTarget | None = None
    schedule: Schedule | None = None
    note: str = ""
    # True if the user named a card or bank account, which the wallet does not pay from.
    names_external_funding: bool = False

    def format_amount(self) -> str:
        return format_money(self.amount_minor, self.currency)


@dataclass(frozen=True)
class Navigation:
    """A task that belongs to another screen, with what the message said about it."""

    screen: Screen
    contact_id: UUID | None
    amount: Amount | None
    # Which way a money request goes.
    direction: Literal["incoming", "outgoing"]


class ClarificationNeededError(Exception):
    """Ends the resolution of a draft with the question to ask."""

    def __init__(
        self,
        slot: SlotName,
        text: str,
        *,
        options: tuple[Option, ...] = (),
        link: Link | None = None,
    ) -> None:
        super().__init__(text)
        self.reply = Reply(
            ReplyKind.CLARIFICATION, text, options=options, link=link, pending_slot=slot
        )


class LinkedRefusalError(Exception):
    """The assistant does not prepare this action. `link` leads to the screen that can."""

    def __init__(self, text: str, link: Link) -> None:
        super().__init__(text)
        self.reply = Reply(ReplyKind.UNSUPPORTED, text, link=link)
