"""Classify which money action a command asks for."""

import re
from dataclasses import dataclass
from enum import StrEnum

from dito.assistant.language.currencies import DOLLAR
from dito.assistant.language.entities import Amount, FundingSource
from dito.assistant.language.utterance import Utterance, compile_pattern
from dito.assistant.language.vocabulary import (
    COMMAND_VERB,
    MONEY_NOUN,
    POSSESSIVE,
    PUNCTUATION,
    SEND_VERB,
)


class Action(StrEnum):
    """The values equal the Proposal's actions."""

    SEND = "send"
    REQUEST = "request"
    SPLIT = "split"
    SETTLE = "settle"
    EXCHANGE = "exchange"
    RECURRING = "recurring"
    PIX = "pix"
    SAVINGS_IN = "savings_in"
    SAVINGS_OUT = "savings_out"


@dataclass(frozen=True)
class Intent:
    action: Action
    # False when only a noun or a preposition implies the action. "Make the transfer private" and
    # "it's going to Ana" then continue a request instead of turning it into a send.
    is_explicit: bool = True


POLITENESS = compile_pattern(
    PUNCTUATION,
    r"please|kindly|thanks|thank you|now|just|also|ok|okay|hey|hi|yes|dito|quickly|asap|for me",
)
VALUE = r"(?:<amount>|<quantity>|<currency>)"
MONEY = rf"(?:{VALUE}|{MONEY_NOUN})"
GAP = r"(?: \S+){0,6}?"
SOMEONE = r"(?:<person>|him|her|them|someone|somebody|(?:a|my) (?:friend|contact)|people)"
OWN_SAVINGS = (
    r"(?:(?:my|our)(?: dito)? savings?(?: account| balance| pot)?|(?:the )?savings(?! account))"
)
DETERMINERS = r"(?: in| all| of| my| some| from| to| into| for)*"
FIRST_PERSON = r"(?:^|help me |i (?:(?:would|also|want|need|like|wish|have) )+to )"
# In "pay her request" and "on request", the request is not the user's.
OWN_REQUEST = r"(?<!'s )(?<!his )(?<!her )(?<!their )(?<!pay )(?<!per )(?<!on )request(?:ing)?"

