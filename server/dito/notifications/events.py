"""Live events, published to Redis after commit. Delivery is best effort."""

import logging
from collections.abc import Iterable
from typing import Any
from uuid import UUID

import msgspec
from django.db import transaction
from redis import RedisError

from dito.core.redis import build_redis_key, get_redis

logger = logging.getLogger(__name__)

SESSION_REVOKED_EVENT = {"type": "session_revoked"}


def build_channel_name(user_id: UUID) -> str:
    return build_redis_key("live", user_id)


def publish_change(*user_ids: UUID) -> None:
    """Tell the devices of `user_ids` to refetch."""
    publish_event(user_ids=user_ids, event={"type": "changed"})


def publish_event(*, user_ids: Iterable[UUID], event: dict[str, Any]) -> None:
    channel_names = [build_channel_name(user_id) for user_id in user_ids]

    def publish_to_redis() -> None:
        try:
            for channel_name in channel_names:
                get_redis().publish(channel_name, msgspec.json.encode(event))
        except RedisError:
            logger.warning("live event was not published: type=%s", event["type"])

    transaction.on_commit(publish_to_redis, robust=True)
