"""Group the directive clauses of a message into commands, one for each payment."""

from dataclasses import dataclass
from datetime import date

from dito.assistant.language.certainty import count_unknown_words, is_uncertain
from dito.assistant.language.clauses import Clause, Mood
from dito.assistant.language.entities import Amount, Mention, PixTarget
from dito.assistant.language.intents import (
    LEADING_SEND,
    OWN_REQUEST,
    Action,
    Intent,
    classify_intent,
)
from dito.assistant.language.slots import (
    Slots,
    extract_slots,
    names_other_account,
)
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import COMMAND_VERB, PUNCTUATION

MAX_UNKNOWN_WORD_COUNT = 4
ACTIONS_WITHOUT_RECIPIENT = {Action.EXCHANGE, Action.SAVINGS_IN, Action.SAVINGS_OUT}
SEGMENT_START = compile_pattern(PUNCTUATION, r"and|then|also|plus|but|actually|no|sorry|i mean")
EDGE_CONNECTOR = compile_pattern(rf"{PUNCTUATION}|and|then|also|plus|but|another")
RETRACTION = compile_pattern(
    r"actually|instead|rather|sorry|oops|wait|i mean|i meant|correction|^no|, no|scratch that"
)
CORRECTION = compile_pattern(
    RETRACTION.pattern,
    r"(?:make|change|set|switch|update|bump|raise|lower) (?:it|that|this|the)|should be",
)
BACK_REFERENCE = compile_pattern(r"it|that|this|same|the (?:money|payment|transfer|request|amount)")
CONTINUATION = compile_pattern(r"(?:send|transfer) (?:it|this|that)|with <person>")
PRONOUN = compile_pattern(r"him|her(?! name)|them|he|she")
ADDITION = compile_pattern(r"^(?:and|add|include|plus|also)|too|as well")
REMOVAL = compile_pattern(r"(?:remove|without|drop|except|exclude) <person>")
VERB = compile_pattern(r"i owe", COMMAND_VERB)
OWN_EXPENSE = compile_pattern(
    r"i(?: just| have| already)? (?:paid|spent|covered|got|bought)",
    r"(?<!balance )was <amount>",
)
OTHER_PAYER = compile_pattern(
    r"(?:<person>|he|she|they)(?: just| has| already)? (?:paid|spent|covered|bought)",
    r"paid(?: for)? by (?!me)\S+",
)
UNEQUAL_SPLIT = compile_pattern(
    r"%|\d+/\d+(?<!50/50)|percent|shares|unevenly|unequally|each|apiece|per person"
)
FURTHER_PAYMENT = compile_pattern(r"^(?:and|also|then) pay (?:the|my|rent)")
# Wording that contradicts each direction, as in "transfer 50 from Ana".
CONTRADICTIONS = {
    Action.SEND: compile_pattern(r"(?<!<note> )from <person>", rf"{OWN_REQUEST}(?! (?:that )?you)"),
    Action.REQUEST: compile_pattern(
        r"(?:request|requesting|ask for|send me)(?: \S+){0,2} transfer.* to <person>",
        r"transfer request.* to <person>|<funding> .*to <person>",
        r"request(?:ing)? to (?:make|send|pay|transfer)",
        r"request .*be (?:sent|paid|transferred).* to <person>",
        r"borrow .*to <person>",
        rf"{LEADING_SEND}(?!.* (?:request|invoice|bill|reminder)(?!\S))",
    ),
}
OUTGOING_PAYMENT = compile_pattern(
    r"(?:send|pay|transfer|give) (?:<person> <amount>|<amount> .*to <person>)",
    r"(?:make|send) a payment(?! request).* to <person>",
)
ENTITY_OR_FILLER = compile_pattern(
    rf"<\w+>|{PUNCTUATION}|please|thanks(?! <person>)|ok|okay|yes|too|just|only|now|once",
    r"to|from|for|in|on|with|and|my|the|until|starting|use|how|what|about|let|us|do|say",
)


