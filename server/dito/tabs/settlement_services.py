"""Repayments. Each route ends in `_record_repayment`, so a payment reduces a net once."""

from collections import Counter
from typing import Any
from uuid import UUID, uuid4

from django.utils import timezone

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.money import format_money
from dito.ledger.services import lock_wallets
from dito.payments.limits import check_transaction_limit, consume_daily_limit
from dito.payments.models import MoneyRequest, ReferenceType, Transaction
from dito.payments.pricing import redeem_price
from dito.payments.request_selectors import check_request_open
from dito.payments.request_services import open_money_request
from dito.payments.transfers import Reference, transfer_money
from dito.proposals.models import ProposalAction
from dito.proposals.services import confirm_proposal
from dito.tabs.calculations import Transfer
from dito.tabs.history import build_snapshot, notify_members, record_event
from dito.tabs.models import EntryKind, EventKind, Tab, TabEntry
from dito.tabs.nets import (
    calculate_net_effects,
    cancel_requests_between,
    cancel_unsupported_requests,
    replace_net_effects,
)
from dito.tabs.plans import (
    PaymentInput,
    check_payments_supported,
    describe_payments,
    get_max_transfer_minor,
    get_payee,
    get_plan,
    map_requests,
)
from dito.tabs.previews import combine_prices
from dito.tabs.state import TabState, get_tab_state, lock_tab_state


@make_idempotent(Tab)
def settle_debts(
    *,
    user: User,
    idempotency_key: UUID,
    tab_id: UUID,
    payments: list[PaymentInput],
    proposal_id: UUID | None = None,
) -> Tab:
    """Make all of the previewed `payments`, or none."""
    currency = get_tab_state(user=user, tab_id=tab_id).tab.currency
    confirm_proposal(
        user=user,
        proposal_id=proposal_id,
        action=ProposalAction.SETTLE,
        amount_minor=sum(payment.amount_minor for payment in payments),
        currency=currency,
        details={"tab_id": tab_id, "payments": describe_payments(payments)},
    )
    state = lock_tab_state(user=user, tab_id=tab_id)
    check_payments_supported(state, state.actor.id, payments)
    payees = [get_payee(state, payment.member_id) for payment in payments]
    prices = [
        redeem_price(
            user=user,
            amount_minor=payment.amount_minor,
            currency=currency,
            quote_id=payment.quote_id,
        )
        for payment in payments
    ]
    total = combine_prices(prices)
    check_transaction_limit(amount_minor=total.source_amount_minor, currency=total.source_currency)
    # Consuming nothing locks the limit counter, which precedes balances in the lock order.
    consume_daily_limit(user=user, usd_minor=0, day=timezone.now().date())
    lock_wallets([(user.id, total.source_currency), *((row.user.id, currency) for row in payees)])
    for payment, payee, price in zip(payments, payees, prices, strict=True):
        transaction = _pay_creditor(
            user=user,
            # A transaction's id derives from its key, and this action has several transactions.
            idempotency_key=uuid4(),
            recipient=payee,
            price=price,
            note=_build_note(state),
            reference=Reference(ReferenceType.TAB, tab_id),
        )
        transfer = Transfer(state.actor.id, payment.member_id, payment.amount_minor)
        _record_repayment(state, transfer, transaction)
    return state.tab


@make_idempotent(Tab)
def request_settlement(*, user: User, idempotency_key: UUID, tab_id: UUID) -> Tab:
    """Request what the plan says the user is owed, each up to the per-transaction limit."""
    state = lock_tab_state(user=user, tab_id=tab_id)
    transfers = [step.transfer for step in get_plan(state).steps if step.can_request]
    if not transfers:
        raise RefusalError("nothing_to_request", "There’s nothing more to request in this tab.")
    max_transfer_minor = get_max_transfer_minor(state.tab.currency)
    for transfer in transfers:
        cancel_requests_between(state, debtor_id=transfer.debtor_id, creditor_id=state.actor.id)
        open_money_request(
            requester=user,
            payer=get_payee(state, transfer.debtor_id),
            amount_minor=min(transfer.amount_minor, max_transfer_minor),
            currency=state.tab.currency,
            note=_build_note(state),
            reference=Reference(ReferenceType.TAB, tab_id),
        )
    cancel_unsupported_requests(state)
    return state.tab


@make_idempotent(TabEntry)
def record_cash_repayment(
    *,
    user: User,
    idempotency_key: UUID,
    tab_id: UUID,
    debtor_id: UUID,
    creditor_id: UUID,
    amount_minor: int,
) -> TabEntry:
    """Record a repayment made outside Dito. It has no ledger entry."""
    state = lock_tab_state(user=user, tab_id=tab_id)
    debtor, creditor = state.get_member(debtor_id), state.get_member(creditor_id)
    if not state.can_record_repayment(creditor):
        name = state.get_name(creditor)
        raise RefusalError("creditor_only", f"Only {name} can record this repayment.")
    check_payments_supported(state, debtor_id, [PaymentInput(creditor_id, amount_minor)])
    entry = _record_repayment(state, Transfer(debtor_id, creditor_id, amount_minor), None)
    amount = format_money(amount_minor, entry.currency)
    title = f"{state.actor.name} recorded {amount} from {debtor.name} to {creditor.name}"
    notify_members(state, [debtor_id], title=title, entry=entry)
    return entry


class SettlementRequestHandler:
    """An open request is always payable: each change of a net cancels those that are not."""

    def lock_reference(self, money_request: MoneyRequest) -> None:
        # The payer of a closed request may have left, and should see why it cannot be paid.
        check_request_open(money_request)
        self._lock_state(money_request)

    def record_payment(self, money_request: MoneyRequest, payment: Transaction) -> None:
        state = self._lock_state(money_request)
        _record_repayment(state, map_requests(state, [money_request])[money_request], payment)

    def _lock_state(self, money_request: MoneyRequest) -> TabState:
        if money_request.reference_id is None:
            raise ValueError(f"request has no reference_id: request_id={money_request.id}")
        return lock_tab_state(user=money_request.payer, tab_id=money_request.reference_id)


@make_idempotent(Transaction)
def _pay_creditor(*, user: User, idempotency_key: UUID, **transfer: Any) -> Transaction:
    return transfer_money(sender=user, idempotency_key=idempotency_key, **transfer)


def _record_repayment(
    state: TabState, transfer: Transfer, transaction: Transaction | None
) -> TabEntry:
    entry = TabEntry.objects.create(
        tab=state.tab,
        kind=EntryKind.PAYMENT if transaction else EntryKind.CASH,
        payer_id=transfer.debtor_id,
        recipient_id=transfer.creditor_id,
        amount_minor=transfer.amount_minor,
        tab_amount_minor=transfer.amount_minor,
        currency=state.tab.currency,
        transaction=transaction,
    )
    share = entry.shares.create(
        member_id=transfer.creditor_id,
        weight=transfer.amount_minor,
        amount_minor=transfer.amount_minor,
    )
    cancel_requests_between(state, debtor_id=transfer.debtor_id, creditor_id=transfer.creditor_id)
    replace_net_effects(state, before=Counter(), after=calculate_net_effects(entry, [share]))
    record_event(state, EventKind.ENTRY_ADDED, entry=entry, after=build_snapshot(entry))
    return entry


def _build_note(state: TabState) -> str:
    # A generated name lists people, and a note outlives the erasure of their accounts.
    return "Settling up" if state.tab.has_generated_name else f"Settling up: {state.tab.name}"
