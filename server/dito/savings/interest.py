"""Interest arithmetic, in integers.

A day earns balance_minor * rate_bps / 10,000 / 365 cents, which is rarely a finite decimal. Accrued
interest is therefore kept in units, the numerator of that fraction, and is exact.
"""

from collections.abc import Iterator, Mapping
from datetime import date, timedelta
from typing import NamedTuple

from dateutil.relativedelta import relativedelta

from dito.core.money import BASIS_POINTS_PER_UNIT

DAYS_PER_YEAR = 365
UNITS_PER_MINOR = BASIS_POINTS_PER_UNIT * DAYS_PER_YEAR


class Credit(NamedTuple):
    effective_date: date
    amount_minor: int


class Accrual(NamedTuple):
    accrued_units: int
    monthly_credits: list[Credit]


def calculate_accrual(
    *,
    accrued_through: date,
    accrued_units: int,
    last_day: date,
    balance_minor: int,
    changes_by_date: Mapping[date, int],
    rates_by_date: Mapping[date, int],
) -> Accrual:
    """Accrue each day after `accrued_through`, up to `last_day`, on its closing balance.

    `balance_minor` is the current balance and `changes_by_date` holds at least its changes after
    `accrued_through`. A month's whole cents are credited on the first day of the next month.
    """
    monthly_credits: list[Credit] = []
    credited_minor = 0
    for day, closing_minor in iterate_closing_balances(
        first_day=accrued_through + timedelta(days=1),
        last_day=last_day,
        balance_minor=balance_minor,
        changes_by_date=changes_by_date,
    ):
        accrued_units += (closing_minor + credited_minor) * get_rate_bps(rates_by_date, day)
        next_day = day + timedelta(days=1)
        if next_day.day == 1 and accrued_units >= UNITS_PER_MINOR:
            amount_minor, accrued_units = divmod(accrued_units, UNITS_PER_MINOR)
            monthly_credits.append(Credit(next_day, amount_minor))
            credited_minor += amount_minor
    return Accrual(accrued_units, monthly_credits)


def iterate_closing_balances(
    *, first_day: date, last_day: date, balance_minor: int, changes_by_date: Mapping[date, int]
) -> Iterator[tuple[date, int]]:
    """Yield each day's closing balance, derived backwards from the current `balance_minor`."""
    closing_minor = balance_minor - sum(
        change_minor for day, change_minor in changes_by_date.items() if day >= first_day
    )
    for day_index in range((last_day - first_day).days + 1):
        day = first_day + timedelta(days=day_index)
        closing_minor += changes_by_date.get(day, 0)
        yield day, closing_minor


def get_rate_bps(rates_by_date: Mapping[date, int], day: date) -> int:
    """Return the rate in effect on `day`, which is 0 before the first one."""
    started_dates = [effective_date for effective_date in rates_by_date if effective_date <= day]
    return rates_by_date[max(started_dates)] if started_dates else 0


def get_next_credit_date(day: date) -> date:
    return day + relativedelta(months=1, day=1)


def round_to_minor(units: int) -> int:
    """Round `units` to the nearest cent, half up."""
    return (units + UNITS_PER_MINOR // 2) // UNITS_PER_MINOR


def estimate_yearly_interest_minor(*, balance_minor: int, rate_bps: int) -> int:
    """Return a year's interest at `rate_bps`, without compounding."""
    return round_to_minor(balance_minor * rate_bps * DAYS_PER_YEAR)


def format_rate(rate_bps: int) -> str:
    return f"{rate_bps // 100}.{rate_bps % 100:02}%"
