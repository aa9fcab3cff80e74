"""Renders every failure as `{code, message, fields?}`."""

import logging
from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

from django.core.exceptions import SuspiciousOperation
from django.db import OperationalError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.views import exception_handler

from dito.core.errors import RefusalError

logger = logging.getLogger(__name__)

NOT_FOUND_BODY = {"code": "not_found", "message": "We couldn’t find that."}


def handle_exception(error: Exception, context: dict[str, Any]) -> Response | None:
    if isinstance(error, RefusalError):
        body: dict[str, Any] = {"code": error.code, "message": error.message}
        if error.field:
            body["fields"] = {error.field: [error.message]}
        return Response(body, status=error.status)
    if isinstance(error, Http404):
        return Response(NOT_FOUND_BODY, status=HTTPStatus.NOT_FOUND)
    if isinstance(error, OperationalError):
        logger.error("database operation failed", exc_info=error)
        return Response(
            {"code": "service_unavailable", "message": "Dito is busy. Try again in a moment."},
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        )
    if isinstance(error, SuspiciousOperation):
        error = exceptions.ParseError()
    response = exception_handler(error, context)
    if response is not None and isinstance(error, exceptions.APIException):
        response.data = _build_api_error_body(error)
    return response


def render_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return JsonResponse(NOT_FOUND_BODY, status=HTTPStatus.NOT_FOUND)


def render_server_error(request: HttpRequest) -> JsonResponse:
    return JsonResponse(
        {"code": "server_error", "message": "Something went wrong on our side."},
        status=HTTPStatus.INTERNAL_SERVER_ERROR,
    )


def _build_api_error_body(error: exceptions.APIException) -> dict[str, Any]:
    if not isinstance(error, exceptions.ValidationError):
        return {"code": error.get_codes(), "message": str(error.detail)}
    details = error.detail if isinstance(error.detail, dict) else {}
    return {
        "code": "validation_error",
        "message": next(_flatten_messages(error.detail)),
        "fields": {name: list(_flatten_messages(detail)) for name, detail in details.items()},
    }


def _flatten_messages(detail: Any) -> Iterator[str]:
    if isinstance(detail, str):
        yield str(detail)
        return
    for child in detail.values() if isinstance(detail, dict) else detail:
        yield from _flatten_messages(child)
