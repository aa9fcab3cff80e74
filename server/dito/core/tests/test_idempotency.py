from functools import partial
from uuid import uuid4

import pytest

from dev.factories import create_sample_user
from dev.testing import run_interleaved
from dito.contacts.models import Contact
from dito.core.errors import RefusalError
from dito.core.idempotency import make_idempotent, resolve_idempotency_key

KEY = uuid4()


@make_idempotent(Contact)
def add_contact(*, user, idempotency_key, name):
    contact = Contact.objects.create(owner=user, name=name)
    if name == "Refused":
        raise RefusalError("refused", "Refused after a write.")
    return contact


@make_idempotent(Contact)
def add_other_contact(*, user, idempotency_key, name):
    return Contact.objects.create(owner=user, name=name)


@pytest.fixture
def add_with_key(user):
    return partial(add_contact, user=user, idempotency_key=KEY)


def get_refusal_code(call):
    with pytest.raises(RefusalError) as raised:
        call()
    return raised.value.code


def test_retry_returns_the_current_state_of_the_original_result(add_with_key):
    original = add_with_key(name="Alex")
    Contact.objects.update(name="Renamed")

    retried = add_with_key(name="Alex")

    assert (retried.id, retried.name, Contact.objects.count()) == (original.id, "Renamed", 1)


def test_key_with_other_arguments_is_refused(add_with_key):
    add_with_key(name="Alex")

    assert get_refusal_code(partial(add_with_key, name="Maria")) == "idempotency_key_reused"


def test_key_of_another_service_is_refused(user, add_with_key):
    add_with_key(name="Alex")

    call = partial(add_other_contact, user=user, idempotency_key=KEY, name="Alex")

    assert get_refusal_code(call) == "idempotency_key_reused"


def test_two_users_can_use_the_same_key(add_with_key):
    other_user = create_sample_user()
    add_with_key(name="Alex")

    assert add_contact(user=other_user, idempotency_key=KEY, name="Alex").owner == other_user


def test_refusal_stores_neither_the_effect_nor_the_key(add_with_key):
    get_refusal_code(partial(add_with_key, name="Refused"))

    add_with_key(name="Alex")

    assert [contact.name for contact in Contact.objects.all()] == ["Alex"]


def test_resolving_an_unused_key_cancels_it(user, add_with_key):
    resolve_idempotency_key(user_id=user.id, idempotency_key=KEY)

    assert get_refusal_code(partial(add_with_key, name="Alex")) == "idempotency_key_cancelled"


@pytest.mark.django_db(transaction=True)
def test_resolving_a_key_waits_for_its_running_action(user, add_with_key):
    contact, record = run_interleaved(
        partial(add_with_key, name="Alex"),
        partial(resolve_idempotency_key, user_id=user.id, idempotency_key=KEY),
        pause_before='INSERT INTO "contacts_contact"',
    )

    assert record.result_id == contact.id
