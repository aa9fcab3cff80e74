import csv
import io
from datetime import UTC, datetime
from decimal import Decimal

import pytest
from asgiref.sync import async_to_sync
from django.test import AsyncClient

from dev.factories import create_sample_user, create_token
from dito.payments.activity_statement import ROWS_PER_CHUNK
from dito.payments.models import Transaction

CONVERSION = {"counter_amount_minor": 92_15, "counter_currency": "EUR", "rate": Decimal("0.9215")}


@pytest.fixture
def user(rates):
    """A user with no transactions."""
    return create_sample_user()


def build_transaction(user, **fields):
    defaults = {"type": "send", "status": "completed", "title": "Alex", "currency": "USD"}
    return Transaction(user=user, **{**defaults, "amount_minor": 10_00, **fields})


def create_transaction(user, **fields):
    transaction = build_transaction(user, **fields)
    transaction.save()
    return transaction


def list_titles(api, **query):
    return [row["title"] for row in api.get("/transactions", query).json()["results"]]


def read_statement(api, **query):
    content = b"".join(api.get("/transactions/statement", query).streaming_content)
    return list(csv.DictReader(io.StringIO(content.decode("utf-8-sig"))))


@pytest.mark.parametrize("search", ["joao", "JOÃO", "acai", "Açaí", "beach joao"])
def test_search_matches_title_and_note_ignoring_case_and_accents(api, user, search):
    create_transaction(user, title="João", note="Açaí at the beach")
    create_transaction(user, title="Alex")

    assert list_titles(api, search=search) == ["João"]


@pytest.mark.parametrize("search", ["1254.30", "1254,3", "1,254", "$1,254.30", "1.254,30"])
def test_search_matches_amount(api, user, search):
    create_transaction(user, title="Rent", amount_minor=1254_30)
    create_transaction(user, title="Other", amount_minor=1255_00)

    assert list_titles(api, search=search) == ["Rent"]


def test_search_reads_yen_amounts_without_decimals(api, user):
    create_transaction(user, title="Ramen", amount_minor=1470, currency="JPY")
    create_transaction(user, title="Other", amount_minor=1470_00, currency="JPY")

    assert list_titles(api, search="1470") == ["Ramen"]


@pytest.mark.parametrize("search", ["92.15", "100.50"])
def test_search_matches_converted_amount_and_total(api, user, search):
    create_transaction(user, amount_minor=100_00, fee_minor=50, **CONVERSION)

    assert list_titles(api, search=search) == ["Alex"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "9" * 100])
def test_search_has_no_wildcards(api, user, search):
    create_transaction(user)

    assert list_titles(api, search=search) == []


def test_search_forgets_an_erased_note(api, user):
    create_transaction(user, note="secret")
    user.transactions.update(note="")

    assert list_titles(api, search="secret") == []


def test_search_excludes_other_users(api):
    create_transaction(create_sample_user())

    assert list_titles(api, search="Alex") == []


def test_type_filter_accepts_several_types(api, user):
    for transaction_type in ["send", "savings_in", "interest"]:
        create_transaction(user, type=transaction_type, title=transaction_type)

    assert list_titles(api, type=["savings_in", "interest"]) == ["interest", "savings_in"]


def test_status_filter(api, user):
    create_transaction(user, title="Failed", status="failed")
    create_transaction(user)

    assert list_titles(api, status="failed") == ["Failed"]


def test_currency_filter_includes_an_exchange_into_that_currency(api, user):
    create_transaction(user, type="exchange", title="USD to EUR", **CONVERSION)
    create_transaction(user)

    assert list_titles(api, currency="EUR") == ["USD to EUR"]


def test_currency_filter_excludes_a_payment_that_only_delivered_that_currency(api, user):
    create_transaction(user, **CONVERSION)

    assert list_titles(api, currency="EUR") == []


