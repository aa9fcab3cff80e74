"""Turns what a member typed into an expense's converted amount and shares. Nothing is written."""

from collections.abc import Sequence
from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from dito.core.errors import RefusalError
from dito.core.money import format_money
from dito.fx.conversion import CurrencyPair, CurrencyRate
from dito.fx.selectors import get_currency_pair
from dito.payments.limits import check_transaction_limit
from dito.tabs.calculations import calculate_shares
from dito.tabs.models import Share, SplitMode, TabEntry
from dito.tabs.state import TabState


@dataclass(frozen=True)
class ShareInput:
    member_id: UUID
    weight: int = 1
    amount_minor: int = 0


@dataclass(frozen=True)
class SplitInput:
    """Exact amounts are in `currency`. Without `shares`, every current member takes part."""

    amount_minor: int
    currency: str
    split_mode: str = SplitMode.EQUAL
    shares: Sequence[ShareInput] | None = None


@dataclass(frozen=True)
class Split:
    source: SplitInput
    tab_amount_minor: int
    rate: Decimal | None
    # Unsaved, in joining order.
    shares: list[Share]
    # What an exact split has left to assign, in the expense's currency; negative when over.
    unassigned_minor: int


def calculate_split(state: TabState, source: SplitInput, edited: TabEntry | None = None) -> Split:
    """Convert, then split. An edit of `edited` in the same currency keeps its rate."""
    rate = _get_rate(source.currency, state.tab.currency, edited)
    tab_amount_minor = _convert_amount(source, state.tab.currency, rate)
    weights = _get_weights(state, source)
    is_exact = source.split_mode == SplitMode.EXACT
    unassigned_minor = source.amount_minor - sum(weights.values()) if is_exact else 0
    shares = []
    if weights and unassigned_minor == 0:
        amounts = calculate_shares(total_minor=tab_amount_minor, weights=list(weights.values()))
        shares = [
            Share(member_id=member_id, weight=weight, amount_minor=amount_minor)
            for (member_id, weight), amount_minor in zip(weights.items(), amounts, strict=True)
        ]
    return Split(source, tab_amount_minor, rate, shares, unassigned_minor)


def check_split(split: Split) -> None:
    check_transaction_limit(amount_minor=split.source.amount_minor, currency=split.source.currency)
    if split.tab_amount_minor == 0:
        raise RefusalError("amount_too_small", "That amount is too small to split.")
    if split.unassigned_minor:
        difference = format_money(abs(split.unassigned_minor), split.source.currency)
        problem = "is left to assign" if split.unassigned_minor > 0 else "too much is assigned"
        raise RefusalError("split_mismatch", f"{difference} {problem}.", field="shares")
    if not split.shares:
        raise RefusalError("no_participants", "Choose at least one person.", field="shares")


def _get_rate(currency: str, tab_currency: str, edited: TabEntry | None) -> Decimal | None:
    if currency == tab_currency:
        return None
    if edited and edited.currency == currency:
        return edited.rate
    return get_currency_pair(from_currency=currency, to_currency=tab_currency).rate


def _convert_amount(source: SplitInput, tab_currency: str, rate: Decimal | None) -> int:
    if rate is None:
        return source.amount_minor
    pair = CurrencyPair(
        CurrencyRate(source.currency, Decimal(1), fee_bps=0),
        CurrencyRate(tab_currency, rate, fee_bps=0),
    )
    return pair.convert_to_nearest(source.amount_minor)


def _get_weights(state: TabState, source: SplitInput) -> dict[UUID, int]:
    """Return the non-zero weights by member id, in joining order."""
    shares = source.shares
    if shares is None:
        shares = [ShareInput(member.id) for member in state.active_members]
    weights = {
        share.member_id: _get_weight(share, source.split_mode)
        for share in sorted(shares, key=lambda share: state.get_member(share.member_id).index)
    }
    return {member_id: weight for member_id, weight in weights.items() if weight}


def _get_weight(share: ShareInput, split_mode: str) -> int:
    if split_mode == SplitMode.EXACT:
        return share.amount_minor
    return share.weight if split_mode == SplitMode.SHARES else 1


def describe_split(split: Split) -> str:
    """Return the mode and the members of `split`, in the form that a Proposal binds."""
    return " ".join([split.source.split_mode, *(str(share.member_id) for share in split.shares)])
