from collections import deque
from uuid import UUID

from dito.notifications.push import DeviceToken, PushMessage

MAX_RECORD_COUNT = 1000


class FakePushService:
    """Records calls in memory."""

    def __init__(self) -> None:
        self.registered_tokens: deque[DeviceToken] = deque(maxlen=MAX_RECORD_COUNT)
        self.sent_messages: deque[tuple[UUID, PushMessage]] = deque(maxlen=MAX_RECORD_COUNT)

    def register(self, token: DeviceToken) -> None:
        self.registered_tokens.append(token)

    def send(self, user_id: UUID, message: PushMessage) -> None:
        self.sent_messages.append((user_id, message))

    def list_messages(self, user_id: UUID) -> list[PushMessage]:
        return [message for recipient_id, message in self.sent_messages if recipient_id == user_id]
