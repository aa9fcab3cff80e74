"""The production configuration, started on loopback against the test database."""

import json
from uuid import uuid4

import pytest

from dev.factories import create_token
from dev.production import HttpClient, run_production_api
from dev.testing import get_balances

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def production_api(rates):
    with run_production_api(WEB_CONCURRENCY="1") as api:
        yield api


@pytest.fixture
def token(user):
    return create_token(user)


@pytest.fixture
def http(production_api, token):
    return HttpClient(production_api.port, token)


def test_payment_goes_through(http, contact):
    body = {"type": "send", "contactId": contact.id, "amountMinor": 50_00, "currency": "USD"}

    status, _ = http.send("/transactions", {"idempotencyKey": uuid4(), **body})

    assert (status, get_balances(contact.counterparty)) == (201, {"USD": 50_00})


def test_dev_routes_do_not_exist(http):
    paths = ["/dev/users", "/dev/emails?to=sam@example.com", "/dev/jobs/savings"]

    assert [http.send(path)[0] for path in paths] == [404] * 3


def test_provider_stand_ins_are_not_used(http):
    status, content = http.send("/pix/setup", {"idempotencyKey": uuid4(), "acceptsTerms": True})

    assert (status, json.loads(content)["code"]) == (503, "provider_unavailable")


def test_access_log_is_json_without_the_token(production_api, http, token):
    http.send("/me")

    log = production_api.log_path.read_text()
    (line,) = [json.loads(line) for line in log.splitlines() if '"/me"' in line]
    assert line["request_id"]
    assert token not in log
