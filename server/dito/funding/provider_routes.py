"""Connects pending deposits and withdrawals to the card gateway."""

from typing import Any

from dito.funding.gateway import get_card_gateway
from dito.funding.models import Card
from dito.ledger.models import Account
from dito.payments.models import Transaction, TransactionType
from dito.payments.provider_payments import ProviderResult, ProviderRoute, register_provider_route


def charge_card(deposit: Transaction) -> ProviderResult:
    return get_card_gateway().charge_card(**_build_gateway_arguments(deposit))


def create_payout(withdrawal: Transaction) -> ProviderResult:
    return get_card_gateway().create_payout(**_build_gateway_arguments(withdrawal))


def get_status(payment: Transaction) -> ProviderResult:
    return get_card_gateway().get_status(reference=str(payment.id))


def _build_gateway_arguments(payment: Transaction) -> dict[str, Any]:
    return {
        "reference": str(payment.id),
        "token": Card.objects.get(payments__transaction=payment).token,
        "amount_minor": payment.amount_minor,
        "currency": payment.currency,
    }


register_provider_route(
    TransactionType.DEPOSIT, ProviderRoute("top-up", Account.CARD_CLEARING, charge_card, get_status)
)
register_provider_route(
    TransactionType.WITHDRAWAL,
    ProviderRoute("withdrawal", Account.CARD_CLEARING, create_payout, get_status),
)
