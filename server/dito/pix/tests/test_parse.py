from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.factories import create_sample_user
from dev.pix import gateway as fake
from dev.pix.codes import build_dynamic_payload
from dev.testing import create_client
from dito.pix.models import PixParse
from dito.pix.tasks import purge_unpaid_parses


def test_payee_name_comes_from_the_gateway(scan):
    assert scan("coco@pix.example")["payeeName"] == "Barraca do Coco"


def test_static_amount_is_fixed(scan):
    parse = scan(amount="25.00")

    assert (parse["kind"], parse["brlMinor"], parse["isAmountFixed"]) == ("static", 25_00, True)


def test_static_code_without_an_amount_leaves_it_to_the_payer(scan):
    parse = scan(amount=None)

    assert (parse["brlMinor"], parse["isAmountFixed"]) == (None, False)


def test_dynamic_amount_comes_from_the_gateway(api):
    payload = build_dynamic_payload("qr.example.com/v2/Ab12", amount="1.00")

    parse = api.post("/pix/parse", {"qrPayload": payload}).json()

    assert (parse["kind"], parse["brlMinor"]) == ("dynamic", fake.CHARGE_BRL_MINOR)


@pytest.mark.parametrize(
    "location", [fake.EXPIRED_LOCATION, fake.PAID_LOCATION, fake.NOT_FOUND_LOCATION]
)
def test_unpayable_dynamic_code_is_refused(api, location):
    response = api.post("/pix/parse", {"qrPayload": build_dynamic_payload(location)})

    assert response.json()["code"] == "pix_code_expired"


def test_key_is_returned_normalised_and_masked(api):
    parse = api.post("/pix/parse", {"pixKey": "529.982.247-25"}).json()

    assert (parse["kind"], parse["keyType"]) == ("key", "cpf")
    assert (parse["pixKey"], parse["maskedKey"]) == ("52998224725", "•••.982.247-••")


@pytest.mark.parametrize("payload", ["", "hello", "0" * 7000, "\x00"])
def test_invalid_code_is_not_recognised(api, payload):
    response = api.post("/pix/parse", {"qrPayload": payload})

    assert response.status_code == 422
    assert response.json() == {"code": "pix_code_invalid", "message": "Code not recognised"}


@pytest.mark.parametrize(
    ("pix_key", "expected_status", "expected_code"),
    [
        ("iara@", 422, "pix_key_invalid"),
        ("41987650069", 422, "pix_key_ambiguous"),
        (fake.NOT_FOUND_KEY, 422, "pix_key_not_found"),
        (fake.UNAVAILABLE_KEY, 503, "provider_unavailable"),
    ],
)
def test_unusable_key_is_refused(api, pix_key, expected_status, expected_code):
    response = api.post("/pix/parse", {"pixKey": pix_key})

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


@pytest.mark.parametrize("body", [{}, {"qrPayload": "a", "pixKey": "b"}, {"qrPayload": []}])
def test_body_needs_exactly_one_text_input(api, body):
    assert api.post("/pix/parse", body).status_code == 400


def test_lookups_are_throttled(scan, settings):
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, "pix_lookup": (1, 60)}
    scan()

    assert scan()["code"] == "throttled"


def test_lookup_without_a_gateway_is_unavailable(scan, settings):
    settings.PIX_GATEWAY = ""

    assert scan()["code"] == "provider_unavailable"


def test_key_detection_lists_both_readings_without_a_gateway(api, settings):
    settings.PIX_GATEWAY = ""

    candidates = api.post("/pix/keys/detect", {"pixKey": "41987650069"}).json()["candidates"]

    assert candidates == [
        {"keyType": "cpf", "formattedKey": "419.876.500-69"},
        {"keyType": "phone", "formattedKey": "+55 41 98765-0069"},
    ]


def test_parse_result_is_private_to_its_user(scan):
    other_api = create_client(create_sample_user(pix_ready=True))

    assert other_api.get(f"/pix/parse/{scan()['id']}").status_code == 404


def test_purge_keeps_only_paid_parse_results(scan, pay):
    paid = scan()
    pay(paid)
    scan("feira@pix.example")

    with time_machine.travel(timezone.now() + timedelta(days=2)):
        purge_unpaid_parses()

    assert [str(parse.id) for parse in PixParse.objects.all()] == [paid["id"]]
