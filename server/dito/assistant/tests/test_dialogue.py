from itertools import permutations

import pytest

from dito.assistant.dialogue import replies
from dito.assistant.tests.conversation import describe, get_labels, interpret, run_turns

TWO_ALEXES = ("Alex Chen", "Alex Silva", "Sam")
TWO_CURRENCIES = ("USD", "EUR")


@pytest.mark.parametrize("answers", list(permutations(["to Sam", "it's 20", "in euros"])))
def test_slots_arrive_in_any_order(answers):
    outcome = interpret("I want to send money", *answers, currencies=TWO_CURRENCIES)

    assert describe(outcome) == "send 2000 EUR Sam"


@pytest.mark.parametrize(
    "answer", ["the second one", "2", "the last", "Alex Silva", "silva", "@alex1"]
)
def test_option_is_chosen_in_words(answer):
    outcome = interpret("pay Alex 10", answer, contacts=TWO_ALEXES)

    assert describe(outcome) == "send 1000 USD Alex Silva"


def test_currency_is_asked_for_when_several_are_held():
    reply = interpret("pay Sam 10", currencies=TWO_CURRENCIES)

    assert get_labels(reply) == ["US dollars", "Euros"]


def test_currency_is_answered_in_words():
    outcome = interpret("pay Sam 10", "euros", currencies=TWO_CURRENCIES)

    assert describe(outcome) == "send 1000 EUR Sam"


def test_dollars_are_ambiguous_for_a_user_who_holds_only_canadian_dollars():
    assert interpret("pay Sam 10 dollars", currencies=("CAD",)).text == "Which dollars?"


def test_source_is_asked_for_when_the_currency_is_not_held():
    instruction = interpret("pay Sam 10 reais", "euros", currencies=TWO_CURRENCIES)

    assert (instruction.currency, instruction.source_currency) == ("BRL", "EUR")


def test_near_miss_is_confirmed_with_yes():
    assert describe(interpret("send Alx 50", "yes")) == "send 5000 USD Alex Silva"


def test_denied_near_miss_keeps_the_amount():
    assert describe(interpret("send Alx 50", "no", "Sam")) == "send 5000 USD Sam"


def test_number_answers_the_amount_question_instead_of_choosing_an_option():
    assert describe(interpret("send Sam two fifty", "2")) == "send 200 USD Sam"


@pytest.mark.parametrize(
    ("follow_up", "expected"),
    [
        ("Actually make it 60", "send 6000 EUR Sam"),
        ("change the amount from 50 to 60", "send 6000 EUR Sam"),
        ("no, to Maria", "send 5000 EUR Maria"),
        ("I meant dollars", "send 5000 USD Sam"),
        ("request it instead", "request 5000 EUR Sam"),
        ("send Maria 30", "send 3000 USD Maria"),
    ],
)
def test_open_proposal_is_replaced(follow_up, expected):
    assert describe(interpret("send Sam 50 euros", follow_up)) == expected


def test_new_command_does_not_inherit_the_open_proposals_amount():
    assert interpret("send Sam 50", "send Maria money").text == "How much should Maria get?"


@pytest.mark.parametrize(
    "text", ["set a timer for 10", "I have 30 left", "thanks Maria", "10 more", "add 5"]
)
def test_unrelated_message_leaves_the_open_proposal_alone(text):
    assert run_turns("send Sam 50", text).state.proposal_id is not None


@pytest.mark.parametrize("text", ["never mind", "cancel that", "no", "don't send it", "not Sam"])
def test_open_proposal_is_cancelled(text):
    assert interpret("send Sam 50", text) == replies.CANCELLED


@pytest.mark.parametrize("text", ["yes", "confirm", "go ahead", "yes, send it"])
def test_yes_points_to_the_card(text):
    assert interpret("send Sam 50", text) == replies.CONFIRM_ON_CARD


def test_request_keeps_its_direction_when_it_is_sent_to_someone():
    outcome = interpret("request money", "send it to Sam", "make the transfer for 20")

    assert describe(outcome) == "request 2000 USD Sam"


def test_send_given_as_the_answer_to_a_request_asks_for_the_direction():
    assert get_labels(interpret("request money", "send $20 to Sam")) == ["Send", "Request"]


def test_send_keeps_its_direction_when_the_other_person_receives():
    outcome = interpret("make a payment", "I want her to receive $50", "Maria")

    assert describe(outcome) == "send 5000 USD Maria"


def test_request_keeps_its_direction_when_an_answer_says_make_it():
    outcome = interpret("request 20", "send it to Sam and make it private")

    assert describe(outcome) == "request 2000 USD Sam"


@pytest.mark.parametrize("answer", ["It was 20.", "How does $20 sound?", "he borrowed 20"])
def test_indirect_answer_gives_the_amount(answer):
    assert describe(interpret("request money from Sam", answer)) == "request 2000 USD Sam"


def test_question_does_not_end_the_draft():
    outcome = interpret("send Sam money", "what's my balance?", "20")

    assert describe(outcome) == "send 2000 USD Sam"


def test_pronoun_refers_to_the_person_last_discussed():
    assert describe(interpret("did Sam pay me?", "ask him for 20")) == "request 2000 USD Sam"


def test_exchange_correction_keeps_the_fixed_side():
    instruction = interpret("buy 500 reais", "make it 300 pesos")

    assert (instruction.source_currency, instruction.target_currency) == ("USD", "MXN")


def test_rate_question_does_not_change_an_open_exchange():
    assert interpret("buy 500 reais", "100 usd in yen").topic == "exchange_rate"


def test_person_is_added_to_a_split():
    assert describe(interpret("split 90 with Sam", "and Maria")) == "split 9000 USD Sam, Maria"


def test_person_is_removed_from_a_split():
    outcome = interpret("split 90 with Sam and Maria", "without Sam")

    assert describe(outcome) == "split 9000 USD Maria"


def test_ambiguous_person_in_a_split_is_resolved_in_place():
    outcome = interpret("split 90 with Alex and Sam", "Silva", contacts=TWO_ALEXES)

    assert describe(outcome) == "split 9000 USD Alex Silva, Sam"


def test_amount_from_savings_continues_a_send():
    outcome = interpret("I need to send a payment", "75 dollars from my savings account", "Sam")

    assert describe(outcome) == "send 7500 USD Sam"


def test_digit_that_stands_for_to_is_not_the_amount():
    assert describe(interpret("send it 2 Sam", "40")) == "send 4000 USD Sam"


def test_dollar_sign_keeps_its_letters_across_a_space():
    outcome = interpret("send Sam R $ 50", currencies=("USD", "BRL"))

    assert describe(outcome) == "send 5000 BRL Sam"
