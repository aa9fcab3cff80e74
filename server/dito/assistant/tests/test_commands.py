import pytest
from hypothesis import given
from hypothesis import strategies as st

from dito.assistant.dialogue import replies
from dito.assistant.dialogue.state import Instruction, SlotName
from dito.assistant.tests.conversation import describe, get_labels, interpret, run_turns


@pytest.mark.parametrize(
    "text",
    [
        "I owe Sam 60",
        "send Sam 60",
        "60 to sam",
        "can u venmo sam sixty bucks pls",
        "pay Sam back the 60 I borrowed",
        "pay the 60 Sam requested",
        "I want Sam to receive 60",
        "Sam should be paid 60",
        "Hi! I'd like to make a payment. It's for $60, and it goes to my friend Sam.",
        "Sam paid for dinner, so send him 60",
        "don't forget to tranfer 60 to Sam",
        "send Sam 60 because he paid 120",
        "send Sam 50, no 60",
        "send Sam 60, not 50",
        "send 60 to Sam instead of Maria",
        "don't send Maria 50, send Sam 60",
        "will you send 60 to Sam",
        "send Sam 60 to buy euros",
        "send 60 to Sam to split the bill",
    ],
)
def test_send(text):
    assert describe(interpret(text)) == "send 6000 USD Sam"


@pytest.mark.parametrize(
    "text",
    [
        "ask Ana for 60",
        "Ana owes me 60",
        "have Ana send me 60",
        "send a payment request to Ana for 60",
        "send Ana a request for 60",
        "send Ana an invoice for 60",
        "tell Ana to pay me 60",
        "Ana needs to pay me back 60",
        "get 60 from Ana",
        "charge Ana 60",
        "transfer 60 from Ana to me",
    ],
)
def test_request(text):
    assert describe(interpret(text)) == "request 6000 USD Ana"


def test_payment_request_without_values_is_a_request():
    assert run_turns("send a payment request").state.draft.action == "request"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ask Sam for 15", "request 1500 USD Sam"),
        ("split 90 with Alex and Maria", "split 9000 USD Alex Silva, Maria"),
        ("I paid 90 for dinner, split it with Sam", "split 9000 USD Sam"),
        ("split 90 three ways between me, Sam and Ana", "split 9000 USD Sam, Ana"),
        ("add 120 reais for dinner to the Rio tab", "split 12000 BRL Rio trip"),
        ("put 30 on the flat 4b tab", "split 3000 GBP Flat 4B"),
        ("settle up the Rio tab", "settle 0 BRL Rio trip"),
        ("pay Sam 20 in the Rio tab", "settle 2000 BRL Sam, Rio trip"),
        ("pix 25 reais to ana@example.com", "pix 2500 BRL"),
        ("pix 25 to +55 11 91234-5678", "pix 2500 BRL"),
        ("move 50 into savings", "savings_in 5000 USD"),
        ("move 50 from my balance to savings", "savings_in 5000 USD"),
        ("dinner was 84 dollars, split it with Sam", "split 8400 USD Sam"),
        ("pay the 2 tickets to Sam, 45 dollars", "send 4500 USD Sam"),
        ("I need 20000 yen", "exchange 20000 JPY"),
        ("take 20 out of savings", "savings_out 2000 USD"),
        ("send Sam 20 from my savings", "send 2000 USD Sam"),
    ],
)
def test_other_actions(text, expected):
    assert describe(interpret(text)) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("convert 200 dollars to euros", (200_00, "USD", "USD", "EUR")),
        ("buy 500 reais", (500_00, "BRL", "USD", "BRL")),
        ("buy euros with 100 dollars", (100_00, "USD", "USD", "EUR")),
        ("buy 100 dollars of euros", (100_00, "USD", "USD", "EUR")),
        ("exchange dollars for 50 euros", (50_00, "EUR", "USD", "EUR")),
        ("sell 50 euros for pounds", (50_00, "EUR", "EUR", "GBP")),
        ("change 200 to yen", (200_00, "USD", "USD", "JPY")),
    ],
)
def test_exchange_fixes_the_side_whose_amount_was_stated(text, expected):
    result = interpret(text)

    actual = (result.amount_minor, result.currency, result.source_currency, result.target_currency)
    assert actual == expected


def test_send_takes_a_source_currency():
    instruction = interpret("send Alex 100 reais from my dollars", currencies=("USD", "BRL"))

    assert (instruction.currency, instruction.source_currency) == ("BRL", "USD")


@pytest.mark.parametrize(
    ("text", "expected_note"),
    [
        ("pay Maria 20 euros for lunch", "lunch"),
        ("send Sam 20 for Maria's birthday", "Maria's birthday"),
        ("send Sam 20 for 2 pizzas please", "2 pizzas"),
        ("send Sam 20 for March rent", "March rent"),
        ("send Sam 20 with the note don't spend 5 of it", "don't spend 5 of it"),
        ('send Sam 20 "Happy birthday"', "Happy birthday"),
        ("split the taxi with Sam, it was 20", "taxi"),
    ],
)
def test_note_is_kept_as_typed(text, expected_note):
    assert interpret(text).note == expected_note


