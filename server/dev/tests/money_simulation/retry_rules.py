"""Retries and key resolution, for an earlier call of any kind."""

from hypothesis.stateful import rule

from dev.tests.money_simulation.machine import Machine
from dev.tests.money_simulation.strategies import choose, indexes


class RetryRules(Machine):
    @rule(index=indexes)
    def retry_applied_call(self, index):
        if (call := choose(reversed(self._list_applied_calls()), index)) is None:
            return
        key = call.body["idempotencyKey"]

        result = self.post(call.user, call.path, **call.body)

        assert result.get("id") == call.result.get("id")
        payment = self.model.pending_payments.get(key)
        if payment and payment.outcome.final_on == "retry":
            self.model.finish_provider_payment(key)
        self.statistics["retry", "applied"] += 1

    @rule(index=indexes)
    def retry_with_another_amount(self, index):
        calls = [call for call in self._list_applied_calls() if "amountMinor" in call.body]
        if call := choose(calls, index):
            body = {**call.body, "amountMinor": call.body["amountMinor"] + 1}
            self._check_conflict(call, body, "idempotency_key_reused")

    @rule(index=indexes)
    def resolve_key(self, index):
        calls = [call for call in self.calls if call.user in self.open_users]
        if (call := choose(calls, index)) is None:
            return
        key = call.body["idempotencyKey"]

        status = self.post(call.user, "/actions/resolve", idempotencyKey=key)["status"]

        assert status == ("cancelled" if call.result is None else "applied")
        if call.result is None:
            self._check_conflict(call, call.body, "idempotency_key_cancelled")
        self.statistics["key resolution", "applied"] += 1

    def _list_applied_calls(self):
        return [call for call in self.calls if call.result and call.user in self.open_users]

    def _check_conflict(self, call, body, expected_code):
        response = self.clients[call.user].post(call.path, body)
        assert (response.status_code, response.json()["code"]) == (409, expected_code)
        self.statistics["retry", expected_code] += 1
