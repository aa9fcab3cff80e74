"""Recognises, normalises and masks the five types of Pix key."""

import re
import unicodedata
from collections.abc import Callable, Sequence
from typing import NamedTuple

import phonenumbers
from django.db import models

from dito.pix.errors import AmbiguousKeyError, InvalidKeyError

MAX_KEY_LENGTH = 77
MAX_INPUT_LENGTH = 256
MASK = "•"

CPF_PATTERN = re.compile(r"\d{3}[. ]?\d{3}[. ]?\d{3}[-./ ]?\d{2}")
CPF_WEIGHTS = [11, 10, 9, 8, 7, 6, 5, 4, 3, 2]
CNPJ_PATTERN = re.compile(
    r"[0-9A-Z]{2}[. ]?[0-9A-Z]{3}[. ]?[0-9A-Z]{3}[/. ]?[0-9A-Z]{4}[-. ]?\d{2}"
)
CNPJ_WEIGHTS = [6, 5, 4, 3, 2, 9, 8, 7, 6, 5, 4, 3, 2]
# Separators are allowed only where a phone number has them, so a formatted CPF never matches.
NATIONAL_PHONE_PATTERN = re.compile(
    r"(?:55[- ]?)?\(?0?(\d{2})\)?[-. ]*(9)[-. ]?(\d{4})[-. ]?(\d{4})"
)
INTERNATIONAL_PHONE_PATTERN = re.compile(r"\(?\+[-\d(). ]+")
BRAZIL_AREA_CODE = r"[14689][1-9]|2[12478]|3[1-578]|5[13-5]|7[13-579]"
BRAZIL_MOBILE_PATTERN = re.compile(rf"\+55(?:{BRAZIL_AREA_CODE})9\d{{8}}")
DOMAIN_LABEL = r"[a-z0-9](?:[a-z0-9-]*[a-z0-9])?"
DOMAIN = rf"{DOMAIN_LABEL}(?:\.{DOMAIN_LABEL})+"
EMAIL_PATTERN = re.compile(r"[a-z0-9.!#$'*+/=?^_`{|}~-]+@" + DOMAIN)
RANDOM_KEY_PATTERN = re.compile(
    r"([0-9a-f]{8})-?([0-9a-f]{4})-?([0-9a-f]{4})-?([0-9a-f]{4})-?([0-9a-f]{12})"
)


class KeyType(models.TextChoices):
    CPF = "cpf", "CPF"
    CNPJ = "cnpj", "CNPJ"
    PHONE = "phone"
    EMAIL = "email"
    RANDOM = "random"


class PixKey(NamedTuple):
    """A key in its normalised form."""

    type: KeyType
    value: str

    @property
    def formatted_value(self) -> str:
        return format_key(self.type, self.value)


def find_key_candidates(text: str) -> list[PixKey]:
    """Return every key that `text` can be. Only eleven unformatted digits can be two."""
    if len(text) > MAX_INPUT_LENGTH:
        return []
    cleaned_text = _clean_text(text)
    if len(cleaned_text) > MAX_KEY_LENGTH or not cleaned_text.isascii():
        return []
    values = {key_type: normalize(cleaned_text) for key_type, normalize in NORMALIZERS.items()}
    return [PixKey(key_type, value) for key_type, value in values.items() if value]


def parse_key(text: str, *, key_type: str | None = None) -> PixKey:
    """Return the key that a user typed. `key_type` restricts it to one type."""
    candidates = [key for key in find_key_candidates(text) if key_type in (None, key.type)]
    if not candidates:
        raise InvalidKeyError
    if len(candidates) > 1:
        raise AmbiguousKeyError
    return candidates[0]


def format_key(key_type: str, value: str) -> str:
    """Return a key with the punctuation that it has in Brazil."""
    match key_type:
        case KeyType.CPF:
            return f"{value[:3]}.{value[3:6]}.{value[6:9]}-{value[9:]}"
        case KeyType.CNPJ:
            return f"{value[:2]}.{value[2:5]}.{value[5:8]}/{value[8:12]}-{value[12:]}"
        case KeyType.PHONE if value.startswith("+55"):
            return f"+55 {value[3:5]} {value[5:10]}-{value[10:]}"
        case _:
            return value


