from uuid import UUID

from dito.core.currencies import Currency
from dito.ledger.models import Account, Balance


def get_wallet_balances(*, user_id: UUID) -> dict[str, int]:
    """Return the amount of each currency that the user has ever held, in `Currency` order."""
    balances = Balance.objects.filter(user_id=user_id, account=Account.WALLET)
    amounts = dict(balances.values_list("currency", "amount_minor"))
    return {currency: amounts[currency] for currency in Currency.values if currency in amounts}


def get_balance_minor(*, user_id: UUID, currency: str, account: Account = Account.WALLET) -> int:
    balances = Balance.objects.filter(user_id=user_id, account=account, currency=currency)
    return balances.values_list("amount_minor", flat=True).first() or 0
