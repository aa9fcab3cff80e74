"""Detect commands with wording that no rule accounts for.

The clause stage rejects wording that is known not to be a command. This stage is the reverse: a
command is certain only if its wording is known to be one. The assistant asks before preparing an
uncertain command, so an unforeseen sentence costs a question instead of a wrong Proposal.
"""

from dito.assistant.language.clauses import CLAUSE_START, INDIRECT_REQUEST
from dito.assistant.language.entities import Amount, FundingSource, Mention
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import COMMAND_VERB, MONEY_NOUN, is_common_word

# The words that may precede a command's verb, as in "could you also help me to".
FRAME_WORDS = frozenset(
    """
    a able about actually again ahead almost already alright also am an and another anyway are
    assist assistance awesome bank be because believe btw but can contact cool could day decided
    dito do finally first for forgot from fund gladly go going good got great guess has have hello
    help helping her hey hi him his hmm hope hoping i if immediately in individual instead
    interested is it just kindly last lastly let like looking love may maybe me meanwhile more much
    must my name need needed needing needs next nice no now of oh ok okay one only perfect perhaps
    person plan planning please pls possibly prefer private privately proceed quick quickly rather
    ready realized really receiver recipient remember remembered reminded reminds right say shall
    should simply so sorry still supposed sure thank thanks that the then there thing think this
    time to too total try uh um up urgently us very want wanted we well who whom will wish with
    would yeah yep yes yo you your yup
    """.split()  # noqa: SIM905
)
HEAD = compile_pattern(
    COMMAND_VERB,
    MONEY_NOUN,
    r"making|do|doing|get|use|initiate|start|create|process|complete|perform|arrange|tell|remind",
    r"pull|log|record|turn|trade|share|square|stash|borrow|receive|purchase|switch|top",
    r"paid|spent|covered|bought",
)
STATED_COST = compile_pattern(r"was <amount>")
AMOUNT = compile_pattern(r"<amount>")
SECOND_DESTINATION = compile_pattern(
    r"<currency> (?:and|or)(?: to| into)? <currency>|<tab> .*<tab>|<tab> (?:and|or) the"
)
BANK_SAVINGS_TRANSFER = compile_pattern(r"(?:transfer|transferred|send|wire) .*savings? account")
SAVINGS = compile_pattern(r"savings?")


def is_uncertain(words: Utterance) -> bool:
    if words.contains(SECOND_DESTINATION) or _may_mean_bank_savings(words):
        return True
    clauses = [
        clause
        for clause in words.remove(INDIRECT_REQUEST).split_before(CLAUSE_START)
        if any(isinstance(token.entity, Amount | Mention) for token in clause.tokens)
    ]
    amount = words.get_entity(Amount)
    # A number without a currency may be a time or a count, so nothing near it may be unknown.
    is_bare_number = amount is not None and amount.currency is None
    return any(
        _has_unknown_frame(clause) or (is_bare_number and count_unknown_words(clause) > 0)
        for clause in clauses
    )


def count_unknown_words(words: Utterance) -> int:
    return sum(token.text.isalpha() and not is_common_word(token.text) for token in words.tokens)


def _may_mean_bank_savings(words: Utterance) -> bool:
    if words.get_entity(Mention) or not words.contains(SAVINGS):
        return False
    is_source_unspecified = words.get_entity(FundingSource) == FundingSource("unspecified")
    return is_source_unspecified or words.contains(BANK_SAVINGS_TRANSFER)


def _has_unknown_frame(clause: Utterance) -> bool:
    if clause.contains(STATED_COST):
        return False
    head = clause.find_span(HEAD) or clause.find_span(AMOUNT)
    frame = head.get_preceding_text().split() if head else []
    return any(word.isalpha() and word not in FRAME_WORDS for word in frame)
