import pytest
from django.db import OperationalError, connection

from dev.testing import post_action


def get_failure(response):
    return response.status_code, response.json()["code"]


def test_unknown_path_is_not_found(api):
    assert get_failure(api.get("/unknown")) == (404, "not_found")


def test_unknown_method_is_not_allowed(api):
    assert get_failure(api.put("/home")) == (405, "method_not_allowed")


def test_validation_error_names_each_field_in_camel_case(api):
    body = api.post(
        "/quotes", {"fromCurrency": "USD", "toCurrency": "XXX", "amountMinor": 0}
    ).json()

    assert body == {
        "code": "validation_error",
        "message": "Dito doesn’t support that currency.",
        "fields": {
            "toCurrency": ["Dito doesn’t support that currency."],
            "amountMinor": ["Enter an amount greater than 0."],
        },
    }


def test_errors_of_a_nested_field_are_listed_under_its_parent(api):
    response = post_action(api, "/tabs", name="Rio", currency="USD", contactIds=["x"])

    assert response.json()["fields"] == {"contactIds": ["Must be a valid UUID."]}


@pytest.mark.parametrize(
    ("error_class", "expected_failure"),
    [(OperationalError, (503, "service_unavailable")), (RuntimeError, (500, "server_error"))],
)
def test_server_failure_has_a_code_and_no_detail(api, error_class, expected_failure):
    def fail_query(*args):
        raise error_class("internal detail")

    api.raise_request_exception = False
    with connection.execute_wrapper(fail_query):
        response = api.get("/home")

    assert get_failure(response) == expected_failure
    assert "internal detail" not in response.text
