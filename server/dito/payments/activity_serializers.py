from datetime import date
from typing import Any

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dito.contacts.serializers import PersonSerializer
from dito.core.pagination import PageQuerySerializer, build_page_serializer
from dito.core.serializers import ApiSerializer, CurrencyField, RateField
from dito.payments.models import ReferenceType, Transaction, TransactionStatus, TransactionType

MAX_SEARCH_LENGTH = 100
# A time zone offset would overflow at the ends of Python's own date range.
DATE_VALIDATORS = [MinValueValidator(date(1900, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


class TransactionSerializer(ApiSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(TransactionType.choices)
    status = serializers.ChoiceField(TransactionStatus.choices)
    title = serializers.CharField()
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    fee_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()
    signed_total_minor = serializers.IntegerField(help_text="Negative for money out.")
    counter_amount_minor = serializers.IntegerField(allow_null=True)
    counter_currency = CurrencyField(allow_null=True)
    rate = RateField(allow_null=True)
    counterparty_id = serializers.UUIDField(allow_null=True)
    note = serializers.CharField()
    failure_reason = serializers.CharField()
    reference_type = serializers.ChoiceField(ReferenceType.choices, allow_blank=True)
    reference_id = serializers.UUIDField(allow_null=True)
    idempotency_key = serializers.UUIDField(allow_null=True)
    created_at = serializers.DateTimeField()


TransactionPageSerializer = build_page_serializer(TransactionSerializer)


class TransactionPartySerializer(ApiSerializer):
    person = PersonSerializer()
    contact_id = serializers.UUIDField(allow_null=True)


class TransactionDetailSerializer(TransactionSerializer):
    """A transaction with its other user, which `context["party"]` provides."""

    party = serializers.SerializerMethodField()

    @extend_schema_field(TransactionPartySerializer(allow_null=True))
    def get_party(self, transaction: Transaction) -> dict[str, Any] | None:
        party = self.context["party"]
        return party and TransactionPartySerializer(party).data


class TransactionFilterSerializer(ApiSerializer):
    search = serializers.CharField(max_length=MAX_SEARCH_LENGTH, allow_blank=True, required=False)
    type = serializers.ListField(
        child=serializers.ChoiceField(TransactionType.choices),
        max_length=len(TransactionType),
        required=False,
        source="transaction_types",
    )
    status = serializers.ChoiceField(TransactionStatus.choices, required=False)
    currency = CurrencyField(required=False)
    start_date = serializers.DateField(required=False, validators=DATE_VALIDATORS)
    end_date = serializers.DateField(required=False, validators=DATE_VALIDATORS)


class TransactionQuerySerializer(PageQuerySerializer, TransactionFilterSerializer):
    pass
