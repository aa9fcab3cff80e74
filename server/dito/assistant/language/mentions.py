"""Tag the people, tabs and Pix keys that a message mentions, known or not."""

import re
from dataclasses import replace

from dito.assistant.language.currencies import CURRENCIES_BY_NAME
from dito.assistant.language.entities import Person, PixTarget, TabName
from dito.assistant.language.names import NameIndex
from dito.assistant.language.utterance import Span, Utterance, compile_pattern, join_alternatives
from dito.assistant.language.vocabulary import (
    CLAUSE_END,
    COMMON_WORDS,
    MONEY_NOUN,
    NAME_HOMOGRAPHS,
    RELATION,
    SEND_VERB,
    TITLE,
    WORD,
    is_common_word,
)

MAX_NAME_WORD_COUNT = 8
PERSON_VERB = rf"(?:{SEND_VERB}|ask|request|charge|bill|invoice|remind|owe|paid|sent|pix)"
# A name that is also a common word ("Will", "Bill", "May") counts only in these contexts.
NAME_CONTEXT_BEFORE = compile_pattern(
    rf"(?:{PERSON_VERB}|to|from|with|have|did|does|has|named|{TITLE}|{RELATION})$",
    r"<person> (?:and|,)$",
)
NAME_CONTEXT_AFTER = re.compile(r"(?:owes|paid|sent|'s)(?: |$)")
STANDALONE_NAME = re.compile(r"[.,]|please(?: \.)?$")
NOT_NAME_CONTEXT = compile_pattern(r"(?:want|need|like|have|wish|how|able) to$")
# Words that are part of the grammar wherever they stand, whatever the contacts are called.
RESERVED_WORDS = {"me", "my", "i", "you", "it", "a", "the", "to", "from", "for", "money", "savings"}

ADDRESS_PATTERN = compile_pattern(r"\S*@\S+")
PIX_EMAIL_PATTERN = compile_pattern(r"\S+@\S+")
PIX_KEY_PATTERN = compile_pattern(
    r"[0-9a-f]{8}-[0-9a-f-]{27}",  # random key
    r"\d{3}\.\d{3}\.\d{3}-\d\d",  # CPF
    r"\w\w\.\w{3}\.\w{3}/\w{4}-\d\d",  # CNPJ
    r"[+(][\d()-]{10,}|\d{7}-\d{4}",  # phone
    r"\d{11,14}",  # any of these, unformatted
)

TAB_WORD = r"(?!(?:to|in|on|into|for|the|my|our|a|up|new) )[^\s<,]+"
TAB_PATTERN = compile_pattern(
    r"(?:^|(?:to|in|on|into|for|from|with|of|up|settle|is|show|open|check|about) )"
    rf"(?:(?:the|my|our) )?(?P<value>(?P<name>(?:{TAB_WORD} ){{1,5}})(?:tab|group))"
)
# Where a tab's name counts without the word "tab".
TAB_CONTEXT_BEFORE = re.compile(
    r"(?:^|settle(?: up)?(?: in| on| for)?|(?:add|put|log|split|owes?|owed) .*(?:to|in|on|into))"
    r"(?: ?(?:the|my|our))?$"
)

