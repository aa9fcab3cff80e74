"""Submits a committed, pending `Transaction` to its provider and applies the final status.

The transaction's id is the provider reference. A provider must treat a repeated reference as the
same payment, because a submission whose outcome is unknown is sent again.
"""

import logging
from collections.abc import Callable
from dataclasses import dataclass
from enum import StrEnum

from django.db import transaction

from dito.core.money import format_money
from dito.ledger.errors import AccountClosedError
from dito.ledger.models import Account
from dito.ledger.services import Line, post_entry
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.models import Transaction, TransactionStatus, TransactionType
from dito.payments.transfers import complete_transaction, fail_transaction, lock_pending_transaction

logger = logging.getLogger(__name__)


class ProviderStatus(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    NOT_FOUND = "not_found"


@dataclass(frozen=True)
class ProviderResult:
    status: ProviderStatus
    # Shown to the user when `status` is FAILED.
    failure_reason: str = ""


class ProviderTimeoutError(Exception):
    """The provider gave no answer, so the call may or may not have taken effect."""


@dataclass(frozen=True)
class ProviderRoute:
    """How one transaction type reaches its provider."""

    # Names the payment in a notification, as in "Your withdrawal of $5.00 went through".
    label: str
    clearing_account: Account
    submit: Callable[[Transaction], ProviderResult]
    get_status: Callable[[Transaction], ProviderResult]


_routes: dict[str, ProviderRoute] = {}


def register_provider_route(transaction_type: TransactionType, route: ProviderRoute) -> None:
    """Apps register their routes in `AppConfig.ready`."""
    _routes[transaction_type] = route


def submit_payment(payment: Transaction) -> Transaction:
    """Submit `payment` if it is pending and return its current state.

    Call it after the pending row is committed, outside any database transaction.
    """
    if payment.status == TransactionStatus.PENDING:
        _apply_result(payment, _call_provider(_routes[payment.type].submit, payment))
        payment.refresh_from_db()
    return payment


def resolve_payment(payment: Transaction) -> None:
    """Poll the provider for `payment`, and resubmit it if the provider never received it."""
    route = _routes[payment.type]
    result = _call_provider(route.get_status, payment)
    if result.status == ProviderStatus.NOT_FOUND:
        result = _call_provider(route.submit, payment)
    with transaction.atomic():
        resolved_payment = _apply_result(payment, result)
        if resolved_payment is not None:
            _notify_outcome(resolved_payment)


def _call_provider(
    call: Callable[[Transaction], ProviderResult], payment: Transaction
) -> ProviderResult:
    try:
        return call(payment)
    except ProviderTimeoutError:
        logger.warning("provider call timed out: transaction_id=%s", payment.id)
    except Exception:
        # The row is committed and the outcome unknown, so the caller must not see a failure.
        logger.exception("provider call failed: transaction_id=%s", payment.id)
    return ProviderResult(ProviderStatus.PENDING)


@transaction.atomic
def _apply_result(payment: Transaction, result: ProviderResult) -> Transaction | None:
    """Return the row if this call gave it its final status."""
    if result.status not in (ProviderStatus.SUCCEEDED, ProviderStatus.FAILED):
        return None
    pending = lock_pending_transaction(payment.id)
    if pending is None:
        return None
    if result.status == ProviderStatus.FAILED:
        fail_transaction(pending, reason=result.failure_reason or "The payment was declined.")
    elif pending.type == TransactionType.DEPOSIT:
        _credit_deposit(pending)
    else:
        complete_transaction(pending)
    return pending


def _credit_deposit(deposit: Transaction) -> None:
    currency, amount_minor = deposit.currency, deposit.amount_minor
    debit = Line(_routes[deposit.type].clearing_account, currency, -amount_minor)
    try:
        with transaction.atomic():
            credit = Line(Account.WALLET, currency, amount_minor, deposit.user_id)
            deposit.entry_id = post_entry([debit, credit])
    except AccountClosedError:
        fail_transaction(deposit, reason="The account closed before the money arrived.")
        deposit.entry_id = post_entry([debit, Line(Account.SUSPENSE, currency, amount_minor)])
        deposit.save(update_fields=["entry_id"])
        logger.error("deposit was credited to suspense: transaction_id=%s", deposit.id)
    else:
        complete_transaction(deposit)


def _notify_outcome(payment: Transaction) -> None:
    if not payment.user.is_active:
        return
    amount = format_money(payment.amount_minor, payment.currency)
    outcome = "went through" if payment.status == TransactionStatus.COMPLETED else "failed"
    notify_user(
        user=payment.user,
        category=NotificationCategory.PAYMENTS,
        title=f"Your {_routes[payment.type].label} of {amount} {outcome}",
        body=payment.failure_reason,
        link=f"/transactions/{payment.id}",
    )