def test_date_filter_uses_the_user_time_zone(api, user):
    user.time_zone = "America/Sao_Paulo"
    user.save()
    create_transaction(user, title="Before", created_at=datetime(2027, 1, 5, 2, 59, tzinfo=UTC))
    create_transaction(user, title="Within", created_at=datetime(2027, 1, 6, 2, 59, tzinfo=UTC))
    create_transaction(user, title="After", created_at=datetime(2027, 1, 6, 3, 0, tzinfo=UTC))

    assert list_titles(api, startDate="2027-01-05", endDate="2027-01-05") == ["Within"]


@pytest.mark.parametrize(
    "query",
    [{"search": "a" * 101}, {"search": "a\0"}, {"type": "gift"}, {"endDate": "9999-12-31"}],
)
def test_invalid_filter_is_refused(api, query):
    assert 400 <= api.get("/transactions", query).status_code < 500


def test_pages_cover_rows_with_equal_timestamps_once(api, user):
    created_at = datetime(2027, 1, 5, tzinfo=UTC)
    Transaction.objects.bulk_create(
        build_transaction(user, created_at=created_at) for _ in range(40)
    )

    first_page = api.get("/transactions").json()
    second_page = api.get("/transactions", {"cursor": first_page["next"]}).json()

    ids = [row["id"] for row in first_page["results"] + second_page["results"]]
    assert len(ids) == len(set(ids)) == 40


@pytest.mark.parametrize(("path", "max_query_count"), [("/transactions", 2), ("/home", 12)])
def test_query_count_does_not_grow_with_history(
    api, user, django_assert_max_num_queries, path, max_query_count
):
    Transaction.objects.bulk_create(build_transaction(user, counterparty=user) for _ in range(50))

    with django_assert_max_num_queries(max_query_count):
        api.get(path)


def test_signed_total_of_money_in_is_positive(user):
    assert build_transaction(user, type="receive").signed_total_minor == 10_00


def test_detail_names_the_contact_for_sending_again(api, user, contact):
    transaction = create_transaction(user, counterparty=contact.counterparty)

    party = api.get(f"/transactions/{transaction.id}").json()["party"]

    assert party["contactId"] == str(contact.id)


def test_detail_of_another_user_is_not_found(api):
    transaction = create_transaction(create_sample_user())

    assert api.get(f"/transactions/{transaction.id}").status_code == 404


def test_statement_row_has_the_signed_total_and_conversion(api, user):
    transaction = create_transaction(
        user,
        amount_minor=100_00,
        fee_minor=50,
        note='Café, "two"\nlines',
        created_at=datetime(2027, 1, 5, 14, 32, tzinfo=UTC),
        **CONVERSION,
    )

    assert read_statement(api) == [
        {
            "Date": "2027-01-05 14:32:00",
            "Type": "Send",
            "Status": "Completed",
            "Name": "Alex",
            "Note": 'Café, "two"\nlines',
            "Amount": "-100.50",
            "Currency": "USD",
            "Fee included": "0.50",
            "Converted amount": "92.15",
            "Converted currency": "EUR",
            "Rate": "0.9215",
            "Reference": str(transaction.id),
        }
    ]


@pytest.mark.parametrize("note", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1"])
def test_statement_keeps_a_formula_as_text(api, user, note):
    create_transaction(user, note=note)

    assert read_statement(api)[0]["Note"] == "'" + note


def test_statement_applies_the_filters(api, user):
    create_transaction(user, title="Maria")
    create_transaction(user)

    assert [row["Name"] for row in read_statement(api, search="maria")] == ["Maria"]


def test_statement_streams_in_chunks(api, user):
    Transaction.objects.bulk_create(build_transaction(user) for _ in range(ROWS_PER_CHUNK + 1))

    chunks = api.get("/transactions/statement").streaming_content

    assert [chunk.count(b"\n") for chunk in chunks] == [1, ROWS_PER_CHUNK, 1]


def test_statement_streams_asynchronously_under_asgi(user):
    create_transaction(user)
    headers = {"Authorization": f"Bearer {create_token(user)}"}

    async def count_chunks():
        response = await AsyncClient().get("/transactions/statement", headers=headers)
        return len([chunk async for chunk in response.streaming_content])

    assert async_to_sync(count_chunks)() == 2
