from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from dito.core.admin import AuthoredAdmin, ReadOnlyAdmin
from dito.core.jobs import enqueue_after_commit
from dito.savings.models import ExcludedCountry, SavingsAccount, SavingsRate
from dito.savings.tasks import enqueue_rate_announcements


@admin.register(SavingsRate)
class SavingsRateAdmin(AuthoredAdmin):
    list_display = ["effective_date", "rate_bps", "created_by", "created_at"]
    ordering = ["-effective_date", "-created_at"]

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        super().save_model(request, obj, form, change)
        enqueue_after_commit(enqueue_rate_announcements)


@admin.register(ExcludedCountry)
class ExcludedCountryAdmin(admin.ModelAdmin):
    ordering = ["code"]


@admin.register(SavingsAccount)
class SavingsAccountAdmin(ReadOnlyAdmin):
    list_display = ["user", "terms_accepted_at", "accrued_through", "earned_minor"]
    search_fields = ["=user__email"]
