import pytest
from hypothesis import given
from hypothesis import strategies as st

from dito.pix.errors import AmbiguousKeyError, InvalidKeyError
from dito.pix.keys import find_key_candidates, mask_key, parse_key

RANDOM_KEY = "0b7e1c52-3f4a-9d68-72c1-e5a09d3b6f14"
CPF_AND_PHONE_DIGITS = "41987650069"


@pytest.mark.parametrize(
    ("text", "expected_type", "expected_value"),
    [
        ("52998224725", "cpf", "52998224725"),
        ("529.982.247-25", "cpf", "52998224725"),
        ("529982247-25", "cpf", "52998224725"),
        ("529 982 247 25", "cpf", "52998224725"),
        ("\t012.345.678-90\n", "cpf", "01234567890"),
        ("11222333000181", "cnpj", "11222333000181"),
        ("11.222.333/0001-81", "cnpj", "11222333000181"),
        ("12.abc.345/01de-35", "cnpj", "12ABC34501DE35"),
        ("+5571988887777", "phone", "+5571988887777"),
        ("+55 71 9 8888-7777", "phone", "+5571988887777"),
        ("5571988887777", "phone", "+5571988887777"),
        ("(071) 98888-7777", "phone", "+5571988887777"),
        ("71988887777", "phone", "+5571988887777"),
        ("55988887777", "phone", "+5555988887777"),
        ("\u202a+55\u00a071\u00a098888\u20117777\u202c", "phone", "+5571988887777"),
        ("+1 (415) 555-0132", "phone", "+14155550132"),
        (" Iara+Feira@Example.com.BR", "email", "iara+feira@example.com.br"),
        ("52998224725@example.com", "email", "52998224725@example.com"),
        (RANDOM_KEY.upper(), "random", RANDOM_KEY),
        (RANDOM_KEY.replace("-", ""), "random", RANDOM_KEY),
    ],
)
def test_key_is_normalised(text, expected_type, expected_value):
    assert parse_key(text) == (expected_type, expected_value)


@pytest.mark.parametrize(
    "text",
    [
        pytest.param("", id="empty"),
        pytest.param("529.982.247-26", id="CPF check digit"),
        pytest.param("111.111.111-11", id="CPF of one repeated digit"),
        pytest.param("719.888.877-77", id="invalid CPF whose digits are a mobile number"),
        pytest.param("1234567890", id="CPF without its leading zero"),
        pytest.param("٥٢٩٩٨٢٢٤٧٢٥", id="Arabic-Indic digits"),
        pytest.param("11.222.333/0001-82", id="CNPJ check digit"),
        pytest.param("00000000000000", id="CNPJ of zeros"),
        pytest.param("98888-7777", id="no area code"),
        pytest.param("(20) 98888-7777", id="unassigned area code"),
        pytest.param("+55 71 3333-4444", id="landline"),
        pytest.param("+55 71 88888-7777", id="mobile number without the leading 9"),
        pytest.param("+1 415", id="incomplete foreign number"),
        pytest.param("+999 12345678", id="unknown country code"),
        pytest.param("iara@example", id="no top-level domain"),
        pytest.param("iara&caio@example.com", id="ampersand"),
        pytest.param("joão@example.com", id="accented email"),
        pytest.param("a" * 66 + "@example.com", id="78 characters"),
        pytest.param(RANDOM_KEY[:-1], id="short random key"),
    ],
)
def test_malformed_key_is_refused(text):
    with pytest.raises(InvalidKeyError):
        parse_key(text)


def test_digits_that_are_a_cpf_and_a_mobile_number_are_ambiguous():
    with pytest.raises(AmbiguousKeyError):
        parse_key(CPF_AND_PHONE_DIGITS)


@pytest.mark.parametrize(("key_type", "expected_prefix"), [("cpf", ""), ("phone", "+55")])
def test_key_type_resolves_the_ambiguity(key_type, expected_prefix):
    key = parse_key(CPF_AND_PHONE_DIGITS, key_type=key_type)

    assert key.value == expected_prefix + CPF_AND_PHONE_DIGITS


@pytest.mark.parametrize(
    ("template", "expected_type"),
    [("{}{}{}.{}{}{}.{}{}{}-{}{}", "cpf"), ("{}{} {}{}{}{}{}-{}{}{}{}", "phone")],
)
def test_punctuation_resolves_the_ambiguity(template, expected_type):
    assert parse_key(template.format(*CPF_AND_PHONE_DIGITS)).type == expected_type


def test_key_of_another_type_than_requested_is_refused():
    with pytest.raises(InvalidKeyError):
        parse_key("iara@example.com", key_type="cpf")


@pytest.mark.parametrize(
    ("key_type", "value", "expected"),
    [
        ("cpf", "52998224725", "•••.982.247-••"),
        ("cnpj", "12ABC34501DE35", "12.ABC.345/01DE-35"),
        ("phone", "+5571988887777", "+55 71 •••••-7777"),
        ("phone", "+14155550132", "+1•••••-0132"),
        ("email", "iara@example.com", "ia•••@example.com"),
        ("email", "i@example.com", "•••@example.com"),
        ("random", RANDOM_KEY, "0b7e1c52-••••-6f14"),
    ],
)
def test_key_is_masked(key_type, value, expected):
    assert mask_key(key_type, value) == expected


@given(st.text() | st.from_regex(r"\+?[0-9 ().-]{9,16}", fullmatch=True) | st.emails())
def test_normalised_key_parses_to_itself(text):
    for key in find_key_candidates(text):
        assert parse_key(key.value, key_type=key.type) == key
