from itertools import islice
from typing import Any

from celery import Task
from django.db import transaction
from django.db.models import QuerySet

BATCH_SIZE = 500


def enqueue_after_commit(task: Task, *arguments: Any) -> None:
    """Queue `task` after commit. A broker failure is logged; a periodic task must requeue it."""

    def enqueue_task() -> None:
        task.delay(*arguments)

    transaction.on_commit(enqueue_task, robust=True)


def enqueue_each(task: Task, queryset: QuerySet) -> None:
    """Queue `task(id)` for every primary key of `queryset`."""
    for row_id in queryset.values_list("pk", flat=True).iterator():
        task.delay(str(row_id))


def enqueue_batches(task: Task, queryset: QuerySet, *arguments: Any) -> None:
    """Queue `task(ids, *arguments)` for every `BATCH_SIZE` primary keys of `queryset`.

    The keys stream from one server-side cursor, so memory does not grow with the row count. A row
    can be queued twice: `task` must lock it and check again that it needs the work.
    """
    ids = queryset.values_list("pk", flat=True).iterator(chunk_size=BATCH_SIZE)
    while batch := [str(row_id) for row_id in islice(ids, BATCH_SIZE)]:
        task.delay(batch, *arguments)