NAME_WORD = rf"(?:(?!(?:{TITLE}|{RELATION}) ){WORD})"
NAME_PREFIX = rf"(?:(?:my|the|our) )?(?:(?:{TITLE}|{RELATION}) (?=[^\W\d]))?"
# What comes before and after a name of up to three words.
NAME_FRAMES = (
    (rf"(?:{SEND_VERB}|ask|request|charge|bill|invoice|owe)(?: back)? ", r"(?= <amount>)"),
    (r"(?:pay|ask|reimburse|repay|have|get|tell) ", r"(?= for | back| to | send| pay)"),
    (r"(?:pay|reimburse|repay|owe)(?: back)? ", CLAUSE_END),
    (r"(?:<amount> (?:and|,)|send|pay|ask) ", r"(?=(?: <person>)? <amount>)"),
    (rf"{SEND_VERB} ", rf"(?= (?:some |a )?{MONEY_NOUN})"),
    (r"(?:^|did |does |has |[.,] )", r"(?= (?:owes?|pay me|paid me|send me|sent me)(?!\S))"),
)
UNKNOWN_NAME_PATTERNS = tuple(
    compile_pattern(rf"{before}{NAME_PREFIX}(?P<value>{WORD}(?: {NAME_WORD}){{0,2}}){after}")
    for before, after in NAME_FRAMES
)
BEFORE_PREPOSITION = join_alternatives(
    rf"<amount>|<note>|<currency>|{MONEY_NOUN}|{SEND_VERB}",
    r"it|request|going|goes|sent|split|settle|up|actually|no",
)
NAME_INTRODUCTION = join_alternatives(
    rf"(?:^|{BEFORE_PREPOSITION}(?: over| back)? )(?:to|from|with|between)",
    # The lookahead excludes the verb of "to Ana and mark it private".
    r"<person>(?: ,)? (?:and|or|,)(?! \S+ (?:it|the|my|this|that|<funding>)(?!\S))",
    r"(?:name|recipient|contact|receiver) is|named|me(?: ,)? and",
)
UNKNOWN_NAME_START = compile_pattern(rf"{NAME_INTRODUCTION} {NAME_PREFIX}(?P<value>{WORD})")
QUALIFIED_PERSON = compile_pattern(
    rf"(?:(?:my|our|the) )?(?:(?:{TITLE}|{RELATION}|dear|good|best|contact|named|called) )+"
    r"(?:, )?<person>|(?:my|our) <person>"
)
# These name someone by their relation to a contact, so the contact is not the recipient.
RELATIVE_OF_PERSON = compile_pattern(
    rf"<person> 's (?:{RELATION}|<person>|company|team|shop|office)",
    rf"(?:{RELATION}|<person>) of <person>",
    r"(?:other|another|different|(?:everyone|everybody|anyone|all) (?:but|except)) <person>",
)
LOWER_CASE_NON_NAMES = {"will", "may", "bill", "hope"}
GENERIC_RELATIONS = {"friend", "pal", "buddy", "mate", "relative"}


def tag_pix_keys(utterance: Utterance, *, is_pix_expected: bool) -> Utterance:
    """An email address is a Pix key only in a Pix payment; otherwise it names a contact."""
    utterance = utterance.tag(PIX_KEY_PATTERN, _parse_pix_key)
    if is_pix_expected or "pix" in utterance.text.split():
        utterance = utterance.tag(PIX_EMAIL_PATTERN, _parse_pix_key)
    return utterance


def tag_tabs(utterance: Utterance, *, tabs: NameIndex, contacts: NameIndex) -> Utterance:
    utterance = utterance.tag(TAB_PATTERN, lambda span: _parse_tab(span, tabs))
    index = 0
    while index < len(utterance.tokens):
        words = _get_words(utterance, index)
        match = tabs.match_words(words)
        is_contact = words[0] in contacts and not (match and match.word_count > 1)
        if (
            match
            and not is_contact
            and TAB_CONTEXT_BEFORE.search(utterance.get_slice(0, index).text)
        ):
            end = index + match.word_count
            if index > 0 or end == len(utterance.tokens):
                text = utterance.get_slice(index, end).get_source_text()
                utterance = utterance.replace_range(index, end, TabName(text, match.ids, True))
        index += 1
    return utterance


def tag_contacts(utterance: Utterance, *, contacts: NameIndex) -> Utterance:
    """Tag handles, email addresses and contact names."""
    utterance = utterance.tag(ADDRESS_PATTERN, lambda span: _parse_address(span, contacts))
    index = 0
    while index < len(utterance.tokens):
        match = contacts.match_words(_get_words(utterance, index))
        if match and (match.word_count > 1 or _is_name_in_context(utterance, index)):
            end = index + match.word_count
            text = utterance.get_slice(index, end).get_source_text().removesuffix("'s")
            utterance = utterance.replace_range(index, end, Person(text, match.ids, True))
        index += 1
    return utterance


def tag_unknown_people(utterance: Utterance, *, contacts: NameIndex) -> Utterance:
    """Tag words that stand where a name would, so that no other recipient is assumed."""
    utterance = utterance.tag(QUALIFIED_PERSON, lambda span: span.get_group().get_entity(Person))
    utterance = utterance.tag(RELATIVE_OF_PERSON, lambda span: Person(_get_source_text(span, 0)))
    for pattern in UNKNOWN_NAME_PATTERNS:
        utterance = utterance.tag(pattern, lambda span: _parse_unknown_person(span, contacts))
    previous_text = ""
    # Each name found in a list makes the next one visible.
    while utterance.text != previous_text:
        previous_text = utterance.text
        utterance = utterance.tag(
            UNKNOWN_NAME_START, lambda span: _parse_unknown_person(span, contacts)
        )
    return _attach_unknown_surnames(utterance)


