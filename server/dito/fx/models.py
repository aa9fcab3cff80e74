from decimal import Decimal

from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.core.expiry import get_remaining_seconds
from dito.core.models import BaseModel, build_currency_field


class ExchangeRate(BaseModel):
    """A currency's rate and fee from `effective_at` on. Older rows are the history."""

    currency = build_currency_field()
    units_per_usd = models.DecimalField(
        "units per USD",
        max_digits=10,
        decimal_places=6,
        validators=[MinValueValidator(Decimal("0.01"))],
    )
    fee_bps = models.PositiveSmallIntegerField(
        "fee in basis points", validators=[MaxValueValidator(1000)]
    )
    effective_at = models.DateTimeField(default=timezone.now)
    created_by = models.ForeignKey(
        User, models.PROTECT, null=True, editable=False, related_name="+"
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="rate_is_positive", condition=models.Q(units_per_usd__gt=0)
            ),
            models.CheckConstraint(
                name="rate_is_not_for_usd",
                condition=~models.Q(currency=Currency.USD),
                violation_error_message="USD is the base currency; its rate is always 1.",
            ),
            models.UniqueConstraint(name="rate_is_unique", fields=["currency", "effective_at"]),
        ]

    def __str__(self) -> str:
        return f"1 USD = {self.units_per_usd} {self.currency}"


class Quote(BaseModel):
    """A single-use price. The fee is in `from_currency`, on top of `from_amount_minor`."""

    user = models.ForeignKey(User, models.CASCADE, related_name="quotes")
    from_currency = build_currency_field()
    to_currency = build_currency_field()
    from_amount_minor = models.BigIntegerField()
    to_amount_minor = models.BigIntegerField()
    fee_minor = models.BigIntegerField()
    fixed_side = models.CharField(max_length=8)
    rate = models.DecimalField(max_digits=20, decimal_places=10)
    expires_at = models.DateTimeField()
    is_used = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(
                name="quote_unused_by_expiry",
                fields=["expires_at"],
                condition=models.Q(is_used=False),
            )
        ]

    def __str__(self) -> str:
        return f"{self.from_currency} to {self.to_currency} at {self.rate}"

    @property
    def total_minor(self) -> int:
        return self.from_amount_minor + self.fee_minor

    @property
    def expires_in_seconds(self) -> int:
        return get_remaining_seconds(self.expires_at)
