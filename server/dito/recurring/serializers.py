from rest_framework import serializers

from dito.core.pagination import build_page_serializer
from dito.core.serializers import (
    ActionSerializer,
    AmountField,
    ApiSerializer,
    CurrencyField,
    NoteField,
)
from dito.recurring.dates import Frequency
from dito.recurring.models import RunStatus, ScheduleStatus


class ScheduleRunSerializer(ApiSerializer):
    id = serializers.UUIDField()
    due_date = serializers.DateField()
    status = serializers.ChoiceField(RunStatus.choices)
    failure_code = serializers.CharField()
    failure_reason = serializers.CharField()
    transaction_id = serializers.UUIDField(allow_null=True)


ScheduleRunPageSerializer = build_page_serializer(ScheduleRunSerializer)


class ScheduleSerializer(ApiSerializer):
    id = serializers.UUIDField()
    contact_id = serializers.UUIDField()
    recipient_name = serializers.CharField(source="contact.name")
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    note = serializers.CharField()
    frequency = serializers.ChoiceField(Frequency.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True)
    next_run = serializers.DateField(allow_null=True, help_text="Null once the schedule has ended.")
    status = serializers.ChoiceField(ScheduleStatus.choices)
    last_run = ScheduleRunSerializer(allow_null=True)
    needs_attention = serializers.BooleanField()


class ScheduleListSerializer(ApiSerializer):
    results = ScheduleSerializer(many=True)


class PreviewScheduleSerializer(ApiSerializer):
    contact_id = serializers.UUIDField()
    amount_minor = AmountField()
    currency = CurrencyField()
    frequency = serializers.ChoiceField(Frequency.choices)
    start_date = serializers.DateField()
    end_date = serializers.DateField(allow_null=True, default=None)


class CreateScheduleSerializer(ActionSerializer, PreviewScheduleSerializer):
    note = NoteField()
    proposal_id = serializers.UUIDField(allow_null=True, default=None)
