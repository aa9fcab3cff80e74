from django.db import models

from dito.accounts.models import User
from dito.core.models import BaseModel


class DeletionStatus(models.TextChoices):
    OPEN = "open"
    WITHDRAWN = "withdrawn"
    COMPLETED = "completed"


class DeletionRequest(BaseModel):
    """Its status changes only under the row lock of its user."""

    user = models.ForeignKey(User, models.PROTECT, related_name="deletion_requests")
    status = models.CharField(
        max_length=16, choices=DeletionStatus.choices, default=DeletionStatus.OPEN
    )
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="deletion_request_open_is_unique",
                fields=["user"],
                condition=models.Q(status=DeletionStatus.OPEN),
            )
        ]

    def __str__(self) -> str:
        return f"{self.user_id} ({self.status})"
