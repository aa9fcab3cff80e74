import pytest
from django.core.management import CommandError, call_command
from django.db import IntegrityError, transaction

from dev.factories import create_sample_user, fund_wallet
from dev.testing import get_balances
from dito.ledger.errors import AccountClosedError, InsufficientBalanceError
from dito.ledger.models import Account, Balance, Posting
from dito.ledger.services import Line, close_balances, post_entry, reverse_entry
from dito.ledger.tasks import reconcile_ledger


def post_fee(user, amount_minor):
    return post_entry(
        [
            Line(Account.WALLET, "USD", -amount_minor, user.id),
            Line(Account.FEES, "USD", amount_minor),
        ]
    )


def test_database_rejects_an_unbalanced_entry(user):
    with pytest.raises(IntegrityError, match="sum to zero"):
        post_entry([Line(Account.WALLET, "USD", 1, user.id)])


def test_database_rejects_an_entry_balanced_only_across_currencies(user):
    with pytest.raises(IntegrityError, match="sum to zero"):
        post_entry([Line(Account.WALLET, "EUR", 1, user.id), Line(Account.FX, "USD", -1)])


def test_database_rejects_an_updated_posting(user):
    with pytest.raises(IntegrityError, match="append-only"):
        Posting.objects.update(amount_minor=1)


def test_database_rejects_a_deleted_posting(user):
    with pytest.raises(IntegrityError, match="append-only"):
        Posting.objects.all().delete()


def test_database_rejects_an_overdraft(user):
    with pytest.raises(InsufficientBalanceError):
        post_fee(user, 100_01)


def test_reversal_restores_the_balance(user):
    reverse_entry(post_fee(user, 30_00))

    assert get_balances(user) == {"USD": 100_00}


def test_balances_with_money_do_not_close(user):
    assert not close_balances(user_id=user.id)


def test_closed_balances_refuse_a_credit(db):
    user = create_sample_user()
    close_balances(user_id=user.id)

    with pytest.raises(AccountClosedError), transaction.atomic():
        fund_wallet(user=user, currency="JPY", amount_minor=1)


def test_reconcile_ledger_accepts_a_consistent_ledger(user, capsys):
    call_command("reconcile_ledger")

    assert "reconciles" in capsys.readouterr().out


def test_reconcile_ledger_fails_on_a_wrong_balance(user, capsys):
    Balance.objects.update(amount_minor=1)

    with pytest.raises(CommandError):
        call_command("reconcile_ledger")
    assert "balance has no equal postings" in capsys.readouterr().err


def test_reconcile_ledger_fails_on_an_entry_missing_from_activity(user, capsys):
    post_fee(user, 1)

    with pytest.raises(CommandError):
        call_command("reconcile_ledger")
    assert "activity does not equal the wallet" in capsys.readouterr().err


def test_console_shows_postings_read_only(user, admin_client):
    page = admin_client.get(f"/console/ledger/posting/{Posting.objects.first().id}/change/")

    assert page.context["has_change_permission"] is False


def test_scheduled_reconciliation_logs_a_mismatch_as_critical(user, caplog):
    Balance.objects.update(amount_minor=1)

    reconcile_ledger()

    assert caplog.records[0].levelname == "CRITICAL"
