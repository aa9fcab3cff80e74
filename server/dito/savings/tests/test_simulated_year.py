"""A year through the real services, against a model that shares no code with them."""

import math
import random
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from fractions import Fraction
from uuid import uuid4

import pytest

from dev.factories import create_sample_user, fund_savings
from dito.ledger.reconciliation import find_mismatches
from dito.savings.models import SavingsRate
from dito.savings.selectors import get_savings
from dito.savings.services import deposit_to_savings, withdraw_from_savings
from dito.savings.tasks import enqueue_accruals

# The year includes 29 February.
DAYS = [datetime(2031, 6, 15, 12, tzinfo=UTC) + timedelta(days=index) for index in range(366)]
LAST_JOB_TIME = DAYS[-1] + timedelta(days=1)


@dataclass
class ModelAccount:
    balance_minor: int
    accrued_minor: Fraction = Fraction(0)

    def close_day(self, day, rate_bps):
        self.accrued_minor += Fraction(self.balance_minor * rate_bps, 10_000 * 365)
        if (day + timedelta(days=1)).month != day.month:
            self.balance_minor += math.floor(self.accrued_minor)
            self.accrued_minor %= 1

    def get_figures(self):
        return self.balance_minor, math.floor(self.accrued_minor + Fraction(1, 2))


def open_account(time_machine, amount_minor):
    time_machine.move_to(DAYS[0])
    user = create_sample_user(balances={"USD": 1_000_000_00})
    fund_savings(user=user, amount_minor=amount_minor)
    return user, ModelAccount(amount_minor)


def get_final_figures(time_machine, user):
    time_machine.move_to(LAST_JOB_TIME)
    enqueue_accruals()
    savings = get_savings(user=user)
    return savings.balance_minor, savings.accrued_minor


def make_random_move(generator, user):
    """Deposit or withdraw, and return the change of the savings balance."""
    balance_minor = get_savings(user=user).balance_minor
    if balance_minor and generator.random() < 0.4:
        amount_minor = generator.randint(1, min(balance_minor, 10_000_00))
        withdraw_from_savings(user=user, idempotency_key=uuid4(), amount_minor=amount_minor)
        return -amount_minor
    amount_minor = generator.randint(1, 3_000_00)
    deposit_to_savings(user=user, idempotency_key=uuid4(), amount_minor=amount_minor)
    return amount_minor


@pytest.mark.parametrize("seed", [1, 2])
def test_year_of_moves_rate_changes_and_skipped_jobs_matches_the_model(rates, time_machine, seed):
    generator = random.Random(seed)
    user, model = open_account(time_machine, 2_500_00)
    outage_start_index = generator.randrange(300)
    outage_days = DAYS[outage_start_index : outage_start_index + 65]
    rate_bps = 500

    for day in DAYS:
        time_machine.move_to(day)
        if day not in outage_days and generator.random() < 0.5:
            enqueue_accruals()
        if generator.random() < 0.15:
            model.balance_minor += make_random_move(generator, user)
        model.close_day(day, rate_bps)
        if generator.random() < 0.03:
            rate_bps = generator.randint(0, 900)
            SavingsRate.objects.create(rate_bps=rate_bps)

    assert get_final_figures(time_machine, user) == model.get_figures()
    assert find_mismatches() == []


def test_balance_that_earns_less_than_a_cent_a_day_matches_the_model(rates, time_machine):
    user, model = open_account(time_machine, 1_00)

    for day in DAYS:
        time_machine.move_to(day)
        enqueue_accruals()
        model.close_day(day, 500)

    assert get_final_figures(time_machine, user) == model.get_figures() == (1_04, 1)
