"""Tag notes and funding phrases, so that their words are not read as instructions."""

from dito.assistant.language.entities import FundingSource, Note, PartySize
from dito.assistant.language.utterance import Span, Utterance, compile_pattern
from dito.assistant.language.vocabulary import MONEY_NOUN, PUNCTUATION, SEND_VERB, WORD

CARD = (
    r"(?:visa|amex|american express|master ?card|jcb|union ?pay|discover|diners(?: club)?"
    r"|(?:debit|credit|check|bank|atm)(?: card)?|card)"
)
ACCOUNT = rf"(?:checking|chequing|savings?|current(?= account)|{CARD})"
WALLET = (
    r"(?:(?:in )?app(?: balance| cash| money| funds)?|(?:money|cash) in(?: the)? app|balance"
    r"|wallet)"
)
FUNDING_PATTERN = compile_pattern(
    r"(?:(?:sent|paid|taken|funded) )?(?:from|out of|using|use|via|with|through|by)"
    r"(?: (?:my|the|our|that|this|a))?(?: own)?"
    rf" (?:(?P<external>{ACCOUNT})(?: (?:account|card))?|(?P<wallet>{WALLET}(?: account)?"
    r"|account))",
    rf"(?:from|out of|using|use|with) my(?: {WORD}){{1,2}}? (?:account|card)",
)
PARTY_SIZE = compile_pattern(
    r"(?:(?:in|into) )?(?P<ways>\d\d?) ways?",
    r"(?:between|among) (?:the )?(?P<people>\d\d?) (?:of us|people)",
)

NOTE_END = (
    rf"(?:{PUNCTUATION}|<amount>|<tab>|<funding>|<duration>|<unread_date>|<pix>|<party>|<note>"
    r"|please|thanks|thank|now|asap|instead|actually|but|so|because|then|each|if|when|until"
    r"|starting"
    r"|(?:to|from|with|between|among|into|in|on)(?: the| my| our)?"
    r" (?:<person>|<tab>|<currency>|<pix>|<date>|savings|me|him|her|them)"
    rf"|(?:for|of) <amount>|(?:and|or|plus) (?:<amount>|<person>|{SEND_VERB}|request|ask|split"
    r"|convert|exchange|buy|add|put|settle|make|use|i|it|also|then|can)|split)(?!\S)"
)
NOT_A_NOTE = (
    r"(?:me|us|you|him|her|them|it|now|sure|something|someone|somebody|that|this|all|your|is"
    r"|making|sending|requesting"
    rf"|<currency>|<person>(?! 's)|<frequency>$|{NOTE_END}|exactly|about|just|only"
    rf"|(?:an?|the|some|this|my)(?: \S+)? (?:{MONEY_NOUN}|total|request|help|friend|<amount>)"
    rf"|{MONEY_NOUN}|(?:his|her|their|my) (?:{ACCOUNT}|account))(?!\S)"
)
NOT_A_SPLIT_OBJECT = (
    rf"(?:it|this|that|the|a|an|my|for|up|in|half|evenly|equally|last|expense|{MONEY_NOUN})(?!\S)"
)
PURPOSE_NOTE = compile_pattern(
    rf"(?:for|towards?) (?!{NOT_A_NOTE})"
    rf"(?P<text>\S+(?: (?!{NOTE_END}|<frequency>|<date>)\S+)*)"
)
SPLIT_OBJECT_NOTE = compile_pattern(
    r"(?:split|add|share|log) (?:(?:the|an?|our|my) )?(?:<amount> )?"
    rf"(?P<value>(?:(?!{NOT_A_SPLIT_OBJECT}){WORD} ){{0,2}}(?!{NOT_A_SPLIT_OBJECT}){WORD})"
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
    return FundingSource("savings" if span["external"].startswith("saving") else "external")


def _parse_labelled_note(span: Span) -> Note | None:
    if span.get_preceding_text().endswith("please"):
        return None
    text = span.get_group("text" if span["text"] else "message")
    return text.get_entity(Note) or Note(text.get_source_text().rstrip("."))
