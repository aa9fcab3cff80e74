import pytest

from dev.tests.api_sweep.calls import (
    MULTIPART,
    call_operation,
    encode_body,
    find_refusal_defects,
    replace_value,
)
from dev.tests.api_sweep.hostile_values import list_invalid_values, list_unusual_values
from dev.tests.api_sweep.operations import OPERATIONS, OPERATIONS_BY_ID
from dito.core.middleware import MAX_BODY_BYTES

OPERATIONS_WITH_FIELDS = [row for row in OPERATIONS if row.list_fields()]
JSON_OPERATIONS = [row for row in OPERATIONS if row.media_type == "application/json"]
MULTIPART_OPERATIONS = [row for row in OPERATIONS if row.media_type == MULTIPART]

MALFORMED_JSON_BODIES = {
    "truncated": b'{"a": ',
    "not UTF-8": b'{"\xff": 1}',
    "list": b"[]",
    "string": b'"a"',
    "null": b"null",
    "NaN": b'{"a": NaN}',
    "deep nesting": b"[" * 30_000 + b"]" * 30_000,
}


def is_refused_in_a_200(response):
    """A preview reports its refusal, and key detection finds nothing, in a successful response."""
    body = response.json() if response.status_code == 200 and not response.streaming else {}
    return bool(body.get("refusalCode")) or body.get("candidates") == []


@pytest.mark.parametrize("operation", OPERATIONS_WITH_FIELDS, ids=str)
def test_invalid_value_in_each_field_is_refused(operation, scenario, sample):
    responses = {}
    for location, schema in operation.list_fields():
        is_json = location[0] == "body" and operation.media_type != MULTIPART
        for case, value in list_invalid_values(schema, is_json=is_json).items():
            changed_sample = replace_value(sample, location, value)
            response = call_operation(scenario.api, operation, changed_sample)
            if not is_refused_in_a_200(response):
                responses[location, case] = response

    assert find_refusal_defects(responses) == {}


@pytest.mark.parametrize("operation", OPERATIONS_WITH_FIELDS, ids=str)
def test_unusual_value_in_each_field_is_accepted_or_refused(operation, scenario, sample):
    responses = {}
    for location, schema in operation.list_fields():
        for case, value in list_unusual_values(schema).items():
            if operation.media_type == MULTIPART and case == "lone surrogate":
                continue
            changed_sample = replace_value(sample, location, value)
            response = call_operation(scenario.api, operation, changed_sample)
            if response.status_code >= 300:
                responses[location, case] = response

    assert find_refusal_defects(responses) == {}


@pytest.mark.parametrize("operation", JSON_OPERATIONS, ids=str)
def test_malformed_json_is_refused(operation, scenario, sample):
    responses = {
        case: call_operation(scenario.api, operation, sample, body=body)
        for case, body in MALFORMED_JSON_BODIES.items()
    }

    assert find_refusal_defects(responses) == {}


@pytest.mark.parametrize("operation", MULTIPART_OPERATIONS, ids=str)
def test_malformed_multipart_is_refused(operation, scenario, sample):
    body = encode_body(operation, sample)
    many_fields = {**sample, "body": {f"field{index}": "a" for index in range(2000)}}
    many_files = {**sample, "body": {f"file{index}": b"a" for index in range(200)}}
    cases = {
        "no boundary": {"content_type": MULTIPART},
        "other boundary": {"content_type": f"{MULTIPART}; boundary=other"},
        "non-ASCII boundary": {"content_type": f"{MULTIPART}; boundary=é"},
        "truncated": {"body": body[:150]},
        "no headers": {"body": body.replace(b"Content-Disposition", b"")},
        "long header": {"body": body.replace(b"form-data;", b"form-data;" + b"a" * 100_000)},
        "invalid base64": {
            "body": body.replace(b"\r\n\r\n", b"\r\nContent-Transfer-Encoding: base64\r\n\r\n")
        },
        "many fields": {"body": encode_body(operation, many_fields)},
        "many files": {"body": encode_body(operation, many_files)},
    }

    responses = {
        case: call_operation(scenario.api, operation, sample, **arguments)
        for case, arguments in cases.items()
    }

    assert find_refusal_defects(responses) == {}


@pytest.mark.parametrize("operation", JSON_OPERATIONS + MULTIPART_OPERATIONS, ids=str)
def test_other_media_type_is_refused(operation, scenario, sample):
    response = call_operation(scenario.api, operation, sample, content_type="text/plain")

    assert (response.status_code, response.json()["code"]) == (415, "unsupported_media_type")


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_oversized_body_is_refused(operation, scenario, sample):
    body = b" " * MAX_BODY_BYTES + b"{}"

    response = call_operation(
        scenario.api, operation, sample, body=body, content_type="application/json"
    )

    assert (response.status_code, response.json()["code"]) == (413, "request_too_large")


@pytest.mark.parametrize("charset", ["unicode_escape", "utf-7", "utf-16"])
def test_charset_cannot_change_how_a_query_is_decoded(scenario, charset):
    operation = OPERATIONS_BY_ID["listTransactions"]
    sample = {"path": {}, "query": {"status": "\\ud800+2AA-"}}

    response = call_operation(
        scenario.api, operation, sample, content_type=f"text/plain; charset={charset}"
    )

    assert find_refusal_defects({charset: response}) == {}
