from django.urls import reverse
from rest_framework import serializers

from dito.core.serializers import ActionSerializer, AmountField, ApiSerializer
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.serializers import PreviewSerializer
from dito.savings.selectors import Savings

DAY_COUNTS_BY_PERIOD = {"month": 30, "quarter": 90, "year": 365}


class RateChangeSerializer(ApiSerializer):
    rate_bps = serializers.IntegerField()
    effective_date = serializers.DateField()


class SavingsSerializer(ApiSerializer):
    """Amounts are in USD."""

    balance_minor = serializers.IntegerField()
    current_rate_bps = serializers.IntegerField()
    rate_change = RateChangeSerializer(allow_null=True)
    accrued_minor = serializers.IntegerField(help_text="Rounded to the nearest cent.")
    earned_minor = serializers.IntegerField(help_text="All interest credited so far.")
    next_credit_date = serializers.DateField()
    has_accepted_terms = serializers.BooleanField()
    terms_url = serializers.SerializerMethodField()
    ineligibility_code = serializers.CharField(source="ineligibility.code", allow_null=True)
    ineligibility_message = serializers.CharField(source="ineligibility.message", allow_null=True)

    def get_terms_url(self, savings: Savings) -> str:
        return str(self.context["request"].build_absolute_uri(reverse("savings-terms")))


class SavingsHistoryQuerySerializer(ApiSerializer):
    period = serializers.ChoiceField(list(DAY_COUNTS_BY_PERIOD), default="month")


class BalancePointSerializer(ApiSerializer):
    date = serializers.DateField()
    balance_minor = serializers.IntegerField()


class SavingsHistorySerializer(ApiSerializer):
    points = BalancePointSerializer(many=True)
    latest_transactions = TransactionSerializer(many=True)


class PreviewSavingsMoveSerializer(ApiSerializer):
    amount_minor = AmountField()


class CreateSavingsMoveSerializer(ActionSerializer, PreviewSavingsMoveSerializer):
    proposal_id = serializers.UUIDField(allow_null=True, default=None)


class SavingsPreviewSerializer(PreviewSerializer):
    savings_after_minor = serializers.IntegerField()
    rate_bps = serializers.IntegerField()
    yearly_interest_minor = serializers.IntegerField(
        help_text="What `savingsAfterMinor` would earn in a year at `rateBps`."
    )
