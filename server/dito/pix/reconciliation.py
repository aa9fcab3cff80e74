from collections.abc import Iterator

from django.db.models import F, Q, Sum

from dito.core.currencies import Currency
from dito.ledger.models import Account, Posting
from dito.ledger.reconciliation import register_check
from dito.payments.models import Transaction, TransactionType
from dito.payments.reconciliation import IS_COMPLETED, IS_DEBITED
from dito.pix.models import PixRefund


@register_check
def check_pix_clearing_equals_payments() -> Iterator[str]:
    """Clearing holds every pending and completed payment, less the refunds."""
    payments = Transaction.objects.filter(IS_DEBITED, type=TransactionType.PIX)
    paid_minor = payments.aggregate(sum=Sum("pix_payment__brl_minor", default=0))["sum"]
    refunded_minor = PixRefund.objects.aggregate(sum=Sum("brl_minor", default=0))["sum"]
    postings = Posting.objects.filter(account=Account.PIX_CLEARING, currency=Currency.BRL)
    clearing_minor = postings.aggregate(sum=Sum("amount_minor", default=0))["sum"]
    if clearing_minor != paid_minor - refunded_minor:
        yield (
            f"Pix clearing does not equal payments less refunds: clearing_minor={clearing_minor}, "
            f"paid_minor={paid_minor}, refunded_minor={refunded_minor}"
        )


@register_check
def check_pix_payments_match_transactions() -> Iterator[str]:
    has_wrong_amount = ~Q(pix_payment__brl_minor=F("counter_amount_minor"))
    has_no_id = IS_COMPLETED & Q(pix_payment__end_to_end_id="")
    mismatched = Transaction.objects.filter(
        Q(pix_payment__isnull=True) | has_wrong_amount | has_no_id, type=TransactionType.PIX
    )
    for transaction_id in mismatched.values_list("id", flat=True):
        yield (
            "Pix payment is missing, has another amount or has no end-to-end id: "
            f"transaction_id={transaction_id}"
        )
