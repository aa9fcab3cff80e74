from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.payments.models import Transaction


def list_transactions(
    *,
    user: User,
    transaction_type: str | None = None,
    status: str | None = None,
    currency: str | None = None,
) -> QuerySet[Transaction]:
    transactions = Transaction.objects.filter(user=user)
    if transaction_type:
        transactions = transactions.filter(type=transaction_type)
    if status:
        transactions = transactions.filter(status=status)
    if currency:
        transactions = transactions.filter(Q(currency=currency) | Q(counter_currency=currency))
    return transactions


def get_transaction(*, user: User, transaction_id: UUID) -> Transaction:
    return get_object_or_404(user.transactions, id=transaction_id)
