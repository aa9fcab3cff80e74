from hypothesis import strategies as st

CURRENCIES = ["USD", "EUR", "JPY", "BRL"]

# Reduced modulo the length of whatever list the rule chooses from.
indexes = st.integers(0, 59)
currencies = st.sampled_from(CURRENCIES)
small_amounts = st.integers(1, 300_00)
amounts = st.one_of(
    st.integers(1, 99),
    st.integers(1_00, 300_00),
    st.integers(300_00, 3_000_00),
    st.sampled_from([9_000_00, 10_000_00, 10_000_01]),
)


def choose(items, index):
    items = list(items)
    return items[index % len(items)] if items else None
