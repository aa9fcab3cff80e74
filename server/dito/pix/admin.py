from django.contrib import admin

from dito.core.admin import ReadOnlyAdmin
from dito.pix.models import PixPayment, PixRefund, PixRegistration


@admin.register(PixPayment)
class PixPaymentAdmin(ReadOnlyAdmin):
    list_display = [
        "created_at",
        "user",
        "parse__payee_name",
        "brl_minor",
        "transaction__status",
        "end_to_end_id",
    ]
    list_filter = ["transaction__status", "parse__kind"]
    list_select_related = ["user", "parse", "transaction"]
    search_fields = ["=user__email", "=end_to_end_id"]
    ordering = ["-created_at"]


@admin.register(PixRefund)
class PixRefundAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "payment__user", "reference", "brl_minor", "usd_minor"]
    list_select_related = ["payment__user"]
    search_fields = ["=payment__user__email", "=payment__end_to_end_id", "=reference"]
    ordering = ["-created_at"]


@admin.register(PixRegistration)
class PixRegistrationAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "user", "terms_version"]
    search_fields = ["=user__email"]
    ordering = ["-created_at"]
