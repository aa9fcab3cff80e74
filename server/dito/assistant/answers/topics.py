from collections.abc import Callable
from dataclasses import replace

from dito.accounts.models import User
from dito.assistant.answers import activity, balances, rates
from dito.assistant.dialogue.replies import UNSUPPORTED
from dito.assistant.dialogue.state import Reply, Wallet
from dito.assistant.language.questions import Question
from dito.assistant.language.topics import Topic

ANSWERERS: dict[Topic, Callable[[User, Question, Wallet], Reply]] = {
    Topic.BALANCE: balances.answer_balance,
    Topic.LIMITS: balances.answer_limits,
    Topic.TRANSACTIONS: activity.answer_transactions,
    Topic.SPENDING: activity.answer_spending,
    Topic.EXCHANGE_RATE: rates.answer_exchange_rate,
}


def answer_question(*, user: User, question: Question, wallet: Wallet) -> Reply:
    if question.topic not in ANSWERERS:
        return UNSUPPORTED
    return replace(ANSWERERS[question.topic](user, question, wallet), topic=question.topic)
