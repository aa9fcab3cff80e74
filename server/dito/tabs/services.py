"""Tabs and their members. Contacts are locked before a tab, the order in which linking does."""

from uuid import UUID

from dito.accounts.models import User
from dito.accounts.selectors import lock_open_account
from dito.contacts.models import Contact
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.serializers import MAX_NAME_LENGTH
from dito.tabs.history import notify_members, record_event
from dito.tabs.models import MAX_MEMBER_COUNT, EventKind, Member, Tab, TabEvent
from dito.tabs.selectors import get_invitees
from dito.tabs.state import TabState, lock_tab_state

CLOSED_MEMBER_NAME = "Former member"
CLOSED_MEMBER_TAB_NAME = "Shared expenses"


@make_idempotent(Tab)
def create_tab(
    *, user: User, idempotency_key: UUID, name: str, currency: str, contact_ids: list[UUID]
) -> Tab:
    lock_open_account(user)
    contacts = lock_invitees(user=user, contact_ids=contact_ids)
    return open_tab(user=user, name=name, currency=currency, contacts=contacts).tab


def open_tab(*, user: User, currency: str, contacts: list[Contact], name: str = "") -> TabState:
    """Create a tab inside the caller's transaction. Without `name`, it is named for its members."""
    tab = Tab.objects.create(
        name=name or _generate_name(user, contacts),
        has_generated_name=not name,
        currency=currency,
        created_by=user,
    )
    creator = Member.objects.create(tab=tab, index=0, user=user)
    state = TabState(tab, creator, members={creator.id: creator}, nicknames={})
    _admit_contacts(state, contacts)
    record_event(state, EventKind.TAB_CREATED)
    return state


@make_idempotent(Tab)
def rename_tab(*, user: User, idempotency_key: UUID, tab_id: UUID, name: str) -> Tab:
    state = lock_tab_state(user=user, tab_id=tab_id)
    if name != state.tab.name:
        state.tab.name = name
        state.tab.has_generated_name = False
        record_event(state, EventKind.TAB_RENAMED, text=name)
    return state.tab


@make_idempotent(Tab)
def add_members(*, user: User, idempotency_key: UUID, tab_id: UUID, contact_ids: list[UUID]) -> Tab:
    contacts = lock_invitees(user=user, contact_ids=contact_ids)
    state = lock_tab_state(user=user, tab_id=tab_id)
    for member in _admit_contacts(state, contacts):
        record_event(state, EventKind.MEMBER_ADDED, member=member)
    return state.tab


@make_idempotent(Tab)
def remove_member(*, user: User, idempotency_key: UUID, tab_id: UUID, member_id: UUID) -> Tab:
    """Remove a member whose net is zero. A user leaves by removing themselves."""
    state = lock_tab_state(user=user, tab_id=tab_id)
    member = state.get_member(member_id)
    if not state.can_remove(member):
        name = state.get_name(member)
        raise RefusalError("member_not_removable", f"Only {name} can choose to leave this tab.")
    if not member.has_left:
        _end_membership(state, member)
    return state.tab


def link_guest_members(*, contact: Contact) -> None:
    """Give the newly linked account of `contact` its guest memberships.

    In a tab that already has the account, the guest stays a guest.
    """
    user = contact.counterparty
    guests = Member.objects.filter(guest_contact=contact, has_left=False)
    tabs = Tab.objects.filter(id__in=guests.values("tab_id"))
    for tab in tabs.select_for_update(no_key=True).order_by("id"):
        if user is None or tab.members.filter(user=user).exists():
            continue
        if guests.filter(tab=tab).update(user=user, guest_contact=None, guest_name=""):
            state = lock_tab_state(user=user, tab_id=tab.id)
            record_event(state, EventKind.MEMBER_JOINED)
            notify_members(state, state.members, title=f"{user.display_name} joined the tab")


def pseudonymize_memberships(*, user: User) -> None:
    """Leave every tab and detach the user from its history, or refuse if a net is not zero.

    This locks tabs, so the closing transaction must call it before it locks balances.
    """
    tabs = Tab.objects.filter(members__user=user).select_for_update(of=["self"], no_key=True)
    tab_ids = [tab.id for tab in tabs.order_by("id")]
    memberships = Member.objects.filter(user=user)
    for membership in memberships.filter(has_left=False):
        state = lock_tab_state(user=user, tab_id=membership.tab_id)
        _end_membership(state, state.actor)
    Tab.objects.filter(id__in=tab_ids, has_generated_name=True).update(name=CLOSED_MEMBER_TAB_NAME)
    TabEvent.objects.filter(
        tab_id__in=tab_ids, actor__user=user, kind=EventKind.SHARE_DISPUTED
    ).update(text="")
    memberships.update(user=None, guest_name=CLOSED_MEMBER_NAME)


def lock_invitees(*, user: User, contact_ids: list[UUID]) -> list[Contact]:
    """Lock the contacts, so that none is linked between being read and becoming a guest."""
    contacts = Contact.objects.filter(owner=user, id__in=contact_ids).order_by("id")
    list(contacts.select_for_update(no_key=True).values("id"))
    return get_invitees(user=user, contact_ids=contact_ids)


def _admit_contacts(state: TabState, contacts: list[Contact]) -> list[Member]:
    """Add the contacts who are not current members. A former member gets their history back."""
    members_by_person = {
        member.user_id or member.guest_contact_id: member for member in state.members.values()
    }
    admitted = []
    for contact in contacts:
        member = members_by_person.get(contact.counterparty_id or contact.id)
        if member and not member.has_left:
            continue
        member = member or _build_member(state, contact)
        member.has_left = False
        member.save()
        state.members[member.id] = member
        admitted.append(member)
    if len(state.active_members) > MAX_MEMBER_COUNT:
        raise RefusalError("too_many_members", f"A tab can have up to {MAX_MEMBER_COUNT} people.")
    title = f"{state.actor.name} added you to a tab"
    notify_members(state, [member.id for member in admitted], title=title)
    return admitted


def _build_member(state: TabState, contact: Contact) -> Member:
    index = len(state.members)
    if contact.counterparty:
        return Member(tab=state.tab, index=index, user=contact.counterparty)
    return Member(tab=state.tab, index=index, guest_contact=contact, guest_name=contact.name)


def _end_membership(state: TabState, member: Member) -> None:
    is_self = member == state.actor
    if member.net_minor:
        subject = "You need" if is_self else f"{state.get_name(member)} needs"
        raise RefusalError("member_not_settled", f"{subject} to settle up first.")
    member.has_left = True
    member.save(update_fields=["has_left"])
    kind = EventKind.MEMBER_LEFT if is_self else EventKind.MEMBER_REMOVED
    record_event(state, kind, member=member)


def _generate_name(user: User, contacts: list[Contact]) -> str:
    """Join first names. Other members see the result, so an account's own name is preferred."""
    names = [
        user.display_name,
        *(
            contact.counterparty.display_name if contact.counterparty else contact.name
            for contact in contacts
        ),
    ]
    *leading_names, last_name = [name.partition(" ")[0] for name in names]
    return f"{', '.join(leading_names)} & {last_name}"[:MAX_NAME_LENGTH]
