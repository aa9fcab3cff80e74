from datetime import date, timedelta

from babel.dates import format_date

from dito.accounts.models import User
from dito.assistant.dialogue.state import Instruction, Schedule, Wallet
from dito.assistant.dialogue.wording import format_day, format_on_day
from dito.assistant.proposals.terms import ProposalTerms
from dito.recurring.dates import Recurrence
from dito.recurring.previews import preview_schedule

LONGEST_INTERVAL = timedelta(days=31)


def prepare_schedule(user: User, instruction: Instruction, wallet: Wallet) -> ProposalTerms:
    (recipient,), schedule = instruction.recipients, instruction.schedule
    if schedule is None:
        raise ValueError("instruction.schedule is required for a recurring transfer")
    preview = preview_schedule(
        user=user,
        contact_id=recipient.id,
        amount_minor=instruction.amount_minor,
        currency=instruction.currency,
        **vars(schedule),
    )
    timing = _describe_schedule(schedule, wallet.parsing.today)
    summary = f"Ready to send {instruction.format_amount()} to {recipient.name} {timing}"
    return ProposalTerms.from_preview(instruction, preview, summary=summary, **vars(schedule))


def _describe_schedule(schedule: Schedule, today: date) -> str:
    start_date, end_date = schedule.start_date, schedule.end_date
    is_weekly = schedule.frequency == "weekly"
    interval = format_date(start_date, "EEEE", locale="en") if is_weekly else "month"
    text = f"every {interval}, starting {format_day(start_date, today=today)}."
    if end_date is None:
        return text
    first_day = max(start_date, end_date - LONGEST_INTERVAL)
    due_dates = Recurrence(**vars(schedule)).list_dates(first_day=first_day, last_day=end_date)
    return f"{text} The last payment is {format_on_day(due_dates[-1], today=today)}."
