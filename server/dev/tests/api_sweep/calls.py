"""Sends a sample, or a variation of it, and undoes whatever it changed."""

import json
import time
from copy import deepcopy
from urllib.parse import quote, urlencode

from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import transaction
from django.test.client import BOUNDARY, MULTIPART_CONTENT, encode_multipart

MULTIPART = "multipart/form-data"
# Processor time, which a busy machine does not inflate as it does elapsed time.
MAX_REFUSAL_CPU_SECONDS = 2


class RawJson(str):
    """JSON text for a value that is nested too deeply for `json.dumps`."""


def replace_value(sample, location, value):
    changed_sample = container = deepcopy(sample)
    for key in location[:-1]:
        container = container[key]
    container[location[-1]] = value
    return changed_sample


def encode_body(operation, sample):
    if operation.media_type is None:
        return b""
    if operation.media_type != MULTIPART:
        return _encode_json(sample["body"]).encode()
    parts = {
        name: SimpleUploadedFile(name, value) if isinstance(value, bytes) else value
        for name, value in sample["body"].items()
    }
    return encode_multipart(BOUNDARY, parts)


def call_operation(api, operation, sample, *, body=None, content_type=None):
    """`body` and `content_type` replace those of the sample."""
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in sample["path"].items()
    }
    query = urlencode(sample["query"], doseq=True, errors="surrogatepass")
    default_type = MULTIPART_CONTENT if operation.media_type == MULTIPART else "application/json"
    body = encode_body(operation, sample) if body is None else body
    with transaction.atomic():
        started_at = time.thread_time()
        response = api.generic(
            operation.method,
            f"{operation.path.format(**path_values)}?{query}",
            body,
            content_type=content_type or default_type,
        )
        response.cpu_seconds = time.thread_time() - started_at
        if response.streaming:
            response.streaming_content = [response.getvalue()]
        transaction.set_rollback(True)
    return response


def find_refusal_defect(response):
    """Return why `response` is not a quick 4xx with a code and a message, or None."""
    if not 400 <= response.status_code < 500:
        return f"status={response.status_code}"
    body = response.json() if response["Content-Type"] == "application/json" else {}
    if not all(isinstance(body.get(name), str) and body[name] for name in ("code", "message")):
        return f"content={response.content[:200]}"
    if response.cpu_seconds > MAX_REFUSAL_CPU_SECONDS:
        return f"cpu_seconds={response.cpu_seconds}"
    return None


def find_refusal_defects(responses_by_case):
    defects = {case: find_refusal_defect(response) for case, response in responses_by_case.items()}
    return {case: defect for case, defect in defects.items() if defect}


def _encode_json(value):
    if isinstance(value, dict):
        members = [f"{json.dumps(name)}:{_encode_json(child)}" for name, child in value.items()]
        return f"{{{','.join(members)}}}"
    if isinstance(value, list):
        return f"[{','.join(map(_encode_json, value))}]"
    return value if isinstance(value, RawJson) else json.dumps(value, default=str)
