from typing import Any

from rest_framework import serializers

from dito.contacts.serializers import PersonSerializer
from dito.core.serializers import ActionSerializer, AmountField, ApiSerializer, CurrencyField
from dito.payments.serializers import PreviewSerializer
from dito.tabs.models import MAX_MEMBER_COUNT
from dito.tabs.plans import PaymentInput
from dito.tabs.serializers import validate_unique_members


class PlanStepSerializer(ApiSerializer):
    debtor_id = serializers.UUIDField(source="transfer.debtor_id")
    creditor_id = serializers.UUIDField(source="transfer.creditor_id")
    amount_minor = serializers.IntegerField(source="transfer.amount_minor")
    request_id = serializers.UUIDField(allow_null=True)
    can_pay = serializers.BooleanField()
    can_request = serializers.BooleanField()
    can_record = serializers.BooleanField()


class SettlementPlanSerializer(ApiSerializer):
    currency = CurrencyField()
    steps = PlanStepSerializer(many=True)
    payable_minor = serializers.IntegerField()
    requestable_minor = serializers.IntegerField()


class SettlementPaymentSerializer(ApiSerializer):
    member_id = serializers.UUIDField()
    amount_minor = AmountField()
    quote_id = serializers.UUIDField(allow_null=True, required=False)

    def validate(self, attrs: dict[str, Any]) -> PaymentInput:
        return PaymentInput(**attrs)


class PaymentsField(serializers.ListField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(
            child=SettlementPaymentSerializer(),
            allow_empty=False,
            max_length=MAX_MEMBER_COUNT,
            validators=[validate_unique_members],
            **kwargs,
        )


class PreviewSettlementSerializer(ApiSerializer):
    source_currency = CurrencyField(required=False)
    payments = PaymentsField(required=False, help_text="Without it, the user's debts in the plan.")


class SettleTabSerializer(ActionSerializer):
    payments = PaymentsField(help_text="As previewed.")
    proposal_id = serializers.UUIDField(allow_null=True, default=None)


class PaymentPreviewSerializer(ApiSerializer):
    member_id = serializers.UUIDField()
    recipient = PersonSerializer()
    amount_minor = serializers.IntegerField(source="price.amount_minor")
    quote_id = serializers.UUIDField(source="price.quote.id", allow_null=True)


class SettlementPreviewSerializer(PreviewSerializer):
    """The sums over `payments`. `recipient` is set only when there is one payment."""

    payments = PaymentPreviewSerializer(many=True)


class RecordRepaymentSerializer(ActionSerializer):
    debtor_id = serializers.UUIDField()
    creditor_id = serializers.UUIDField()
    amount_minor = AmountField()
