from http import HTTPStatus
from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.payments.models import MoneyRequest, RequestStatus


def list_money_requests(
    *, user: User, direction: str | None = None, status: str | None = None
) -> QuerySet[MoneyRequest]:
    party_filters = {"incoming": Q(payer=user), "outgoing": Q(requester=user)}
    party_filter = party_filters[direction] if direction else Q(payer=user) | Q(requester=user)
    requests = MoneyRequest.objects.filter(party_filter).select_related("requester", "payer")
    return requests.filter(status=status) if status else requests


def get_money_request(
    *, user: User, request_id: UUID, direction: str | None = None
) -> MoneyRequest:
    return get_object_or_404(list_money_requests(user=user, direction=direction), id=request_id)


def check_request_open(money_request: MoneyRequest) -> None:
    if money_request.status != RequestStatus.OPEN:
        raise RefusalError(
            "request_closed",
            f"This request was already {money_request.status}.",
            status=HTTPStatus.CONFLICT,
        )
