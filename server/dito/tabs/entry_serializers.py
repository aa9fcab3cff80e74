from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from dito.core.money import MAX_AMOUNT_MINOR
from dito.core.pagination import PageQuerySerializer, build_page_serializer
from dito.core.serializers import (
    MAX_NOTE_LENGTH,
    ActionSerializer,
    AmountField,
    ApiSerializer,
    CurrencyField,
    NoteField,
    RateField,
)
from dito.payments.serializers import PreviewSerializer
from dito.tabs.models import (
    DEFAULT_DESCRIPTION,
    MAX_MEMBER_COUNT,
    MAX_WEIGHT,
    EntryKind,
    EventKind,
    SplitMode,
    TabEntry,
)
from dito.tabs.selectors import list_shares
from dito.tabs.serializers import ContactIdsField, validate_unique_members
from dito.tabs.splits import ShareInput, SplitInput


class EntrySnapshotSerializer(ApiSerializer):
    kind = serializers.ChoiceField(EntryKind.choices)
    description = serializers.CharField()
    amount_minor = serializers.IntegerField()
    currency = CurrencyField()
    split_mode = serializers.ChoiceField(SplitMode.choices)
    payer_id = serializers.UUIDField()
    recipient_id = serializers.UUIDField(allow_null=True)


class TabEntrySummarySerializer(EntrySnapshotSerializer):
    id = serializers.UUIDField()
    net_minor = serializers.IntegerField(help_text="The effect on the user's net.")
    disputed_minor = serializers.IntegerField()
    created_at = serializers.DateTimeField()


TabEntrySummaryPageSerializer = build_page_serializer(TabEntrySummarySerializer)


class ShareSerializer(ApiSerializer):
    member_id = serializers.UUIDField()
    weight = serializers.IntegerField(
        help_text="1, the number of shares, or the exact amount in the expense's currency."
    )
    amount_minor = serializers.IntegerField(help_text="In the tab's currency.")
    is_disputed = serializers.BooleanField()


class TabEntrySerializer(TabEntrySummarySerializer):
    """An expense or a repayment, as the actor of `context["state"]` sees it."""

    tab_id = serializers.UUIDField()
    tab_amount_minor = serializers.IntegerField()
    rate = RateField(allow_null=True)
    shares = serializers.SerializerMethodField()
    version = serializers.IntegerField()
    is_deleted = serializers.BooleanField()
    can_delete = serializers.SerializerMethodField()

    @extend_schema_field(ShareSerializer(many=True))
    def get_shares(self, entry: TabEntry) -> Any:
        return ShareSerializer(list_shares(entry), many=True).data

    def get_can_delete(self, entry: TabEntry) -> bool:
        return not entry.is_deleted and self.context["state"].can_delete(entry)


class ShareChangeSerializer(ApiSerializer):
    member_id = serializers.UUIDField()
    before_minor = serializers.IntegerField()
    after_minor = serializers.IntegerField()


class TabEventSerializer(ApiSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(EventKind.choices)
    actor_id = serializers.UUIDField()
    member_id = serializers.UUIDField(allow_null=True)
    entry_id = serializers.UUIDField(allow_null=True)
    text = serializers.CharField()
    before = EntrySnapshotSerializer(allow_null=True)
    after = EntrySnapshotSerializer(allow_null=True)
    share_changes = ShareChangeSerializer(many=True)
    created_at = serializers.DateTimeField()


TabEventPageSerializer = build_page_serializer(TabEventSerializer)


class TabEventQuerySerializer(PageQuerySerializer):
    entry_id = serializers.UUIDField(required=False)


class ShareInputSerializer(ApiSerializer):
    member_id = serializers.UUIDField()
    weight = serializers.IntegerField(min_value=0, max_value=MAX_WEIGHT, required=False)
    amount_minor = serializers.IntegerField(min_value=0, max_value=MAX_AMOUNT_MINOR, required=False)

    def validate(self, attrs: dict[str, Any]) -> ShareInput:
        return ShareInput(**attrs)


class SplitInputSerializer(ApiSerializer):
    """Validates its own fields into one `split_input` value."""

    amount_minor = AmountField()
    currency = CurrencyField()
    split_mode = serializers.ChoiceField(SplitMode.choices)
    shares = serializers.ListField(
        child=ShareInputSerializer(),
        max_length=MAX_MEMBER_COUNT,
        validators=[validate_unique_members],
        allow_null=True,
        required=False,
        help_text="Without it, every current member takes part.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        split_input = SplitInput(
            amount_minor=attrs.pop("amount_minor"),
            currency=attrs.pop("currency"),
            split_mode=attrs.pop("split_mode"),
            shares=attrs.pop("shares", None),
        )
        return {**attrs, "split_input": split_input}


class PreviewExpenseSerializer(SplitInputSerializer):
    expense_id = serializers.UUIDField(required=False, help_text="The expense being edited.")


class ExpenseInputSerializer(ActionSerializer, SplitInputSerializer):
    payer_id = serializers.UUIDField()
    description = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class CreateExpenseSerializer(ExpenseInputSerializer):
    expected_tab_amount_minor = AmountField(required=False)
    proposal_id = serializers.UUIDField(allow_null=True, default=None)


class UpdateExpenseSerializer(ExpenseInputSerializer):
    version = serializers.IntegerField(min_value=1)


class DisputeShareSerializer(ActionSerializer):
    reason = NoteField()


class PreviewContactSplitSerializer(ApiSerializer):
    contact_ids = ContactIdsField(allow_empty=False)
    amount_minor = AmountField()
    currency = CurrencyField()


class CreateContactSplitSerializer(ActionSerializer, PreviewContactSplitSerializer):
    description = serializers.CharField(max_length=MAX_NOTE_LENGTH, default=DEFAULT_DESCRIPTION)
    proposal_id = serializers.UUIDField(allow_null=True, default=None)


class SharePreviewSerializer(ApiSerializer):
    member_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField()
    is_self = serializers.BooleanField()
    amount_minor = serializers.IntegerField()


class SplitPreviewSerializer(PreviewSerializer):
    """Shares are in `tabCurrency`; `unassignedMinor` is in `currency`."""

    tab_currency = CurrencyField()
    tab_amount_minor = serializers.IntegerField()
    tab_rate = RateField(allow_null=True)
    unassigned_minor = serializers.IntegerField()
    shares = SharePreviewSerializer(many=True)
