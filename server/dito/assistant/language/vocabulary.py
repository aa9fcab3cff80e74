"""Word classes that several stages share. Each pattern is one non-capturing group."""

from pathlib import Path

# A word in this set is a name only where a recipient is expected, and is never a misspelling.
COMMON_WORDS = frozenset(Path(__file__).with_name("common_words.txt").read_text().split())
NAME_HOMOGRAPHS = frozenset(
    ("will", "bill", "may", "mark", "max", "hope", "grant", "chase", "chip")
)
INFLECTION_SUFFIXES = ("s", "ed", "ing", "ly")
# Shorter stems would make "Ted" and "Manly" look like inflections.
MIN_STEM_LENGTH = 4

WORD = r"(?:[^\W\d][^\s<>]*)"
NUMBER = r"(?:\d[\d.,]*|\.\d+)"
PUNCTUATION = r"(?:[.,?!;:])"
CLAUSE_END = rf"(?=$| {PUNCTUATION}(?!\S))"

SEND_VERB = (
    r"(?:send(?:ing)?|pay(?:ing)?|transfer(?:ring)?|giv(?:e|ing)|wir(?:e|ing)|mov(?:e|ing)|lend"
    r"|loan|repay|reimburse|refund|remit|tip|gift|donate|shoot|spot|slide|toss|forward|venmo|zelle"
    r"|paypal|transact)"
)
COMMAND_VERB = (
    rf"(?:{SEND_VERB}|request(?:ing)?|ask|collect|charge|bill|invoice|split|divide|convert|exchange"
    r"|swap|buy|sell|add|put|take|withdraw|deposit|save|settle|pix|make|set|change|owes?|schedule)"
)
MONEY_NOUN = r"(?:money|cash|funds?|amount|sum|payments?|transfers?|transactions?|dough|wages)"
POSSESSIVE = r"(?:my|our|his|her|their|your)"
TITLE = r"(?:mr|mrs|ms|miss|mister|dr|sir|madam)"
RELATION = (
    r"(?:friend|pal|buddy|mate|roommate|flatmate|colleague|coworker|boss|neighbou?r|landlord"
    r"|landlady|brother|sister|aunt|auntie|aunty|uncle|cousin|nephew|niece|son|daughter|wife"
    r"|husband|partner|boyfriend|girlfriend|mom|dad|grandma|grandpa|kid|relative)"
)


def is_common_word(word: str) -> bool:
    """Return whether `word` is in COMMON_WORDS or is a regular inflection of a word there."""
    if word in COMMON_WORDS:
        return True
    stems = [word.removesuffix(suffix) for suffix in INFLECTION_SUFFIXES if word.endswith(suffix)]
    return any(
        len(stem) >= MIN_STEM_LENGTH and (stem in COMMON_WORDS or f"{stem}e" in COMMON_WORDS)
        for stem in stems
    )
