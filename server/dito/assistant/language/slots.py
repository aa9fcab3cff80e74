"""Extract the parameters of a money action from one command."""

from dataclasses import dataclass
from datetime import date

from dito.assistant.language.certainty import count_unknown_words
from dito.assistant.language.entities import (
    Amount,
    Currency,
    DateReference,
    Duration,
    Frequency,
    FundingSource,
    Note,
    PartySize,
    Person,
    PixTarget,
    Quantity,
    TabName,
    UnreadDate,
)
from dito.assistant.language.utterance import Utterance, compile_pattern


@dataclass(frozen=True)
class Slots:
    """None, or an empty tuple, means that the user has not said."""

    amount: Amount | None = None
    currency: Currency | None = None
    source_currency: Currency | None = None
    target_currency: Currency | None = None
    # True if the amount is what an exchange buys, False if it is what the exchange sells.
    is_buying: bool | None = None
    people: tuple[Person, ...] = ()
    tab: TabName | None = None
    pix_target: PixTarget | None = None
    note: Note | None = None
    frequency: Frequency | None = None
    start_date: date | None = None
    end_date: date | None = None
    duration: Duration | None = None
    has_unread_date: bool | None = None
    # True for "later" and "when I get paid", False for "now".
    is_deferred: bool | None = None
    is_user_included: bool | None = None
    party_size: PartySize | None = None
    funding: FundingSource | None = None


DETERMINER = r"(?:(?:all|of|my|the|our|some|in) )*"
SOURCE_CURRENCY = compile_pattern(
    rf"(?:from|with|using|use|out of|convert|exchange|swap|sell|trade|turn) {DETERMINER}<currency>",
    rf"(?:change|move|switch|transfer) {DETERMINER}<currency>(?= (?:to|into|for) )",
    r"(?<=buy <amount> )for <currency>|(?:pay|paying|paid) in <currency>",
)
TARGET_CURRENCY = compile_pattern(
    rf"(?:to|into|buy|purchase|get|of|as|(?<!pay )(?<!paying )(?<!paid )in|(?<!buy <amount> )for)"
    rf"(?: me)? {DETERMINER}<currency>"
)
BOUGHT_AMOUNT = compile_pattern(
    r"(?:buy|purchase|get|need|want)(?: me)? <amount>(?!(?: worth)? (?:of|in) <currency>)",
    r"<currency> (?:to|into|for) <amount>",
)
# "Buy 100 dollars in euros" does not say which side is bought.
AMBIGUOUS_PURCHASE = compile_pattern(r"(?:buy|purchase) <amount> in <currency>")
END_DATE = compile_pattern(
    r"(?:until|till|til|through|thru|up to|ending|ends?|stop(?:ping)?|(?<=<date> )to)"
    r"(?: it)?(?: on| in| after| at)? <date>"
)
DEFERRAL = compile_pattern(
    r"(?<!maybe )later(?! \.)|at <quantity>|\d\d?:\d\d|at (?:noon|midnight)",
    r"(?:on|by|before|after) (?:payday|christmas|(?:his|her|their|my) birthday)",
    r"(?:when|once|after|as soon as|if|unless) (?:he|she|they|<person>|my|it|i (?:get|am|have"
    r"|receive))",
)
DATE_ANSWER = compile_pattern(r"<date>|<duration>|now")
IMMEDIACY = compile_pattern(r"now|right away|immediately|just once|only once|one time|one off")
USER_INCLUDED = compile_pattern(
    r"(?:between|among|and|including|include|,) (?:me|myself|us|i)|me and"
)
USER_EXCLUDED = compile_pattern(r"(?:not|without|excluding|except) (?:me|myself)|just them")
BETWEEN = compile_pattern(r"between|among")
# In "20 to Ana for lunch with Sam", Sam is not a recipient.
COMPANION = compile_pattern(r"(?<=<note> )with <person>(?: (?:and|,) <person>)*")
RECIPIENT_PURCHASE = compile_pattern(r"(?<=> )to (?:buy|purchase|get|exchange for) <currency>")
COUNTED_OBJECT = compile_pattern(r"(?:the|those|these|both) <quantity>")
PRIMARY_PERSON = compile_pattern(r"(?:to|from|pay|send|ask|owe) <person>|<person> owes")
SAVINGS_ACCOUNT = compile_pattern(r"savings? (?:account|balance|pot)")
OTHER_ACCOUNT = compile_pattern(
    r"accounts?|checkings?|bank|card|between|other",
    r"(?:from|out of)(?! (?:my )?<currency>)",
    r"(?:to|into) (?:my|the) (?!savings?|balance|wallet|dito|<currency>)\S+",
)


