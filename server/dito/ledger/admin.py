from django.contrib import admin

from dito.core.admin import ReadOnlyAdmin
from dito.ledger.models import Balance, Posting


@admin.register(Posting)
class PostingAdmin(ReadOnlyAdmin):
    list_display = ["entry_id", "effective_date", "account", "user", "currency", "amount_minor"]
    list_filter = ["account", "currency"]
    list_select_related = ["user"]
    search_fields = ["=user__email"]


@admin.register(Balance)
class BalanceAdmin(ReadOnlyAdmin):
    list_display = ["user", "account", "currency", "amount_minor", "updated_at"]
    list_filter = ["account", "currency"]
    search_fields = ["=user__email"]
