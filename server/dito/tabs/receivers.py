from typing import Any

from django.dispatch import receiver

from dito.contacts.models import Contact
from dito.contacts.signals import contact_linked
from dito.tabs.services import link_guest_members


@receiver(contact_linked)
def link_guests_of_contact(contact: Contact, **kwargs: Any) -> None:
    link_guest_members(contact=contact)
