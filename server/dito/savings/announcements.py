"""Tells each saver of each new rate once."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction
from django.db.models import Max, QuerySet
from django.utils import timezone

from dito.accounts.models import User
from dito.notifications.models import NotificationCategory
from dito.notifications.services import notify_user
from dito.savings.interest import format_rate
from dito.savings.models import SavingsAccount, SavingsRate
from dito.savings.selectors import get_balances_by_user


def list_accounts_to_notify() -> QuerySet[SavingsAccount]:
    latest_created_at = SavingsRate.objects.aggregate(latest=Max("created_at"))["latest"]
    if latest_created_at is None:
        return SavingsAccount.objects.none()
    return SavingsAccount.objects.filter(rates_announced_through__lt=latest_created_at)


@transaction.atomic
def announce_new_rates(*, user_ids: Iterable[UUID]) -> None:
    """Notify those of `user_ids` who hold savings of the rates that they have not been told."""
    pending = list_accounts_to_notify().filter(pk__in=user_ids)
    accounts = list(pending.select_for_update().order_by("pk"))
    if not accounts:
        return
    locked_ids = [account.user_id for account in accounts]
    balances = get_balances_by_user(user_ids=locked_ids)
    users = User.objects.in_bulk(locked_ids)
    rates = list(SavingsRate.objects.order_by("created_at"))
    for account in accounts:
        new_rates = [rate for rate in rates if rate.created_at > account.rates_announced_through]
        if balances[account.user_id]:
            # A rate that a newer one replaced for the same date is not announced.
            for rate in {rate.effective_date: rate for rate in new_rates}.values():
                _notify_saver(users[account.user_id], rate)
    locked = SavingsAccount.objects.filter(pk__in=locked_ids)
    locked.update(rates_announced_through=rates[-1].created_at)


def _notify_saver(user: User, rate: SavingsRate) -> None:
    verb = "is changing" if rate.effective_date > timezone.now().date() else "changed"
    notify_user(
        user=user,
        category=NotificationCategory.SAVINGS,
        title=f"Your savings rate {verb} to {format_rate(rate.rate_bps)}",
        body=f"It applies from {rate.effective_date:%B} {rate.effective_date.day}.",
        link="/savings",
    )
