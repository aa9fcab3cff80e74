from rest_framework import serializers

from dito.core.pagination import build_page_serializer
from dito.core.serializers import ApiSerializer
from dito.notifications.models import NotificationCategory, PushPlatform


class NotificationSerializer(ApiSerializer):
    id = serializers.UUIDField()
    category = serializers.ChoiceField(NotificationCategory.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    link = serializers.CharField()
    created_at = serializers.DateTimeField()


NotificationPageSerializer = build_page_serializer(NotificationSerializer)


class NotificationSettingsSerializer(ApiSerializer):
    """Whether each category is enabled. Account notifications cannot be muted."""

    payments = serializers.BooleanField()
    requests = serializers.BooleanField()
    tabs = serializers.BooleanField()
    recurring = serializers.BooleanField()
    savings = serializers.BooleanField()
    contacts = serializers.BooleanField()


class RegisterPushTokenSerializer(ApiSerializer):
    platform = serializers.ChoiceField(PushPlatform.choices)
    token = serializers.CharField(max_length=512)
