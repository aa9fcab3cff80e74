import pytest
from rest_framework.test import APIClient

from dev.tests.api_sweep.calls import call_operation, find_refusal_defects, replace_value
from dev.tests.api_sweep.operations import OPERATIONS
from dev.tests.api_sweep.samples import build_sample
from dito.accounts.models import KycStatus, User

SIGN_IN_OPERATION_IDS = {"sendCode", "verifyCode"}
# Every other operation that is not a GET needs a verified identity.
OPEN_TO_UNVERIFIED_IDS = {
    *SIGN_IN_OPERATION_IDS,
    *("signOut", "revokeSession", "updateMe", "submitIdentity", "resolveAction"),
    *("updateNotificationSettings", "registerPushToken"),
    *("requestDeletion", "withdrawDeletionRequest"),
    *("createChatMessage", "clearChatMessages", "transcribeRecording", "cancelProposal"),
    *("updateContact", "removeContact"),
}
# The server never looks these ids up: a preview accepts the body of its action.
IGNORED_ID_FIELDS = {
    ("previewTransaction", ("body", "proposalId")),
    ("previewSettlement", ("body", "payments", 0, "quoteId")),
}


def list_id_locations(operation):
    return [
        location
        for location, schema in operation.list_fields()
        if schema.get("format") == "uuid"
        and location[0] != "query"
        and location[-1] != "idempotencyKey"
        and (operation.id, location) not in IGNORED_ID_FIELDS
    ]


def get_id(operation, scenario, location):
    optional_ids = {
        "proposalId": scenario.proposal_id,
        "quoteId": scenario.quote_id,
        "expenseId": scenario.expense_id,
    }
    if location[-1] in optional_ids:
        return optional_ids[location[-1]]
    value = build_sample(operation, scenario)
    for key in location:
        value = value[key]
    return value


SIGNED_IN_OPERATIONS = [row for row in OPERATIONS if row.id not in SIGN_IN_OPERATION_IDS]
OPERATIONS_WITH_IDS = [row for row in OPERATIONS if list_id_locations(row)]
MONEY_OPERATIONS = [
    row for row in OPERATIONS if row.method != "get" and row.id not in OPEN_TO_UNVERIFIED_IDS
]


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
def test_sample_succeeds_and_its_response_matches_the_schema(operation, scenario, sample):
    response = call_operation(scenario.api, operation, sample)

    assert response.status_code < 300, response.content
    operation.validate_response(response)


@pytest.mark.parametrize("operation", SIGNED_IN_OPERATIONS, ids=str)
def test_call_without_a_valid_token_is_refused(operation, sample):
    for authorization in ("", "Bearer", "Bearer unknown", "Bearer \xff\x00"):
        api = APIClient(HTTP_AUTHORIZATION=authorization)

        response = call_operation(api, operation, sample)

        assert response.status_code == 401
        operation.validate_response(response)


@pytest.mark.parametrize("operation", MONEY_OPERATIONS, ids=str)
def test_money_call_of_an_unverified_user_is_refused(operation, scenario, sample):
    for kyc_status in (KycStatus.NONE, KycStatus.PENDING, KycStatus.REJECTED):
        User.objects.filter(id=scenario.user.id).update(kyc_status=kyc_status)

        response = call_operation(scenario.api, operation, sample)

        assert (response.status_code, response.json()["code"]) == (403, "verification_required")


@pytest.mark.parametrize("operation", OPERATIONS_WITH_IDS, ids=str)
def test_each_id_of_another_user_is_refused(operation, scenario, other_scenario, sample):
    responses = {
        location: call_operation(
            scenario.api,
            operation,
            replace_value(sample, location, get_id(operation, other_scenario, location)),
        )
        for location in list_id_locations(operation)
    }

    assert find_refusal_defects(responses) == {}


@pytest.mark.parametrize("operation", [row for row in OPERATIONS if "{" in row.path], ids=str)
def test_request_that_is_valid_for_another_user_is_not_found(operation, scenario, other_scenario):
    response = call_operation(scenario.api, operation, build_sample(operation, other_scenario))

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


def test_history_filtered_by_another_users_entry_is_empty(scenario, other_scenario):
    query = {"entryId": other_scenario.expense_id}

    assert scenario.api.get(f"/tabs/{scenario.tab_id}/events", query).json()["results"] == []


@pytest.mark.parametrize("operation", [row for row in OPERATIONS if row.method != "get"], ids=str)
def test_write_is_throttled(operation, scenario, sample, settings):
    settings.THROTTLE_RATES = dict.fromkeys(settings.THROTTLE_RATES, (0, 60))

    response = call_operation(scenario.api, operation, sample)

    assert (response.status_code, response.json()["code"]) == (429, "throttled")
