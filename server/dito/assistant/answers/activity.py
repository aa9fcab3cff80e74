"""Answers about past transactions."""

from dataclasses import replace
from datetime import datetime, time, timedelta

from django.db.models import Count, F, Q, QuerySet, Sum

from dito.accounts.models import User
from dito.assistant.dialogue.state import AmountRow, Link, Reply, ReplyKind, Wallet
from dito.assistant.dialogue.wording import (
    capitalize_first,
    format_count,
    format_day,
    format_period,
    join_words,
)
from dito.assistant.language.entities import DateRange
from dito.assistant.language.questions import Question
from dito.contacts.selectors import get_contact
from dito.core.currencies import Currency
from dito.core.money import format_money
from dito.payments.activity_selectors import list_transactions
from dito.payments.models import Transaction, TransactionStatus, TransactionType

DEFAULT_ROW_COUNT = 5
MAX_ROW_COUNT = 10
DEFAULT_SPENDING_DAY_COUNT = 30
ACTIVITY_LINK = Link("Open Activity", "/activity")
SPENDING_TYPES = (TransactionType.SEND, TransactionType.PIX)
CREDIT_TYPES = (
    TransactionType.DEPOSIT,
    TransactionType.RECEIVE,
    TransactionType.REFUND,
    TransactionType.INTEREST,
    TransactionType.SAVINGS_OUT,
)
TYPES_BY_DIRECTION = {"incoming": (TransactionType.RECEIVE,), "outgoing": SPENDING_TYPES}
NOUNS_BY_DIRECTION = {"incoming": "payment", "outgoing": "payment", None: "transaction"}


def answer_transactions(user: User, question: Question, wallet: Wallet) -> Reply:
    transactions = _filter_transactions(user, question)
    if question.direction:
        transactions = transactions.filter(type__in=TYPES_BY_DIRECTION[question.direction])
    row_count = min(question.row_count or DEFAULT_ROW_COUNT, MAX_ROW_COUNT)
    latest = list(transactions.order_by("-created_at", "-id")[:row_count])
    noun, scope = NOUNS_BY_DIRECTION[question.direction], _describe_scope(question, wallet)
    if not latest:
        return Reply(ReplyKind.ANSWER, f"I found no {noun}s{scope}.", link=ACTIVITY_LINK)

    rows = tuple(_create_transaction_row(user, item, wallet) for item in latest)
    if question.is_total and question.direction == "incoming":
        totals, count = _sum_by_currency(transactions.filter(status=TransactionStatus.COMPLETED))
        text = (
            f"You received {_format_totals(totals, user)}{scope}, in {format_count(count, noun)}."
        )
    elif question.direction or len(latest) == 1:
        text = f"The latest {noun}{scope} was {_describe_transaction(user, latest[0], wallet)}."
    else:
        text = f"Here are your latest {noun}s{scope}."
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=ACTIVITY_LINK)


def answer_spending(user: User, question: Question, wallet: Wallet) -> Reply:
    today = wallet.parsing.today
    if not (question.period or question.person or question.search_text):
        start = today - timedelta(days=DEFAULT_SPENDING_DAY_COUNT - 1)
        question = replace(question, period=DateRange(start, today))
    # In "how many dollars did I spend?" the currency is a unit, not a filter.
    currencies = tuple(currency for currency in question.currencies if not currency.is_generic)
    question = replace(question, direction="outgoing", currencies=currencies)
    payments = _filter_transactions(user, question).filter(
        type__in=SPENDING_TYPES, status__in=(TransactionStatus.COMPLETED, TransactionStatus.PENDING)
    )
    totals, count = _sum_by_currency(payments)
    scope = _describe_scope(question, wallet)
    if not count:
        return Reply(ReplyKind.ANSWER, f"I found no payments{scope}.", link=ACTIVITY_LINK)
    text = f"You paid {_format_totals(totals, user)}{scope}, in {format_count(count, 'payment')}."
    rows = tuple(
        _create_transaction_row(user, payment, wallet)
        for payment in payments.order_by("-created_at", "-id")[:DEFAULT_ROW_COUNT]
    )
    if count > len(rows):
        text += " Here are the latest."
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=ACTIVITY_LINK)


