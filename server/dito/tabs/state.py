"""A tab with its members, as one of them sees it, and what that member may do."""

from collections import defaultdict
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery
from django.http import Http404
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.contacts.models import Contact
from dito.core.errors import RefusalError
from dito.tabs.models import EntryKind, Member, Tab, TabEntry


@dataclass(frozen=True)
class TabState:
    tab: Tab
    actor: Member
    # By id, in joining order, former members included.
    members: dict[UUID, Member]
    # The actor's nickname for each member who is one of their contacts.
    nicknames: dict[UUID, str]

    @property
    def all_members(self) -> list[Member]:
        return list(self.members.values())

    @property
    def active_members(self) -> list[Member]:
        return [member for member in self.members.values() if not member.has_left]

    @property
    def nets(self) -> dict[UUID, int]:
        return {member.id: member.net_minor for member in self.members.values()}

    def get_member(self, member_id: UUID) -> Member:
        if member_id not in self.members:
            raise RefusalError("member_not_found", "That person isn’t in this tab.")
        return self.members[member_id]

    def get_name(self, member: Member) -> str:
        return self.nicknames.get(member.id, member.name)

    def can_remove(self, member: Member) -> bool:
        """A user with a history in the tab keeps access to it until they choose to leave."""
        return member == self.actor or member.is_guest or not member.has_entries

    def can_record_repayment(self, creditor: Member) -> bool:
        return creditor == self.actor or creditor.payable_user is None

    def can_delete(self, entry: TabEntry) -> bool:
        if entry.kind == EntryKind.CASH and entry.recipient_id:
            return self.can_record_repayment(self.members[entry.recipient_id])
        return entry.kind == EntryKind.EXPENSE


def get_tab_state(*, user: User, tab_id: UUID) -> TabState:
    tabs = Tab.objects.filter(members__user=user, members__has_left=False)
    return _load_state(get_object_or_404(tabs, id=tab_id), user)


def lock_tab_state(*, user: User, tab_id: UUID) -> TabState:
    """Lock the tab, then read its members, so their nets hold until the transaction ends."""
    tabs = Tab.objects.filter(members__user=user).select_for_update(of=["self"], no_key=True)
    return _load_state(get_object_or_404(tabs, id=tab_id), user)


def list_unsettled_states(*, user: User) -> list[TabState]:
    """Return each tab in which the user's net is not zero, most recently active first."""
    own_members = Member.objects.filter(user=user).exclude(net_minor=0)
    members = _list_members(user).filter(tab__in=own_members.values("tab")).select_related("tab")
    members_by_tab: dict[Tab, list[Member]] = defaultdict(list)
    for member in members.order_by("-tab__last_activity_at", "index"):
        members_by_tab[member.tab].append(member)
    return [_build_state(tab, members, user) for tab, members in members_by_tab.items()]


def _list_members(viewer: User) -> QuerySet[Any]:
    contacts = Contact.objects.filter(owner=viewer, counterparty=OuterRef("user"), is_removed=False)
    return Member.objects.select_related("user").annotate(
        nickname=Subquery(contacts.values("name"))
    )


def _load_state(tab: Tab, user: User) -> TabState:
    return _build_state(tab, list(_list_members(user).filter(tab=tab).order_by("index")), user)


def _build_state(tab: Tab, members: list[Any], user: User) -> TabState:
    for member in members:
        member.tab = tab
    actor = next((member for member in members if member.user_id == user.id), None)
    if actor is None or actor.has_left:
        raise Http404
    return TabState(
        tab=tab,
        actor=actor,
        members={member.id: member for member in members},
        nicknames={member.id: member.nickname for member in members if member.nickname},
    )
