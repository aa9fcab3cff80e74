from django.db import models
from django.utils import timezone

from dito.accounts.models import User
from dito.contacts.models import Contact
from dito.core.models import BaseModel, build_currency_field
from dito.core.serializers import MAX_NAME_LENGTH, MAX_NOTE_LENGTH
from dito.payments.models import Transaction

MAX_MEMBER_COUNT = 100
MAX_WEIGHT = 1000
DEFAULT_DESCRIPTION = "Shared expense"


class Tab(BaseModel):
    """Its row lock guards its members, entries and settlement requests."""

    name = models.CharField(max_length=MAX_NAME_LENGTH)
    has_generated_name = models.BooleanField(default=False)
    currency = build_currency_field()
    created_by = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    member_count = models.PositiveSmallIntegerField(default=0)
    spent_minor = models.PositiveBigIntegerField(default=0)
    last_activity_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return self.name


class Member(BaseModel):
    """A user's membership of a tab, or a guest's when `user` is null."""

    tab = models.ForeignKey(Tab, models.PROTECT, related_name="members", db_index=False)
    index = models.PositiveIntegerField(help_text="The joining order, from 0.")
    user = models.ForeignKey(User, models.PROTECT, null=True, related_name="+", db_index=False)
    guest_name = models.CharField(max_length=MAX_NAME_LENGTH, blank=True)
    guest_contact = models.ForeignKey(Contact, models.SET_NULL, null=True, related_name="+")
    net_minor = models.BigIntegerField(default=0, help_text="Positive when the member is owed.")
    has_entries = models.BooleanField(default=False)
    has_left = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(name="member_index_is_unique", fields=["tab", "index"]),
            models.UniqueConstraint(name="member_user_is_unique", fields=["user", "tab"]),
            models.CheckConstraint(
                name="former_member_net_is_zero",
                condition=models.Q(has_left=False) | models.Q(net_minor=0),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def name(self) -> str:
        return self.user.display_name if self.user else self.guest_name

    @property
    def is_guest(self) -> bool:
        return self.user_id is None

    @property
    def payable_user(self) -> User | None:
        return self.user if self.user and self.user.is_verified else None


class EntryKind(models.TextChoices):
    EXPENSE = "expense"
    PAYMENT = "payment", "Repayment through Dito"
    CASH = "cash", "Repayment outside Dito"


class SplitMode(models.TextChoices):
    EQUAL = "equal"
    EXACT = "exact"
    SHARES = "shares"


class TabEntry(BaseModel):
    """An amount that `payer` paid for the holders of its shares.

    A repayment has one share, held by `recipient`, so every kind changes nets by the same rule.
    """

    tab = models.ForeignKey(Tab, models.PROTECT, related_name="entries", db_index=False)
    kind = models.CharField(max_length=8, choices=EntryKind.choices)
    payer = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    recipient = models.ForeignKey(
        Member, models.PROTECT, null=True, related_name="+", db_index=False
    )
    description = models.CharField(max_length=MAX_NOTE_LENGTH, blank=True)
    amount_minor = models.BigIntegerField()
    currency = build_currency_field()
    tab_amount_minor = models.BigIntegerField(help_text="The amount in the tab's currency.")
    rate = models.DecimalField(max_digits=20, decimal_places=10, null=True)
    split_mode = models.CharField(max_length=8, choices=SplitMode.choices, default=SplitMode.EXACT)
    disputed_minor = models.PositiveBigIntegerField(default=0)
    transaction = models.OneToOneField(Transaction, models.PROTECT, null=True, related_name="+")
    version = models.PositiveIntegerField(default=1)
    is_deleted = models.BooleanField(default=False)

    class Meta:
        verbose_name_plural = "tab entries"
        constraints = [
            models.CheckConstraint(
                name="tab_entry_amount_is_positive",
                condition=models.Q(amount_minor__gt=0, tab_amount_minor__gt=0),
            )
        ]
        indexes = [models.Index(name="tab_entry_by_tab", fields=["tab", "-created_at", "-id"])]

    def __str__(self) -> str:
        return f"{self.kind} {self.amount_minor} {self.currency}"


class Share(models.Model):
    """A member's part of an entry, in the tab's currency. The payer bears a disputed share."""

    entry = models.ForeignKey(TabEntry, models.PROTECT, related_name="shares", db_index=False)
    member = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    weight = models.PositiveBigIntegerField(
        help_text="1, the number of shares, or the exact amount in the entry's currency."
    )
    amount_minor = models.PositiveBigIntegerField()
    is_disputed = models.BooleanField(default=False)

    class Meta:
        constraints = [models.UniqueConstraint(name="share_is_unique", fields=["entry", "member"])]

    def __str__(self) -> str:
        return str(self.amount_minor)


class EventKind(models.TextChoices):
    TAB_CREATED = "tab_created"
    TAB_RENAMED = "tab_renamed"
    MEMBER_ADDED = "member_added"
    MEMBER_JOINED = "member_joined"
    MEMBER_LEFT = "member_left"
    MEMBER_REMOVED = "member_removed"
    ENTRY_ADDED = "entry_added"
    ENTRY_EDITED = "entry_edited"
    ENTRY_DELETED = "entry_deleted"
    ENTRY_RESTORED = "entry_restored"
    SHARE_DISPUTED = "share_disputed"
    DISPUTE_WITHDRAWN = "dispute_withdrawn"


class TabEvent(BaseModel):
    """Who changed what. `before` and `after` are snapshots of `entry`."""

    tab = models.ForeignKey(Tab, models.PROTECT, related_name="events", db_index=False)
    kind = models.CharField(max_length=24, choices=EventKind.choices)
    actor = models.ForeignKey(Member, models.PROTECT, related_name="+", db_index=False)
    member = models.ForeignKey(Member, models.PROTECT, null=True, related_name="+", db_index=False)
    entry = models.ForeignKey(TabEntry, models.PROTECT, null=True, related_name="+")
    text = models.CharField(
        max_length=MAX_NOTE_LENGTH, blank=True, help_text="A new name, or a dispute's reason."
    )
    before = models.JSONField(null=True)
    after = models.JSONField(null=True)
    share_changes = models.JSONField(
        default=list, help_text="[{member_id, before_minor, after_minor}]"
    )

    class Meta:
        indexes = [models.Index(name="tab_event_by_tab", fields=["tab", "-created_at", "-id"])]

    def __str__(self) -> str:
        return self.kind
