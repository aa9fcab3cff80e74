import codecs
from collections.abc import Callable
from http import HTTPStatus

from django.http import HttpRequest, HttpResponse, JsonResponse

MAX_BODY_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = 12 * 1024 * 1024

RequestHandler = Callable[[HttpRequest], HttpResponse]


def limit_body_size(get_response: RequestHandler) -> RequestHandler:
    """Refuse an oversized body by its Content-Length, before anything parses it."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        is_upload = request.content_type == "multipart/form-data"
        max_bytes = MAX_UPLOAD_BYTES if is_upload else MAX_BODY_BYTES
        content_length = request.META.get("CONTENT_LENGTH") or 0
        if int(content_length) > max_bytes:
            return JsonResponse(
                {
                    "code": "request_too_large",
                    "message": f"That is too large. The limit is {max_bytes // 1024:,} KB.",
                },
                status=HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
            )
        return get_response(request)

    return handle_request


def require_utf8(get_response: RequestHandler) -> RequestHandler:
    """Django decodes a query or form with any codec that Content-Type names, such as UTF-7."""

    def handle_request(request: HttpRequest) -> HttpResponse:
        if codecs.lookup(request.encoding or "utf-8").name != "utf-8":
            return JsonResponse(
                {"code": "unsupported_media_type", "message": "The charset must be UTF-8."},
                status=HTTPStatus.UNSUPPORTED_MEDIA_TYPE,
            )
        return get_response(request)

    return handle_request
