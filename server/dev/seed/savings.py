from uuid import uuid4

from django.utils import timezone

from dev.factories import fund_savings
from dev.seed.clock import set_clock_back
from dev.seed.people import People
from dito.savings.accrual import accrue_interest
from dito.savings.services import withdraw_from_savings

# Days ago: USD cents. A negative amount is withdrawn.
MOVES = {125: 1_200_00, 96: 400_00, 65: 450_00, 44: -300_00, 26: 600_00, 15: 250_00, 5: 350_00}


def seed_savings(people: People) -> None:
    user = people.user
    for days_ago in range(max(MOVES), -1, -1):
        with set_clock_back(days=days_ago):
            accrue_interest(user_ids=[user.id], today=timezone.now().date())
            amount_minor = MOVES.get(days_ago, 0)
            if amount_minor > 0:
                fund_savings(user=user, amount_minor=amount_minor)
            elif amount_minor < 0:
                withdraw_from_savings(
                    user=user, idempotency_key=uuid4(), amount_minor=-amount_minor
                )
