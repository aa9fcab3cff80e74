"""Credits the refunds that the gateway reports, in USD at the rate of the original payment."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from dito.core.currencies import Currency
from dito.core.money import format_money
from dito.ledger.errors import AccountClosedError
from dito.ledger.models import Account
from dito.ledger.services import Line, post_entry
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.models import ReferenceType, Transaction, TransactionStatus, TransactionType
from dito.payments.provider_payments import ProviderTimeoutError
from dito.pix.gateway import SettledRefund, get_pix_gateway
from dito.pix.models import PixPayment, PixRefund

logger = logging.getLogger(__name__)

REFUND_WINDOW = timedelta(days=90)
MIN_POLL_INTERVAL = timedelta(minutes=1)
MAX_POLL_INTERVAL = timedelta(days=1)


def poll_refunds(payment: PixPayment) -> None:
    """Credit the new refunds of `payment` and schedule its next poll."""
    if payment.transaction.status == TransactionStatus.COMPLETED:
        try:
            result = get_pix_gateway().get_status(str(payment.pk))
        except ProviderTimeoutError:
            logger.warning("refund poll timed out: transaction_id=%s", payment.pk)
            return
        for refund in result.refunds:
            credit_refund(transaction_id=payment.pk, refund=refund)
    _schedule_next_poll(payment)


@transaction.atomic
def credit_refund(*, transaction_id: UUID, refund: SettledRefund) -> None:
    """Credit `refund` of a completed payment, unless its reference is already credited."""
    payment = PixPayment.objects.select_for_update(of=["self"], no_key=True).get(
        transaction_id=transaction_id, transaction__status=TransactionStatus.COMPLETED
    )
    earlier_refunds = list(payment.refunds.all())
    if any(earlier.reference == refund.reference for earlier in earlier_refunds):
        return
    total_brl_minor = refund.brl_minor + sum(earlier.brl_minor for earlier in earlier_refunds)
    if refund.brl_minor <= 0 or total_brl_minor > payment.brl_minor:
        logger.error(
            "refund amount is out of range: transaction_id=%s, brl_minor=%d, total_brl_minor=%d",
            transaction_id,
            refund.brl_minor,
            total_brl_minor,
        )
        return
    # Rounding the running total makes partial refunds add up to exactly the original amount.
    total_usd_minor = payment.transaction.amount_minor * total_brl_minor // payment.brl_minor
    record = PixRefund(
        payment=payment,
        reference=refund.reference,
        brl_minor=refund.brl_minor,
        usd_minor=total_usd_minor - sum(earlier.usd_minor for earlier in earlier_refunds),
    )
    record.transaction = _post_refund(record)
    record.save()


def _post_refund(refund: PixRefund) -> Transaction | None:
    """Post the entry, and return the user's transaction if their wallet was credited."""
    conversion_lines = [
        Line(Account.PIX_CLEARING, Currency.BRL, -refund.brl_minor),
        Line(Account.FX, Currency.BRL, refund.brl_minor),
        Line(Account.FX, Currency.USD, -refund.usd_minor),
    ]
    try:
        with transaction.atomic():
            credit = Line(Account.WALLET, Currency.USD, refund.usd_minor, refund.payment.user_id)
            entry_id = post_entry([*conversion_lines, credit])
    except AccountClosedError:
        post_entry([*conversion_lines, Line(Account.SUSPENSE, Currency.USD, refund.usd_minor)])
        logger.error("refund was credited to suspense: transaction_id=%s", refund.payment_id)
        return None
    return _create_refund_transaction(refund, entry_id) if refund.usd_minor else None


def _create_refund_transaction(refund: PixRefund, entry_id: UUID) -> Transaction:
    original = refund.payment.transaction
    credited = Transaction.objects.create(
        user=original.user,
        type=TransactionType.REFUND,
        status=TransactionStatus.COMPLETED,
        title=original.title,
        amount_minor=refund.usd_minor,
        currency=Currency.USD,
        counter_amount_minor=refund.brl_minor,
        counter_currency=Currency.BRL,
        rate=original.rate,
        reference_type=ReferenceType.TRANSACTION,
        reference_id=original.id,
        entry_id=entry_id,
    )
    notify_user(
        user=original.user,
        category=NotificationCategory.PAYMENTS,
        title=f"{original.title} refunded {format_money(refund.brl_minor, Currency.BRL)}",
        body=f"{format_money(refund.usd_minor, Currency.USD)} is back in your balance.",
        link=f"/transactions/{credited.id}",
    )
    return credited


def _schedule_next_poll(payment: PixPayment) -> None:
    """Back off with the payment's age, since most refunds follow it within minutes."""
    now = timezone.now()
    age = now - payment.created_at
    if payment.transaction.status == TransactionStatus.FAILED or age > REFUND_WINDOW:
        payment.next_refund_poll_at = None
    else:
        payment.next_refund_poll_at = now + min(max(age / 2, MIN_POLL_INTERVAL), MAX_POLL_INTERVAL)
    payment.save(update_fields=["next_refund_poll_at"])
