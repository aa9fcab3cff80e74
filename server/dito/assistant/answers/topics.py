from collections.abc import Callable
from dataclasses import replace

from dito.accounts.models import User
from dito.assistant.answers import activity, balances, debts, rates, upcoming
from dito.assistant.dialogue.state import Reply, Wallet
from dito.assistant.language.questions import Question
from dito.assistant.language.topics import Topic

ANSWER_FUNCTIONS: dict[Topic, Callable[[User, Question, Wallet], Reply]] = {
    Topic.BALANCE: balances.answer_balance,
    Topic.LIMITS: balances.answer_limits,
    Topic.TRANSACTIONS: activity.answer_transactions,
    Topic.SPENDING: activity.answer_spending,
    Topic.EXCHANGE_RATE: rates.answer_exchange_rate,
    Topic.SAVINGS_RATE: rates.answer_savings_rate,
    Topic.DEBTS: debts.answer_debts,
    Topic.UPCOMING: upcoming.answer_upcoming,
}


def answer_question(*, user: User, question: Question, wallet: Wallet) -> Reply:
    return replace(ANSWER_FUNCTIONS[question.topic](user, question, wallet), topic=question.topic)
