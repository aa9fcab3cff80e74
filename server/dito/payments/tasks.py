from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from dito.core.jobs import enqueue_each
from dito.payments.models import Transaction, TransactionStatus
from dito.payments.provider_payments import resolve_payment

# Leaves the request that created a payment time to submit it.
POLL_DELAY = timedelta(seconds=10)


@shared_task
def resolve_pending_payment(transaction_id: str) -> None:
    pending = Transaction.objects.filter(id=transaction_id, status=TransactionStatus.PENDING)
    payment = pending.first()
    if payment is not None:
        resolve_payment(payment)


@shared_task
def poll_pending_payments() -> None:
    overdue = Transaction.objects.filter(
        status=TransactionStatus.PENDING, created_at__lt=timezone.now() - POLL_DELAY
    )
    enqueue_each(resolve_pending_payment, overdue)
