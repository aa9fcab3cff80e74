"""The automated check: Dito's own rules first, then the provider."""

import logging
from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from django.conf import settings
from django.db.models.fields.files import FieldFile
from django.utils import timezone

from dito.kyc.models import Submission
from dito.kyc.photos import find_photo_defect
from dito.kyc.verifier import Applicant, Outcome, Verdict, get_identity_verifier

logger = logging.getLogger(__name__)

MIN_AGE_YEARS = 18
PROVIDER_RETRY_PERIOD = timedelta(minutes=15)


def check_submission(submission: Submission) -> Verdict | None:
    """Return the verdict, or None if the provider failed and should be tried again."""
    applicant = Applicant(
        reference=str(submission.id),
        legal_name=submission.legal_name,
        date_of_birth=submission.date_of_birth,
        country=submission.country,
        id_photo_jpeg=_read_file(submission.id_photo),
        selfie_jpeg=_read_file(submission.selfie),
    )
    submission_date = submission.created_at.astimezone(submission.user.zone_info).date()
    if reason := _find_rejection_reason(applicant, submission_date):
        return Verdict(Outcome.REJECTED, reason)
    if not settings.IDENTITY_VERIFIER:
        return Verdict(Outcome.MANUAL_REVIEW, "No identity provider is configured.")
    try:
        return get_identity_verifier().verify_identity(applicant)
    except Exception:
        logger.exception("identity provider failed: submission_id=%s", submission.id)
    if timezone.now() - submission.created_at > PROVIDER_RETRY_PERIOD:
        return Verdict(Outcome.MANUAL_REVIEW, "The identity provider did not answer.")
    return None


def _find_rejection_reason(applicant: Applicant, submission_date: date) -> str | None:
    if relativedelta(submission_date, applicant.date_of_birth).years < MIN_AGE_YEARS:
        return f"You must be {MIN_AGE_YEARS} or older to use Dito."
    if defect := find_photo_defect(applicant.id_photo_jpeg):
        return f"The photo of your ID is {defect}. Take it again in good light."
    if defect := find_photo_defect(applicant.selfie_jpeg):
        return f"Your selfie is {defect}. Take it again in good light."
    return None


def _read_file(stored_file: FieldFile) -> bytes:
    with stored_file.open("rb"):
        return bytes(stored_file.read())
