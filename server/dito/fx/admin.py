from django.contrib import admin

from dito.core.admin import AuthoredAdmin
from dito.fx.models import ExchangeRate


@admin.register(ExchangeRate)
class ExchangeRateAdmin(AuthoredAdmin):
    list_display = ["currency", "units_per_usd", "fee_bps", "effective_at", "created_by"]
    list_filter = ["currency"]
    ordering = ["-effective_at", "currency"]
