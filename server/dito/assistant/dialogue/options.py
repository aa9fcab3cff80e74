"""Read an answer to a clarifying question: a chip chosen in words, or a bare name."""

from dataclasses import replace

from dito.assistant.dialogue.schedules import ONCE_OPTION
from dito.assistant.dialogue.state import DialogueState, Option, SlotName
from dito.assistant.language.commands import Command
from dito.assistant.language.conversation import Signal, parse_option_index
from dito.assistant.language.entities import Person, TabName
from dito.assistant.language.intents import Action
from dito.assistant.language.mentions import create_unknown_person
from dito.assistant.language.normalize import normalize_name, normalize_text
from dito.assistant.language.parser import ParsedMessage, ParsingContext, parse_message
from dito.assistant.language.slots import Slots, extract_slots
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import PUNCTUATION

MAX_NAME_WORD_COUNT = 3
NAME_ANSWER_FILLER = compile_pattern(
    PUNCTUATION, r"please|thanks|it is|to|with|from|for|my|the|i mean|i meant|no|yes|one|tab"
)
# Out of context these are reports or questions. After the assistant has asked, they are answers.
INDIRECT_AMOUNT = compile_pattern(
    r"(?:(?:it|the (?:amount|total)) was(?: for)?|(?:he|she|they|i) (?:borrowed|lent \S+)"
    rf"|how does|is|would) <amount>(?: sound| ok| okay| work| possible)?(?: {PUNCTUATION})?",
    rf"<amount> is how much i(?: \w+){{1,4}}(?: {PUNCTUATION})?",
)
INDIRECT_PAYER = compile_pattern(
    r"<person> (?:is|will|will be) (?:pay|send)(?:ing)?(?: me)?(?: it| the money| <amount>)?"
    rf"(?: {PUNCTUATION})?"
)


def substitute_answer(
    message: ParsedMessage, *, state: DialogueState, context: ParsingContext
) -> ParsedMessage:
    """Return what `message` stands for as an answer to the pending question."""
    if state.pending_slot is None:
        return message
    if option := _select_option(message, state):
        message = parse_message(option.text, context)
    if message.signal is not None:
        return message
    words = normalize_text(message.words.source).remove(NAME_ANSWER_FILLER)
    if state.pending_slot is SlotName.TAB and (tab := _match_tab(message, words, context)):
        return _create_answer(message, tab, Slots(tab=tab))
    if _is_indirect_answer(message, state):
        slots = extract_slots(message.words, today=context.today)
        return replace(message, commands=[Command(message.words, None, slots, "")], topic=None)
    is_name_expected = state.pending_slot is SlotName.RECIPIENT and message.topic is None
    has_entity = any(token.entity for token in message.words.tokens)
    if not is_name_expected or has_entity or len(words.tokens) > MAX_NAME_WORD_COUNT:
        return message
    person = create_unknown_person(words, contacts=context.contacts)
    return _create_answer(message, person, Slots(people=(person,))) if person else message


def _is_indirect_answer(message: ParsedMessage, state: DialogueState) -> bool:
    if state.pending_slot is SlotName.AMOUNT:
        return message.words.matches(INDIRECT_AMOUNT)
    is_request = state.draft is not None and state.draft.action is Action.REQUEST
    return is_request and message.words.matches(INDIRECT_PAYER)


def _select_option(message: ParsedMessage, state: DialogueState) -> Option | None:
    options = state.options
    if message.signal is Signal.AFFIRM and (len(options) == 1 or ONCE_OPTION in options):
        return options[0]
    words = normalize_text(message.words.source)
    for option in options:
        if words.text == normalize_text(option.label).text:
            return option
    index = parse_option_index(words, allows_cardinal=state.pending_slot is not SlotName.AMOUNT)
    return options[index] if index is not None and -len(options) <= index < len(options) else None


def _match_tab(message: ParsedMessage, words: Utterance, context: ParsingContext) -> TabName | None:
    typed_name = normalize_name(message.words.source)
    ids = tuple(
        record.id
        for record in context.tabs.records.values()
        if normalize_name(record.name) == typed_name
    )
    match = context.tabs.match_words([token.text for token in words.tokens])
    if not ids and match and match.word_count == len(words.tokens):
        ids = match.ids
    return TabName(message.words.source, ids, is_exact=True) if ids else None


def _create_answer(message: ParsedMessage, name: Person | TabName, slots: Slots) -> ParsedMessage:
    words = message.words.replace_range(0, len(message.words.tokens), name)
    command = Command(words, None, slots, words.source)
    return replace(message, words=words, commands=[command], topic=None, screen=None)
