from datetime import timedelta

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models.functions import Concat
from django.utils import timezone

from dito.accounts.models import User
from dito.core.models import BaseModel, build_currency_field
from dito.core.serializers import MAX_NOTE_LENGTH
from dito.payments.activity_search import build_search_text

REMINDER_INTERVAL = timedelta(days=1)


class TransactionType(models.TextChoices):
    DEPOSIT = "deposit"
    SEND = "send"
    RECEIVE = "receive"
    EXCHANGE = "exchange"
    PIX = "pix"
    SAVINGS_IN = "savings_in"
    SAVINGS_OUT = "savings_out"
    INTEREST = "interest"
    WITHDRAWAL = "withdrawal"
    REFUND = "refund"


# Moving money into savings leaves the wallet, so it is not one of these.
INCOMING_TYPES = frozenset(
    {
        TransactionType.DEPOSIT,
        TransactionType.RECEIVE,
        TransactionType.SAVINGS_OUT,
        TransactionType.INTEREST,
        TransactionType.REFUND,
    }
)


class TransactionStatus(models.TextChoices):
    PENDING = "pending"
    COMPLETED = "completed"
    FAILED = "failed"
    CANCELLED = "cancelled"


class ReferenceType(models.TextChoices):
    REQUEST = "request"
    TAB = "tab"
    RECURRING = "recurring"
    TRANSACTION = "transaction"


class Transaction(BaseModel):
    """What one user sees of a movement of money.

    `amount_minor` is positive, in the currency of the user's own balance, and excludes
    `fee_minor`. The counter amount is the other side of a conversion.
    """

    user = models.ForeignKey(User, models.PROTECT, related_name="transactions", db_index=False)
    type = models.CharField(max_length=16, choices=TransactionType.choices)
    status = models.CharField(max_length=16, choices=TransactionStatus.choices)
    title = models.TextField()
    amount_minor = models.BigIntegerField()
    currency = build_currency_field()
    fee_minor = models.BigIntegerField(default=0)
    counter_amount_minor = models.BigIntegerField(null=True)
    counter_currency = build_currency_field(null=True)
    rate = models.DecimalField(max_digits=20, decimal_places=10, null=True)
    counterparty = models.ForeignKey(
        User, models.PROTECT, null=True, related_name="+", db_index=False
    )
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    failure_reason = models.TextField(blank=True)
    reference_type = models.CharField(max_length=16, choices=ReferenceType.choices, blank=True)
    reference_id = models.UUIDField(null=True)
    idempotency_key = models.UUIDField(null=True)
    entry_id = models.UUIDField(null=True)
    limit_usd_minor = models.BigIntegerField(
        default=0, help_text="What this counts toward the daily limit of its UTC day."
    )
    search_text = models.GeneratedField(
        expression=build_search_text(
            Concat("title", models.Value(" "), "note", output_field=models.TextField())
        ),
        output_field=models.TextField(),
        db_persist=True,
    )

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="transaction_amount_is_positive",
                condition=models.Q(amount_minor__gt=0, fee_minor__gte=0),
            )
        ]
        indexes = [
            models.Index(name="transaction_by_user", fields=["user", "-created_at", "-id"]),
            models.Index(name="transaction_by_type", fields=["user", "type", "-created_at"]),
            models.Index(name="transaction_by_currency", fields=["user", "currency"]),
            models.Index(name="transaction_by_counterparty", fields=["user", "counterparty"]),
            models.Index(
                name="transaction_not_completed",
                fields=["status", "user"],
                condition=~models.Q(status=TransactionStatus.COMPLETED),
            ),
            # One index for each thing that a search word can match.
            GinIndex(
                models.F("user"),
                OpClass("search_text", "gin_trgm_ops"),
                name="transaction_by_text",
                gin_pending_list_limit=256,
            ),
            models.Index(name="transaction_by_amount", fields=["user", "amount_minor"]),
            models.Index(
                models.F("user"),
                models.F("amount_minor") + models.F("fee_minor"),
                name="transaction_by_total",
                condition=models.Q(fee_minor__gt=0),
            ),
            models.Index(
                name="transaction_by_counter_amount",
                fields=["user", "counter_amount_minor"],
                condition=models.Q(counter_amount_minor__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.type} {self.amount_minor} {self.currency}"

    @property
    def total_minor(self) -> int:
        return self.amount_minor + self.fee_minor

    @property
    def signed_total_minor(self) -> int:
        return self.amount_minor if self.type in INCOMING_TYPES else -self.total_minor


class DailyUsage(models.Model):
    user = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    date = models.DateField()
    usd_minor = models.PositiveBigIntegerField(default=0)

    class Meta:
        constraints = [models.UniqueConstraint(name="usage_is_unique", fields=["user", "date"])]

    def __str__(self) -> str:
        return f"{self.date} {self.usd_minor}"


class RequestStatus(models.TextChoices):
    OPEN = "open"
    PAID = "paid"
    DECLINED = "declined"
    CANCELLED = "cancelled"


class MoneyRequest(BaseModel):
    requester = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    payer = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    # Each party's name as the other knew it when the request was made.
    requester_name = models.TextField()
    payer_name = models.TextField()
    amount_minor = models.BigIntegerField()
    currency = build_currency_field()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    status = models.CharField(
        max_length=16, choices=RequestStatus.choices, default=RequestStatus.OPEN
    )
    reference_type = models.CharField(max_length=16, choices=ReferenceType.choices, blank=True)
    reference_id = models.UUIDField(null=True, db_index=True)
    reminded_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="request_amount_is_positive", condition=models.Q(amount_minor__gt=0)
            )
        ]
        indexes = [
            models.Index(name="request_by_payer", fields=["payer", "-created_at"]),
            models.Index(name="request_by_requester", fields=["requester", "-created_at"]),
            models.Index(name="request_by_payer_status", fields=["payer", "status", "-created_at"]),
            models.Index(
                name="request_by_requester_status", fields=["requester", "status", "-created_at"]
            ),
        ]

    def __str__(self) -> str:
        return f"{self.amount_minor} {self.currency} ({self.status})"

    @property
    def can_remind(self) -> bool:
        return self.status == RequestStatus.OPEN and (
            self.reminded_at is None or timezone.now() - self.reminded_at >= REMINDER_INTERVAL
        )
