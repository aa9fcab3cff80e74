"""Money requests. Every change of status happens under the request's row lock."""

from typing import Protocol
from uuid import UUID

from django.utils import timezone

from dito.accounts.models import User
from dito.contacts.selectors import Person, get_contact, get_person, get_recipient
from dito.contacts.services import mark_contact_used
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.money import format_money
from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.payments.limits import check_transaction_limit
from dito.payments.models import MoneyRequest, ReferenceType, RequestStatus, Transaction
from dito.payments.pricing import redeem_price
from dito.payments.request_selectors import check_request_open, get_money_request
from dito.payments.transfers import Reference, transfer_money
from dito.proposals.models import ProposalAction
from dito.proposals.services import confirm_proposal


class RequestPaymentHandler(Protocol):
    """Runs inside the payment of a request that another feature created."""

    def lock_reference(self, money_request: MoneyRequest) -> None:
        """Lock the referenced object, before the request is locked."""

    def record_payment(self, money_request: MoneyRequest, payment: Transaction) -> None: ...


_payment_handlers: dict[str, RequestPaymentHandler] = {}


def register_payment_handler(reference_type: ReferenceType, handler: RequestPaymentHandler) -> None:
    """Apps register their handlers in `AppConfig.ready`."""
    _payment_handlers[reference_type] = handler


def open_money_request(
    *,
    requester: User,
    payer: Person,
    amount_minor: int,
    currency: str,
    note: str = "",
    reference: Reference | None = None,
) -> MoneyRequest:
    """Create a request and notify `payer`, inside the caller's transaction."""
    check_transaction_limit(amount_minor=amount_minor, currency=currency)
    money_request = MoneyRequest.objects.create(
        requester=requester,
        requester_name=get_person(viewer=payer.user, user=requester).name,
        payer=payer.user,
        payer_name=payer.name,
        amount_minor=amount_minor,
        currency=currency,
        note=note,
        reference_type=reference.type if reference else "",
        reference_id=reference.id if reference else None,
    )
    title = f"{money_request.requester_name} requested {_format_amount(money_request)}"
    _notify_party(money_request.payer, money_request, title)
    publish_change(requester.id)
    return money_request


def close_money_request(money_request: MoneyRequest, status: RequestStatus) -> None:
    _lock_open_request(money_request)
    money_request.status = status
    money_request.save(update_fields=["status"])
    publish_change(money_request.requester_id, money_request.payer_id)


@make_idempotent(MoneyRequest)
def create_money_request(
    *,
    user: User,
    idempotency_key: UUID,
    contact_id: UUID,
    amount_minor: int,
    currency: str,
    note: str = "",
    proposal_id: UUID | None = None,
) -> MoneyRequest:
    contact = get_contact(user=user, contact_id=contact_id)
    payer = get_recipient(contact)
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.REQUEST,
        amount_minor=amount_minor,
        currency=currency,
        contact_ids=[contact_id],
    )
    mark_contact_used(contact)
    return open_money_request(
        requester=user, payer=payer, amount_minor=amount_minor, currency=currency, note=note
    )


@make_idempotent(Transaction)
def pay_money_request(
    *, user: User, idempotency_key: UUID, request_id: UUID, quote_id: UUID | None = None
) -> Transaction:
    money_request = get_money_request(user=user, request_id=request_id, direction="incoming")
    handler = _payment_handlers.get(money_request.reference_type)
    if handler:
        handler.lock_reference(money_request)
    close_money_request(money_request, RequestStatus.PAID)
    payment = transfer_money(
        sender=user,
        idempotency_key=idempotency_key,
        recipient=Person(money_request.requester_name, money_request.requester),
        price=redeem_price(
            user=user,
            amount_minor=money_request.amount_minor,
            currency=money_request.currency,
            quote_id=quote_id,
        ),
        note=money_request.note,
        reference=Reference(ReferenceType.REQUEST, money_request.id),
    )
    if handler:
        handler.record_payment(money_request, payment)
    return payment


@make_idempotent(MoneyRequest)
def decline_money_request(*, user: User, idempotency_key: UUID, request_id: UUID) -> MoneyRequest:
    money_request = get_money_request(user=user, request_id=request_id, direction="incoming")
    close_money_request(money_request, RequestStatus.DECLINED)
    title = f"{money_request.payer_name} declined your request for {_format_amount(money_request)}"
    _notify_party(money_request.requester, money_request, title)
    return money_request


@make_idempotent(MoneyRequest)
def cancel_money_request(*, user: User, idempotency_key: UUID, request_id: UUID) -> MoneyRequest:
    money_request = get_money_request(user=user, request_id=request_id, direction="outgoing")
    close_money_request(money_request, RequestStatus.CANCELLED)
    return money_request


@make_idempotent(MoneyRequest)
def send_request_reminder(*, user: User, idempotency_key: UUID, request_id: UUID) -> MoneyRequest:
    money_request = get_money_request(user=user, request_id=request_id, direction="outgoing")
    _lock_open_request(money_request)
    if not money_request.can_remind:
        raise RefusalError("reminder_too_soon", "You can send one reminder a day.")
    money_request.reminded_at = timezone.now()
    money_request.save(update_fields=["reminded_at"])
    title = f"Reminder: {money_request.requester_name} requested {_format_amount(money_request)}"
    _notify_party(money_request.payer, money_request, title)
    return money_request


def _lock_open_request(money_request: MoneyRequest) -> None:
    money_request.refresh_from_db(
        fields=["status", "reminded_at"],
        from_queryset=MoneyRequest.objects.select_for_update(no_key=True),
    )
    check_request_open(money_request)


def _format_amount(money_request: MoneyRequest) -> str:
    return format_money(money_request.amount_minor, money_request.currency)


def _notify_party(user: User, money_request: MoneyRequest, title: str) -> None:
    notify_user(
        user=user,
        category=NotificationCategory.REQUESTS,
        title=title,
        body=money_request.note,
        link=f"/requests/{money_request.id}",
    )
