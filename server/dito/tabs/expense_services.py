"""Expenses and disputes. Any current member may change an expense; the history names them."""

from collections import Counter
from http import HTTPStatus
from typing import Any
from uuid import UUID

from django.http import Http404

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.money import format_money
from dito.proposals.models import ProposalAction
from dito.proposals.services import check_proposal_details, confirm_proposal
from dito.tabs.history import build_share_changes, build_snapshot, notify_members, record_event
from dito.tabs.models import EntryKind, EventKind, Share, TabEntry
from dito.tabs.nets import calculate_net_effects, replace_net_effects
from dito.tabs.selectors import find_unnamed_tab, get_entry, list_shares
from dito.tabs.services import lock_invitees, open_tab
from dito.tabs.splits import Split, SplitInput, calculate_split, check_split, describe_split
from dito.tabs.state import TabState, lock_tab_state

NOTIFICATION_TITLES = {
    EventKind.ENTRY_ADDED: "{actor} added {entry}",
    EventKind.ENTRY_EDITED: "{actor} edited {entry}",
    EventKind.ENTRY_DELETED: "{actor} deleted {entry}",
    EventKind.ENTRY_RESTORED: "{actor} restored {entry}",
    EventKind.SHARE_DISPUTED: "{actor} disputed their share of {entry}",
    EventKind.DISPUTE_WITHDRAWN: "{actor} accepted their share of {entry}",
}


@make_idempotent(TabEntry)
def create_expense(
    *,
    user: User,
    idempotency_key: UUID,
    tab_id: UUID,
    payer_id: UUID,
    description: str,
    split_input: SplitInput,
    expected_tab_amount_minor: int | None = None,
    proposal_id: UUID | None = None,
) -> TabEntry:
    """With `expected_tab_amount_minor`, refuse a conversion that differs from the preview."""
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.SPLIT,
        amount_minor=split_input.amount_minor,
        currency=split_input.currency,
        details={"tab_id": tab_id, "payer_id": payer_id},
    )
    state = lock_tab_state(user=user, tab_id=tab_id)
    split = calculate_split(state, split_input)
    check_proposal_details(
        user=user, proposal_id=proposal_id, details={"split": describe_split(split)}
    )
    if expected_tab_amount_minor not in (None, split.tab_amount_minor):
        raise RefusalError(
            "rate_changed", "The exchange rate changed. Try again.", status=HTTPStatus.CONFLICT
        )
    return _add_expense(state, payer_id, description, split)


@make_idempotent(TabEntry)
def split_with_contacts(
    *,
    user: User,
    idempotency_key: UUID,
    contact_ids: list[UUID],
    amount_minor: int,
    currency: str,
    description: str,
    proposal_id: UUID | None = None,
) -> TabEntry:
    """Add an equal expense, paid by the user, to the unnamed tab of exactly these people."""
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.SPLIT,
        amount_minor=amount_minor,
        currency=currency,
        contact_ids=contact_ids,
    )
    contacts = lock_invitees(user=user, contact_ids=contact_ids)
    if tab := find_unnamed_tab(user=user, contacts=contacts, currency=currency):
        state = lock_tab_state(user=user, tab_id=tab.id)
    else:
        state = open_tab(user=user, currency=currency, contacts=contacts)
    split = calculate_split(state, SplitInput(amount_minor, currency))
    return _add_expense(state, state.actor.id, description, split)


@make_idempotent(TabEntry)
def update_expense(
    *,
    user: User,
    idempotency_key: UUID,
    tab_id: UUID,
    expense_id: UUID,
    version: int,
    payer_id: UUID,
    description: str,
    split_input: SplitInput,
) -> TabEntry:
    """Replace the expense that the user saw at `version`. A new payer or split ends disputes."""
    state = lock_tab_state(user=user, tab_id=tab_id)
    expense = _get_current_expense(state, expense_id)
    if version != expense.version:
        raise RefusalError(
            "expense_changed",
            "Someone changed this expense while you were editing it. Open it again.",
            status=HTTPStatus.CONFLICT,
        )
    is_payer_changed = payer_id != expense.payer_id
    if is_payer_changed:
        _check_current_member(state, expense.payer_id)
        _check_current_member(state, payer_id)
    split = calculate_split(state, split_input, expense)
    old_shares = list_shares(expense)
    old_effects = calculate_net_effects(expense, old_shares)
    before = build_snapshot(expense)
    share_changes = build_share_changes(old_shares, split.shares)
    if not is_payer_changed and not share_changes:
        disputing_ids = {share.member_id for share in old_shares if share.is_disputed}
        for share in split.shares:
            share.is_disputed = share.member_id in disputing_ids

    state.tab.spent_minor -= expense.tab_amount_minor
    expense.shares.all().delete()
    expense.version += 1
    _save_expense(state, expense, payer_id, description, split)
    if share_changes or before != build_snapshot(expense):
        details = {"before": before, "share_changes": share_changes}
        _apply_change(state, EventKind.ENTRY_EDITED, expense, old_effects, **details)
    return expense


