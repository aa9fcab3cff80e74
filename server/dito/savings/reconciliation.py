from collections.abc import Iterator

from django.db.models import BigIntegerField, Case, F, Sum, When

from dito.ledger.models import Account, Balance
from dito.ledger.reconciliation import register_check
from dito.payments.models import Transaction, TransactionType
from dito.savings.models import SavingsAccount

SAVINGS_TYPES = [TransactionType.SAVINGS_IN, TransactionType.SAVINGS_OUT, TransactionType.INTEREST]


@register_check
def check_activity_equals_savings() -> Iterator[str]:
    change = Case(
        When(type=TransactionType.SAVINGS_OUT, then=-F("amount_minor")),
        default=F("amount_minor"),
        output_field=BigIntegerField(),
    )
    activity = (
        Transaction.objects.filter(type__in=SAVINGS_TYPES)
        .values_list("user_id")
        .annotate(sum_minor=Sum(change))
        .exclude(sum_minor=0)
    )
    balances = Balance.objects.filter(account=Account.SAVINGS, amount_minor__gt=0).values_list(
        "user_id", "amount_minor"
    )
    for user_id, amount_minor in [*activity.difference(balances), *balances.difference(activity)]:
        yield f"activity does not equal savings: user_id={user_id}, amount_minor={amount_minor}"


@register_check
def check_savings_accrue() -> Iterator[str]:
    balances = Balance.objects.filter(account=Account.SAVINGS, amount_minor__gt=0)
    accounts = SavingsAccount.objects.values_list("user_id")
    for (user_id,) in balances.values_list("user_id").difference(accounts):
        yield f"savings balance has no account to accrue on: user_id={user_id}"
