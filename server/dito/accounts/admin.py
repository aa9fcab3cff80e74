from typing import Any

from django.contrib import admin
from django.http import HttpRequest

from dito.accounts.models import User

IDENTITY_FIELDS = ["email", "handle", "name", "legal_name", "kyc_status", "country", "created_at"]
ACCESS_FIELDS = ["is_staff", "groups"]


@admin.register(User)
class UserAdmin(admin.ModelAdmin):
    list_display = ["email", "handle", "legal_name", "kyc_status", "is_active", "created_at"]
    list_filter = ["kyc_status", "is_active", "is_staff"]
    search_fields = ["email", "handle", "legal_name"]
    fields = [*IDENTITY_FIELDS, "savings_eligible", "is_active", *ACCESS_FIELDS]
    ordering = ["-created_at"]

    def get_readonly_fields(self, request: HttpRequest, obj: Any = None) -> list[str]:
        return IDENTITY_FIELDS if request.user.is_superuser else IDENTITY_FIELDS + ACCESS_FIELDS

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False
