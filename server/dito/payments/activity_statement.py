"""The CSV statement."""

import csv
import io
from collections.abc import Iterator
from itertools import islice
from zoneinfo import ZoneInfo

from django.db.models import QuerySet

from dito.core.money import convert_to_major
from dito.payments.models import Transaction, TransactionType

ROWS_PER_CHUNK = 1000
# Without it, Excel reads the file in a legacy code page and garbles accents.
BYTE_ORDER_MARK = "\ufeff"
FORMULA_PREFIXES = ("=", "+", "-", "@")
COLUMN_NAMES = [
    "Date",
    "Type",
    "Status",
    "Name",
    "Note",
    "Amount",
    "Currency",
    "Fee included",
    "Converted amount",
    "Converted currency",
    "Rate",
    "Reference",
]
TYPE_LABELS = dict(TransactionType.choices)


def generate_statement(transactions: QuerySet[Transaction], *, zone: ZoneInfo) -> Iterator[str]:
    """Yield the CSV in chunks, newest row first, with one chunk in memory at a time."""
    yield BYTE_ORDER_MARK + _format_csv([COLUMN_NAMES])
    cursor = transactions.order_by("-created_at", "-id").iterator(chunk_size=ROWS_PER_CHUNK)
    rows = (_build_row(transaction, zone) for transaction in cursor)
    while chunk := list(islice(rows, ROWS_PER_CHUNK)):
        yield _format_csv(chunk)


def _format_csv(rows: list[list[str]]) -> str:
    buffer = io.StringIO()
    csv.writer(buffer).writerows(rows)
    return buffer.getvalue()


def _build_row(transaction: Transaction, zone: ZoneInfo) -> list[str]:
    return [
        transaction.created_at.astimezone(zone).strftime("%Y-%m-%d %H:%M:%S"),
        TYPE_LABELS[transaction.type],
        transaction.status.capitalize(),
        _escape_formula(transaction.title),
        _escape_formula(transaction.note),
        _format_amount(transaction.signed_total_minor, transaction.currency),
        transaction.currency,
        _format_amount(transaction.fee_minor, transaction.currency),
        _format_amount(transaction.counter_amount_minor, transaction.counter_currency),
        transaction.counter_currency or "",
        "" if transaction.rate is None else f"{transaction.rate.normalize():f}",
        str(transaction.id),
    ]


def _format_amount(amount_minor: int | None, currency: str | None) -> str:
    if amount_minor is None or currency is None:
        return ""
    return str(convert_to_major(amount_minor, currency))


def _escape_formula(text: str) -> str:
    """Keep a spreadsheet from evaluating `text`, which another user may have written."""
    return "'" + text if text.lstrip().startswith(FORMULA_PREFIXES) else text
