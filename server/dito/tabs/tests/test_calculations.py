from fractions import Fraction
from uuid import UUID

from hypothesis import given
from hypothesis import strategies as st

from dito.tabs.calculations import Transfer, calculate_settlement_plan, calculate_shares

totals = st.integers(1, 10**12)
weight_lists = st.lists(st.integers(0, 1000), min_size=1, max_size=50).filter(any)


def build_nets(amounts):
    return {UUID(int=index): amount for index, amount in enumerate(amounts)}


balanced_nets = st.lists(st.integers(-(10**9), 10**9), max_size=49).map(
    lambda amounts: build_nets([*amounts, -sum(amounts)])
)


def test_remainder_goes_to_the_first_members():
    assert calculate_shares(total_minor=100, weights=[1, 1, 1]) == [34, 33, 33]


def test_remainder_skips_a_member_with_no_share():
    assert calculate_shares(total_minor=101, weights=[0, 1, 1]) == [0, 51, 50]


@given(totals, weight_lists)
def test_shares_sum_to_the_total(total_minor, weights):
    assert sum(calculate_shares(total_minor=total_minor, weights=weights)) == total_minor


@given(totals, weight_lists)
def test_each_share_is_within_one_unit_of_pro_rata(total_minor, weights):
    shares = calculate_shares(total_minor=total_minor, weights=weights)

    for share, weight in zip(shares, weights, strict=True):
        assert abs(share - Fraction(total_minor * weight, sum(weights))) <= 1


@given(weight_lists)
def test_weights_that_sum_to_the_total_are_the_shares(weights):
    assert calculate_shares(total_minor=sum(weights), weights=weights) == weights


def test_plan_matches_the_largest_debtor_to_the_largest_creditor():
    nets = build_nets([70, 30, -20, -80])
    first, second, third, fourth = nets

    assert calculate_settlement_plan(nets) == [
        Transfer(fourth, first, 70),
        Transfer(third, second, 20),
        Transfer(fourth, second, 10),
    ]


@given(balanced_nets)
def test_plan_clears_every_net(nets):
    for debtor_id, creditor_id, amount_minor in calculate_settlement_plan(nets):
        nets[debtor_id] += amount_minor
        nets[creditor_id] -= amount_minor

    assert not any(nets.values())


@given(balanced_nets)
def test_plan_has_fewer_transfers_than_members(nets):
    assert len(calculate_settlement_plan(nets)) <= len(nets) - 1


@given(balanced_nets)
def test_plan_moves_money_only_from_debtors_to_creditors(nets):
    for debtor_id, creditor_id, amount_minor in calculate_settlement_plan(nets):
        assert nets[debtor_id] < 0 < amount_minor <= nets[creditor_id]
