from typing import Any

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from rest_framework.exceptions import Throttled

from dito.accounts.identifiers import normalize_email
from dito.core.errors import RefusalError
from dito.core.throttling import enforce_throttle, get_client_address


class ThrottledLoginForm(AdminAuthenticationForm):
    def clean(self) -> dict[str, Any]:
        email = self.cleaned_data["username"] = normalize_email(
            self.cleaned_data.get("username", "")
        )
        try:
            for subject in (get_client_address(self.request), email):
                enforce_throttle(scope="console_login", subject=subject, requires_redis=True)
        except (Throttled, RefusalError) as error:
            raise ValidationError(str(error)) from error
        return super().clean()
