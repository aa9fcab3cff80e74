from uuid import UUID

from celery import shared_task
from django.utils import timezone

from dito.core.jobs import enqueue_batches
from dito.recurring.runs import run_schedules
from dito.recurring.selectors import list_due_schedules


@shared_task
def enqueue_due_schedules() -> None:
    enqueue_batches(run_schedule_batch, list_due_schedules(now=timezone.now()))


@shared_task
def run_schedule_batch(schedule_ids: list[str]) -> None:
    run_schedules(schedule_ids=map(UUID, schedule_ids), now=timezone.now())
