"""Run the text analysis stages on one message."""

from dataclasses import dataclass, field
from datetime import date

from dito.assistant.language import mentions, phrases
from dito.assistant.language.amounts import tag_amounts
from dito.assistant.language.clauses import COMMAND_CUE, Mood, split_clauses
from dito.assistant.language.commands import PRONOUN, Command, extract_commands
from dito.assistant.language.conversation import Screen, Signal, classify_screen, classify_signal
from dito.assistant.language.currencies import tag_currencies
from dito.assistant.language.dates import tag_dates
from dito.assistant.language.frequencies import tag_frequencies
from dito.assistant.language.names import NameIndex
from dito.assistant.language.normalize import normalize_text
from dito.assistant.language.topics import Topic, classify_topic
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import CLAUSE_END

VALUE = r"(?:<amount>|<person>|<currency>|<frequency>|<date>|<tab>)"
# The alternative that the user rules out, as in "60, not 50" and "to Sam instead of Ana".
REJECTED_VALUE = compile_pattern(
    rf"(?<=> )(?:, |and |but )?(?:not|instead of|rather than)(?: to| from| in)? {VALUE}",
    rf"(?:not|instead of|rather than)(?: to| from| in)? {VALUE}(?= (?:,|but) )",
    rf"(?:(?<=change it )|(?<=amount ))from {VALUE}(?= to )",
    rf"(?<=change ){VALUE}(?= to (?:<amount>|<person>){CLAUSE_END})",
)
INQUIRY = compile_pattern(
    r"what|how|when|^who|which|did|check(?! card)|(?<!i )see|show|tell me|know|list|view|look|find",
    r"(?:give|get|read|pull up)(?: me)? (?:my|the|an?|all)|^(?:is|are|do i|have i|has|any)",
    r"last(?! thing)|latest|recent|history|rates?|upcoming|review",
)


@dataclass(frozen=True)
class ParsingContext:
    today: date
    contacts: NameIndex = field(default_factory=NameIndex)
    tabs: NameIndex = field(default_factory=NameIndex)
    group_symbol: str = ","
    is_day_first: bool = False
    is_pix_expected: bool = False


@dataclass(frozen=True)
class ParsedMessage:
    words: Utterance
    commands: list[Command]
    topic: Topic | None
    screen: Screen | None
    signal: Signal | None
    has_negated_command: bool
    has_report: bool
    has_question: bool
    has_pronoun: bool
    # True if the message asks to see or know something.
    is_inquiry: bool


def tag_entities(text: str, context: ParsingContext) -> Utterance:
    """Names come before amounts and after dates, so "Flat 4" and "until June" are read whole."""
    words = normalize_text(text, name_words=context.contacts)
    words = phrases.tag_labelled_notes(words)
    words = mentions.tag_pix_keys(words, is_pix_expected=context.is_pix_expected)
    words = mentions.tag_tabs(words, tabs=context.tabs, contacts=context.contacts)
    words = tag_frequencies(words, today=context.today)
    words = tag_dates(
        words, today=context.today, is_day_first=context.is_day_first, name_words=context.contacts
    )
    words = mentions.tag_contacts(words, contacts=context.contacts)
    words = phrases.tag_party_sizes(words)
    words = tag_amounts(words, group_symbol=context.group_symbol)
    return tag_currencies(words)


def parse_message(text: str, context: ParsingContext) -> ParsedMessage:
    words = tag_entities(text, context)
    instruction = phrases.tag_purpose_notes(phrases.tag_funding_sources(words))
    instruction = mentions.tag_unknown_people(instruction, contacts=context.contacts)
    instruction = instruction.remove(REJECTED_VALUE)
    clauses = split_clauses(instruction)
    return ParsedMessage(
        words=mentions.tag_unknown_people(words, contacts=context.contacts),
        commands=extract_commands(clauses, today=context.today),
        topic=classify_topic(words),
        screen=classify_screen(words),
        signal=classify_signal(words),
        has_negated_command=any(
            clause.mood is Mood.NEGATION and clause.words.contains(COMMAND_CUE)
            for clause in clauses
        ),
        has_report=any(clause.mood is Mood.REPORT for clause in clauses),
        has_question=any(clause.mood is Mood.QUESTION for clause in clauses),
        has_pronoun=words.contains(PRONOUN),
        is_inquiry=words.contains(INQUIRY),
    )
