"""Linking and removing cards."""

from http import HTTPStatus
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.accounts.selectors import lock_open_account
from dito.core.errors import RefusalError
from dito.core.idempotency import derive_action_id, make_idempotent
from dito.funding.gateway import CardDetails, CardRefusedError, get_card_gateway
from dito.funding.models import Card, CardBrand
from dito.funding.selectors import list_cards
from dito.notifications.events import publish_change
from dito.payments.models import TransactionStatus
from dito.payments.provider_payments import ProviderTimeoutError

MAX_CARD_COUNT = 10


def link_card(*, user: User, idempotency_key: UUID, details: CardDetails) -> Card:
    """Tokenize `details`, outside any database transaction, and store what is safe to keep."""
    reference = derive_action_id(user_id=user.id, idempotency_key=idempotency_key)
    try:
        tokenized = get_card_gateway().tokenize_card(reference=str(reference), card=details)
    except CardRefusedError as error:
        raise RefusalError("card_refused", str(error)) from None
    except ProviderTimeoutError:
        raise RefusalError(
            "provider_timeout",
            "We couldn’t reach your bank. Try again in a moment.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from None
    return _save_card(
        user=user,
        idempotency_key=idempotency_key,
        token=tokenized.token,
        brand=tokenized.brand,
        last_four=details.number[-4:],
        expiry_month=details.expiry_month,
        expiry_year=details.expiry_year,
    )


@transaction.atomic
def remove_card(*, user: User, card_id: UUID) -> None:
    card = lock_card(user=user, card_id=card_id)
    if card.payments.filter(transaction__status=TransactionStatus.PENDING).exists():
        raise RefusalError(
            "card_in_use",
            "A payment with this card is still pending. Remove it when that’s done.",
            status=HTTPStatus.CONFLICT,
        )
    card.is_removed = True
    card.token = ""
    card.save(update_fields=["is_removed", "token"])
    publish_change(user.id)


def lock_card(*, user: User, card_id: UUID) -> Card:
    """Lock the card, so that it is not removed while a payment starts."""
    return get_object_or_404(list_cards(user=user).select_for_update(no_key=True), id=card_id)


@make_idempotent(Card)
def _save_card(
    *,
    user: User,
    idempotency_key: UUID,
    token: str,
    brand: CardBrand,
    last_four: str,
    expiry_month: int,
    expiry_year: int,
) -> Card:
    # The user's row serializes the two checks below.
    lock_open_account(user)
    description = {
        "brand": brand,
        "last_four": last_four,
        "expiry_month": expiry_month,
        "expiry_year": expiry_year,
    }
    cards = list_cards(user=user)
    if cards.filter(**description).exists():
        raise RefusalError("card_already_linked", "This card is already linked.", field="number")
    if cards.count() >= MAX_CARD_COUNT:
        raise RefusalError(
            "card_limit_reached", f"You can link up to {MAX_CARD_COUNT} cards. Remove one first."
        )
    publish_change(user.id)
    return Card.objects.create(user=user, token=token, **description)