def _filter_transactions(user: User, question: Question) -> QuerySet[Transaction]:
    currency = question.currencies[0].code if question.currencies and not question.amount else None
    transactions = list_transactions(user=user, currency=currency)
    if person := question.person:
        contact_id = person.get_resolved_id()
        counterparty_id = (
            contact_id and get_contact(user=user, contact_id=contact_id).counterparty_id
        )
        by_name = Q(title__icontains=person.text) | Q(note__icontains=person.text)
        transactions = transactions.filter(
            Q(counterparty_id=counterparty_id) if counterparty_id else by_name
        )
    if question.period:
        start, end = question.period.start, question.period.end + timedelta(days=1)
        transactions = transactions.filter(
            created_at__gte=datetime.combine(start, time.min, user.zone_info),
            created_at__lt=datetime.combine(end, time.min, user.zone_info),
        )
    if question.search_text:
        stem = question.search_text.removesuffix("ies").removesuffix("s")
        transactions = transactions.filter(Q(note__icontains=stem) | Q(title__icontains=stem))
    return transactions


def _sum_by_currency(transactions: QuerySet[Transaction]) -> tuple[dict[str, int], int]:
    groups = list(
        transactions.values_list("currency").annotate(
            sum_minor=Sum(F("amount_minor") + F("fee_minor")), row_count=Count("*")
        )
    )
    totals = {currency: int(sum_minor) for currency, sum_minor, _ in groups}
    return totals, sum(row_count for _, _, row_count in groups)


def _format_totals(totals: dict[str, int], user: User) -> str:
    amounts = [format_money(totals[code], code) for code in Currency.values if code in totals]
    return join_words(amounts or [format_money(0, user.display_currency)])


def _describe_scope(question: Question, wallet: Wallet) -> str:
    parts = []
    if person := question.person:
        contact_id = person.get_resolved_id()
        name = wallet.parsing.contacts.records[contact_id].name if contact_id else person.text
        preposition = {"incoming": "from", "outgoing": "to", None: "with"}[question.direction]
        parts.append(f"{preposition} {name}")
    if question.search_text:
        parts.append(f"for “{question.search_text}”")
    if question.period:
        parts.append(format_period(question.period, today=wallet.parsing.today))
    return "".join(f" {part}" for part in parts)


def _format_date(user: User, transaction: Transaction, wallet: Wallet) -> str:
    day = transaction.created_at.astimezone(user.zone_info).date()
    return format_day(day, today=wallet.parsing.today)


def _describe_transaction(user: User, transaction: Transaction, wallet: Wallet) -> str:
    day = _format_date(user, transaction, wallet)
    text = format_money(transaction.total_minor, transaction.currency)
    text += " today" if day == "today" else f" on {day}"
    if transaction.status == TransactionStatus.PENDING:
        return f"{text}, and it's still pending"
    is_completed = transaction.status == TransactionStatus.COMPLETED
    return text if is_completed else f"{text}, but it didn't go through"


def _create_transaction_row(user: User, transaction: Transaction, wallet: Wallet) -> AmountRow:
    is_completed = transaction.status == TransactionStatus.COMPLETED
    details = [
        capitalize_first(_format_date(user, transaction, wallet)),
        "" if is_completed else transaction.get_status_display(),
        transaction.note,
    ]
    sign = 1 if transaction.type in CREDIT_TYPES else -1
    return AmountRow(
        label=transaction.title,
        detail=" · ".join(detail for detail in details if detail),
        amount_minor=sign * transaction.total_minor,
        currency=transaction.currency,
        link=f"/transactions/{transaction.id}",
    )
