from dataclasses import dataclass

from dito.accounts.models import User
from dito.ledger.selectors import get_balance_minor
from dito.payments.limits import check_transaction_limit
from dito.payments.previews import Preview, find_refusal, preview_debit
from dito.payments.pricing import Price
from dito.savings.interest import estimate_yearly_interest_minor
from dito.savings.models import SAVINGS_CURRENCY
from dito.savings.rules import check_deposit_allowed, check_withdrawal_covered
from dito.savings.selectors import get_current_rate_bps, get_savings_balance_minor


@dataclass(frozen=True, kw_only=True)
class SavingsPreview(Preview):
    """`balance_after_minor` is the USD wallet's."""

    savings_after_minor: int
    rate_bps: int

    @property
    def yearly_interest_minor(self) -> int:
        return estimate_yearly_interest_minor(
            balance_minor=max(self.savings_after_minor, 0), rate_bps=self.rate_bps
        )


def preview_savings_deposit(*, user: User, amount_minor: int) -> SavingsPreview:
    debit = preview_debit(
        user=user,
        price=Price(amount_minor, SAVINGS_CURRENCY),
        counts_toward_daily_limit=False,
        refusal=find_refusal(lambda: check_deposit_allowed(user=user)),
    )
    return _add_savings_figures(debit, user, change_minor=amount_minor)


def preview_savings_withdrawal(*, user: User, amount_minor: int) -> SavingsPreview:
    def check_withdrawal() -> None:
        check_transaction_limit(amount_minor=amount_minor, currency=SAVINGS_CURRENCY)
        check_withdrawal_covered(user=user, amount_minor=amount_minor)

    wallet_minor = get_balance_minor(user_id=user.id, currency=SAVINGS_CURRENCY)
    credit = Preview(
        Price(amount_minor, SAVINGS_CURRENCY),
        balance_after_minor=wallet_minor + amount_minor,
        refusal=find_refusal(check_withdrawal),
    )
    return _add_savings_figures(credit, user, change_minor=-amount_minor)


def _add_savings_figures(preview: Preview, user: User, *, change_minor: int) -> SavingsPreview:
    return SavingsPreview(
        **vars(preview),
        savings_after_minor=get_savings_balance_minor(user=user) + change_minor,
        rate_bps=get_current_rate_bps(),
    )
