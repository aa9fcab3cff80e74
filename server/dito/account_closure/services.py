"""Deletion requests, and the closing of an account that holds and owes nothing."""

from contextlib import suppress
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from dito.account_closure.erasure import (
    erase_from_other_accounts,
    erase_own_data,
    erase_tab_notifications,
)
from dito.account_closure.models import DeletionRequest, DeletionStatus
from dito.account_closure.selectors import list_blockers
from dito.accounts.models import User
from dito.accounts.selectors import lock_user
from dito.contacts.services import lock_related_contacts
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.ledger.services import close_balances
from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.models import MoneyRequest, RequestStatus, TransactionStatus
from dito.payments.request_services import close_money_request
from dito.proposals.services import cancel_open_proposal
from dito.recurring.services import end_schedules_to_recipient, end_user_schedules
from dito.savings.services import close_savings_account
from dito.tabs.services import pseudonymize_memberships


class _ClosureBlockedError(Exception):
    pass


def request_deletion(*, user: User, idempotency_key: UUID) -> None:
    """Record the request, and close the account at once if nothing blocks it."""
    _record_request(user=user, idempotency_key=idempotency_key)
    close_account_if_possible(user=user)


@transaction.atomic
def withdraw_deletion_request(*, user: User) -> None:
    lock_user(user)
    _resolve_open_request(user, DeletionStatus.WITHDRAWN)
    publish_change(user.id)


def close_account_if_possible(*, user: User) -> None:
    """Close and erase the account if it has an open request and nothing blocks it."""
    if list_blockers(user=user):
        return
    # Money can arrive after that unlocked check. A blocker found under the locks rolls all back.
    with suppress(_ClosureBlockedError), transaction.atomic():
        lock_user(user)
        if _resolve_open_request(user, DeletionStatus.COMPLETED):
            _end_commitments(user)
            _close_ledger_accounts(user)
            erase_from_other_accounts(user)
            erase_own_data(user)


@make_idempotent(DeletionRequest)
def _record_request(*, user: User, idempotency_key: UUID) -> DeletionRequest:
    lock_user(user)
    current_request = user.deletion_requests.exclude(status=DeletionStatus.WITHDRAWN).first()
    if current_request is not None:
        return current_request
    if list_blockers(user=user):
        notify_user(
            user=user,
            category=NotificationCategory.ACCOUNT,
            title="You asked us to delete your account",
            body="It closes once it’s empty. Until then you can change your mind.",
            link="/profile/delete",
        )
    return DeletionRequest.objects.create(user=user)


def _resolve_open_request(user: User, status: DeletionStatus) -> bool:
    open_requests = user.deletion_requests.filter(status=DeletionStatus.OPEN)
    return open_requests.update(status=status, resolved_at=timezone.now()) > 0


def _end_commitments(user: User) -> None:
    """End whatever could move money later. Payments lock these rows before the balances."""
    cancel_open_proposal(user=user)
    lock_related_contacts(user=user)
    end_user_schedules(user=user)
    end_schedules_to_recipient(recipient=user)
    erase_tab_notifications(user)
    try:
        pseudonymize_memberships(user=user)
    except RefusalError as refusal:
        raise _ClosureBlockedError from refusal
    open_requests = MoneyRequest.objects.filter(
        Q(requester=user) | Q(payer=user), status=RequestStatus.OPEN
    )
    for money_request in open_requests.select_for_update(no_key=True).order_by("id"):
        close_money_request(money_request, RequestStatus.CANCELLED)
    # Waits for a deposit that is starting, which locks its card but no balance.
    user.cards.update(is_removed=True)


def _close_ledger_accounts(user: User) -> None:
    if not close_savings_account(user=user) or not close_balances(user_id=user.id):
        raise _ClosureBlockedError
    if user.transactions.filter(status=TransactionStatus.PENDING).exists():
        raise _ClosureBlockedError
