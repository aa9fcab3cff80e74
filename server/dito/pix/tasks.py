from datetime import timedelta

from celery import shared_task
from django.db.models import QuerySet
from django.utils import timezone

from dito.core.jobs import enqueue_each
from dito.pix.models import PixParse, PixPayment
from dito.pix.refunds import poll_refunds

# Until it is purged, a late confirmation gets an expiry refusal rather than "not_found".
EXPIRED_PARSE_RETENTION = timedelta(days=1)


@shared_task
def poll_payment_refunds(transaction_id: str) -> None:
    payment = _list_payments_due_for_poll().filter(transaction_id=transaction_id).first()
    if payment is not None:
        poll_refunds(payment)


@shared_task
def enqueue_refund_polls() -> None:
    enqueue_each(poll_payment_refunds, _list_payments_due_for_poll())


@shared_task
def purge_unpaid_parses() -> None:
    cutoff = timezone.now() - EXPIRED_PARSE_RETENTION
    PixParse.objects.filter(expires_at__lt=cutoff, payments__isnull=True).delete()


def _list_payments_due_for_poll() -> QuerySet[PixPayment]:
    return PixPayment.objects.filter(next_refund_poll_at__lte=timezone.now())
