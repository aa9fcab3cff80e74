"""One payload for each outcome of the stand-in."""

from pathlib import Path

from dev.pix import gateway
from dev.pix.codes import build_dynamic_payload, build_payload, build_static_payload, build_template

SAMPLE_DIRECTORY = Path(__file__).parent / "sample_codes"

_PAID_PAYLOAD = build_static_payload("coco@pix.example", "25.00")

SAMPLE_PAYLOADS = {
    "static": _PAID_PAYLOAD,
    "static-no-amount": build_payload(
        {"26": build_template({"01": "feira@pix.example", "02": "Obrigada! Volte sempre"})}
    ),
    "static-large-amount": build_static_payload("long-name@pix.example", "1234567.89"),
    "dynamic": build_dynamic_payload("pix.example/qr/order"),
    "dynamic-editable": build_dynamic_payload(gateway.EDITABLE_LOCATION),
    "dynamic-expired": build_dynamic_payload(gateway.EXPIRED_LOCATION),
    "dynamic-paid": build_dynamic_payload(gateway.PAID_LOCATION),
    "dynamic-not-found": build_dynamic_payload(gateway.NOT_FOUND_LOCATION),
    "invalid": _PAID_PAYLOAD.replace("25.00", "95.00"),
    **{
        key.partition("@")[0]: build_static_payload(key, "25.00")
        for key in [
            gateway.NOT_FOUND_KEY,
            gateway.UNAVAILABLE_KEY,
            gateway.REJECTED_KEY,
            gateway.SLOW_KEY,
            gateway.SLOW_REJECTED_KEY,
            gateway.TIMEOUT_KEY,
            gateway.LOST_KEY,
            gateway.REFUND_KEY,
            gateway.PARTIAL_REFUND_KEY,
        ]
    },
}
