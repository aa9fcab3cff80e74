import os
from collections import Counter

import time_machine
from hypothesis import HealthCheck, Phase, seed
from hypothesis import settings as hypothesis_settings
from hypothesis.stateful import run_state_machine_as_test

from dev.tests.money_simulation.machine import START_TIME
from dev.tests.money_simulation.wallet_machine import WalletMachine

RUN_COUNT = int(os.environ.get("SIMULATION_RUNS", "10"))
SEED = int(os.environ.get("SIMULATION_SEED", "1"))
STEPS_PER_RUN = 80


def test_api_agrees_with_the_model_after_every_money_action(rates, unlimited_throttles):
    statistics = Counter()
    run_settings = hypothesis_settings(
        max_examples=RUN_COUNT,
        stateful_step_count=STEPS_PER_RUN,
        # Shrinking replays hundreds of runs. The failing run's steps are printed in full.
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )

    with time_machine.travel(START_TIME, tick=False) as clock:
        create_machine = seed(SEED)(lambda: WalletMachine(clock, statistics))
        run_state_machine_as_test(create_machine, settings=run_settings)

    for (action, outcome), count in sorted(statistics.items()):
        print(f"{count:7} {action}: {outcome}")
