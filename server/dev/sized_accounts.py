"""Accounts of a chosen size, and every read that they can make, for benchmarks and tests.

Most rows are bulk copies without ledger entries, so such a database does not reconcile.
"""

import copy
import random
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, TypeVar

import yaml
from django.conf import settings
from django.db import models
from django.utils import timezone
from rest_framework.test import APIClient

from dev.factories import (
    create_sample_card,
    create_sample_contact,
    create_sample_user,
    fund_savings,
)
from dev.tab_client import TabClient
from dev.testing import create_client, post_action
from dito.accounts.models import User
from dito.contacts.models import Contact
from dito.payments.models import MoneyRequest, RequestStatus, Transaction, TransactionType
from dito.pix.setup import register_payer
from dito.recurring.runs import run_schedules
from dito.tabs.models import Share, TabEvent

Model = TypeVar("Model", bound=models.Model)

HISTORY_DURATION = timedelta(days=3 * 365)
NOTES = ["Dinner", "Rent", "Café", "Taxi", "Groceries", "Concert tickets", "Train to Porto", ""]
FIRST_NAMES = ["Ana", "Bruno", "Chen", "Dara", "Élise", "Femi", "Gus", "Hana", "Ivo", "Jun"]
EXPORT_PATH = "/transactions/statement"


@dataclass(frozen=True)
class AccountSize:
    transaction_count: int
    contact_count: int
    member_count: int
    expense_count: int


@dataclass(frozen=True)
class SizedAccount:
    user: User
    # The path of every GET operation except the export, by its template in openapi.yaml.
    read_paths: dict[str, str]


def create_sized_account(size: AccountSize) -> SizedAccount:
    user = create_sample_user(balances={"USD": 5_000_00, "EUR": 900_00})
    api = create_client(user)
    contacts = [create_sample_contact(owner=user, name="Maria Costa")] + [
        create_sample_contact(owner=user, name=f"{FIRST_NAMES[index % 10]} Sample{index}")
        for index in range(1, size.contact_count)
    ]
    create_sample_card(user=user)
    fund_savings(user=user, amount_minor=500_00)
    ids_by_prefix = {
        "/contacts": contacts[0].id,
        "/transactions": _create_transactions(api, contacts, size.transaction_count),
        "/requests": _create_requests(api, contacts[0], size.transaction_count // 20),
        "/recurring": _create_schedule(api, contacts[0]),
        **_create_pix_payment(user, api),
    }
    ids_by_prefix["/tabs"], entry_id = _create_tab(user, api, contacts, size)
    post_action(api, "/assistant/messages", text="what's my balance?")
    for queryset in (user.chat_messages.all(), user.notifications.all()):
        _insert_copies(list(queryset), max(30, size.transaction_count // 10))
    read_paths = {
        template: template.format(id=ids_by_prefix.get(template.split("/{")[0]), entryId=entry_id)
        for template in _list_read_templates()
    }
    return SizedAccount(user, read_paths)


def _list_read_templates() -> list[str]:
    schema = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
    return [path for path, item in schema["paths"].items() if "get" in item and path != EXPORT_PATH]


def _generate_timestamps(count: int) -> Iterator[datetime]:
    now = timezone.now()
    return (now - HISTORY_DURATION * (index + 1) / count for index in range(count))


def _copy_row(row: Model, **changes: Any) -> Model:
    duplicate = copy.copy(row)
    duplicate.pk = type(row)._meta.pk.get_default()
    for name, value in changes.items():
        setattr(duplicate, name, value)
    return duplicate


def _insert_rows(rows: Sequence[Model]) -> None:
    if rows:
        type(rows[0])._default_manager.bulk_create(rows, batch_size=1000)


def _insert_copies(rows: Sequence[Model], count: int, **changes: Any) -> None:
    timestamps = _generate_timestamps(count if rows else 0)
    _insert_rows(
        [
            _copy_row(rows[index % len(rows)], created_at=created_at, **changes)
            for index, created_at in enumerate(timestamps)
        ]
    )


def _create_transactions(api: APIClient, contacts: list[Contact], count: int) -> str:
    body = {"type": "send", "contactId": contacts[0].id, "amountMinor": 12_50, "currency": "USD"}
    send = Transaction.objects.get(id=post_action(api, "/transactions", **body).json()["id"])
    generator = random.Random(count)
    _insert_rows(
        [
            _copy_row(
                send,
                created_at=created_at,
                type=generator.choice([TransactionType.SEND, TransactionType.RECEIVE]),
                title=contact.name,
                counterparty_id=contact.counterparty_id,
                amount_minor=generator.randint(1_00, 300_00),
                currency=generator.choice(["USD", "USD", "EUR"]),
                note=generator.choice(NOTES),
            )
            for created_at, contact in zip(
                _generate_timestamps(count), generator.choices(contacts, k=count), strict=True
            )
        ]
    )
    return str(send.id)


def _create_requests(api: APIClient, contact: Contact, count: int) -> str:
    body = {"contactId": contact.id, "amountMinor": 20_00, "currency": "USD"}
    request = MoneyRequest.objects.get(id=post_action(api, "/requests", **body).json()["id"])
    _insert_copies([request], max(30, count), status=RequestStatus.PAID)
    return str(request.id)


def _create_schedule(api: APIClient, contact: Contact) -> str:
    start = timezone.now() + timedelta(days=1)
    body = {"contactId": contact.id, "amountMinor": 10_00, "currency": "USD", "frequency": "weekly"}
    schedule_id = post_action(api, "/recurring", startDate=start.date(), **body).json()["id"]
    run_schedules(schedule_ids=[schedule_id], now=start + timedelta(days=1))
    return str(schedule_id)


def _create_pix_payment(user: User, api: APIClient) -> dict[str, str]:
    register_payer(user=user)
    parse_id = api.post("/pix/parse", {"pixKey": "padaria@pix.example"}).json()["id"]
    body = {"parseId": parse_id, "brlMinor": 25_00}
    quote_id = api.post("/pix/payments/preview", body).json()["quote"]["id"]
    payment_id = post_action(api, "/pix/payments", quoteId=quote_id, **body).json()["id"]
    return {"/pix/parse": parse_id, "/pix/payments": payment_id}


def _create_tab(
    user: User, api: APIClient, contacts: list[Contact], size: AccountSize
) -> tuple[str, str]:
    contact_ids = [contact.id for contact in contacts[: size.member_count - 1]]
    response = post_action(api, "/tabs", name="Rio", currency="USD", contactIds=contact_ids)
    tab_id = response.json()["id"]
    tab = TabClient(user, api, tab_id)
    for index, member in enumerate(tab.get()["members"]):
        entry_id = tab.add_expense(40_00 + 7_31 * index, payerId=member["id"]).json()["id"]
    events = list(TabEvent.objects.filter(tab_id=tab_id).exclude(entry=None))
    shares = list(Share.objects.filter(entry_id=entry_id))
    timestamps = _generate_timestamps(size.expense_count - size.member_count)
    entries = [_copy_row(shares[0].entry, created_at=created_at) for created_at in timestamps]
    _insert_rows(entries)
    _insert_rows([_copy_row(share, entry_id=entry.id) for entry in entries for share in shares])
    _insert_rows(
        [_copy_row(events[0], entry_id=entry.id, created_at=entry.created_at) for entry in entries]
    )
    return tab_id, entry_id
