import contextlib

import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import transaction

from config.asgi import application
from dev.factories import create_token
from dev.testing import post_action
from dito.notifications.events import publish_change

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 10


async def open_socket(token):
    socket = WebsocketCommunicator(application, "/live")
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"token": token})
    return socket


@pytest.fixture
def alex_token(contact):
    return create_token(contact.counterparty)


@pytest.fixture
async def alex_socket(alex_token):
    socket = await open_socket(alex_token)
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}
    yield socket
    await socket.disconnect()


async def test_recipient_is_told_of_a_payment(alex_socket, api, contact):
    body = {"type": "send", "contactId": contact.id, "amountMinor": 5_00, "currency": "USD"}

    await database_sync_to_async(post_action)(api, "/transactions", **body)

    event = await alex_socket.receive_json_from(TIMEOUT_SECONDS)
    assert event["title"] == "Sam Taylor sent you $5.00"


async def test_another_users_event_is_not_delivered(alex_socket, user):
    await database_sync_to_async(publish_change)(user.id)

    assert await alex_socket.receive_nothing()


async def test_rolled_back_change_is_not_published(alex_socket, contact):
    def publish_and_roll_back():
        with contextlib.suppress(RuntimeError), transaction.atomic():
            publish_change(contact.counterparty_id)
            raise RuntimeError

    await database_sync_to_async(publish_and_roll_back)()

    assert await alex_socket.receive_nothing()


async def test_socket_closes_when_its_token_is_revoked(alex_socket, contact):
    await database_sync_to_async(contact.counterparty.device_sessions.all().delete)()

    assert (await alex_socket.receive_output(TIMEOUT_SECONDS))["code"] == 4401


async def test_invalid_token_is_rejected():
    socket = await open_socket("invalid")

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 4401
    await socket.disconnect()


async def test_unreachable_redis_does_not_sign_the_app_out(alex_token, unreachable_redis):
    socket = await open_socket(alex_token)

    assert (await socket.receive_output(TIMEOUT_SECONDS))["code"] == 4503
    await socket.disconnect()
