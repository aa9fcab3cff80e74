from django.contrib import admin

from dito.core.admin import ReadOnlyAdmin
from dito.payments.models import MoneyRequest, Transaction


@admin.register(Transaction)
class TransactionAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "user", "type", "status", "amount_minor", "currency", "entry_id"]
    list_filter = ["type", "status", "currency"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]


@admin.register(MoneyRequest)
class MoneyRequestAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "requester", "payer", "status", "amount_minor", "currency"]
    list_filter = ["status"]
    search_fields = ["=requester__email", "=payer__email"]
    ordering = ["-created_at"]
