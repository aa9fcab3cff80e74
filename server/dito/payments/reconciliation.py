from collections.abc import Iterator

from django.db.models import BigIntegerField, Case, F, Q, Sum, When
from django.db.models.functions import TruncDate

from dito.ledger.models import Account, Balance
from dito.ledger.reconciliation import register_check
from dito.payments.models import DailyUsage, Transaction, TransactionStatus, TransactionType

WALLET_DEBIT_TYPES = [
    TransactionType.SEND,
    TransactionType.EXCHANGE,
    TransactionType.PIX,
    TransactionType.SAVINGS_IN,
    TransactionType.WITHDRAWAL,
]
WALLET_CREDIT_TYPES = [
    TransactionType.DEPOSIT,
    TransactionType.RECEIVE,
    TransactionType.SAVINGS_OUT,
    TransactionType.REFUND,
]
IS_COMPLETED = Q(status=TransactionStatus.COMPLETED)
# A debit leaves the wallet while it is pending; a credit arrives only when it completes.
IS_DEBITED = IS_COMPLETED | Q(status=TransactionStatus.PENDING)


@register_check
def check_activity_equals_wallets() -> Iterator[str]:
    wallet_change = Case(
        When(IS_DEBITED & Q(type__in=WALLET_DEBIT_TYPES), then=-F("amount_minor") - F("fee_minor")),
        When(IS_COMPLETED & Q(type__in=WALLET_CREDIT_TYPES), then=F("amount_minor")),
        output_field=BigIntegerField(),
    )
    exchanges = Transaction.objects.filter(IS_COMPLETED, type=TransactionType.EXCHANGE)
    wallets = Balance.objects.filter(account=Account.WALLET)
    differences: dict[tuple[object, object], int] = {}
    for rows in (
        Transaction.objects.values_list("user_id", "currency").annotate(sum=Sum(wallet_change)),
        exchanges.values_list("user_id", "counter_currency").annotate(Sum("counter_amount_minor")),
        wallets.values_list("user_id", "currency", -F("amount_minor")),
    ):
        for user_id, currency, amount_minor in rows.iterator():
            key = (user_id, currency)
            differences[key] = differences.get(key, 0) + (amount_minor or 0)
    for (user_id, currency), difference_minor in differences.items():
        if difference_minor:
            yield (
                f"activity does not equal the wallet: user_id={user_id}, currency={currency}, "
                f"difference_minor={difference_minor}"
            )


@register_check
def check_daily_usage_equals_activity() -> Iterator[str]:
    counted = (
        Transaction.objects.filter(IS_DEBITED, limit_usd_minor__gt=0)
        .annotate(day=TruncDate("created_at"))
        .values_list("user_id", "day")
        .annotate(usd_minor=Sum("limit_usd_minor"))
    )
    stored = DailyUsage.objects.exclude(usd_minor=0).values_list("user_id", "date", "usd_minor")
    for user_id, day, usd_minor in [*counted.difference(stored), *stored.difference(counted)]:
        yield f"daily usage differs: user_id={user_id}, date={day}, usd_minor={usd_minor}"
