from http import HTTPStatus

from dito.core.errors import RefusalError


class InvalidCodeError(RefusalError):
    """`reason` names the rule that the payload breaks. It is never shown to the user."""

    def __init__(self, reason: str) -> None:
        super().__init__("pix_code_invalid", "Code not recognised")
        self.reason = reason


class InvalidKeyError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "pix_key_invalid", "That isn’t a Pix key. Check it and try again.", field="pixKey"
        )


class AmbiguousKeyError(RefusalError):
    def __init__(self) -> None:
        super().__init__("pix_key_ambiguous", "Is that a CPF or a mobile number?", field="keyType")


class ExpiredCodeError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "pix_code_expired", "This code has expired or was already paid. Ask for a new one."
        )


class GatewayUnreachableError(RefusalError):
    def __init__(self) -> None:
        super().__init__(
            "provider_unavailable",
            "Pix isn’t responding right now. Try again in a moment.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        )
