from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.accounts.permissions import IsVerifiedOrReadOnly
from dito.core.serializers import parse_body
from dito.core.throttling import UserThrottle
from dito.funding.card_services import link_card, remove_card
from dito.funding.gateway import CardDetails
from dito.funding.previews import preview_deposit, preview_withdrawal
from dito.funding.selectors import get_card_list
from dito.funding.serializers import (
    CardListSerializer,
    CardPaymentSerializer,
    CardSerializer,
    CreateCardPaymentSerializer,
    LinkCardSerializer,
)
from dito.funding.services import deposit_money, withdraw_money
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.base_views import MoneyView, PreviewView
from dito.payments.serializers import PreviewSerializer


class LinkCardThrottle(UserThrottle):
    scope = "link_card"


class CardListView(APIView):
    permission_classes = [IsVerifiedOrReadOnly]
    throttle_classes = [LinkCardThrottle]

    @extend_schema(operation_id="listCards", responses=CardListSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(CardListSerializer(get_card_list(user=request.user)).data)

    @extend_schema(
        operation_id="linkCard", request=LinkCardSerializer, responses={201: CardSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, LinkCardSerializer)
        idempotency_key = body.pop("idempotency_key")
        details = CardDetails(**body)
        card = link_card(user=request.user, idempotency_key=idempotency_key, details=details)
        return Response(CardSerializer(card).data, status=HTTPStatus.CREATED)


class CardView(MoneyView):
    @extend_schema(operation_id="removeCard", responses={204: None})
    def delete(self, request: UserRequest, id: UUID) -> Response:
        remove_card(user=request.user, card_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class DepositListView(MoneyView):
    @extend_schema(
        operation_id="createDeposit",
        request=CreateCardPaymentSerializer,
        responses={201: TransactionSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateCardPaymentSerializer)
        deposit = deposit_money(user=request.user, **body)
        return Response(TransactionSerializer(deposit).data, status=HTTPStatus.CREATED)


class DepositPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewDeposit", request=CardPaymentSerializer, responses=PreviewSerializer
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CardPaymentSerializer)
        return Response(PreviewSerializer(preview_deposit(user=request.user, **body)).data)


class WithdrawalListView(MoneyView):
    @extend_schema(
        operation_id="createWithdrawal",
        request=CreateCardPaymentSerializer,
        responses={201: TransactionSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateCardPaymentSerializer)
        withdrawal = withdraw_money(user=request.user, **body)
        return Response(TransactionSerializer(withdrawal).data, status=HTTPStatus.CREATED)


class WithdrawalPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewWithdrawal", request=CardPaymentSerializer, responses=PreviewSerializer
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CardPaymentSerializer)
        return Response(PreviewSerializer(preview_withdrawal(user=request.user, **body)).data)
