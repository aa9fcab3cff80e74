from dataclasses import replace

from dito.accounts.models import User
from dito.assistant.dialogue.state import (
    ClarificationNeededError,
    Instruction,
    Option,
    SlotName,
    Wallet,
)
from dito.assistant.language.entities import PixTarget
from dito.assistant.proposals.terms import ProposalTerms
from dito.core.errors import RefusalError
from dito.core.money import convert_to_major, format_money
from dito.pix.errors import AmbiguousKeyError
from dito.pix.lookups import look_up_code, look_up_key
from dito.pix.models import PixParse
from dito.pix.previews import preview_pix_payment

MISTYPED_KEY_CODES = {"pix_key_invalid", "pix_key_not_found"}


def prepare_pix_payment(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    if instruction.pix_target is None:
        raise ValueError("instruction.pix_target is required for a Pix payment")
    parse = _look_up_target(user, instruction.pix_target)
    instruction = replace(instruction, amount_minor=_resolve_amount(instruction, parse))
    preview = preview_pix_payment(user=user, parse_id=parse.id, brl_minor=instruction.amount_minor)
    return ProposalTerms.from_preview(
        instruction,
        preview,
        summary=f"Ready to pay {parse.payee_name} {instruction.format_amount()} by Pix.",
        other_recipient_names=[parse.payee_name],
        pix_parse_id=parse.id,
    )


def _look_up_target(user: User, target: PixTarget) -> PixParse:
    if target.is_payload:
        return look_up_code(user=user, qr_payload=target.value)
    try:
        return look_up_key(user=user, pix_key=target.value)
    except AmbiguousKeyError as error:
        digits = target.value
        options = (
            Option("CPF", f"{digits[:3]}.{digits[3:6]}.{digits[6:9]}-{digits[9:]}"),
            Option("Mobile number", f"+55{digits}"),
        )
        raise ClarificationNeededError(SlotName.PIX_KEY, error.message, options=options) from error
    except RefusalError as error:
        if error.code in MISTYPED_KEY_CODES:
            raise ClarificationNeededError(SlotName.PIX_KEY, error.message) from error
        raise


def _resolve_amount(instruction: Instruction, parse: PixParse) -> int:
    amount_minor = instruction.amount_minor or parse.brl_minor
    if amount_minor is None:
        question = f"How many reais should {parse.payee_name} get?"
        raise ClarificationNeededError(SlotName.AMOUNT, question)
    if parse.is_amount_fixed and parse.brl_minor and amount_minor != parse.brl_minor:
        fixed_amount = format_money(parse.brl_minor, instruction.currency)
        typed_amount = f"{convert_to_major(parse.brl_minor, instruction.currency)} reais"
        raise ClarificationNeededError(
            SlotName.AMOUNT,
            f"This code is for exactly {fixed_amount}. Pay that instead?",
            options=(Option(f"Pay {fixed_amount}", typed_amount),),
        )
    return amount_minor
