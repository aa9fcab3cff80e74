from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from dito.accounts.authentication import UserRequest
from dito.core.serializers import ActionSerializer, parse_body
from dito.payments.base_views import MoneyView, PreviewView
from dito.tabs import settlement_services
from dito.tabs.entry_serializers import TabEntrySerializer
from dito.tabs.entry_views import render_entry
from dito.tabs.plans import get_plan
from dito.tabs.previews import preview_settlement
from dito.tabs.serializers import TabSerializer
from dito.tabs.settlement_serializers import (
    PreviewSettlementSerializer,
    RecordRepaymentSerializer,
    SettlementPlanSerializer,
    SettlementPreviewSerializer,
    SettleTabSerializer,
)
from dito.tabs.state import get_tab_state
from dito.tabs.views import render_tab


def render_plan(request: UserRequest, tab_id: UUID) -> Response:
    plan = get_plan(get_tab_state(user=request.user, tab_id=tab_id))
    return Response(SettlementPlanSerializer(plan).data)


class PlanView(MoneyView):
    @extend_schema(operation_id="getSettlementPlan", responses=SettlementPlanSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        return render_plan(request, id)


class SettlementPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewSettlement",
        request=PreviewSettlementSerializer,
        responses=SettlementPreviewSerializer,
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, PreviewSettlementSerializer)
        preview = preview_settlement(user=request.user, tab_id=id, **body)
        return Response(SettlementPreviewSerializer(preview).data)


class SettlementView(MoneyView):
    @extend_schema(
        operation_id="settleTab", request=SettleTabSerializer, responses={201: TabSerializer}
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, SettleTabSerializer)
        settlement_services.settle_debts(user=request.user, tab_id=id, **body)
        return render_tab(request, id, HTTPStatus.CREATED)


class SettlementRequestView(MoneyView):
    @extend_schema(
        operation_id="requestSettlement",
        request=ActionSerializer,
        responses=SettlementPlanSerializer,
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        settlement_services.request_settlement(user=request.user, tab_id=id, **body)
        return render_plan(request, id)


class RepaymentView(MoneyView):
    @extend_schema(
        operation_id="recordRepayment",
        request=RecordRepaymentSerializer,
        responses={201: TabEntrySerializer},
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, RecordRepaymentSerializer)
        entry = settlement_services.record_cash_repayment(user=request.user, tab_id=id, **body)
        return render_entry(request, id, entry.id, HTTPStatus.CREATED)
