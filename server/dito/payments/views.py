from contextlib import nullcontext
from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.database import use_custom_plans
from dito.core.pagination import get_page
from dito.core.serializers import ActionSerializer, parse_body, parse_query
from dito.payments.activity_selectors import list_transactions
from dito.payments.activity_serializers import (
    TransactionPageSerializer,
    TransactionQuerySerializer,
    TransactionSerializer,
)
from dito.payments.base_views import MoneyView, PreviewView
from dito.payments.limits import get_limits
from dito.payments.models import TransactionType
from dito.payments.previews import preview_exchange, preview_send
from dito.payments.serializers import (
    ActionResolutionSerializer,
    CreateTransactionSerializer,
    LimitsSerializer,
    PreviewSerializer,
    PreviewTransactionSerializer,
)
from dito.payments.services import exchange_money, resolve_action, send_money


class TransactionListView(MoneyView):
    @extend_schema(
        operation_id="listTransactions",
        parameters=[TransactionQuerySerializer],
        responses=TransactionPageSerializer,
    )
    def get(self, request: UserRequest) -> Response:
        filters = parse_query(request, TransactionQuerySerializer)
        cursor = filters.pop("cursor")
        with use_custom_plans() if any(filters.values()) else nullcontext():
            page = get_page(list_transactions(user=request.user, **filters), cursor=cursor)
        return Response(TransactionPageSerializer(page).data)

    @extend_schema(
        operation_id="createTransaction",
        request=CreateTransactionSerializer,
        responses={201: TransactionSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateTransactionSerializer)
        if body.pop("type") == TransactionType.SEND:
            payment = send_money(user=request.user, **body)
        else:
            payment = exchange_money(
                user=request.user,
                idempotency_key=body["idempotency_key"],
                quote_id=body["quote_id"],
                proposal_id=body["proposal_id"],
            )
        return Response(TransactionSerializer(payment).data, status=HTTPStatus.CREATED)


class TransactionPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewTransaction",
        request=PreviewTransactionSerializer,
        responses=PreviewSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, PreviewTransactionSerializer)
        if body["type"] == TransactionType.SEND:
            preview = preview_send(
                user=request.user,
                contact_id=body["contact_id"],
                amount_minor=body["amount_minor"],
                currency=body["currency"],
                source_currency=body["source_currency"],
                quote_id=body["quote_id"],
            )
        else:
            preview = preview_exchange(user=request.user, quote_id=body["quote_id"])
        return Response(PreviewSerializer(preview).data)


class ResolveActionView(APIView):
    @extend_schema(
        operation_id="resolveAction", request=ActionSerializer, responses=ActionResolutionSerializer
    )
    def post(self, request: UserRequest) -> Response:
        resolution = resolve_action(user=request.user, **parse_body(request, ActionSerializer))
        return Response(ActionResolutionSerializer(resolution).data)


class LimitsView(APIView):
    @extend_schema(operation_id="getLimits", responses=LimitsSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(LimitsSerializer(get_limits(user=request.user)).data)
