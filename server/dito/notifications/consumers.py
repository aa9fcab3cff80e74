import asyncio
import contextlib

import msgspec
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from django.conf import settings
from django.db import OperationalError
from redis import RedisError
from redis.asyncio import Redis
from redis.asyncio.client import PubSub

from dito.accounts.models import DeviceSession
from dito.accounts.sessions import authenticate_token, list_active_sessions
from dito.notifications.events import SESSION_REVOKED_EVENT, build_channel_name

AUTHENTICATION_TIMEOUT_SECONDS = 10
SESSION_CHECK_INTERVAL_SECONDS = 60
UNAUTHORIZED_CLOSE_CODE = 4401
RETRY_LATER_CLOSE_CODE = 4503


class AuthenticationMessage(msgspec.Struct):
    token: str


class LiveUpdatesConsumer(AsyncWebsocketConsumer):  # type: ignore[misc]
    """Forwards a user's events. The first message carries the token, which keeps it out of URLs."""

    async def connect(self) -> None:
        await self.accept()
        self.messages: asyncio.Queue[str] = asyncio.Queue(maxsize=1)
        self.connection_task = asyncio.create_task(self.serve_connection())

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        with contextlib.suppress(asyncio.QueueFull):
            self.messages.put_nowait(text_data or "")

    async def disconnect(self, code: int) -> None:
        self.connection_task.cancel()

    async def serve_connection(self) -> None:
        # Only a rejected token signs the app out; after any other failure it reconnects.
        close_code = RETRY_LATER_CLOSE_CODE
        with contextlib.suppress(TimeoutError, RedisError, OperationalError):
            message = await asyncio.wait_for(self.messages.get(), AUTHENTICATION_TIMEOUT_SECONDS)
            session = await authenticate_message(message)
            if session is not None:
                await self.subscribe_to_events(session)
            close_code = UNAUTHORIZED_CLOSE_CODE
        await self.close(close_code)

    async def subscribe_to_events(self, session: DeviceSession) -> None:
        """Return when `session` is no longer active."""
        async with Redis.from_url(settings.REDIS_URL) as redis, redis.pubsub() as subscription:
            await subscription.subscribe(build_channel_name(session.user_id))
            while await is_session_active(session):
                with contextlib.suppress(TimeoutError):
                    async with asyncio.timeout(SESSION_CHECK_INTERVAL_SECONDS):
                        await self.forward_events(subscription)

    async def forward_events(self, subscription: PubSub) -> None:
        """Return when one of the user's sessions is revoked."""
        async for message in subscription.listen():
            # Redis confirms again after a reconnection, when the app must refetch as well.
            is_confirmation = message["type"] == "subscribe"
            event = {"type": "ready"} if is_confirmation else msgspec.json.decode(message["data"])
            if event == SESSION_REVOKED_EVENT:
                return
            await self.send(text_data=msgspec.json.encode(event).decode())


async def authenticate_message(message: str) -> DeviceSession | None:
    try:
        token = msgspec.json.decode(message, type=AuthenticationMessage).token
    except (msgspec.DecodeError, RecursionError):
        return None
    session: DeviceSession | None = await database_sync_to_async(authenticate_token)(token)
    return session


async def is_session_active(session: DeviceSession) -> bool:
    return bool(await database_sync_to_async(list_active_sessions().filter(id=session.id).exists)())
