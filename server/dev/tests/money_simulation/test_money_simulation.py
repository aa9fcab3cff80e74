import os
from collections import Counter
from decimal import Decimal

import pytest
import time_machine
from hypothesis import HealthCheck, Phase, seed
from hypothesis import settings as hypothesis_settings
from hypothesis.stateful import run_state_machine_as_test

from dev.cards import SampleCard
from dev.tests.money_simulation.machine import START_TIME
from dev.tests.money_simulation.provider_rules import CARD_OUTCOMES, PIX_OUTCOMES
from dev.tests.money_simulation.wallet_machine import WalletMachine

RUN_COUNT = int(os.environ.get("SIMULATION_RUNS", "6"))
SEED = int(os.environ.get("SIMULATION_SEED", "1"))
STEPS_PER_RUN = 80

ACTIONS = [
    *("send", "cross-border send", "exchange", "proposal", "retry", "key resolution"),
    *("request", "request payment", "request closure"),
    *("deposit", "withdrawal", "pix", "pix refund"),
    *("savings deposit", "savings withdrawal", "interest"),
    *("expense", "expense edit", "expense deletion", "dispute", "split"),
    *("settlement", "settlement request", "settlement request payment", "cash repayment"),
    *("schedule", "schedule pause", "recurring run", "run retry", "account closure"),
]
# Index 0 is Ana, or Ana and Bruno, or the first object of a kind.
STEPS_OF_EVERY_ACTION = [
    ("create_tab_with_expense", "EUR", 90_00),
    ("send_money", 0, 15_38, "USD"),
    ("retry_applied_call", 0),
    ("resolve_key", 0),
    ("send_across_borders", 0, 25_00, ["USD", "JPY"]),
    ("exchange_money", 0, 100_00, ["EUR", "BRL"], "total", False),
    ("request_money", 0, 20_00, "EUR", "BRL"),
    ("request_money", 0, 20_00, "EUR", None),
    ("close_request", 1, "decline"),
    ("deposit_to_savings", 0, 3_000_00),
    ("withdraw_part_of_savings", 0, 30),
    ("confirm_proposal_twice", 0, 12, None),
    *(("deposit_from_card", 0, number, 10_00, "USD") for number in CARD_OUTCOMES),
    *(("withdraw_to_card", 0, number, 10_00, "EUR") for number in CARD_OUTCOMES),
    *(("pay_pix_key", 0, pix_key, 25_01) for pix_key in PIX_OUTCOMES),
    ("edit_expense", 0, 100_00),
    ("repay_part_in_cash", 0, 40),
    ("settle_debts", 0, "USD"),
    ("request_settlement", 0, True),
    ("dispute_share", 0),
    ("delete_or_restore_expense", 0),
    ("split_with_contact", 0, 10_01, "USD"),
    ("create_schedule", 0, 10_00, "USD", "monthly", 2),
    ("create_schedule", 9, 500_00, "USD", "weekly", 0),
    ("change_exchange_rate", "EUR", Decimal("1.0731"), 55),
    ("change_savings_rate", 725),
    ("pass_days", 8),
    ("deposit_from_card", 3, SampleCard.SUCCEEDS, 200_00, "USD"),
    ("retry_failed_run", 0),
    ("pause_or_resume_schedule", 0),
    ("request_deletion", "Diego", True),
]


@pytest.fixture
def clock(rates, unlimited_throttles):
    with time_machine.travel(START_TIME, tick=False) as traveller:
        yield traveller


def test_api_agrees_with_the_model_in_random_runs(clock):
    statistics = Counter()
    run_settings = hypothesis_settings(
        max_examples=RUN_COUNT,
        stateful_step_count=STEPS_PER_RUN,
        # Shrinking would replay hundreds of runs. A failing run's steps are printed in full.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )

    create_machine = seed(SEED)(lambda: WalletMachine(clock, statistics))
    run_state_machine_as_test(create_machine, settings=run_settings)

    for (action, outcome), count in sorted(statistics.items()):
        print(f"{count:7} {action}: {outcome}")


def test_api_agrees_with_the_model_when_every_action_applies(clock):
    """A few random runs can miss an action, or only ever see it refused."""
    statistics = Counter()
    machine = WalletMachine(clock, statistics)

    for rule_name, *arguments in STEPS_OF_EVERY_ACTION:
        getattr(machine, rule_name)(*arguments)
        machine.check_stored_figures()
    machine.teardown()

    assert [action for action in ACTIONS if not statistics[action, "applied"]] == []
