"""Any damaged payload is parsed or refused, and never fails the request."""

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from dev.pix.codes import append_crc, build_dynamic_payload, build_payload, build_static_payload
from dito.pix.errors import InvalidCodeError
from dito.pix.payloads import parse_payload

VALID_PAYLOADS = [
    build_static_payload("iara@example.com", "25.00"),
    build_static_payload("+5571988887777"),
    build_static_payload("12ABC34501DE35", "9999999999999"),
    build_dynamic_payload("qr.example.com/v2/Ab12", "1.5"),
]
CHARACTERS = st.sampled_from("0123456789.*@+ ") | st.characters(codec="utf-8")


@st.composite
def alter_payload(draw):
    """Replace a slice. Half of the results get a correct CRC, so they reach the later checks."""
    payload = draw(st.sampled_from(VALID_PAYLOADS))
    start = draw(st.integers(0, len(payload) - 1))
    replacement = draw(st.text(CHARACTERS, max_size=4))
    end = start + draw(st.just(len(replacement)) | st.integers(0, len(payload)))
    altered = payload[:start] + replacement + payload[end:]
    return append_crc(altered[:-8]) if draw(st.booleans()) else altered


@st.composite
def replace_field(draw):
    """Put arbitrary text in one field of an otherwise well-formed payload."""
    tag = draw(st.sampled_from(["26", "27", "52", "54", "59", "62", "80"]))
    value = draw(st.text(CHARACTERS, max_size=20))
    return build_payload({"26": "0014br.gov.bcb.pix0116iara@example.com", tag: value})


@pytest.mark.parametrize("payload", VALID_PAYLOADS)
def test_every_truncation_is_refused(payload):
    for length in range(len(payload)):
        with pytest.raises(InvalidCodeError):
            parse_payload(payload[:length])


@given(payload=alter_payload() | replace_field())
@settings(max_examples=250, suppress_health_check=[HealthCheck.function_scoped_fixture])
def test_altered_payload_is_parsed_or_refused(api, payload):
    response = api.post("/pix/parse", {"qrPayload": payload})

    outcome = (response.status_code, response.json().get("code"))
    assert outcome in [(200, None), (422, "pix_code_invalid")]
