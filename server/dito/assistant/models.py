from django.db import models

from dito.accounts.models import User
from dito.assistant.dialogue.state import ReplyKind
from dito.assistant.language.topics import Topic
from dito.core.models import BaseModel
from dito.proposals.models import Proposal


class MessageRole(models.TextChoices):
    USER = "user"
    ASSISTANT = "assistant"


class ChatMessage(BaseModel):
    """One message of the conversation. The fields after `text` are set on replies only."""

    user = models.ForeignKey(User, models.CASCADE, related_name="chat_messages", db_index=False)
    role = models.CharField(max_length=16, choices=MessageRole.choices)
    text = models.TextField()
    kind = models.CharField(  # noqa: DJ001
        max_length=16, choices=[(kind.value, kind.value) for kind in ReplyKind], null=True
    )
    topic = models.CharField(  # noqa: DJ001
        max_length=16, choices=[(topic.value, topic.value) for topic in Topic], null=True
    )
    options = models.JSONField(default=list)
    rows = models.JSONField(default=list)
    link = models.JSONField(null=True)
    proposal = models.ForeignKey(Proposal, models.SET_NULL, null=True, related_name="+")
    dialogue_state = models.JSONField(null=True, help_text="The DialogueState after this reply.")

    class Meta:
        indexes = [models.Index(name="chat_message_by_user", fields=["user", "-created_at", "-id"])]

    def __str__(self) -> str:
        return f"{self.role} message {self.id}"
