from collections.abc import Sequence
from datetime import date, datetime, time
from typing import NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.contacts.selectors import Person
from dito.payments.activity_search import build_search_filter
from dito.payments.models import Transaction, TransactionType


class TransactionParty(NamedTuple):
    person: Person
    contact_id: UUID | None


def list_transactions(
    *,
    user: User,
    search: str = "",
    transaction_types: Sequence[str] = (),
    status: str | None = None,
    currency: str | None = None,
    start_date: date | None = None,
    end_date: date | None = None,
) -> QuerySet[Transaction]:
    """Evaluate a filtered result inside `use_custom_plans`.

    `start_date` and `end_date` are inclusive days in the user's time zone.
    """
    transactions = Transaction.objects.filter(build_search_filter(search), user=user)
    if transaction_types:
        transactions = transactions.filter(type__in=transaction_types)
    if status:
        transactions = transactions.filter(status=status)
    if currency:
        is_exchange_into_currency = Q(type=TransactionType.EXCHANGE, counter_currency=currency)
        transactions = transactions.filter(Q(currency=currency) | is_exchange_into_currency)
    if start_date:
        start_time = datetime.combine(start_date, time.min, user.zone_info)
        transactions = transactions.filter(created_at__gte=start_time)
    if end_date:
        end_time = datetime.combine(end_date, time.max, user.zone_info)
        transactions = transactions.filter(created_at__lte=end_time)
    return transactions


def get_transaction(*, user: User, transaction_id: UUID) -> Transaction:
    return get_object_or_404(user.transactions, id=transaction_id)


def find_transaction_party(transaction: Transaction) -> TransactionParty | None:
    """Return the other user of `transaction`, unless that account can no longer be paid."""
    counterparty = transaction.counterparty
    if counterparty is None or not counterparty.is_verified:
        return None
    contacts = transaction.user.contacts.filter(counterparty=counterparty, is_removed=False)
    contact_id = contacts.values_list("id", flat=True).first()
    return TransactionParty(Person(transaction.title, counterparty), contact_id)