def mask_key(key_type: str, value: str) -> str:
    """Return enough of a key to recognise it. A CNPJ is public, so it is only formatted."""
    text = format_key(key_type, value)
    match key_type:
        case KeyType.CPF:
            return f"{MASK * 3}{text[3:-2]}{MASK * 2}"
        case KeyType.PHONE:
            return f"{text[:-10]}{MASK * 5}-{text[-4:]}"
        case KeyType.EMAIL:
            local_part, _, domain = text.partition("@")
            return f"{local_part[: min(2, len(local_part) // 2)]}{MASK * 3}@{domain}"
        case KeyType.RANDOM:
            return f"{text[:8]}-{MASK * 4}-{text[-4:]}"
        case _:
            return text


def _clean_text(text: str) -> str:
    """Undo what address books and chat apps add: direction marks, special spaces and dashes."""
    characters = [
        "-" if unicodedata.category(character) == "Pd" else character
        for character in unicodedata.normalize("NFKC", text)
        if unicodedata.category(character) != "Cf"
    ]
    return "".join(characters).strip()


def _remove_separators(text: str) -> str:
    return "".join(filter(str.isalnum, text))


def _calculate_check_digit(characters: str, weights: Sequence[int]) -> str:
    """Modulo 11, with `weights` aligned to the right. A letter is worth its ASCII code minus 48."""
    pairs = zip(characters, weights[-len(characters) :], strict=True)
    remainder = sum((ord(character) - ord("0")) * weight for character, weight in pairs) % 11
    return "0" if remainder < 2 else str(11 - remainder)


def _normalize_tax_id(text: str, pattern: re.Pattern[str], weights: Sequence[int]) -> str | None:
    if not pattern.fullmatch(text):
        return None
    tax_id = _remove_separators(text)
    expected = tax_id[:-2]
    for _ in range(2):
        expected += _calculate_check_digit(expected, weights)
    # A repeated digit passes the check, but is never issued.
    return tax_id if tax_id == expected and len(set(tax_id)) > 1 else None


def _normalize_cpf(text: str) -> str | None:
    return _normalize_tax_id(text, CPF_PATTERN, CPF_WEIGHTS)


def _normalize_cnpj(text: str) -> str | None:
    return _normalize_tax_id(text.upper(), CNPJ_PATTERN, CNPJ_WEIGHTS)


def _normalize_phone(text: str) -> str | None:
    if INTERNATIONAL_PHONE_PATTERN.fullmatch(text):
        number = "+" + _remove_separators(text)
    elif match := NATIONAL_PHONE_PATTERN.fullmatch(text):
        number = "+55" + "".join(match.groups())
    else:
        return None
    if number.startswith("+55"):
        return number if BRAZIL_MOBILE_PATTERN.fullmatch(number) else None
    return _normalize_foreign_phone(number)


def _normalize_foreign_phone(text: str) -> str | None:
    try:
        number = phonenumbers.parse(text)
    except phonenumbers.NumberParseException:
        return None
    length_check = phonenumbers.is_possible_number_with_reason(number)
    if length_check != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def _normalize_email(text: str) -> str | None:
    return text.lower() if EMAIL_PATTERN.fullmatch(text.lower()) else None


def _normalize_random_key(text: str) -> str | None:
    match = RANDOM_KEY_PATTERN.fullmatch(text.lower())
    return "-".join(match.groups()) if match else None


NORMALIZERS: dict[KeyType, Callable[[str], str | None]] = {
    KeyType.CPF: _normalize_cpf,
    KeyType.CNPJ: _normalize_cnpj,
    KeyType.PHONE: _normalize_phone,
    KeyType.EMAIL: _normalize_email,
    KeyType.RANDOM: _normalize_random_key,
}
