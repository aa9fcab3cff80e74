"""Runs an action at most once for a user and an idempotency key."""

import hashlib
from collections.abc import Callable, Mapping
from functools import wraps
from http import HTTPStatus
from typing import Any, ParamSpec, TypeVar, cast
from uuid import UUID, uuid5

import msgspec
from django.db import IntegrityError, models, transaction

from dito.core.errors import RefusalError
from dito.core.models import IdempotencyRecord

Parameters = ParamSpec("Parameters")
Result = TypeVar("Result", bound=models.Model)


class _KeyAlreadyUsedError(Exception):
    pass


def derive_action_id(*, user_id: UUID, idempotency_key: UUID) -> UUID:
    """Return the action's id. A result created with this id saves the record a second write."""
    return uuid5(user_id, str(idempotency_key))


def make_idempotent(
    result_model: type[Result],
) -> Callable[[Callable[Parameters, Result]], Callable[Parameters, Result]]:
    """Decorate a service that takes the keyword arguments `user` and `idempotency_key`.

    The service runs in one database transaction with the key's record, so a refusal leaves the
    key unused. A retry returns the current state of the original `result_model` row, which must
    have a UUID primary key. The record holds an unsalted hash of the arguments: pass no secret.
    """

    def decorate(service: Callable[Parameters, Result]) -> Callable[Parameters, Result]:
        @wraps(service)
        def run_service(*args: Parameters.args, **kwargs: Parameters.kwargs) -> Result:
            record = _build_record(service.__name__, kwargs)
            try:
                with transaction.atomic():
                    _insert_record(record)
                    result = service(*args, **kwargs)
                    if result.pk != record.result_id:
                        record.result_id = result.pk
                        record.save(update_fields=["result_id"])
                    return result
            except _KeyAlreadyUsedError:
                return result_model._default_manager.get(pk=_get_original_result_id(record))

        return run_service

    return decorate


def resolve_idempotency_key(*, user_id: UUID, idempotency_key: UUID) -> IdempotencyRecord:
    """Return the key's record. An unused key is cancelled, so a late request cannot apply."""
    record, _ = IdempotencyRecord.objects.get_or_create(
        id=derive_action_id(user_id=user_id, idempotency_key=idempotency_key),
        defaults={"user_id": user_id, "is_cancelled": True},
    )
    return record


def _build_record(service_name: str, arguments: Mapping[str, Any]) -> IdempotencyRecord:
    user_id = arguments["user"].pk
    action_id = derive_action_id(user_id=user_id, idempotency_key=arguments["idempotency_key"])
    request = msgspec.json.encode(
        [service_name, sorted(arguments.items())], enc_hook=_serialize_argument
    )
    return IdempotencyRecord(
        id=action_id,
        user_id=user_id,
        request_hash=hashlib.sha256(request).hexdigest(),
        result_id=action_id,
    )


def _serialize_argument(value: object) -> str:
    return str(value.pk if isinstance(value, models.Model) else value)


def _insert_record(record: IdempotencyRecord) -> None:
    # The insert waits for a concurrent transaction with the same key, so it is also the lock.
    try:
        record.save(force_insert=True)
    except IntegrityError as error:
        raise _KeyAlreadyUsedError from error


def _get_original_result_id(retry: IdempotencyRecord) -> UUID:
    original = IdempotencyRecord.objects.get(id=retry.id)
    if original.is_cancelled:
        raise RefusalError(
            "idempotency_key_cancelled",
            "This was cancelled before it reached us. No money moved.",
            status=HTTPStatus.CONFLICT,
        )
    if original.request_hash != retry.request_hash:
        raise RefusalError(
            "idempotency_key_reused",
            "This was already submitted with different details.",
            status=HTTPStatus.CONFLICT,
        )
    return cast(UUID, original.result_id)
