from django.contrib import admin

from dito.account_closure.models import DeletionRequest
from dito.core.admin import ReadOnlyAdmin


@admin.register(DeletionRequest)
class DeletionRequestAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "user", "status", "resolved_at"]
    list_filter = ["status"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]
