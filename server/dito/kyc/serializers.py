from datetime import date
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from dito.accounts.models import KycStatus
from dito.core.serializers import ActionSerializer, ApiSerializer, NameField
from dito.kyc.countries import COUNTRY_NAMES
from dito.kyc.models import SubmissionState
from dito.kyc.photos import MAX_PHOTO_BYTES, InvalidPhotoError, OversizedPhotoError, sanitize_photo

EARLIEST_DATE_OF_BIRTH = date(1900, 1, 1)


class PhotoField(serializers.FileField):
    """Validates to the bytes of a JPEG with no metadata."""

    default_error_messages = {
        "not_a_photo": "That file isn’t a photo we can read. Use a JPEG, PNG or WebP.",
        "too_large": "That photo is too large. The limit is 5 MB and 25 megapixels.",
    }

    def to_internal_value(self, data: Any) -> Any:
        upload = super().to_internal_value(data)
        if upload.size > MAX_PHOTO_BYTES:
            self.fail("too_large")
        try:
            return sanitize_photo(upload)
        except OversizedPhotoError:
            self.fail("too_large")
        except InvalidPhotoError:
            self.fail("not_a_photo")


def validate_legal_name(legal_name: str) -> None:
    if not legal_name.isprintable() or not any(map(str.isalpha, legal_name)):
        raise serializers.ValidationError("Enter your name as it appears on your ID.")


def validate_date_of_birth(date_of_birth: date) -> None:
    if not EARLIEST_DATE_OF_BIRTH <= date_of_birth < timezone.now().date():
        raise serializers.ValidationError("Enter your real date of birth.")


def validate_country(country: str) -> None:
    if country not in COUNTRY_NAMES:
        raise serializers.ValidationError("Choose a country from the list.")


class SubmitIdentitySerializer(ActionSerializer):
    legal_name = NameField(validators=[validate_legal_name])
    date_of_birth = serializers.DateField(validators=[validate_date_of_birth])
    country = serializers.CharField(validators=[validate_country], help_text="ISO 3166-1 alpha-2")
    id_photo = PhotoField()
    selfie = PhotoField()


class SubmissionSerializer(ApiSerializer):
    legal_name = serializers.CharField()
    date_of_birth = serializers.DateField()
    country = serializers.CharField()
    state = serializers.ChoiceField(SubmissionState.choices)
    rejection_reason = serializers.CharField()
    created_at = serializers.DateTimeField()


class VerificationSerializer(ApiSerializer):
    status = serializers.ChoiceField(KycStatus.choices)
    submission = SubmissionSerializer(allow_null=True)


class CountrySerializer(ApiSerializer):
    code = serializers.CharField()
    name = serializers.CharField()
