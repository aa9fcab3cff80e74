"""Word classes that several stages share. Each pattern is one non-capturing group."""

from pathlib import Path

# A word in this set is a name only where a recipient is expected, and is never a misspelling.
COMMON_WORDS = frozenset(Path(__file__).with_name("common_words.txt").read_text().split())

WORD = r"(?:[^\W\d][^\s<>]*)"
NUMBER = r"(?:\d[\d.,]*|\.\d+)"
PUNCTUATION = r"(?:[.,?!;:])"
CLAUSE_END = rf"(?=$| {PUNCTUATION}(?!\S))"

SEND_VERB = (
    r"(?:send(?:ing)?|pay(?:ing)?|transfer(?:ring)?|giv(?:e|ing)|wir(?:e|ing)|mov(?:e|ing)|lend"
    r"|loan|repay|reimburse|refund|remit|tip|gift|donate|shoot|spot|slide|toss|forward|venmo|zelle"
    r"|paypal|transact)"
)
MONEY_NOUN = r"(?:money|cash|funds?|amount|sum|payments?|transfers?|transactions?|dough|wages)"
POSSESSIVE = r"(?:my|our|his|her|their|your)"
TITLE = r"(?:mr|mrs|ms|miss|mister|dr|sir|madam)"
RELATION = (
    r"(?:friend|pal|buddy|mate|roommate|flatmate|colleague|coworker|boss|neighbou?r|landlord"
    r"|landlady|brother|sister|aunt|auntie|aunty|uncle|cousin|nephew|niece|son|daughter|wife"
    r"|husband|partner|boyfriend|girlfriend|mom|dad|grandma|grandpa|kid|relative)"
)
