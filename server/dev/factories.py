"""Sample records for the seed, the /dev routes, tests and benchmarks."""

import secrets
from collections.abc import Mapping
from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from typing import Any
from uuid import uuid4

from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from dev.cards import SampleCard
from dito.accounts.identifiers import suggest_handle
from dito.accounts.models import KycStatus, User
from dito.accounts.sessions import create_session
from dito.contacts.models import Contact
from dito.funding.card_services import link_card
from dito.funding.gateway import CardDetails
from dito.funding.models import Card
from dito.fx.models import ExchangeRate
from dito.ledger.models import Account
from dito.ledger.services import Line, post_entry
from dito.payments.models import Transaction, TransactionStatus, TransactionType
from dito.savings.models import SAVINGS_CURRENCY, TERMS_VERSION, SavingsAccount, SavingsRate
from dito.savings.services import post_savings_move

SAMPLE_SAVINGS_RATE_BPS = 500
# Currency: (units per USD, fee in basis points).
SAMPLE_RATES = {
    "EUR": ("0.92", 40),
    "GBP": ("0.79", 40),
    "BRL": ("5.40", 80),
    "MXN": ("18.20", 70),
    "CAD": ("1.37", 45),
    "AUD": ("1.52", 45),
    "CHF": ("0.88", 45),
    "JPY": ("152", 50),
}


def create_sample_rates() -> None:
    SavingsRate.objects.get_or_create(
        effective_date=date(2020, 1, 1),
        defaults={
            "rate_bps": SAMPLE_SAVINGS_RATE_BPS,
            "created_at": datetime(2020, 1, 1, tzinfo=UTC),
        },
    )
    for currency, (units_per_usd, fee_bps) in SAMPLE_RATES.items():
        ExchangeRate.objects.get_or_create(
            currency=currency,
            effective_at=datetime(2020, 1, 1, tzinfo=UTC),
            defaults={"units_per_usd": Decimal(units_per_usd), "fee_bps": fee_bps},
        )


def create_sample_user(
    *, name: str = "Sam Taylor", balances: Mapping[str, int] | None = None, **fields: Any
) -> User:
    """Create a user, verified unless `fields` sets `kyc_status`, and fund it through the ledger."""
    handle = suggest_handle(name, has_suffix=False)[:12] + secrets.token_hex(4)
    defaults = {"handle": handle, "email": f"{handle}@example.com"}
    if fields.setdefault("kyc_status", KycStatus.VERIFIED) == KycStatus.VERIFIED:
        defaults |= {"name": name, "legal_name": name, "country": "US"}
    user = User.objects.create(password=make_password(None), **(defaults | fields))
    for currency, amount_minor in (balances or {}).items():
        if amount_minor:
            fund_wallet(user=user, currency=currency, amount_minor=amount_minor)
    return user


@transaction.atomic
def fund_wallet(*, user: User, currency: str, amount_minor: int) -> Transaction:
    lines = [
        Line(Account.CARD_CLEARING, currency, -amount_minor),
        Line(Account.WALLET, currency, amount_minor, user.id),
    ]
    return Transaction.objects.create(
        user=user,
        type=TransactionType.DEPOSIT,
        status=TransactionStatus.COMPLETED,
        title="Added funds",
        amount_minor=amount_minor,
        currency=currency,
        entry_id=post_entry(lines),
    )


@transaction.atomic
def fund_savings(*, user: User, amount_minor: int) -> Transaction:
    """Accept the terms and deposit new money, whatever the user's eligibility and the limits."""
    now = timezone.now()
    SavingsAccount.objects.get_or_create(
        user=user,
        defaults={
            "terms_version": TERMS_VERSION,
            "terms_accepted_at": now,
            "accrued_through": now.date() - timedelta(days=1),
        },
    )
    fund_wallet(user=user, currency=SAVINGS_CURRENCY, amount_minor=amount_minor)
    return post_savings_move(user=user, idempotency_key=uuid4(), savings_change_minor=amount_minor)


def create_sample_contact(
    *, owner: User, name: str = "Alex", counterparty: User | None = None
) -> Contact:
    """Create a contact for `counterparty`, or for a new verified user named `name`."""
    return Contact.objects.create(
        owner=owner, name=name, counterparty=counterparty or create_sample_user(name=name)
    )


def create_sample_card(*, user: User, number: str = SampleCard.SUCCEEDS) -> Card:
    details = CardDetails(number, "123", expiry_month=8, expiry_year=timezone.now().year + 3)
    return link_card(user=user, idempotency_key=uuid4(), details=details)


def create_token(user: User) -> str:
    _, token = create_session(user=user, device_name="Test phone")
    return token
