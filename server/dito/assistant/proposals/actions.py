from collections.abc import Callable

from dito.accounts.models import User
from dito.assistant.dialogue.state import Instruction, Wallet
from dito.assistant.language.intents import Action
from dito.assistant.proposals import payments
from dito.assistant.proposals.terms import ProposalTerms
from dito.core.errors import RefusalError

PREPARERS: dict[Action, Callable[[User, Instruction, Wallet], ProposalTerms]] = {
    Action.SEND: payments.prepare_send,
    Action.REQUEST: payments.prepare_request,
    Action.EXCHANGE: payments.prepare_exchange,
}


def prepare_proposal(*, user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    if instruction.action not in PREPARERS:
        raise RefusalError("action_unavailable", "I can't prepare that here.")
    return PREPARERS[instruction.action](user, instruction, wallet)
