from functools import cache
from http import HTTPStatus
from typing import Any

from django.utils.module_loading import import_string

from dito.core.errors import RefusalError


@cache
def load_provider(class_path: str) -> Any:
    """Return the process's instance of the adapter class that a provider setting names."""
    if not class_path:
        raise RefusalError(
            "provider_unavailable",
            "This isn’t available right now. Try again later.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        )
    return import_string(class_path)()
