"""Records who changed what, and tells the members."""

from collections.abc import Iterable
from typing import Any
from uuid import UUID

from django.utils import timezone

from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.tabs.models import EventKind, Share, TabEntry, TabEvent
from dito.tabs.state import TabState


def record_event(state: TabState, kind: EventKind, **fields: Any) -> None:
    """Append an event by the actor, save the tab, and refresh every member's screens."""
    event = TabEvent.objects.create(tab=state.tab, actor=state.actor, kind=kind, **fields)
    state.tab.last_activity_at = timezone.now()
    state.tab.member_count = len(state.active_members)
    state.tab.save()
    viewers = [*state.active_members, event.member or state.actor]
    publish_change(*{member.user_id for member in viewers if member.user_id})


def notify_members(
    state: TabState, member_ids: Iterable[UUID], *, title: str, entry: TabEntry | None = None
) -> None:
    """Notify the current members among `member_ids`, other than the actor."""
    link = f"/tabs/{state.tab.id}" + (f"/entries/{entry.id}" if entry else "")
    for member in (state.members[member_id] for member_id in set(member_ids)):
        if member.user and member != state.actor and not member.has_left:
            notify_user(
                user=member.user,
                category=NotificationCategory.TABS,
                title=title,
                body=state.tab.name,
                link=link,
            )


def build_snapshot(entry: TabEntry) -> dict[str, Any]:
    return {
        "kind": entry.kind,
        "description": entry.description,
        "amount_minor": entry.amount_minor,
        "currency": entry.currency,
        "split_mode": entry.split_mode,
        "payer_id": str(entry.payer_id),
        "recipient_id": str(entry.recipient_id) if entry.recipient_id else None,
    }


def build_share_changes(before: list[Share], after: list[Share]) -> list[dict[str, Any]]:
    before_amounts = {share.member_id: share.amount_minor for share in before}
    after_amounts = {share.member_id: share.amount_minor for share in after}
    return [
        {
            "member_id": str(member_id),
            "before_minor": before_amounts.get(member_id, 0),
            "after_minor": after_amounts.get(member_id, 0),
        }
        for member_id in before_amounts | after_amounts
        if before_amounts.get(member_id, 0) != after_amounts.get(member_id, 0)
    ]
