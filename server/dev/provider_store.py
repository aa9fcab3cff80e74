"""The payments that a stand-in provider has received, in Redis so that every process sees them."""

from datetime import timedelta
from typing import Any

import msgspec
from django.utils import timezone

from dito.core.redis import build_redis_key, get_redis
from dito.payments.provider_payments import ProviderResult, ProviderStatus

RETENTION = timedelta(days=7)
PENDING_DURATION = timedelta(seconds=10)


class ProviderStore:
    def __init__(self, provider_name: str) -> None:
        self.provider_name = provider_name

    def record_payment(
        self, reference: str, result: ProviderResult, *, is_delayed: bool = False
    ) -> ProviderResult:
        """Store the final `result` of a new `reference` and return the payment's current status.

        A delayed payment is pending for `PENDING_DURATION`. A known `reference` is unchanged.
        """
        final_at = timezone.now() + (PENDING_DURATION if is_delayed else timedelta())
        record = msgspec.json.encode([result.status, result.failure_reason, final_at.timestamp()])
        get_redis().set(self._build_key(reference), record, nx=True, ex=RETENTION)
        return self.get_status(reference)

    def get_status(self, reference: str) -> ProviderResult:
        record: Any = get_redis().get(self._build_key(reference))
        if record is None:
            return ProviderResult(ProviderStatus.NOT_FOUND)
        status, failure_reason, final_timestamp = msgspec.json.decode(record)
        if timezone.now().timestamp() < final_timestamp:
            return ProviderResult(ProviderStatus.PENDING)
        return ProviderResult(ProviderStatus(status), failure_reason)

    def is_first_attempt(self, reference: str) -> bool:
        """Return True once per `reference`, so that a stand-in can drop only its first request."""
        key = f"{self._build_key(reference)}:attempted"
        return bool(get_redis().set(key, 1, nx=True, ex=RETENTION))

    def _build_key(self, reference: str) -> str:
        return build_redis_key(self.provider_name, reference)
