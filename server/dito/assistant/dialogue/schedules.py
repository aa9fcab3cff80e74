"""Resolve when a payment happens, or ask."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta

from dito.assistant.dialogue.state import ClarificationNeededError, Option, Schedule, SlotName
from dito.assistant.language.entities import Duration
from dito.assistant.language.slots import Slots

FREQUENCY_OPTIONS = (Option("Every week", "every week"), Option("Every month", "every month"))
ONCE_OPTION = Option("Once, now", "just once, now")
STEPS = {"weekly": relativedelta(weeks=1), "monthly": relativedelta(months=1)}
DURATION_STEPS = {
    "week": relativedelta(weeks=1),
    "month": relativedelta(months=1),
    "year": relativedelta(years=1),
}


def is_repeating(slots: Slots) -> bool:
    return bool(slots.frequency or slots.end_date or slots.duration)


def require_immediate(slots: Slots, *, today: date, can_repeat: bool = False) -> None:
    """Refuse to prepare for now what the user asked for later, or more than once."""
    if is_repeating(slots):
        text = "Only transfers to a contact can repeat. Shall I prepare this one for now?"
        raise ClarificationNeededError(SlotName.SCHEDULE, text, options=(ONCE_OPTION,))
    if (
        slots.is_deferred
        or slots.has_unread_date
        or (slots.start_date and slots.start_date > today)
    ):
        text = "I can’t hold a single payment for later. Shall I prepare it for now"
        raise ClarificationNeededError(
            SlotName.SCHEDULE,
            f"{text}, or make it repeat?" if can_repeat else f"{text}?",
            options=(ONCE_OPTION, *FREQUENCY_OPTIONS) if can_repeat else (ONCE_OPTION,),
        )


def resolve_schedule(slots: Slots, *, today: date) -> Schedule:
    frequency = slots.frequency
    if frequency and frequency.unit == "unclear":
        options = (ONCE_OPTION, *FREQUENCY_OPTIONS)
        raise ClarificationNeededError(SlotName.SCHEDULE, "Once, or repeating?", options=options)
    if frequency is None or (frequency.unit != "weekly" and frequency.unit != "monthly"):
        text = "How often?" if frequency is None else "Transfers repeat weekly or monthly. Which?"
        raise ClarificationNeededError(SlotName.SCHEDULE, text, options=FREQUENCY_OPTIONS)
    if slots.has_unread_date:
        text = "I couldn’t read that date. Say it like “starting March 1” or “until June 30”."
        raise ClarificationNeededError(SlotName.SCHEDULE, text)
    start_date = slots.start_date or today
    if frequency.first_date:
        start_date += relativedelta(weekday=frequency.first_date.weekday())
    end_date = slots.end_date
    if slots.duration:
        end_date = _calculate_end_date(start_date, slots.duration, STEPS[frequency.unit])
    if end_date is not None and end_date < start_date:
        text = "That would end before the first payment. Until when should it run?"
        raise ClarificationNeededError(SlotName.SCHEDULE, text)
    return Schedule(frequency.unit, start_date, end_date)


def _calculate_end_date(start_date: date, duration: Duration, step: relativedelta) -> date:
    if duration.unit == "payment":
        return start_date + step * (duration.count - 1)
    return start_date + DURATION_STEPS[duration.unit] * duration.count - timedelta(days=1)
