from typing import Any

from rest_framework import serializers

from dito.core.serializers import ActionSerializer, AmountField, ApiSerializer, NoteField
from dito.payments.activity_serializers import TransactionSerializer
from dito.pix.keys import KeyType
from dito.pix.models import ParseKind
from dito.pix.setup import StepState


class ParserInputField(serializers.CharField):
    """Accepts any string, so that the parser gives every bad code or key the same refusal."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(allow_blank=True, trim_whitespace=False, **kwargs)
        self.validators.clear()


class PixSetupSerializer(ApiSerializer):
    is_available = serializers.BooleanField()
    identity = serializers.ChoiceField(StepState.choices)
    payment_setup = serializers.ChoiceField(StepState.choices)
    funds = serializers.ChoiceField(StepState.choices)
    usd_balance_minor = serializers.IntegerField()


class CompletePixSetupSerializer(ActionSerializer):
    accepts_terms = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs["accepts_terms"]:
            raise serializers.ValidationError({"acceptsTerms": "Accept the terms to continue."})
        return attrs


class PixPayeeSerializer(ApiSerializer):
    pix_key = serializers.CharField()
    key_type = serializers.ChoiceField(KeyType.choices)
    masked_key = serializers.CharField()
    payee_name = serializers.CharField()
    institution_name = serializers.CharField()


class RecentPixPayeeSerializer(ApiSerializer):
    payee = PixPayeeSerializer(source="parse")
    last_paid_at = serializers.DateTimeField(source="created_at")


class PixOverviewSerializer(ApiSerializer):
    setup = PixSetupSerializer()
    recent_payees = RecentPixPayeeSerializer(many=True)


class DetectPixKeySerializer(ApiSerializer):
    pix_key = ParserInputField()


class PixKeySerializer(ApiSerializer):
    key_type = serializers.ChoiceField(KeyType.choices, source="type")
    formatted_key = serializers.CharField(source="formatted_value")


class PixKeyCandidatesSerializer(ApiSerializer):
    candidates = PixKeySerializer(many=True)


class ParsePixSerializer(ApiSerializer):
    qr_payload = ParserInputField(allow_null=True, default=None)
    pix_key = ParserInputField(allow_null=True, default=None)
    key_type = serializers.ChoiceField(KeyType.choices, allow_null=True, default=None)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if (attrs["qr_payload"] is None) == (attrs["pix_key"] is None):
            raise serializers.ValidationError("Send either qrPayload or pixKey.")
        return attrs


class PixParseSerializer(PixPayeeSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(ParseKind.choices)
    brl_minor = serializers.IntegerField(allow_null=True)
    is_amount_fixed = serializers.BooleanField()
    message = serializers.CharField()


class PixOrderSerializer(ApiSerializer):
    parse_id = serializers.UUIDField()
    brl_minor = AmountField(allow_null=True, default=None, help_text="Defaults to the code's.")
    allow_duplicate = serializers.BooleanField(default=False)


class PreviewPixPaymentSerializer(PixOrderSerializer):
    quote_id = serializers.UUIDField(allow_null=True, default=None)


class CreatePixPaymentSerializer(ActionSerializer, PixOrderSerializer):
    quote_id = serializers.UUIDField()
    note = NoteField()
    proposal_id = serializers.UUIDField(allow_null=True, default=None)


class UpdatePixNoteSerializer(ApiSerializer):
    note = NoteField()


class PixRefundSerializer(ApiSerializer):
    id = serializers.UUIDField()
    transaction_id = serializers.UUIDField(allow_null=True)
    brl_minor = serializers.IntegerField()
    usd_minor = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class PixReceiptSerializer(ApiSerializer):
    transaction = TransactionSerializer()
    payee = PixPayeeSerializer(source="parse")
    payer_name = serializers.CharField(source="user.legal_name")
    brl_minor = serializers.IntegerField()
    end_to_end_id = serializers.CharField()
    txid = serializers.CharField(source="parse.txid")
    refunds = PixRefundSerializer(many=True)
