from functools import partial
from uuid import uuid4

import pytest

from dev.factories import create_sample_user, fund_savings
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.accounts.models import User
from dito.ledger.reconciliation import find_mismatches
from dito.payments.models import Transaction
from dito.proposals.services import create_proposal
from dito.savings.models import ExcludedCountry, SavingsAccount
from dito.savings.selectors import get_savings_balance_minor


def get_preview(api, move, amount_minor):
    return api.post(f"/savings/{move}/preview", {"amountMinor": amount_minor}).json()


@pytest.fixture
def proposal(user):
    return create_proposal(
        user=user,
        action="savings_in",
        amount_minor=40_00,
        currency="USD",
        source_currency="USD",
        fee_minor=0,
        total_minor=40_00,
    )


def test_first_deposit_needs_the_terms(deposit, api):
    assert get_preview(api, "deposits", 1)["refusalCode"] == "savings_terms_required"
    assert deposit(1).json()["code"] == "savings_terms_required"


def test_new_terms_version_needs_a_new_acceptance(accepted_terms, deposit):
    SavingsAccount.objects.update(terms_version=0)

    assert deposit(1).json()["code"] == "savings_terms_required"


def test_terms_page_is_public_and_states_the_rate(api, client):
    page = client.get(api.get("/savings").json()["termsUrl"])

    assert b"<strong>5.00%</strong>" in page.content


def test_deposit_moves_money_from_the_wallet(accepted_terms, deposit, user):
    deposit(40_00)

    assert get_balances(user) == {"USD": 60_00}
    assert get_savings_balance_minor(user=user) == 40_00


def test_withdrawal_moves_money_to_the_wallet(withdraw, user):
    fund_savings(user=user, amount_minor=40_00)

    withdraw(15_00)

    assert get_balances(user) == {"USD": 115_00}
    assert get_savings_balance_minor(user=user) == 25_00


def test_retry_with_the_same_key_deposits_once(accepted_terms, deposit, user):
    key = uuid4()
    deposit(40_00, idempotencyKey=key)
    deposit(40_00, idempotencyKey=key)

    assert get_savings_balance_minor(user=user) == 40_00


def test_deposit_above_the_wallet_is_refused(accepted_terms, deposit, api):
    assert get_preview(api, "deposits", 100_01)["refusalCode"] == "insufficient_balance"
    assert deposit(100_01).json()["code"] == "insufficient_balance"


def test_withdrawal_above_the_savings_is_refused(withdraw, api):
    assert get_preview(api, "withdrawals", 1)["refusalCode"] == "insufficient_savings"
    assert withdraw(1).json()["code"] == "insufficient_savings"


def test_move_above_the_transaction_limit_is_refused(withdraw, user):
    fund_savings(user=user, amount_minor=20_000_00)

    assert withdraw(10_000_01).json()["code"] == "transaction_limit_exceeded"


def test_deposit_does_not_use_the_daily_limit(accepted_terms, deposit, api):
    deposit(40_00)

    assert api.get("/limits").json()["remainingUsdMinor"] == 25_000_00


def test_preview_shows_both_balances_and_the_yearly_interest(accepted_terms, api):
    preview = get_preview(api, "deposits", 40_00)

    assert (preview["balanceAfterMinor"], preview["savingsAfterMinor"]) == (60_00, 40_00)
    assert preview["yearlyInterestMinor"] == 2_00


def test_excluded_user_cannot_deposit(accepted_terms, deposit, user):
    User.objects.filter(id=user.id).update(savings_eligible=False)

    assert deposit(1).json()["code"] == "savings_ineligible"


def test_excluded_country_is_explained(api):
    ExcludedCountry.objects.create(code="US")

    message = api.get("/savings").json()["ineligibilityMessage"]

    assert message == "Savings isn’t available in your country."


def test_ineligible_user_can_withdraw(withdraw, user):
    fund_savings(user=user, amount_minor=40_00)
    ExcludedCountry.objects.create(code="US")

    assert withdraw(40_00).status_code == 201


def test_unverified_user_cannot_accept_the_terms(rates):
    client = create_client(create_sample_user(kyc_status="none"))

    assert post_action(client, "/savings/terms/accept").json()["code"] == "verification_required"


def test_deposit_confirms_its_proposal(accepted_terms, deposit, proposal):
    deposit(40_00, proposalId=proposal.id)

    proposal.refresh_from_db()
    assert proposal.state == "confirmed"


def test_deposit_proposal_cannot_confirm_a_withdrawal(withdraw, proposal):
    assert withdraw(40_00, proposalId=proposal.id).json()["code"] == "proposal_mismatch"


@pytest.mark.django_db(transaction=True)
def test_concurrent_withdrawals_cannot_overdraw(user):
    fund_savings(user=user, amount_minor=40_00)
    withdrawals = [
        partial(post_action, create_client(user), "/savings/withdrawals", amountMinor=30_00)
        for _ in range(2)
    ]

    responses = run_concurrently(withdrawals)

    assert {response.json().get("code") for response in responses} == {None, "insufficient_savings"}


def test_home_shows_the_balance_and_rate(user, api):
    fund_savings(user=user, amount_minor=40_00)

    home = api.get("/home").json()

    assert (home["savingsMinor"], home["savingsRateBps"]) == (40_00, 500)


def test_history_has_each_days_closing_balance(user, withdraw, run_job, api):
    fund_savings(user=user, amount_minor=40_00)
    run_job("2030-01-22")
    withdraw(15_00)

    points = api.get("/savings/history").json()["points"]

    assert [point["balanceMinor"] for point in points] == [0] * 27 + [40_00, 40_00, 25_00]


def test_history_lists_only_savings_transactions(user, withdraw, api):
    fund_savings(user=user, amount_minor=40_00)
    withdraw(15_00)

    transactions = api.get("/savings/history").json()["latestTransactions"]

    assert [row["type"] for row in transactions] == ["savings_out", "savings_in"]


@pytest.mark.parametrize(("path", "query_count"), [("/savings", 5), ("/savings/history", 4)])
def test_query_count_does_not_grow(user, api, django_assert_num_queries, path, query_count):
    for _ in range(5):
        fund_savings(user=user, amount_minor=1_00)

    with django_assert_num_queries(query_count):
        api.get(path)


def test_interest_without_a_posting_is_a_mismatch(user):
    Transaction.objects.create(
        user=user, type="interest", status="completed", amount_minor=1, currency="USD"
    )

    [mismatch] = find_mismatches()
    assert mismatch.startswith("activity does not equal savings")
