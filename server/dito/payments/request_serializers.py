from functools import cached_property

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dito.contacts.selectors import Person
from dito.contacts.serializers import PersonSerializer
from dito.core.pagination import PageQuerySerializer, build_page_serializer
from dito.core.serializers import (
    ActionSerializer,
    AmountField,
    ApiSerializer,
    CurrencyField,
    NoteField,
)
from dito.payments.models import MoneyRequest, ReferenceType, RequestStatus

DIRECTIONS = ["incoming", "outgoing"]


class MoneyRequestSerializer(ApiSerializer):
    """A request as the user in `context["user"]` sees it."""

    id = serializers.UUIDField()
    direction = serializers.SerializerMethodField()
    counterparty = serializers.SerializerMethodField()
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    note = serializers.CharField()
    status = serializers.ChoiceField(RequestStatus.choices)
    can_remind = serializers.BooleanField()
    reference_type = serializers.ChoiceField(ReferenceType.choices, allow_blank=True)
    reference_id = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()

    @extend_schema_field(serializers.ChoiceField(DIRECTIONS))
    def get_direction(self, money_request: MoneyRequest) -> str:
        return "incoming" if money_request.payer_id == self.context["user"].id else "outgoing"

    @extend_schema_field(PersonSerializer)
    def get_counterparty(self, money_request: MoneyRequest) -> dict[str, str]:
        if self.get_direction(money_request) == "incoming":
            person = Person(money_request.requester_name, money_request.requester)
        else:
            person = Person(money_request.payer_name, money_request.payer)
        return self.person_serializer.to_representation(person)

    @cached_property
    def person_serializer(self) -> PersonSerializer:
        return PersonSerializer()


MoneyRequestPageSerializer = build_page_serializer(MoneyRequestSerializer)


class MoneyRequestQuerySerializer(PageQuerySerializer):
    direction = serializers.ChoiceField(DIRECTIONS, required=False)
    status = serializers.ChoiceField(RequestStatus.choices, required=False)


class PreviewMoneyRequestSerializer(ApiSerializer):
    contact_id = serializers.UUIDField()
    amount_minor = AmountField()
    currency = CurrencyField()


class CreateMoneyRequestSerializer(ActionSerializer, PreviewMoneyRequestSerializer):
    note = NoteField()
    proposal_id = serializers.UUIDField(allow_null=True, default=None)


class PreviewRequestPaymentSerializer(ApiSerializer):
    source_currency = CurrencyField(required=False)


class PayMoneyRequestSerializer(ActionSerializer):
    quote_id = serializers.UUIDField(allow_null=True, default=None)
