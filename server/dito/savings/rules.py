"""The checks that a preview and its action share."""

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.savings.models import TERMS_VERSION, SavingsAccount
from dito.savings.selectors import find_ineligibility, get_savings_balance_minor


def check_eligibility(*, user: User) -> None:
    if ineligibility := find_ineligibility(user=user):
        raise ineligibility


def check_deposit_allowed(*, user: User) -> None:
    check_eligibility(user=user)
    if not SavingsAccount.objects.filter(user=user, terms_version=TERMS_VERSION).exists():
        raise RefusalError("savings_terms_required", "Accept the savings terms to deposit.")


def check_withdrawal_covered(*, user: User, amount_minor: int) -> None:
    if amount_minor > get_savings_balance_minor(user=user):
        raise RefusalError("insufficient_savings", "That’s more than you have in savings.")
