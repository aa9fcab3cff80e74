from zoneinfo import ZoneInfo

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models.functions import Lower

from dito.accounts.identifiers import MAX_HANDLE_LENGTH, normalize_email, suggest_handle
from dito.core.currencies import Currency
from dito.core.models import BaseModel, build_currency_field
from dito.core.serializers import MAX_NAME_LENGTH


class KycStatus(models.TextChoices):
    NONE = "none"
    PENDING = "pending"
    VERIFIED = "verified"
    REJECTED = "rejected"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str) -> "User":
        user = self.model(
            email=normalize_email(email),
            handle=suggest_handle("staff", has_suffix=True),
            is_staff=True,
            is_superuser=True,
        )
        user.set_password(password)
        user.save()
        return user


class User(BaseModel, AbstractBaseUser, PermissionsMixin):
    """An account holder, or a staff member when `is_staff`. Only staff have a password."""

    email = models.EmailField(unique=True)
    handle = models.CharField(max_length=MAX_HANDLE_LENGTH, unique=True)
    name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    legal_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    kyc_status = models.CharField(max_length=8, choices=KycStatus.choices, default=KycStatus.NONE)
    country = models.CharField(max_length=2, blank=True)
    display_currency = build_currency_field(default=Currency.USD)
    time_zone = models.CharField(max_length=64, default="UTC")
    locale = models.CharField(max_length=35, default="en-US")
    pix_ready = models.BooleanField(default=False)
    savings_eligible = models.BooleanField(default=True)
    muted_notification_categories = ArrayField(
        models.CharField(max_length=16), default=list, blank=True
    )
    is_active = models.BooleanField(default=True)
    is_staff = models.BooleanField(default=False)

    objects = UserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="user_identifiers_are_lower_case",
                condition=models.Q(email=Lower("email"), handle=Lower("handle")),
            )
        ]

    @property
    def is_verified(self) -> bool:
        """Whether the account is verified and open, as paying and being paid require."""
        return self.is_active and self.kyc_status == KycStatus.VERIFIED

    @property
    def display_name(self) -> str:
        return self.name or f"@{self.handle}"

    @property
    def verified_name(self) -> str:
        """The legal first name and last initial, which the user cannot edit."""
        first_name, *other_names = self.legal_name.split() or [""]
        return f"{first_name} {other_names[-1][0]}." if other_names else first_name

    @property
    def zone_info(self) -> ZoneInfo:
        return ZoneInfo(self.time_zone)


class SignInCode(BaseModel):
    email = models.EmailField(unique=True)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email


class DeviceSession(BaseModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="device_sessions")
    token_hash = models.CharField(max_length=64, unique=True)
    device_name = models.CharField(max_length=MAX_NAME_LENGTH)
    last_used_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.device_name
