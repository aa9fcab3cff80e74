from uuid import UUID

from dito.core.currencies import Currency
from dito.ledger.models import USER_ACCOUNTS, Account, Balance

CURRENCY_INDEXES = {currency: index for index, currency in enumerate(Currency.values)}


def get_balances_by_account(*, user_id: UUID) -> dict[str, dict[str, int]]:
    """Return each account's amount of every currency that it has held, in `Currency` order."""
    rows = Balance.objects.filter(user_id=user_id).values_list(
        "account", "currency", "amount_minor"
    )
    balances: dict[str, dict[str, int]] = {account: {} for account in USER_ACCOUNTS}
    for account, currency, amount_minor in sorted(rows, key=lambda row: CURRENCY_INDEXES[row[1]]):
        balances[account][currency] = amount_minor
    return balances


def get_wallet_balances(*, user_id: UUID) -> dict[str, int]:
    return get_balances_by_account(user_id=user_id)[Account.WALLET]


def get_balance_minor(*, user_id: UUID, currency: str, account: Account = Account.WALLET) -> int:
    balances = Balance.objects.filter(user_id=user_id, account=account, currency=currency)
    return balances.values_list("amount_minor", flat=True).first() or 0
