"""Bearer tokens, one per device. Only their hashes are stored."""

import hashlib
import secrets
from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from dito.accounts.models import DeviceSession, User

IDLE_TIMEOUT = timedelta(days=60)
LAST_USE_RESOLUTION = timedelta(hours=1)


def create_session(*, user: User, device_name: str) -> tuple[DeviceSession, str]:
    token = secrets.token_urlsafe(32)
    session = DeviceSession.objects.create(
        user=user,
        token_hash=_hash_token(token),
        device_name=device_name,
        last_used_at=timezone.now(),
    )
    return session, token


def list_active_sessions() -> QuerySet[DeviceSession]:
    return DeviceSession.objects.filter(
        last_used_at__gt=timezone.now() - IDLE_TIMEOUT, user__is_active=True
    )


def authenticate_token(token: str) -> DeviceSession | None:
    """Return the active session of `token` and extend its expiry."""
    try:
        session = list_active_sessions().select_related("user").get(token_hash=_hash_token(token))
    except DeviceSession.DoesNotExist:
        return None
    now = timezone.now()
    if now - session.last_used_at > LAST_USE_RESOLUTION:
        DeviceSession.objects.filter(id=session.id).update(last_used_at=now)
    return session


def revoke_session(*, user: User, session_id: UUID) -> None:
    get_object_or_404(user.device_sessions, id=session_id).delete()


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode()).hexdigest()
