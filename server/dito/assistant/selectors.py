from functools import lru_cache

import msgspec
from babel import Locale
from babel.numbers import get_group_symbol
from django.db.models import QuerySet
from django.utils import timezone

from dito.accounts.models import User
from dito.assistant.dialogue.references import get_unique_name
from dito.assistant.dialogue.state import DialogueState, Option, SlotName, Wallet
from dito.assistant.dialogue.wording import create_option, format_currency_name
from dito.assistant.language.names import NamedRecord, NameIndex
from dito.assistant.language.normalize import normalize_name
from dito.assistant.language.parser import ParsingContext
from dito.assistant.models import ChatMessage
from dito.contacts.models import Contact
from dito.contacts.selectors import list_contacts
from dito.core.currencies import Currency
from dito.core.text import normalize_search_text
from dito.ledger.selectors import get_wallet_balances
from dito.proposals.models import ProposalState
from dito.proposals.services import PROPOSAL_LIFETIME
from dito.tabs.selectors import list_tabs

SUGGESTION_COUNT = 4


def list_messages(*, user: User) -> QuerySet[ChatMessage]:
    return ChatMessage.objects.filter(user=user).select_related("proposal").defer("dialogue_state")


def get_dialogue_state(*, user: User) -> DialogueState:
    """Return the state after the latest reply. It lasts as long as a Proposal does."""
    stored_state = (
        user.chat_messages.filter(created_at__gt=timezone.now() - PROPOSAL_LIFETIME)
        .order_by("-created_at")
        .values_list("dialogue_state", flat=True)
        .first()
    )
    try:
        state = msgspec.convert(stored_state or {}, DialogueState)
    except msgspec.ValidationError:
        # A release that changes the state's fields restarts the dialogues in progress.
        return DialogueState()
    open_proposals = user.proposals.filter(
        state=ProposalState.PROPOSED, expires_at__gt=timezone.now()
    )
    if state.proposal_id and not open_proposals.filter(id=state.proposal_id).exists():
        return DialogueState(queued_commands=state.queued_commands, last_person=state.last_person)
    return state


def get_pending_slot(*, user: User) -> SlotName | None:
    """Return what the assistant's latest question asked for."""
    return get_dialogue_state(user=user).pending_slot


def get_wallet(*, user: User) -> Wallet:
    contacts = _list_records(list_contacts(user=user).order_by("-last_used_at", "-id"))
    tabs = list(
        list_tabs(user=user).order_by("-last_activity_at").values_list("id", "name", "currency")
    )
    group_symbol, is_day_first = _get_locale_conventions(user.locale)
    balances = get_wallet_balances(user_id=user.id)
    return Wallet(
        parsing=ParsingContext(
            today=timezone.localdate(timezone=user.zone_info),
            contacts=NameIndex(contacts),
            tabs=NameIndex(NamedRecord(tab_id, name) for tab_id, name, _ in tabs),
            group_symbol=group_symbol,
            is_day_first=is_day_first,
        ),
        display_currency=user.display_currency,
        balances_minor={currency: amount for currency, amount in balances.items() if amount},
        tab_currencies={tab_id: currency for tab_id, _, currency in tabs},
    )


def list_suggestions(*, user: User) -> list[Option]:
    """Return first messages that work with the user's own contacts, tabs and balances."""
    contacts = list_contacts(user=user).filter(counterparty__isnull=False)
    recent = _list_records(contacts.order_by("-last_used_at", "-id")[:2])
    names = [_get_short_name(user, record) for record in recent]
    held = [code for code, amount in get_wallet_balances(user_id=user.id).items() if amount]
    source = next(iter(held), user.display_currency)
    target = Currency.EUR if source == Currency.USD else Currency.USD
    source_name = "dollars" if source == Currency.USD else format_currency_name(source)
    texts = [
        *(f"Send {name} 20 {source_name}" for name in names[:1]),
        *([f"Split 90 {source_name} with {' and '.join(names)}"] if names else []),
        *(["Who owes what?"] if list_tabs(user=user).exists() else []),
        "How much did I spend this month?" if held else "How do I add funds?",
        f"What’s 100 {source_name} in {format_currency_name(target)}?",
        "What’s my balance?",
        "What’s the savings rate?",
    ]
    return [create_option(text) for text in texts[:SUGGESTION_COUNT]]


def _list_records(contacts: QuerySet[Contact]) -> list[NamedRecord]:
    rows = contacts.values_list("id", "name", "counterparty__handle", "email")
    return [NamedRecord(row_id, name, handle or "", email) for row_id, name, handle, email in rows]


def _get_short_name(user: User, record: NamedRecord) -> str:
    """Return the contact's first name, or more if that would be ambiguous."""
    first_name = record.name.split()[0]
    term = normalize_search_text(first_name)
    namesakes = NameIndex(
        _list_records(list_contacts(user=user).filter(search_name__contains=term))
    )
    match = namesakes.match_words(normalize_name(first_name))
    is_unique = first_name.isalpha() and match is not None and match.ids == (record.id,)
    return first_name if is_unique else get_unique_name(record, namesakes)


@lru_cache(maxsize=256)
def _get_locale_conventions(locale_tag: str) -> tuple[str, bool]:
    """Return the digit grouping symbol, and whether a short date starts with the day."""
    locale = Locale.parse(locale_tag, sep="-")
    return get_group_symbol(locale), locale.date_formats["short"].pattern.startswith("d")
