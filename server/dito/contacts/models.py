from typing import Any

from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.core.models import BaseModel
from dito.core.serializers import MAX_NAME_LENGTH
from dito.core.text import normalize_search_text


class Contact(BaseModel):
    """A nickname for a person. Once set, `counterparty` never changes."""

    owner = models.ForeignKey(User, models.CASCADE, related_name="contacts", db_index=False)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    search_name = models.TextField(editable=False)
    email = models.EmailField(blank=True)
    counterparty = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    last_used_at = models.DateTimeField(default=timezone.now)
    # Schedules and tabs keep referring to a removed contact.
    is_removed = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="contact_counterparty_is_unique",
                fields=["owner", "counterparty"],
                condition=models.Q(is_removed=False),
            ),
            models.UniqueConstraint(
                name="contact_email_is_unique",
                fields=["email", "owner"],
                condition=models.Q(is_removed=False) & ~models.Q(email=""),
            ),
        ]
        indexes = [
            models.Index(name="contact_by_recency", fields=["owner", "-last_used_at", "-id"])
        ]

    def __str__(self) -> str:
        return self.name

    def save(self, *args: Any, **kwargs: Any) -> None:
        self.search_name = normalize_search_text(self.name)
        super().save(*args, **kwargs)

    @property
    def is_payable(self) -> bool:
        return self.counterparty is not None and self.counterparty.is_verified
