"""Request ids and the access log. Neither a body, a header nor a query string is logged."""

import logging
import re
import time
from contextvars import ContextVar
from uuid import uuid4

from celery import current_task
from django.http import HttpRequest, HttpResponse

from dito.core.middleware import RequestHandler

logger = logging.getLogger("dito.access")

REQUEST_ID_HEADER = "X-Request-ID"
_REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class RequestIdFilter(logging.Filter):
    """Sets `request_id` on each record. In a Celery task it is the task's id."""

    def filter(self, record: logging.LogRecord) -> bool:
        task_id = current_task.request.id if current_task else None
        record.request_id = _request_id.get() or task_id
        return True


def log_requests(get_response: RequestHandler) -> RequestHandler:
    def handle_request(request: HttpRequest) -> HttpResponse:
        proxy_request_id = request.META.get("HTTP_X_REQUEST_ID", "")
        is_valid = _REQUEST_ID_PATTERN.fullmatch(proxy_request_id)
        request_id = proxy_request_id if is_valid else uuid4().hex
        token = _request_id.set(request_id)
        started_at = time.perf_counter()
        try:
            response = get_response(request)
            response[REQUEST_ID_HEADER] = request_id
            fields = {
                "method": request.method,
                "path": request.path,
                "status": response.status_code,
                "duration_ms": round((time.perf_counter() - started_at) * 1000, 1),
            }
            logger.info("request handled", extra=fields)
            return response
        finally:
            _request_id.reset(token)

    return handle_request
