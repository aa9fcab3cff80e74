from uuid import UUID

from celery import shared_task
from django.utils import timezone

from dito.core.jobs import enqueue_batches
from dito.savings.accrual import accrue_interest
from dito.savings.announcements import announce_new_rates, list_accounts_to_notify
from dito.savings.selectors import list_accounts_to_accrue


@shared_task
def enqueue_accruals() -> None:
    enqueue_batches(accrue_batch, list_accounts_to_accrue(today=timezone.now().date()))


@shared_task
def accrue_batch(user_ids: list[str]) -> None:
    accrue_interest(user_ids=map(UUID, user_ids), today=timezone.now().date())


@shared_task
def enqueue_rate_announcements() -> None:
    enqueue_batches(announce_rates_to_batch, list_accounts_to_notify())


@shared_task
def announce_rates_to_batch(user_ids: list[str]) -> None:
    announce_new_rates(user_ids=map(UUID, user_ids))
