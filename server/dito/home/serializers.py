from rest_framework import serializers

from dito.accounts.serializers import UserSerializer
from dito.core.serializers import ApiSerializer, CurrencyField
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.request_serializers import MoneyRequestSerializer
from dito.recurring.serializers import ScheduleSerializer


class MoneySerializer(ApiSerializer):
    currency = CurrencyField()
    amount_minor = serializers.IntegerField()


class BalanceSummarySerializer(ApiSerializer):
    balances = MoneySerializer(many=True)
    total = MoneySerializer(allow_null=True)


class HomeSerializer(BalanceSummarySerializer):
    user = UserSerializer()
    savings_minor = serializers.IntegerField(help_text="In USD.")
    savings_rate_bps = serializers.IntegerField()
    failed_schedules = ScheduleSerializer(many=True)
    latest_transactions = TransactionSerializer(many=True)
    incoming_requests = MoneyRequestSerializer(many=True)
    incoming_request_count = serializers.IntegerField()
