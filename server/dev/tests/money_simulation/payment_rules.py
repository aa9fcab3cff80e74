"""Sends, exchanges, money requests, savings moves and Proposals."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.utils import timezone
from hypothesis import strategies as st
from hypothesis.stateful import rule

from dev.tests.money_simulation.machine import Machine
from dev.tests.money_simulation.model import refuse_if
from dev.tests.money_simulation.prices import Price, build_free_price
from dev.tests.money_simulation.strategies import amounts, choose, currencies, indexes

QUOTE_LIFETIME = timedelta(seconds=30)

currency_pairs = st.lists(currencies, min_size=2, max_size=2, unique=True)


@dataclass
class Quote:
    id: str
    user: str
    price: Price
    expires_at: datetime
    is_used: bool = False


@dataclass
class MoneyRequest:
    id: str
    requester: str
    payer: str
    amount_minor: int
    currency: str
    is_open: bool = True


class PaymentRules(Machine):
    def __init__(self, *args):
        super().__init__(*args)
        self.quotes = []
        self.requests = []

    @rule(index=indexes, amount_minor=amounts, currency=currencies)
    def send_money(self, index, amount_minor, currency):
        self._send("send", *self.choose_pair(index), build_free_price(amount_minor, currency))

    @rule(index=indexes)
    def send_until_daily_limit(self, index):
        for _ in range(3):
            self._send("send", *self.choose_pair(index), build_free_price(9_000_00, "USD"))

    @rule(index=indexes, amount_minor=amounts, currency_pair=currency_pairs)
    def send_across_borders(self, index, amount_minor, currency_pair):
        sender, recipient = self.choose_pair(index)
        if recipient in self.model.closed_users:
            return
        price = self.model.rates.calculate_price(*currency_pair, amount_minor)
        quote_id = self.preview_price(
            sender,
            "/transactions/preview",
            price,
            sourceCurrency=price.source_currency,
            **self._build_send_body(sender, recipient, price),
        )
        self._send("cross-border send", sender, recipient, price, quoteId=quote_id)

    @rule(
        index=indexes,
        amount_minor=amounts,
        currency_pair=currency_pairs,
        fixed_side=st.sampled_from(["from", "to", "total"]),
        is_deferred=st.booleans(),
    )
    def exchange_money(self, index, amount_minor, currency_pair, fixed_side, is_deferred):
        user = self.choose_user(index)
        price = self.model.rates.calculate_price(*currency_pair, amount_minor, fixed_side)
        if price.amount_minor == 0:
            return
        quote = self.post(
            user,
            "/quotes",
            fromCurrency=price.source_currency,
            toCurrency=price.currency,
            amountMinor=amount_minor,
            fixedSide=fixed_side,
        )
        assert (quote["totalMinor"], quote["toAmountMinor"]) == (
            price.total_minor,
            price.amount_minor,
        )
        self.quotes.append(Quote(quote["id"], user, price, timezone.now() + QUOTE_LIFETIME))
        if not is_deferred:
            self.redeem_earlier_quote(-1)

    @rule(index=indexes)
    def redeem_earlier_quote(self, index):
        quote = choose((quote for quote in self.quotes if quote.user in self.open_users), index)
        if quote is None:
            return

        def update_model():
            refuse_if(quote.is_used, "quote_used")
            refuse_if(quote.expires_at <= timezone.now(), "quote_expired")
            self.model.exchange(quote.user, quote.price)
            quote.is_used = True

        body = {"type": "exchange", "quoteId": quote.id}
        self.perform("exchange", quote.user, "/transactions", update_model, **body)

    @rule(
        index=indexes, amount_minor=amounts, currency=currencies, paid_from=st.none() | currencies
    )
    def request_money(self, index, amount_minor, currency, paid_from):
        requester, payer = self.choose_pair(index)

        def update_model():
            self.model.check_contacts_exist(payer)
            self.model.check_transaction_limit(amount_minor, currency)

        body = self._build_send_body(requester, payer, build_free_price(amount_minor, currency))
        if created := self.perform("request", requester, "/requests", update_model, **body):
            request = MoneyRequest(created["id"], requester, payer, amount_minor, currency)
            self.requests.append(request)
            if paid_from:
                self.pay_request(-1, paid_from)

    @rule(index=indexes, source_currency=currencies)
    def pay_request(self, index, source_currency):
        request = choose((row for row in self.requests if row.payer in self.open_users), index)
        if request is None:
            return
        path = f"/requests/{request.id}"
        price = self.model.rates.calculate_price(
            source_currency, request.currency, request.amount_minor
        )
        quote_id = self.preview_price(
            request.payer, f"{path}/preview", price, sourceCurrency=source_currency
        )

        def update_model():
            self._check_request_open(request)
            self.model.transfer(request.payer, request.requester, price)
            request.is_open = False

        self.perform(
            "request payment", request.payer, f"{path}/pay", update_model, quoteId=quote_id
        )

    @rule(index=indexes, verb=st.sampled_from(["decline", "cancel"]))
    def close_request(self, index, verb):
        request = choose(self.requests, index)
        user = request and (request.payer if verb == "decline" else request.requester)
        if user not in self.open_users:
            return

        def update_model():
            self._check_request_open(request)
            request.is_open = False

        self.perform("request closure", user, f"/requests/{request.id}/{verb}", update_model)

    @rule(index=indexes, amount_minor=amounts)
    def deposit_to_savings(self, index, amount_minor):
        user = self.choose_user(index)
        self.perform(
            "savings deposit",
            user,
            "/savings/deposits",
            lambda: self.model.deposit_to_savings(user, amount_minor),
            amountMinor=amount_minor,
        )

    @rule(index=indexes, percent=st.sampled_from([30, 100, 101]))
    def withdraw_part_of_savings(self, index, percent):
        if user := choose((user for user in self.open_users if self.model.savings[user]), index):
            self.withdraw_from_savings(user, max(1, self.model.savings[user] * percent // 100))

    def withdraw_from_savings(self, user, amount_minor):
        self.perform(
            "savings withdrawal",
            user,
            "/savings/withdrawals",
            lambda: self.model.withdraw_from_savings(user, amount_minor),
            amountMinor=amount_minor,
        )

    @rule(
        index=indexes,
        dollars=st.integers(1, 500),
        interruption=st.sampled_from([None, "cancellation", "replacement", "other amount"]),
    )
    def confirm_proposal_twice(self, index, dollars, interruption):
        sender, recipient = self.choose_pair(index)
        if recipient in self.model.closed_users:
            return
        text = f"send {recipient} {dollars} dollars"
        proposal_id = self.post(sender, "/assistant/messages", text=text)["proposal"]["id"]
        if interruption == "cancellation":
            self.post(sender, f"/proposals/{proposal_id}/cancel")
        if interruption == "replacement":
            self.post(sender, "/assistant/messages", text=f"request 1 dollar from {recipient}")
        price = build_free_price(dollars * 100 + (interruption == "other amount"), "USD")
        is_open = interruption is None

        def update_model():
            nonlocal is_open
            refuse_if(interruption == "other amount", "proposal_mismatch")
            refuse_if(not is_open, "proposal_closed")
            self.model.transfer(sender, recipient, price)
            is_open = False

        body = {**self._build_send_body(sender, recipient, price), "proposalId": proposal_id}
        for _ in range(2):
            self.perform("proposal", sender, "/transactions", update_model, **body)

    def _send(self, action, sender, recipient, price, **fields):
        def update_model():
            self.model.check_contacts_exist(recipient)
            self.model.transfer(sender, recipient, price)

        body = self._build_send_body(sender, recipient, price)
        self.perform(action, sender, "/transactions", update_model, **body, **fields)

    def _build_send_body(self, sender, recipient, price):
        return {
            "type": "send",
            "contactId": self.contact_ids[sender, recipient],
            "amountMinor": price.amount_minor,
            "currency": price.currency,
        }

    def _check_request_open(self, request):
        has_closed_party = self.model.closed_users & {request.requester, request.payer}
        refuse_if(has_closed_party or not request.is_open, "request_closed")
