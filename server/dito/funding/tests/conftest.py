from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.factories import create_sample_card
from dev.testing import post_action
from dito.payments.tasks import poll_pending_payments


@pytest.fixture
def card(user):
    return create_sample_card(user=user)


@pytest.fixture
def pay(api):
    def post_card_payment(path, card, amount_minor, currency="USD", **body):
        body = {"cardId": card.id, "amountMinor": amount_minor, "currency": currency, **body}
        return post_action(api, path, **body)

    return post_card_payment


@pytest.fixture
def poll_gateway():
    def poll_a_minute_later():
        with time_machine.travel(timezone.now() + timedelta(minutes=1)):
            poll_pending_payments()

    return poll_a_minute_later
