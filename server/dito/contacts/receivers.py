from typing import Any

from django.dispatch import receiver

from dito.accounts.models import User
from dito.accounts.signals import user_verified
from dito.contacts.services import link_invited_contacts


@receiver(user_verified)
def link_contacts_of_verified_user(user: User, **kwargs: Any) -> None:
    link_invited_contacts(user=user)
