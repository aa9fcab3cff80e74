"""Erases a closed account's personal data. Amounts and dates stay, under the user's id."""

from uuid import UUID

from django.contrib.admin.models import LogEntry
from django.contrib.auth.hashers import make_password
from django.db.models import Func, QuerySet, TextField, Value
from django.db.models.functions import Cast

from dito.accounts.models import KycStatus, SignInCode, User
from dito.contacts.models import Contact
from dito.core.text import normalize_search_text
from dito.kyc.services import erase_submissions
from dito.notifications.events import publish_change
from dito.notifications.models import Notification
from dito.payments.models import MoneyRequest, Transaction
from dito.pix.services import erase_pix_data
from dito.recurring.models import Run, Schedule
from dito.tabs.models import Member, Tab

CLOSED_ACCOUNT_NAME = "Closed account"
UUID_PATTERN = "[0-9a-f-]{36}"


def erase_tab_notifications(user: User) -> None:
    """Call it while `user` is still a member of their tabs."""
    tabs = Tab.objects.filter(members__user=user)
    members = Member.objects.filter(tab__in=tabs, user__isnull=False)
    _delete_notifications(set(members.values_list("user_id", flat=True)), linking_to=tabs)


def erase_from_other_accounts(user: User) -> None:
    contacts = Contact.objects.filter(counterparty=user)
    sent_requests = MoneyRequest.objects.filter(requester=user)
    received_requests = MoneyRequest.objects.filter(payer=user)
    payments = user.transactions.filter(counterparty__isnull=False)
    other_user_ids = {
        *contacts.values_list("owner_id", flat=True),
        *sent_requests.values_list("payer_id", flat=True).distinct(),
        *received_requests.values_list("requester_id", flat=True).distinct(),
        *payments.values_list("counterparty_id", flat=True).distinct(),
    }
    # `counterparty` has no index, so the rows are found through their owners.
    transactions = Transaction.objects.filter(user_id__in=other_user_ids, counterparty=user)
    schedules = Schedule.objects.filter(contact__in=contacts)
    for rows in (contacts, sent_requests, received_requests, transactions, schedules):
        _delete_notifications(other_user_ids, linking_to=rows)

    transactions.update(title=CLOSED_ACCOUNT_NAME)
    sent_requests.update(requester_name=CLOSED_ACCOUNT_NAME)
    received_requests.update(payer_name=CLOSED_ACCOUNT_NAME)
    _blank_contacts(contacts)
    publish_change(*other_user_ids)


def erase_own_data(user: User) -> None:
    user.chat_messages.all().delete()
    user.proposals.all().delete()
    user.notifications.all().delete()
    user.device_sessions.all().delete()
    user.cards.all().delete()
    user.transactions.update(title=CLOSED_ACCOUNT_NAME, note="", failure_reason="")
    user.schedules.update(note="")
    Run.objects.filter(schedule__user=user).update(failure_reason="")
    user.contacts.exclude(id__in=user.schedules.values("contact_id")).delete()
    _blank_contacts(user.contacts.all())
    SignInCode.objects.filter(email=user.email).delete()
    LogEntry.objects.filter(object_id=str(user.id)).update(object_repr=CLOSED_ACCOUNT_NAME)
    erase_pix_data(user=user)
    _pseudonymize_user(user)
    # Last, because a rollback cannot restore the photos.
    erase_submissions(user=user)


def _pseudonymize_user(user: User) -> None:
    User.objects.filter(id=user.id).update(
        email=f"{user.id}@closed.invalid",
        handle=f"closed_{user.id.hex[:17]}",
        name=CLOSED_ACCOUNT_NAME,
        legal_name="",
        country="",
        time_zone="UTC",
        locale="en-US",
        kyc_status=KycStatus.NONE,
        password=make_password(None),
        is_active=False,
        is_staff=False,
        is_superuser=False,
    )


def _blank_contacts(contacts: QuerySet[Contact]) -> None:
    contacts.update(
        name=CLOSED_ACCOUNT_NAME,
        search_name=normalize_search_text(CLOSED_ACCOUNT_NAME),
        email="",
        is_removed=True,
    )


def _delete_notifications(user_ids: set[UUID], *, linking_to: QuerySet) -> None:
    """A notification's text names people, and its link holds the id of the row it is about."""
    linked_id = Func("link", Value(UUID_PATTERN), function="substring", output_field=TextField())
    row_ids = linking_to.values_list(Cast("id", TextField()))
    notifications = Notification.objects.filter(user_id__in=user_ids).alias(linked_id=linked_id)
    notifications.filter(linked_id__in=row_ids).delete()
