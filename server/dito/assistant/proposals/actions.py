from collections.abc import Callable

from dito.accounts.models import User
from dito.assistant.dialogue.state import Instruction, Wallet
from dito.assistant.language.intents import Action
from dito.assistant.proposals import payments, pix, recurring, savings, tabs
from dito.assistant.proposals.terms import ProposalTerms

PREPARERS: dict[Action, Callable[[User, Instruction, Wallet], ProposalTerms]] = {
    Action.SEND: payments.prepare_send,
    Action.REQUEST: payments.prepare_request,
    Action.EXCHANGE: payments.prepare_exchange,
    Action.SPLIT: tabs.prepare_split,
    Action.SETTLE: tabs.prepare_settlement,
    Action.RECURRING: recurring.prepare_schedule,
    Action.PIX: pix.prepare_pix_payment,
    Action.SAVINGS_IN: savings.prepare_deposit,
    Action.SAVINGS_OUT: savings.prepare_withdrawal,
}


def prepare_proposal(*, user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    return PREPARERS[instruction.action](user, instruction, wallet)
