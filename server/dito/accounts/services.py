from typing import Any

from django.contrib.auth.hashers import make_password
from django.db import IntegrityError, transaction

from dito.accounts.identifiers import is_reserved_handle, suggest_handle
from dito.accounts.models import KycStatus, User
from dito.accounts.selectors import lock_open_account
from dito.accounts.signals import user_verified
from dito.core.errors import RefusalError


def create_user(*, email: str) -> User:
    handle = suggest_handle(email, has_suffix=False)
    while True:
        try:
            with transaction.atomic():
                return User.objects.create(email=email, handle=handle, password=make_password(None))
        except IntegrityError:
            if not User.objects.filter(handle=handle).exclude(email=email).exists():
                raise
            handle = suggest_handle(email, has_suffix=True)


def update_profile(*, user: User, changes: dict[str, Any]) -> User:
    handle_refusal = RefusalError("handle_taken", "That handle is taken.", field="handle")
    if is_reserved_handle(changes.get("handle", "")):
        raise handle_refusal
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    try:
        with transaction.atomic():
            lock_open_account(user)
            user.save(update_fields=list(changes))
    except IntegrityError as error:
        raise handle_refusal from error
    return user


@transaction.atomic
def mark_user_verified(*, user: User, legal_name: str, country: str) -> None:
    user.kyc_status = KycStatus.VERIFIED
    user.legal_name = legal_name
    user.name = user.name or legal_name
    user.country = country
    user.save(update_fields=["kyc_status", "legal_name", "name", "country"])
    user_verified.send(sender=User, user=user)
