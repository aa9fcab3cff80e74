from django.conf import settings
from django.db import transaction

from dito.accounts.models import DeviceSession, User
from dito.accounts.selectors import lock_user
from dito.core.jobs import enqueue_after_commit
from dito.notifications.events import publish_change, publish_event
from dito.notifications.models import Notification, NotificationCategory, PushToken
from dito.notifications.push import DeviceToken, get_push_service
from dito.notifications.tasks import send_push


def notify_user(
    *, user: User, category: NotificationCategory, title: str, body: str = "", link: str
) -> None:
    """Store and deliver a notification. The user's screens refresh even if it is muted."""
    if category in user.muted_notification_categories:
        publish_change(user.id)
        return
    notification = Notification.objects.create(
        user=user,
        category=category,
        title=title,
        body=body,
        link=link,
        is_push_pending=bool(settings.PUSH_SERVICE),
    )
    event = {"type": "notification", "title": title, "body": body, "link": link}
    publish_event(user_ids=[user.id], event=event)
    if notification.is_push_pending:
        enqueue_after_commit(send_push, str(notification.id))


def update_notification_settings(*, user: User, is_enabled_by_category: dict[str, bool]) -> None:
    with transaction.atomic():
        lock_user(user)
        changed_categories = set(is_enabled_by_category)
        muted_categories = set(user.muted_notification_categories) - changed_categories
        muted_categories |= {name for name, is_on in is_enabled_by_category.items() if not is_on}
        user.muted_notification_categories = sorted(muted_categories)
        user.save(update_fields=["muted_notification_categories"])


def register_push_token(*, session: DeviceSession, platform: str, token: str) -> None:
    """Bind `token` to `session`, and unbind it from whoever used the device before."""
    with transaction.atomic():
        PushToken.objects.filter(value=token).exclude(session=session).delete()
        PushToken.objects.update_or_create(
            session=session, defaults={"platform": platform, "value": token}
        )
    if settings.PUSH_SERVICE:
        get_push_service().register(DeviceToken(platform, token))
