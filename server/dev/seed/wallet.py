from uuid import uuid4

from dev.factories import fund_wallet
from dev.seed.clock import set_clock_back
from dev.seed.people import People
from dito.accounts.models import User
from dito.contacts.models import Contact
from dito.fx.services import create_quote
from dito.payments.request_services import create_money_request
from dito.payments.services import exchange_money, send_money

DEPOSIT_DAYS_AGO = [128, 98, 67, 36, 6]
# (days ago, target currency, USD cents)
EXCHANGES = [(120, "EUR", 900_00), (58, "GBP", 250_00), (21, "BRL", 400_00), (4, "EUR", 300_00)]
# (days ago, friend, amount in minor units, currency, note); a negative amount is sent.
TRANSFERS = [
    (117, "maria", -64_00, "EUR", "Train to Porto"),
    (109, "alex", 42_50, "USD", "Concert ticket"),
    (101, "kenji", -28_75, "USD", "Ramen"),
    (92, "maria", -420_00, "EUR", "Flat in Lisbon"),
    (84, "ana", 35_00, "USD", "Books"),
    (73, "alex", -120_00, "USD", "Climbing pass"),
    (66, "mom", 150_00, "USD", "Happy birthday!"),
    (55, "kenji", -46_20, "GBP", "Theatre"),
    (47, "maria", -18_40, "EUR", "Café and pastéis"),
    (39, "alex", -75_00, "USD", "Groceries"),
    (31, "maria", -32_00, "EUR", "Lunch"),
    (24, "alex", 60_00, "USD", "Gas money"),
    (18, "ana", -180_00, "BRL", "Surf lesson"),
    (12, "kenji", 22_10, "USD", "Taxi"),
    (8, "alex", -54_30, "USD", "Dinner"),
    (3, "ana", 95_00, "BRL", "Açaí and beach chairs"),
    (1, "maria", -24_00, "EUR", "Museum tickets"),
    (0, "alex", 18_00, "USD", "Pizza"),
]


def seed_wallet_history(people: People) -> None:
    user = people.user
    for days_ago in DEPOSIT_DAYS_AGO:
        with set_clock_back(days=days_ago, hours=5):
            fund_wallet(user=user, currency="USD", amount_minor=1_500_00)
    for days_ago, currency, usd_minor in EXCHANGES:
        with set_clock_back(days=days_ago, hours=3):
            _exchange_usd(user, currency, usd_minor)
    for days_ago, handle, amount_minor, currency, note in TRANSFERS:
        contacts = people.contacts if amount_minor < 0 else people.reverse_contacts
        with set_clock_back(days=days_ago, hours=1 + days_ago % 9):
            _send_to_contact(contacts[handle], abs(amount_minor), currency, note)
    create_money_request(
        user=people.friends["maria"],
        idempotency_key=uuid4(),
        contact_id=people.reverse_contacts["maria"].id,
        amount_minor=27_50,
        currency="EUR",
        note="Fado night",
    )


def _exchange_usd(user: User, currency: str, usd_minor: int) -> None:
    quote = create_quote(
        user=user,
        from_currency="USD",
        to_currency=currency,
        amount_minor=usd_minor,
        fixed_side="from",
    )
    exchange_money(user=user, idempotency_key=uuid4(), quote_id=quote.id)


def _send_to_contact(contact: Contact, amount_minor: int, currency: str, note: str) -> None:
    send_money(
        user=contact.owner,
        idempotency_key=uuid4(),
        contact_id=contact.id,
        amount_minor=amount_minor,
        currency=currency,
        note=note,
    )
