from rest_framework import serializers

from dito.core.pagination import PageQuerySerializer, build_page_serializer
from dito.core.serializers import ApiSerializer, CurrencyField, RateField
from dito.payments.models import ReferenceType, TransactionStatus, TransactionType


class TransactionSerializer(ApiSerializer):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(TransactionType.choices)
    status = serializers.ChoiceField(TransactionStatus.choices)
    title = serializers.CharField()
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    fee_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()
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


class TransactionQuerySerializer(PageQuerySerializer):
    type = serializers.ChoiceField(
        TransactionType.choices, required=False, source="transaction_type"
    )
    status = serializers.ChoiceField(TransactionStatus.choices, required=False)
    currency = CurrencyField(required=False)
