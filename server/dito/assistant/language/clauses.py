"""Split a message into clauses and keep questions, reports and negations from being commands."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import COMMAND_VERB, PUNCTUATION, SEND_VERB


class Mood(Enum):
    DIRECTIVE = auto()
    QUESTION = auto()
    REPORT = auto()
    NEGATION = auto()


@dataclass(frozen=True)
class Clause:
    words: Utterance
    mood: Mood


GOVERNING_MOODS = (Mood.QUESTION, Mood.NEGATION)
POLITE_START = (
    r"(?:please|(?:can|could|would|will) you|(?:can|could|may) i|let (?:us|me)"
    r"|i (?:\S+ )?(?:want|need|would like|have to|wish))"
)
PAYMENT_NOUN = r"(?:payment|transfer|transaction|request)"
THIRD_PARTY = r"(?:<person>|he|she|they|someone|somebody)"
AUXILIARY = r"(?:will|would|can|could|is|are|wants?|plans?|going|about|to|just|also)"

CLAUSE_START = compile_pattern(
    PUNCTUATION,
    r"but|so|because|cause|since(?! <date>| the)|although|though|before(?= i )|then",
    rf"and(?= (?:{POLITE_START}|now|do not|what|how|it is|(?:he|she|they|i)(?! am | will ))(?!\S))",
    r"(?<=\w )now(?= (?:please|send|pay|transfer|request) )",
    r"(?:and|that|which|who)(?= (?:has|have|did) not )",
    r"(?<=\w )(?<!if )i(?= (?:also |just |still |now )?(?:want|need|would like|have to|wish"
    r"|must) )",
    r"and(?= (?:also )?(?:want|need|would like) to )",
    r"(?<=\w )(?<!how )(?<!what )(?<!when )(?<!where )(?<!why )(?<!much )(?:can|could) you",
)
FILLER = (
    rf"(?:{PUNCTUATION}|and|but|so|then|now|also|ok|okay|oh|um|uh|hmm|well|hey|hi|hello|dito|yes"
    r"|yeah|yep|no(?! way| need)|wait|sorry|thanks|thank you|great|cool|actually|just|btw|<date>)"
)
LEADING_FILLER = re.compile(rf"^(?:{FILLER}(?: |$))+")
DIRECTIVE_START = re.compile(rf"(?:{POLITE_START}|{COMMAND_VERB}|i owe|<person> owes)(?!\S)")
# These have the form of a question, a negation or a report, and the force of a request.
INDIRECT_REQUEST = compile_pattern(
    r"(?:how|what) about|why (?:do not (?:you|we)|not)|(?:do not|never) forget to",
    r"(?:is it|would it be) (?:possible|ok|okay) (?:for (?:you|me) )?to|are you able to",
    r"(?:do|would) you mind|do you think you (?:can|could)|if you do not mind",
    r"(?:was |am )?wonder(?:ing)? if (?:you|i) (?:can|could|would)|was hoping",
    r"what i (?:want|need|would like)(?: to do)? is",
    r"not (?:right )?(?:now|yet|today|away|at (?:this|the) (?:time|moment))(?= [^.!])",
    r"(?:be|get|it|money|payment|<amount>) (?:sent|paid|transferred|made|requested|moved)",
    r"(?:you|to|please) sent|amount (?:sent|paid|transferred|requested)|not (?:be )?(?:public"
    r"|private)",
    r"is there (?:a|any) way (?:to|(?:i|you) (?:can|could))|(?:(?:show|tell) me )?how (?:do i"
    r"|can i|to)(?!.* <amount>)",
    r"(?:see|tell me|know) if (?:i|you) (?:can|could)(?!.* <amount>)",
    r"(?:was|am) supposed to|(?:almost )?(?:forgot|remembered)(?: that)? i had to",
)
QUESTION = compile_pattern(
    r"^(?:what|how|why|when|where|who|which|whose)(?! you get a)",
    r"^(?:did|does|has(?! to)|is(?! for| going)|are|was|were|(?:am|should|shall) (?:i|we))",
    r"^(?:do|have|had|would|will) (?:i|we|they|he|she|my)|^(?:would|will) it|^(?:do|have) you",
    r"^(?:can|could|will|would) (?:<person>|he|she|they)(?! please)",
    r"(?:know|wonder|wondering|check|see|tell me|sure|confirm|ask|ask <person>) (?:if|whether)",
    r"(?:know|tell me|show me|explain) (?:how|what|why|when|where|who)|how (?:much|many)",
    r"^(?:if|suppose|imagine|unless) .*<amount>|can i afford|enough (?:\S+ )?to",
    r"(?:show|find|track|list|view|check|search|look up|look for|status of)(?: me)?"
    rf" (?:my|the|that)(?: \S+){{0,2}} {PAYMENT_NOUN}",
)
REPORT = compile_pattern(
    r"sent|paid|payed|transferred|requested|asked|tried|trying|gave|received|charged|made",
    r"spent|bought|sold|moved|converted|exchanged|owed|lent|borrowed|said|told|was|were|did|had",
    r"got(?! to)|used to|thought|already|usually|always|sometimes|might|noticed|saw|withdrew",
    r"there (?:is|are|seems)|remind me|reminder to|^(?:text|message|email|call)",
    r"tell <person> (?!to)\S+|<person> owes <person>|thanks? (?:you )?for|have been",
    r"i (?:only |still |now )?have (?:about |only )?<amount>|balance is",
    rf"{THIRD_PARTY} (?:{AUXILIARY} )*(?:{SEND_VERB}|sends|pays|gives)",
    rf"{THIRD_PARTY} (?:{AUXILIARY} )*(?:request|ask)(?:s|ing)?",
)
# These describe a payment that already exists, whichever verb comes first.
EXISTING_PAYMENT = compile_pattern(
    rf"{PAYMENT_NOUN} .*(?:failed|pending|declined|arrived|bounced|stuck|missing|rejected|went)",
    rf"^(?:(?:my|the|that) (?:\S+ )?)?{PAYMENT_NOUN} (?:(?:to|of|from) \S+ )*(?:was|has)",
    rf"(?:refund|reverse|dispute|edit|change|update) my(?: \S+){{0,2}} {PAYMENT_NOUN}",
    r"^i (?:send|pay|give|transfer) .*<frequency>",
)
# In "have Ana send me 60" and "Ana, send me 60" the other person is asked, not described.
CAUSATIVE = compile_pattern(
    r"(?:have|get|make|let|ask|tell|remind|need|want|like|request|for|that)"
    r" (?:<person>|someone|somebody)",
    rf"^<person> {SEND_VERB}",
)
MESSAGE_OBJECT = compile_pattern(
    r"send(?: <person>)? (?:an?|my|the|this)(?: \S+)? (?:text|message|email|photo|picture|location)"
)
NEGATION = compile_pattern(
    r"not|never|no (?:need|longer|way)|nothing|nobody|refuse|hold off",
    r"(?:^|please |to |you )(?:stop|cancel|undo|reverse|avoid)",
    rf"(?:without|instead of|rather than) {COMMAND_VERB}",
)
# The verb of "do not, under any circumstances, send" is in a later clause.
OPEN_NEGATION = compile_pattern(r"(?:do not|never)(?: ever)?$")
UNFULFILLED_INTENTION = compile_pattern(
    r"(?:wanted|meant|needed|intended) to .* but (?:it|i|only|the|they|he|she|<person>)"
)
COMMAND_CUE = compile_pattern(COMMAND_VERB, r"payment|transfer|want|need|like")
DEBT_QUESTION = compile_pattern(r"^(?:i|<person>) (?:still )?owes? [^.,]*\?$")


def split_clauses(utterance: Utterance) -> list[Clause]:
    if utterance.matches(DEBT_QUESTION):
        return [Clause(utterance, Mood.QUESTION)]
    if utterance.contains(UNFULFILLED_INTENTION):
        return [Clause(utterance, Mood.REPORT)]
    clauses: list[Clause] = []
    is_negation_open = False
    for words in utterance.split_before(CLAUSE_START):
        text = LEADING_FILLER.sub("", INDIRECT_REQUEST.sub("please", words.text))
        continues_sentence = bool(clauses) and words.tokens[0].text in (",", ":", "then")
        is_negation_open = continues_sentence and (
            is_negation_open or clauses[-1].words.contains(OPEN_NEGATION)
        )
        mood = Mood.NEGATION if is_negation_open else _classify_mood(text)
        if mood is Mood.DIRECTIVE and continues_sentence and not DIRECTIVE_START.match(text):
            mood = _get_inherited_mood(clauses[-1])
        elif clauses and words.tokens[0].text == "i" and clauses[-1].mood in GOVERNING_MOODS:
            # "I don't think I need to pay" and "do I need to pay" are one statement.
            mood = clauses[-1].mood
        clauses.append(Clause(words, mood))
    return clauses


def _get_inherited_mood(previous: Clause) -> Mood:
    """A bare "not now," does not govern the rest of its sentence."""
    is_bare_negation = previous.mood is Mood.NEGATION and not previous.words.contains(COMMAND_CUE)
    return Mood.DIRECTIVE if is_bare_negation else previous.mood


def _classify_mood(text: str) -> Mood:
    if QUESTION.search(text):
        return Mood.QUESTION
    if NEGATION.search(text):
        return Mood.NEGATION
    if MESSAGE_OBJECT.search(text) or EXISTING_PAYMENT.search(text):
        return Mood.REPORT
    report = REPORT.search(CAUSATIVE.sub("request", text))
    if report is None:
        return Mood.DIRECTIVE
    # The first verb decides: "send Ana the 50 I borrowed" is a command.
    is_command_first = COMMAND_CUE.search(report.string[: report.start()].rstrip())
    return Mood.DIRECTIVE if is_command_first else Mood.REPORT
