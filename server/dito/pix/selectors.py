from uuid import UUID

from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.payments.models import TransactionStatus
from dito.pix.models import PixParse, PixPayment

RECENT_PAYEE_COUNT = 6
# Bounds the query for a user with a long history.
RECENT_PAYMENT_COUNT = 30


def get_parse(*, user: User, parse_id: UUID) -> PixParse:
    return get_object_or_404(user.pix_parses, id=parse_id)


def get_payment(*, user: User, transaction_id: UUID) -> PixPayment:
    payments = user.pix_payments.select_related("transaction", "parse")
    return get_object_or_404(payments, transaction_id=transaction_id)


def list_recent_payees(*, user: User) -> list[PixPayment]:
    """Return the latest completed payment to each recently paid key, newest first."""
    payments = (
        user.pix_payments.filter(transaction__status=TransactionStatus.COMPLETED)
        .select_related("parse")
        .order_by("-created_at")
    )
    latest_by_key: dict[str, PixPayment] = {}
    for payment in payments[:RECENT_PAYMENT_COUNT]:
        latest_by_key.setdefault(payment.parse.pix_key, payment)
    return list(latest_by_key.values())[:RECENT_PAYEE_COUNT]
