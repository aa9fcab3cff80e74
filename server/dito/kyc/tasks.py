from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from dito.core.jobs import enqueue_each
from dito.kyc.checks import check_submission
from dito.kyc.decisions import apply_automated_verdict
from dito.kyc.models import Submission, SubmissionState

REQUEUE_DELAY = timedelta(seconds=30)


@shared_task
def run_automated_check(submission_id: str) -> None:
    submission = Submission.objects.filter(id=submission_id, state=SubmissionState.CHECKING).first()
    if submission is None:
        return
    verdict = check_submission(submission)
    if verdict is not None:
        apply_automated_verdict(submission_id=submission.id, verdict=verdict)


@shared_task
def requeue_automated_checks() -> None:
    overdue = Submission.objects.filter(
        state=SubmissionState.CHECKING, created_at__lt=timezone.now() - REQUEUE_DELAY
    )
    enqueue_each(run_automated_check, overdue)
