from django.db import connection
from django.test.utils import CaptureQueriesContext

from dev.sized_accounts import AccountSize, create_sized_account
from dev.testing import create_client


def count_queries_by_read(size):
    account = create_sized_account(size)
    api = create_client(account.user)
    query_counts = {}
    for template, path in account.read_paths.items():
        with CaptureQueriesContext(connection) as queries:
            assert api.get(path).status_code == 200, template
        query_counts[template] = len(queries)
    return query_counts


def test_query_count_of_every_read_is_independent_of_the_account_size(rates):
    small_counts = count_queries_by_read(AccountSize(3, 2, 2, 3))
    large_counts = count_queries_by_read(AccountSize(300, 40, 12, 60))

    assert large_counts == small_counts
