"""Connects pending Pix payments to the Pix gateway."""

from dito.ledger.models import Account
from dito.payments.models import Transaction, TransactionType
from dito.payments.provider_payments import ProviderRoute, register_provider_route
from dito.pix.gateway import PaymentOrder, PixResult, get_pix_gateway
from dito.pix.models import PixPayment


def _submit_order(pending: Transaction) -> PixResult:
    payment = PixPayment.objects.select_related("parse").get(transaction=pending)
    order = PaymentOrder(
        reference=str(pending.id),
        payer_id=payment.user_id,
        pix_key=payment.parse.pix_key,
        account_reference=payment.parse.account_reference,
        brl_minor=payment.brl_minor,
        txid=payment.parse.txid,
        qr_payload=payment.parse.qr_payload,
    )
    return _store_end_to_end_id(pending, get_pix_gateway().submit_payment(order))


def _get_status(pending: Transaction) -> PixResult:
    return _store_end_to_end_id(pending, get_pix_gateway().get_status(str(pending.id)))


def _store_end_to_end_id(pending: Transaction, result: PixResult) -> PixResult:
    """Runs before the status is applied, so a completed payment never lacks its id."""
    if result.end_to_end_id:
        PixPayment.objects.filter(transaction=pending).update(end_to_end_id=result.end_to_end_id)
    return result


register_provider_route(
    TransactionType.PIX,
    ProviderRoute(
        label="Pix payment",
        clearing_account=Account.PIX_CLEARING,
        submit=_submit_order,
        get_status=_get_status,
    ),
)
