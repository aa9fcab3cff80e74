"""Answers about past transactions."""

from dataclasses import replace
from datetime import date, timedelta
from typing import Any
from urllib.parse import urlencode

from django.db.models import Count, F, QuerySet, Sum

from dito.accounts.models import User
from dito.assistant.dialogue.state import AmountRow, Link, Reply, ReplyKind, Wallet
from dito.assistant.dialogue.wording import (
    capitalize_first,
    format_count,
    format_day,
    format_on_day,
    format_period,
    format_totals,
)
from dito.assistant.language.entities import DateRange
from dito.assistant.language.questions import Question
from dito.contacts.selectors import get_contact
from dito.core.database import use_custom_plans
from dito.core.money import format_money
from dito.core.serializers import convert_to_camel_case
from dito.payments.activity_selectors import list_transactions
from dito.payments.models import Transaction, TransactionStatus, TransactionType

DEFAULT_ROW_COUNT = 5
MAX_ROW_COUNT = 10
DEFAULT_SPENDING_DAY_COUNT = 30
ACTIVITY_LINK = Link("Open Activity", "/activity")
SPENDING_TYPES = (TransactionType.SEND, TransactionType.PIX)
TYPES_BY_DIRECTION = {"incoming": (TransactionType.RECEIVE,), "outgoing": SPENDING_TYPES, None: ()}
NOUNS_BY_DIRECTION = {"incoming": "payment", "outgoing": "payment", None: "transaction"}


@use_custom_plans()
def answer_transactions(user: User, question: Question, wallet: Wallet) -> Reply:
    transactions = _filter_transactions(user, question)
    row_count = min(question.row_count or DEFAULT_ROW_COUNT, MAX_ROW_COUNT)
    latest = list(transactions.order_by("-created_at", "-id")[:row_count])
    noun, scope = NOUNS_BY_DIRECTION[question.direction], _describe_scope(question, wallet)
    if not latest:
        return Reply(ReplyKind.ANSWER, f"I found no {noun}s{scope}.", link=ACTIVITY_LINK)

    rows = tuple(_create_transaction_row(user, item, wallet) for item in latest)
    if question.is_total and question.direction == "incoming":
        totals, count = _sum_by_currency(transactions)
        text = f"You received {format_totals(totals)}{scope}, in {format_count(count, noun)}."
    elif question.direction or len(latest) == 1:
        text = f"The latest {noun}{scope} was {_describe_transaction(user, latest[0], wallet)}."
    else:
        text = f"Here are your latest {noun}s{scope}."
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=_create_activity_link(question, wallet))


@use_custom_plans()
def answer_spending(user: User, question: Question, wallet: Wallet) -> Reply:
    today = wallet.parsing.today
    if not (question.period or question.person or question.search_text):
        start = today - timedelta(days=DEFAULT_SPENDING_DAY_COUNT - 1)
        question = replace(question, period=DateRange(start, today))
    # In "how many dollars did I spend?" the currency is a unit, not a filter.
    currencies = tuple(currency for currency in question.currencies if not currency.is_generic)
    question = replace(question, direction="outgoing", currencies=currencies)
    payments = _filter_transactions(user, question).filter(
        status__in=(TransactionStatus.COMPLETED, TransactionStatus.PENDING)
    )
    totals, count = _sum_by_currency(payments)
    scope = _describe_scope(question, wallet)
    if not count:
        return Reply(ReplyKind.ANSWER, f"I found no payments{scope}.", link=ACTIVITY_LINK)
    text = f"You paid {format_totals(totals)}{scope}, in {format_count(count, 'payment')}."
    rows = tuple(
        _create_transaction_row(user, payment, wallet)
        for payment in payments.order_by("-created_at", "-id")[:DEFAULT_ROW_COUNT]
    )
    if count > len(rows):
        text += " Here are the latest."
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=_create_activity_link(question, wallet))


def _build_activity_filters(question: Question) -> dict[str, Any]:
    """Return the arguments of `list_transactions`, which the Activity screen also uses."""
    person, period = question.person, question.period
    search_words = [question.search_text.removesuffix("ies").removesuffix("s")]
    if person and not person.get_resolved_id():
        search_words.append(person.text)
    return {
        "search": " ".join(search_words).strip(),
        "currency": next((item.code for item in question.currencies if not question.amount), None),
        "start_date": period and period.start,
        "end_date": period and period.end,
    }


def _filter_transactions(user: User, question: Question) -> QuerySet[Transaction]:
    transactions = list_transactions(
        user=user,
        transaction_types=TYPES_BY_DIRECTION[question.direction],
        **_build_activity_filters(question),
    )
    contact_id = question.person.get_resolved_id() if question.person else None
    if contact_id is None:
        return transactions
    counterparty_id = get_contact(user=user, contact_id=contact_id).counterparty_id
    return (
        transactions.filter(counterparty_id=counterparty_id)
        if counterparty_id
        else transactions.none()
    )


def _create_activity_link(question: Question, wallet: Wallet) -> Link:
    filters = _build_activity_filters(question)
    if question.person and question.person.get_resolved_id():
        filters["search"] = f"{wallet.get_name(question.person)} {filters['search']}".strip()
        # Only a contact's payments have one type: other spending also includes Pix.
        if question.direction == "outgoing":
            filters["type"] = TransactionType.SEND
    if question.direction == "incoming":
        filters["type"] = TransactionType.RECEIVE
    query = urlencode(
        {convert_to_camel_case(key): value for key, value in filters.items() if value}
    )
    return Link("Open Activity", f"/activity?{query}" if query else "/activity")


def _sum_by_currency(transactions: QuerySet[Transaction]) -> tuple[dict[str, int], int]:
    groups = list(
        transactions.values_list("currency").annotate(
            sum_minor=Sum(F("amount_minor") + F("fee_minor")), row_count=Count("*")
        )
    )
    totals = {currency: int(sum_minor) for currency, sum_minor, _ in groups}
    return totals, sum(row_count for _, _, row_count in groups)


def _describe_scope(question: Question, wallet: Wallet) -> str:
    parts = []
    if person := question.person:
        preposition = {"incoming": "from", "outgoing": "to", None: "with"}[question.direction]
        parts.append(f"{preposition} {wallet.get_name(person)}")
    if question.search_text:
        parts.append(f"for “{question.search_text}”")
    if question.period:
        parts.append(format_period(question.period, today=wallet.parsing.today))
    return "".join(f" {part}" for part in parts)


def _get_local_date(user: User, transaction: Transaction) -> date:
    return transaction.created_at.astimezone(user.zone_info).date()


def _describe_transaction(user: User, transaction: Transaction, wallet: Wallet) -> str:
    day = format_on_day(_get_local_date(user, transaction), today=wallet.parsing.today)
    text = f"{format_money(transaction.total_minor, transaction.currency)} {day}"
    if transaction.status == TransactionStatus.PENDING:
        return f"{text}, and it’s still pending"
    is_completed = transaction.status == TransactionStatus.COMPLETED
    return text if is_completed else f"{text}, but it didn’t go through"


def _create_transaction_row(user: User, transaction: Transaction, wallet: Wallet) -> AmountRow:
    is_completed = transaction.status == TransactionStatus.COMPLETED
    details = [
        capitalize_first(
            format_day(_get_local_date(user, transaction), today=wallet.parsing.today)
        ),
        "" if is_completed else transaction.get_status_display(),
        transaction.note,
    ]
    return AmountRow(
        label=transaction.title,
        detail=" · ".join(detail for detail in details if detail),
        amount_minor=transaction.signed_total_minor,
        currency=transaction.currency,
        link=f"/transactions/{transaction.id}",
    )
