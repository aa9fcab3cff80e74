from datetime import timedelta
from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone
from rest_framework.test import APIClient

from dev.factories import create_sample_contact
from dev.testing import create_client, get_balances, post_action, run_concurrently
from dito.assistant.selectors import get_pending_slot

PATH = "/assistant/messages"


def list_messages(api):
    return api.get(PATH).json()["results"]


def list_proposal_states(api):
    return [message["proposal"]["state"] for message in list_messages(api) if message["proposal"]]


def test_history_is_newest_first(api, say):
    say("hi", "thanks")

    assert [message["text"] for message in list_messages(api)[:2]] == ["You’re welcome.", "thanks"]


def test_history_pages_cover_every_message_once(api, say):
    say(*["hi"] * 15)

    first_page = api.get(PATH).json()
    second_page = api.get(PATH, {"cursor": first_page["next"]}).json()

    assert len({message["id"] for message in first_page["results"] + second_page["results"]}) == 30


def test_history_is_private(say, contact_api):
    say("hi")

    assert list_messages(contact_api) == []


def test_history_needs_a_session(db):
    assert APIClient().get(PATH).status_code == 401


def test_correction_replaces_the_open_proposal(api, say, contact):
    say("send Alex 50", "Actually make it 60")

    assert list_proposal_states(api) == ["proposed", "expired"]


def test_never_mind_cancels_the_open_proposal(api, say, contact):
    say("send Alex 50", "never mind")

    assert list_proposal_states(api) == ["cancelled"]


def test_correction_that_needs_a_question_cancels_the_open_proposal(api, say, contact):
    say("send Alex 50", "actually send it to Zed")

    assert list_proposal_states(api) == ["cancelled"]


def test_question_leaves_the_proposal_open(api, say, contact):
    say("send Alex 50", "what's my balance?")

    assert list_proposal_states(api) == ["proposed"]


def test_cancel_button_cancels_the_proposal(api, say, contact):
    api.post(f"/proposals/{say('send Alex 50')['proposal']['id']}/cancel")

    assert list_proposal_states(api) == ["cancelled"]


def test_yes_moves_no_money(say, user, contact):
    say("send Alex 50", "yes")

    assert get_balances(user) == {"USD": 500_00}


def test_proposal_expires_after_15_minutes(api, say, contact):
    say("send Alex 50")

    with time_machine.travel(timezone.now() + timedelta(minutes=15)):
        assert list_proposal_states(api) == ["expired"]


def test_unanswered_question_expires_after_15_minutes(say, contact):
    say("send Alex money")

    with time_machine.travel(timezone.now() + timedelta(minutes=16)):
        assert say("50")["proposal"] is None


def test_pending_slot_is_the_latest_questions(say, user, contact):
    say("send Alex money")

    assert get_pending_slot(user=user) == "amount"


def test_retry_returns_the_original_reply(api, user, contact):
    body = {"idempotencyKey": uuid4(), "text": "send Alex 50"}

    reply_ids = {api.post(PATH, body).json()["id"] for _ in range(2)}

    assert (len(reply_ids), user.proposals.count()) == (1, 1)


def test_retry_after_clearing_is_not_found(api):
    body = {"idempotencyKey": uuid4(), "text": "hi"}
    api.post(PATH, body)
    api.delete(PATH)

    assert api.post(PATH, body).status_code == 404


def test_clearing_erases_the_history(api, say):
    say("hi")

    api.delete(PATH)

    assert list_messages(api) == []


def test_clearing_cancels_the_open_proposal(api, say, user, contact):
    say("send Alex 50")

    api.delete(PATH)

    assert user.proposals.get().state == "cancelled"


@pytest.mark.parametrize("text", ["", "   ", "a" * 1001, "a\x00b", None, ["hi"]])
def test_invalid_text_is_refused(api, text):
    assert post_action(api, PATH, text=text).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_concurrent_messages_leave_one_proposal_open(user, contact):
    clients = [create_client(user) for _ in range(4)]

    run_concurrently([lambda api=api: post_action(api, PATH, text="pay Alex 5") for api in clients])

    assert user.proposals.filter(state="proposed").count() == 1


def test_suggestions_use_the_users_contacts(api, contact):
    suggestions = api.get("/assistant/suggestions").json()["suggestions"]

    assert suggestions[0]["text"] == "Send Alex 20 dollars"


def test_suggestion_never_uses_an_ambiguous_first_name(api, user, contact):
    create_sample_contact(owner=user, name="Alex Chen")

    suggestions = api.get("/assistant/suggestions").json()["suggestions"]

    assert suggestions[0]["text"] == "Send Alex Chen 20 dollars"


@pytest.mark.parametrize("fixture_name", ["user", "tab"])
def test_every_suggestion_is_understood(api, say, request, fixture_name):
    request.getfixturevalue(fixture_name)
    suggestions = api.get("/assistant/suggestions").json()["suggestions"]

    assert {say(option["text"])["kind"] for option in suggestions} <= {"proposal", "answer"}
