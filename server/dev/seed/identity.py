from datetime import date
from uuid import uuid4

from dev.factories import create_sample_card, create_sample_user
from dev.identity import draw_sample_id, draw_sample_selfie
from dev.seed.people import People
from dito.accounts.models import KycStatus
from dito.kyc.decisions import apply_automated_verdict
from dito.kyc.services import submit_identity
from dito.kyc.verifier import Outcome, Verdict


def seed_cards(people: People) -> None:
    create_sample_card(user=people.user)


def seed_review_queue() -> None:
    legal_name = "Priya Raman"
    submission = submit_identity(
        user=create_sample_user(
            email="priya@example.com", handle="priya", kyc_status=KycStatus.NONE
        ),
        idempotency_key=uuid4(),
        legal_name=legal_name,
        date_of_birth=date(1992, 3, 14),
        country="PT",
        id_photo=draw_sample_id(name=legal_name),
        selfie=draw_sample_selfie(),
    )
    verdict = Verdict(Outcome.MANUAL_REVIEW, "The selfie is a weak match for the ID.")
    apply_automated_verdict(submission_id=submission.id, verdict=verdict)
