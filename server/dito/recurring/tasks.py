from uuid import UUID

from celery import shared_task
from django.utils import timezone

from dito.core.jobs import enqueue_batches
from dito.recurring.models import Schedule
from dito.recurring.runs import run_schedules
from dito.recurring.selectors import filter_due_schedules


@shared_task
def enqueue_due_schedules() -> None:
    due_schedules = filter_due_schedules(Schedule.objects.all(), now=timezone.now())
    enqueue_batches(run_schedule_batch, due_schedules)


@shared_task
def run_schedule_batch(schedule_ids: list[str]) -> None:
    run_schedules(schedule_ids=map(UUID, schedule_ids), now=timezone.now())