def create_unknown_person(words: Utterance, *, contacts: NameIndex) -> Person | None:
    """Return `words` as a near miss or an unknown person, or None if they are ordinary words."""
    texts = [token.text for token in words.tokens]
    is_name = all(_is_possible_name(text) or text in NAME_HOMOGRAPHS for text in texts)
    if not texts or not is_name or words.get_source_text() in LOWER_CASE_NON_NAMES:
        return None
    return Person(words.get_source_text().removesuffix("'s"), contacts.find_similar(texts))


def _get_words(utterance: Utterance, index: int) -> list[str]:
    return [token.text for token in utterance.tokens[index : index + MAX_NAME_WORD_COUNT]]


def _get_source_text(span: Span, group: str | int) -> str:
    return span.get_group(group).get_source_text()


def _is_possible_name(word: str) -> bool:
    is_known_word = is_common_word(word) or word in GENERIC_RELATIONS or word in CURRENCIES_BY_NAME
    return word.replace("'", "").isalpha() and word != "'s" and not is_known_word


def _is_name_in_context(utterance: Utterance, index: int) -> bool:
    word = utterance.tokens[index].text
    before, after = utterance.get_slice(0, index).text, utterance.get_slice(index + 1).text
    if word in CURRENCIES_BY_NAME and before[-1:].isdigit():
        return False
    if word in RESERVED_WORDS:
        return False
    if len(utterance.tokens) == 1 or not (word in COMMON_WORDS or word in NAME_HOMOGRAPHS):
        return True
    if word in NAME_HOMOGRAPHS and _is_capitalized_mid_sentence(utterance, index):
        return True
    if NOT_NAME_CONTEXT.search(before):
        return False
    is_standalone = word in NAME_HOMOGRAPHS and index == 0 and STANDALONE_NAME.match(after)
    return bool(
        is_standalone or NAME_CONTEXT_BEFORE.search(before) or NAME_CONTEXT_AFTER.match(after)
    )


def _is_capitalized_mid_sentence(utterance: Utterance, index: int) -> bool:
    is_sentence_start = index == 0 or utterance.tokens[index - 1].text in (".", "?", "!", ",")
    return (
        not is_sentence_start and utterance.get_slice(index, index + 1).get_source_text().istitle()
    )


def _parse_pix_key(span: Span) -> PixTarget:
    return PixTarget(_get_source_text(span, 0))


def _parse_address(span: Span, contacts: NameIndex) -> Person:
    if ids := contacts.match_address(span[0]):
        return Person(span[0], ids, is_exact=True)
    # A handle belongs to one account, so "@maria" is only a near miss for a contact named Maria.
    is_handle = span[0].startswith("@")
    return Person(span[0], contacts.find_similar([span[0][1:]]) if is_handle else ())


def _parse_tab(span: Span, tabs: NameIndex) -> TabName:
    words = span["name"].split()
    text = _get_source_text(span, "name")
    match = tabs.match_words(words)
    if match and match.word_count == len(words):
        return TabName(text, match.ids, is_exact=True)
    return TabName(text, tabs.find_similar(words))


def _parse_unknown_person(span: Span, contacts: NameIndex) -> Person | None:
    return create_unknown_person(span.get_group("value"), contacts=contacts)


def _attach_unknown_surnames(utterance: Utterance) -> Utterance:
    """Make "Alex Smith" a near miss when the contact is Alex Silva."""
    for index in reversed(range(len(utterance.tokens) - 1)):
        person, following = utterance.tokens[index].entity, utterance.tokens[index + 1]
        if not isinstance(person, Person) or "@" in person.text:
            continue
        if isinstance(following.entity, Person) and not person.is_exact:
            person = following.entity
        elif following.entity or not _is_possible_name(following.text):
            continue
        text = utterance.get_slice(index, index + 2).get_source_text()
        near_miss = replace(person, text=text, is_exact=False)
        utterance = utterance.replace_range(index, index + 2, near_miss)
    return utterance
