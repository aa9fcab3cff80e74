"""Exact currency arithmetic. A price always rounds against the user, so no round trip gains."""

import math
from dataclasses import dataclass
from decimal import Decimal
from fractions import Fraction
from typing import Literal, NamedTuple

from dito.core.currencies import get_decimal_count
from dito.core.money import BASIS_POINTS_PER_UNIT

# "total" fixes the source amount including its fee, which lets a user spend a whole balance.
FixedSide = Literal["from", "to", "total"]


class CurrencyRate(NamedTuple):
    currency: str
    units_per_usd: Decimal
    fee_bps: int


class Conversion(NamedTuple):
    from_amount_minor: int
    to_amount_minor: int
    fee_minor: int


@dataclass(frozen=True)
class CurrencyPair:
    source: CurrencyRate
    target: CurrencyRate

    @property
    def rate(self) -> Decimal:
        """Target units per source unit, rounded for display."""
        return round(self.target.units_per_usd / self.source.units_per_usd, 10)

    def convert_exactly(self, amount_minor: int) -> Fraction:
        scale = Fraction(
            10 ** get_decimal_count(self.target.currency),
            10 ** get_decimal_count(self.source.currency),
        )
        rate = Fraction(self.target.units_per_usd) / Fraction(self.source.units_per_usd)
        return amount_minor * rate * scale

    def convert_to_nearest(self, amount_minor: int) -> int:
        """Return a valuation, rounded half up. Money moves only by `calculate_conversion`."""
        return math.floor(self.convert_exactly(amount_minor) + Fraction(1, 2))

    def calculate_conversion(self, amount_minor: int, fixed_side: FixedSide) -> Conversion:
        fee_ratio = Fraction(max(self.source.fee_bps, self.target.fee_bps), BASIS_POINTS_PER_UNIT)
        if fixed_side == "to":
            from_minor = math.ceil(amount_minor / self.convert_exactly(1))
            return Conversion(from_minor, amount_minor, math.ceil(from_minor * fee_ratio))
        if fixed_side == "total":
            from_minor = math.floor(amount_minor / (1 + fee_ratio))
            fee_minor = amount_minor - from_minor
        else:
            from_minor = amount_minor
            fee_minor = math.ceil(from_minor * fee_ratio)
        return Conversion(from_minor, math.floor(self.convert_exactly(from_minor)), fee_minor)
