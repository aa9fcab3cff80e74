from typing import Any

from celery import Task
from django.db import transaction


def enqueue_after_commit(task: Task, *arguments: Any) -> None:
    """Queue `task` after commit. A broker failure is logged; a periodic task must requeue it."""

    def enqueue_task() -> None:
        task.delay(*arguments)

    transaction.on_commit(enqueue_task, robust=True)
