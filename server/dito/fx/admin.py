from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from dito.core.admin import AppendOnlyAdmin
from dito.fx.models import ExchangeRate


@admin.register(ExchangeRate)
class ExchangeRateAdmin(AppendOnlyAdmin):
    list_display = ["currency", "units_per_usd", "fee_bps", "effective_at", "created_by"]
    list_filter = ["currency"]
    ordering = ["-effective_at", "currency"]

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        obj.created_by = request.user
        super().save_model(request, obj, form, change)
