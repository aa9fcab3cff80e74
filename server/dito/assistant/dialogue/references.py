"""Resolve the people and tabs in a draft, or ask which one is meant."""

from itertools import islice
from urllib.parse import urlencode

from dito.assistant.dialogue.state import ClarificationNeededError, Link, Option, SlotName
from dito.assistant.language.entities import Person, TabName
from dito.assistant.language.names import NamedRecord, NameIndex
from dito.assistant.language.normalize import normalize_name

MAX_OPTION_COUNT = 6
MAX_QUOTED_LENGTH = 60


def resolve_person(person: Person, contacts: NameIndex) -> NamedRecord:
    candidates = [
        contacts.records[item] for item in person.candidate_ids if item in contacts.records
    ]
    if person.is_exact and len(candidates) == 1:
        return candidates[0]
    name = person.text[:MAX_QUOTED_LENGTH]
    options = create_contact_options(candidates, contacts)
    if person.is_exact and candidates:
        text = f"Which {name.title() if name.islower() else name} do you mean?"
        if len(candidates) > MAX_OPTION_COUNT:
            text += f" {len(candidates)} contacts match, so a full name or handle helps."
        raise ClarificationNeededError(SlotName.RECIPIENT, text, options=options)
    link = Link(f"Add {name} as a contact", f"/contacts/new?{urlencode({'name': name})}")
    if not candidates:
        text = f"“{name}” isn’t in your contacts. Add them first, or name someone else."
        options = (Option(f"I’ve added {name}", name),)
    elif len(candidates) == 1:
        text = f"“{name}” isn’t in your contacts. Did you mean {candidates[0].name}?"
    else:
        text = f"“{name}” isn’t in your contacts. Did you mean one of these?"
    raise ClarificationNeededError(SlotName.RECIPIENT, text, options=options, link=link)


def create_contact_options(records: list[NamedRecord], contacts: NameIndex) -> tuple[Option, ...]:
    return tuple(_create_contact_option(item, contacts) for item in records[:MAX_OPTION_COUNT])


def get_unique_name(record: NamedRecord, contacts: NameIndex) -> str:
    """Return a name or address that the parser resolves to `record` alone."""
    words = normalize_name(record.name)
    match = contacts.match_words(words)
    is_unique = match and match.ids == (record.id,) and match.word_count == len(words)
    is_plain = all(character.isalpha() or character == " " for character in record.name)
    return record.name if is_unique and is_plain else record.get_address() or record.name


def resolve_tab(tab: TabName | None, tabs: NameIndex) -> NamedRecord:
    candidate_ids = tab.candidate_ids if tab else ()
    candidates = [tabs.records[item] for item in candidate_ids if item in tabs.records]
    if tab and tab.is_exact and len(candidates) == 1:
        return candidates[0]
    link = Link("Open Tabs", "/tabs")
    if not tabs.records:
        raise ClarificationNeededError(SlotName.TAB, "You have no tabs yet.", link=link)
    text = "Which tab?"
    if tab and not tab.is_exact:
        text = f"You have no tab called “{tab.text[:MAX_QUOTED_LENGTH]}”. Which one do you mean?"
    records = islice(candidates or tabs.records.values(), MAX_OPTION_COUNT)
    options = tuple(Option(record.name, record.name) for record in records)
    raise ClarificationNeededError(SlotName.TAB, text, options=options, link=link)


def _create_contact_option(record: NamedRecord, contacts: NameIndex) -> Option:
    text = get_unique_name(record, contacts)
    return Option(record.name if text == record.name else f"{record.name} · {text}", text)
