"""The users, the clock, and the comparison of the API with the model that every rule relies on."""

from collections import Counter
from copy import deepcopy
from datetime import UTC, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4

from django.core.management import call_command
from django.db import connection, transaction
from django.utils import timezone
from hypothesis.stateful import RuleBasedStateMachine, invariant

from dev.factories import (
    SAMPLE_RATES,
    SAMPLE_SAVINGS_RATE_BPS,
    create_sample_contact,
    create_sample_user,
)
from dev.testing import create_client, post_action
from dev.tests.money_simulation.model import DAILY_LIMIT_USD_MINOR, ExpectedRefusalError, Model
from dev.tests.money_simulation.prices import RateTable, round_half_up
from dev.tests.money_simulation.strategies import choose
from dito.ledger.models import Balance
from dito.payments.models import DailyUsage
from dito.tabs.models import Member

# Close to the end of a month, and before a change of daylight saving time.
START_TIME = datetime(2028, 2, 27, 22, tzinfo=UTC)
USERS = {
    "Ana": ("UTC", {"USD": 60_000_00, "EUR": 20_000_00, "JPY": 3_000_000, "BRL": 9_000_00}),
    "Bruno": ("America/Sao_Paulo", {"USD": 30_000_00, "EUR": 4_000_00, "BRL": 60_000_00}),
    "Carla": ("Pacific/Auckland", {"USD": 5_000_00, "EUR": 500_00, "JPY": 400_000}),
    "Diego": ("America/Los_Angeles", {"USD": 400_00}),
}


class Call(NamedTuple):
    user: str
    path: str
    body: dict
    # None if the call was refused.
    result: dict | None


class Machine(RuleBasedStateMachine):
    """One run. Its rows are rolled back at the end, so that runs are independent."""

    def __init__(self, clock, statistics):
        super().__init__()
        self.clock = clock
        self.statistics = statistics
        self.clock.move_to(START_TIME)
        self.savepoint_id = transaction.savepoint()
        self.calls = []
        self.model = Model(
            today=START_TIME.date(),
            rates=RateTable(SAMPLE_RATES),
            savings_rate_bps=SAMPLE_SAVINGS_RATE_BPS,
        )
        self.users = {name: self._create_user(name) for name in USERS}
        self.names = {str(user.id): name for name, user in self.users.items()}
        self.clients = {name: create_client(user) for name, user in self.users.items()}
        self.contact_ids = {
            (owner, name): create_sample_contact(
                owner=self.users[owner], name=name, counterparty=self.users[name]
            ).id
            for owner in USERS
            for name in USERS
            if name != owner
        }
        for client in self.clients.values():
            post_action(client, "/savings/terms/accept")

    @property
    def open_users(self):
        return [name for name in USERS if name not in self.model.closed_users]

    def choose_user(self, index):
        return choose(self.open_users, index)

    def choose_pair(self, index):
        """Return an open user and another user, whose account may be closed."""
        pairs = [(user, other) for user in self.open_users for other in USERS if other != user]
        return choose(pairs, index)

    def get(self, user, path):
        response = self.clients[user].get(path)
        assert response.status_code == 200, (path, response.content)
        return response.json()

    def post(self, user, path, **body):
        """Make a call that must succeed and that changes nothing in the model."""
        response = post_action(self.clients[user], path, **body)
        assert response.status_code < 300, (path, response.content)
        return response.json()

    def perform(self, action, user, path, update_model, *, method="post", **body):
        """Make the call and `update_model`. Both must succeed, or both refuse with one code."""
        # Rows that the server orders by their time of creation must not tie.
        self.clock.shift(timedelta(milliseconds=1))
        body = {"idempotencyKey": uuid4(), **body}
        response = getattr(self.clients[user], method)(path, body)
        result = response.json() if response.status_code < 300 else None
        refusal_code = None if result is not None else response.json()["code"]
        assert refusal_code == self.apply_to_model(update_model), (path, body, response.content)
        self.statistics[action, refusal_code or "applied"] += 1
        if method == "post":
            self.calls.append(Call(user, path, body, result))
        return result

    def apply_to_model(self, update_model):
        """Return the code of the refusal, if any. A refused update leaves no trace."""
        snapshot = deepcopy(self.model)
        try:
            update_model()
        except ExpectedRefusalError as refusal:
            self.model = snapshot
            return refusal.args[0]
        return None

    def preview_price(self, user, path, price, **body):
        """Check that the preview shows `price`, and return the id of its quote."""
        preview = self.post(user, path, **body)
        balance_minor = self.model.wallets[user, price.source_currency]
        assert (preview["feeMinor"], preview["totalMinor"]) == (price.fee_minor, price.total_minor)
        assert preview["balanceAfterMinor"] == balance_minor - price.total_minor
        return preview["quote"] and preview["quote"]["id"]

    @invariant()
    def check_stored_figures(self):
        self.statistics["step", "checked"] += 1
        expected_balances = Counter(
            {(user, "wallet", code): amount for (user, code), amount in self.model.wallets.items()}
            | {(user, "savings", "USD"): amount for user, amount in self.model.savings.items()}
        )
        expected_nets = Counter(
            {
                (user, UUID(tab_id)): net_minor
                for tab_id, tab in self.model.tabs.items()
                for user, net_minor in tab.nets.items()
            }
        )
        members = Member.objects.filter(user__isnull=False)
        balances = self._read_amounts(Balance.objects, "account", "currency", "amount_minor")
        assert balances == expected_balances
        assert self._read_amounts(members, "tab_id", "net_minor") == expected_nets
        assert self._read_amounts(DailyUsage.objects, "date", "usd_minor") == self.model.daily_usage

    def teardown(self):
        try:
            for user in self.open_users:
                self._check_displayed_figures(user)
            connection.check_constraints()
            call_command("reconcile_ledger")
        finally:
            transaction.savepoint_rollback(self.savepoint_id)

    def _check_displayed_figures(self, user):
        balances = self.get(user, "/balances")["balances"]
        amounts = {row["currency"]: row["amountMinor"] for row in balances if row["amountMinor"]}
        savings = self.get(user, "/savings")
        used_usd_minor = self.model.daily_usage[user, timezone.now().date()]
        remaining_usd_minor = self.get(user, "/limits")["remainingUsdMinor"]

        assert amounts == self.model.get_balances(user)
        assert savings["balanceMinor"] == self.model.savings[user]
        assert savings["accruedMinor"] == round_half_up(self.model.accrued_interest[user])
        assert remaining_usd_minor == DAILY_LIMIT_USD_MINOR - used_usd_minor

    def _read_amounts(self, rows, *field_names):
        """Return the last of `field_names`, keyed by the user's name and the other fields."""
        return Counter(
            {
                (self.names[str(user_id)], *key): amount
                for user_id, *key, amount in rows.values_list("user_id", *field_names)
            }
        )

    def _create_user(self, name):
        time_zone, balances = USERS[name]
        self.model.wallets.update({(name, code): amount for code, amount in balances.items()})
        return create_sample_user(name=name, balances=balances, time_zone=time_zone, pix_ready=True)
