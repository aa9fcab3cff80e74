from collections.abc import Iterator

from dito.ledger.reconciliation import register_check
from dito.payments.models import ReferenceType, Transaction, TransactionStatus, TransactionType
from dito.recurring.models import Run, RunStatus


@register_check
def check_runs_equal_payments() -> Iterator[str]:
    runs = Run.objects.filter(status=RunStatus.COMPLETED).values_list(
        "schedule_id", "transaction_id"
    )
    payments = Transaction.objects.filter(
        reference_type=ReferenceType.RECURRING,
        type=TransactionType.SEND,
        status=TransactionStatus.COMPLETED,
    ).values_list("reference_id", "id")
    for description, rows in (
        ("completed run has no payment", runs.difference(payments)),
        ("recurring payment has no completed run", payments.difference(runs)),
    ):
        for schedule_id, transaction_id in rows:
            yield f"{description}: schedule_id={schedule_id}, transaction_id={transaction_id}"
