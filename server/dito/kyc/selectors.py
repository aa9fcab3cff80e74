from typing import NamedTuple

from dito.accounts.models import User
from dito.kyc.models import Submission


class Verification(NamedTuple):
    status: str
    submission: Submission | None


def get_verification(*, user: User) -> Verification:
    """Return the user's status and latest submission, read in one query so that they agree."""
    submissions = Submission.objects.filter(user=user).select_related("user")
    submission = submissions.order_by("-created_at").first()
    return Verification((submission.user if submission else user).kyc_status, submission)
