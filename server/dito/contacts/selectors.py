from typing import NamedTuple, cast
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from dito.accounts.models import KycStatus, User
from dito.contacts.models import Contact
from dito.core.errors import RefusalError
from dito.core.text import normalize_search_text
from dito.core.throttling import enforce_throttle


class Person(NamedTuple):
    """Another user, under the name by which the viewer knows them."""

    name: str
    user: User


class HandleOwner(NamedTuple):
    handle: str
    verified_name: str
    contact_id: UUID | None


def list_contacts(*, user: User, search: str = "") -> QuerySet[Contact]:
    contacts = Contact.objects.filter(owner=user, is_removed=False).select_related("counterparty")
    if not search:
        return contacts
    term = normalize_search_text(search).removeprefix("@")
    return contacts.filter(
        Q(search_name__contains=term)
        | Q(email__contains=term)
        | Q(counterparty__handle__startswith=term)
    )


def get_contact(*, user: User, contact_id: UUID) -> Contact:
    return get_object_or_404(list_contacts(user=user), id=contact_id)


def get_recipient(contact: Contact) -> Person:
    """Return the verified, open account of `contact`, or refuse."""
    if contact.counterparty is None:
        raise RefusalError("recipient_not_on_dito", f"{contact.name} is not on Dito yet.")
    if not contact.is_payable:
        raise RefusalError("recipient_unavailable", f"{contact.name} can’t be paid on Dito.")
    return Person(contact.name, contact.counterparty)


def get_person(*, viewer: User, user: User) -> Person:
    contacts = Contact.objects.filter(owner=viewer, counterparty=user, is_removed=False)
    return Person(contacts.values_list("name", flat=True).first() or user.display_name, user)


def find_counterparty(*, user: User, handle: str = "", email: str = "") -> User | None:
    """Return the verified account with `handle` or `email`. An unknown handle is refused."""
    enforce_throttle(scope="lookup", subject=user.id)
    if handle == user.handle or email == user.email:
        raise RefusalError("contact_is_self", "That’s your own account.", field="identifier")
    accounts = User.objects.filter(kyc_status=KycStatus.VERIFIED, is_active=True)
    counterparty = accounts.filter(Q(handle=handle) if handle else Q(email=email)).first()
    if handle and counterparty is None:
        raise RefusalError(
            "handle_not_found", f"Nobody on Dito has the handle @{handle}.", field="identifier"
        )
    return counterparty


def get_handle_owner(*, user: User, handle: str) -> HandleOwner:
    owner = cast(User, find_counterparty(user=user, handle=handle))
    contact = list_contacts(user=user).filter(counterparty=owner).first()
    return HandleOwner(owner.handle, owner.verified_name, contact.id if contact else None)
