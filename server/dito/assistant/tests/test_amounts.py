from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dito.assistant.dialogue.state import SlotName
from dito.assistant.language.amounts import parse_number
from dito.assistant.tests.conversation import describe, get_labels, interpret


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("one thousand twenty", "102000 USD"),
        ("a 1,000 bucks", "100000 USD"),
        ("thirteen dollars forty five", "1345 USD"),
        ("2k", "200000 USD"),
        ("197 pence", "197 GBP"),
        ("R$ 1.234,56", "123456 BRL"),
        ("15,38", "1538 USD"),
        ("15.38", "1538 USD"),
        ("$1,470", "147000 USD"),
        ("1.5k", "150000 USD"),
        ("a grand", "100000 USD"),
        ("a hundred bucks", "10000 USD"),
        ("fifteen hundred", "150000 USD"),
        ("a buck fifty", "150 USD"),
        ("twenty-five dollars and fifty cents", "2550 USD"),
        ("$.50", "50 USD"),
        ("20€", "2000 EUR"),
        ("eur20", "2000 EUR"),
        ("20 in euros", "2000 EUR"),
        ("5000 yen", "5000 JPY"),
        ("$50 CAD", "5000 CAD"),
        ("20 Australian dollars", "2000 AUD"),
        ("20 Canadian cents", "20 CAD"),
        ("5 U.S. dollars", "500 USD"),
        ("30 quid", "3000 GBP"),
        ("a hundrd and fifty dollars", "15000 USD"),
        ("twnty five dollars", "2500 USD"),
    ],
)
def test_amount_is_read_whole(text, expected):
    assert describe(interpret(f"send Sam {text}")) == f"send {expected} Sam"


@pytest.mark.parametrize(
    "text",
    [
        *("-50", "0", "10.555", "1,00,000", "1 000 dollars", "10-20 dollars", "10 or 20", "1e5"),
        *("20 x 3", "20 + 5", "half of 50", "50%", "two and a half thousand", "a couple hundred"),
        *("12 dollars 5", "for hundred dollars", "2 pizzas", "¥50.5", "€20 CAD", "9" * 40),
        *("20 dollars and 30 euros", "50 dollars in euros", "his share of $80", "up to 50"),
        *("$2 billion", "$2 dozen", "20 Swiss cents"),
    ],
)
def test_amount_without_one_exact_reading_is_asked_for(text):
    assert interpret(f"send Sam {text}").pending_slot is SlotName.AMOUNT


def test_two_spoken_numbers_offer_both_readings():
    assert get_labels(interpret("send Sam one fifty")) == ["1.50", "150"]


def test_three_digits_after_the_locales_group_symbol_are_thousands():
    assert describe(interpret("send Sam 10.555", group_symbol=".")) == "send 1055500 USD Sam"


def test_three_digits_after_another_separator_are_refused_with_the_reason():
    assert "thousands or decimals" in interpret("send Sam 1,470", group_symbol=".").text


@pytest.mark.parametrize("text", ["50 rupees", "NZ$20", "20 Argentine pesos", "0.5 btc", "₹50"])
def test_unsupported_currency_is_never_replaced_by_the_users_own(text):
    assert "doesn’t support" in interpret(f"send Sam {text}").text


@given(st.integers(1, 10**10), st.sampled_from([",", "."]), st.sampled_from([",", "."]))
def test_amount_with_decimals_reads_the_same_in_every_locale(cents, decimal_symbol, group_symbol):
    value = Decimal(cents).scaleb(-2)
    english_text = f"{value:,.2f}"
    swapped_text = english_text.translate(str.maketrans(",.", ".,"))
    text = english_text if decimal_symbol == "." else swapped_text

    assert parse_number(text, group_symbol=group_symbol).value == value
