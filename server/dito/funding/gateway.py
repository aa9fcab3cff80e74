from dataclasses import dataclass, field
from typing import Protocol

from django.conf import settings

from dito.core.providers import load_provider
from dito.funding.models import CardBrand
from dito.payments.provider_payments import ProviderResult


@dataclass(frozen=True)
class CardDetails:
    """Held in memory for one request. The secrets stay out of `repr`, and so out of logs."""

    number: str = field(repr=False)
    security_code: str = field(repr=False)
    expiry_month: int
    expiry_year: int


@dataclass(frozen=True)
class TokenizedCard:
    token: str = field(repr=False)
    brand: CardBrand


class CardRefusedError(Exception):
    """The gateway will not accept the card. The message is shown to the user."""


class CardGateway(Protocol):
    """Each call is idempotent by `reference`, and raises `ProviderTimeoutError` on a timeout."""

    def tokenize_card(self, *, reference: str, card: CardDetails) -> TokenizedCard: ...

    def charge_card(
        self, *, reference: str, token: str, amount_minor: int, currency: str
    ) -> ProviderResult: ...

    def create_payout(
        self, *, reference: str, token: str, amount_minor: int, currency: str
    ) -> ProviderResult: ...

    def get_status(self, *, reference: str) -> ProviderResult: ...


def get_card_gateway() -> CardGateway:
    """Return the configured adapter, or refuse with 503 `provider_unavailable`."""
    gateway: CardGateway = load_provider(settings.CARD_GATEWAY)
    return gateway
