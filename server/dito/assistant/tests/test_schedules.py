from datetime import date

import pytest

from dito.assistant.dialogue.state import Schedule, SlotName
from dito.assistant.tests.conversation import MONDAY, describe, interpret


@pytest.mark.parametrize(
    ("timing", "expected"),
    [
        (
            "on the first of every month until June",
            Schedule("monthly", date(2027, 2, 1), date(2027, 6, 30)),
        ),
        ("every Friday", Schedule("weekly", date(2027, 1, 15), None)),
        ("weekly for 6 weeks", Schedule("weekly", MONDAY, date(2027, 2, 21))),
        ("monthly, 3 times", Schedule("monthly", MONDAY, date(2027, 3, 11))),
        ("a month starting Feb 1", Schedule("monthly", date(2027, 2, 1), None)),
        ("every month on the 15th starting in March", Schedule("monthly", date(2027, 3, 15), None)),
        ("on the last day of every month", Schedule("monthly", date(2027, 1, 31), None)),
        ("every week until 2027-03-01", Schedule("weekly", MONDAY, date(2027, 3, 1))),
    ],
)
def test_schedule(timing, expected):
    assert interpret(f"send Mom 100 {timing}").schedule == expected


def test_numeric_date_follows_the_locales_order():
    instruction = interpret("send Mom 100 weekly from 2/3", is_day_first=True)

    assert instruction.schedule.start_date == date(2027, 3, 2)


@pytest.mark.parametrize(
    "text",
    [
        *("send Mom 100 tomorrow", "send Mom 100 on Friday", "send Mom 100 when I get paid"),
        *("send Mom 100 every day", "send Mom 100 every two weeks", "send Mom 100 3 times"),
        *("pay Sam the monthly rent of 800", "ask Sam for 50 every month", "save 20 every week"),
        "send Mom 100 monthly starting in June until March 1 2027",
        "send Mom 100 monthly until February 30",
        "send Mom 100 monthly until Easter",
        "send Mom 100 every Monday and Thursday",
        "send Mom 100 on the 1st and 15th of every month",
    ],
)
def test_timing_that_cannot_be_honoured_is_asked_about(text):
    assert interpret(text).pending_slot is SlotName.SCHEDULE


@pytest.mark.parametrize("timing", ["tomorrow", "when I get paid", "once I have the money"])
def test_deferred_send_can_be_prepared_for_now(timing):
    assert describe(interpret(f"send Mom 100 {timing}", "yes")) == "send 10000 USD Mom"


def test_recurring_payment_without_a_frequency_asks_for_one():
    assert interpret("send Mom a recurring payment of 100").text == "How often?"


def test_open_send_can_be_made_recurring():
    assert describe(interpret("send Mom 100", "make it monthly")) == "recurring 10000 USD Mom"
