from django.contrib import admin

from dito.core.admin import ReadOnlyAdmin
from dito.tabs.models import Member, Tab, TabEntry, TabEvent


@admin.register(Tab)
class TabAdmin(ReadOnlyAdmin):
    list_display = ["name", "currency", "member_count", "spent_minor", "last_activity_at", "id"]
    search_fields = ["name", "=members__user__email"]
    ordering = ["-last_activity_at"]


@admin.register(Member)
class MemberAdmin(ReadOnlyAdmin):
    list_display = ["tab", "user", "guest_name", "net_minor", "has_left"]
    list_select_related = ["tab", "user"]
    search_fields = ["=tab__id", "=user__email"]
    ordering = ["tab_id", "index"]


@admin.register(TabEntry)
class TabEntryAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "tab", "kind", "payer", "amount_minor", "currency", "is_deleted"]
    list_select_related = ["tab", "payer__user"]
    list_filter = ["kind", "is_deleted"]
    search_fields = ["=tab__id"]
    ordering = ["-created_at"]


@admin.register(TabEvent)
class TabEventAdmin(ReadOnlyAdmin):
    list_display = ["created_at", "tab", "actor", "kind", "entry"]
    list_select_related = ["tab", "actor__user", "entry"]
    search_fields = ["=tab__id"]
    ordering = ["-created_at"]
