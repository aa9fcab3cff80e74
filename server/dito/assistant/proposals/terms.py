from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal
from typing import Any, Self

import msgspec

from dito.assistant.dialogue.state import Instruction
from dito.core.errors import RefusalError
from dito.payments.previews import Preview

# Review shows these with their remedy. Any other refusal means that there is no Proposal.
REVIEWABLE_REFUSAL_CODES = {
    "insufficient_balance",
    "transaction_limit_exceeded",
    "daily_limit_exceeded",
    "insufficient_savings",
    "savings_terms_required",
    "pix_duplicate",
}


@dataclass(frozen=True)
class ProposalTerms:
    """What a Proposal shows and binds, and the sentence that introduces it."""

    summary: str
    action: str
    amount_minor: int
    currency: str
    recipients: list[dict[str, Any]]
    source_currency: str
    fee_minor: int
    total_minor: int
    rate: Decimal | None = None
    details: Mapping[str, object] = field(default_factory=dict)
    refusal: RefusalError | None = None

    @classmethod
    def from_preview(
        cls,
        instruction: Instruction,
        preview: Preview,
        *,
        summary: str,
        other_recipient_names: Sequence[str] = (),
        **details: object,
    ) -> Self:
        """`other_recipient_names` are shown but are not contacts: tab members and Pix payees."""
        if preview.refusal and preview.refusal.code not in REVIEWABLE_REFUSAL_CODES:
            raise preview.refusal
        price = preview.price
        return cls(
            summary=summary,
            action=instruction.action,
            amount_minor=instruction.amount_minor,
            currency=instruction.currency,
            recipients=[
                *({"contact_id": item.id, "name": item.name} for item in instruction.recipients),
                *({"contact_id": None, "name": name} for name in other_recipient_names),
            ],
            source_currency=price.source_currency,
            fee_minor=price.fee_minor,
            total_minor=price.total_minor,
            rate=price.rate,
            details={"note": instruction.note, **details},
            refusal=preview.refusal,
        )

    def build_proposal_fields(self) -> dict[str, Any]:
        return {
            "action": self.action,
            "amount_minor": self.amount_minor,
            "currency": self.currency,
            "recipients": msgspec.to_builtins(self.recipients),
            "source_currency": self.source_currency,
            "fee_minor": self.fee_minor,
            "total_minor": self.total_minor,
            "rate": self.rate,
            "details": msgspec.to_builtins(self.details),
        }
