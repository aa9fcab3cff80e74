"""Follow-ups to a question, and the names in it."""

from dataclasses import replace
from datetime import date

from dito.assistant.dialogue.references import resolve_person, resolve_tab
from dito.assistant.dialogue.state import Wallet
from dito.assistant.language.parser import ParsedMessage
from dito.assistant.language.questions import Question, extract_question
from dito.assistant.language.topics import Topic
from dito.assistant.language.utterance import compile_pattern
from dito.assistant.language.vocabulary import PUNCTUATION

FOLLOW_UP = compile_pattern(
    r"(?:(?:and|what about|how about|in|to|for|from|on|my|the|ok|okay|,) )*"
    rf"(?:<date>|<person>|<currency>|<amount>|<tab>|savings)(?: {PUNCTUATION})*"
)
TOPICS_WITH_NAMES = {Topic.TRANSACTIONS, Topic.SPENDING, Topic.DEBTS, Topic.UPCOMING}


def continue_question(
    message: ParsedMessage, previous: Question | None, *, today: date
) -> Question | None:
    """Read "and last month?" as the previous question with one value changed."""
    if previous is None or not message.words.matches(FOLLOW_UP):
        return None
    change = extract_question(message.words, previous.topic, today=today)
    currencies = change.currencies
    if previous.topic is Topic.EXCHANGE_RATE:
        kept = previous.currencies[1:] if change.amount and currencies else previous.currencies[:1]
        currencies = currencies + kept if change.amount else kept + currencies
        currencies = currencies if change.currencies else previous.currencies
    return replace(
        previous,
        person=change.person or previous.person,
        tab=change.tab or previous.tab,
        period=change.period or previous.period,
        amount=change.amount or previous.amount,
        currencies=currencies,
        is_about_savings=change.is_about_savings,
    )


def check_question_names(question: Question, wallet: Wallet) -> None:
    """Raise ClarificationNeededError if `question` names an ambiguous person or tab."""
    if question.topic not in TOPICS_WITH_NAMES:
        return
    if question.person and question.person.candidate_ids:
        resolve_person(question.person, wallet.parsing.contacts)
    if question.tab:
        resolve_tab(question.tab, wallet.parsing.tabs)
