"""Proposals to split an expense and to settle up."""

from dataclasses import replace

from dito.accounts.models import User
from dito.assistant.dialogue.money import resolve_source_currency
from dito.assistant.dialogue.references import MAX_OPTION_COUNT
from dito.assistant.dialogue.state import (
    ClarificationNeededError,
    Instruction,
    Link,
    LinkedRefusalError,
    Option,
    SlotName,
    Wallet,
)
from dito.assistant.dialogue.wording import format_count, join_words
from dito.assistant.proposals.terms import ProposalTerms
from dito.contacts.selectors import get_contact
from dito.core.money import format_money
from dito.tabs.models import DEFAULT_DESCRIPTION
from dito.tabs.plans import PaymentInput, describe_payments, plan_own_payments
from dito.tabs.previews import (
    SplitPreview,
    preview_contact_split,
    preview_expense,
    preview_settlement,
)
from dito.tabs.splits import SplitInput, calculate_split, describe_split
from dito.tabs.state import TabState, get_tab_state, list_unsettled_states


def prepare_split(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    instruction = replace(instruction, note=instruction.note or DEFAULT_DESCRIPTION)
    if instruction.tab is not None:
        return _prepare_tab_expense(
            user, instruction, get_tab_state(user=user, tab_id=instruction.tab.id)
        )
    preview = preview_contact_split(
        user=user,
        contact_ids=[contact.id for contact in instruction.recipients],
        amount_minor=instruction.amount_minor,
        currency=instruction.currency,
    )
    names = join_words(contact.name for contact in instruction.recipients)
    summary = (
        f"Ready to split {instruction.format_amount()} with {names}. {_describe_share(preview)}"
    )
    return ProposalTerms.from_preview(instruction, preview, summary=summary)


def prepare_settlement(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    state = _select_tab(user, instruction)
    tab, payments = state.tab, _list_payments(user, instruction, state)
    if not payments:
        raise _create_nothing_owed_error(instruction, state)
    total_minor = sum(payment.amount_minor for payment in payments)
    names = [state.get_name(state.members[payment.member_id]) for payment in payments]
    is_whole_debt = (instruction.amount_minor, instruction.currency) == (total_minor, tab.currency)
    if len(payments) < len(plan_own_payments(state)) or (
        instruction.amount_minor and not is_whole_debt
    ):
        raise LinkedRefusalError(
            f"I can only settle all that you owe in {tab.name}. To pay part of it, open the tab.",
            Link(f"Open {tab.name}", f"/tabs/{tab.id}"),
        )
    source_currency = instruction.source_currency or resolve_source_currency(
        None, wallet, currency=tab.currency
    )
    preview = preview_settlement(user=user, tab_id=tab.id, source_currency=source_currency)
    amounts = [format_money(payment.amount_minor, tab.currency) for payment in payments]
    transfers = join_words(
        f"{amount} to {name}" for amount, name in zip(amounts, names, strict=True)
    )
    return ProposalTerms.from_preview(
        replace(instruction, amount_minor=total_minor, currency=tab.currency, recipients=()),
        preview,
        summary=f"Ready to settle up in {tab.name}: {transfers}.",
        other_recipient_names=names,
        tab_id=tab.id,
        tab_name=tab.name,
        payments=describe_payments(payments),
    )


def _prepare_tab_expense(user: User, instruction: Instruction, state: TabState) -> ProposalTerms:
    tab = state.tab
    other_user_ids = {member.user_id for member in state.active_members if member != state.actor}
    if instruction.recipients and _get_user_ids(user, instruction) != other_user_ids:
        raise LinkedRefusalError(
            f"I split between everyone in {tab.name}. To choose who shares it, use Add expense.",
            Link("Add expense", f"/add-expense?tabId={tab.id}"),
        )
    split_input = SplitInput(instruction.amount_minor, instruction.currency)
    preview = preview_expense(user=user, tab_id=tab.id, split_input=split_input)
    summary = (
        f"Ready to add {instruction.format_amount()} to {tab.name}, split equally between "
        f"{format_count(len(preview.shares), 'member')}. {_describe_share(preview)}"
    )
    return ProposalTerms.from_preview(
        replace(instruction, recipients=()),
        preview,
        summary=summary,
        other_recipient_names=[share.name for share in preview.shares if not share.is_self],
        tab_id=tab.id,
        tab_name=tab.name,
        payer_id=state.actor.id,
        split=describe_split(calculate_split(state, split_input)),
    )


def _describe_share(preview: SplitPreview) -> str:
    share_minor = sum(share.amount_minor for share in preview.shares if share.is_self)
    return f"You paid, and your share is {format_money(share_minor, preview.tab_currency)}."


def _get_user_ids(user: User, instruction: Instruction) -> set[object]:
    return {
        get_contact(user=user, contact_id=contact.id).counterparty_id
        for contact in instruction.recipients
    }


def _list_payments(user: User, instruction: Instruction, state: TabState) -> list[PaymentInput]:
    """Return the user's debts in the tab, to the named people if there are any."""
    user_ids = _get_user_ids(user, instruction)
    return [
        payment
        for payment in plan_own_payments(state)
        if not user_ids or state.members[payment.member_id].user_id in user_ids
    ]


def _select_tab(user: User, instruction: Instruction) -> TabState:
    """Without a named tab, use the only one in which the user owes."""
    if instruction.tab is not None:
        return get_tab_state(user=user, tab_id=instruction.tab.id)
    states = [
        state
        for state in list_unsettled_states(user=user)
        if state.actor.net_minor < 0 and _list_payments(user, instruction, state)
    ][:MAX_OPTION_COUNT]
    if len(states) > 1:
        options = tuple(Option(state.tab.name, state.tab.name) for state in states)
        raise ClarificationNeededError(SlotName.TAB, "Which tab?", options=options)
    if not states:
        text = f"You don’t owe {_describe_creditors(instruction)} in your tabs."
        raise LinkedRefusalError(text, Link("Open Tabs", "/tabs"))
    return states[0]


def _describe_creditors(instruction: Instruction) -> str:
    names = join_words((contact.name for contact in instruction.recipients), is_choice=True)
    return f"{names} anything" if names else "anyone on Dito"


def _create_nothing_owed_error(instruction: Instruction, state: TabState) -> LinkedRefusalError:
    tab, net_minor = state.tab, state.actor.net_minor
    text = f"You don’t owe {_describe_creditors(instruction)} in {tab.name}."
    if net_minor > 0:
        text += (
            f" You’re owed {format_money(net_minor, tab.currency)}, which you can request there."
        )
    return LinkedRefusalError(text, Link(f"Open {tab.name}", f"/tabs/{tab.id}"))
