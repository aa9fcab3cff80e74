from datetime import timedelta

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from dev.factories import create_sample_contact, fund_savings, fund_wallet
from dev.testing import create_client, post_action
from dito.savings.models import SavingsRate


def send(api, contact, amount_minor, **body):
    amount = {"amountMinor": amount_minor, "currency": "USD"}
    return post_action(api, "/transactions", type="send", contactId=contact.id, **amount, **body)


def get_amounts(reply):
    return [(row["amountMinor"], row["currency"]) for row in reply["rows"]]


def test_euro_balance_matches_home(api, say, user):
    fund_wallet(user=user, currency="EUR", amount_minor=84_20)

    reply = say("what's my euro balance?")

    assert reply["text"] == "You have €84.20."
    assert {"currency": "EUR", "amountMinor": 84_20} in api.get("/home").json()["balances"]


def test_total_balance_includes_savings(say, user):
    fund_savings(user=user, amount_minor=100_00)

    assert say("how much do I have?")["text"].endswith("That’s $600.00 in total.")


def test_recent_transactions_match_activity(api, say, contact):
    send(api, contact, 12_00)

    rows = say("show my recent transactions")["rows"]

    activity = api.get("/transactions").json()["results"]
    expected = [(f"/transactions/{item['id']}", item["signedTotalMinor"]) for item in activity]
    assert [(row["link"], row["amountMinor"]) for row in rows] == expected


def test_received_payment_is_reported(say, user, maria):
    user_as_contact = create_sample_contact(owner=maria.counterparty, counterparty=user)
    send(create_client(maria.counterparty), user_as_contact, 15_00)

    assert say("did Maria pay me?")["text"] == "The latest payment from Maria was $15.00 today."


def test_sent_payment_is_not_reported_as_received(api, say, contact):
    send(api, contact, 12_00)

    assert say("did Alex pay me?")["text"] == "I found no payments from Alex."


def test_spending_is_limited_to_the_person_and_period(api, say, user, contact, maria):
    for recipient, amount_minor in ((maria, 10_00), (maria, 5_00), (contact, 7_00)):
        send(api, recipient, amount_minor)
    user.transactions.update(created_at=timezone.now().replace(day=1) - timedelta(days=2))
    send(api, maria, 99_00)

    reply = say("how much did I send Maria last month?")

    assert reply["text"].startswith("You paid $15.00 to Maria in ")


def test_spending_is_limited_to_the_note(api, say, contact):
    send(api, contact, 10_00, note="Grocery run")
    send(api, contact, 7_00, note="Taxi")

    assert get_amounts(say("what did I spend on groceries?")) == [(-10_00, "USD")]


def test_debts_match_the_tab(say, tab):
    tab.add_expense(90_00)

    assert say("who owes what?")["text"] == "You’re owed $60.00."


def test_debt_to_one_person_includes_their_requests(say, user, maria, maria_tab):
    maria_tab.add_expense(90_00)
    user_as_contact = create_sample_contact(owner=maria.counterparty, counterparty=user)
    body = {"contactId": user_as_contact.id, "amountMinor": 5_00, "currency": "USD"}
    post_action(maria_tab.api, "/requests", **body)

    assert say("what do I owe Maria?")["text"] == "You owe Maria $35.00."


def test_settlement_request_is_not_counted_twice(say, maria_tab):
    maria_tab.add_expense(90_00)
    assert maria_tab.post("/requests").status_code < 300

    assert say("what do I owe?")["text"] == "You owe $30.00."


def test_upcoming_transfer_links_to_its_schedule(api, say, contact):
    body = {"contactId": contact.id, "amountMinor": 10_00, "currency": "USD", "frequency": "weekly"}
    start_date = timezone.now().date() + timedelta(days=3)
    schedule = post_action(api, "/recurring", startDate=start_date, **body).json()

    assert say("upcoming transfers")["rows"][0]["link"] == f"/recurring/{schedule['id']}"


def test_savings_rate_is_the_current_one(say):
    SavingsRate.objects.create(effective_date=timezone.now().date(), rate_bps=425)

    assert say("what's the savings rate?")["text"].startswith("Savings pays 4.25% a year.")


def test_exchange_rate_matches_a_quote(api, say):
    body = {"fromCurrency": "USD", "toCurrency": "EUR", "amountMinor": 200_00, "fixedSide": "from"}
    quote = api.post("/quotes", body).json()

    assert get_amounts(say("what's 200 dollars in euros?")) == [(quote["toAmountMinor"], "EUR")]


def test_rate_of_an_unsupported_currency_is_not_invented(say):
    assert say("dollar to rupee rate")["text"] == "Dito has no rate for Indian rupees."


def test_remaining_limit_counts_todays_payments(api, say, contact):
    send(api, contact, 100_00)

    assert "$24,900.00 left" in say("how much can I still send today?")["text"]


@pytest.mark.parametrize("text", ["send Alex 5", "who owes what", "show my transactions"])
def test_query_count_does_not_grow_with_the_users_data(api, say, user, contact, tab, text):
    def count_queries():
        api.delete("/assistant/messages")
        with CaptureQueriesContext(connection) as queries:
            say(text)
        return len(queries)

    tab.add_expense(90_00)
    query_count = count_queries()
    for name in ("Bia", "Caio", "Duda"):
        friend = create_sample_contact(owner=user, name=name)
        send(api, friend, 1_00)
        post_action(api, "/splits", contactIds=[friend.id], amountMinor=10_00, currency="USD")

    assert count_queries() == query_count


@pytest.mark.parametrize(
    ("text", "expected_path"),
    [
        ("top up 100", "/add-funds"),
        ("add 100 dollars", "/add-funds?currency=USD&amountMinor=10000"),
        ("withdraw to my card", "/withdraw"),
        ("pause my recurring transfer", "/recurring"),
        ("pay the request", "/activity"),
        ("create a tab for Paris", "/tabs"),
        ("add Zed as a contact", "/contacts/new"),
        ("delete my account", "/profile"),
    ],
)
def test_task_of_another_screen_links_to_it(say, text, expected_path):
    assert say(text)["link"]["path"] == expected_path


def test_stopping_a_transfer_links_to_its_schedule(api, say, contact):
    body = {"contactId": contact.id, "amountMinor": 10_00, "currency": "USD", "frequency": "weekly"}
    schedule = post_action(api, "/recurring", startDate=timezone.now().date(), **body).json()

    assert say("stop the transfer to alex")["link"]["path"] == f"/recurring/{schedule['id']}"


def test_cancelling_a_request_links_to_it(api, say, contact):
    body = {"contactId": contact.id, "amountMinor": 5_00, "currency": "USD"}
    request = post_action(api, "/requests", **body).json()

    assert say("cancel my request to alex")["link"]["path"] == f"/requests/{request['id']}"
