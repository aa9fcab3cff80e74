"""Routes with which end-to-end tests create isolated users and read their email."""

from http import HTTPStatus
from typing import Any, cast

from django.contrib.auth import login
from django.contrib.auth.models import Permission
from django.db import transaction
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.email import list_emails
from dev.factories import create_sample_contact, create_sample_user, create_token, fund_savings
from dito.accounts.models import KycStatus, User
from dito.accounts.serializers import EmailField, UserSerializer, validate_time_zone
from dito.core.serializers import ApiSerializer, NameField, parse_body, parse_query
from dito.home.serializers import MoneySerializer


class DevView(APIView):
    schema = None
    authentication_classes = []
    permission_classes = []
    throttle_classes = []


class CreateUserSerializer(ApiSerializer):
    name = NameField(required=False)
    kyc_status = serializers.ChoiceField(KycStatus.choices, default=KycStatus.VERIFIED)
    pix_ready = serializers.BooleanField(default=False)
    savings_eligible = serializers.BooleanField(default=True)
    time_zone = serializers.CharField(default="UTC", validators=[validate_time_zone])
    balances = MoneySerializer(many=True, default=list)
    savings_minor = serializers.IntegerField(min_value=0, default=0)
    contacts = serializers.ListField(child=NameField(), default=list)


class UserListView(DevView):
    @transaction.atomic
    def post(self, request: Request) -> Response:
        fields = parse_body(request, CreateUserSerializer)
        contact_names = fields.pop("contacts")
        balances = {row["currency"]: row["amount_minor"] for row in fields.pop("balances")}
        savings_minor = fields.pop("savings_minor")
        user = create_sample_user(balances=balances, **fields)
        if savings_minor:
            fund_savings(user=user, amount_minor=savings_minor)
        body = {
            "user": UserSerializer(user).data,
            "token": create_token(user),
            "contacts": [self.create_contact(user, name) for name in contact_names],
        }
        return Response(body, status=HTTPStatus.CREATED)

    def create_contact(self, owner: User, name: str) -> dict[str, Any]:
        contact = create_sample_contact(owner=owner, name=name)
        user = cast(User, contact.counterparty)
        return {
            "id": contact.id,
            "name": name,
            "userId": user.id,
            "handle": user.handle,
            "email": user.email,
            "token": create_token(user),
        }


class ReviewerListView(DevView):
    """Signs the caller in to the console as a new staff member who can only review identities."""

    def post(self, request: Request) -> Response:
        reviewer = create_sample_user(name="Robin Reviewer", is_staff=True)
        reviewer.user_permissions.add(Permission.objects.get(codename="change_submission"))
        login(request, reviewer)
        return Response({}, status=HTTPStatus.CREATED)


class EmailQuerySerializer(ApiSerializer):
    to = EmailField()


class EmailListView(DevView):
    def get(self, request: Request) -> Response:
        address = parse_query(request, EmailQuerySerializer)["to"]
        return Response({"results": list_emails(address=address)})
