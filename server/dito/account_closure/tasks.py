from celery import shared_task

from dito.account_closure.models import DeletionRequest, DeletionStatus
from dito.account_closure.services import close_account_if_possible
from dito.accounts.models import User


@shared_task
def close_account(user_id: str) -> None:
    close_account_if_possible(user=User.objects.get(id=user_id))


@shared_task
def retry_open_deletion_requests() -> None:
    open_requests = DeletionRequest.objects.filter(status=DeletionStatus.OPEN)
    for user_id in open_requests.values_list("user_id", flat=True).iterator():
        close_account.delay(str(user_id))
