"""Checks of the ledger's invariants. Each yields one message per mismatch."""

from collections.abc import Callable, Iterator

from django.db import connection, transaction
from django.db.models import Sum

from dito.ledger.models import Balance, Posting

Check = Callable[[], Iterator[str]]

_checks: list[Check] = []


def register_check(check: Check) -> Check:
    """Add `check` to `reconcile_ledger`. Apps import their checks in `AppConfig.ready`."""
    _checks.append(check)
    return check


def find_mismatches() -> list[str]:
    is_outermost_transaction = not connection.in_atomic_block
    with transaction.atomic():
        if is_outermost_transaction:
            # One snapshot, so that concurrent payments do not appear as mismatches.
            connection.cursor().execute("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ")
        return [mismatch for check in _checks for mismatch in check()]


@register_check
def check_entries_sum_to_zero() -> Iterator[str]:
    sums = Posting.objects.values("entry_id", "currency").annotate(sum_minor=Sum("amount_minor"))
    for row in sums.exclude(sum_minor=0):
        yield (
            f"entry does not sum to zero: entry_id={row['entry_id']}, "
            f"currency={row['currency']}, sum_minor={row['sum_minor']}"
        )


@register_check
def check_balances_equal_postings() -> Iterator[str]:
    account_fields = ("user_id", "account", "currency")
    posted = (
        Posting.objects.filter(user__isnull=False)
        .values_list(*account_fields)
        .annotate(sum_minor=Sum("amount_minor"))
        .exclude(sum_minor=0)
    )
    cached = Balance.objects.exclude(amount_minor=0).values_list(*account_fields, "amount_minor")
    for description, rows in (
        ("postings have no equal balance", posted.difference(cached)),
        ("balance has no equal postings", cached.difference(posted)),
    ):
        for user_id, account, currency, amount_minor in rows:
            yield (
                f"{description}: user_id={user_id}, account={account}, "
                f"currency={currency}, amount_minor={amount_minor}"
            )
