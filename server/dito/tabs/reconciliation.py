from collections import Counter
from collections.abc import Iterator
from uuid import UUID

from django.db.models import F, Q, Sum
from django.db.models.functions import Coalesce

from dito.ledger.reconciliation import register_check
from dito.payments.models import TransactionStatus
from dito.tabs.models import EntryKind, Member, Share, Tab, TabEntry


@register_check
def check_shares_equal_entries() -> Iterator[str]:
    entries = TabEntry.objects.annotate(
        shares_minor=Sum("shares__amount_minor", default=0),
        disputed_shares_minor=Sum(
            "shares__amount_minor", filter=Q(shares__is_disputed=True), default=0
        ),
    )
    for entry in entries.exclude(
        tab_amount_minor=F("shares_minor"), disputed_minor=F("disputed_shares_minor")
    ):
        yield (
            f"shares do not equal the tab entry: entry_id={entry.id}, "
            f"tab_amount_minor={entry.tab_amount_minor}, shares_minor={entry.shares_minor}"
        )


@register_check
def check_nets_equal_shares() -> Iterator[str]:
    """Each share is added once and subtracted once, so nets that pass also sum to zero."""
    shares = Share.objects.filter(is_disputed=False, entry__is_deleted=False)
    differences: Counter[UUID] = Counter()
    for rows in (
        shares.values_list("entry__payer_id").annotate(sum_minor=Sum("amount_minor")),
        shares.values_list("member_id").annotate(sum_minor=-Sum("amount_minor")),
        Member.objects.values_list("id", -F("net_minor")),
    ):
        for member_id, amount_minor in rows.iterator():
            differences[member_id] += amount_minor
    for member_id, difference_minor in differences.items():
        if difference_minor:
            yield f"tab net differs: member_id={member_id}, difference_minor={difference_minor}"


@register_check
def check_tab_totals_equal_expenses() -> Iterator[str]:
    is_counted = Q(entries__kind=EntryKind.EXPENSE, entries__is_deleted=False)
    tabs = Tab.objects.annotate(
        expenses_minor=Sum("entries__tab_amount_minor", filter=is_counted, default=0)
    )
    for tab in tabs.exclude(spent_minor=F("expenses_minor")):
        yield (
            f"tab total differs: tab_id={tab.id}, spent_minor={tab.spent_minor}, "
            f"expenses_minor={tab.expenses_minor}"
        )


@register_check
def check_repayments_equal_transactions() -> Iterator[str]:
    for entry in TabEntry.objects.filter(kind=EntryKind.PAYMENT).exclude(
        transaction__status=TransactionStatus.COMPLETED,
        amount_minor=Coalesce("transaction__counter_amount_minor", "transaction__amount_minor"),
        currency=Coalesce("transaction__counter_currency", "transaction__currency"),
    ):
        yield f"tab repayment does not equal its transaction: entry_id={entry.id}"
