from dito.accounts.models import User
from dito.assistant.dialogue.state import AmountRow, Link, Reply, ReplyKind, Wallet
from dito.assistant.dialogue.wording import format_on_day
from dito.assistant.language.questions import Question
from dito.core.money import format_money
from dito.recurring.models import ScheduleStatus
from dito.recurring.selectors import list_schedules

MAX_ROW_COUNT = 10


def answer_upcoming(user: User, question: Question, wallet: Wallet) -> Reply:
    today, link = wallet.parsing.today, Link("Open Recurring", "/recurring")
    schedules = list_schedules(user=user).filter(status=ScheduleStatus.ACTIVE)
    scope = ""
    if question.person:
        schedules = schedules.filter(contact_id__in=question.person.candidate_ids)
        scope = f" to {wallet.get_name(question.person)}"
    upcoming = [(item, item.next_run) for item in schedules[:MAX_ROW_COUNT] if item.next_run]
    if not upcoming:
        return Reply(ReplyKind.ANSWER, f"You have no upcoming transfers{scope}.", link=link)
    rows = tuple(
        AmountRow(
            label=schedule.contact.name,
            detail=f"{schedule.get_frequency_display()} · next {format_on_day(day, today=today)}",
            amount_minor=-schedule.amount_minor,
            currency=schedule.currency,
            link=f"/recurring/{schedule.id}",
        )
        for schedule, day in upcoming
    )
    first, first_day = upcoming[0]
    text = (
        f"Your next transfer is {format_money(first.amount_minor, first.currency)} to "
        f"{first.contact.name} {format_on_day(first_day, today=today)}."
    )
    return Reply(ReplyKind.ANSWER, text, rows=rows, link=link)
