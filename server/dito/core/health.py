from collections.abc import Callable
from http import HTTPStatus

from django.db import Error as DatabaseError
from django.db import connection
from django.http import HttpRequest, JsonResponse
from redis import RedisError

from dito.core.redis import get_redis


def get_health(request: HttpRequest) -> JsonResponse:
    """Liveness, with no query. The app polls it to learn that the server is reachable again."""
    return JsonResponse({"status": "ok"})


def get_readiness(request: HttpRequest) -> JsonResponse:
    """Readiness. Redis is only reported, because payments work without it."""
    is_database_up = _is_reachable(lambda: connection.cursor().execute("SELECT 1"))
    return JsonResponse(
        {"database": is_database_up, "redis": _is_reachable(get_redis().ping)},
        status=HTTPStatus.OK if is_database_up else HTTPStatus.SERVICE_UNAVAILABLE,
    )


def _is_reachable(probe: Callable[[], object]) -> bool:
    try:
        probe()
    except (DatabaseError, RedisError):
        return False
    return True
