from django.db import models

from dito.accounts.models import User
from dito.core.models import BaseModel
from dito.payments.models import Transaction
from dito.pix.keys import MAX_KEY_LENGTH, KeyType, mask_key


class PixRegistration(BaseModel):
    """When a user accepted the Pix terms, and which version."""

    user = models.OneToOneField(User, models.PROTECT, related_name="+")
    terms_version = models.PositiveSmallIntegerField()

    def __str__(self) -> str:
        return f"terms version {self.terms_version}"


class ParseKind(models.TextChoices):
    STATIC = "static"
    DYNAMIC = "dynamic"
    KEY = "key"


class PixParse(BaseModel):
    """A resolved code or key. A payment names one, so it pays exactly what Review showed."""

    user = models.ForeignKey(User, models.PROTECT, related_name="pix_parses")
    kind = models.CharField(max_length=8, choices=ParseKind.choices)
    qr_payload = models.TextField(blank=True)
    pix_key = models.CharField(max_length=MAX_KEY_LENGTH)
    key_type = models.CharField(max_length=8, choices=KeyType.choices)
    payee_name = models.TextField()
    institution_name = models.TextField()
    account_reference = models.TextField()
    brl_minor = models.BigIntegerField(null=True)
    is_amount_fixed = models.BooleanField(default=False)
    txid = models.TextField(blank=True)
    message = models.TextField(blank=True)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.kind} {self.masked_key}"

    @property
    def masked_key(self) -> str:
        """Empty once the payer's personal data is erased."""
        return mask_key(self.key_type, self.pix_key) if self.pix_key else ""


class PixPayment(models.Model):
    """The Pix side of a `Transaction`, which holds its status and its USD figures."""

    transaction = models.OneToOneField(
        Transaction, models.PROTECT, primary_key=True, related_name="pix_payment"
    )
    user = models.ForeignKey(User, models.PROTECT, related_name="pix_payments", db_index=False)
    parse = models.ForeignKey(PixParse, models.PROTECT, related_name="payments")
    brl_minor = models.BigIntegerField()
    end_to_end_id = models.CharField(max_length=32, blank=True)
    next_refund_poll_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField()

    class Meta:
        indexes = [
            models.Index(name="pix_payment_by_user", fields=["user", "-created_at"]),
            models.Index(
                name="pix_payment_by_refund_poll",
                fields=["next_refund_poll_at"],
                condition=models.Q(next_refund_poll_at__isnull=False),
            ),
        ]

    def __str__(self) -> str:
        return f"{self.brl_minor} BRL"


class PixRefund(BaseModel):
    """Money that the payee returned."""

    payment = models.ForeignKey(PixPayment, models.PROTECT, related_name="refunds", db_index=False)
    reference = models.TextField()
    brl_minor = models.BigIntegerField()
    usd_minor = models.BigIntegerField()
    transaction = models.OneToOneField(
        Transaction,
        models.PROTECT,
        null=True,
        related_name="+",
        help_text="Empty if the refund went to suspense or is worth less than one US cent.",
    )

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(name="pix_refund_is_unique", fields=["payment", "reference"])
        ]

    def __str__(self) -> str:
        return self.reference
