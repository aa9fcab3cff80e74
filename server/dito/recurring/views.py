from collections.abc import Callable
from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.response import Response

from dito.accounts.authentication import UserRequest
from dito.core.pagination import PageQuerySerializer, get_page
from dito.core.serializers import ActionSerializer, parse_body, parse_query
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.base_views import MoneyView, PreviewView
from dito.payments.serializers import PreviewSerializer
from dito.recurring import services
from dito.recurring.models import Schedule
from dito.recurring.previews import preview_retry, preview_schedule
from dito.recurring.selectors import get_schedule, list_runs, list_schedules
from dito.recurring.serializers import (
    CreateScheduleSerializer,
    PreviewScheduleSerializer,
    ScheduleListSerializer,
    ScheduleRunPageSerializer,
    ScheduleSerializer,
)


class ScheduleListView(MoneyView):
    @extend_schema(operation_id="listSchedules", responses=ScheduleListSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(ScheduleListSerializer({"results": list_schedules(user=request.user)}).data)

    @extend_schema(
        operation_id="createSchedule",
        request=CreateScheduleSerializer,
        responses={201: ScheduleSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateScheduleSerializer)
        schedule = services.create_schedule(user=request.user, **body)
        return Response(ScheduleSerializer(schedule).data, status=HTTPStatus.CREATED)


class SchedulePreviewView(PreviewView):
    @extend_schema(
        operation_id="previewSchedule",
        request=PreviewScheduleSerializer,
        responses=PreviewSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, PreviewScheduleSerializer)
        return Response(PreviewSerializer(preview_schedule(user=request.user, **body)).data)


class ScheduleView(MoneyView):
    @extend_schema(operation_id="getSchedule", responses=ScheduleSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        return Response(ScheduleSerializer(get_schedule(user=request.user, schedule_id=id)).data)

    @extend_schema(operation_id="deleteSchedule", responses={204: None})
    def delete(self, request: UserRequest, id: UUID) -> Response:
        services.delete_schedule(user=request.user, schedule_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class RunListView(MoneyView):
    @extend_schema(
        operation_id="listScheduleRuns",
        parameters=[PageQuerySerializer],
        responses=ScheduleRunPageSerializer,
    )
    def get(self, request: UserRequest, id: UUID) -> Response:
        cursor = parse_query(request, PageQuerySerializer)["cursor"]
        runs = list_runs(user=request.user, schedule_id=id)
        page = get_page(runs, cursor=cursor, timestamp_field="due_at")
        return Response(ScheduleRunPageSerializer(page).data)


class RetryPreviewView(PreviewView):
    @extend_schema(operation_id="previewScheduleRetry", request=None, responses=PreviewSerializer)
    def post(self, request: UserRequest, id: UUID) -> Response:
        return Response(PreviewSerializer(preview_retry(user=request.user, schedule_id=id)).data)


class RetryView(MoneyView):
    @extend_schema(
        operation_id="retrySchedule",
        request=ActionSerializer,
        responses={201: TransactionSerializer},
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        payment = services.retry_failed_run(user=request.user, schedule_id=id, **body)
        return Response(TransactionSerializer(payment).data, status=HTTPStatus.CREATED)


class ScheduleActionView(MoneyView):
    run_action: Callable[..., Schedule]

    @extend_schema(request=ActionSerializer, responses=ScheduleSerializer)
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        schedule = self.run_action(user=request.user, schedule_id=id, **body)
        return Response(ScheduleSerializer(schedule).data)


@extend_schema_view(post=extend_schema(operation_id="pauseSchedule"))
class PauseScheduleView(ScheduleActionView):
    run_action = staticmethod(services.pause_schedule)


@extend_schema_view(post=extend_schema(operation_id="resumeSchedule"))
class ResumeScheduleView(ScheduleActionView):
    run_action = staticmethod(services.resume_schedule)


@extend_schema_view(post=extend_schema(operation_id="dismissScheduleFailure"))
class DismissFailureView(ScheduleActionView):
    run_action = staticmethod(services.dismiss_failed_run)