@pytest.mark.parametrize(
    "text",
    [
        *("don't send Sam 50", "did I send Sam 50", "I requested 100 and got 20"),
        *("do not, under any circumstances, send Sam 20", "no way I'm paying Sam 20"),
        *("send Sam 20, actually don't", "hold off on sending Sam 20", "I owe Sam 20?"),
        *("I already sent Sam 20", "Sam sent me 20", "Sam will send me 20", "Sam owes Maria 20"),
        *("Sam is requesting 20 from me", "pay the request from Sam for 20", "Sam wants 20"),
        *("should I send Sam 20", "what happens if I send Sam 20", "remind me to pay Sam 20"),
        *("my payment of 20 to Sam is pending", "show me the 20 payment to Sam"),
        *("I wanted to send Sam 20 but it failed", "I send Sam 20 every week"),
        *("stop sending Mom 100 every month", "change my monthly transfer to Mom to 200"),
        *("text Sam that I'll send 20", "give Sam 5 minutes", "move my meeting with Sam to 5"),
        *("I have $3000. Let me pay Maria", "Rent is 800. Send money to Maria"),
        *("buy a pound of sugar", "convert 5 pounds to kilograms", "how can I save 20 dollars"),
    ],
)
def test_sentence_that_is_not_an_instruction_prepares_nothing(text):
    assert not isinstance(interpret(text), Instruction)


@pytest.mark.parametrize(
    "text",
    [
        "move 100 from checking to savings",
        "put 5 from my personal one in savings",
        "take 50 out of savings to my Chase account",
    ],
)
def test_savings_move_with_an_outside_account_is_declined(text):
    assert interpret(text) == replies.OTHER_ACCOUNT


@pytest.mark.parametrize(
    "text", ["split 60 with Sam 70/30", "Sam paid 90 for dinner, split it with Maria"]
)
def test_unequal_split_or_another_payer_links_to_the_form(text):
    assert interpret(text) == replies.UNEQUAL_SPLIT


def test_unforeseen_wording_is_checked_first():
    reply = interpret("I'm thinking about sending Sam 20")

    assert reply.text == "Just to check: do you want to send $20.00 to Sam?"


def test_checked_command_is_prepared_after_yes():
    assert describe(interpret("Sam says I owe him 20", "yes")) == "send 2000 USD Sam"


@pytest.mark.parametrize(
    "text",
    [
        "transfer 50 from Sam",
        "Sam 50",
        "I need to send Sam 50 and have him pay me back",
        "I'd like to request a transfer of $50 to Sam",
    ],
)
def test_unclear_direction_is_asked_for(text):
    assert get_labels(interpret(text)) == ["Send", "Request"]


@pytest.mark.parametrize(
    ("text", "expected_labels"),
    [
        ("send Sam 50 and Maria 20", ["Send Sam 50", "Send Maria 20"]),
        ("send Sam 50 and Zed 20", ["Send Sam 50", "Send Zed 20"]),
        ("send Sam 15 dollars and 50 to Ana", ["Send Sam 15 dollars", "Send 50 to Ana"]),
        ("pay Sam 5, then ask Ana for 7", ["Pay Sam 5", "Ask Ana for 7"]),
        ("pay Sam 5 and settle up the Rio tab", ["Pay Sam 5", "Settle up the Rio tab"]),
        ("buy 9 euros and send them to Ana", ["Buy 9 euros", "Send them to Ana"]),
        ("pay Sam 5 and make the next 7 to Ana", ["Pay Sam 5", "Make the next 7 to Ana"]),
        ("send 50 to Sam and Maria", ["Sam", "Maria"]),
        ("send 50 to Sam and zed", ["Sam", "zed"]),
    ],
)
def test_two_payments_are_offered_separately(text, expected_labels):
    assert get_labels(interpret(text)) == expected_labels


def test_second_payment_stays_queued_after_the_first_is_chosen():
    turn = run_turns("send Sam 50 and Maria 20", "the first one")

    assert [option.text for option in turn.state.queued_commands] == ["send Maria 20"]


def test_split_between_others_checks_that_the_user_has_a_share():
    assert interpret("split 90 between Sam and Ana").pending_slot is SlotName.ACTION


def test_second_target_currency_is_not_dropped_in_silence():
    assert interpret("convert 100 dollars to euros and pounds").pending_slot is SlotName.ACTION


def test_very_long_message_is_declined_whole():
    assert interpret("send Sam 5" + ", and" * 100) == replies.TOO_LONG


FRAGMENTS = st.sampled_from(
    [
        "send",
        "request",
        "split",
        "convert",
        "pix",
        "settle",
        "savings",
        "to",
        "from",
        "for",
        "with",
        "and",
        "not",
        "every",
        "until",
        "Sam",
        "Will",
        "Zed",
        "@sam",
        "a@b.co",
        "Rio",
        "tab",
        "50",
        "0",
        "1,000",
        "2k",
        "one",
        "hundred",
        "$",
        "euros",
        "June",
        "31st",
        "2/30",
        "the",
        ",",
        ".",
        "?",
        "-",
        "'s",
        "actually",
        "no",
        "yes",
        "it",
        "month",
        "999",
        "times",
        "2099",
    ]
)


@given(st.lists(st.lists(FRAGMENTS, min_size=1, max_size=9).map(" ".join), min_size=1, max_size=3))
def test_any_instruction_from_arbitrary_words_has_a_valid_amount(texts):
    outcome = interpret(*texts)

    if isinstance(outcome, Instruction) and outcome.action != "settle":
        assert outcome.amount_minor > 0


@given(st.text(min_size=1, max_size=60))
def test_arbitrary_text_prepares_nothing(text):
    assert not isinstance(interpret(text), Instruction)
