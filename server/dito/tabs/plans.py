"""The settle-up plan, and the rule that no repayment exceeds what is owed. Nothing is written."""

import math
from collections.abc import Iterable
from dataclasses import dataclass
from http import HTTPStatus
from typing import NamedTuple
from uuid import UUID

from dito.contacts.selectors import Person
from dito.core.currencies import Currency
from dito.core.errors import RefusalError
from dito.fx.selectors import get_currency_pair
from dito.payments.limits import TRANSACTION_LIMIT_USD_MINOR
from dito.payments.models import MoneyRequest
from dito.tabs.calculations import (
    Transfer,
    apply_transfer,
    calculate_settlement_plan,
    is_transfer_supported,
)
from dito.tabs.selectors import list_open_requests
from dito.tabs.state import TabState


@dataclass(frozen=True)
class PaymentInput:
    """`amount_minor` of the tab's currency for one creditor."""

    member_id: UUID
    amount_minor: int
    quote_id: UUID | None = None


class PlanStep(NamedTuple):
    """A transfer of the plan, with what the viewer can do about it."""

    transfer: Transfer
    request_id: UUID | None
    can_pay: bool
    can_request: bool
    can_record: bool


class Plan(NamedTuple):
    currency: str
    steps: list[PlanStep]

    @property
    def payable_minor(self) -> int:
        return sum(step.transfer.amount_minor for step in self.steps if step.can_pay)

    @property
    def requestable_minor(self) -> int:
        return sum(step.transfer.amount_minor for step in self.steps if step.can_request)


def get_plan(state: TabState) -> Plan:
    request_ids = {
        transfer: money_request.id
        for money_request, transfer in map_requests(state, list_open_requests(state)).items()
    }
    steps = []
    for transfer in calculate_settlement_plan(state.nets):
        debtor, creditor = state.members[transfer.debtor_id], state.members[transfer.creditor_id]
        is_on_dito = bool(debtor.payable_user and creditor.payable_user)
        steps.append(
            PlanStep(
                transfer=transfer,
                request_id=request_ids.get(transfer) if state.actor in (debtor, creditor) else None,
                can_pay=is_on_dito and debtor == state.actor,
                can_request=is_on_dito and creditor == state.actor and transfer not in request_ids,
                can_record=state.can_record_repayment(creditor),
            )
        )
    return Plan(state.tab.currency, steps)


def map_requests(
    state: TabState, money_requests: Iterable[MoneyRequest]
) -> dict[MoneyRequest, Transfer]:
    member_ids = {member.user_id: member.id for member in state.members.values()}
    return {
        request: Transfer(
            member_ids[request.payer_id], member_ids[request.requester_id], request.amount_minor
        )
        for request in money_requests
    }


def plan_own_payments(state: TabState) -> list[PaymentInput]:
    """Return the actor's debts in the plan, up to the per-transaction limit in total."""
    remaining_minor = get_max_transfer_minor(state.tab.currency)
    payments = []
    for step in get_plan(state).steps:
        if step.can_pay and remaining_minor:
            amount_minor = min(step.transfer.amount_minor, remaining_minor)
            payments.append(PaymentInput(step.transfer.creditor_id, amount_minor))
            remaining_minor -= amount_minor
    return payments


def get_max_transfer_minor(currency: str) -> int:
    if currency == Currency.USD:
        return TRANSACTION_LIMIT_USD_MINOR
    pair = get_currency_pair(from_currency=Currency.USD, to_currency=currency)
    return math.floor(pair.convert_exactly(TRANSACTION_LIMIT_USD_MINOR))


def get_payee(state: TabState, member_id: UUID) -> Person:
    member = state.get_member(member_id)
    name = state.get_name(member)
    if member.payable_user is None:
        raise RefusalError("recipient_not_on_dito", f"{name} is not on Dito yet.")
    return Person(name, member.payable_user)


def check_payments_supported(
    state: TabState, debtor_id: UUID, payments: Iterable[PaymentInput]
) -> None:
    """Refuse payments that together would take any net past zero."""
    nets = state.nets
    for payment in payments:
        creditor = state.get_member(payment.member_id)
        transfer = Transfer(debtor_id, creditor.id, payment.amount_minor)
        if not is_transfer_supported(nets, transfer):
            raise RefusalError(
                "amount_exceeds_debt",
                "That’s more than is owed now. Check the latest balances.",
                status=HTTPStatus.CONFLICT,
            )
        nets = apply_transfer(nets, transfer)


def describe_payments(payments: Iterable[PaymentInput]) -> str:
    """Return who gets how much, in the form that a Proposal binds."""
    return " ".join(sorted(f"{payment.member_id}={payment.amount_minor}" for payment in payments))
