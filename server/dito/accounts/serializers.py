from typing import Any
from zoneinfo import available_timezones

from babel import Locale, UnknownLocaleError
from rest_framework import serializers

from dito.accounts.identifiers import (
    HANDLE_PATTERN,
    MAX_HANDLE_LENGTH,
    normalize_email,
    normalize_handle,
)
from dito.accounts.models import DeviceSession, KycStatus
from dito.core.serializers import ApiSerializer, CurrencyField, NameField

TIME_ZONES = available_timezones()


class EmailField(serializers.EmailField):
    default_error_messages = {"invalid": "Enter a valid email address."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=254, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        email = normalize_email(super().to_internal_value(data))
        try:
            # Django's validator accepts domains that its mailer cannot encode.
            email.rpartition("@")[2].encode("idna")
        except UnicodeError:
            self.fail("invalid")
        return email


class HandleField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        handle = normalize_handle(super().to_internal_value(data))
        if not HANDLE_PATTERN.fullmatch(handle):
            raise serializers.ValidationError(
                f"A handle has 3 to {MAX_HANDLE_LENGTH} letters, digits or underscores, "
                "and starts with a letter."
            )
        return handle


def validate_time_zone(time_zone: str) -> None:
    if time_zone not in TIME_ZONES:
        raise serializers.ValidationError("That time zone isn’t recognised.")


def validate_locale(locale: str) -> None:
    try:
        Locale.parse(locale, sep="-")
    except (ValueError, UnknownLocaleError) as error:
        raise serializers.ValidationError("That language isn’t recognised.") from error


class UserSerializer(ApiSerializer):
    id = serializers.UUIDField()
    email = serializers.EmailField()
    handle = serializers.CharField()
    name = serializers.CharField()
    legal_name = serializers.CharField()
    kyc_status = serializers.ChoiceField(KycStatus.choices)
    country = serializers.CharField()
    display_currency = CurrencyField()
    time_zone = serializers.CharField()
    locale = serializers.CharField()
    pix_ready = serializers.BooleanField()
    created_at = serializers.DateTimeField()


class UpdateMeSerializer(ApiSerializer):
    name = NameField(required=False)
    handle = HandleField(required=False)
    display_currency = CurrencyField(required=False)
    time_zone = serializers.CharField(required=False, validators=[validate_time_zone])
    locale = serializers.CharField(required=False, max_length=35, validators=[validate_locale])


class SendCodeSerializer(ApiSerializer):
    email = EmailField()


class VerifyCodeSerializer(ApiSerializer):
    email = EmailField()
    code = serializers.CharField(max_length=12)
    device_name = NameField(default="A new device")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "code": "".join(attrs["code"].split())}


class SignInSerializer(ApiSerializer):
    token = serializers.CharField()
    user = UserSerializer()


class DeviceSessionSerializer(ApiSerializer):
    id = serializers.UUIDField()
    device_name = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField()
    is_current = serializers.SerializerMethodField()

    def get_is_current(self, session: DeviceSession) -> bool:
        return bool(session == self.context["current_session"])
