import pytest

from dito.assistant.dialogue.state import SlotName
from dito.assistant.tests.conversation import describe, get_labels, interpret

TWO_ALEXES = ("Alex Silva", "Alex Chen")


@pytest.mark.parametrize(
    ("name", "expected_name"),
    [
        ("alex", "Alex Silva"),
        ("Silva", "Alex Silva"),
        ("Alex S", "Alex Silva"),
        ("@alex", "Alex Silva"),
        ("jose nunez", "José Núñez"),
        ("my mum", "Mom"),
        ("aunt Maria", "Maria"),
        ("Mr. Sam", "Sam"),
        ("will", "Will"),
        ("June", "June Carter"),
    ],
)
def test_contact_is_found(name, expected_name):
    assert describe(interpret(f"send {name} 15 dollars")) == f"send 1500 USD {expected_name}"


def test_contact_named_after_a_month_is_not_a_date():
    assert describe(interpret("request 20 from June")) == "request 2000 USD June Carter"


def test_contact_whose_name_is_a_verb_is_not_found_in_the_verb():
    outcome = interpret("send Sam 20", "mark it as lunch", contacts=("Sam", "Mark"))

    assert "Mark" not in str(describe(outcome))


def test_unknown_name_that_is_a_common_word_is_not_dropped():
    assert get_labels(interpret("send $20 to Sam and Bill")) == ["Sam", "Bill"]


def test_two_matching_contacts_are_offered():
    assert get_labels(interpret("pay Alex 10", contacts=TWO_ALEXES)) == list(TWO_ALEXES)


def test_full_name_of_one_contact_that_is_the_first_name_of_another_is_ambiguous():
    assert (
        interpret("pay Alex 10", contacts=("Alex", "Alex Chen")).text == "Which Alex do you mean?"
    )


def test_contacts_with_equal_names_are_told_apart_by_handle():
    reply = interpret("pay Alex 10", contacts=("Alex", "Alex"))

    assert get_labels(reply) == ["Alex · @alex", "Alex · @alex1"]


@pytest.mark.parametrize("name", ["Alx", "Alex Smith", "Tom Alex", "Ale", "@alexs"])
def test_near_miss_is_a_question(name):
    assert "Did you mean Alex Silva?" in interpret(f"send {name} 50", contacts=["Alex Silva"]).text


def test_unknown_name_offers_to_add_a_contact():
    assert interpret("send Zed 50").link.path == "/contacts/new?name=Zed"


def test_unknown_name_offers_to_retry_after_the_contact_is_added():
    assert [option.text for option in interpret("send Zed 50").options] == ["Zed"]


@pytest.mark.parametrize(
    "text",
    [
        "send 20 to Sam's sister",
        "send 20 to a friend of Sam",
        "send 20 to everyone except Sam",
        "send 20 to the other Sam",
        "send 20 for Maria's birthday",
        "send 20 to Zed for Maria",
        "split 90 with Sam, Zed and Maria",
    ],
)
def test_contact_who_is_only_mentioned_is_not_made_the_recipient(text):
    assert interpret(text).pending_slot is SlotName.RECIPIENT


def test_companion_in_a_note_is_not_a_recipient():
    assert describe(interpret("pay Sam 20 for lunch with Maria")) == "send 2000 USD Sam"


def test_unknown_tab_offers_the_users_tabs():
    assert get_labels(interpret("add 50 to the Paris tab")) == ["Rio trip", "Flat 4B"]
