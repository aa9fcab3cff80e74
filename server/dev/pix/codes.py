"""Builds Pix payloads for the sample codes, the seed and tests."""

from collections.abc import Mapping

from dito.pix.payloads import PIX_GUI, calculate_crc


def encode_fields(fields: Mapping[str, str | None]) -> str:
    """Encode `fields` in order, without those whose value is None."""
    return "".join(
        f"{tag}{len(value):02}{value}" for tag, value in fields.items() if value is not None
    )


def append_crc(body: str) -> str:
    return f"{body}6304{calculate_crc(body + '6304')}"


def build_template(subfields: Mapping[str, str | None]) -> str:
    return encode_fields({"00": PIX_GUI, **subfields})


def build_payload(overrides: Mapping[str, str | None]) -> str:
    """Return a payload with a valid CRC. `overrides` adds, replaces or removes fields by tag."""
    fields = {
        "00": "01",
        "52": "0000",
        "53": "986",
        "58": "BR",
        "59": "LOJA EXEMPLO",
        "60": "SALVADOR",
        "62": encode_fields({"05": "***"}),
        **overrides,
    }
    return append_crc(encode_fields(dict(sorted(fields.items()))))


def build_static_payload(key: str, amount: str | None = None) -> str:
    return build_payload({"26": build_template({"01": key}), "54": amount})


def build_dynamic_payload(location: str, amount: str | None = None) -> str:
    return build_payload({"01": "12", "26": build_template({"25": location}), "54": amount})
