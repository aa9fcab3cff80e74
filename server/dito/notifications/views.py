from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.pagination import PageQuerySerializer, get_page
from dito.core.serializers import parse_body, parse_query
from dito.notifications.models import NotificationCategory
from dito.notifications.serializers import (
    NotificationPageSerializer,
    NotificationSettingsSerializer,
    RegisterPushTokenSerializer,
)
from dito.notifications.services import register_push_token, update_notification_settings


class NotificationListView(APIView):
    @extend_schema(
        operation_id="listNotifications",
        parameters=[PageQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def get(self, request: UserRequest) -> Response:
        query = parse_query(request, PageQuerySerializer)
        page = get_page(request.user.notifications.all(), **query)
        return Response(NotificationPageSerializer(page).data)


class NotificationSettingsView(APIView):
    @extend_schema(operation_id="getNotificationSettings", responses=NotificationSettingsSerializer)
    def get(self, request: UserRequest) -> Response:
        muted_categories = request.user.muted_notification_categories
        is_enabled = {name: name not in muted_categories for name in NotificationCategory.values}
        return Response(NotificationSettingsSerializer(is_enabled).data)

    @extend_schema(
        operation_id="updateNotificationSettings",
        request=NotificationSettingsSerializer,
        responses=NotificationSettingsSerializer,
    )
    def patch(self, request: UserRequest) -> Response:
        changes = NotificationSettingsSerializer(data=request.data, partial=True)
        changes.is_valid(raise_exception=True)
        update_notification_settings(
            user=request.user, is_enabled_by_category=changes.validated_data
        )
        return self.get(request)


class PushTokenView(APIView):
    @extend_schema(
        operation_id="registerPushToken", request=RegisterPushTokenSerializer, responses={204: None}
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, RegisterPushTokenSerializer)
        register_push_token(session=request.auth, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
