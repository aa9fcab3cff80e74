"""The checks that a preview and a payment share."""

from datetime import timedelta
from http import HTTPStatus

from django.db.models import Q
from django.utils import timezone

from dito.core.currencies import Currency
from dito.core.errors import RefusalError
from dito.core.money import format_money
from dito.payments.models import TransactionStatus
from dito.payments.pricing import Price
from dito.pix.errors import ExpiredCodeError
from dito.pix.models import ParseKind, PixParse, PixPayment

DUPLICATE_WINDOW = timedelta(minutes=10)


def get_payable_amount(parse: PixParse, requested_brl_minor: int | None) -> int:
    brl_minor = requested_brl_minor or parse.brl_minor
    if brl_minor is None:
        raise RefusalError("pix_amount_required", "Enter an amount.", field="brlMinor")
    if parse.is_amount_fixed and brl_minor != parse.brl_minor:
        raise RefusalError(
            "pix_amount_fixed", "The amount of this code can’t be changed.", field="brlMinor"
        )
    return brl_minor


def check_not_expired(parse: PixParse) -> None:
    if parse.expires_at > timezone.now():
        return
    if parse.kind == ParseKind.DYNAMIC:
        raise ExpiredCodeError
    raise RefusalError("pix_parse_expired", "This payment has been open too long. Start it again.")


def check_paid_from_usd(price: Price) -> None:
    if price.source_currency != Currency.USD:
        raise RefusalError("quote_mismatch", "Pix is paid from your US dollar balance.")


def check_not_duplicate(parse: PixParse, brl_minor: int) -> None:
    """Refuse the same code, or the same amount to the same key, within `DUPLICATE_WINDOW`."""
    is_same_payment = Q(parse__pix_key=parse.pix_key, brl_minor=brl_minor)
    if parse.qr_payload:
        is_same_payment |= Q(parse__qr_payload=parse.qr_payload)
    recent_payments = PixPayment.objects.filter(
        user_id=parse.user_id, created_at__gt=timezone.now() - DUPLICATE_WINDOW
    ).exclude(transaction__status=TransactionStatus.FAILED)
    previous = recent_payments.filter(is_same_payment).order_by("-created_at").first()
    if previous is None:
        return
    elapsed_minutes = (timezone.now() - previous.created_at) // timedelta(minutes=1)
    elapsed_text = f"{elapsed_minutes} min ago" if elapsed_minutes else "a moment ago"
    amount = format_money(previous.brl_minor, Currency.BRL)
    raise RefusalError(
        "pix_duplicate",
        f"You paid {parse.payee_name} {amount} {elapsed_text}. Pay again?",
        status=HTTPStatus.CONFLICT,
    )
