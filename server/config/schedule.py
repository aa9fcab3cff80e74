"""Periodic tasks. Intervals are in seconds, and every task is safe to run twice."""

from typing import Any

from celery.schedules import crontab

BEAT_SCHEDULE: dict[str, dict[str, Any]] = {
    "purge-expired-credentials": {
        "task": "dito.accounts.tasks.purge_expired_credentials",
        "schedule": 3600,
    },
    "requeue-automated-checks": {
        "task": "dito.kyc.tasks.requeue_automated_checks",
        "schedule": 60,
    },
    "enqueue-pix-refund-polls": {
        "task": "dito.pix.tasks.enqueue_refund_polls",
        "schedule": 30,
    },
    "purge-unpaid-pix-parses": {
        "task": "dito.pix.tasks.purge_unpaid_parses",
        "schedule": 3600,
    },
    "retry-open-deletion-requests": {
        "task": "dito.account_closure.tasks.retry_open_deletion_requests",
        "schedule": 600,
    },
    "requeue-pending-pushes": {
        "task": "dito.notifications.tasks.requeue_pending_pushes",
        "schedule": 60,
    },
    "poll-pending-payments": {
        "task": "dito.payments.tasks.poll_pending_payments",
        "schedule": 10,
    },
    "enqueue-due-schedules": {
        "task": "dito.recurring.tasks.enqueue_due_schedules",
        "schedule": 60,
    },
    "enqueue-savings-accruals": {
        "task": "dito.savings.tasks.enqueue_accruals",
        "schedule": 600,
    },
    "enqueue-rate-announcements": {
        "task": "dito.savings.tasks.enqueue_rate_announcements",
        "schedule": 3600,
    },
    "reconcile-ledger": {
        "task": "dito.ledger.tasks.reconcile_ledger",
        "schedule": crontab(hour=3, minute=30),
    },
    "purge-unused-quotes": {
        "task": "dito.fx.tasks.purge_unused_quotes",
        "schedule": 600,
    },
}