@make_idempotent(TabEntry)
def set_entry_deleted(
    *, user: User, idempotency_key: UUID, tab_id: UUID, entry_id: UUID, is_deleted: bool
) -> TabEntry:
    """Delete an expense or a cash repayment, or restore an expense."""
    state = lock_tab_state(user=user, tab_id=tab_id)
    entry = get_entry(member=state.actor, entry_id=entry_id)
    is_expense = entry.kind == EntryKind.EXPENSE
    if not (state.can_delete(entry) if is_deleted else is_expense):
        raise RefusalError("entry_not_changeable", "You can’t change this repayment.")
    if entry.is_deleted == is_deleted:
        return entry
    old_effects = calculate_net_effects(entry, list_shares(entry))
    entry.is_deleted = is_deleted
    entry.version += 1
    entry.save()
    if is_expense:
        state.tab.spent_minor += -entry.tab_amount_minor if is_deleted else entry.tab_amount_minor
    kind = EventKind.ENTRY_DELETED if is_deleted else EventKind.ENTRY_RESTORED
    _apply_change(state, kind, entry, old_effects)
    return entry


@make_idempotent(TabEntry)
def set_share_disputed(
    *,
    user: User,
    idempotency_key: UUID,
    tab_id: UUID,
    expense_id: UUID,
    is_disputed: bool,
    reason: str = "",
) -> TabEntry:
    """Return the user's share to the payer, or take it back."""
    state = lock_tab_state(user=user, tab_id=tab_id)
    expense = _get_current_expense(state, expense_id)
    shares = list_shares(expense)
    own_share = next((share for share in shares if share.member_id == state.actor.id), None)
    if own_share is None or expense.payer_id == state.actor.id:
        raise RefusalError("nothing_to_dispute", "You don’t owe anything for this expense.")
    if own_share.is_disputed == is_disputed:
        return expense
    old_effects = calculate_net_effects(expense, shares)
    own_share.is_disputed = is_disputed
    own_share.save()
    expense.disputed_minor = _sum_disputed_shares(shares)
    expense.version += 1
    expense.save()
    kind = EventKind.SHARE_DISPUTED if is_disputed else EventKind.DISPUTE_WITHDRAWN
    _apply_change(state, kind, expense, old_effects, text=reason)
    return expense


def _add_expense(state: TabState, payer_id: UUID, description: str, split: Split) -> TabEntry:
    _check_current_member(state, payer_id)
    expense = TabEntry(tab=state.tab, kind=EntryKind.EXPENSE)
    _save_expense(state, expense, payer_id, description, split)
    _apply_change(state, EventKind.ENTRY_ADDED, expense, old_effects=Counter())
    return expense


def _save_expense(
    state: TabState, expense: TabEntry, payer_id: UUID, description: str, split: Split
) -> None:
    check_split(split)
    expense.payer_id = payer_id
    expense.description = description
    expense.amount_minor = split.source.amount_minor
    expense.currency = split.source.currency
    expense.split_mode = split.source.split_mode
    expense.tab_amount_minor = split.tab_amount_minor
    expense.rate = split.rate
    expense.disputed_minor = _sum_disputed_shares(split.shares)
    expense.save()
    for share in split.shares:
        share.entry = expense
    Share.objects.bulk_create(split.shares)
    state.tab.spent_minor += split.tab_amount_minor


def _apply_change(
    state: TabState, kind: EventKind, entry: TabEntry, old_effects: Counter[UUID], **details: Any
) -> None:
    """Bring the nets in line with the saved `entry`, record the event and notify those involved."""
    new_effects = calculate_net_effects(entry, list_shares(entry))
    replace_net_effects(state, before=old_effects, after=new_effects)
    record_event(state, kind, entry=entry, after=build_snapshot(entry), **details)
    label = f"“{entry.description}”" if entry.kind == EntryKind.EXPENSE else "a repayment"
    title = NOTIFICATION_TITLES[kind].format(
        actor=state.actor.name,
        entry=f"{label} ({format_money(entry.amount_minor, entry.currency)})",
    )
    notify_members(state, [*old_effects, *new_effects], title=title, entry=entry)


def _get_current_expense(state: TabState, expense_id: UUID) -> TabEntry:
    expense = get_entry(member=state.actor, entry_id=expense_id)
    if expense.kind != EntryKind.EXPENSE:
        raise Http404
    if expense.is_deleted:
        raise RefusalError(
            "expense_deleted", "This expense was deleted.", status=HTTPStatus.CONFLICT
        )
    return expense


def _check_current_member(state: TabState, member_id: UUID) -> None:
    member = state.get_member(member_id)
    if member.has_left:
        raise RefusalError("member_has_left", f"{state.get_name(member)} has left the tab.")


def _sum_disputed_shares(shares: list[Share]) -> int:
    return sum(share.amount_minor for share in shares if share.is_disputed)