# The first verb is a send with its recipient, so "send Ana 50 to buy euros" is not an exchange.
LEADING_SEND = rf"^(?:(?!{COMMAND_VERB} )[\w,]+ )*{SEND_VERB} (?:<person>|<amount> to <person>)"
PLAIN_SEND = compile_pattern(
    rf"{LEADING_SEND}(?=.*<amount>|(?<=<amount> to <person>))"
    r"(?!.* (?:<tab>|<pix>|pix|request|invoice|reminder|a bill|me|us)(?!\S))",
)
SETTLE = compile_pattern(
    rf"settle(?: up|$|{GAP} (?:<tab>|<person>|tabs?|debts?|balance))",
    r"(?:square|even)(?: things)? up",
    r"(?:pay|clear|close)(?: off| up| out)?(?: what i owe| my (?:share|part|debts?))?"
    r"(?: in| on| of)?(?: the| my| our)? <tab>",
    rf"{SEND_VERB}(?: back)? <person>(?: back)? (?:what|everything|all) i owe",
    rf"{SEND_VERB} (?:<person>|<amount> to <person>) .*<tab>",
)
PIX = compile_pattern(
    rf"<pix>|^pix$|pix(?: <person>)? {VALUE}|(?:via|by|with|using|through|over) pix",
    rf"(?:{SEND_VERB}|make|do)(?: an?)?(?: <amount>)? pix|pix (?:payment|transfer|to)",
)
SPLIT = compile_pattern(
    rf"(?:split(?:ting)?|divide|divvy){GAP} (?:{MONEY}|<person>|<tab>|<party>)",
    r"(?:split|share) (?:the |an? )?(?:<amount>|bill|check|cost|expense)",
    r"^split$|go (?:halves|dutch)",
    rf"(?:add|put|log|record|charge|enter){GAP} (?:<tab>|expense|(?:to|on) \S+ tab)",
    r"<amount> .*(?:to|on|in|into) (?:the |my |our )?<tab>",
)
SAVINGS_OUT = compile_pattern(
    rf"(?:take|withdraw|pull|move|get|remove|grab|bring){GAP} <funding>",
    rf"<funding>{GAP} (?:to|into) (?:my |the )?(?:\S+ )?(?:balance|wallet|<currency>)",
    r"^<amount> <funding>$",
)
EMPTY_SAVINGS = compile_pattern(rf"(?:empty|withdraw(?: all)?(?: of)?|cash out) {OWN_SAVINGS}")
SAVINGS_IN = compile_pattern(
    rf"(?:{SEND_VERB}|put|add|deposit|save|stash|stick|throw|park|^<amount>){GAP}"
    rf" (?:to|into|in) {OWN_SAVINGS}",
    rf"(?:save|stash|set aside|put aside|put away) (?:another )?<amount>|top up {OWN_SAVINGS}",
    r"(?:put|set) <amount> (?:aside|away)",
)
EXCHANGE = compile_pattern(
    rf"(?:convert|exchange|swap|sell|trade){DETERMINERS} (?:<amount>|<currency>)",
    r"(?:convert|exchange|swap|change)(?: my| some)? (?:money|currency|currencies|funds|cash)",
    r"(?:buy|purchase|get me)(?: me| some)? (?:<amount>|<currency>)"
    r"(?:$| (?:with|from|using|<funding>|<note>)|(?: worth)? (?:of|in|for) <currency>)",
    r"(?:make|do) (?:an?|the)(?: currency)? (?:exchange|conversion)|^(?:convert|exchange)$",
    rf"(?:change|turn|switch|move|transfer){DETERMINERS} {VALUE}{GAP}"
    r" (?:to|into|for)(?: my)? <currency>",
)
OTHER_PARTY_RECEIVES = compile_pattern(
    r"(?:<person>|him|her|them|he|she|friend) (?:to|should|will|must|can|(?:is|needs|wants|has) to)"
    r" (?:receive|borrow|collect|get|have|be (?:paid|sent|receiving|getting))",
    r"let <person> (?:borrow|have)",
)
REQUEST = compile_pattern(
    rf"{OWN_REQUEST}(?! (?:that )?you){GAP} (?:{MONEY}|{SOMEONE}|it)",
    rf"(?:{MONEY}|<person>)(?: is)?(?: an?)? request|be requested",
    rf"(?:{MONEY}|person|<person>){GAP} (?:to|am|be) {OWN_REQUEST}",
    r"(?:^|to |(?:make|send|create|do|start|submit|put in|set up) (?:it )?a )request$",
    rf"(?:collect|ask(?:ing)? for){GAP} {MONEY}|collect from",
    rf"{FIRST_PERSON}(?:borrow|receive|recover|claim|obtain|demand){GAP} {MONEY}",
    rf"{FIRST_PERSON}get (?:an? )?payment(?! (?:to|sent|made|done))",
    rf"(?:charge|bill|invoice) (?:{SOMEONE}|<amount> to <person>)",
    rf"ask(?:ing)? (?:{SOMEONE} (?:for|{VALUE}|to (?:{SEND_VERB}|chip in))|{VALUE} from)",
    rf"send(?: {SOMEONE})? (?:an?|the)(?: <amount>)? (?:invoice|bill|reminder)",
    rf"(?:{SOMEONE}|he|she|they|friend|who)(?: still| also)? owes? (?:me|us|<amount>)",
    rf"{SEND_VERB} (?:me|us) (?:back|(?:\S+ )?{MONEY}(?! (?:history|details|list)))",
    rf"(?:pay|repay|reimburse|refund) me|{SEND_VERB}{GAP} {MONEY}{GAP} to (?:me|us)",
    rf"{FIRST_PERSON}(?:get|be) (?:paid|reimbursed)(?! to)|(?:sent|paid|transferred) to me",
    rf"(?:get|need|want|take|pull) (?:\S+ )?{MONEY}(?: back)?(?: <note>)? (?:from|off) <person>",
    rf"(?:have|get|make|tell|remind|need|want|like) {SOMEONE} (?:to )?{SEND_VERB}",
    rf"^<person> (?:(?:should|must|needs to|has to) )?{SEND_VERB}",
)
SEND = compile_pattern(
    rf"(?<!a )(?<!the )(?<!this )(?<!private )(?:{SEND_VERB}|deposit){GAP}"
    rf" (?:{MONEY}|it|some|that|everything|usual|half)",
    rf"{SEND_VERB}(?: back| over| to| at| <funding>)* {SOMEONE}(?! (?:an?|my|the|this|your) )",
    r"i(?: still| also)? owe (?:<person>|him|her|them|<amount>)",
    r"(?:^|to )(?:pay|transfer|send)$|pay <note>|pay for",
)
IMPLIED_SEND = compile_pattern(
    r"(?:make|making|do|doing|initiate|start|schedule|set up|create|process|complete|arrange|need"
    rf"|want|like|have|with|perform|put in|help|new){GAP} (?:payment|transfer)",
    r"(?:make|making|do|start|set up|create)(?: an?| the| another)?(?: \S+)? transaction",
    r"(?:payment|transfer|transaction) .*(?:<person>|<amount>)",
    r"^(?:an? )?(?:\S+ )?(?:payment|transfer)$|transferring|to transfer",
    r"(?:<amount>|money) (?:sent|transferred|paid)|be (?:sent|transferred)|(?:you|to) sent",
    r"^<amount>(?: <note>)? to <person>",
    r"(?:make|do|send) (?:\S+ )?(?:payments|transfers|deposit|remittance|wire)",
    r"i (?:need|want|have|would like) to make$",
    r"(?:a|another|money|funds?|bank) (?:payment|transfer)|(?:to|help) pay",
    rf"(?:get|put|place|add|shift|credit|have){GAP} {MONEY}{GAP} (?:to|in|into) {SOMEONE}",
)
IMPLIED_EXCHANGE = compile_pattern(r"^i (?:need|want) <amount>$")
IMPLIED_REQUEST = compile_pattern(r"^<amount>(?: <note>)? from <person>")
RECURRING = compile_pattern(
    r"^(?!.*(?:request|<pix>|savings|<tab>)).*"
    r"(?:recurring|repeating|automatic|standing) (?:\S+ )?(?:payment|transfer|order)"
    r"(?! from <person>)"
)
OTHER_PARTY = compile_pattern(
    r"<person>|(?:his|her|their|someone 's|somebody 's|'s) (?:\S+ )?(?:account|savings?)"
)
BILL_PAYMENT = compile_pattern(rf"(?:pay|paying) {POSSESSIVE} (?:\S+ ){{1,3}}bills?")

