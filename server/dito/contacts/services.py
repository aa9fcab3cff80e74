from http import HTTPStatus
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import Q
from django.http import Http404
from django.shortcuts import get_object_or_404
from django.utils import timezone

from dito.accounts.models import User
from dito.accounts.selectors import lock_open_account
from dito.contacts.models import Contact
from dito.contacts.selectors import find_counterparty, list_contacts
from dito.contacts.signals import contact_linked
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.serializers import MAX_NAME_LENGTH
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user


@make_idempotent(Contact)
def create_contact(
    *, user: User, idempotency_key: UUID, name: str = "", handle: str = "", email: str = ""
) -> Contact:
    """Add a contact. With neither `handle` nor `email` it can only be a guest in a tab."""
    lock_open_account(user)
    counterparty = None
    if handle or email:
        counterparty = find_counterparty(user=user, handle=handle, email=email)
    default_name = counterparty.verified_name if counterparty else email[:MAX_NAME_LENGTH]
    contact = Contact(owner=user, name=name or default_name, email=email, counterparty=counterparty)
    _save_contact(contact)
    return contact


@transaction.atomic
def update_contact(
    *, user: User, contact_id: UUID, name: str = "", handle: str = "", email: str = ""
) -> Contact:
    """Rename a contact, or give a handle or email to one that has no account yet."""
    contact = _lock_contact(user, contact_id)
    contact.name = name or contact.name
    has_new_identifier = bool(handle or email)
    if has_new_identifier:
        if contact.counterparty is not None:
            raise RefusalError(
                "contact_already_linked",
                "To pay a different person, add a new contact.",
                field="identifier",
            )
        contact.email = email
        contact.counterparty = find_counterparty(user=user, handle=handle, email=email)
    _save_contact(contact)
    if has_new_identifier and contact.counterparty is not None:
        contact_linked.send(sender=Contact, contact=contact)
    return contact


@transaction.atomic
def remove_contact(*, user: User, contact_id: UUID) -> None:
    contact = _lock_contact(user, contact_id)
    contact.is_removed = True
    contact.save()


def mark_contact_used(contact: Contact) -> None:
    """Also lock `contact`, and refuse it if a concurrent account closure has removed it."""
    current_contact = Contact.objects.filter(id=contact.id, is_removed=False)
    if not current_contact.update(last_used_at=timezone.now()):
        raise Http404(f"contact was removed: contact_id={contact.id}")


def lock_related_contacts(*, user: User) -> None:
    """Lock the contacts of and for `user`. Every new payment, debt or schedule locks its own."""
    contacts = Contact.objects.filter(Q(owner=user) | Q(counterparty=user)).order_by("id")
    list(contacts.select_for_update(no_key=True).values("id"))


def link_invited_contacts(*, user: User) -> None:
    """Link the contacts that were saved with the email of the newly verified `user`."""
    invited = Contact.objects.filter(email=user.email, counterparty=None, is_removed=False)
    for contact in invited.select_for_update(of=["self"], no_key=True).select_related("owner"):
        contact.counterparty = user
        contact.save()
        contact_linked.send(sender=Contact, contact=contact)
        notify_user(
            user=contact.owner,
            category=NotificationCategory.CONTACTS,
            title=f"{contact.name} joined Dito",
            body="You can now send and request money.",
            link=f"/send?contactId={contact.id}",
        )


def _lock_contact(user: User, contact_id: UUID) -> Contact:
    contacts = list_contacts(user=user).select_for_update(of=["self"], no_key=True)
    return get_object_or_404(contacts, id=contact_id)


def _save_contact(contact: Contact) -> None:
    try:
        contact.save()
    except IntegrityError as error:
        raise RefusalError(
            "contact_exists",
            "This person is already in your contacts.",
            status=HTTPStatus.CONFLICT,
            field="identifier",
        ) from error
