"""What each user should hold, owe and have used of the daily limit. A user is a name."""

import math
from collections import Counter
from dataclasses import dataclass, field
from datetime import date, timedelta
from fractions import Fraction
from typing import NamedTuple

from dev.tests.money_simulation.prices import Price

TRANSACTION_LIMIT_USD_MINOR = 10_000_00
DAILY_LIMIT_USD_MINOR = 25_000_00


class ExpectedRefusalError(Exception):
    """The API must refuse the action with the code in `args[0]`."""


def refuse_if(condition, code):
    if condition:
        raise ExpectedRefusalError(code)


class ProviderOutcome(NamedTuple):
    """`final_on` is the call that gets the final status: "submit", "retry" or "poll"."""

    succeeds: bool
    final_on: str
    refund_percent: int = 0


@dataclass
class ProviderPayment:
    user: str
    price: Price
    outcome: ProviderOutcome
    is_deposit: bool
    day: date
    usd_minor: int


@dataclass
class Tab:
    currency: str
    # In joining order.
    nets: dict[str, int] = field(default_factory=dict)

    def repay(self, debtor, creditor, amount_minor):
        owed_minor = min(-self.nets[debtor], self.nets[creditor])
        refuse_if(amount_minor > owed_minor, "amount_exceeds_debt")
        self.nets[debtor] += amount_minor
        self.nets[creditor] -= amount_minor

    def add_shares(self, payer, shares, sign=1):
        for user, share_minor in shares.items():
            self.nets[payer] += sign * share_minor
            self.nets[user] -= sign * share_minor


def split_amount(total_minor, weights):
    shares = {
        user: total_minor * weight // sum(weights.values()) for user, weight in weights.items()
    }
    for user in list(shares)[: total_minor - sum(shares.values())]:
        shares[user] += 1
    return shares


class Model:
    def __init__(self, *, today, rates, savings_rate_bps):
        self.today = today
        self.rates = rates
        self.savings_rate_bps = self.next_savings_rate_bps = savings_rate_bps
        self.wallets = Counter()
        self.savings = Counter()
        self.accrued_interest = Counter()
        self.daily_usage = Counter()
        self.tabs = {}
        self.pending_payments = {}
        self.due_refunds = []
        self.deletion_requests = set()
        self.closed_users = set()

    def check_transaction_limit(self, amount_minor, currency):
        usd_minor = self.rates.get_usd_minor(amount_minor, currency)
        refuse_if(usd_minor > TRANSACTION_LIMIT_USD_MINOR, "transaction_limit_exceeded")
        return usd_minor

    def check_contacts_exist(self, *users):
        refuse_if(self.closed_users.intersection(users), "not_found")

    def transfer(self, sender, recipient, price):
        self._pay_out(sender, price)
        self.wallets[recipient, price.currency] += price.amount_minor

    def exchange(self, user, price):
        self.check_transaction_limit(price.source_minor, price.source_currency)
        self._debit(user, price.source_currency, price.total_minor)
        self.wallets[user, price.currency] += price.amount_minor

    def deposit_to_savings(self, user, amount_minor):
        self.check_transaction_limit(amount_minor, "USD")
        self._debit(user, "USD", amount_minor)
        self.savings[user] += amount_minor

    def withdraw_from_savings(self, user, amount_minor):
        self.check_transaction_limit(amount_minor, "USD")
        refuse_if(amount_minor > self.savings[user], "insufficient_savings")
        self.savings[user] -= amount_minor
        self.wallets[user, "USD"] += amount_minor

    def start_provider_payment(self, key, user, price, outcome, *, is_deposit=False):
        self.check_transaction_limit(price.source_minor, price.source_currency)
        usd_minor = 0 if is_deposit else self._pay_out(user, price)
        payment = ProviderPayment(user, price, outcome, is_deposit, self.today, usd_minor)
        self.pending_payments[key] = payment
        if outcome.final_on == "submit":
            self.finish_provider_payment(key)

    def finish_provider_payment(self, key):
        payment = self.pending_payments.pop(key)
        user, price = payment.user, payment.price
        if payment.is_deposit:
            self.wallets[user, price.currency] += price.amount_minor * payment.outcome.succeeds
        elif payment.outcome.succeeds:
            refund_minor = price.amount_minor * payment.outcome.refund_percent // 100
            self.due_refunds.append((user, price.source_minor * refund_minor // price.amount_minor))
        else:
            self.wallets[user, price.source_currency] += price.total_minor
            self.daily_usage[user, payment.day] -= payment.usd_minor

    def poll_providers(self):
        for key in list(self.pending_payments):
            self.finish_provider_payment(key)
        for user, usd_minor in self.due_refunds:
            if user not in self.closed_users:
                self.wallets[user, "USD"] += usd_minor
        self.due_refunds = []

    def advance_to(self, day):
        while self.today < day:
            self.today += timedelta(days=1)
            for user, balance_minor in self.savings.items():
                yearly_interest = Fraction(balance_minor * self.savings_rate_bps, 10_000)
                self.accrued_interest[user] += yearly_interest / 365
                if self.today.day == 1:
                    credit_minor = math.floor(self.accrued_interest[user])
                    self.savings[user] += credit_minor
                    self.accrued_interest[user] -= credit_minor
            self.savings_rate_bps = self.next_savings_rate_bps

    def get_balances(self, user):
        return {
            currency: amount_minor
            for (owner, currency), amount_minor in self.wallets.items()
            if owner == user and amount_minor
        }

    def close_if_empty(self, user):
        is_blocked = (
            self.get_balances(user)
            or self.savings[user]
            or self.accrued_interest[user] >= 1
            or any(tab.nets.get(user) for tab in self.tabs.values())
            or any(payment.user == user for payment in self.pending_payments.values())
        )
        if not is_blocked:
            self.deletion_requests.remove(user)
            self.closed_users.add(user)
            for tab in self.tabs.values():
                tab.nets.pop(user, None)

    def _pay_out(self, user, price):
        usd_minor = self.check_transaction_limit(price.source_minor, price.source_currency)
        self.daily_usage[user, self.today] += usd_minor
        is_over_limit = self.daily_usage[user, self.today] > DAILY_LIMIT_USD_MINOR
        refuse_if(is_over_limit, "daily_limit_exceeded")
        self._debit(user, price.source_currency, price.total_minor)
        return usd_minor

    def _debit(self, user, currency, amount_minor):
        refuse_if(amount_minor > self.wallets[user, currency], "insufficient_balance")
        self.wallets[user, currency] -= amount_minor
