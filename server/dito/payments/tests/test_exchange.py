from datetime import timedelta

from django.utils import timezone

from dev.testing import get_balances, post_action


def exchange(api, quote):
    return post_action(api, "/transactions", type="exchange", quoteId=quote["id"])


def test_exchange_debits_the_amount_and_the_fee(api, quote, user):
    exchange(api, quote(50_00))

    assert get_balances(user) == {"USD": 49_80, "EUR": 46_00}


def test_balance_must_cover_the_fee(api, quote):
    assert exchange(api, quote(100_00)).json()["code"] == "insufficient_balance"


def test_fixed_total_spends_the_whole_balance(api, quote, user):
    exchange(api, quote(100_00, fixed_side="total"))

    assert get_balances(user)["USD"] == 0


def test_quote_is_refused_after_thirty_seconds(api, quote, time_machine):
    expired_quote = quote(10_00)
    time_machine.move_to(timezone.now() + timedelta(seconds=30))

    assert exchange(api, expired_quote).json()["code"] == "quote_expired"


def test_quote_is_single_use(api, quote):
    used_quote = quote(10_00)
    exchange(api, used_quote)

    assert exchange(api, used_quote).json()["code"] == "quote_used"


def test_another_users_quote_cannot_be_used(contact_api, quote):
    assert exchange(contact_api, quote(10_00)).status_code == 404


def test_amount_that_converts_to_nothing_is_refused(quote):
    assert quote(1, "MXN", "USD")["code"] == "amount_too_small"


def test_same_currency_is_refused(quote):
    assert quote(1_00, "USD", "USD")["code"] == "same_currency"
