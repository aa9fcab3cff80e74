from typing import NamedTuple
from uuid import UUID

from django.conf import settings
from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.funding.models import Card


class CardList(NamedTuple):
    cards: QuerySet[Card]
    is_provider_available: bool


def list_cards(*, user: User) -> QuerySet[Card]:
    return Card.objects.filter(user=user, is_removed=False).order_by("-created_at")


def get_card_list(*, user: User) -> CardList:
    return CardList(list_cards(user=user), bool(settings.CARD_GATEWAY))


def get_card(*, user: User, card_id: UUID) -> Card:
    return get_object_or_404(list_cards(user=user), id=card_id)


def check_card_usable(card: Card) -> None:
    if card.is_expired:
        raise RefusalError("card_expired", f"{card.label} has expired. Use another card.")
