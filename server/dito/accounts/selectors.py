from django.shortcuts import get_object_or_404

from dito.accounts.models import User


def lock_user(user: User) -> None:
    """Lock the user's row until the transaction ends, and reload `user` from it."""
    user.refresh_from_db(from_queryset=User.objects.select_for_update(no_key=True))


def lock_open_account(user: User) -> None:
    """Wait for a concurrent closure, so that nothing is stored for an account after its erasure."""
    users = User.objects.select_for_update(no_key=True).only("id")
    get_object_or_404(users, id=user.id, is_active=True)
