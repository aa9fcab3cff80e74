from rest_framework import serializers

from dito.core.serializers import ApiSerializer, CurrencyField, RateField
from dito.proposals.models import ProposalAction, ProposalState


class ProposalRecipientSerializer(ApiSerializer):
    contact_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()


class ProposalSerializer(ApiSerializer):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(ProposalAction.choices)
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    recipients = ProposalRecipientSerializer(many=True)
    source_currency = CurrencyField()
    fee_minor = serializers.IntegerField()
    rate = RateField(allow_null=True)
    total_minor = serializers.IntegerField()
    state = serializers.ChoiceField(ProposalState.choices, source="current_state")
    expires_at = serializers.DateTimeField()
