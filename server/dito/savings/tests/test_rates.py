from datetime import date

import pytest

from dev.factories import fund_savings
from dito.accounts.models import User
from dito.savings.models import SavingsRate
from dito.savings.tasks import enqueue_rate_announcements


@pytest.fixture
def post_rate(client, rates, django_capture_on_commit_callbacks):
    client.force_login(User.objects.create_superuser("staff@example.com", "console-password"))

    def post_in_console(rate_bps, effective_date="2030-01-21"):
        with django_capture_on_commit_callbacks(execute=True):
            return client.post(
                "/console/savings/savingsrate/add/",
                {"rate_bps": rate_bps, "effective_date": effective_date},
            )

    return post_in_console


def test_new_rate_is_announced_while_the_current_one_applies(post_rate, api):
    post_rate(450)

    savings = api.get("/savings").json()
    assert savings["currentRateBps"] == 500
    assert savings["rateChange"] == {"rateBps": 450, "effectiveDate": "2030-01-21"}


def test_new_rate_is_current_from_its_date(post_rate, run_job, api):
    post_rate(450)

    run_job("2030-01-21")

    savings = api.get("/savings").json()
    assert (savings["currentRateBps"], savings["rateChange"]) == (450, None)


def test_rate_cannot_start_today(post_rate):
    post_rate(450, "2030-01-20")

    assert not SavingsRate.objects.filter(effective_date=date(2030, 1, 20)).exists()


def test_newer_rate_for_the_same_date_replaces_the_older(post_rate, api):
    post_rate(45)
    post_rate(450)

    assert api.get("/savings").json()["rateChange"]["rateBps"] == 450


def test_saver_is_notified_once(user, post_rate):
    fund_savings(user=user, amount_minor=1_00)

    post_rate(450)
    enqueue_rate_announcements()

    assert user.notifications.get().title == "Your savings rate is changing to 4.50%"


def test_user_without_savings_is_not_notified(accepted_terms, user, post_rate):
    post_rate(450)

    assert not user.notifications.exists()
