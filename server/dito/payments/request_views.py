from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.response import Response

from dito.accounts.authentication import UserRequest
from dito.core.pagination import get_page
from dito.core.serializers import ActionSerializer, parse_body, parse_query
from dito.payments import request_services
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.base_views import MoneyView, PreviewView
from dito.payments.models import MoneyRequest
from dito.payments.previews import preview_money_request, preview_request_payment
from dito.payments.request_selectors import (
    get_money_request,
    list_money_requests,
)
from dito.payments.request_serializers import (
    DIRECTIONS,
    CreateMoneyRequestSerializer,
    MoneyRequestPageSerializer,
    MoneyRequestQuerySerializer,
    MoneyRequestSerializer,
    PayMoneyRequestSerializer,
    PreviewMoneyRequestSerializer,
    PreviewRequestPaymentSerializer,
)
from dito.payments.serializers import PreviewSerializer


def render_money_request(
    request: UserRequest, money_request: MoneyRequest, status: int = HTTPStatus.OK
) -> Response:
    serializer = MoneyRequestSerializer(money_request, context={"user": request.user})
    return Response(serializer.data, status=status)


class RequestListView(MoneyView):
    @extend_schema(
        operation_id="listRequests",
        parameters=[MoneyRequestQuerySerializer],
        responses=MoneyRequestPageSerializer,
    )
    def get(self, request: UserRequest) -> Response:
        query = parse_query(request, MoneyRequestQuerySerializer)
        requests_by_direction = [
            list_money_requests(user=request.user, direction=direction, status=query.get("status"))
            for direction in DIRECTIONS
            if direction == query.get("direction", direction)
        ]
        page = get_page(*requests_by_direction, cursor=query["cursor"])
        return Response(MoneyRequestPageSerializer(page, context={"user": request.user}).data)

    @extend_schema(
        operation_id="createRequest",
        request=CreateMoneyRequestSerializer,
        responses={201: MoneyRequestSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateMoneyRequestSerializer)
        money_request = request_services.create_money_request(user=request.user, **body)
        return render_money_request(request, money_request, HTTPStatus.CREATED)


class RequestPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewRequest",
        request=PreviewMoneyRequestSerializer,
        responses=PreviewSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, PreviewMoneyRequestSerializer)
        return Response(PreviewSerializer(preview_money_request(user=request.user, **body)).data)


class RequestView(MoneyView):
    @extend_schema(operation_id="getRequest", responses=MoneyRequestSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        return render_money_request(request, get_money_request(user=request.user, request_id=id))


class RequestPaymentPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewRequestPayment",
        request=PreviewRequestPaymentSerializer,
        responses=PreviewSerializer,
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, PreviewRequestPaymentSerializer)
        preview = preview_request_payment(user=request.user, request_id=id, **body)
        return Response(PreviewSerializer(preview).data)


class PayRequestView(MoneyView):
    @extend_schema(
        operation_id="payRequest",
        request=PayMoneyRequestSerializer,
        responses={201: TransactionSerializer},
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, PayMoneyRequestSerializer)
        payment = request_services.pay_money_request(user=request.user, request_id=id, **body)
        return Response(TransactionSerializer(payment).data, status=HTTPStatus.CREATED)


class RequestActionView(MoneyView):
    run_action: Callable[..., MoneyRequest]

    @extend_schema(request=ActionSerializer, responses=MoneyRequestSerializer)
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        money_request = self.run_action(user=request.user, request_id=id, **body)
        return render_money_request(request, money_request)


@extend_schema_view(post=extend_schema(operation_id="declineRequest"))
class DeclineRequestView(RequestActionView):
    run_action = staticmethod(request_services.decline_money_request)


@extend_schema_view(post=extend_schema(operation_id="cancelRequest"))
class CancelRequestView(RequestActionView):
    run_action = staticmethod(request_services.cancel_money_request)


@extend_schema_view(post=extend_schema(operation_id="remindRequest"))
class RemindRequestView(RequestActionView):
    run_action = staticmethod(request_services.send_request_reminder)
