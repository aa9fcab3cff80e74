from typing import Any

from rest_framework import serializers

from dito.core.serializers import ActionSerializer, ApiSerializer, CurrencyField, NameField
from dito.tabs.models import MAX_MEMBER_COUNT, Member


class ContactIdsField(serializers.ListField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(child=serializers.UUIDField(), max_length=MAX_MEMBER_COUNT, **kwargs)


def validate_unique_members(rows: list[Any]) -> None:
    if len({row.member_id for row in rows}) < len(rows):
        raise serializers.ValidationError("Each person can appear only once.")


class TabSummarySerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    currency = CurrencyField()
    member_count = serializers.IntegerField()
    net_minor = serializers.IntegerField(help_text="Positive when the user is owed.")
    last_activity_at = serializers.DateTimeField()


class NetSummarySerializer(ApiSerializer):
    currency = CurrencyField()
    owed_minor = serializers.IntegerField(help_text="What others owe the user.")
    owing_minor = serializers.IntegerField(help_text="What the user owes.")
    net_minor = serializers.IntegerField()


class TabListSerializer(ApiSerializer):
    results = TabSummarySerializer(many=True)
    next = serializers.CharField(allow_null=True)
    summary = NetSummarySerializer(allow_null=True, help_text="Null when a rate is missing.")


class MemberSerializer(ApiSerializer):
    """A member as the actor of `context["state"]` sees them."""

    id = serializers.UUIDField()
    user_id = serializers.UUIDField(allow_null=True)
    name = serializers.SerializerMethodField()
    net_minor = serializers.IntegerField()
    has_left = serializers.BooleanField()
    can_remove = serializers.SerializerMethodField(help_text="Removal also needs a zero net.")

    def get_name(self, member: Member) -> str:
        return str(self.context["state"].get_name(member))

    def get_can_remove(self, member: Member) -> bool:
        return bool(self.context["state"].can_remove(member))


class TabSerializer(ApiSerializer):
    id = serializers.UUIDField(source="tab.id")
    name = serializers.CharField(source="tab.name")
    currency = CurrencyField(source="tab.currency")
    spent_minor = serializers.IntegerField(source="tab.spent_minor")
    own_member_id = serializers.UUIDField(source="actor.id")
    net_minor = serializers.IntegerField(source="actor.net_minor")
    members = MemberSerializer(source="all_members", many=True)


class CreateTabSerializer(ActionSerializer):
    name = NameField()
    currency = CurrencyField()
    contact_ids = ContactIdsField(default=list)


class RenameTabSerializer(ActionSerializer):
    name = NameField()


class AddMembersSerializer(ActionSerializer):
    contact_ids = ContactIdsField(allow_empty=False)
