from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.response import Response

from dito.accounts.authentication import UserRequest
from dito.core.pagination import PageQuerySerializer, get_page
from dito.core.serializers import ActionSerializer, parse_body, parse_query
from dito.payments.base_views import MoneyView, PreviewView
from dito.tabs import expense_services
from dito.tabs.entry_serializers import (
    CreateContactSplitSerializer,
    CreateExpenseSerializer,
    DisputeShareSerializer,
    PreviewContactSplitSerializer,
    PreviewExpenseSerializer,
    SplitPreviewSerializer,
    TabEntrySerializer,
    TabEntrySummaryPageSerializer,
    TabEventPageSerializer,
    TabEventQuerySerializer,
    UpdateExpenseSerializer,
)
from dito.tabs.previews import preview_contact_split, preview_expense
from dito.tabs.selectors import get_entry, get_membership, list_entries, list_events
from dito.tabs.state import get_tab_state


def render_entry(
    request: UserRequest, tab_id: UUID, entry_id: UUID, status: int = HTTPStatus.OK
) -> Response:
    state = get_tab_state(user=request.user, tab_id=tab_id)
    entry = get_entry(member=state.actor, entry_id=entry_id)
    return Response(TabEntrySerializer(entry, context={"state": state}).data, status=status)


class EntryListView(MoneyView):
    @extend_schema(
        operation_id="listTabEntries",
        parameters=[PageQuerySerializer],
        responses=TabEntrySummaryPageSerializer,
    )
    def get(self, request: UserRequest, id: UUID) -> Response:
        query = parse_query(request, PageQuerySerializer)
        entries = list_entries(member=get_membership(user=request.user, tab_id=id))
        return Response(TabEntrySummaryPageSerializer(get_page(entries, **query)).data)


class EntryView(MoneyView):
    @extend_schema(operation_id="getTabEntry", responses=TabEntrySerializer)
    def get(self, request: UserRequest, id: UUID, entry_id: UUID) -> Response:
        return render_entry(request, id, entry_id)


class EntryDeletionView(MoneyView):
    is_deleted: bool

    @extend_schema(request=ActionSerializer, responses=TabEntrySerializer)
    def post(self, request: UserRequest, id: UUID, entry_id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        expense_services.set_entry_deleted(
            user=request.user, tab_id=id, entry_id=entry_id, is_deleted=self.is_deleted, **body
        )
        return render_entry(request, id, entry_id)


@extend_schema_view(post=extend_schema(operation_id="deleteTabEntry"))
class DeleteEntryView(EntryDeletionView):
    is_deleted = True


@extend_schema_view(post=extend_schema(operation_id="restoreTabEntry"))
class RestoreEntryView(EntryDeletionView):
    is_deleted = False


class EventListView(MoneyView):
    @extend_schema(
        operation_id="listTabEvents",
        parameters=[TabEventQuerySerializer],
        responses=TabEventPageSerializer,
    )
    def get(self, request: UserRequest, id: UUID) -> Response:
        filters = parse_query(request, TabEventQuerySerializer)
        cursor = filters.pop("cursor")
        events = list_events(member=get_membership(user=request.user, tab_id=id), **filters)
        return Response(TabEventPageSerializer(get_page(events, cursor=cursor)).data)


class ExpenseListView(MoneyView):
    @extend_schema(
        operation_id="createExpense",
        request=CreateExpenseSerializer,
        responses={201: TabEntrySerializer},
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, CreateExpenseSerializer)
        expense = expense_services.create_expense(user=request.user, tab_id=id, **body)
        return render_entry(request, id, expense.id, HTTPStatus.CREATED)


class ExpensePreviewView(PreviewView):
    @extend_schema(
        operation_id="previewExpense",
        request=PreviewExpenseSerializer,
        responses=SplitPreviewSerializer,
    )
    def post(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, PreviewExpenseSerializer)
        preview = preview_expense(user=request.user, tab_id=id, **body)
        return Response(SplitPreviewSerializer(preview).data)


class ExpenseView(MoneyView):
    @extend_schema(
        operation_id="updateExpense", request=UpdateExpenseSerializer, responses=TabEntrySerializer
    )
    def put(self, request: UserRequest, id: UUID, expense_id: UUID) -> Response:
        body = parse_body(request, UpdateExpenseSerializer)
        expense_services.update_expense(user=request.user, tab_id=id, expense_id=expense_id, **body)
        return render_entry(request, id, expense_id)


class DisputeShareView(MoneyView):
    @extend_schema(
        operation_id="disputeShare", request=DisputeShareSerializer, responses=TabEntrySerializer
    )
    def post(self, request: UserRequest, id: UUID, expense_id: UUID) -> Response:
        body = parse_body(request, DisputeShareSerializer)
        expense_services.set_share_disputed(
            user=request.user, tab_id=id, expense_id=expense_id, is_disputed=True, **body
        )
        return render_entry(request, id, expense_id)


class AcceptShareView(MoneyView):
    @extend_schema(
        operation_id="acceptShare", request=ActionSerializer, responses=TabEntrySerializer
    )
    def post(self, request: UserRequest, id: UUID, expense_id: UUID) -> Response:
        body = parse_body(request, ActionSerializer)
        expense_services.set_share_disputed(
            user=request.user, tab_id=id, expense_id=expense_id, is_disputed=False, **body
        )
        return render_entry(request, id, expense_id)


class ContactSplitView(MoneyView):
    @extend_schema(
        operation_id="createContactSplit",
        request=CreateContactSplitSerializer,
        responses={201: TabEntrySerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateContactSplitSerializer)
        expense = expense_services.split_with_contacts(user=request.user, **body)
        return render_entry(request, expense.tab_id, expense.id, HTTPStatus.CREATED)


class ContactSplitPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewContactSplit",
        request=PreviewContactSplitSerializer,
        responses=SplitPreviewSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, PreviewContactSplitSerializer)
        preview = preview_contact_split(user=request.user, **body)
        return Response(SplitPreviewSerializer(preview).data)
