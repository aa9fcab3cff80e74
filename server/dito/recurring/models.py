from datetime import date

from django.db import models

from dito.accounts.models import User
from dito.contacts.models import Contact
from dito.core.models import BaseModel, build_currency_field
from dito.core.serializers import MAX_NOTE_LENGTH
from dito.payments.models import Transaction
from dito.recurring.dates import Frequency, Recurrence


class ScheduleStatus(models.TextChoices):
    ACTIVE = "active"
    PAUSED = "paused"
    ENDED = "ended"


class RunStatus(models.TextChoices):
    COMPLETED = "completed"
    FAILED = "failed"
    MISSED = "missed"


class Schedule(BaseModel):
    """A recurring transfer. Its dates are in the user's time zone."""

    user = models.ForeignKey(User, models.PROTECT, related_name="schedules")
    contact = models.ForeignKey(Contact, models.PROTECT, related_name="+")
    amount_minor = models.BigIntegerField()
    currency = build_currency_field()
    note = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    frequency = models.CharField(max_length=8, choices=Frequency.choices)
    start_date = models.DateField()
    end_date = models.DateField(null=True)
    next_run = models.DateField(null=True)
    status = models.CharField(
        max_length=8, choices=ScheduleStatus.choices, default=ScheduleStatus.ACTIVE
    )
    last_run = models.ForeignKey(
        "Run", models.SET_NULL, null=True, related_name="+", db_index=False
    )
    needs_attention = models.BooleanField(
        default=False, help_text="The last run failed, and was neither retried nor dismissed."
    )
    # The runs of a deleted schedule stay, for reconciliation.
    is_deleted = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.CheckConstraint(
                name="schedule_amount_is_positive", condition=models.Q(amount_minor__gt=0)
            ),
            models.CheckConstraint(
                name="schedule_has_next_run_until_ended",
                condition=models.Q(status=ScheduleStatus.ENDED) ^ models.Q(next_run__isnull=False),
            ),
        ]
        indexes = [
            models.Index(
                name="schedule_active_by_next_run",
                fields=["next_run"],
                condition=models.Q(status=ScheduleStatus.ACTIVE),
            )
        ]

    def __str__(self) -> str:
        return f"{self.frequency} {self.amount_minor} {self.currency}"

    @property
    def recurrence(self) -> Recurrence:
        return Recurrence(self.frequency, self.start_date, self.end_date)

    def advance_past(self, day: date) -> None:
        """Set `next_run` to the first due date after `day`, or end the schedule. Does not save."""
        self.next_run = self.recurrence.find_date_after(day)
        if self.next_run is None:
            self.status = ScheduleStatus.ENDED


class Run(BaseModel):
    """The outcome of one due date. A missed run has no transaction."""

    schedule = models.ForeignKey(Schedule, models.PROTECT, related_name="runs", db_index=False)
    due_date = models.DateField()
    status = models.CharField(max_length=16, choices=RunStatus.choices)
    failure_code = models.CharField(max_length=64, blank=True)
    failure_reason = models.TextField(blank=True)
    transaction = models.ForeignKey(
        Transaction, models.PROTECT, null=True, related_name="+", db_index=False
    )
    due_at = models.DateTimeField(help_text="The instant of `due_date` at which the run was due.")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="run_is_unique", fields=["schedule", "due_date"])
        ]

    def __str__(self) -> str:
        return f"{self.due_date} ({self.status})"
