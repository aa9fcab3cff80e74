from datetime import timedelta

from django.utils import timezone

from dev.factories import fund_wallet
from dito.fx.models import ExchangeRate, Quote
from dito.fx.selectors import get_current_rates
from dito.fx.services import create_quote, redeem_quote
from dito.fx.tasks import purge_unused_quotes

RATE_FORM = {"currency": "EUR", "units_per_usd": "0.5", "fee_bps": 10, "effective_at_1": "00:00"}


def test_rate_added_in_the_console_replaces_the_previous_one(rates, admin_client):
    admin_client.post(
        "/console/fx/exchangerate/add/", {**RATE_FORM, "effective_at_0": "2021-01-01"}
    )

    assert get_current_rates()["EUR"].fee_bps == 10


def test_console_keeps_the_history_with_its_author(rates, admin_client, admin_user):
    admin_client.post(
        "/console/fx/exchangerate/add/", {**RATE_FORM, "effective_at_0": "2021-01-01"}
    )

    history = ExchangeRate.objects.filter(currency="EUR").order_by("effective_at")
    assert [rate.created_by for rate in history] == [None, admin_user]


def test_future_rate_is_not_current(rates):
    tomorrow = timezone.now() + timedelta(days=1)
    ExchangeRate.objects.create(currency="EUR", units_per_usd=2, fee_bps=0, effective_at=tomorrow)

    assert get_current_rates()["EUR"].fee_bps == 40


def test_total_converts_every_balance(api, user):
    fund_wallet(user=user, currency="JPY", amount_minor=15_200)

    assert api.get("/balances").json()["total"] == {"currency": "USD", "amountMinor": 200_00}


def test_total_is_absent_when_a_rate_is_missing(api, user):
    fund_wallet(user=user, currency="JPY", amount_minor=15_200)
    ExchangeRate.objects.filter(currency="JPY").delete()

    assert api.get("/balances").json()["total"] is None


def test_purge_keeps_used_quotes(user, time_machine):
    terms = {"from_currency": "USD", "to_currency": "EUR", "amount_minor": 100, "fixed_side": "to"}
    create_quote(user=user, **terms)
    used_quote = redeem_quote(user=user, quote_id=create_quote(user=user, **terms).id)
    time_machine.move_to(timezone.now() + timedelta(hours=2))

    purge_unused_quotes()

    assert list(Quote.objects.all()) == [used_quote]
