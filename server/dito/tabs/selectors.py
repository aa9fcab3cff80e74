from collections import Counter
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Case, F, OuterRef, QuerySet, Subquery, When
from django.db.models.functions import Coalesce
from django.http import Http404
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.contacts.models import Contact
from dito.contacts.selectors import get_recipient, list_contacts
from dito.fx.selectors import get_total_value_minor
from dito.payments.models import MoneyRequest, ReferenceType, RequestStatus
from dito.tabs.models import Member, Share, Tab, TabEntry, TabEvent
from dito.tabs.state import TabState


class NetSummary(NamedTuple):
    currency: str
    owed_minor: int
    owing_minor: int
    net_minor: int


def list_tabs(*, user: User) -> QuerySet[Any]:
    """Return the user's tabs, each annotated with the user's `net_minor`."""
    tabs = Tab.objects.filter(members__user=user, members__has_left=False)
    return tabs.annotate(net_minor=F("members__net_minor"))


def list_unsettled_tabs(*, user: User) -> QuerySet[Any]:
    return list_tabs(user=user).exclude(net_minor=0)


def get_net_summary(*, user: User) -> NetSummary | None:
    """Return the user's nets valued in the display currency, or None if a rate is missing."""
    credits_by_currency: Counter[str] = Counter()
    debts_by_currency: Counter[str] = Counter()
    for currency, net_minor in list_unsettled_tabs(user=user).values_list("currency", "net_minor"):
        amounts = credits_by_currency if net_minor > 0 else debts_by_currency
        amounts[currency] += abs(net_minor)
    currency = user.display_currency
    owed_minor = get_total_value_minor(amounts=credits_by_currency, currency=currency)
    owing_minor = get_total_value_minor(amounts=debts_by_currency, currency=currency)
    if owed_minor is None or owing_minor is None:
        return None
    return NetSummary(currency, owed_minor, owing_minor, owed_minor - owing_minor)


def get_membership(*, user: User, tab_id: UUID) -> Member:
    return get_object_or_404(Member, user=user, tab_id=tab_id, has_left=False)


def list_entries(*, member: Member, include_deleted: bool = False) -> QuerySet[Any]:
    """Return the tab's entries, each annotated with its effect on the member as `net_minor`."""
    own_share = Share.objects.filter(entry=OuterRef("id"), member=member, is_disputed=False)
    credit = Case(When(payer=member, then=F("tab_amount_minor") - F("disputed_minor")))
    entries = TabEntry.objects.filter(tab_id=member.tab_id).annotate(
        net_minor=Coalesce(credit, 0) - Coalesce(Subquery(own_share.values("amount_minor")), 0)
    )
    return entries if include_deleted else entries.filter(is_deleted=False)


def get_entry(*, member: Member, entry_id: UUID) -> TabEntry:
    entry: TabEntry = get_object_or_404(
        list_entries(member=member, include_deleted=True), id=entry_id
    )
    return entry


def list_shares(entry: TabEntry) -> list[Share]:
    return list(entry.shares.order_by("member__index"))


def list_events(*, member: Member, entry_id: UUID | None = None) -> QuerySet[TabEvent]:
    events = TabEvent.objects.filter(tab_id=member.tab_id)
    return events.filter(entry_id=entry_id) if entry_id else events


def list_open_requests(state: TabState) -> QuerySet[MoneyRequest]:
    return MoneyRequest.objects.filter(
        reference_type=ReferenceType.TAB, reference_id=state.tab.id, status=RequestStatus.OPEN
    )


def get_invitees(*, user: User, contact_ids: list[UUID]) -> list[Contact]:
    """Return the contacts in the order given, once each. A closed account is refused."""
    contacts = list_contacts(user=user).in_bulk(contact_ids)
    if contacts.keys() != set(contact_ids):
        raise Http404
    for contact in contacts.values():
        if contact.counterparty is not None:
            get_recipient(contact)
    return [contacts[contact_id] for contact_id in dict.fromkeys(contact_ids)]


def find_unnamed_tab(*, user: User, contacts: list[Contact], currency: str) -> Tab | None:
    """Return the user's tab with a generated name whose members are exactly these people."""
    expected_ids = {user.id, *(contact.counterparty_id or contact.id for contact in contacts)}
    candidates: QuerySet[Tab] = list_tabs(user=user).filter(
        has_generated_name=True, currency=currency, member_count=len(expected_ids)
    )
    for tab in candidates.order_by("created_at").prefetch_related("members"):
        members = [member for member in tab.members.all() if not member.has_left]
        if {member.user_id or member.guest_contact_id for member in members} == expected_ids:
            return tab
    return None
