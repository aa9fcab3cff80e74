from unittest.mock import patch
from uuid import uuid4

import pytest

from dev.factories import create_sample_user
from dev.testing import create_client, post_action
from dito.payments.provider_payments import ProviderTimeoutError
from dito.pix.models import PixRegistration

pytestmark = pytest.mark.usefixtures("rates")


def get_step_states(api):
    setup = api.get("/pix").json()["setup"]
    return [setup["identity"], setup["paymentSetup"], setup["funds"]]


@pytest.mark.parametrize(
    ("fields", "expected_states"),
    [
        ({"kyc_status": "none"}, ["required", "locked", "locked"]),
        ({"kyc_status": "pending"}, ["in_review", "locked", "locked"]),
        ({"kyc_status": "rejected", "pix_ready": True}, ["rejected", "locked", "locked"]),
        ({"balances": {"USD": 1}}, ["complete", "required", "locked"]),
        ({"pix_ready": True, "balances": {"EUR": 1}}, ["complete", "complete", "required"]),
        ({"pix_ready": True, "balances": {"USD": 1}}, ["complete", "complete", "complete"]),
    ],
)
def test_each_step_unlocks_the_next(fields, expected_states):
    assert get_step_states(create_client(create_sample_user(**fields))) == expected_states


def test_setup_makes_the_user_ready():
    api = create_client(create_sample_user())

    post_action(api, "/pix/setup", acceptsTerms=True)

    assert api.get("/me").json()["pixReady"] is True


def test_repeated_setup_records_the_terms_once():
    api = create_client(create_sample_user())

    post_action(api, "/pix/setup", acceptsTerms=True)
    post_action(api, "/pix/setup", acceptsTerms=True)

    assert PixRegistration.objects.count() == 1


def test_setup_requires_accepted_terms():
    response = post_action(create_client(create_sample_user()), "/pix/setup", acceptsTerms=False)

    assert list(response.json()["fields"]) == ["acceptsTerms"]


def test_setup_requires_a_verified_identity():
    api = create_client(create_sample_user(kyc_status="pending"))

    assert post_action(api, "/pix/setup", acceptsTerms=True).status_code == 403


def test_setup_stays_incomplete_when_the_gateway_times_out(gateway):
    api = create_client(create_sample_user())

    with patch.object(gateway, "register_payer", side_effect=ProviderTimeoutError):
        response = post_action(api, "/pix/setup", acceptsTerms=True)

    assert response.status_code == 503
    assert get_step_states(api)[1] == "required"


@pytest.mark.parametrize("path", ["/pix/parse", "/pix/payments/preview", "/pix/payments"])
def test_paying_requires_setup(path):
    api = create_client(create_sample_user(balances={"USD": 50_00}))

    response = post_action(api, path, pixKey="a@example.com", parseId=uuid4(), quoteId=uuid4())

    assert (response.status_code, response.json()["code"]) == (403, "pix_setup_required")


def test_overview_reports_a_missing_gateway(api, settings):
    settings.PIX_GATEWAY = ""

    assert api.get("/pix").json()["setup"]["isAvailable"] is False
