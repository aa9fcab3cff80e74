from datetime import timedelta

import pytest
from django.utils import timezone
from django.utils.http import urlsafe_base64_encode

from dito.contacts.models import Contact
from dito.core.pagination import PAGE_SIZE, CursorField, get_page

ROW_ID = "00000000-0000-0000-0000-000000000000"


def create_rows(user, *, row_count, name="Alex", age=timedelta()):
    """Create rows that share one timestamp."""
    created_at = timezone.now() - age
    rows = [Contact(owner=user, name=name, created_at=created_at) for _ in range(row_count)]
    return Contact.objects.bulk_create(rows)


def read_every_page(*querysets):
    pages = [get_page(*querysets)]
    while pages[-1].next:
        pages.append(get_page(*querysets, cursor=CursorField().run_validation(pages[-1].next)))
    return [row for page in pages for row in page.results]


def test_full_last_page_has_no_cursor(user):
    create_rows(user, row_count=PAGE_SIZE)

    assert get_page(Contact.objects.all()).next is None


def test_rows_with_one_timestamp_are_each_returned_once(user):
    rows = create_rows(user, row_count=2 * PAGE_SIZE + 1)

    assert read_every_page(Contact.objects.all()) == sorted(rows, key=lambda row: -row.id.int)


def test_querysets_are_merged_newest_first(user):
    create_rows(user, row_count=30, name="Old", age=timedelta(days=1))
    create_rows(user, row_count=30, name="New")

    rows = read_every_page(Contact.objects.filter(name="Old"), Contact.objects.filter(name="New"))

    assert [row.name for row in rows] == ["New"] * 30 + ["Old"] * 30


@pytest.mark.parametrize(
    "position",
    [b"\xff", b"a|b|c", b"2030-01-01T00:00:00Z|x", f"0001-01-01T00:00:00+23:59|{ROW_ID}".encode()],
)
def test_malformed_cursor_is_refused(api, position):
    response = api.get("/notifications", {"cursor": urlsafe_base64_encode(position)})

    assert (response.status_code, list(response.json()["fields"])) == (400, ["cursor"])
