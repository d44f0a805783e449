import os
from contextlib import suppress
from datetime import timedelta
from random import Random

import pytest
import time_machine

from tests.invariants.checks import check_invariants
from tests.invariants.operations import WEIGHT_BY_OPERATION
from tests.invariants.simulation import NotApplicableError, Simulation

SEED_COUNT = int(os.environ.get("SIMULATION_SEED_COUNT", "2"))
STEP_COUNT = 200


@pytest.mark.parametrize("seed", range(SEED_COUNT))
def test_invariants_hold_after_every_operation(client, seed):
    random = Random(seed)
    operations = random.choices(
        list(WEIGHT_BY_OPERATION), WEIGHT_BY_OPERATION.values(), k=STEP_COUNT
    )
    applied_count = 0

    with time_machine.travel("2027-03-01T12:00Z", tick=False) as clock:
        simulation = Simulation(client, clock, random)
        for operation in operations:
            # Distinct creation times give the records the same order in every run.
            clock.shift(timedelta(seconds=1))
            with suppress(NotApplicableError):
                operation(simulation)
                applied_count += 1
                check_invariants(sum(simulation.cash_cents_by_event.values()))

    assert applied_count > STEP_COUNT / 3
