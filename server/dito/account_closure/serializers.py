from rest_framework import serializers

from dito.account_closure.selectors import BlockerKind
from dito.core.serializers import ApiSerializer, CurrencyField


class BlockerSerializer(ApiSerializer):
    """Money that keeps the account open. `id` and `name` are a tab's or a transaction's."""

    kind = serializers.ChoiceField(BlockerKind.choices)
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()


class DeletionSerializer(ApiSerializer):
    requested_at = serializers.DateTimeField(allow_null=True)
    is_closed = serializers.BooleanField()
    blockers = BlockerSerializer(many=True)
