from datetime import date

import pytest

from dito.assistant.dialogue import replies
from dito.assistant.language.entities import DateRange
from dito.assistant.tests.conversation import MONDAY, interpret

QUESTIONS_BY_TOPIC = {
    "balance": ["what's my euro balance?", "how much do I have", "am I broke", "check my savings"],
    "transactions": ["did Alex pay me?", "recent activity", "what did I buy yesterday"],
    "spending": ["how much did I send Maria last month?", "where did my money go"],
    "savings_rate": ["what apy do I get", "how much interest have I earned"],
    "exchange_rate": ["how many reais per dollar", "what's 20 dollars worth in Japan", "euro rate"],
    "debts": ["who owes what", "do I owe Sam anything", "what's my balance on the Rio tab"],
    "upcoming": ["upcoming transfers", "when is my next payment to Mom"],
    "limits": ["what's my daily limit", "how much can I still send today"],
}


@pytest.mark.parametrize(
    ("text", "expected_topic"),
    [(text, topic) for topic, texts in QUESTIONS_BY_TOPIC.items() for text in texts],
)
def test_topic(text, expected_topic):
    assert interpret(text).topic == expected_topic


@pytest.mark.parametrize(
    ("period", "expected_start", "expected_end"),
    [
        ("yesterday", date(2027, 1, 10), date(2027, 1, 10)),
        ("last week", date(2027, 1, 4), date(2027, 1, 10)),
        ("last month", date(2026, 12, 1), date(2026, 12, 31)),
        ("in the past 3 days", date(2027, 1, 9), MONDAY),
        ("in October", date(2026, 10, 1), date(2026, 10, 31)),
        ("since December 20", date(2026, 12, 20), MONDAY),
        ("on Friday", date(2027, 1, 8), date(2027, 1, 8)),
        ("in 2025", date(2025, 1, 1), date(2025, 12, 31)),
    ],
)
def test_period(period, expected_start, expected_end):
    question = interpret(f"how much did I spend {period}")

    assert question.period == DateRange(expected_start, expected_end)


def test_follow_up_changes_only_the_period():
    question = interpret("what did I spend on coffee this month", "and last month?")

    assert (question.search_text, question.period.start) == ("coffee", date(2026, 12, 1))


def test_ambiguous_person_in_a_question_is_resolved():
    question = interpret("did Alex pay me?", "the second one", contacts=("Alex Chen", "Alex Silva"))

    assert (question.topic, question.person.text) == ("transactions", "Alex Silva")


@pytest.mark.parametrize("text", ["what's the weather", "what's my credit score", "🙂"])
def test_anything_else_says_what_the_assistant_can_do(text):
    assert interpret(text) == replies.UNSUPPORTED
