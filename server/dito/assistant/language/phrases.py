"""Tag notes and funding phrases, so that their words are not read as instructions."""

from dito.assistant.language.entities import FundingSource, Note, PartySize
from dito.assistant.language.utterance import Span, Utterance, compile_pattern, join_alternatives
from dito.assistant.language.vocabulary import (
    COMMAND_VERB,
    MONEY_NOUN,
    PUNCTUATION,
    RELATION,
    TITLE,
    WORD,
)

CARD = join_alternatives(
    r"visa|amex|american express|master ?card|jcb|union ?pay|discover|diners(?: club)?",
    r"(?:debit|credit|check|bank|atm)(?: card)?|card",
)
ACCOUNT = rf"(?:checkings?|chequing|savings?|current(?= account)|{CARD})"
WALLET = join_alternatives(
    r"(?:in )?app(?: balance| cash| money| funds)?",
    r"(?:money|cash) in(?: the)? app|(?:dito )?(?:balance|wallet)",
)
FUNDING_SOURCE = join_alternatives(
    rf"(?P<external>{ACCOUNT})(?: account| card)?",
    rf"(?P<wallet>{WALLET})(?: account)?",
    r"(?P<unspecified>account)",
)
FUNDING_PATTERN = compile_pattern(
    r"(?:(?:sent|paid|taken|funded) )?(?:from|out of|using|use|via|with|through|by)"
    rf"(?: my| the| our| that| this| a)?(?: own)? {FUNDING_SOURCE}",
    rf"(?:from|out of|using|use|with) my(?: {WORD}){{1,2}}? (?:account|card)",
)
PARTY_SIZE = compile_pattern(
    r"(?:(?:in|into) )?(?P<ways>\d\d?) ways?",
    r"(?:between|among) (?:the )?(?P<people>\d\d?) (?:of us|people)",
)

NOTE_END = join_alternatives(
    rf"{PUNCTUATION}|<amount>|<tab>|<funding>|<duration>|<unread_date>|<pix>|<party>|<note>",
    r"please|thanks|thank|now|asap|instead|actually|each|split",
    r"but|so|because|then|if|when|until|starting|i (?:want|need|would)",
    r"(?:to|from|with|between|among|into|in|on)(?: the| my| our)?"
    r" (?:<person>|<tab>|<currency>|<pix>|<date>|savings|me|him|her|them)",
    r"(?:for|of) <amount>",
    rf"(?:and|or|plus) (?:<amount>|<person>|{COMMAND_VERB}|use|i|it|also|then|can)",
)
# What follows "for" when it is not a purpose, as in "for me" and "for a total of 20".
NOT_A_PURPOSE = join_alternatives(
    NOTE_END,
    r"me|us|you|him|her|them|it|that|this|all|your|something|someone|somebody",
    r"is|sure|exactly|about|just|only|making|sending|requesting|<currency>|<frequency>$",
    rf"(?:(?:my|the|a) )?(?:(?:{RELATION}|{TITLE}|contact|named) )*<person>(?! 's)",
    rf"(?:an?|the|some|this|my)(?: \S+)? (?:{MONEY_NOUN}|total|request|help|friend|<amount>)",
    rf"{MONEY_NOUN}|(?:his|her|their|my) (?:{ACCOUNT}|account)",
)
PURPOSE_NOTE = compile_pattern(
    rf"(?<!thanks )(?<!thank you )(?:for|towards?) (?!{NOT_A_PURPOSE}(?!\S))"
    rf"(?P<text>\S+(?: (?!(?:{NOTE_END}|<frequency>|<date>)(?!\S))\S+)*)"
)
OBJECT_WORD = (
    rf"(?!(?:it|this|that|the|an?|my|for|up|in|half|evenly|equally|last|expense|{MONEY_NOUN})"
    rf" ){WORD}"
)
SPLIT_OBJECT_NOTE = compile_pattern(
    r"(?:split|add|share|log) (?:(?:the|an?|our|my) )?(?:<amount> )?"
    rf"(?P<value>{OBJECT_WORD}(?: {OBJECT_WORD}){{0,2}})"
    r"(?= (?:with|between|among|of <amount>|to(?: the| our| my)? <tab>)(?!\S))"
)
LABELLED_NOTE = compile_pattern(
    r"(?:, |and )?(?:(?:with|add|set|change) )?(?:(?:a|the) )?(?:note|memo|reference|description)"
    r"(?: :| is| to| that says| saying| of)? (?P<text>[^.].*)",
    r"(?:with (?:a|the) message(?: :| saying)?|saying) (?P<message>.+)",
)


def tag_party_sizes(utterance: Utterance) -> Utterance:
    return utterance.tag(PARTY_SIZE, lambda span: PartySize(int(span["ways"] or span["people"])))


def tag_funding_sources(utterance: Utterance) -> Utterance:
    return utterance.tag(FUNDING_PATTERN, _parse_funding_source)


def tag_labelled_notes(utterance: Utterance) -> Utterance:
    """Tag "with the note ..." to the end of the message, before anything in it is interpreted."""
    return utterance.tag(LABELLED_NOTE, _parse_labelled_note)


def tag_purpose_notes(utterance: Utterance) -> Utterance:
    """Tag the purpose in "20 for lunch" and in "split the taxi with Ana"."""
    utterance = utterance.tag(PURPOSE_NOTE, lambda span: _create_note(span, "text"))
    return utterance.tag(SPLIT_OBJECT_NOTE, lambda span: _create_note(span, "value"))


def _create_note(span: Span, group: str) -> Note:
    return Note(span.get_group(group).get_source_text())


def _parse_funding_source(span: Span) -> FundingSource:
    if span["wallet"]:
        return FundingSource("wallet")
    if span["unspecified"]:
        return FundingSource("unspecified")
    return FundingSource("savings" if span["external"].startswith("saving") else "external")


def _parse_labelled_note(span: Span) -> Note | None:
    if span.get_preceding_text().endswith("please"):
        return None
    text = span.get_group("text" if span["text"] else "message")
    return text.get_entity(Note) or Note(text.get_source_text().rstrip("."))
