from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from dito.accounts.models import DeviceSession
from dito.notifications.events import SESSION_REVOKED_EVENT, publish_event


@receiver(post_delete, sender=DeviceSession)
def publish_session_revocation(instance: DeviceSession, **kwargs: Any) -> None:
    publish_event(user_ids=[instance.user_id], event=SESSION_REVOKED_EVENT)
