from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Protocol

from django.conf import settings

from dito.core.providers import load_provider


@dataclass(frozen=True)
class Applicant:
    # The submission's id. A retry sends the same reference.
    reference: str
    legal_name: str = field(repr=False)
    date_of_birth: date = field(repr=False)
    country: str
    id_photo_jpeg: bytes = field(repr=False)
    selfie_jpeg: bytes = field(repr=False)


class Outcome(StrEnum):
    VERIFIED = "verified"
    REJECTED = "rejected"
    MANUAL_REVIEW = "manual_review"


@dataclass(frozen=True)
class Verdict:
    outcome: Outcome
    # The user reads the reason for a rejection; the reviewer reads the one for a manual review.
    reason: str = ""


class IdentityVerifier(Protocol):
    def verify_identity(self, applicant: Applicant) -> Verdict: ...


def get_identity_verifier() -> IdentityVerifier:
    verifier: IdentityVerifier = load_provider(settings.IDENTITY_VERIFIER)
    return verifier
