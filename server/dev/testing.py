"""Helpers that the tests of several apps share."""

from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier
from typing import Any, TypeVar
from uuid import uuid4

from django.db import connection
from rest_framework.test import APIClient

from dev.factories import create_token
from dito.accounts.models import User
from dito.ledger.selectors import get_wallet_balances

Result = TypeVar("Result")


def create_client(user: User) -> APIClient:
    client = APIClient()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {create_token(user)}")
    return client


def get_balances(user: User) -> dict[str, int]:
    return get_wallet_balances(user_id=user.id)


def post_action(client: APIClient, path: str, **body: Any) -> Any:
    """POST `body` with a new idempotency key, unless it has one."""
    return client.post(path, {"idempotencyKey": uuid4(), **body})


def run_concurrently(calls: Sequence[Callable[[], Result]]) -> list[Result]:
    """Start `calls` together, each on its own thread and database connection."""
    barrier = Barrier(len(calls))

    def run_call(call: Callable[[], Result]) -> Result:
        barrier.wait()
        try:
            return call()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(calls)) as executor:
        return list(executor.map(run_call, calls))
