from collections import defaultdict
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from dito.accounts.models import User
from dito.recurring.dates import get_latest_due_day
from dito.recurring.models import Run, Schedule, ScheduleStatus


def list_schedules(*, user: User) -> QuerySet[Schedule]:
    """Return the user's schedules, the next to run first."""
    schedules = Schedule.objects.filter(user=user, is_deleted=False)
    return schedules.select_related("contact", "last_run").order_by("next_run", "-created_at")


def get_schedule(*, user: User, schedule_id: UUID) -> Schedule:
    return get_object_or_404(list_schedules(user=user), id=schedule_id)


def list_schedules_needing_attention(*, user: User) -> QuerySet[Schedule]:
    return list_schedules(user=user).filter(needs_attention=True)


def list_runs(*, user: User, schedule_id: UUID) -> QuerySet[Run]:
    return get_schedule(user=user, schedule_id=schedule_id).runs.all()


def filter_due_schedules(schedules: QuerySet[Schedule], *, now: datetime) -> QuerySet[Schedule]:
    # No time zone is more than a day ahead of UTC.
    candidates = schedules.filter(
        status=ScheduleStatus.ACTIVE, next_run__lte=now.date() + timedelta(days=1)
    )
    # Zones are resolved here: one name that PostgreSQL lacks would fail the query for everyone.
    zone_names_by_due_day: dict[date, list[str]] = defaultdict(list)
    for zone_name in candidates.values_list("user__time_zone", flat=True).distinct():
        due_day = get_latest_due_day(now=now, zone=ZoneInfo(zone_name))
        zone_names_by_due_day[due_day].append(zone_name)
    is_due = Q(pk__in=[])
    for due_day, zone_names in zone_names_by_due_day.items():
        is_due |= Q(user__time_zone__in=zone_names, next_run__lte=due_day)
    return candidates.filter(is_due)
