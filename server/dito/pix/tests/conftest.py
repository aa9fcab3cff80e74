import pytest

from dev.factories import create_sample_user
from dev.pix.codes import build_static_payload
from dev.testing import post_action
from dito.pix.gateway import get_pix_gateway


@pytest.fixture
def user(rates):
    """A user who is set up for Pix and holds 50.00 USD."""
    return create_sample_user(balances={"USD": 50_00}, pix_ready=True)


@pytest.fixture
def gateway():
    return get_pix_gateway()


@pytest.fixture
def scan(api):
    """Parse a static code. With the defaults it costs 4.63 USD plus a fee of 0.04 USD."""

    def post_code(key="coco@pix.example", amount="25.00"):
        return api.post("/pix/parse", {"qrPayload": build_static_payload(key, amount)}).json()

    return post_code


@pytest.fixture
def preview(api):
    def post_preview(parse, **body):
        return api.post("/pix/payments/preview", {"parseId": parse["id"], **body}).json()

    return post_preview


@pytest.fixture
def pay(api, preview):
    def post_payment(parse, **body):
        if "quoteId" not in body:
            body["quoteId"] = preview(parse, brlMinor=body.get("brlMinor"))["quote"]["id"]
        return post_action(api, "/pix/payments", parseId=parse["id"], **body)

    return post_payment
