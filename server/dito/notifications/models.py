from django.db import models

from dito.accounts.models import DeviceSession, User
from dito.core.models import BaseModel


class NotificationCategory(models.TextChoices):
    PAYMENTS = "payments"
    REQUESTS = "requests"
    TABS = "tabs"
    RECURRING = "recurring"
    SAVINGS = "savings"
    CONTACTS = "contacts"
    ACCOUNT = "account"


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class Notification(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="notifications", db_index=False)
    category = models.CharField(max_length=16, choices=NotificationCategory.choices)
    title = models.TextField()
    body = models.TextField(blank=True)
    link = models.TextField(help_text="The app route that a tap opens.")
    is_push_pending = models.BooleanField()

    class Meta:
        indexes = [
            models.Index(name="notification_by_user", fields=["user", "-created_at", "-id"]),
            models.Index(
                name="notification_push_pending",
                fields=["created_at"],
                condition=models.Q(is_push_pending=True),
            ),
        ]

    def __str__(self) -> str:
        return self.title


class PushToken(BaseModel):
    """A device's native token. It is deleted with its session."""

    session = models.OneToOneField(DeviceSession, models.CASCADE)
    platform = models.CharField(max_length=8, choices=PushPlatform.choices)
    value = models.CharField(max_length=512, unique=True)

    def __str__(self) -> str:
        return f"{self.platform} token"
