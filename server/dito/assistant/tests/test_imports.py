"""The assistant can read and preview, and has no way to move money."""

import ast
from pathlib import Path

PACKAGE_DIRECTORY = Path(__file__).parent.parent
READ_ONLY_MODULES = {"models", "selectors", "previews", "errors", "serializers"}
READ_ONLY_MODULES |= {"activity_selectors", "request_selectors"}
READ_ONLY_PACKAGES = ("dito.assistant", "dito.core")
# Each of these reads, calculates, or stores something that is not money.
ALLOWED_NAMES = {
    "dito.accounts.authentication": {"UserRequest"},
    "dito.fx.conversion": {"CurrencyPair", "FixedSide"},
    "dito.fx.services": {"create_quote"},
    "dito.payments.limits": {"get_limits"},
    "dito.pix.lookups": {"look_up_code", "look_up_key"},
    "dito.proposals.services": {"PROPOSAL_LIFETIME", "cancel_open_proposal", "create_proposal"},
    "dito.recurring.dates": {"Recurrence"},
    "dito.savings.interest": {"format_rate"},
    "dito.tabs.calculations": {"calculate_settlement_plan"},
    "dito.tabs.plans": {"PaymentInput", "describe_payments", "plan_own_payments"},
    "dito.tabs.splits": {"SplitInput", "calculate_split", "describe_split"},
    "dito.tabs.state": {"TabState", "get_tab_state", "list_unsettled_states"},
}


def find_forbidden_imports(source):
    imports = []
    for node in ast.walk(ast.parse(source)):
        if isinstance(node, ast.ImportFrom):
            imports += [(node.module, alias.name) for alias in node.names]
        elif isinstance(node, ast.Import):
            imports += [(alias.name, "*") for alias in node.names]
    return [
        f"{module}.{name}"
        for module, name in imports
        if module.startswith("dito")
        and not module.startswith(READ_ONLY_PACKAGES)
        and module.rpartition(".")[2] not in READ_ONLY_MODULES
        and name not in ALLOWED_NAMES.get(module, ())
    ]


def test_assistant_imports_nothing_that_moves_money():
    paths = [path for path in PACKAGE_DIRECTORY.rglob("*.py") if "tests" not in path.parts]
    source_paths = [path for path in paths if "migrations" not in path.parts]

    assert [
        name for path in source_paths for name in find_forbidden_imports(path.read_text())
    ] == []


def test_check_detects_a_service_that_moves_money():
    source = "from dito.payments.services import send_money"

    assert find_forbidden_imports(source) == ["dito.payments.services.send_money"]
