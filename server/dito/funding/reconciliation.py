from collections import Counter
from collections.abc import Iterator

from django.db.models import F, Sum

from dito.ledger.models import Account, Posting
from dito.ledger.reconciliation import register_check
from dito.payments.models import Transaction, TransactionType
from dito.payments.reconciliation import IS_DEBITED


@register_check
def check_card_clearing_equals_activity() -> Iterator[str]:
    """Card clearing holds the withdrawals that were debited, less the deposits that arrived."""
    postings = Posting.objects.filter(account=Account.CARD_CLEARING)
    withdrawals = Transaction.objects.filter(IS_DEBITED, type=TransactionType.WITHDRAWAL)
    # A deposit that went to suspense is failed, but has an entry.
    deposits = Transaction.objects.filter(type=TransactionType.DEPOSIT, entry_id__isnull=False)
    differences: Counter[str] = Counter()
    for sums in (
        postings.values_list("currency").annotate(sum_minor=Sum("amount_minor")),
        withdrawals.values_list("currency").annotate(sum_minor=Sum(-F("amount_minor"))),
        deposits.values_list("currency").annotate(sum_minor=Sum("amount_minor")),
    ):
        differences.update(dict(sums))
    for currency, difference_minor in differences.items():
        if difference_minor:
            yield (
                f"card clearing does not equal deposits and withdrawals: currency={currency}, "
                f"difference_minor={difference_minor}"
            )
