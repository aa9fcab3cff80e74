"""Every rule, with those that cut across features: time, rate changes and account closure."""

from datetime import timedelta
from decimal import Decimal

from django.utils import timezone
from hypothesis import strategies as st
from hypothesis.stateful import rule

from dev.cards import SampleCard
from dev.factories import SAMPLE_RATES
from dev.tests.money_simulation.payment_rules import PaymentRules
from dev.tests.money_simulation.provider_rules import ProviderRules
from dev.tests.money_simulation.retry_rules import RetryRules
from dev.tests.money_simulation.schedule_rules import ScheduleRules
from dev.tests.money_simulation.strategies import CURRENCIES
from dev.tests.money_simulation.tab_rules import TabRules
from dito.account_closure.tasks import retry_open_deletion_requests
from dito.fx.models import ExchangeRate
from dito.payments.tasks import poll_pending_payments
from dito.pix.tasks import enqueue_refund_polls
from dito.recurring.tasks import enqueue_due_schedules
from dito.savings.models import SavingsRate
from dito.savings.tasks import enqueue_accruals

PERIODIC_TASKS = [
    enqueue_accruals,
    poll_pending_payments,
    enqueue_refund_polls,
    enqueue_due_schedules,
    retry_open_deletion_requests,
]


class WalletMachine(PaymentRules, ProviderRules, TabRules, ScheduleRules, RetryRules):
    # Each duration is long enough for every pending payment and refund to be polled.
    @rule(minute_count=st.sampled_from([2, 20, 180, 660]))
    def pass_minutes(self, minute_count):
        self._pass_time(timedelta(minutes=minute_count))

    @rule(day_count=st.sampled_from([3, 1, 8, 35]))
    def pass_days(self, day_count):
        self._pass_time(timedelta(days=day_count))

    @rule(
        currency=st.sampled_from(CURRENCIES[1:]),
        factor=st.decimals("0.7", "1.4", places=4),
        fee_bps=st.integers(0, 300),
    )
    def change_exchange_rate(self, currency, factor, fee_bps):
        self.clock.shift(timedelta(milliseconds=1))
        units_per_usd = Decimal(SAMPLE_RATES[currency][0]) * factor
        ExchangeRate.objects.create(currency=currency, units_per_usd=units_per_usd, fee_bps=fee_bps)
        self.model.rates.set_rate(currency, units_per_usd, fee_bps)

    @rule(rate_bps=st.integers(0, 2000))
    def change_savings_rate(self, rate_bps):
        self.clock.shift(timedelta(milliseconds=1))
        SavingsRate.objects.create(rate_bps=rate_bps)
        self.model.next_savings_rate_bps = rate_bps

    # The other two users stay, so that there is always someone to pay.
    @rule(user=st.sampled_from(["Diego", "Carla"]), is_emptied_first=st.booleans())
    def request_deletion(self, user, is_emptied_first):
        if user in self.model.closed_users:
            return
        if is_emptied_first:
            self._empty_account(user)

        deletion = self.post(user, "/deletion-request")

        self.model.deletion_requests.add(user)
        self.model.close_if_empty(user)
        assert deletion["isClosed"] == (user in self.model.closed_users)
        self.statistics["account closure", "applied" if deletion["isClosed"] else "blocked"] += 1

    def _empty_account(self, user):
        while debts := [debt for debt in self.list_debts() if user in debt]:
            self.record_cash_repayment(*debts[0])
        if savings_minor := self.model.savings[user]:
            self.withdraw_from_savings(user, savings_minor)
        for currency, amount_minor in self.model.get_balances(user).items():
            self.pay_with_card("withdrawal", user, SampleCard.SUCCEEDS, amount_minor, currency)

    def _pass_time(self, duration):
        self.clock.shift(duration)
        # Every task is safe to run twice.
        for task in PERIODIC_TASKS * 2:
            task()

        savings_minor = self.model.savings.total()
        self.model.advance_to(timezone.now().date())
        self.statistics["interest", "applied"] += self.model.savings.total() > savings_minor
        self.statistics["pix refund", "applied"] += any(
            minor for _, minor in self.model.due_refunds
        )
        self.model.poll_providers()
        self.run_due_schedules_in_model()
        for user in list(self.model.deletion_requests):
            self.model.close_if_empty(user)
        for user, client in self.clients.items():
            # This also keeps the sessions from expiring.
            is_closed = user in self.model.closed_users
            assert client.get("/me").status_code == (401 if is_closed else 200)
