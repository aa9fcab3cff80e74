"""Who owes what: the settle-up plans of the user's tabs, and open money requests."""

from collections import Counter
from collections.abc import Iterator
from typing import NamedTuple
from uuid import UUID

from dito.accounts.models import User
from dito.assistant.dialogue.state import AmountRow, Link, Reply, ReplyKind, Wallet
from dito.assistant.dialogue.wording import capitalize_first, format_totals
from dito.assistant.language.questions import Question
from dito.contacts.selectors import get_contact
from dito.payments.models import ReferenceType, RequestStatus
from dito.payments.request_selectors import list_money_requests
from dito.tabs.calculations import calculate_settlement_plan
from dito.tabs.state import list_unsettled_states

MAX_ROW_COUNT = 10


class Debt(NamedTuple):
    """`row.amount_minor` is positive if the other person owes the user."""

    # The other person's user id, or their contact id if they are a guest.
    person_id: UUID | None
    row: AmountRow


def answer_debts(user: User, question: Question, wallet: Wallet) -> Reply:
    tab_id = question.tab.get_resolved_id() if question.tab else None
    debts = list(_iterate_tab_debts(user, tab_id))
    link, scope = Link("Open Tabs", "/tabs"), ""
    if tab_id:
        tab_name = wallet.parsing.tabs.records[tab_id].name
        link, scope = Link(f"Open {tab_name}", f"/tabs/{tab_id}"), f" in {tab_name}"
    else:
        debts += _iterate_request_debts(user)
    name = wallet.get_name(question.person) if question.person else ""
    if question.person:
        contact_id = question.person.get_resolved_id()
        contact = get_contact(user=user, contact_id=contact_id) if contact_id else None
        person_id = contact and (contact.counterparty_id or contact.id)
        debts = [debt for debt in debts if person_id and debt.person_id == person_id]
    rows = [debt.row for debt in debts]
    text = f"{_summarize_debts(rows, name)}{scope}."
    return Reply(ReplyKind.ANSWER, text, rows=tuple(rows[:MAX_ROW_COUNT]), link=link)


def _summarize_debts(rows: list[AmountRow], name: str) -> str:
    owed: Counter[str] = Counter()
    owing: Counter[str] = Counter()
    for row in rows:
        (owed if row.amount_minor > 0 else owing)[row.currency] += abs(row.amount_minor)
    clauses = []
    if owed:
        subject = f"{name} owes you" if name else "you’re owed"
        clauses.append(f"{subject} {format_totals(owed)}")
    if owing:
        clauses.append(f"you owe {f'{name} ' if name else ''}{format_totals(owing)}")
    if not clauses:
        return f"You and {name} are settled up" if name else "You’re all settled up"
    return capitalize_first(", and ".join(clauses))


def _iterate_tab_debts(user: User, tab_id: UUID | None) -> Iterator[Debt]:
    for state in list_unsettled_states(user=user):
        if tab_id not in (None, state.tab.id):
            continue
        for transfer in calculate_settlement_plan(state.nets):
            is_creditor = transfer.creditor_id == state.actor.id
            if not is_creditor and transfer.debtor_id != state.actor.id:
                continue
            other = state.members[transfer.debtor_id if is_creditor else transfer.creditor_id]
            row = AmountRow(
                label=state.get_name(other),
                detail=f"{'Owes you' if is_creditor else 'You owe'} · {state.tab.name}",
                amount_minor=transfer.amount_minor if is_creditor else -transfer.amount_minor,
                currency=state.tab.currency,
                link=f"/tabs/{state.tab.id}",
            )
            yield Debt(other.user_id or other.guest_contact_id, row)


def _iterate_request_debts(user: User) -> Iterator[Debt]:
    # A settlement request repeats a debt that its tab already reports.
    requests = list_money_requests(user=user, status=RequestStatus.OPEN).exclude(
        reference_type=ReferenceType.TAB
    )
    for request in requests.select_related(None).order_by("-created_at"):
        is_creditor = request.requester_id == user.id
        row = AmountRow(
            label=request.payer_name if is_creditor else request.requester_name,
            detail="You requested" if is_creditor else "Requested from you",
            amount_minor=request.amount_minor if is_creditor else -request.amount_minor,
            currency=request.currency,
            link=f"/requests/{request.id}",
        )
        yield Debt(request.payer_id if is_creditor else request.requester_id, row)
