from uuid import uuid4

from dev.pix.codes import build_dynamic_payload, build_static_payload
from dev.seed.clock import set_clock_back
from dev.seed.people import People
from dito.accounts.models import User
from dito.core.currencies import Currency
from dito.fx.services import create_quote
from dito.payments.models import Transaction
from dito.payments.provider_payments import submit_payment
from dito.pix.gateway import SettledRefund
from dito.pix.lookups import look_up_code, look_up_key
from dito.pix.models import PixParse
from dito.pix.refunds import credit_refund
from dito.pix.rules import get_payable_amount
from dito.pix.services import start_pix_payment
from dito.pix.setup import register_payer

# (days ago, payload, note)
SCANNED_CODES = [
    (19, build_static_payload("padaria@pix.example", "18.50"), "Breakfast"),
    (15, build_dynamic_payload("pix.example/qr/groceries"), ""),
    (9, build_static_payload("feira@pix.example", "22.00"), ""),
    (2, build_static_payload("coco@pix.example", "12.00"), "Coconut water"),
]
GUEST_HOUSE_CNPJ = "12.ABC.345/01DE-35"


def seed_pix_history(people: People) -> None:
    user = people.user
    with set_clock_back(days=20):
        register_payer(user=user)
    for days_ago, payload, note in SCANNED_CODES:
        with set_clock_back(days=days_ago, hours=2):
            _pay_parse(user, look_up_code(user=user, qr_payload=payload), note=note)
    with set_clock_back(days=14, hours=6):
        parse = look_up_key(user=user, pix_key=GUEST_HOUSE_CNPJ)
        booking = _pay_parse(user, parse, brl_minor=540_00, note="Three nights")
    with set_clock_back(days=11, hours=4):
        credit_refund(transaction_id=booking.id, refund=SettledRefund("early-checkout", 180_00))


def _pay_parse(
    user: User, parse: PixParse, *, note: str, brl_minor: int | None = None
) -> Transaction:
    quote = create_quote(
        user=user,
        from_currency=Currency.USD,
        to_currency=Currency.BRL,
        amount_minor=get_payable_amount(parse, brl_minor),
        fixed_side="to",
    )
    pending = start_pix_payment(
        user=user,
        idempotency_key=uuid4(),
        parse_id=parse.id,
        quote_id=quote.id,
        brl_minor=brl_minor,
        note=note,
    )
    return submit_payment(pending)
