from typing import Any
from uuid import uuid4

from rest_framework.test import APIClient

from dev.testing import post_action
from dito.accounts.models import User


class TabClient:
    """One member's calls to one tab, for tests. Paths are relative to the tab."""

    def __init__(self, user: User, api: APIClient, tab_id: str) -> None:
        self.user = user
        self.api = api
        self.tab_id = tab_id
        self.member_id: str = self.get()["ownMemberId"]

    def get(self, path: str = "") -> Any:
        return self.api.get(f"/tabs/{self.tab_id}{path}").json()

    def post(self, path: str, **body: Any) -> Any:
        return post_action(self.api, f"/tabs/{self.tab_id}{path}", **body)

    def get_nets(self) -> list[int]:
        return [member["netMinor"] for member in self.get()["members"]]

    def add_expense(self, amount_minor: int, **body: Any) -> Any:
        """Add an expense, by default in USD, paid by this member and split equally among all."""
        defaults = {
            "payerId": self.member_id,
            "amountMinor": amount_minor,
            "currency": "USD",
            "description": "Dinner",
            "splitMode": "equal",
        }
        return self.post("/expenses", **(defaults | body))

    def edit_expense(self, expense: dict[str, Any], **changes: Any) -> Any:
        shares = [{"memberId": share["memberId"]} for share in expense["shares"]]
        body = {**expense, "idempotencyKey": uuid4(), "shares": shares, **changes}
        return self.api.put(f"/tabs/{self.tab_id}/expenses/{expense['id']}", body)

    def preview_settlement(self, **body: Any) -> Any:
        return self.post("/settlements/preview", **body).json()

    def settle(self, preview: dict[str, Any] | None = None, **body: Any) -> Any:
        payments = (preview or self.preview_settlement())["payments"]
        return self.post("/settlements", payments=payments, **body)

    def record_repayment(self, debtor_id: str, creditor_id: str, amount_minor: int) -> Any:
        return self.post(
            "/repayments", debtorId=debtor_id, creditorId=creditor_id, amountMinor=amount_minor
        )

    def list_open_requests(self) -> Any:
        return self.api.get("/requests?status=open").json()["results"]

    def leave(self) -> Any:
        return self.post(f"/members/{self.member_id}/remove")
