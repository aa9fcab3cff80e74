from typing import Any

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.fx.selectors import get_total_value_minor
from dito.ledger.models import Account
from dito.ledger.selectors import get_balances_by_account
from dito.payments.activity_selectors import list_transactions
from dito.payments.models import RequestStatus
from dito.payments.request_selectors import list_money_requests
from dito.recurring.selectors import list_schedules_needing_attention
from dito.savings.selectors import get_current_rate_bps

LATEST_TRANSACTION_COUNT = 5
LATEST_REQUEST_COUNT = 3
FAILED_SCHEDULE_COUNT = 3


def get_balance_summary(*, user: User) -> dict[str, Any]:
    """Return the wallet balances, and their total with savings in the display currency."""
    balances_by_account = get_balances_by_account(user_id=user.id)
    balances = balances_by_account[Account.WALLET]
    savings_minor = balances_by_account[Account.SAVINGS].get(Currency.USD, 0)
    holdings = balances | {Currency.USD: balances.get(Currency.USD, 0) + savings_minor}
    total_minor = get_total_value_minor(amounts=holdings, currency=user.display_currency)
    total = {"currency": user.display_currency, "amount_minor": total_minor}
    return {
        "balances": [
            {"currency": currency, "amount_minor": amount_minor}
            for currency, amount_minor in balances.items()
        ],
        "savings_minor": savings_minor,
        "total": None if total_minor is None else total,
    }


def get_home(*, user: User) -> dict[str, Any]:
    transactions = list_transactions(user=user).order_by("-created_at", "-id")
    requests = list_money_requests(user=user, direction="incoming", status=RequestStatus.OPEN)
    return {
        **get_balance_summary(user=user),
        "user": user,
        "savings_rate_bps": get_current_rate_bps(),
        "failed_schedules": list_schedules_needing_attention(user=user)[:FAILED_SCHEDULE_COUNT],
        "latest_transactions": transactions[:LATEST_TRANSACTION_COUNT],
        "incoming_requests": requests.order_by("-created_at")[:LATEST_REQUEST_COUNT],
        "incoming_request_count": requests.count(),
    }
