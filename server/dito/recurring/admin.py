from django.contrib import admin

from dito.core.admin import ReadOnlyAdmin
from dito.recurring.models import Run, Schedule


@admin.register(Schedule)
class ScheduleAdmin(ReadOnlyAdmin):
    list_display = ["user", "amount_minor", "currency", "frequency", "status", "next_run"]
    list_filter = ["status", "frequency", "needs_attention"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]


@admin.register(Run)
class RunAdmin(ReadOnlyAdmin):
    list_display = ["due_date", "schedule__user", "schedule", "status", "failure_code"]
    list_filter = ["status"]
    list_select_related = ["schedule__user"]
    search_fields = ["=schedule__user__email"]
    ordering = ["-due_at"]
