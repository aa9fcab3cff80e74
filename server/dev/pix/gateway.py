"""A stand-in that resolves and pays every well-formed key and location, except the special ones."""

import zlib
from datetime import timedelta
from typing import Any
from uuid import UUID

import msgspec
from django.utils import timezone
from django.utils.crypto import get_random_string

from dev.provider_store import RETENTION, ProviderStore
from dito.core.redis import build_redis_key, get_redis
from dito.payments.provider_payments import ProviderResult, ProviderStatus, ProviderTimeoutError
from dito.pix.gateway import Charge, Payee, Payer, PaymentOrder, PixResult, SettledRefund
from dito.pix.keys import KeyType, PixKey

NOT_FOUND_KEY = "notfound@pix.example"
UNAVAILABLE_KEY = "unavailable@pix.example"
REJECTED_KEY = "rejected@pix.example"
SLOW_KEY = "slow@pix.example"
SLOW_REJECTED_KEY = "slow-rejected@pix.example"
TIMEOUT_KEY = "timeout@pix.example"
LOST_KEY = "lost@pix.example"
REFUND_KEY = "refund@pix.example"
PARTIAL_REFUND_KEY = "partial-refund@pix.example"

EXPIRED_LOCATION = "pix.example/qr/expired"
PAID_LOCATION = "pix.example/qr/paid"
NOT_FOUND_LOCATION = "pix.example/qr/notfound"
EDITABLE_LOCATION = "pix.example/qr/editable"

CHARGE_KEY = "mercado@pix.example"
CHARGE_BRL_MINOR = 42_90
CHARGE_LIFETIME = timedelta(days=1)
REFUND_PERCENTAGES = {REFUND_KEY: 100, PARTIAL_REFUND_KEY: 50}
REJECTION_REASON = "The payee’s bank declined this payment. Your money is back in your balance."
INSTITUTION_CODE = "99999999"
INSTITUTION_NAME = "Banco Exemplo"

NAMES_BY_KEY = {
    CHARGE_KEY: "Mercado Boa Vista",
    "coco@pix.example": "Barraca do Coco",
    "feira@pix.example": "Tapioca da Feira",
    "padaria@pix.example": "Padaria Pão da Manhã",
    "long-name@pix.example": "Comércio de Artesanato e Lembranças Nossa Senhora dos Navegantes ME",
}
PERSON_NAMES = ["Beatriz Nogueira", "Caio Albuquerque", "Iara Monteiro", "João Pedro Farias"]
COMPANY_NAMES = ["Pousada Maré Alta Ltda", "Restaurante Dendê Ltda", "Livraria Ipê Ltda"]


class FakePixGateway:
    def __init__(self) -> None:
        self.store = ProviderStore("pix")

    def register_payer(self, payer: Payer) -> None:
        """Every payer is accepted."""

    def resolve_key(self, *, payer_id: UUID, key: PixKey) -> Payee | None:
        if key.value == UNAVAILABLE_KEY:
            raise ProviderTimeoutError
        return None if key.value == NOT_FOUND_KEY else _build_payee(key)

    def resolve_dynamic_code(self, *, payer_id: UUID, location: str) -> Charge | None:
        if location == NOT_FOUND_LOCATION:
            return None
        lifetime = -CHARGE_LIFETIME if location == EXPIRED_LOCATION else CHARGE_LIFETIME
        return Charge(
            payee=_build_payee(PixKey(KeyType.EMAIL, CHARGE_KEY)),
            txid=f"PEDIDO{zlib.crc32(location.encode()):020}",
            brl_minor=CHARGE_BRL_MINOR,
            is_amount_editable=location == EDITABLE_LOCATION,
            is_active=location != PAID_LOCATION,
            expires_at=timezone.now() + lifetime,
        )

    def submit_payment(self, order: PaymentOrder) -> PixResult:
        key = order.pix_key
        if key == LOST_KEY and self.store.is_first_attempt(order.reference):
            raise ProviderTimeoutError
        _store_details(order)
        outcome = ProviderResult(ProviderStatus.SUCCEEDED)
        if key in (REJECTED_KEY, SLOW_REJECTED_KEY):
            outcome = ProviderResult(ProviderStatus.FAILED, REJECTION_REASON)
        is_delayed = key in (SLOW_KEY, SLOW_REJECTED_KEY)
        self.store.record_payment(order.reference, outcome, is_delayed=is_delayed)
        if key == TIMEOUT_KEY:
            raise ProviderTimeoutError
        return self.get_status(order.reference)

    def get_status(self, reference: str) -> PixResult:
        result = self.store.get_status(reference)
        if result.status != ProviderStatus.SUCCEEDED:
            return PixResult(result.status, result.failure_reason)
        details: Any = get_redis().get(_build_details_key(reference))
        end_to_end_id, refund_minor = msgspec.json.decode(details)
        refunds = [SettledRefund(f"D{end_to_end_id[1:]}", refund_minor)] if refund_minor else []
        return PixResult(result.status, end_to_end_id=end_to_end_id, refunds=refunds)


def _build_payee(key: PixKey) -> Payee:
    checksum = zlib.crc32(key.value.encode())
    names = COMPANY_NAMES if key.type == KeyType.CNPJ else PERSON_NAMES
    name = NAMES_BY_KEY.get(key.value, names[checksum % len(names)])
    return Payee(key, name, INSTITUTION_NAME, account_reference=str(checksum))


def _store_details(order: PaymentOrder) -> None:
    end_to_end_id = f"E{INSTITUTION_CODE}{timezone.now():%Y%m%d%H%M}{get_random_string(11)}"
    refund_minor = order.brl_minor * REFUND_PERCENTAGES.get(order.pix_key, 0) // 100
    details = msgspec.json.encode([end_to_end_id, refund_minor])
    # Twice the retention, so that the details outlive the status that refers to them.
    get_redis().set(_build_details_key(order.reference), details, nx=True, ex=2 * RETENTION)


def _build_details_key(reference: str) -> str:
    return build_redis_key("pix", reference, "details")
