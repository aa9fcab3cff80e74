"""The prices of docs/money.md, computed without any of the server's code."""

import math
from dataclasses import dataclass
from fractions import Fraction


@dataclass(frozen=True)
class Price:
    source_currency: str
    source_minor: int
    fee_minor: int
    currency: str
    amount_minor: int

    @property
    def total_minor(self):
        return self.source_minor + self.fee_minor


def build_free_price(amount_minor, currency):
    return Price(currency, amount_minor, 0, currency, amount_minor)


def round_half_up(value):
    return math.floor(value + Fraction(1, 2))


def get_minor_per_unit(currency):
    return 1 if currency == "JPY" else 100


class RateTable:
    def __init__(self, rates):
        self.units_per_usd = {"USD": Fraction(1)}
        self.fee_bps = {"USD": 0}
        for currency, (units_per_usd, fee_bps) in rates.items():
            self.set_rate(currency, units_per_usd, fee_bps)

    def set_rate(self, currency, units_per_usd, fee_bps):
        self.units_per_usd[currency] = Fraction(units_per_usd)
        self.fee_bps[currency] = fee_bps

    def get_usd_minor(self, amount_minor, currency):
        return round_half_up(amount_minor * self._get_minor_ratio(currency, "USD"))

    def convert_expense(self, amount_minor, currency, tab_currency):
        """An expense converts at the rate that it displays, which has ten decimals."""
        rate = round(self.units_per_usd[tab_currency] / self.units_per_usd[currency], 10)
        amount = Fraction(amount_minor, get_minor_per_unit(currency))
        return round_half_up(amount * rate * get_minor_per_unit(tab_currency))

    def calculate_price(self, source_currency, currency, amount_minor, fixed_side="to"):
        if source_currency == currency:
            return build_free_price(amount_minor, currency)
        ratio = self._get_minor_ratio(source_currency, currency)
        fee_ratio = Fraction(max(self.fee_bps[source_currency], self.fee_bps[currency]), 10_000)
        source_minor = {
            "to": math.ceil(amount_minor / ratio),
            "from": amount_minor,
            "total": math.floor(amount_minor / (1 + fee_ratio)),
        }[fixed_side]
        fee_minor = math.ceil(source_minor * fee_ratio)
        if fixed_side == "total":
            fee_minor = amount_minor - source_minor
        target_minor = amount_minor if fixed_side == "to" else math.floor(source_minor * ratio)
        return Price(source_currency, source_minor, fee_minor, currency, target_minor)

    def _get_minor_ratio(self, source_currency, currency):
        source_minor_per_usd, target_minor_per_usd = (
            self.units_per_usd[code] * get_minor_per_unit(code)
            for code in (source_currency, currency)
        )
        return target_minor_per_usd / source_minor_per_usd
