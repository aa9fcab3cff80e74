from http import HTTPStatus

from django.db import IntegrityError
from psycopg import Error as PsycopgError


class RefusalError(Exception):
    """A rule refused the request. The app branches on `code` and displays `message`."""

    def __init__(
        self,
        code: str,
        message: str,
        *,
        status: int = HTTPStatus.UNPROCESSABLE_ENTITY,
        field: str | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status = status
        self.field = field


def get_constraint_name(error: IntegrityError) -> str | None:
    cause = error.__cause__
    return cause.diag.constraint_name if isinstance(cause, PsycopgError) else None