@dataclass(frozen=True)
class Command:
    """A request for a money action, or with no `intent`, values for the one in progress."""

    words: Utterance
    intent: Intent | None
    slots: Slots
    # The command in the user's words, complete enough to be sent again on its own.
    text: str

    def is_complete(self) -> bool:
        """Return whether the command has an action, an amount and a destination."""
        if self.intent is None:
            return False
        slots = self.slots
        has_destination = (
            self.intent.action in ACTIONS_WITHOUT_RECIPIENT or slots.people or slots.tab
        )
        return bool(slots.pix_target or (slots.amount and has_destination))

    def states_whole_payment(self) -> bool:
        """Return False for "send it to Ana for 50", which completes an earlier command."""
        return self.is_complete() and not self.words.contains(CONTINUATION)

    def has_values(self) -> bool:
        return bool(self.slots.amount or self.slots.people or self.slots.tab)

    def is_correction(self) -> bool:
        return self.words.contains(CORRECTION)

    def is_retraction(self) -> bool:
        """Return True for "actually" and "instead", but not for "make it private"."""
        return self.words.contains(RETRACTION)

    def amends_previous(self) -> bool:
        """Return whether this corrects an earlier command of its message, or adds a payment."""
        if self.slots.people:
            return self.is_retraction() and not self.adds_people()
        return self.is_correction()

    def refers_back(self) -> bool:
        return self.is_correction() or self.words.contains(BACK_REFERENCE)

    def has_pronoun(self) -> bool:
        return self.words.contains(PRONOUN)

    def adds_people(self) -> bool:
        return self.words.contains(ADDITION)

    def removes_people(self) -> bool:
        return self.words.contains(REMOVAL)

    def has_only_values(self) -> bool:
        return not self.words.remove(ENTITY_OR_FILLER)

    def is_off_topic(self) -> bool:
        """Keep "book a table for 4" from answering "How much?"."""
        allowed_count = MAX_UNKNOWN_WORD_COUNT if self.slots.currency or self.slots.people else 0
        return count_unknown_words(self.words) > allowed_count

    def is_uncertain(self) -> bool:
        has_no_recipient = (
            self.intent is not None and self.intent.action in ACTIONS_WITHOUT_RECIPIENT
        )
        return (has_no_recipient and bool(self.slots.people)) or is_uncertain(self.words)

    def names_other_account(self) -> bool:
        return names_other_account(self.words)

    def contradicts(self, action: Action | None) -> bool:
        return action in CONTRADICTIONS and self.words.contains(CONTRADICTIONS[action])

    def describes_outgoing_payment(self) -> bool:
        return self.words.contains(OUTGOING_PAYMENT)

    def is_unequal_split(self) -> bool:
        return self.words.contains(UNEQUAL_SPLIT) or self.words.contains(OTHER_PAYER)


def extract_commands(clauses: list[Clause], *, today: date) -> list[Command]:
    words = _select_instruction_words(clauses)
    groups: list[Utterance] = []
    for segment in words.split_before(SEGMENT_START) if words else []:
        if groups and not _starts_new_command(groups[-1], segment):
            groups[-1] += segment
        else:
            groups.append(segment)
    return [_create_command(group, groups[0], today) for group in groups]


def _select_instruction_words(clauses: list[Clause]) -> Utterance:
    source = clauses[0].words.source
    directives = [clause for clause in clauses if clause.mood is Mood.DIRECTIVE]
    words = sum((clause.words for clause in directives), Utterance(source, ()))
    if classify_intent(words) != Intent(Action.SPLIT):
        return words
    # "I paid 90 for dinner, split it with Ana" states its amount in a report.
    selected = [
        clause.words
        for clause in clauses
        if clause.mood is Mood.DIRECTIVE
        or clause.words.contains(OTHER_PAYER)
        or (
            clause.mood is Mood.REPORT
            and clause.words.contains(OWN_EXPENSE)
            and not words.get_entity(Amount)
        )
    ]
    return sum(selected, Utterance(source, ()))


def _has_target(words: Utterance) -> bool:
    return any(isinstance(token.entity, Mention | PixTarget) for token in words.tokens)


def _starts_new_command(current: Utterance, segment: Utterance) -> bool:
    current_amount, amount = current.get_entity(Amount), segment.get_entity(Amount)
    current_intent, intent = classify_intent(current), classify_intent(segment)
    if segment.contains(CORRECTION):
        return bool(current_amount and amount) or (_has_target(current) and _has_target(segment))
    if current_amount and amount:
        return (_has_target(current) and _has_target(segment)) or bool(
            intent and intent.is_explicit and amount != current_amount
        )
    if segment.get_entity(PixTarget) and current.get_entity(PixTarget):
        return True
    if current_amount and segment.contains(FURTHER_PAYMENT):
        return True
    if not (current_intent and intent and intent.is_explicit) or intent == current_intent:
        return False
    if current_intent.action is Action.EXCHANGE and _has_target(segment):
        return True
    is_self_contained = intent.action not in (Action.SEND, Action.REQUEST, Action.SPLIT)
    return (_has_target(current) and _has_target(segment)) or (
        is_self_contained and bool(current_amount or _has_target(current))
    )


def _create_command(words: Utterance, first_group: Utterance, today: date) -> Command:
    text = _trim_connectors(words).get_source_text()
    verb = first_group.find_span(VERB)
    if verb and words is not first_group and not words.contains(VERB):
        text = f"{verb.get_group().get_source_text()} {text}"
    return Command(words, classify_intent(words), extract_slots(words, today=today), text)


def _trim_connectors(words: Utterance) -> Utterance:
    while words and words.get_slice(0, 1).matches(EDGE_CONNECTOR):
        words = words.get_slice(1)
    while words and words.get_slice(-1).matches(EDGE_CONNECTOR):
        words = words.get_slice(0, -1)
    return words
