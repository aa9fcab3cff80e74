"""Recognize replies that steer the conversation, and requests for another screen."""

import re
from enum import Enum, auto

from dito.assistant.language.utterance import Utterance, compile_pattern, join_alternatives
from dito.assistant.language.vocabulary import PUNCTUATION


class Signal(Enum):
    AFFIRM = auto()
    DENY = auto()
    CANCEL = auto()
    THANKS = auto()
    GREETING = auto()


class Screen(Enum):
    ADD_FUNDS = auto()
    WITHDRAW = auto()
    NEW_CONTACT = auto()
    CONTACTS = auto()
    TABS = auto()
    RECURRING = auto()
    REQUESTS = auto()
    PIX = auto()
    SAVINGS = auto()
    PROFILE = auto()
    FEES = auto()


FILLER = compile_pattern(
    PUNCTUATION, r"please|oh|um|uh|hmm|well|actually|just|dito|then|wait|sorry"
)
YES = join_alternatives(
    r"yes|yeah|yep|yup|y|sure|ok|okay|correct|right|exactly|that one|him|her",
    r"(?:i )?confirm|confirmed|approve|go ahead|go for it|proceed",
    r"(?:do|send|pay|confirm|approve) (?:it|that)(?: now)?",
    r"(?:that is|sounds|looks) (?:right|good|correct|fine|it)",
)
NO = join_alternatives(
    r"no|nope|nah|n|neither|none(?: of them| of those)?",
    r"(?:that is )?wrong(?: person| one)?|not <person>|someone else",
)
CANCEL_VERB = join_alternatives(
    r"never mind|cancel|forget|scrap|scratch|stop|abort|undo|leave|nothing|not now|start over",
    r"(?:i )?changed my mind|do not(?: bother| do| send| pay)?",
)
CANCEL_OBJECT = r"(?:it|that|this|everything|the (?:payment|transfer|request|proposal))"
CANCELLATION = rf"{CANCEL_VERB}(?: about)?(?: {CANCEL_OBJECT})?"
GRATITUDE = r"(?:thanks|thank you|cheers)(?: a lot| so much| very much)?"
GREETING = join_alternatives(
    r"(?:hi|hello|hey|yo|good (?:morning|afternoon|evening))(?: there)?|help(?: me)?",
    r"what (?:else )?can (?:you do|i (?:ask|say|do))(?: for me| you| here)?",
)
SIGNAL_RULES: tuple[tuple[re.Pattern[str], Signal], ...] = (
    (
        re.compile(rf"(?:(?:no|ok|okay) )*(?:{CANCELLATION} ?){{1,4}}(?:{GRATITUDE})?"),
        Signal.CANCEL,
    ),
    (re.compile(rf"(?:(?:great|cool|perfect|ok|okay) )?{GRATITUDE}|(?:good)?bye"), Signal.THANKS),
    (re.compile(rf"(?:{YES}(?: |$)){{1,4}}(?:{GRATITUDE})?"), Signal.AFFIRM),
    (re.compile(rf"(?:{NO}(?: |$)){{1,4}}(?:{GRATITUDE})?"), Signal.DENY),
    (re.compile(GREETING), Signal.GREETING),
)
TRAILING_CANCELLATION = compile_pattern(
    rf"(?:{PUNCTUATION}|actually|no|wait|but) {CANCELLATION}(?: {PUNCTUATION}| thanks| please)*$",
    r"(?:just kidding|jk|, not|or not)(?: [.!])*$",
)
OPTION_NUMBER = re.compile(
    r"(?:(?:i mean|i meant|it is|to|use|pick|choose|take|do|with|go|send|the|number|option) )*"
    r"(?:(?P<number>\d)(?P<suffix>st|nd|rd|th)?|(?P<last>last|latter)|former|top|one)"
    r"(?: one| option| contact| 1st)?"
)

# With nothing in progress, this is about a transfer that already repeats.
STOP_TRANSFER = compile_pattern(
    r"(?:stop|pause|resume|skip|cancel) (?:the|my)(?: next)? (?:transfer|payment)s? to <person>",
    r"(?:stop|pause) (?:paying|sending)(?: money)?(?: to)? <person>",
)
OWN_REQUEST_CHANGE = compile_pattern(r"cancel|my request")
OWN_BALANCE = r"(?:to|into) my (?:\S+ )?(?:balance|wallet|account)"
SCREEN_PATTERNS = {
    Screen.RECURRING: compile_pattern(
        r"(?:pause|resume|stop|cancel|delete|skip|edit|end|change my)(?: \S+){0,4}"
        r" (?:recurring|scheduled|schedule|<frequency>|repeating|standing)"
    ),
    Screen.REQUESTS: compile_pattern(
        r"(?:pay|decline|reject|accept|approve|cancel)"
        r" (?:the|my|that|his|her|their|<person> 's)(?: \S+)? requests?"
    ),
    Screen.NEW_CONTACT: compile_pattern(
        r"(?:add|create|new|save)(?: \S+){0,4} contact|add \S+ to my contacts"
    ),
    Screen.CONTACTS: compile_pattern(
        r"(?:show|open|list|edit|delete|remove|see|are)(?: \S+){0,2} contacts?"
    ),
    Screen.TABS: compile_pattern(
        r"(?:create|start|new|open an?|make an?|leave)(?: \S+){0,3} (?:tab|<tab>)"
    ),
    Screen.FEES: compile_pattern(
        r"(?:what (?:is|are) (?:the|your)|is there a|any) fees?|it cost to"
    ),
    Screen.PIX: compile_pattern(r"scan|qr|pay in brazil|set up pix"),
    Screen.SAVINGS: compile_pattern(r"savings terms|(?:open|eligible for) savings"),
    Screen.ADD_FUNDS: compile_pattern(
        r"(?:add|deposit|load)(?: some| more)? (?:funds|money|cash|<amount>)"
        rf"(?=$| [.?!]| please| from| with| using| {OWN_BALANCE})",
        r"top up(?! (?:my )?savings)|fund my",
    ),
    Screen.WITHDRAW: compile_pattern(r"(?:withdraw|cash out)(?!.* savings?(?!\S))"),
    Screen.PROFILE: compile_pattern(
        r"(?:sign|log)(?: me)? out|display currency|notifications?|settings|profile|my handle",
        r"(?:delete|close|erase) my (?:account|data)|(?:add|link|remove)(?: \S+){1,2} card",
    ),
}


def classify_signal(words: Utterance) -> Signal | None:
    if words.contains(TRAILING_CANCELLATION):
        return Signal.CANCEL
    text = words.remove(FILLER).text
    return next((signal for pattern, signal in SIGNAL_RULES if pattern.fullmatch(text)), None)


def classify_screen(words: Utterance) -> Screen | None:
    return next(
        (screen for screen, pattern in SCREEN_PATTERNS.items() if words.contains(pattern)), None
    )


def parse_option_index(words: Utterance, *, allows_cardinal: bool) -> int | None:
    """Return 1 for "the second one" and -1 for "the last". `allows_cardinal` accepts "2" too."""
    match = OPTION_NUMBER.fullmatch(words.remove(FILLER).text)
    if match is None:
        return None
    if match["last"]:
        return -1
    is_cardinal = not match["suffix"] if match["number"] else match.group().endswith("one")
    if (is_cardinal and not allows_cardinal) or match["number"] == "0":
        return None
    return int(match["number"] or 1) - 1
