from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from dito.accounts.sessions import list_active_sessions
from dito.core.jobs import enqueue_each
from dito.notifications.models import Notification, PushToken
from dito.notifications.push import DeviceToken, PushMessage, get_push_service

REQUEUE_DELAY = timedelta(minutes=1)
MAX_PUSH_AGE = timedelta(days=1)


@shared_task
def send_push(notification_id: str) -> None:
    pending = Notification.objects.filter(id=notification_id, is_push_pending=True)
    notification = pending.first()
    if notification is None:
        return
    sessions = list_active_sessions().filter(user_id=notification.user_id)
    tokens = PushToken.objects.filter(session__in=sessions)
    message = PushMessage(
        title=notification.title,
        body=notification.body,
        link=notification.link,
        device_tokens=[DeviceToken(token.platform, token.value) for token in tokens],
    )
    get_push_service().send(notification.user_id, message)
    pending.update(is_push_pending=False)


@shared_task
def requeue_pending_pushes() -> None:
    now = timezone.now()
    pending = Notification.objects.filter(is_push_pending=True)
    pending.filter(created_at__lt=now - MAX_PUSH_AGE).update(is_push_pending=False)
    overdue = pending.filter(created_at__lt=now - REQUEUE_DELAY)
    enqueue_each(send_push, overdue)
