from typing import Any

from rest_framework import serializers

from dito.contacts.serializers import PersonSerializer
from dito.core.serializers import (
    ActionSerializer,
    AmountField,
    ApiSerializer,
    CurrencyField,
    NoteField,
    RateField,
)
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.models import TransactionType


class PreviewQuoteSerializer(ApiSerializer):
    id = serializers.UUIDField()
    expires_in_seconds = serializers.IntegerField()


class PreviewSerializer(ApiSerializer):
    """The figures of Review. The fee, total and balance are in `sourceCurrency`."""

    amount_minor = serializers.IntegerField(source="price.amount_minor")
    currency = CurrencyField(source="price.currency")
    recipient = PersonSerializer(allow_null=True)
    source_currency = CurrencyField(source="price.source_currency")
    fee_minor = serializers.IntegerField(source="price.fee_minor")
    total_minor = serializers.IntegerField(source="price.total_minor")
    rate = RateField(source="price.rate", allow_null=True)
    quote = PreviewQuoteSerializer(source="price.quote", allow_null=True)
    balance_after_minor = serializers.IntegerField(allow_null=True)
    refusal_code = serializers.CharField(source="refusal.code", allow_null=True)
    refusal_message = serializers.CharField(source="refusal.message", allow_null=True)


class PaymentSerializer(ApiSerializer):
    """A send, whose amount and currency are what the recipient gets, or an exchange."""

    REQUIRED_FIELDS_BY_TYPE = {
        TransactionType.SEND: ["contact_id", "amount_minor", "currency"],
        TransactionType.EXCHANGE: ["quote_id"],
    }

    type = serializers.ChoiceField([TransactionType.SEND.value, TransactionType.EXCHANGE.value])
    contact_id = serializers.UUIDField(required=False)
    amount_minor = AmountField(required=False)
    currency = CurrencyField(required=False)
    quote_id = serializers.UUIDField(allow_null=True, default=None)
    note = NoteField()
    proposal_id = serializers.UUIDField(allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        errors = {
            exposed_name: field.error_messages["required"]
            for exposed_name, field in self.fields.items()
            if field.source in self.REQUIRED_FIELDS_BY_TYPE[attrs["type"]]
            and attrs.get(field.source) is None
        }
        if errors:
            raise serializers.ValidationError(errors)
        return attrs


class PreviewTransactionSerializer(PaymentSerializer):
    source_currency = CurrencyField(
        allow_null=True, default=None, help_text="Without `quoteId`, gets a send a new quote."
    )


class CreateTransactionSerializer(ActionSerializer, PaymentSerializer):
    pass


class ActionResolutionSerializer(ApiSerializer):
    status = serializers.ChoiceField(["applied", "cancelled"])
    transaction = TransactionSerializer(allow_null=True)


class LimitsSerializer(ApiSerializer):
    transaction_limit_usd_minor = serializers.IntegerField()
    daily_limit_usd_minor = serializers.IntegerField()
    remaining_usd_minor = serializers.IntegerField()
    resets_at = serializers.DateTimeField()
