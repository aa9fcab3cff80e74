from datetime import date

from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.core.models import BaseModel
from dito.payments.models import Transaction


class CardBrand(models.TextChoices):
    VISA = "visa", "Visa"
    MASTERCARD = "mastercard", "Mastercard"
    AMEX = "amex", "Amex"
    OTHER = "other", "Card"


def has_expired(*, expiry_month: int, expiry_year: int) -> bool:
    """A card is valid through the last day of its expiry month."""
    return date(expiry_year, expiry_month, 1) < timezone.now().date().replace(day=1)


class Card(BaseModel):
    """A card that the gateway has tokenized. Its number and security code are never stored."""

    user = models.ForeignKey(User, models.PROTECT, related_name="cards")
    brand = models.CharField(max_length=16, choices=CardBrand.choices)
    last_four = models.CharField(max_length=4)
    expiry_month = models.PositiveSmallIntegerField()
    expiry_year = models.PositiveSmallIntegerField()
    token = models.TextField(blank=True)
    # Past payments keep referring to a removed card, whose token is erased.
    is_removed = models.BooleanField(default=False)

    def __str__(self) -> str:
        return self.label

    @property
    def label(self) -> str:
        return f"{self.get_brand_display()} •••• {self.last_four}"

    @property
    def is_expired(self) -> bool:
        return has_expired(expiry_month=self.expiry_month, expiry_year=self.expiry_year)


class CardPayment(models.Model):
    """The card of a deposit or withdrawal."""

    transaction = models.OneToOneField(
        Transaction, models.PROTECT, primary_key=True, related_name="+"
    )
    card = models.ForeignKey(Card, models.CASCADE, related_name="payments")

    def __str__(self) -> str:
        return str(self.transaction_id)
