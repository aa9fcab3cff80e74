import pytest


def test_handle_is_normalized(api):
    assert api.patch("/me", {"handle": " @Sam_T "}).json()["handle"] == "sam_t"


def test_handle_of_another_user_is_refused(api, contact):
    response = api.patch("/me", {"handle": contact.counterparty.handle.upper()})

    assert response.json()["code"] == "handle_taken"


def test_handle_that_imitates_dito_is_refused(api):
    assert api.patch("/me", {"handle": "dito_support"}).json()["code"] == "handle_taken"


@pytest.mark.parametrize(
    ("field", "value"),
    [("timeZone", "Mars/Olympus"), ("locale", "xx-!"), ("displayCurrency", "BTC"), ("name", " ")],
)
def test_invalid_value_names_its_field(api, field, value):
    assert list(api.patch("/me", {field: value}).json()["fields"]) == [field]


def test_legal_name_cannot_be_edited(api):
    assert api.patch("/me", {"legalName": "Other Name"}).json()["legalName"] == "Sam Taylor"
