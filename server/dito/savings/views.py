from collections.abc import Callable
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.money import format_money
from dito.core.serializers import ActionSerializer, parse_body, parse_query
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.base_views import MoneyView, PreviewView
from dito.payments.limits import TRANSACTION_LIMIT_USD_MINOR
from dito.payments.models import Transaction
from dito.savings import previews, selectors, services
from dito.savings.interest import format_rate
from dito.savings.models import SAVINGS_CURRENCY, TERMS_VERSION
from dito.savings.serializers import (
    DAY_COUNTS_BY_PERIOD,
    CreateSavingsMoveSerializer,
    PreviewSavingsMoveSerializer,
    SavingsHistoryQuerySerializer,
    SavingsHistorySerializer,
    SavingsPreviewSerializer,
    SavingsSerializer,
)


@require_safe
def render_terms(request: HttpRequest) -> HttpResponse:
    context = {
        "version": TERMS_VERSION,
        "rate": format_rate(selectors.get_current_rate_bps()),
        "transaction_limit": format_money(TRANSACTION_LIMIT_USD_MINOR, SAVINGS_CURRENCY),
    }
    return render(request, "savings/terms.html", context)


def render_savings(request: UserRequest) -> Response:
    savings = selectors.get_savings(user=request.user)
    return Response(SavingsSerializer(savings, context={"request": request}).data)


class SavingsView(APIView):
    @extend_schema(operation_id="getSavings", responses=SavingsSerializer)
    def get(self, request: UserRequest) -> Response:
        return render_savings(request)


class HistoryView(APIView):
    @extend_schema(
        operation_id="getSavingsHistory",
        parameters=[SavingsHistoryQuerySerializer],
        responses=SavingsHistorySerializer,
    )
    def get(self, request: UserRequest) -> Response:
        period = parse_query(request, SavingsHistoryQuerySerializer)["period"]
        history = {
            "points": selectors.list_balance_history(
                user=request.user, day_count=DAY_COUNTS_BY_PERIOD[period]
            ),
            "latest_transactions": selectors.list_latest_transactions(user=request.user),
        }
        return Response(SavingsHistorySerializer(history).data)


class AcceptTermsView(MoneyView):
    @extend_schema(
        operation_id="acceptSavingsTerms", request=ActionSerializer, responses=SavingsSerializer
    )
    def post(self, request: UserRequest) -> Response:
        services.accept_terms(user=request.user, **parse_body(request, ActionSerializer))
        return render_savings(request)


class MovePreviewView(PreviewView):
    preview_move: Callable[..., previews.SavingsPreview]

    @extend_schema(request=PreviewSavingsMoveSerializer, responses=SavingsPreviewSerializer)
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, PreviewSavingsMoveSerializer)
        return Response(SavingsPreviewSerializer(self.preview_move(user=request.user, **body)).data)


class MoveView(MoneyView):
    move_money: Callable[..., Transaction]

    @extend_schema(request=CreateSavingsMoveSerializer, responses={201: TransactionSerializer})
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateSavingsMoveSerializer)
        move = self.move_money(user=request.user, **body)
        return Response(TransactionSerializer(move).data, status=HTTPStatus.CREATED)


@extend_schema_view(post=extend_schema(operation_id="previewSavingsDeposit"))
class DepositPreviewView(MovePreviewView):
    preview_move = staticmethod(previews.preview_savings_deposit)


@extend_schema_view(post=extend_schema(operation_id="previewSavingsWithdrawal"))
class WithdrawalPreviewView(MovePreviewView):
    preview_move = staticmethod(previews.preview_savings_withdrawal)


@extend_schema_view(post=extend_schema(operation_id="createSavingsDeposit"))
class DepositView(MoveView):
    move_money = staticmethod(services.deposit_to_savings)


@extend_schema_view(post=extend_schema(operation_id="createSavingsWithdrawal"))
class WithdrawalView(MoveView):
    move_money = staticmethod(services.withdraw_from_savings)
