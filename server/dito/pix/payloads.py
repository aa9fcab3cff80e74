"""Parses the EMV payload of a Pix QR code or of a "Pix copia e cola" text."""

import binascii
import re
import string
from dataclasses import dataclass
from decimal import Decimal

from dito.pix.errors import InvalidCodeError
from dito.pix.keys import DOMAIN, PixKey, find_key_candidates

MAX_PAYLOAD_LENGTH = 1024
MAX_AMOUNT_LENGTH = 13
MAX_LOCATION_LENGTH = 77
PIX_GUI = "br.gov.bcb.pix"
NO_TXID = "***"
# White space, a no-break space, a zero-width space and a byte order mark.
PADDING_CHARACTERS = string.whitespace + "\u00a0\u200b\ufeff"

FORMAT_TAG = "00"
ACCOUNT_TEMPLATE_TAGS = [str(tag) for tag in range(26, 52)]
CATEGORY_TAG = "52"
CURRENCY_TAG = "53"
AMOUNT_TAG = "54"
COUNTRY_TAG = "58"
NAME_TAG = "59"
CITY_TAG = "60"
ADDITIONAL_DATA_TAG = "62"
CRC_TAG = "63"

GUI_SUBTAG = "00"
KEY_SUBTAG = "01"
MESSAGE_SUBTAG = "02"
CASH_WITHDRAWAL_SUBTAG = "03"
LOCATION_SUBTAG = "25"
TXID_SUBTAG = "05"

# Names and cities over their length limits are common, and payment providers accept them.
MANDATORY_FIELD_PATTERNS = {
    FORMAT_TAG: "01",
    CATEGORY_TAG: "[0-9]{4}",
    CURRENCY_TAG: "986",
    COUNTRY_TAG: "BR",
    NAME_TAG: ".+",
    CITY_TAG: ".+",
}
FIELD_HEADER_PATTERN = re.compile(r"([0-9]{2})([0-9]{2})")
AMOUNT_PATTERN = re.compile(r"[0-9]+(?:\.[0-9]{0,2})?|\.[0-9]{1,2}")
LOCATION_PATTERN = re.compile(DOMAIN + r"(?::[0-9]+)?/[!-~]+", re.IGNORECASE | re.ASCII)
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


@dataclass(frozen=True)
class StaticCode:
    """`brl_minor` is None when the payer chooses the amount."""

    payload: str
    key: PixKey
    brl_minor: int | None
    txid: str
    message: str


@dataclass(frozen=True)
class DynamicCode:
    """Only the gateway may request `location`; its answer holds the payee and the amount."""

    payload: str
    location: str


def calculate_crc(text: str) -> str:
    """Return the CRC-16/CCITT-FALSE of the UTF-8 bytes of `text`, as four hex digits."""
    return f"{binascii.crc_hqx(text.encode(), 0xFFFF):04X}"


def parse_payload(text: str) -> StaticCode | DynamicCode:
    payload = text.strip(PADDING_CHARACTERS)
    if len(payload) > MAX_PAYLOAD_LENGTH or UNSTORABLE_CHARACTER_PATTERN.search(payload):
        raise InvalidCodeError("payload is too long or has a NUL or surrogate character")
    fields = _parse_fields(payload)
    _check_envelope(payload, fields)
    template = _find_pix_template(fields)
    if CASH_WITHDRAWAL_SUBTAG in template:
        raise InvalidCodeError("cash withdrawal (Pix Saque) is not supported")
    if (KEY_SUBTAG in template) == (LOCATION_SUBTAG in template):
        raise InvalidCodeError("Pix template must have either a key or a location")
    if LOCATION_SUBTAG in template:
        return DynamicCode(payload, _parse_location(template[LOCATION_SUBTAG]))
    txid = _parse_fields(fields.get(ADDITIONAL_DATA_TAG, "")).get(TXID_SUBTAG, NO_TXID)
    return StaticCode(
        payload=payload,
        key=_parse_embedded_key(template[KEY_SUBTAG]),
        brl_minor=_parse_amount(fields.get(AMOUNT_TAG, "0")),
        txid="" if txid == NO_TXID else txid,
        message=template.get(MESSAGE_SUBTAG, ""),
    )


def _parse_fields(text: str) -> dict[str, str]:
    """Return one level of tag-length-value fields, in order. Lengths count characters."""
    fields: dict[str, str] = {}
    offset = 0
    while offset < len(text):
        header = FIELD_HEADER_PATTERN.match(text, offset)
        if header is None:
            raise InvalidCodeError(f"field header is not four digits: offset={offset}")
        tag, length = header[1], int(header[2])
        offset = header.end() + length
        if length == 0 or offset > len(text):
            raise InvalidCodeError(f"field length is out of range: tag={tag}, length={length}")
        if tag in fields:
            raise InvalidCodeError(f"field is repeated: tag={tag}")
        fields[tag] = text[header.end() : offset]
    return fields


def _check_envelope(payload: str, fields: dict[str, str]) -> None:
    for tag, pattern in MANDATORY_FIELD_PATTERNS.items():
        if not re.fullmatch(pattern, fields.get(tag, ""), re.DOTALL):
            raise InvalidCodeError(f"mandatory field is missing or invalid: tag={tag}")
    first_tag, *_, last_tag = fields
    if (first_tag, last_tag) != (FORMAT_TAG, CRC_TAG):
        raise InvalidCodeError(f"field order is invalid: first={first_tag}, last={last_tag}")
    if fields[CRC_TAG].upper() != calculate_crc(payload[:-4]):
        raise InvalidCodeError("CRC does not match")


def _find_pix_template(fields: dict[str, str]) -> dict[str, str]:
    pix_templates = []
    for tag in ACCOUNT_TEMPLATE_TAGS:
        # Another scheme's template is not parsed, so an error in it does not refuse the code.
        if PIX_GUI in fields.get(tag, "").lower():
            template = _parse_fields(fields[tag])
            if template.get(GUI_SUBTAG, "").lower() == PIX_GUI:
                pix_templates.append(template)
    if len(pix_templates) != 1:
        raise InvalidCodeError(f"expected one Pix template: count={len(pix_templates)}")
    return pix_templates[0]


def _parse_location(location: str) -> str:
    if len(location) > MAX_LOCATION_LENGTH or not LOCATION_PATTERN.fullmatch(location):
        raise InvalidCodeError("location is not a host and path without a scheme")
    return location


def _parse_embedded_key(text: str) -> PixKey:
    """A payload must carry the normalised key. Only its letter case is tolerated."""
    for key in find_key_candidates(text):
        if key.value.lower() == text.lower():
            return key
    raise InvalidCodeError("key is invalid or not normalised")


def _parse_amount(text: str) -> int | None:
    """Return centavos. Zero means that the payer chooses, as an absent amount does."""
    if len(text) > MAX_AMOUNT_LENGTH or not AMOUNT_PATTERN.fullmatch(text):
        raise InvalidCodeError("amount is not a decimal number with at most two decimals")
    return int(Decimal(text).scaleb(2)) or None
