"""Sign-in with a one-time code sent by email."""

import logging
import secrets
from datetime import timedelta
from http import HTTPStatus
from typing import NamedTuple

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from dito.accounts.emails import send_code_email
from dito.accounts.models import SignInCode, User
from dito.accounts.services import create_user
from dito.accounts.sessions import create_session
from dito.accounts.tasks import send_new_device_alert
from dito.core.errors import RefusalError
from dito.core.jobs import enqueue_after_commit
from dito.core.throttling import enforce_throttle

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


class SignIn(NamedTuple):
    token: str
    user: User


def send_sign_in_code(*, email: str) -> None:
    """Replace the code of `email` and send it. This never reads whether an account exists."""
    for scope in ("code_per_email", "code_per_email_daily"):
        enforce_throttle(scope=scope, subject=email, requires_redis=True)
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": _hash_code(email, code),
            "attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    try:
        send_code_email(email=email, code=code, lifetime=CODE_LIFETIME)
    except OSError as error:
        logger.error("sign-in email was not sent: error=%s", type(error).__name__)
        raise RefusalError(
            "email_unavailable",
            "We couldn’t send the email. Check the address and try again.",
            status=HTTPStatus.SERVICE_UNAVAILABLE,
        ) from error


def verify_sign_in_code(*, email: str, code: str, device_name: str) -> SignIn:
    # The refusal is raised after the transaction, so that a failed attempt stays counted.
    with transaction.atomic():
        refusal = _consume_code(email, code)
        if refusal is None:
            return _start_session(email, device_name)
    raise refusal


def _consume_code(email: str, code: str) -> RefusalError | None:
    stored_code = SignInCode.objects.select_for_update().filter(email=email).first()
    if stored_code is None or stored_code.expires_at <= timezone.now():
        return _build_refusal("code_expired", "That code has expired. Ask for a new one.")
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return _build_refusal("code_locked", "Too many wrong codes. Ask for a new one.")
    if not constant_time_compare(stored_code.code_hash, _hash_code(email, code)):
        stored_code.attempt_count += 1
        stored_code.save(update_fields=["attempt_count"])
        return _build_refusal("code_incorrect", "That code isn’t right. Check the latest email.")
    stored_code.delete()
    return None


def _start_session(email: str, device_name: str) -> SignIn:
    existing_user = User.objects.filter(email=email).first()
    user = existing_user or create_user(email=email)
    if not user.is_active:
        raise RefusalError(
            "account_disabled", "This account is disabled.", status=HTTPStatus.FORBIDDEN
        )
    session, token = create_session(user=user, device_name=device_name)
    if existing_user:
        enqueue_after_commit(send_new_device_alert, str(session.id))
    return SignIn(token, user)


def _build_refusal(code: str, message: str) -> RefusalError:
    return RefusalError(code, message, status=HTTPStatus.BAD_REQUEST, field="code")


def _hash_code(email: str, code: str) -> str:
    # Keyed, because a plain hash of six digits is trivial to reverse.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
