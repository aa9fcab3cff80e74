from dito.core.errors import RefusalError


class InsufficientBalanceError(RefusalError):
    def __init__(self) -> None:
        super().__init__("insufficient_balance", "Insufficient balance")


class AccountClosedError(RefusalError):
    def __init__(self) -> None:
        super().__init__("recipient_unavailable", "This account can no longer receive money.")
