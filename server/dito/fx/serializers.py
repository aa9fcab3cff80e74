from typing import get_args

from rest_framework import serializers

from dito.core.serializers import AmountField, ApiSerializer, CurrencyField, RateField
from dito.fx.conversion import FixedSide


class CreateQuoteSerializer(ApiSerializer):
    from_currency = CurrencyField()
    to_currency = CurrencyField()
    amount_minor = AmountField()
    fixed_side = serializers.ChoiceField(get_args(FixedSide), default="from")


class QuoteSerializer(ApiSerializer):
    id = serializers.UUIDField()
    from_currency = CurrencyField()
    to_currency = CurrencyField()
    from_amount_minor = serializers.IntegerField()
    to_amount_minor = serializers.IntegerField()
    fee_minor = serializers.IntegerField()
    total_minor = serializers.IntegerField()
    rate = RateField()
    expires_at = serializers.DateTimeField()
    expires_in_seconds = serializers.IntegerField()


class CurrencyRateSerializer(ApiSerializer):
    currency = CurrencyField()
    units_per_usd = RateField()
    fee_bps = serializers.IntegerField()
