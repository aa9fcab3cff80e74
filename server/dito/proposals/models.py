from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.core.expiry import get_remaining_seconds
from dito.core.models import BaseModel, build_currency_field


class ProposalAction(models.TextChoices):
    SEND = "send"
    REQUEST = "request"
    SPLIT = "split"
    SETTLE = "settle"
    EXCHANGE = "exchange"
    RECURRING = "recurring"
    PIX = "pix"
    SAVINGS_IN = "savings_in"
    SAVINGS_OUT = "savings_out"


class ProposalState(models.TextChoices):
    PROPOSED = "proposed"
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


class Proposal(BaseModel):
    """An action that the assistant prepared. It binds action, amount, currency and recipients."""

    user = models.ForeignKey(User, models.CASCADE, related_name="proposals")
    action = models.CharField(max_length=16, choices=ProposalAction.choices)
    amount_minor = models.BigIntegerField()
    currency = build_currency_field()
    recipients = models.JSONField(default=list, help_text="[{contact_id, name}]")
    details = models.JSONField(default=dict, help_text="The action's other parameters.")
    source_currency = build_currency_field()
    fee_minor = models.BigIntegerField()
    total_minor = models.BigIntegerField()
    rate = models.DecimalField(max_digits=20, decimal_places=10, null=True)
    state = models.CharField(
        max_length=16, choices=ProposalState.choices, default=ProposalState.PROPOSED
    )
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.action} {self.amount_minor} {self.currency}"

    @property
    def expires_in_seconds(self) -> int:
        return get_remaining_seconds(self.expires_at)

    @property
    def current_state(self) -> str:
        if self.state == ProposalState.PROPOSED and self.expires_at <= timezone.now():
            return ProposalState.EXPIRED
        return self.state
