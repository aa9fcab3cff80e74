from uuid import uuid4

from dev.seed.clock import set_clock_back
from dev.seed.people import People
from dito.accounts.models import User
from dito.tabs.expense_services import create_expense
from dito.tabs.models import Tab
from dito.tabs.plans import plan_own_payments
from dito.tabs.services import create_tab
from dito.tabs.settlement_services import settle_debts
from dito.tabs.splits import SplitInput
from dito.tabs.state import get_tab_state

# (days ago, payer's handle, amount in minor units, currency, description)
Expenses = list[tuple[int, str, int, str, str]]

RIO_EXPENSES: Expenses = [
    (19, "sam", 640_00, "USD", "Apartment in Ipanema"),
    (18, "alex", 486_00, "BRL", "Churrascaria"),
    (18, "ana", 92_50, "BRL", "Taxi from the airport"),
    (16, "ana", 780_00, "BRL", "Sugarloaf cable car"),
    (15, "sam", 214_00, "BRL", "Caipirinhas in Lapa"),
]
LISBON_EXPENSES: Expenses = [
    (40, "maria", 96_40, "EUR", "Electricity"),
    (33, "sam", 39_00, "EUR", "Internet"),
    (9, "maria", 84_20, "EUR", "Groceries"),
    (2, "maria", 60_00, "EUR", "Cleaning"),
]


def seed_tabs(people: People) -> None:
    rio = _create_sample_tab(people, "Rio", "USD", ["Alex", "Ana", "Jordan"], RIO_EXPENSES)
    with set_clock_back(days=11):
        _settle_debts(people.friends["ana"], rio)
    _create_sample_tab(people, "Lisbon flat", "EUR", ["Maria"], LISBON_EXPENSES)


def _create_sample_tab(
    people: People, name: str, currency: str, contact_names: list[str], expenses: Expenses
) -> Tab:
    contacts = people.user.contacts
    with set_clock_back(days=expenses[0][0] + 1):
        tab = create_tab(
            user=people.user,
            idempotency_key=uuid4(),
            name=name,
            currency=currency,
            contact_ids=[contacts.get(name=contact_name).id for contact_name in contact_names],
        )
    for days_ago, handle, amount_minor, expense_currency, description in expenses:
        payer = people.friends.get(handle, people.user)
        with set_clock_back(days=days_ago, hours=2):
            create_expense(
                user=payer,
                idempotency_key=uuid4(),
                tab_id=tab.id,
                payer_id=tab.members.get(user=payer).id,
                description=description,
                split_input=SplitInput(amount_minor, expense_currency),
            )
    return tab


def _settle_debts(user: User, tab: Tab) -> None:
    payments = plan_own_payments(get_tab_state(user=user, tab_id=tab.id))
    settle_debts(user=user, idempotency_key=uuid4(), tab_id=tab.id, payments=payments)
