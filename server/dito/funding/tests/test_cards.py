import logging
from uuid import uuid4

import pytest
from django.core import serializers
from django.utils import timezone

from dev.cards import SampleCard
from dev.factories import create_sample_card, create_sample_user
from dev.testing import create_client, post_action
from dito.accounts.models import KycStatus
from dito.funding.card_services import MAX_CARD_COUNT
from dito.funding.gateway import CardDetails
from dito.funding.models import Card

NUMBER = "5555555555554444"


def link_card(api, **body):
    details = {"number": NUMBER, "expiryMonth": 8, "expiryYear": 2099, "securityCode": "737"}
    return post_action(api, "/cards", **(details | body))


def test_linked_card_is_listed_by_brand_and_last_four(api):
    link_card(api, number="5555 5555 5555 4444")

    [card] = api.get("/cards").json()["cards"]
    assert (card["brand"], card["lastFour"], card["expiryMonth"]) == ("mastercard", "4444", 8)


def test_number_is_not_stored_logged_or_returned(api, caplog):
    caplog.set_level(logging.DEBUG)

    response = link_card(api)

    stored = serializers.serialize("json", Card.objects.all())
    assert NUMBER not in stored + caplog.text + response.text


def test_idempotency_hash_does_not_depend_on_the_secrets(api):
    key = uuid4()
    first = link_card(api, idempotencyKey=key)

    retry = link_card(api, idempotencyKey=key, number="5100000000044444", securityCode="111")

    assert retry.json() == first.json()


def test_card_details_hide_their_secrets_from_repr():
    details = CardDetails(NUMBER, "737", expiry_month=8, expiry_year=2099)

    assert repr(details) == "CardDetails(expiry_month=8, expiry_year=2099)"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("number", "4242424242424241"),
        ("number", "4242"),
        ("number", "٤٢" * 8),
        ("expiryMonth", 13),
        ("expiryYear", 2020),
        ("expiryYear", 2**63),
        ("securityCode", "12"),
    ],
)
def test_invalid_field_is_named(api, field, value):
    response = link_card(api, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (400, [field])


def test_card_is_valid_through_its_expiry_month(api):
    today = timezone.now().date()

    assert link_card(api, expiryMonth=today.month, expiryYear=today.year).status_code == 201


def test_card_that_the_gateway_refuses_gives_the_reason(api):
    assert link_card(api, number=SampleCard.CANNOT_BE_LINKED).json()["code"] == "card_refused"


def test_same_card_is_not_linked_twice(api):
    link_card(api)

    assert link_card(api).json()["code"] == "card_already_linked"


def test_card_count_is_limited(api):
    for index in range(MAX_CARD_COUNT):
        link_card(api, expiryMonth=index + 1)

    assert link_card(api, expiryMonth=12).json()["code"] == "card_limit_reached"


def test_unverified_user_cannot_link_a_card(db):
    api = create_client(create_sample_user(kyc_status=KycStatus.NONE))

    assert link_card(api).json()["code"] == "verification_required"


def test_linking_without_a_gateway_is_unavailable(api, settings):
    settings.CARD_GATEWAY = ""

    assert link_card(api).status_code == 503
    assert api.get("/cards").json()["isProviderAvailable"] is False


def test_removing_a_card_erases_its_token(api, card):
    api.delete(f"/cards/{card.id}")

    assert api.get("/cards").json()["cards"] == []
    assert Card.objects.get().token == ""


def test_card_with_a_pending_payment_is_not_removed(api, user, pay):
    card = create_sample_card(user=user, number=SampleCard.PENDING_THEN_SUCCEEDS)
    pay("/deposits", card, 10_00)

    assert api.delete(f"/cards/{card.id}").json()["code"] == "card_in_use"


def test_another_users_card_cannot_be_removed(contact_api, card):
    assert contact_api.delete(f"/cards/{card.id}").status_code == 404
