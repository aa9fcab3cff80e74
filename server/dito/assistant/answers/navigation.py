"""Links to the screen, or the record, where the user can do what they asked."""

from dataclasses import replace
from urllib.parse import urlencode

from dito.accounts.models import User
from dito.assistant.dialogue.money import MAX_AMOUNT, SUPPORTED_CURRENCIES
from dito.assistant.dialogue.replies import create_navigation_reply
from dito.assistant.dialogue.state import Link, Navigation, Reply
from dito.assistant.language.conversation import Screen
from dito.assistant.language.entities import Amount
from dito.contacts.selectors import get_contact
from dito.core.currencies import get_decimal_count
from dito.payments.models import RequestStatus
from dito.payments.request_selectors import list_money_requests
from dito.recurring.models import ScheduleStatus
from dito.recurring.selectors import list_schedules


def answer_navigation(*, user: User, navigation: Navigation) -> Reply:
    screen, contact_id = navigation.screen, navigation.contact_id
    reply = create_navigation_reply(screen)
    if screen in (Screen.ADD_FUNDS, Screen.WITHDRAW) and reply.link and navigation.amount:
        return replace(reply, link=_add_amount(reply.link, navigation.amount))
    if screen is Screen.RECURRING and contact_id:
        schedules = list_schedules(user=user).filter(contact_id=contact_id)
        ids = list(schedules.exclude(status=ScheduleStatus.ENDED).values_list("id", flat=True)[:2])
        if len(ids) == 1:
            return replace(reply, link=Link("Open the transfer", f"/recurring/{ids[0]}"))
    if screen is Screen.REQUESTS and contact_id:
        other_id = get_contact(user=user, contact_id=contact_id).counterparty_id
        requests = list_money_requests(
            user=user, direction=navigation.direction, status=RequestStatus.OPEN
        )
        ids = [item.id for item in requests if other_id in (item.payer_id, item.requester_id)]
        if len(ids) == 1:
            text = "I haven’t changed that request. Open it to pay, decline or cancel it."
            return replace(reply, text=text, link=Link("Open the request", f"/requests/{ids[0]}"))
    return reply


def _add_amount(link: Link, amount: Amount) -> Link:
    if amount.currency is None or amount.currency.code not in SUPPORTED_CURRENCIES:
        return link
    query: dict[str, object] = {"currency": amount.currency.code}
    if amount.value and amount.value <= MAX_AMOUNT:
        query["amountMinor"] = int(amount.value.scaleb(get_decimal_count(amount.currency.code)))
    return replace(link, path=f"{link.path}?{urlencode(query)}")
