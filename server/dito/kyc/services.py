from datetime import date
from http import HTTPStatus
from uuid import UUID

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from dito.accounts.models import KycStatus, User
from dito.accounts.selectors import lock_user
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent
from dito.core.jobs import enqueue_after_commit
from dito.kyc.models import AuditAction, Submission, get_photo_directory
from dito.kyc.tasks import run_automated_check
from dito.notifications.events import publish_change


@make_idempotent(Submission)
def submit_identity(
    *,
    user: User,
    idempotency_key: UUID,
    legal_name: str,
    date_of_birth: date,
    country: str,
    id_photo: bytes,
    selfie: bytes,
) -> Submission:
    """Store a submission and queue its check. The photos are the output of `sanitize_photo`."""
    lock_user(user)
    _check_can_submit(user)
    user.kyc_status = KycStatus.PENDING
    user.save(update_fields=["kyc_status"])
    submission = Submission.objects.create(
        user=user,
        legal_name=legal_name,
        date_of_birth=date_of_birth,
        country=country,
        id_photo=ContentFile(id_photo, name="id_photo.jpg"),
        selfie=ContentFile(selfie, name="selfie.jpg"),
    )
    submission.audit_events.create(actor=user, action=AuditAction.SUBMITTED)
    publish_change(user.id)
    enqueue_after_commit(run_automated_check, str(submission.id))
    return submission


def erase_submissions(*, user: User) -> None:
    """Delete the submissions and every photo, including those of a rolled-back submission."""
    user.kyc_submissions.all().delete()
    directory = get_photo_directory(user.id)
    if default_storage.exists(directory):
        _, file_names = default_storage.listdir(directory)
        for file_name in file_names:
            default_storage.delete(f"{directory}/{file_name}")


def _check_can_submit(user: User) -> None:
    if not user.is_active:
        raise RefusalError("account_closed", "This account is closed.", status=HTTPStatus.CONFLICT)
    if user.kyc_status == KycStatus.VERIFIED:
        raise RefusalError(
            "kyc_already_verified", "You’re already verified.", status=HTTPStatus.CONFLICT
        )
    if user.kyc_status == KycStatus.PENDING:
        raise RefusalError(
            "kyc_pending", "We’re still checking your details.", status=HTTPStatus.CONFLICT
        )
