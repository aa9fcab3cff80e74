"""Proposals to send, request and exchange."""

from dito.accounts.models import User
from dito.assistant.dialogue.state import Instruction, Wallet
from dito.assistant.dialogue.wording import format_currency_name
from dito.assistant.proposals.terms import ProposalTerms
from dito.core.money import format_money
from dito.fx.conversion import FixedSide
from dito.fx.services import create_quote
from dito.payments.previews import preview_exchange, preview_money_request, preview_send


def prepare_send(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    (recipient,) = instruction.recipients
    preview = preview_send(
        user=user,
        contact_id=recipient.id,
        amount_minor=instruction.amount_minor,
        currency=instruction.currency,
        source_currency=instruction.source_currency,
    )
    summary = f"Ready to send {instruction.format_amount()} to {recipient.name}"
    source_currency = preview.price.source_currency
    if source_currency != instruction.currency or instruction.names_external_funding:
        summary += f", paid from your Dito balance in {format_currency_name(source_currency)}"
    return ProposalTerms.from_preview(instruction, preview, summary=f"{summary}.")


def prepare_request(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    (payer,) = instruction.recipients
    preview = preview_money_request(
        user=user,
        contact_id=payer.id,
        amount_minor=instruction.amount_minor,
        currency=instruction.currency,
    )
    summary = f"Ready to ask {payer.name} for {instruction.format_amount()}."
    return ProposalTerms.from_preview(instruction, preview, summary=summary)


def prepare_exchange(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    fixed_side: FixedSide = "from" if instruction.currency == instruction.source_currency else "to"
    quote = create_quote(
        user=user,
        from_currency=instruction.source_currency,
        to_currency=instruction.target_currency,
        amount_minor=instruction.amount_minor,
        fixed_side=fixed_side,
    )
    sold = format_money(quote.from_amount_minor, quote.from_currency)
    bought = format_money(quote.to_amount_minor, quote.to_currency)
    summaries = {
        "from": f"Ready to exchange {sold} for about {bought}.",
        "to": f"Ready to buy {bought} for about {sold}.",
    }
    return ProposalTerms.from_preview(
        instruction,
        preview_exchange(user=user, quote_id=quote.id),
        summary=summaries[fixed_side],
        from_currency=quote.from_currency,
        to_currency=quote.to_currency,
        fixed_side=fixed_side,
    )
