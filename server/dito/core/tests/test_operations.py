import logging

import pytest
from django.db import OperationalError, connection

from dev.testing import format_as_in_production
from dito.core.logging import RequestIdFilter


@pytest.fixture
def read_logs(caplog):
    caplog.set_level(logging.INFO, "dito.access")
    caplog.handler.addFilter(RequestIdFilter())
    yield lambda: [format_as_in_production(record) for record in caplog.records]
    caplog.handler.filters.clear()


def test_access_log_has_the_request_id_of_the_response(client, read_logs):
    response = client.get("/health")

    (line,) = read_logs()
    assert (line["path"], line["status"]) == ("/health", 200)
    assert line["request_id"] == response["X-Request-ID"]


def test_request_id_of_the_proxy_is_kept(client):
    assert client.get("/health", HTTP_X_REQUEST_ID="proxy-1234")["X-Request-ID"] == "proxy-1234"


def test_malformed_request_id_is_replaced(client):
    assert " " not in client.get("/health", HTTP_X_REQUEST_ID="a b c d e f")["X-Request-ID"]


def test_query_string_is_not_logged(api, read_logs):
    api.get("/transactions", {"search": "private words", "status": "invalid"})

    assert "private" not in str(read_logs())


def test_server_is_ready_without_redis(db, client, unreachable_redis):
    response = client.get("/ready")

    assert (response.status_code, response.json()) == (200, {"database": True, "redis": False})


def test_server_is_not_ready_without_the_database(db, client):
    def fail_query(*args):
        raise OperationalError

    with connection.execute_wrapper(fail_query):
        assert client.get("/ready").status_code == 503
