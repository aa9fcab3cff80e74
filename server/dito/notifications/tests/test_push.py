from datetime import timedelta

import pytest
from django.utils import timezone

from dito.notifications.models import Notification, NotificationCategory, PushToken
from dito.notifications.push import DeviceToken
from dito.notifications.services import notify_user
from dito.notifications.tasks import requeue_pending_pushes

TOKEN_BODY = {"platform": "ios", "token": "device-token"}


def notify_payment(user):
    user.refresh_from_db()
    notify_user(user=user, category=NotificationCategory.PAYMENTS, title="Paid", link="/")


@pytest.mark.django_db(transaction=True)
def test_push_goes_to_the_registered_device(api, user, push_service):
    api.post("/push-tokens", TOKEN_BODY)

    notify_payment(user)

    (message,) = push_service.list_messages(user.id)
    assert message.device_tokens == [DeviceToken("ios", "device-token")]


@pytest.mark.django_db(transaction=True)
def test_muted_category_sends_no_push(api, user, push_service):
    api.patch("/notification-settings", {"payments": False})

    notify_payment(user)

    assert push_service.list_messages(user.id) == []


def test_changing_one_setting_keeps_the_others(api):
    api.patch("/notification-settings", {"payments": False})

    settings = api.patch("/notification-settings", {"tabs": False}).json()

    assert [name for name, is_enabled in settings.items() if not is_enabled] == ["payments", "tabs"]


def test_sign_out_removes_the_push_token(api):
    api.post("/push-tokens", TOKEN_BODY)

    api.post("/auth/sign-out")

    assert not PushToken.objects.exists()


def test_token_moves_to_the_devices_next_user(api, contact, contact_api):
    api.post("/push-tokens", TOKEN_BODY)

    contact_api.post("/push-tokens", TOKEN_BODY)

    assert PushToken.objects.get().session.user == contact.counterparty


def test_push_that_was_never_queued_is_sent_once_later(user, push_service, time_machine):
    notify_payment(user)
    time_machine.move_to(timezone.now() + timedelta(minutes=2))

    requeue_pending_pushes()
    requeue_pending_pushes()

    assert len(push_service.list_messages(user.id)) == 1


def test_notification_is_stored_without_a_provider(user, settings):
    settings.PUSH_SERVICE = ""

    notify_payment(user)

    assert not Notification.objects.get().is_push_pending