def extract_slots(words: Utterance, *, today: date) -> Slots:
    if words.contains(PRIMARY_PERSON):
        words = words.remove(COMPANION)
    if words.get_entity(Person):
        words = words.remove(RECIPIENT_PURCHASE)
    amount = _extract_amount(words)
    other_currency = words.remove(SOURCE_CURRENCY).remove(TARGET_CURRENCY).get_entity(Currency)
    pix_targets = words.get_entities(PixTarget)
    end = words.find_entity(END_DATE, DateReference)
    return Slots(
        amount=amount,
        currency=_select_currency(amount.currency if amount else None, other_currency),
        source_currency=words.find_entity(SOURCE_CURRENCY, Currency),
        target_currency=words.find_entity(TARGET_CURRENCY, Currency),
        is_buying=words.contains(BOUGHT_AMOUNT) or None,
        people=_remove_repeated_people(words.get_entities(Person)),
        tab=words.get_entity(TabName),
        pix_target=pix_targets[0] if len(set(pix_targets)) == 1 else None,
        note=words.get_entity(Note),
        frequency=_select_frequency(words.get_entities(Frequency)),
        start_date=_extract_start_date(words.remove(END_DATE), today),
        end_date=end.future.end if end else None,
        duration=words.get_entity(Duration),
        has_unread_date=_combine_cues(
            words.get_entity(UnreadDate) is not None, words.contains(DATE_ANSWER)
        ),
        is_deferred=_combine_cues(words.contains(DEFERRAL), words.contains(IMMEDIACY)),
        is_user_included=_extract_user_inclusion(words),
        party_size=words.get_entity(PartySize),
        funding=words.get_entity(FundingSource),
    )


def names_other_account(words: Utterance) -> bool:
    """Return whether a savings command involves an account outside the wallet."""
    words = words.remove(SAVINGS_ACCOUNT)
    return (
        words.contains(OTHER_ACCOUNT)
        or FundingSource("external") in words.get_entities(FundingSource)
        or count_unknown_words(words) > 0
    )


def _combine_cues(has_true_cue: bool, has_false_cue: bool) -> bool | None:
    if has_true_cue:
        return True
    return False if has_false_cue else None


def _extract_amount(words: Utterance) -> Amount | None:
    amounts = words.get_entities(Amount)
    if not amounts:
        return None
    first = amounts[0]
    has_conflict = any(
        amount.value != first.value or amount.currency not in (None, first.currency)
        for amount in amounts
    )
    # A stray number may be the rest of the amount, split off by a misspelled word.
    has_stray_number = words.remove(COUNTED_OBJECT).get_entity(Quantity) and not words.contains(
        DEFERRAL
    )
    if has_conflict or has_stray_number or words.contains(AMBIGUOUS_PURCHASE):
        is_one_currency = all(amount.currency in (None, first.currency) for amount in amounts)
        return Amount(None, first.currency if is_one_currency else None, "unclear")
    return first


def _select_currency(attached: Currency | None, separate: Currency | None) -> Currency | None:
    """A separate name narrows a generic one, as in "50 dollars, Canadian"."""
    return separate if separate and (attached is None or attached.is_generic) else attached


def _select_frequency(frequencies: list[Frequency]) -> Frequency | None:
    if len({frequency.unit for frequency in frequencies}) > 1:
        return Frequency("unsupported")
    return max(frequencies, key=lambda item: item.first_date is not None, default=None)


def _remove_repeated_people(people: list[Person]) -> tuple[Person, ...]:
    unique: dict[object, Person] = {}
    for person in people:
        unique.setdefault(person.candidate_ids or person.text.casefold(), person)
    return tuple(unique.values())


def _extract_start_date(words: Utterance, today: date) -> date | None:
    """Combine a day with a later period: "on the 5th, starting in March" is 5 March."""
    ranges = [item.future for item in words.get_entities(DateReference) if item.future.end >= today]
    if not ranges:
        return None
    start = max(today, *(item.start for item in ranges))
    day = next((item.start for item in ranges if item.start == item.end), start)
    try:
        return start if day >= start else start.replace(day=day.day)
    except ValueError:
        return start


def _extract_user_inclusion(words: Utterance) -> bool | None:
    if words.contains(USER_EXCLUDED):
        return False
    return _combine_cues(words.contains(USER_INCLUDED), words.contains(BETWEEN))
