from functools import cache

from django.conf import settings
from redis import Redis
from redis.backoff import NoBackoff
from redis.retry import Retry

TIMEOUT_SECONDS = 0.5


def get_redis() -> Redis:
    return _create_client(settings.REDIS_URL)


def build_redis_key(*parts: object) -> str:
    return ":".join(map(str, (settings.REDIS_KEY_PREFIX, *parts)))


@cache
def _create_client(url: str) -> Redis:
    return Redis.from_url(
        url,
        socket_timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )
