from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response

from dito.accounts.authentication import UserRequest
from dito.core.pagination import PageQuerySerializer, get_page
from dito.core.serializers import ActionSerializer, parse_body, parse_query
from dito.payments.base_views import MoneyView
from dito.tabs import services
from dito.tabs.selectors import get_net_summary, list_tabs
from dito.tabs.serializers import (
    AddMembersSerializer,
    CreateTabSerializer,
    RenameTabSerializer,
    TabListSerializer,
    TabSerializer,
)
from dito.tabs.state import get_tab_state


def render_tab(request: UserRequest, tab_id: UUID, status: int = HTTPStatus.OK) -> Response:
    state = get_tab_state(user=request.user, tab_id=tab_id)
    return Response(TabSerializer(state, context={"state": state}).data, status=status)


class TabListView(MoneyView):
    @extend_schema(
        operation_id="listTabs", parameters=[PageQuerySerializer], responses=TabListSerializer
    )
    def get(self, request: UserRequest) -> Response:
        query = parse_query(request, PageQuerySerializer)
        page = get_page(list_tabs(user=request.user), timestamp_field="last_activity_at", **query)
        summary = get_net_summary(user=request.user)
        return Response(TabListSerializer({**page._asdict(), "summary": summary}).data)

    @extend_schema(
        operation_id="createTab", request=CreateTabSerializer, responses={201: TabSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        tab = services.create_tab(user=request.user, **parse_body(request, CreateTabSerializer))
        return render_tab(request, tab.id, HTTPStatus.CREATED)


class TabView(MoneyView):
    @extend_schema(operation_id="getTab", responses=TabSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        return render_tab(request, id)


class RenameTabView(MoneyView):
    @extend_schema(operation_id="renameTab", request=RenameTabSerializer, responses=TabSerializer)
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, RenameTabSerializer)
        services.rename_tab(user=request.user, tab_id=id, **body)
        return render_tab(request, id)


class MemberListView(MoneyView):
    @extend_schema(
        operation_id="addTabMembers", request=AddMembersSerializer, responses=TabSerializer
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, AddMembersSerializer)
        services.add_members(user=request.user, tab_id=id, **body)
        return render_tab(request, id)


class RemoveMemberView(MoneyView):
    @extend_schema(operation_id="removeTabMember", request=ActionSerializer, responses={204: None})
    def post(self, request: UserRequest, id: UUID, member_id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        services.remove_member(user=request.user, tab_id=id, member_id=member_id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)
