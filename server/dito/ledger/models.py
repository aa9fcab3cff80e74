from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.core.models import build_currency_field

NON_NEGATIVE_BALANCE_CONSTRAINT = "balance_is_not_negative"
EMPTY_CLOSED_BALANCE_CONSTRAINT = "closed_balance_is_empty"


class Account(models.TextChoices):
    WALLET = "wallet"
    SAVINGS = "savings"
    CARD_CLEARING = "card_clearing"
    PIX_CLEARING = "pix_clearing"
    FX = "fx"
    FEES = "fees"
    INTEREST = "interest"
    SUSPENSE = "suspense"


USER_ACCOUNTS = [Account.WALLET, Account.SAVINGS]


class Posting(models.Model):
    """One line of an entry. A positive amount increases the account.

    Triggers keep postings append-only, require each entry to sum to zero per currency, and apply
    the postings of user accounts to `Balance`.
    """

    entry_id = models.UUIDField(db_index=True)
    effective_date = models.DateField()
    account = models.CharField(max_length=16, choices=Account.choices)
    user = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    currency = build_currency_field()
    amount_minor = models.BigIntegerField()
    created_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.CheckConstraint(name="posting_is_not_zero", condition=~models.Q(amount_minor=0)),
            models.CheckConstraint(
                name="posting_has_user_for_user_account",
                condition=models.Q(account__in=USER_ACCOUNTS) ^ models.Q(user__isnull=True),
            ),
        ]
        indexes = [
            models.Index(
                name="posting_savings_by_date",
                fields=["user", "effective_date"],
                condition=models.Q(account=Account.SAVINGS),
            )
        ]

    def __str__(self) -> str:
        return f"{self.account} {self.amount_minor:+} {self.currency}"


class Balance(models.Model):
    """The cached sum of a user account's postings. System accounts have none to contend for."""

    user = models.ForeignKey(User, models.PROTECT, related_name="balances", db_index=False)
    account = models.CharField(max_length=16, choices=Account.choices)
    currency = build_currency_field()
    amount_minor = models.BigIntegerField(default=0)
    is_closed = models.BooleanField(default=False)
    updated_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="balance_is_unique", fields=["user", "account", "currency"]
            ),
            models.CheckConstraint(
                name=NON_NEGATIVE_BALANCE_CONSTRAINT, condition=models.Q(amount_minor__gte=0)
            ),
            models.CheckConstraint(
                name=EMPTY_CLOSED_BALANCE_CONSTRAINT,
                condition=models.Q(is_closed=False) | models.Q(amount_minor=0),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.account} {self.amount_minor} {self.currency}"
