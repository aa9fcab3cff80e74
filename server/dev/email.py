"""An email backend whose messages `GET /dev/emails` returns and the terminal shows."""

import logging
from collections.abc import Sequence
from typing import Any

import msgspec
from django.core.mail import EmailMessage
from django.core.mail.backends.base import BaseEmailBackend

from dito.core.redis import build_redis_key, get_redis

logger = logging.getLogger(__name__)

RETENTION_SECONDS = 3600


class OutboxEmailBackend(BaseEmailBackend):
    def send_messages(self, email_messages: Sequence[EmailMessage]) -> int:
        for message in email_messages:
            key = build_redis_key("outbox", message.to[0])
            get_redis().lpush(
                key, msgspec.json.encode({"subject": message.subject, "body": message.body})
            )
            get_redis().expire(key, RETENTION_SECONDS)
            first_line = message.body.splitlines()[0]
            logger.info("Email to %s: %s: %s", message.to[0], message.subject, first_line)
        return len(email_messages)


def list_emails(*, address: str) -> list[Any]:
    messages: Any = get_redis().lrange(build_redis_key("outbox", address), 0, -1)
    return [msgspec.json.decode(message) for message in messages]
