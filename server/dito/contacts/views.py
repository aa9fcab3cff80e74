from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.accounts.permissions import IsVerifiedOrReadOnly
from dito.contacts.selectors import get_contact, get_handle_owner, list_contacts
from dito.contacts.serializers import (
    ContactPageSerializer,
    ContactQuerySerializer,
    ContactSerializer,
    CreateContactSerializer,
    HandleOwnerSerializer,
    HandleQuerySerializer,
    UpdateContactSerializer,
)
from dito.contacts.services import create_contact, remove_contact, update_contact
from dito.core.pagination import get_page
from dito.core.serializers import parse_body, parse_query


class ContactListView(APIView):
    permission_classes = [IsVerifiedOrReadOnly]

    @extend_schema(
        operation_id="listContacts",
        parameters=[ContactQuerySerializer],
        responses=ContactPageSerializer,
    )
    def get(self, request: UserRequest) -> Response:
        query = parse_query(request, ContactQuerySerializer)
        contacts = list_contacts(user=request.user, search=query["search"])
        page = get_page(contacts, cursor=query["cursor"], timestamp_field="last_used_at")
        return Response(ContactPageSerializer(page).data)

    @extend_schema(
        operation_id="createContact",
        request=CreateContactSerializer,
        responses={201: ContactSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        contact = create_contact(user=request.user, **parse_body(request, CreateContactSerializer))
        return Response(ContactSerializer(contact).data, status=HTTPStatus.CREATED)


class ContactView(APIView):
    @extend_schema(operation_id="getContact", responses=ContactSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        return Response(ContactSerializer(get_contact(user=request.user, contact_id=id)).data)

    @extend_schema(
        operation_id="updateContact", request=UpdateContactSerializer, responses=ContactSerializer
    )
    def patch(self, request: UserRequest, id: UUID) -> Response:
        changes = parse_body(request, UpdateContactSerializer)
        contact = update_contact(user=request.user, contact_id=id, **changes)
        return Response(ContactSerializer(contact).data)

    @extend_schema(operation_id="removeContact", responses={204: None})
    def delete(self, request: UserRequest, id: UUID) -> Response:
        remove_contact(user=request.user, contact_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class HandleOwnerView(APIView):
    permission_classes = [IsVerifiedOrReadOnly]

    @extend_schema(
        operation_id="lookUpHandle", request=HandleQuerySerializer, responses=HandleOwnerSerializer
    )
    def post(self, request: UserRequest) -> Response:
        owner = get_handle_owner(user=request.user, **parse_body(request, HandleQuerySerializer))
        return Response(HandleOwnerSerializer(owner).data)
