from datetime import date, timedelta

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, RegexValidator
from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.core.models import BaseModel
from dito.savings.interest import format_rate

SAVINGS_CURRENCY = Currency.USD
MAX_RATE_BPS = 2000
# Raise it with any change to terms.html: the next deposit then needs a new acceptance.
TERMS_VERSION = 1


def get_tomorrow() -> date:
    return timezone.now().date() + timedelta(days=1)


def validate_future_date(value: date) -> None:
    if value < get_tomorrow():
        raise ValidationError("A new rate starts tomorrow (UTC) at the earliest.")


class SavingsRate(BaseModel):
    """The yearly rate from `effective_date` on. Of two rows for one date, the newer applies."""

    rate_bps = models.PositiveSmallIntegerField(
        "rate in basis points",
        validators=[MaxValueValidator(MAX_RATE_BPS)],
        help_text="500 is 5.00% a year. Savers are notified when you save.",
    )
    effective_date = models.DateField(default=get_tomorrow, validators=[validate_future_date])
    created_by = models.ForeignKey(
        User, models.PROTECT, null=True, editable=False, related_name="+"
    )

    def __str__(self) -> str:
        return f"{format_rate(self.rate_bps)} from {self.effective_date}"


class ExcludedCountry(models.Model):
    """Residents cannot deposit. They keep earning interest and can withdraw."""

    code = models.CharField(
        max_length=2,
        unique=True,
        validators=[RegexValidator(r"^[A-Z]{2}$", "Enter an ISO 3166 code, such as BR.")],
    )

    class Meta:
        verbose_name_plural = "excluded countries"

    def __str__(self) -> str:
        return self.code


class SavingsAccount(models.Model):
    """A user's acceptance of the terms, and their interest. The balance is in the ledger.

    Every posting to a savings balance is made under this row's lock.
    """

    user = models.OneToOneField(User, models.PROTECT, primary_key=True, related_name="+")
    terms_version = models.PositiveSmallIntegerField()
    terms_accepted_at = models.DateTimeField()
    accrued_through = models.DateField(help_text="The last UTC day that has accrued.")
    accrued_units = models.PositiveBigIntegerField(
        default=0, help_text="Interest not yet credited, in 1/3,650,000 of a cent."
    )
    earned_minor = models.PositiveBigIntegerField(
        default=0, help_text="All interest credited so far."
    )
    rates_announced_through = models.DateTimeField(
        default=timezone.now, help_text="Rates created after this are still to be announced."
    )

    def __str__(self) -> str:
        return f"Savings of {self.user_id}"
