"""Deposits, withdrawals and Pix, with each outcome of the stand-ins."""

from uuid import uuid4

from hypothesis import strategies as st
from hypothesis.stateful import rule

from dev.cards import SampleCard
from dev.pix import gateway
from dev.tests.money_simulation.machine import Machine
from dev.tests.money_simulation.model import ProviderOutcome
from dev.tests.money_simulation.prices import build_free_price
from dev.tests.money_simulation.strategies import amounts, currencies, indexes

CARD_OUTCOMES = {
    SampleCard.SUCCEEDS: ProviderOutcome(True, "submit"),
    SampleCard.DECLINED: ProviderOutcome(False, "submit"),
    SampleCard.PENDING_THEN_SUCCEEDS: ProviderOutcome(True, "poll"),
    SampleCard.PENDING_THEN_DECLINED: ProviderOutcome(False, "poll"),
    SampleCard.REQUEST_TIMES_OUT: ProviderOutcome(True, "retry"),
    SampleCard.RESPONSE_TIMES_OUT: ProviderOutcome(True, "retry"),
}
PIX_OUTCOMES = {
    gateway.REFUND_KEY: ProviderOutcome(True, "submit", refund_percent=100),
    gateway.PARTIAL_REFUND_KEY: ProviderOutcome(True, "submit", refund_percent=50),
    gateway.CHARGE_KEY: ProviderOutcome(True, "submit"),
    gateway.REJECTED_KEY: ProviderOutcome(False, "submit"),
    gateway.SLOW_KEY: ProviderOutcome(True, "poll"),
    gateway.SLOW_REJECTED_KEY: ProviderOutcome(False, "poll"),
    gateway.TIMEOUT_KEY: ProviderOutcome(True, "poll"),
    gateway.LOST_KEY: ProviderOutcome(True, "retry"),
}

card_numbers = st.sampled_from(list(CARD_OUTCOMES))


class ProviderRules(Machine):
    def __init__(self, *args):
        super().__init__(*args)
        self.card_ids = {}

    @rule(index=indexes, number=card_numbers, amount_minor=amounts, currency=currencies)
    def deposit_from_card(self, index, number, amount_minor, currency):
        self.pay_with_card("deposit", self.choose_user(index), number, amount_minor, currency)

    @rule(index=indexes, number=card_numbers, amount_minor=amounts, currency=currencies)
    def withdraw_to_card(self, index, number, amount_minor, currency):
        self.pay_with_card("withdrawal", self.choose_user(index), number, amount_minor, currency)

    @rule(index=indexes, pix_key=st.sampled_from(list(PIX_OUTCOMES)), brl_minor=amounts)
    def pay_pix_key(self, index, pix_key, brl_minor):
        user = self.choose_user(index)
        price = self.model.rates.calculate_price("USD", "BRL", brl_minor)
        parse_id = self.post(user, "/pix/parse", pixKey=pix_key)["id"]
        order = {"parseId": parse_id, "brlMinor": brl_minor, "allowDuplicate": True}
        order["quoteId"] = self.preview_price(user, "/pix/payments/preview", price, **order)
        self._start_payment("pix", user, "/pix/payments", price, PIX_OUTCOMES[pix_key], order)

    def pay_with_card(self, action, user, number, amount_minor, currency):
        if (user, number) not in self.card_ids:
            details = {"expiryMonth": 12, "expiryYear": 2099, "securityCode": "123"}
            self.card_ids[user, number] = self.post(user, "/cards", number=number, **details)["id"]
        price = build_free_price(amount_minor, currency)
        card_id = self.card_ids[user, number]
        body = {"cardId": card_id, "amountMinor": amount_minor, "currency": currency}
        self._start_payment(action, user, f"/{action}s", price, CARD_OUTCOMES[number], body)

    def _start_payment(self, action, user, path, price, outcome, body):
        key = uuid4()

        def update_model():
            is_deposit = action == "deposit"
            self.model.start_provider_payment(key, user, price, outcome, is_deposit=is_deposit)

        if payment := self.perform(action, user, path, update_model, idempotencyKey=key, **body):
            final_status = "completed" if outcome.succeeds else "failed"
            assert payment["status"] == (
                final_status if outcome.final_on == "submit" else "pending"
            )
