from celery import shared_task
from django.utils import timezone

from dito.accounts.emails import send_new_device_email
from dito.accounts.models import DeviceSession, SignInCode
from dito.accounts.sessions import IDLE_TIMEOUT


@shared_task(autoretry_for=(OSError,), retry_backoff=30, max_retries=6)
def send_new_device_alert(session_id: str) -> None:
    session = DeviceSession.objects.select_related("user").filter(id=session_id).first()
    if session is not None:
        send_new_device_email(session)


@shared_task
def purge_expired_credentials() -> None:
    now = timezone.now()
    SignInCode.objects.filter(expires_at__lte=now).delete()
    DeviceSession.objects.filter(last_used_at__lte=now - IDLE_TIMEOUT).delete()
