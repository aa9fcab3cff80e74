"""The figures of Review and of the expense form. A preview changes no tab and moves no money."""

from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple
from uuid import UUID

from dito.accounts.models import User
from dito.contacts.selectors import Person
from dito.core.errors import RefusalError
from dito.fx.models import Quote
from dito.payments.limits import check_transaction_limit
from dito.payments.previews import Preview, find_refusal, preview_debit
from dito.payments.pricing import Price, quote_price
from dito.tabs.calculations import calculate_shares
from dito.tabs.plans import PaymentInput, check_payments_supported, get_payee, plan_own_payments
from dito.tabs.selectors import find_unnamed_tab, get_entry, get_invitees
from dito.tabs.splits import SplitInput, calculate_split, check_split
from dito.tabs.state import get_tab_state


class SharePreview(NamedTuple):
    member_id: UUID | None
    name: str
    is_self: bool
    amount_minor: int


class PaymentPreview(NamedTuple):
    member_id: UUID
    recipient: Person
    price: Price


@dataclass(frozen=True, kw_only=True)
class SplitPreview(Preview):
    tab_currency: str
    tab_amount_minor: int
    shares: list[SharePreview]
    tab_rate: Decimal | None = None
    unassigned_minor: int = 0


@dataclass(frozen=True, kw_only=True)
class SettlementPreview(Preview):
    payments: list[PaymentPreview]


def preview_expense(
    *, user: User, tab_id: UUID, split_input: SplitInput, expense_id: UUID | None = None
) -> SplitPreview:
    """Preview a new expense, or an edit of `expense_id`."""
    state = get_tab_state(user=user, tab_id=tab_id)
    edited = get_entry(member=state.actor, entry_id=expense_id) if expense_id else None
    split = calculate_split(state, split_input, edited)
    return SplitPreview(
        price=Price(split_input.amount_minor, split_input.currency),
        refusal=find_refusal(lambda: check_split(split)),
        tab_currency=state.tab.currency,
        tab_amount_minor=split.tab_amount_minor,
        tab_rate=split.rate,
        unassigned_minor=split.unassigned_minor,
        shares=[
            SharePreview(
                member_id=share.member_id,
                name=state.get_name(state.members[share.member_id]),
                is_self=share.member_id == state.actor.id,
                amount_minor=share.amount_minor,
            )
            for share in split.shares
        ],
    )


def preview_contact_split(
    *, user: User, contact_ids: list[UUID], amount_minor: int, currency: str
) -> SplitPreview:
    """Preview an equal split, paid by the user, between the user and `contact_ids`."""
    contacts = get_invitees(user=user, contact_ids=contact_ids)
    if tab := find_unnamed_tab(user=user, contacts=contacts, currency=currency):
        split_input = SplitInput(amount_minor, currency)
        return preview_expense(user=user, tab_id=tab.id, split_input=split_input)
    names = [user.display_name, *(contact.name for contact in contacts)]
    amounts = calculate_shares(total_minor=amount_minor, weights=[1] * len(names))
    return SplitPreview(
        price=Price(amount_minor, currency),
        refusal=find_refusal(
            lambda: check_transaction_limit(amount_minor=amount_minor, currency=currency)
        ),
        tab_currency=currency,
        tab_amount_minor=amount_minor,
        shares=[
            SharePreview(None, name, is_self=index == 0, amount_minor=amounts[index])
            for index, name in enumerate(names)
        ],
    )


def preview_settlement(
    *,
    user: User,
    tab_id: UUID,
    source_currency: str | None = None,
    payments: list[PaymentInput] | None = None,
) -> SettlementPreview:
    """Preview `payments`, by default the user's debts in the plan. Each gets its own quote."""
    state = get_tab_state(user=user, tab_id=tab_id)
    payments = payments or plan_own_payments(state)
    if not payments:
        refusal = RefusalError("nothing_to_settle", "You don’t owe anyone on Dito in this tab.")
        return SettlementPreview(Price(0, state.tab.currency), refusal=refusal, payments=[])
    payment_previews = [
        PaymentPreview(
            member_id=payment.member_id,
            recipient=get_payee(state, payment.member_id),
            price=quote_price(
                user=user,
                amount_minor=payment.amount_minor,
                currency=state.tab.currency,
                source_currency=source_currency,
            ),
        )
        for payment in payments
    ]
    preview = preview_debit(
        user=user,
        price=combine_prices([payment.price for payment in payment_previews]),
        recipient=payment_previews[0].recipient if len(payments) == 1 else None,
        refusal=find_refusal(lambda: check_payments_supported(state, state.actor.id, payments)),
    )
    return SettlementPreview(**vars(preview), payments=payment_previews)


def combine_prices(prices: list[Price]) -> Price:
    """Return the sum of `prices`. Its unsaved quote has the id and expiry of the first one."""
    if len({price.source_currency for price in prices}) > 1:
        raise RefusalError("quote_mismatch", "Pay everyone from the same currency.")
    amount_minor = sum(price.amount_minor for price in prices)
    first_quote = prices[0].quote
    if first_quote is None:
        return Price(amount_minor, prices[0].currency)
    return Price.from_quote(
        Quote(
            id=first_quote.id,
            expires_at=first_quote.expires_at,
            rate=first_quote.rate,
            from_currency=first_quote.from_currency,
            to_currency=first_quote.to_currency,
            from_amount_minor=sum(price.source_amount_minor for price in prices),
            to_amount_minor=amount_minor,
            fee_minor=sum(price.fee_minor for price in prices),
        )
    )
