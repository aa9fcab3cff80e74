"""Fixed-window throttles. DRF's own are not atomic under concurrent requests."""

import logging
import math
from http import HTTPStatus
from typing import TYPE_CHECKING, Any

from django.conf import settings
from redis import RedisError
from rest_framework.exceptions import Throttled
from rest_framework.permissions import SAFE_METHODS
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from dito.core.errors import RefusalError
from dito.core.redis import build_redis_key, get_redis

# `rest_framework.views` imports this module, for the default throttle.
if TYPE_CHECKING:
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


def enforce_throttle(*, scope: str, subject: object, requires_redis: bool = False) -> None:
    """Count one request by `subject` against `settings.THROTTLE_RATES[scope]`.

    Without Redis the request is allowed, unless `requires_redis` is set.
    """
    max_count, window_seconds = settings.THROTTLE_RATES[scope]
    key = build_redis_key("throttle", scope, subject)
    try:
        pipeline = get_redis().pipeline()
        pipeline.set(key, 0, ex=window_seconds, nx=True)
        pipeline.incr(key)
        pipeline.ttl(key)
        _, request_count, remaining_seconds = pipeline.execute()
    except RedisError as error:
        logger.warning("throttle store is unreachable: scope=%s", scope)
        if requires_redis:
            raise RefusalError(
                "service_unavailable",
                "This isn’t available right now. Try again in a moment.",
                status=HTTPStatus.SERVICE_UNAVAILABLE,
            ) from error
        return
    if request_count > max_count:
        minutes = max(1, math.ceil(remaining_seconds / 60))
        raise Throttled(detail=f"Too many attempts. Try again in {minutes} min.")


def get_client_address(request: Any) -> str:
    """Return the address of a Django or DRF request, behind `TRUSTED_PROXY_COUNT` proxies."""
    return BaseThrottle().get_ident(request)


class UserThrottle(BaseThrottle):
    """Throttles the signed-in user's writes under `scope`."""

    scope: str

    def allow_request(self, request: Request, view: "APIView") -> bool:
        if request.method not in SAFE_METHODS:
            enforce_throttle(scope=self.scope, subject=request.user.pk)
        return True


class WriteThrottle(UserThrottle):
    """The default, for a view that names no other throttle."""

    scope = "write"


class PaymentThrottle(UserThrottle):
    scope = "payment"


class PreviewThrottle(UserThrottle):
    scope = "preview"
