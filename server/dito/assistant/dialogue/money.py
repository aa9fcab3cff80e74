"""Resolve the amount and the currencies in a draft, or ask for them."""

from decimal import Decimal

from dito.assistant.dialogue.state import ClarificationNeededError, Option, SlotName, Wallet
from dito.assistant.dialogue.wording import (
    create_currency_options,
    format_currency_name,
)
from dito.assistant.language.currencies import DOLLAR_CODES
from dito.assistant.language.entities import Amount, Currency
from dito.core import currencies

SUPPORTED_CURRENCIES = tuple(currencies.Currency.values)
# Far above the per-transaction limit in every currency, and far below the database's integers.
MAX_AMOUNT = Decimal(10**9)


def resolve_value(amount: Amount | None, *, question: str) -> Decimal:
    if amount is None:
        raise ClarificationNeededError(SlotName.AMOUNT, question)
    if amount.value is None:
        raise _create_amount_error(amount, question)
    if amount.value <= 0:
        raise ClarificationNeededError(
            SlotName.AMOUNT, f"The amount must be above zero. {question}"
        )
    if amount.value > MAX_AMOUNT:
        raise ClarificationNeededError(SlotName.AMOUNT, f"That’s over your limit. {question}")
    return amount.value


def convert_to_minor(value: Decimal, currency: str) -> int:
    exponent = currencies.get_decimal_count(currency)
    amount_minor = value.scaleb(exponent)
    if amount_minor != int(amount_minor):
        precision = "at most two decimals" if exponent else "no decimals"
        text = f"Amounts in {format_currency_name(currency)} have {precision}. How much exactly?"
        raise ClarificationNeededError(SlotName.AMOUNT, text)
    return int(amount_minor)


def resolve_named_currency(currency: Currency, wallet: Wallet, slot: SlotName) -> str:
    if currency.code not in SUPPORTED_CURRENCIES:
        raise ClarificationNeededError(
            slot,
            f"Dito doesn’t support {format_currency_name(currency.code)}. Which currency instead?",
            options=create_currency_options(SUPPORTED_CURRENCIES),
        )
    held_dollars = [code for code in DOLLAR_CODES if code in wallet.balances_minor]
    if currency.is_generic and held_dollars and currency.code not in held_dollars:
        options = create_currency_options([*held_dollars, currency.code])
        raise ClarificationNeededError(slot, "Which dollars?", options=options)
    return currency.code


def resolve_currency(currency: Currency | None, wallet: Wallet) -> str:
    """Without a named currency, use the only one that the user holds."""
    if currency is not None:
        return resolve_named_currency(currency, wallet, SlotName.CURRENCY)
    if len(wallet.balances_minor) > 1:
        options = create_currency_options(wallet.balances_minor)
        raise ClarificationNeededError(SlotName.CURRENCY, "In which currency?", options=options)
    return next(iter(wallet.balances_minor), wallet.display_currency)


def resolve_source_currency(source: Currency | None, wallet: Wallet, *, currency: str) -> str:
    """Return the balance that pays: the named one, `currency` if it is held, or the only other."""
    if source is not None:
        return resolve_named_currency(source, wallet, SlotName.SOURCE_CURRENCY)
    if currency in wallet.balances_minor or not wallet.balances_minor:
        return currency
    if len(wallet.balances_minor) > 1:
        raise ClarificationNeededError(
            SlotName.SOURCE_CURRENCY,
            f"You have no {format_currency_name(currency)}. Which balance should pay for it?",
            options=create_currency_options(wallet.balances_minor),
        )
    return next(iter(wallet.balances_minor))


def require_currency(currency: Currency | None, *, expected: str, reason: str) -> None:
    if currency is not None and currency.code != expected:
        text = f"{reason} How much in {format_currency_name(expected)}?"
        raise ClarificationNeededError(SlotName.AMOUNT, text)


def _create_amount_error(amount: Amount, question: str) -> ClarificationNeededError:
    texts = [f"{value:.{0 if value == int(value) else 2}f}" for value in amount.candidates]
    options = tuple(Option(text, text) for text in texts)
    if amount.problem == "ambiguous_separator":
        text = "Three digits after that separator could be thousands or decimals. How much exactly?"
    elif amount.problem == "other_currency":
        text = f"I need the exact amount that arrives, in the currency it arrives in. {question}"
    elif options:
        text = f"Do you mean {' or '.join(option.label for option in options)}?"
    else:
        text = f"I couldn’t read one exact amount in that. {question}"
    return ClarificationNeededError(SlotName.AMOUNT, text, options=options)
