from rest_framework import serializers

from dito.core.serializers import ApiSerializer, CurrencyField, RateField
from dito.proposals.models import ProposalAction, ProposalState


class ProposalRecipientSerializer(ApiSerializer):
    contact_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()


class ProposalDetailsSerializer(ApiSerializer):
    """The other parameters of the action's own endpoint. Those of other actions are null."""

    note = serializers.CharField(allow_blank=True, default="")
    from_currency = CurrencyField(allow_null=True)
    to_currency = CurrencyField(allow_null=True)
    fixed_side = serializers.ChoiceField(["from", "to"], allow_null=True)
    tab_id = serializers.UUIDField(allow_null=True)
    tab_name = serializers.CharField(allow_null=True)
    payer_id = serializers.UUIDField(allow_null=True, help_text="The user as a member of the tab.")
    frequency = serializers.ChoiceField(["weekly", "monthly"], allow_null=True)
    start_date = serializers.DateField(allow_null=True)
    end_date = serializers.DateField(allow_null=True)
    pix_parse_id = serializers.UUIDField(allow_null=True)


class ProposalSerializer(ApiSerializer):
    id = serializers.UUIDField()
    action = serializers.ChoiceField(ProposalAction.choices)
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    recipients = ProposalRecipientSerializer(many=True)
    details = ProposalDetailsSerializer()
    source_currency = CurrencyField()
    fee_minor = serializers.IntegerField()
    rate = RateField(allow_null=True)
    total_minor = serializers.IntegerField()
    state = serializers.ChoiceField(ProposalState.choices, source="current_state")
    expires_at = serializers.DateTimeField()
    expires_in_seconds = serializers.IntegerField()
