from collections import Counter
from decimal import Decimal
from fractions import Fraction
from uuid import uuid4

import pytest
from hypothesis import given
from hypothesis import strategies as st

from dito.core.currencies import Currency
from dito.fx.conversion import CurrencyPair, CurrencyRate
from dito.fx.models import Quote
from dito.fx.selectors import USD_RATE
from dito.payments.pricing import Price

BRL = CurrencyRate("BRL", Decimal("5.40"), 80)
JPY = CurrencyRate("JPY", Decimal("152"), 50)

rate_tables = st.tuples(
    *(
        st.builds(
            CurrencyRate,
            st.just(currency),
            st.decimals("0.01", "9999", places=6),
            st.sampled_from([0, 1, 40, 1000]),
        )
        for currency in Currency.values
    )
)
rate_indexes = st.integers(0, len(Currency) - 1)
exchanges = st.tuples(
    rate_indexes, rate_indexes, st.integers(1, 10**7), st.sampled_from(["from", "to", "total"])
)


@pytest.mark.parametrize(
    ("target", "amount_minor", "fixed_side", "expected"),
    [
        (BRL, 100_00, "from", (100_00, 540_00, 80)),
        (BRL, 25_00, "to", (4_63, 25_00, 4)),
        (BRL, 100_00, "total", (99_20, 535_68, 80)),
        (JPY, 1_01, "from", (1_01, 153, 1)),
        (JPY, 1, "to", (1, 1, 1)),
    ],
)
def test_conversion_from_usd(target, amount_minor, fixed_side, expected):
    assert CurrencyPair(USD_RATE, target).calculate_conversion(amount_minor, fixed_side) == expected


def test_valuation_rounds_to_the_nearest_unit():
    assert CurrencyPair(BRL, USD_RATE).convert_to_nearest(100_00) == 18_52


@given(rate_tables, st.lists(exchanges, min_size=1, max_size=8))
def test_no_sequence_of_exchanges_gains_value(rates, sequence):
    changes = Counter()
    for source_index, target_index, amount_minor, fixed_side in sequence:
        pair = CurrencyPair(rates[source_index], rates[target_index])
        conversion = pair.calculate_conversion(amount_minor, fixed_side)
        changes[pair.source] -= conversion.from_amount_minor + conversion.fee_minor
        changes[pair.target] += conversion.to_amount_minor

    values = (CurrencyPair(rate, rates[0]).convert_exactly(n) for rate, n in changes.items())
    assert sum(values, Fraction()) <= 0


@given(rate_tables, exchanges)
def test_exchange_entry_sums_to_zero_in_every_currency(rates, exchange):
    source_index, target_index, amount_minor, fixed_side = exchange
    pair = CurrencyPair(rates[source_index], rates[target_index])
    price = Price.from_quote(
        Quote(
            from_currency=pair.source.currency,
            to_currency=pair.target.currency,
            **pair.calculate_conversion(amount_minor, fixed_side)._asdict(),
        )
    )

    sums = Counter({price.currency: price.amount_minor})
    for line in price.build_debit_lines(uuid4()):
        sums[line.currency] += line.amount_minor
    assert set(sums.values()) == {0}
