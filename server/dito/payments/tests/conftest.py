import pytest

from dev.testing import post_action


@pytest.fixture
def send(api, contact):
    def post_send(amount_minor, currency="USD", **body):
        body = {"contactId": contact.id, "amountMinor": amount_minor, "currency": currency, **body}
        return post_action(api, "/transactions", type="send", **body)

    return post_send


@pytest.fixture
def preview(api, contact):
    def post_preview(amount_minor, currency="USD", **body):
        body = {"contactId": contact.id, "amountMinor": amount_minor, "currency": currency, **body}
        return api.post("/transactions/preview", {"type": "send", **body}).json()

    return post_preview


@pytest.fixture
def quote(api):
    def post_quote(amount_minor, from_currency="USD", to_currency="EUR", fixed_side="from"):
        body = {"fromCurrency": from_currency, "toCurrency": to_currency, "fixedSide": fixed_side}
        return api.post("/quotes", {"amountMinor": amount_minor, **body}).json()

    return post_quote
