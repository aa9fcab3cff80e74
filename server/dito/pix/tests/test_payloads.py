import pytest

from dev.pix.codes import (
    append_crc,
    build_dynamic_payload,
    build_payload,
    build_static_payload,
    build_template,
    encode_fields,
)
from dito.pix.errors import InvalidCodeError
from dito.pix.payloads import calculate_crc, parse_payload

KEY = "iara@example.com"
LOCATION = "qr.example.com/v2/cobv/Ab12"
TEMPLATE = build_template({"01": KEY})
PAYLOAD = build_static_payload(KEY, "25.00")
BODY = PAYLOAD[:-8]
CARD_TEMPLATE = encode_fields({"00": "com.example.cards", "01": "4242"})
RECURRENCE_TEMPLATE = build_template({"25": "qr.example.com/v2/rec/Cd34"})


def build_variant(overrides):
    return build_payload({"26": TEMPLATE, **overrides})


def test_crc_matches_the_standard_check_value():
    assert calculate_crc("123456789") == "29B1"


@pytest.mark.parametrize(
    ("amount", "expected_minor"),
    [
        ("25.00", 25_00),
        ("198", 198_00),
        ("7.", 7_00),
        ("7.3", 7_30),
        (".35", 35),
        ("0.29", 29),
        ("1234567890.12", 1234567890_12),
        ("0", None),
        ("0.00", None),
        (None, None),
    ],
)
def test_amount_is_read_in_centavos(amount, expected_minor):
    assert parse_payload(build_static_payload(KEY, amount)).brl_minor == expected_minor


@pytest.mark.parametrize(
    "amount", ["25,00", "1.234", "-5.00", "+5", "1e3", ".", " 5", "R$5", "\u0665", "12345678901.23"]
)
def test_malformed_amount_is_refused(amount):
    with pytest.raises(InvalidCodeError, match="Code not recognised"):
        parse_payload(build_static_payload(KEY, amount))


ACCEPTED_PAYLOADS = {
    "upper-case GUI": build_variant({"26": encode_fields({"00": "BR.GOV.BCB.PIX", "01": KEY})}),
    "upper-case email key": build_static_payload(KEY.upper()),
    "lower-case CRC": PAYLOAD[:-4] + PAYLOAD[-4:].lower(),
    "surrounding white space": f"\ufeff \n{PAYLOAD}\r\n",
    "accents and ideographs": build_variant({"59": "Açaí 寿司 🥥", "60": "Maceió"}),
    "long name and city": build_variant({"59": "N" * 40, "60": "C" * 30}),
    "long txid": build_variant({"62": encode_fields({"05": "T-" * 20})}),
    "no additional data": build_variant({"62": None}),
    "single use": build_variant({"01": "12"}),
    "last template tag": build_payload({"51": TEMPLATE}),
    "card fields first": build_payload({"02": "4242x", "26": CARD_TEMPLATE, "27": TEMPLATE}),
    "malformed template of another scheme": build_payload({"26": "opaque", "30": TEMPLATE}),
    "recurrence beside a key": build_variant({"80": RECURRENCE_TEMPLATE}),
    "CRC header inside a value": build_variant({"59": "LOJA 6304ABCD"}),
}


@pytest.mark.parametrize("payload", ACCEPTED_PAYLOADS.values(), ids=ACCEPTED_PAYLOADS)
def test_real_world_variant_is_accepted(payload):
    assert parse_payload(payload).key == ("email", KEY)


REFUSED_PAYLOADS = {
    "empty": "",
    "web address": "https://example.com/menu",
    "bare key": KEY,
    "no CRC": BODY,
    "altered after the CRC was computed": PAYLOAD.replace("25.00", "95.00"),
    "three-digit CRC": PAYLOAD[:-1],
    "text after the CRC": PAYLOAD + "9901x",
    "spaces removed": PAYLOAD.replace(" ", ""),
    "plus sign decoded as a space": build_static_payload("+5571988887777").replace("+", " "),
    "lengths in bytes": append_crc(BODY.replace("5912LOJA EXEMPLO", "5906Açaí")),
    "format indicator not first": append_crc(BODY[6:] + BODY[:6]),
    "repeated tag": append_crc(BODY + "54041.00"),
    "zero-length field": build_variant({"61": ""}),
    "another format version": build_variant({"00": "02"}),
    "another currency": build_variant({"53": "840"}),
    "another country": build_variant({"58": "PT"}),
    "category that is not four digits": build_variant({"52": "food"}),
    "no name": build_variant({"59": None}),
    "no city": build_variant({"60": None}),
    "NUL character": build_variant({"59": "A\x00B"}),
    "no Pix template": build_payload({"26": CARD_TEMPLATE}),
    "Pix template outside 26 to 51": build_payload({"25": TEMPLATE}),
    "two Pix templates": build_variant({"27": build_template({"01": "caio@example.com"})}),
    "key and location": build_payload({"26": build_template({"01": KEY, "25": LOCATION})}),
    "recurrence only": build_payload({"26": build_template({}), "80": RECURRENCE_TEMPLATE}),
    "cash withdrawal": build_payload({"26": build_template({"01": KEY, "03": "99999999"})}),
    "invalid key": build_static_payload("52998224726"),
    "formatted key": build_static_payload("529.982.247-25"),
    "phone key without its country code": build_static_payload("71988887777"),
    "location with a scheme": build_dynamic_payload(f"https://{LOCATION}"),
    "location without a path": build_dynamic_payload("qr.example.com"),
}


@pytest.mark.parametrize("payload", REFUSED_PAYLOADS.values(), ids=REFUSED_PAYLOADS)
def test_invalid_payload_is_refused(payload):
    with pytest.raises(InvalidCodeError):
        parse_payload(payload)


def test_eleven_digit_key_in_a_payload_is_a_cpf():
    assert parse_payload(build_static_payload("41987650069")).key.type == "cpf"


def test_static_code_keeps_its_txid_and_message():
    template = build_template({"01": KEY, "02": "Mesa três"})

    code = parse_payload(build_payload({"26": template, "62": encode_fields({"05": "PEDIDO7"})}))

    assert (code.txid, code.message) == ("PEDIDO7", "Mesa três")


def test_placeholder_txid_is_dropped():
    assert parse_payload(PAYLOAD).txid == ""


def test_dynamic_code_keeps_its_location_verbatim():
    assert parse_payload(build_dynamic_payload(LOCATION)).location == LOCATION


def test_dynamic_code_ignores_a_malformed_amount():
    assert parse_payload(build_dynamic_payload(LOCATION, "1,00")).location == LOCATION
