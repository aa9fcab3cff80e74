"""The only code that changes nets. Every function needs a state from `lock_tab_state`."""

from collections import Counter
from collections.abc import Iterable
from uuid import UUID

from dito.core.errors import RefusalError
from dito.payments.models import MoneyRequest, RequestStatus
from dito.payments.request_services import close_money_request
from dito.tabs.calculations import Transfer, apply_transfer, is_transfer_supported
from dito.tabs.models import Member, Share, TabEntry
from dito.tabs.plans import map_requests
from dito.tabs.selectors import list_open_requests
from dito.tabs.state import TabState


def calculate_net_effects(entry: TabEntry, shares: Iterable[Share]) -> Counter[UUID]:
    """Return what `entry` adds to the net of its payer and of each holder of a share."""
    effects: Counter[UUID] = Counter()
    for share in shares:
        owed_minor = 0 if entry.is_deleted or share.is_disputed else share.amount_minor
        effects[entry.payer_id] += owed_minor
        effects[share.member_id] -= owed_minor
    return effects


def replace_net_effects(state: TabState, *, before: Counter[UUID], after: Counter[UUID]) -> None:
    """Take `before` out of the nets, add `after`, and cancel the requests this invalidates."""
    members = [state.members[member_id] for member_id in {*before, *after}]
    for member in members:
        change_minor = after[member.id] - before[member.id]
        if change_minor and member.has_left:
            raise RefusalError(
                "member_has_left",
                f"This would change the balance of {state.get_name(member)}, who left the tab.",
            )
        member.net_minor += change_minor
        member.has_entries = True
    Member.objects.bulk_update(members, ["net_minor", "has_entries"])
    cancel_unsupported_requests(state)


def cancel_requests_between(state: TabState, *, debtor_id: UUID, creditor_id: UUID) -> None:
    for money_request, transfer in _lock_open_requests(state).items():
        if (transfer.debtor_id, transfer.creditor_id) == (debtor_id, creditor_id):
            close_money_request(money_request, RequestStatus.CANCELLED)


def cancel_unsupported_requests(state: TabState) -> None:
    """Keep the newest requests that can all be paid without taking a net past zero."""
    nets = state.nets
    for money_request, transfer in _lock_open_requests(state).items():
        if is_transfer_supported(nets, transfer):
            nets = apply_transfer(nets, transfer)
        else:
            close_money_request(money_request, RequestStatus.CANCELLED)


def _lock_open_requests(state: TabState) -> dict[MoneyRequest, Transfer]:
    money_requests = list_open_requests(state).select_for_update(no_key=True)
    return map_requests(state, money_requests.order_by("-created_at"))
