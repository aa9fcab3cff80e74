import uuid
from typing import Any

from django.conf import settings
from django.db import models
from django.utils import timezone

from dito.core.currencies import Currency


class BaseModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


def build_currency_field(**options: Any) -> models.CharField:
    return models.CharField(max_length=3, choices=Currency.choices, **options)


class IdempotencyRecord(BaseModel):
    """The use of one key by one user. `id` derives from both, which makes the pair unique."""

    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, related_name="+", db_index=False
    )
    request_hash = models.CharField(max_length=64, blank=True)
    result_id = models.UUIDField(null=True)
    is_cancelled = models.BooleanField(default=False)

    def __str__(self) -> str:
        return str(self.id)
