from dito.accounts.models import User
from dito.assistant.dialogue.state import Instruction, Wallet
from dito.assistant.proposals.terms import ProposalTerms
from dito.savings.previews import preview_savings_deposit, preview_savings_withdrawal


def prepare_deposit(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    preview = preview_savings_deposit(user=user, amount_minor=instruction.amount_minor)
    summary = f"Ready to move {instruction.format_amount()} into savings."
    return ProposalTerms.from_preview(instruction, preview, summary=summary)


def prepare_withdrawal(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    preview = preview_savings_withdrawal(user=user, amount_minor=instruction.amount_minor)
    summary = f"Ready to move {instruction.format_amount()} from savings to your balance."
    return ProposalTerms.from_preview(instruction, preview, summary=summary)
