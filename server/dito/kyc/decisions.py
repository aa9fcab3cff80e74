"""Moves a submission to its next state, for the automated check and for a reviewer."""

from http import HTTPStatus
from uuid import UUID

from django.db import transaction

from dito.accounts.models import KycStatus, User
from dito.accounts.services import mark_user_verified
from dito.core.errors import RefusalError
from dito.kyc.models import MAX_REASON_LENGTH, AuditAction, Submission, SubmissionState
from dito.kyc.verifier import Outcome, Verdict
from dito.notifications.events import publish_change
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user

DEFAULT_REJECTION_REASON = "We couldn’t confirm your identity from these details."


@transaction.atomic
def apply_automated_verdict(*, submission_id: UUID, verdict: Verdict) -> None:
    submission = _lock_submission(submission_id, SubmissionState.CHECKING)
    if submission is not None:
        _apply_verdict(submission, verdict, reviewer=None)


@transaction.atomic
def review_submission(*, reviewer: User, submission_id: UUID, verdict: Verdict) -> None:
    submission = _lock_submission(submission_id, SubmissionState.IN_REVIEW)
    if submission is None:
        raise RefusalError(
            "submission_not_in_review",
            "This submission has already been decided.",
            status=HTTPStatus.CONFLICT,
        )
    if submission.user == reviewer:
        raise RefusalError("own_submission", "Another reviewer must decide your own submission.")
    _apply_verdict(submission, verdict, reviewer=reviewer)


def _lock_submission(submission_id: UUID, state: SubmissionState) -> Submission | None:
    # The user's row is locked first, as submitting and closing the account do.
    users = User.objects.filter(kyc_submissions=submission_id)
    user = users.select_for_update(no_key=True, of=["self"]).first()
    return user.kyc_submissions.filter(id=submission_id, state=state).first() if user else None


def _apply_verdict(submission: Submission, verdict: Verdict, *, reviewer: User | None) -> None:
    if verdict.outcome == Outcome.VERIFIED:
        action = AuditAction.APPROVED
        _approve_submission(submission)
    elif verdict.outcome == Outcome.REJECTED:
        action = AuditAction.REJECTED
        _reject_submission(submission, verdict.reason or DEFAULT_REJECTION_REASON)
    else:
        action = AuditAction.SENT_TO_REVIEW
        submission.state = SubmissionState.IN_REVIEW
        publish_change(submission.user_id)
    submission.save(update_fields=["state", "rejection_reason"])
    submission.audit_events.create(actor=reviewer, action=action, detail=verdict.reason)


def _approve_submission(submission: Submission) -> None:
    submission.state = SubmissionState.APPROVED
    user = submission.user
    mark_user_verified(user=user, legal_name=submission.legal_name, country=submission.country)
    notify_user(
        user=user,
        category=NotificationCategory.ACCOUNT,
        title="You’re verified",
        body="Add funds to start sending, exchanging and saving.",
        link="/onboarding",
    )


def _reject_submission(submission: Submission, reason: str) -> None:
    submission.state = SubmissionState.REJECTED
    submission.rejection_reason = reason[:MAX_REASON_LENGTH]
    user = submission.user
    user.kyc_status = KycStatus.REJECTED
    user.save(update_fields=["kyc_status"])
    notify_user(
        user=user,
        category=NotificationCategory.ACCOUNT,
        title="We couldn’t verify you",
        body=submission.rejection_reason,
        link="/onboarding",
    )
