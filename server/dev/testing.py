"""Helpers that the tests of several apps share."""

import json
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor, wait
from logging import LogRecord
from threading import Barrier, Event
from typing import Any, TypeVar
from uuid import uuid4

from django.conf import settings
from django.db import connection
from django.utils.module_loading import import_string
from rest_framework.test import APIClient

from dev.factories import create_token
from dito.accounts.models import User
from dito.ledger.selectors import get_wallet_balances

Result = TypeVar("Result")

PAUSE_TIMEOUT_SECONDS = 30


def create_client(user: User) -> APIClient:
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(user)}")
    return client


def get_balances(user: User) -> dict[str, int]:
    return get_wallet_balances(user_id=user.id)


def post_action(client: APIClient, path: str, **body: Any) -> Any:
    """POST `body` with a new idempotency key, unless it has one."""
    return client.post(path, {"idempotencyKey": uuid4(), **body})


def format_as_in_production(record: LogRecord) -> Any:
    options = dict(settings.LOGGING["formatters"]["json"])
    return json.loads(import_string(options.pop("()"))(**options).format(record))


def run_concurrently(calls: Sequence[Callable[[], Result]]) -> list[Result]:
    """Start `calls` together, each on its own thread and database connection."""
    barrier = Barrier(len(calls))

    def run_call(call: Callable[[], Result]) -> Result:
        barrier.wait()
        return _run_and_disconnect(call)

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))


def run_interleaved(
    first: Callable[[], Result], second: Callable[[], Result], *, pause_before: str
) -> list[Result]:
    """Pause `first` at the first query that contains `pause_before`, and start `second`.

    `first` resumes when `second` has finished or waits for a lock, so the order is deterministic.
    """
    is_paused, may_resume = Event(), Event()

    def pause_at_query(execute: Callable[..., Any], sql: str, *arguments: Any) -> Any:
        if pause_before in sql:
            is_paused.set()
            may_resume.wait(PAUSE_TIMEOUT_SECONDS)
        return execute(sql, *arguments)

    def run_first() -> Result:
        with connection.execute_wrapper(pause_at_query):
            return first()

    with ThreadPoolExecutor(2) as executor:
        first_future = executor.submit(_run_and_disconnect, run_first)
        if not is_paused.wait(PAUSE_TIMEOUT_SECONDS):
            raise TimeoutError(f"no query contains pause_before={pause_before!r}")
        second_future = executor.submit(_run_and_disconnect, second)
        while not second_future.done() and not _is_any_query_blocked():
            wait([second_future], timeout=0.01)
        may_resume.set()
        return [first_future.result(), second_future.result()]


def _run_and_disconnect(call: Callable[[], Result]) -> Result:
    try:
        return call()
    finally:
        connection.close()


def _is_any_query_blocked() -> bool:
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_stat_activity "
            "WHERE datname = current_database() AND wait_event_type = 'Lock'"
        )
        return cursor.fetchone() is not None
