"""The one path by which money leaves a wallet for another user or a provider."""

from typing import Any, NamedTuple
from uuid import UUID

from django.utils import timezone

from dito.accounts.models import User
from dito.contacts.selectors import Person
from dito.core.idempotency import derive_action_id
from dito.core.money import format_money
from dito.ledger.errors import AccountClosedError
from dito.ledger.models import Account
from dito.ledger.services import Line, post_entry, reverse_entry
from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.limits import check_transaction_limit, consume_daily_limit, restore_daily_limit
from dito.payments.models import ReferenceType, Transaction, TransactionStatus, TransactionType
from dito.payments.pricing import Price


class Reference(NamedTuple):
    type: ReferenceType
    id: UUID


def transfer_money(
    *,
    sender: User,
    idempotency_key: UUID,
    recipient: Person,
    price: Price,
    note: str = "",
    reference: Reference | None = None,
) -> Transaction:
    """Pay `recipient` inside the caller's transaction and return the sender's row."""
    if not recipient.user.is_verified:
        raise AccountClosedError
    shared_fields: dict[str, Any] = {
        "status": TransactionStatus.COMPLETED,
        "note": note,
        "reference_type": reference.type if reference else "",
        "reference_id": reference.id if reference else None,
    }
    sent = _debit_wallet(
        user=sender,
        idempotency_key=idempotency_key,
        price=price,
        credit=Line(Account.WALLET, price.currency, price.amount_minor, recipient.user.id),
        type=TransactionType.SEND,
        title=recipient.name,
        counterparty=recipient.user,
        **shared_fields,
    )
    received = Transaction(
        user=recipient.user,
        type=TransactionType.RECEIVE,
        title=sender.display_name,
        counterparty=sender,
        amount_minor=price.amount_minor,
        currency=price.currency,
        entry_id=sent.entry_id,
        created_at=sent.created_at,
        **shared_fields,
    )
    Transaction.objects.bulk_create([sent, received])
    notify_user(
        user=recipient.user,
        category=NotificationCategory.PAYMENTS,
        title=f"{sender.display_name} sent you {format_money(price.amount_minor, price.currency)}",
        body=note,
        link=f"/transactions/{received.id}",
    )
    return sent


def start_outgoing_payment(
    *,
    user: User,
    idempotency_key: UUID,
    price: Price,
    clearing_account: Account,
    transaction_type: TransactionType,
    title: str,
    note: str = "",
) -> Transaction:
    """Debit `price` into `clearing_account` as a pending payment, before a provider is called."""
    payment = _debit_wallet(
        user=user,
        idempotency_key=idempotency_key,
        price=price,
        credit=Line(clearing_account, price.currency, price.amount_minor),
        type=transaction_type,
        status=TransactionStatus.PENDING,
        title=title,
        note=note,
    )
    payment.save(force_insert=True)
    return payment


def lock_pending_transaction(transaction_id: UUID) -> Transaction | None:
    """Lock the row for its final status, or return None if it already has one."""
    pending = Transaction.objects.filter(id=transaction_id, status=TransactionStatus.PENDING)
    return pending.select_for_update(no_key=True).first()


def complete_transaction(pending: Transaction) -> None:
    pending.status = TransactionStatus.COMPLETED
    pending.save(update_fields=["status", "entry_id"])
    publish_change(pending.user_id)


def fail_transaction(pending: Transaction, *, reason: str) -> None:
    """Mark a locked, pending row failed, and refund in full whatever it debited."""
    if pending.entry_id is not None:
        restore_daily_limit(pending)
        reverse_entry(pending.entry_id)
    pending.status = TransactionStatus.FAILED
    pending.failure_reason = reason
    pending.save(update_fields=["status", "failure_reason"])
    publish_change(pending.user_id)


def _debit_wallet(
    *, user: User, idempotency_key: UUID, price: Price, credit: Line, **transaction_fields: Any
) -> Transaction:
    """Apply both limits, post the entry and return the payer's unsaved row."""
    now = timezone.now()
    usd_minor = check_transaction_limit(
        amount_minor=price.source_amount_minor, currency=price.source_currency
    )
    consume_daily_limit(user=user, usd_minor=usd_minor, day=now.date())
    entry_id = post_entry([*price.build_debit_lines(user.id), credit])
    publish_change(user.id)
    return Transaction(
        id=derive_action_id(user_id=user.id, idempotency_key=idempotency_key),
        user=user,
        idempotency_key=idempotency_key,
        entry_id=entry_id,
        limit_usd_minor=usd_minor,
        created_at=now,
        **price.build_transaction_fields(),
        **transaction_fields,
    )
