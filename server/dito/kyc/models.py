from uuid import UUID, uuid4

from django.db import models

from dito.accounts.models import User
from dito.core.models import BaseModel
from dito.core.serializers import MAX_NAME_LENGTH

MAX_REASON_LENGTH = 200


class SubmissionState(models.TextChoices):
    CHECKING = "checking", "Automated check"
    IN_REVIEW = "in_review", "Waiting for review"
    APPROVED = "approved"
    REJECTED = "rejected"


OPEN_STATES = [SubmissionState.CHECKING, SubmissionState.IN_REVIEW]


def get_photo_directory(user_id: UUID) -> str:
    return f"kyc/{user_id}"


def build_photo_path(submission: "Submission", filename: str) -> str:
    return f"{get_photo_directory(submission.user_id)}/{uuid4()}.jpg"


class Submission(BaseModel):
    """One attempt at verification. A rejected user makes a new one."""

    user = models.ForeignKey(User, models.PROTECT, related_name="kyc_submissions")
    legal_name = models.CharField(max_length=MAX_NAME_LENGTH)
    date_of_birth = models.DateField()
    country = models.CharField(max_length=2)
    id_photo = models.FileField(upload_to=build_photo_path)
    selfie = models.FileField(upload_to=build_photo_path)
    state = models.CharField(
        max_length=16, choices=SubmissionState.choices, default=SubmissionState.CHECKING
    )
    rejection_reason = models.CharField(max_length=MAX_REASON_LENGTH, blank=True)

    class Meta:
        verbose_name_plural = "review queue"
        default_permissions = ["view", "change"]
        constraints = [
            models.UniqueConstraint(
                name="submission_open_is_unique",
                fields=["user"],
                condition=models.Q(state__in=OPEN_STATES),
            )
        ]
        indexes = [models.Index(name="submission_by_state", fields=["state", "created_at"])]

    def __str__(self) -> str:
        return self.legal_name


class AuditAction(models.TextChoices):
    SUBMITTED = "submitted"
    SENT_TO_REVIEW = "sent_to_review", "Sent to review"
    PHOTO_VIEWED = "photo_viewed", "Photo viewed"
    APPROVED = "approved"
    REJECTED = "rejected"


class AuditEvent(BaseModel):
    """Who did what to a submission. `actor` is null for the automated check."""

    submission = models.ForeignKey(Submission, models.CASCADE, related_name="audit_events")
    actor = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    action = models.CharField(max_length=16, choices=AuditAction.choices)
    detail = models.TextField(blank=True)

    class Meta:
        default_permissions = []
        ordering = ["created_at"]

    def __str__(self) -> str:
        return self.get_action_display()