ACTION_RULES: tuple[tuple[re.Pattern[str], Intent], ...] = (
    (RECURRING, Intent(Action.RECURRING)),
    (PLAIN_SEND, Intent(Action.SEND)),
    (SETTLE, Intent(Action.SETTLE)),
    (PIX, Intent(Action.PIX)),
    (SPLIT, Intent(Action.SPLIT)),
    (OTHER_PARTY_RECEIVES, Intent(Action.SEND)),
    (REQUEST, Intent(Action.REQUEST)),
    (EXCHANGE, Intent(Action.EXCHANGE)),
    (SEND, Intent(Action.SEND)),
    (IMPLIED_REQUEST, Intent(Action.REQUEST, is_explicit=False)),
    (IMPLIED_SEND, Intent(Action.SEND, is_explicit=False)),
)


def classify_intent(words: Utterance) -> Intent | None:
    words = words.remove(POLITENESS)
    if words.contains(BILL_PAYMENT):
        return None
    if not words.contains(OTHER_PARTY):
        if words.contains(EMPTY_SAVINGS):
            return Intent(Action.SAVINGS_OUT)
        if FundingSource("savings") in words.get_entities(FundingSource):
            if words.contains(SAVINGS_OUT):
                return Intent(Action.SAVINGS_OUT)
        elif words.contains(SAVINGS_IN):
            return Intent(Action.SAVINGS_IN)
    amount = words.get_entity(Amount)
    # "I need 20000 yen" is a purchase. "I need 50 dollars" says nothing about where from.
    if words.contains(IMPLIED_EXCHANGE) and amount and amount.currency not in (None, DOLLAR):
        return Intent(Action.EXCHANGE, is_explicit=False)
    return next((intent for pattern, intent in ACTION_RULES if words.contains(pattern)), None)
