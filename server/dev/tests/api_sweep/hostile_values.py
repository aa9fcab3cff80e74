"""The values that the sweep puts in a field, chosen by the field's schema."""

import io
from functools import cache

from PIL import Image

from dev.tests.api_sweep.calls import RawJson
from dito.core.middleware import MAX_UPLOAD_BYTES
from dito.kyc.photos import MAX_PHOTO_BYTES

INVALID_TEXTS = {"NUL byte": "a\x00b", "long string": "9" * 20_000}
INVALID_JSON_VALUES = {
    **INVALID_TEXTS,
    "lone surrogate": "\ud800",
    "2^63": 2**63,
    "-2^63": -(2**63),
    "fraction": 1.5,
    "object": {"a": 1},
    "huge list": [0] * 20_000,
    "nested lists": RawJson("[" * 1000 + "]" * 1000),
    "nested objects": RawJson('{"a":' * 1000 + "1" + "}" * 1000),
}
IMPOSSIBLE_DATES = {"year 0": "0000-01-01", "year 1": "0001-01-01", "30 February": "2031-02-30"}

# A field may accept these or refuse them, but it must not fail on them.
UNUSUAL_TEXTS = {
    "empty": "",
    "spaces": " \t\n\u00a0",
    "controls": "\x1b\r\n\u202e\uffff",
    "expands when normalized": "İß\ufdfa" * 20,
    "non-ASCII digits": "٣²५",
    "lone surrogate": "\ud800",
    "pattern syntax": "%_\\'\"{0}[(",
}
UNUSUAL_VALUES_BY_FORMAT = {
    "date": {"last day": "9999-12-31"},
    "email": {"long label": f"a@{'ü' * 63}.com", "quoted": '"a\\\nb"@example.com'},
    "int64": {"one": 1, "largest amount": 10**12},
}


def list_invalid_values(schema, *, is_json):
    if schema.get("format") == "binary":
        return _build_invalid_files()
    values = dict(INVALID_JSON_VALUES if is_json else INVALID_TEXTS)
    is_free_text = "string" in schema["type"] and not {"enum", "format"} & schema.keys()
    if not is_free_text:
        values |= {"text": "text", "2^63": 2**63}
    if is_json and "boolean" not in schema["type"]:
        values["boolean"] = True
    if is_json and "null" not in schema["type"]:
        values["null"] = None
    if is_json and "object" in schema["type"]:
        values["object"] = {}
    if not is_json and "array" in schema["type"]:
        values["huge list"] = schema["items"]["enum"] * 500
    return values | (IMPOSSIBLE_DATES if schema.get("format") == "date" else {})


def list_unusual_values(schema):
    values = UNUSUAL_VALUES_BY_FORMAT.get(schema.get("format"), {})
    if "enum" in schema:
        return {member: member for member in schema["enum"] if member}
    is_text = "string" in schema["type"] and schema.get("format") in (None, "email")
    return values | (UNUSUAL_TEXTS if is_text else {})


@cache
def _build_invalid_files():
    bomb = io.BytesIO()
    Image.new("1", (9_000, 9_000)).save(bomb, "PNG")
    return {
        "text field": "text",
        "empty file": b"",
        "other format": b"%PDF-1.7\n" * 100,
        "truncated JPEG": b"\xff\xd8\xff\xe0\x00\x10JFIF\x00",
        "decompression bomb": bomb.getvalue(),
        "oversized file": bytes(MAX_PHOTO_BYTES + 1),
        "oversized body": bytes(MAX_UPLOAD_BYTES + 1),
    }
