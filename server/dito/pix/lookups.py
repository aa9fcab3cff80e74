"""Resolves a code or a key through the gateway and stores the result. It moves no money."""

import logging
from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone

from dito.accounts.models import User
from dito.core.errors import RefusalError
from dito.core.throttling import enforce_throttle
from dito.pix.errors import ExpiredCodeError, InvalidCodeError
from dito.pix.gateway import Charge, Payee, get_pix_gateway, refuse_on_timeout
from dito.pix.keys import PixKey, parse_key
from dito.pix.models import ParseKind, PixParse
from dito.pix.payloads import DynamicCode, parse_payload
from dito.pix.setup import check_pix_ready

logger = logging.getLogger(__name__)

# Long enough to add funds and return; short enough that the payee's name is current.
PARSE_LIFETIME = timedelta(hours=1)


def look_up_key(*, user: User, pix_key: str, key_type: str | None = None) -> PixParse:
    check_pix_ready(user)
    payee = _resolve_key(user, parse_key(pix_key, key_type=key_type))
    return _store_parse(user, payee, kind=ParseKind.KEY)


def look_up_code(*, user: User, qr_payload: str) -> PixParse:
    check_pix_ready(user)
    try:
        code = parse_payload(qr_payload)
    except InvalidCodeError as error:
        logger.info("Pix code was refused: %s", error.reason)
        raise
    if isinstance(code, DynamicCode):
        charge = _resolve_charge(user, code)
        return _store_parse(
            user,
            charge.payee,
            kind=ParseKind.DYNAMIC,
            qr_payload=code.payload,
            brl_minor=charge.brl_minor or None,
            is_amount_fixed=bool(charge.brl_minor) and not charge.is_amount_editable,
            txid=charge.txid,
            message=charge.message,
            charge_expires_at=charge.expires_at,
        )
    return _store_parse(
        user,
        _resolve_key(user, code.key),
        kind=ParseKind.STATIC,
        qr_payload=code.payload,
        brl_minor=code.brl_minor,
        is_amount_fixed=code.brl_minor is not None,
        txid=code.txid,
        message=code.message,
    )


def _resolve_key(user: User, key: PixKey) -> Payee:
    enforce_throttle(scope="pix_lookup", subject=user.id)
    with refuse_on_timeout():
        payee = get_pix_gateway().resolve_key(payer_id=user.id, key=key)
    if payee is None:
        raise RefusalError(
            "pix_key_not_found", "No account is registered with this Pix key.", field="pixKey"
        )
    return payee


def _resolve_charge(user: User, code: DynamicCode) -> Charge:
    enforce_throttle(scope="pix_lookup", subject=user.id)
    with refuse_on_timeout():
        charge = get_pix_gateway().resolve_dynamic_code(payer_id=user.id, location=code.location)
    # A charge can be reported as active after its expiry.
    if charge is None or not charge.is_active or charge.expires_at <= timezone.now():
        raise ExpiredCodeError
    return charge


def _store_parse(
    user: User, payee: Payee, *, charge_expires_at: datetime | None = None, **fields: Any
) -> PixParse:
    expires_at = timezone.now() + PARSE_LIFETIME
    return user.pix_parses.create(
        pix_key=payee.key.value,
        key_type=payee.key.type,
        payee_name=payee.name,
        institution_name=payee.institution_name,
        account_reference=payee.account_reference,
        expires_at=min(expires_at, charge_expires_at or expires_at),
        **fields,
    )
