"""The values that the tagging stages find in a message."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from typing import Literal
from uuid import UUID

from dito.assistant.language.utterance import Entity


@dataclass(frozen=True)
class Currency(Entity):
    """An ISO 4217 code, which the wallet may not support."""

    tag = "<currency>"
    code: str
    # True for "$", "dollars" and "bucks", which also name CAD and AUD.
    is_generic: bool = False


AmountProblem = Literal["ambiguous_separator", "other_currency", "unclear"]


@dataclass(frozen=True)
class Amount(Entity):
    """A value in major units. With a `problem`, `candidates` holds the possible readings."""

    tag = "<amount>"
    value: Decimal | None
    currency: Currency | None = None
    problem: AmountProblem | None = None
    candidates: tuple[Decimal, ...] = ()


@dataclass(frozen=True)
class Quantity(Entity):
    """A number that counts something other than money, as in "2 pizzas"."""

    tag = "<quantity>"
    count: int | None


@dataclass(frozen=True)
class Mention(Entity):
    """A name as typed, and the records that it could refer to."""

    text: str
    candidate_ids: tuple[UUID, ...] = ()
    # False for a near miss, which the user must confirm even with one candidate.
    is_exact: bool = False

    def get_resolved_id(self) -> UUID | None:
        return self.candidate_ids[0] if self.is_exact and len(self.candidate_ids) == 1 else None


@dataclass(frozen=True)
class Person(Mention):
    tag = "<person>"


@dataclass(frozen=True)
class TabName(Mention):
    tag = "<tab>"


@dataclass(frozen=True)
class DateRange:
    """Both ends are inclusive."""

    start: date
    end: date


@dataclass(frozen=True)
class DateReference(Entity):
    """A date expression: "Friday" is the last one in a question and the next in a schedule."""

    tag = "<date>"
    past: DateRange
    future: DateRange


@dataclass(frozen=True)
class UnreadDate(Entity):
    """A start or an end that names no date the parser knows, as in "until Easter"."""

    tag = "<unread_date>"


@dataclass(frozen=True)
class Frequency(Entity):
    tag = "<frequency>"
    unit: Literal["weekly", "monthly", "unsupported", "unclear"]
    first_date: date | None = None


@dataclass(frozen=True)
class Duration(Entity):
    tag = "<duration>"
    count: int
    unit: Literal["week", "month", "year", "payment"]


@dataclass(frozen=True)
class PartySize(Entity):
    tag = "<party>"
    count: int


@dataclass(frozen=True)
class Note(Entity):
    tag = "<note>"
    text: str


@dataclass(frozen=True)
class PixTarget(Entity):
    tag = "<pix>"
    value: str
    is_payload: bool = False


@dataclass(frozen=True)
class FundingSource(Entity):
    """A phrase such as "from my visa". Payments always come from a wallet balance."""

    tag = "<funding>"
    kind: Literal["wallet", "savings", "external", "unspecified"]
