"""The figures of the Review sheet. A preview moves no money."""

from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from dito.accounts.models import User
from dito.contacts.selectors import Person, get_contact, get_recipient
from dito.core.errors import RefusalError
from dito.fx.selectors import get_quote
from dito.fx.services import check_quote_usable
from dito.ledger.errors import InsufficientBalanceError
from dito.ledger.selectors import get_balance_minor
from dito.payments.limits import check_daily_limit, check_transaction_limit
from dito.payments.pricing import Price, quote_price
from dito.payments.request_selectors import check_request_open, get_money_request


@dataclass(frozen=True)
class Preview:
    price: Price
    recipient: Person | None = None
    balance_after_minor: int | None = None
    refusal: RefusalError | None = None


def find_refusal(check: Callable[[], object]) -> RefusalError | None:
    """Return the refusal that `check` raises, if any."""
    try:
        check()
    except RefusalError as refusal:
        return refusal
    return None


def preview_debit(
    *,
    user: User,
    price: Price,
    recipient: Person | None = None,
    counts_toward_daily_limit: bool = True,
    refusal: RefusalError | None = None,
) -> Preview:
    """Preview paying `price` from the wallet. The caller's `refusal` takes precedence."""
    balance_minor = get_balance_minor(user_id=user.id, currency=price.source_currency)
    balance_after_minor = balance_minor - price.total_minor

    def check_debit() -> None:
        if price.quote:
            check_quote_usable(price.quote)
        usd_minor = check_transaction_limit(
            amount_minor=price.source_amount_minor, currency=price.source_currency
        )
        if counts_toward_daily_limit:
            check_daily_limit(user=user, usd_minor=usd_minor)
        if balance_after_minor < 0:
            raise InsufficientBalanceError

    return Preview(price, recipient, balance_after_minor, refusal or find_refusal(check_debit))


def preview_send(
    *,
    user: User,
    contact_id: UUID,
    amount_minor: int,
    currency: str,
    source_currency: str | None = None,
    quote_id: UUID | None = None,
) -> Preview:
    recipient, refusal = find_recipient(user, contact_id)
    price = quote_price(
        user=user,
        amount_minor=amount_minor,
        currency=currency,
        source_currency=source_currency,
        quote_id=quote_id,
    )
    return preview_debit(user=user, price=price, recipient=recipient, refusal=refusal)


def preview_exchange(*, user: User, quote_id: UUID) -> Preview:
    price = Price.from_quote(get_quote(user=user, quote_id=quote_id))
    return preview_debit(user=user, price=price, counts_toward_daily_limit=False)


def preview_money_request(
    *, user: User, contact_id: UUID, amount_minor: int, currency: str
) -> Preview:
    payer, refusal = find_recipient(user, contact_id)
    refusal = refusal or find_refusal(
        lambda: check_transaction_limit(amount_minor=amount_minor, currency=currency)
    )
    return Preview(Price(amount_minor, currency), payer, refusal=refusal)


def preview_request_payment(
    *, user: User, request_id: UUID, source_currency: str | None = None
) -> Preview:
    money_request = get_money_request(user=user, request_id=request_id, direction="incoming")
    price = quote_price(
        user=user,
        amount_minor=money_request.amount_minor,
        currency=money_request.currency,
        source_currency=source_currency,
    )
    return preview_debit(
        user=user,
        price=price,
        recipient=Person(money_request.requester_name, money_request.requester),
        refusal=find_refusal(lambda: check_request_open(money_request)),
    )


def find_recipient(user: User, contact_id: UUID) -> tuple[Person | None, RefusalError | None]:
    try:
        return get_recipient(get_contact(user=user, contact_id=contact_id)), None
    except RefusalError as refusal:
        return None, refusal
