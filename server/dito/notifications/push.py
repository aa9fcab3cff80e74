from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

from django.conf import settings

from dito.core.providers import load_provider


@dataclass(frozen=True)
class DeviceToken:
    platform: str
    value: str


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    link: str
    # The user's signed-in devices. An adapter sends to these only, so revocation is immediate.
    device_tokens: list[DeviceToken]


class PushService(Protocol):
    def register(self, token: DeviceToken) -> None: ...

    def send(self, user_id: UUID, message: PushMessage) -> None: ...


def get_push_service() -> PushService:
    push_service: PushService = load_provider(settings.PUSH_SERVICE)
    return push_service
