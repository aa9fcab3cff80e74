"""The steps before a first payment: identity, payment set-up and funds, in that order."""

from http import HTTPStatus
from typing import NamedTuple

from django.conf import settings
from django.db import models, transaction

from dito.accounts.models import KycStatus, User
from dito.accounts.permissions import IsVerifiedOrReadOnly
from dito.core.currencies import Currency
from dito.core.errors import RefusalError
from dito.ledger.selectors import get_balance_minor
from dito.notifications.events import publish_change
from dito.pix.gateway import Payer, get_pix_gateway, refuse_on_timeout
from dito.pix.models import PixRegistration

# Increase it with every change to the terms that the app displays.
TERMS_VERSION = 1


class StepState(models.TextChoices):
    LOCKED = "locked"
    REQUIRED = "required"
    IN_REVIEW = "in_review"
    REJECTED = "rejected"
    COMPLETE = "complete"


IDENTITY_STATES: dict[str, StepState] = {
    KycStatus.NONE: StepState.REQUIRED,
    KycStatus.PENDING: StepState.IN_REVIEW,
    KycStatus.REJECTED: StepState.REJECTED,
    KycStatus.VERIFIED: StepState.COMPLETE,
}


class Setup(NamedTuple):
    is_available: bool
    identity: StepState
    payment_setup: StepState
    funds: StepState
    usd_balance_minor: int


def get_setup(*, user: User) -> Setup:
    usd_balance_minor = get_balance_minor(user_id=user.id, currency=Currency.USD)
    # Spending the whole balance does not return a user to the checklist.
    is_funded = usd_balance_minor > 0 or user.pix_payments.exists()
    identity = IDENTITY_STATES[user.kyc_status]
    payment_setup = _get_step_state(previous=identity, is_complete=user.pix_ready)
    return Setup(
        is_available=bool(settings.PIX_GATEWAY),
        identity=identity,
        payment_setup=payment_setup,
        funds=_get_step_state(previous=payment_setup, is_complete=is_funded),
        usd_balance_minor=usd_balance_minor,
    )


def check_pix_ready(user: User) -> None:
    _check_verified(user)
    if not user.pix_ready:
        raise RefusalError(
            "pix_setup_required", "Finish setting up Pix first.", status=HTTPStatus.FORBIDDEN
        )


def register_payer(*, user: User) -> None:
    """Record that `user` accepts the terms, and register them with the gateway. Repeatable."""
    _check_verified(user)
    if user.pix_ready:
        return
    with refuse_on_timeout():
        get_pix_gateway().register_payer(Payer(user.id, user.legal_name, user.country))
    with transaction.atomic():
        PixRegistration.objects.get_or_create(user=user, defaults={"terms_version": TERMS_VERSION})
        user.pix_ready = True
        user.save(update_fields=["pix_ready"])
        publish_change(user.id)


def _check_verified(user: User) -> None:
    if not user.is_verified:
        raise RefusalError(
            IsVerifiedOrReadOnly.code, IsVerifiedOrReadOnly.message, status=HTTPStatus.FORBIDDEN
        )


def _get_step_state(*, previous: StepState, is_complete: bool) -> StepState:
    if previous != StepState.COMPLETE:
        return StepState.LOCKED
    return StepState.COMPLETE if is_complete else StepState.REQUIRED
