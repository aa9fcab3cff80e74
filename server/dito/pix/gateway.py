"""The interface of the Pix provider that `settings.PIX_GATEWAY` names."""

import logging
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from django.conf import settings

from dito.core.providers import load_provider
from dito.payments.provider_payments import ProviderResult, ProviderTimeoutError
from dito.pix.errors import GatewayUnreachableError
from dito.pix.keys import PixKey

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Payer:
    """The provider pays under its own tax id, so a payer has none."""

    id: UUID
    legal_name: str
    country: str


@dataclass(frozen=True)
class Payee:
    """The holder of `key` in the Pix directory."""

    key: PixKey
    name: str
    institution_name: str
    # Opaque to Dito. It binds a payment to this account, even if the key moves to another.
    account_reference: str


@dataclass(frozen=True)
class Charge:
    """The verified content of a dynamic code."""

    payee: Payee
    txid: str
    brl_minor: int | None
    is_amount_editable: bool
    is_active: bool
    expires_at: datetime
    message: str = ""


@dataclass(frozen=True)
class PaymentOrder:
    reference: str
    payer_id: UUID
    pix_key: str
    account_reference: str
    brl_minor: int
    txid: str
    qr_payload: str


@dataclass(frozen=True)
class SettledRefund:
    reference: str
    brl_minor: int


@dataclass(frozen=True)
class PixResult(ProviderResult):
    # Required when `status` is SUCCEEDED.
    end_to_end_id: str = ""
    refunds: Sequence[SettledRefund] = ()


class PixGateway(Protocol):
    """Every method raises `ProviderTimeoutError` when the provider gives no answer."""

    def register_payer(self, payer: Payer) -> None:
        """Enable `payer.id` for lookups and payments. Registering twice has no effect."""

    def resolve_key(self, *, payer_id: UUID, key: PixKey) -> Payee | None:
        """Return the key's holder, or None if the key is not registered."""

    def resolve_dynamic_code(self, *, payer_id: UUID, location: str) -> Charge | None:
        """Return the signed charge at `location`, or None if there is none."""

    def submit_payment(self, order: PaymentOrder) -> PixResult:
        """Start the payment. A repeated `order.reference` is the same payment."""

    def get_status(self, reference: str) -> PixResult:
        """Return the payment's status and all of its settled refunds."""


def get_pix_gateway() -> PixGateway:
    gateway: PixGateway = load_provider(settings.PIX_GATEWAY)
    return gateway


@contextmanager
def refuse_on_timeout() -> Iterator[None]:
    """Turn a gateway timeout into a 503, for a call that moves no money."""
    try:
        yield
    except ProviderTimeoutError as error:
        logger.warning("Pix gateway call timed out")
        raise GatewayUnreachableError from error
