from rest_framework import serializers

from dito.assistant.dialogue.state import ReplyKind
from dito.assistant.language.topics import Topic
from dito.assistant.models import MessageRole
from dito.core.pagination import build_page_serializer
from dito.core.serializers import ActionSerializer, ApiSerializer, CurrencyField
from dito.proposals.serializers import ProposalSerializer

MAX_MESSAGE_LENGTH = 1000


class ChatOptionSerializer(ApiSerializer):
    """A chip. A tap sends `text` as the user's next message."""

    label = serializers.CharField()  # type: ignore[assignment]
    text = serializers.CharField()


class ChatLinkSerializer(ApiSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    path = serializers.CharField(help_text="A route of the app.")


class ChatAmountRowSerializer(ApiSerializer):
    label = serializers.CharField()  # type: ignore[assignment]
    detail = serializers.CharField(allow_blank=True)
    amount_minor = serializers.IntegerField(help_text="Negative for money that went out.")
    currency = CurrencyField()
    link = serializers.CharField(allow_null=True, help_text="A route of the app.")


class ChatMessageSerializer(ApiSerializer):
    id = serializers.UUIDField()
    role = serializers.ChoiceField(MessageRole.choices)
    text = serializers.CharField()
    kind = serializers.ChoiceField([kind.value for kind in ReplyKind], allow_null=True)
    topic = serializers.ChoiceField([topic.value for topic in Topic], allow_null=True)
    options = ChatOptionSerializer(many=True)
    rows = ChatAmountRowSerializer(many=True)
    link = ChatLinkSerializer(allow_null=True)
    proposal = ProposalSerializer(allow_null=True)
    created_at = serializers.DateTimeField()


ChatMessagePageSerializer = build_page_serializer(ChatMessageSerializer)


class CreateChatMessageSerializer(ActionSerializer):
    text = serializers.CharField(max_length=MAX_MESSAGE_LENGTH)


class ChatSuggestionsSerializer(ApiSerializer):
    suggestions = ChatOptionSerializer(many=True)
