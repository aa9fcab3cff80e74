"""Expenses, splits, and each route by which a debt is repaid."""

from dataclasses import dataclass

from hypothesis import strategies as st
from hypothesis.stateful import initialize, rule

from dev.tests.money_simulation.machine import USERS, Machine
from dev.tests.money_simulation.model import Tab, refuse_if, split_amount
from dev.tests.money_simulation.prices import build_free_price
from dev.tests.money_simulation.strategies import (
    amounts,
    choose,
    currencies,
    indexes,
    small_amounts,
)

split_modes = st.sampled_from(["equal", "shares", "exact"])
weight_lists = st.lists(st.integers(1, 7), min_size=1, max_size=len(USERS))


@dataclass
class Expense:
    id: str
    tab_id: str
    payer: str
    # The shares that count now: a disputed one is left out.
    shares: dict[str, int]
    is_deleted: bool = False


class TabRules(Machine):
    def __init__(self, *args):
        super().__init__(*args)
        self.member_ids = {}
        self.expenses = []

    @initialize(currency=currencies, amount_minor=st.integers(10_00, 300_00))
    def create_tab_with_expense(self, currency, amount_minor):
        creator, *others = USERS
        contact_ids = [self.contact_ids[creator, user] for user in others]
        tab = self.post(creator, "/tabs", name="Trip", currency=currency, contactIds=contact_ids)
        self._register_tab(creator, tab["id"])
        self.add_expense(0, 0, amount_minor, currency, "equal", [1, 1, 1])

    @rule(
        tab_index=indexes,
        payer_index=indexes,
        amount_minor=amounts,
        currency=currencies,
        split_mode=split_modes,
        weight_list=weight_lists,
    )
    def add_expense(self, tab_index, payer_index, amount_minor, currency, split_mode, weight_list):
        tab_id, tab = choose(self._list_tabs(), tab_index)
        payer = choose(tab.nets, payer_index)
        weights = dict(zip(tab.nets, weight_list, strict=False))
        if split_mode == "equal":
            weights = dict.fromkeys(weights, 1)
        if split_mode == "exact":
            exact_amounts = split_amount(amount_minor, weights)
            weights = {user: amount for user, amount in exact_amounts.items() if amount}
        tab_amount_minor = self.model.rates.convert_expense(amount_minor, currency, tab.currency)
        shares = split_amount(tab_amount_minor, weights)

        def update_model():
            self.model.check_transaction_limit(amount_minor, currency)
            refuse_if(tab_amount_minor == 0, "amount_too_small")
            self.model.tabs[tab_id].add_shares(payer, shares)

        weight_field = "amountMinor" if split_mode == "exact" else "weight"
        expense = self.perform(
            "expense",
            payer,
            f"/tabs/{tab_id}/expenses",
            update_model,
            payerId=self.member_ids[tab_id, payer],
            amountMinor=amount_minor,
            currency=currency,
            description="Dinner",
            splitMode=split_mode,
            shares=[
                {"memberId": self.member_ids[tab_id, user], weight_field: weight}
                for user, weight in weights.items()
            ],
        )
        if expense:
            self.expenses.append(Expense(expense["id"], tab_id, payer, shares))

    @rule(index=indexes, amount_minor=small_amounts, currency=currencies)
    def split_with_contact(self, index, amount_minor, currency):
        payer, other = self.choose_pair(index)
        expense = self.perform(
            "split",
            payer,
            "/splits",
            lambda: self.model.check_contacts_exist(other),
            contactIds=[self.contact_ids[payer, other]],
            amountMinor=amount_minor,
            currency=currency,
        )
        if expense:
            tab = self.model.tabs.get(expense["tabId"]) or self._register_tab(
                payer, expense["tabId"]
            )
            assert (tab.currency, set(tab.nets)) == (currency, {payer, other})
            tab.add_shares(payer, split_amount(amount_minor, dict.fromkeys(tab.nets, 1)))

    @rule(index=indexes, amount_minor=small_amounts)
    def edit_expense(self, index, amount_minor):
        expenses = [row for row in self._list_changeable_expenses() if not row.is_deleted]
        if (expense := choose(expenses, index)) is None:
            return
        tab_path = f"/tabs/{expense.tab_id}"
        weights = dict.fromkeys(expense.shares or [expense.payer], 1)

        def update_model():
            tab = self.model.tabs[expense.tab_id]
            tab.add_shares(expense.payer, expense.shares, sign=-1)
            expense.shares = split_amount(amount_minor, weights)
            tab.add_shares(expense.payer, expense.shares)

        body = self.get(expense.payer, f"{tab_path}/entries/{expense.id}") | {
            "amountMinor": amount_minor,
            "currency": self.model.tabs[expense.tab_id].currency,
            "splitMode": "equal",
            "shares": [{"memberId": self.member_ids[expense.tab_id, user]} for user in weights],
        }
        path = f"{tab_path}/expenses/{expense.id}"
        self.perform("expense edit", expense.payer, path, update_model, method="put", **body)

    @rule(index=indexes)
    def delete_or_restore_expense(self, index):
        if (expense := choose(self._list_changeable_expenses(), index)) is None:
            return

        def update_model():
            sign = 1 if expense.is_deleted else -1
            self.model.tabs[expense.tab_id].add_shares(expense.payer, expense.shares, sign)
            expense.is_deleted = not expense.is_deleted

        verb = "restore" if expense.is_deleted else "delete"
        path = f"/tabs/{expense.tab_id}/entries/{expense.id}/{verb}"
        self.perform("expense deletion", expense.payer, path, update_model)

    @rule(index=indexes)
    def dispute_share(self, index):
        shares = [
            (expense, user)
            for expense in self._list_changeable_expenses()
            for user in expense.shares
            if user != expense.payer and not expense.is_deleted
        ]
        if not shares:
            return
        expense, user = choose(shares, index)

        def update_model():
            share = {user: expense.shares.pop(user)}
            self.model.tabs[expense.tab_id].add_shares(expense.payer, share, sign=-1)

        path = f"/tabs/{expense.tab_id}/expenses/{expense.id}/dispute"
        self.perform("dispute", user, path, update_model)

    @rule(index=indexes, source_currency=currencies)
    def settle_debts(self, index, source_currency):
        if (debt := choose(self.list_debts(), index)) is None:
            return
        tab_id, debtor, _, _ = debt
        currency = self.model.tabs[tab_id].currency
        path = f"/tabs/{tab_id}/settlements"
        payments = self.post(debtor, f"{path}/preview", sourceCurrency=source_currency)["payments"]
        users = {member_id: user for (_, user), member_id in self.member_ids.items()}
        prices = {
            users[payment["memberId"]]: self.model.rates.calculate_price(
                source_currency, currency, payment["amountMinor"]
            )
            for payment in payments
        }

        def update_model():
            source_minor = sum(price.source_minor for price in prices.values())
            self.model.check_transaction_limit(source_minor, source_currency)
            for creditor, price in prices.items():
                self.model.tabs[tab_id].repay(debtor, creditor, price.amount_minor)
                self.model.transfer(debtor, creditor, price)

        self.perform("settlement", debtor, path, update_model, payments=payments)

    @rule(index=indexes, is_paid_at_once=st.booleans())
    def request_settlement(self, index, is_paid_at_once):
        if (debt := choose(self.list_debts(), index)) is None:
            return
        tab_id, _, creditor, _ = debt
        if self.get(creditor, f"/tabs/{tab_id}/plan")["requestableMinor"]:
            self.perform("settlement request", creditor, f"/tabs/{tab_id}/requests", lambda: None)
        if is_paid_at_once:
            self.pay_settlement_request(index)

    @rule(index=indexes)
    def pay_settlement_request(self, index):
        """An open request never exceeds the debt, whatever happened in the tab since."""
        requests = [
            (user, request)
            for user in self.open_users
            for request in self.get(user, "/requests?direction=incoming&status=open")["results"]
            if request["referenceType"] == "tab"
        ]
        if not requests:
            return
        debtor, request = choose(requests, index)
        creditor = request["counterparty"]["name"]
        price = build_free_price(request["amountMinor"], request["currency"])

        def update_model():
            self.model.tabs[request["referenceId"]].repay(debtor, creditor, price.amount_minor)
            self.model.transfer(debtor, creditor, price)

        path = f"/requests/{request['id']}/pay"
        self.perform("settlement request payment", debtor, path, update_model)

    @rule(index=indexes, percent=st.sampled_from([40, 100, 150]))
    def repay_part_in_cash(self, index, percent):
        if debt := choose(self.list_debts(), index):
            *parties, amount_minor = debt
            self.record_cash_repayment(*parties, max(1, amount_minor * percent // 100))

    def record_cash_repayment(self, tab_id, debtor, creditor, amount_minor):
        self.perform(
            "cash repayment",
            creditor,
            f"/tabs/{tab_id}/repayments",
            lambda: self.model.tabs[tab_id].repay(debtor, creditor, amount_minor),
            debtorId=self.member_ids[tab_id, debtor],
            creditorId=self.member_ids[tab_id, creditor],
            amountMinor=amount_minor,
        )

    def list_debts(self):
        """Return each (tab_id, debtor, creditor, amount_minor) that could be repaid."""
        return [
            (tab_id, debtor, creditor, min(-tab.nets[debtor], tab.nets[creditor]))
            for tab_id, tab in self.model.tabs.items()
            for debtor in tab.nets
            for creditor in tab.nets
            if tab.nets[debtor] < 0 < tab.nets[creditor]
        ]

    def _list_tabs(self):
        return [(tab_id, tab) for tab_id, tab in self.model.tabs.items() if tab.nets]

    def _list_changeable_expenses(self):
        return [
            expense
            for expense in self.expenses
            if self.model.closed_users.isdisjoint([expense.payer, *expense.shares])
        ]

    def _register_tab(self, user, tab_id):
        detail = self.get(user, f"/tabs/{tab_id}")
        tab = self.model.tabs[tab_id] = Tab(detail["currency"])
        for member in detail["members"]:
            name = self.names[member["userId"]]
            tab.nets[name] = 0
            self.member_ids[tab_id, name] = member["id"]
        return tab
