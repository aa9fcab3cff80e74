"""Split a message into clauses and keep questions, reports and negations from being commands."""

import re
from dataclasses import dataclass
from enum import Enum, auto

from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import PUNCTUATION, SEND_VERB


class Mood(Enum):
    DIRECTIVE = auto()
    QUESTION = auto()
    REPORT = auto()
    NEGATION = auto()


@dataclass(frozen=True)
class Clause:
    words: Utterance
    mood: Mood


COMMAND_VERB = (
    rf"(?:{SEND_VERB}|request(?:ing)?|ask|collect|charge|bill|invoice|split|divide|convert|exchange"
    r"|swap|buy|sell|add|put|take|withdraw|deposit|save|settle|pix|make|set|change|owes?|schedule)"
)
POLITE_START = (
    r"(?:please|(?:can|could|would|will) you|(?:can|could|may) i|let (?:us|me)"
    r"|i (?:\S+ )?(?:want|need|would like|have to|wish))"
)
CLAUSE_START = compile_pattern(
    PUNCTUATION,
    r"but|so|because|cause|since(?! <date>| the)|although|though|before(?= i )|then",
    rf"and(?= (?:{POLITE_START}|now|do not|what|how|(?:he|she|they|i) (?!am |will ))(?!\S))",
    r"(?:and|that|which|who)(?= (?:has|have|did) not )",
    r"(?<=\w )(?<!how )(?<!what )(?<!when )(?<!where )(?<!why )(?<!much )(?:can|could) you",
)
FILLER = (
    rf"(?:{PUNCTUATION}|and|but|so|then|now|also|ok|okay|oh|um|uh|hmm|well|hey|hi|hello|dito|yes"
    r"|yeah|yep|no|wait|sorry|thanks|thank you|great|cool|actually|just|btw|anyway|<date>)"
)
LEADING_FILLER = re.compile(rf"^(?:{FILLER}(?: |$))+")
DIRECTIVE_START = re.compile(rf"(?:{POLITE_START}|{COMMAND_VERB}|i owe|<person> owes)(?!\S)")
# These have the form of a question, a negation or a report, and the force of a request.
INDIRECT_REQUEST = compile_pattern(
    r"(?:how|what) about|why (?:do not (?:you|we)|not)|(?:do not|never) forget to",
    r"(?:is it|would it be) (?:possible|ok|okay) (?:for (?:you|me) )?to|are you able to",
    r"(?:do|would) you mind|do you think you (?:can|could)|if you do not mind",
    r"(?:was |am )?wonder(?:ing)? if (?:you|i) (?:can|could|would)|was hoping|what i (?:want"
    r"|need) is",
    r"(?:did not|have not|forgot to|almost forgot|just remembered)(?= (?:that )?i )",
    r"not (?:right )?(?:now|yet|today|away|at (?:this|the) (?:time|moment))(?= [^.!])",
    r"(?:be|get|it|money|payment|<amount>) (?:sent|paid|transferred|made|requested|moved)",
    r"(?:you|to|please) sent",
)
QUESTION = compile_pattern(
    r"^(?:what|how|why|when|where|who|which|whose)(?! you get a)",
    r"^(?:did|does|has|is|are|was|were|am|should|shall i)",
    r"^(?:do|have|had|would|will) (?:i|we|they|he|she|it|my)|^do you|^have you",
    r"^(?:can|could|will|would) (?:<person>|he|she|they)(?! please)",
    r"(?:know|wonder|wondering|check|see|tell me|sure|confirm|ask|ask <person>) (?:if|whether)",
    r"(?:know|tell me|show me|explain) (?:how|what|why|when|where|who)|how (?:much|many)",
    r"^(?:if|suppose|imagine|say|unless) .*<amount>|can i afford|enough (?:\S+ )?to",
)
REPORT = compile_pattern(
    r"sent|paid|transferred|requested|asked|tried|trying|gave|received|charged|got(?! to)|made",
    r"spent|bought|sold|moved|converted|exchanged|owed|lent|borrowed|said|told|was|were|did|had",
    r"used to|thought|already|usually|always|sometimes|might|noticed|saw|selected|withdrew",
    r"there (?:is|are|seems)|remind me|reminder to|^(?:text|message|email|call)"
    r"|tell <person> (?!to)\S+",
    r"(?:<person>|he|she|they|someone|somebody) (?:(?:will|would|can|could|is|are|wants?|plans?"
    rf"|going|about|to|just|also) )*(?:{SEND_VERB}|sends|pays|gives|request(?:s|ing)?|ask(?:s"
    r"|ing)?)",
    r"<person> owes <person>|thanks? (?:you )?for",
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
    r"not|never|no (?:need|longer|way)|^(?:please )?(?:stop|cancel|undo|reverse|avoid|refuse)",
    rf"(?:to|you) (?:stop|cancel|undo|reverse)|(?:without|instead of|rather than) {COMMAND_VERB}",
    r"nothing|nobody",
)
UNFULFILLED_INTENTION = compile_pattern(r"(?:wanted|meant|needed|intended) to .* but")
COMMAND_VERB_PATTERN = compile_pattern(COMMAND_VERB, r"payment|transfer|want|need|like")
DEBT_QUESTION = compile_pattern(r"^(?:i|<person>) (?:still )?owes? [^.,]*\?$")


def split_clauses(utterance: Utterance) -> list[Clause]:
    clauses: list[Clause] = []
    is_report = utterance.contains(UNFULFILLED_INTENTION)
    for words in utterance.split_before(CLAUSE_START):
        text = LEADING_FILLER.sub("", INDIRECT_REQUEST.sub("please", words.text))
        mood = _classify_mood(text)
        continues_sentence = bool(clauses) and words.tokens[0].text in (",", ":", "then")
        if utterance.matches(DEBT_QUESTION):
            mood = Mood.QUESTION
        elif mood is Mood.DIRECTIVE and (is_report and not clauses):
            mood = Mood.REPORT
        elif mood is Mood.DIRECTIVE and continues_sentence and not DIRECTIVE_START.match(text):
            mood = clauses[-1].mood if _has_content(clauses[-1]) else mood
        clauses.append(Clause(words, mood))
    return clauses


def _has_content(clause: Clause) -> bool:
    """A bare "not now," or "no," does not govern the rest of its sentence."""
    return clause.words.contains(COMMAND_VERB_PATTERN) or clause.mood is not Mood.NEGATION


def _classify_mood(text: str) -> Mood:
    if QUESTION.search(text):
        return Mood.QUESTION
    if NEGATION.search(text):
        return Mood.NEGATION
    if MESSAGE_OBJECT.search(text):
        return Mood.REPORT
    report = REPORT.search(CAUSATIVE.sub("request", text))
    if report is None:
        return Mood.DIRECTIVE
    # The first verb decides: "send Ana the 50 I borrowed" is a command.
    is_command_first = COMMAND_VERB_PATTERN.search(report.string[: report.start()].rstrip())
    return Mood.DIRECTIVE if is_command_first else Mood.REPORT
