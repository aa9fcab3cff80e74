"""One valid request for each operation. The sweep derives every other request from it."""

from functools import cache
from uuid import uuid4

from django.utils import timezone

from dev.identity import draw_sample_id, draw_sample_selfie
from dev.speech_synthesis import encode_audio, synthesize_speech


def build_sample(operation, scenario):
    """Return {"path", "query", "body"}. A KeyError means that `operation` needs a sample below."""
    locations = [location for location, _ in operation.list_fields()]
    key = {"idempotencyKey": str(uuid4())} if ("body", "idempotencyKey") in locations else {}
    path_names = [location[1] for location in locations if location[0] == "path"]
    has_body_fields = sum(location[0] == "body" for location in locations) > len(key)
    values = _list_values(scenario)[operation.id] if path_names or has_body_fields else {}
    return {
        "path": {name: values[name] for name in path_names},
        "query": {},
        "body": key | {name: value for name, value in values.items() if name not in path_names},
    }


def _list_values(scenario):
    """Return the path parameters and body fields of each operation that has any."""
    groups = [
        *_list_account_values(scenario),
        *_list_payment_values(scenario),
        *_list_tab_values(scenario),
    ]
    return {
        operation_id: values
        for operation_ids, values in groups
        for operation_id in operation_ids.split()
    }


def _list_account_values(scenario):
    card = {"expiryMonth": 8, "expiryYear": 2099, "securityCode": "737"}
    applicant = {"legalName": "Sam Taylor", "dateOfBirth": "1992-03-14", "country": "US"}
    return [
        ("sendCode", {"email": "new@example.com"}),
        ("verifyCode", {"email": scenario.user.email, "code": scenario.sign_in_code}),
        ("updateMe", {"name": "Sam"}),
        ("revokeSession", {"id": scenario.session_id}),
        ("updateNotificationSettings", {"tabs": False}),
        ("registerPushToken", {"platform": "ios", "token": "sample-push-token"}),
        ("submitIdentity", applicant | _draw_photos()),
        ("linkCard", {"number": "5555555555554444", **card}),
        ("removeCard", {"id": scenario.card_id}),
        ("createContact", {"name": "Noor", "identifier": scenario.stranger.handle}),
        ("lookUpHandle", {"handle": scenario.stranger.handle}),
        ("getContact removeContact", {"id": scenario.contact_id}),
        ("updateContact", {"id": scenario.contact_id, "name": "Alexandra"}),
        ("createChatMessage", {"text": "send Alex 7 dollars"}),
        ("transcribeRecording", {"audio": _record_sentence()}),
        ("cancelProposal", {"id": scenario.proposal_id}),
    ]


def _list_payment_values(scenario):
    money = {"amountMinor": 5_00, "currency": "USD"}
    payment = {"contactId": scenario.contact_id, **money}
    recurrence = {"frequency": "monthly", "startDate": timezone.now().date().isoformat()}
    pix_order = {"parseId": scenario.parse_id, "brlMinor": 25_00, "quoteId": scenario.quote_id}
    return [
        ("createTransaction previewTransaction", {"type": "send", **payment}),
        ("getTransaction", {"id": scenario.transaction_id}),
        ("createQuote", {"fromCurrency": "USD", "toCurrency": "EUR", "amountMinor": 5_00}),
        ("createRequest previewRequest", payment),
        ("getRequest cancelRequest remindRequest", {"id": scenario.outgoing_request_id}),
        ("payRequest previewRequestPayment declineRequest", {"id": scenario.incoming_request_id}),
        ("createDeposit previewDeposit", {"cardId": scenario.card_id, **money}),
        ("createWithdrawal previewWithdrawal", {"cardId": scenario.card_id, **money}),
        ("createSavingsDeposit previewSavingsDeposit", {"amountMinor": 5_00}),
        ("createSavingsWithdrawal previewSavingsWithdrawal", {"amountMinor": 5_00}),
        ("createSchedule previewSchedule", payment | recurrence),
        ("getSchedule listScheduleRuns deleteSchedule", {"id": scenario.schedule_id}),
        ("pauseSchedule resumeSchedule dismissScheduleFailure", {"id": scenario.schedule_id}),
        ("retrySchedule previewScheduleRetry", {"id": scenario.schedule_id}),
        ("completePixSetup", {"acceptsTerms": True}),
        ("detectPixKey parsePix", {"pixKey": "coco@pix.example"}),
        ("getPixParse", {"id": scenario.parse_id}),
        ("createPixPayment previewPixPayment", pix_order),
        ("getPixReceipt", {"id": scenario.pix_payment_id}),
        ("updatePixNote", {"id": scenario.pix_payment_id, "note": "Coconut water"}),
    ]


def _list_tab_values(scenario):
    tab = {"id": scenario.tab_id}
    credit_tab = {"id": scenario.credit_tab_id}
    money = {"amountMinor": 5_00, "currency": "USD"}
    contacts = {"contactIds": [scenario.second_contact_id]}
    split = money | {"splitMode": "equal", "shares": [{"memberId": scenario.own_member_id}]}
    expense = split | {"payerId": scenario.friend_member_id, "description": "Lunch"}
    payments = [{"memberId": scenario.friend_member_id, "amountMinor": 5_00}]
    repayment = {"debtorId": scenario.debtor_id, "creditorId": scenario.creditor_id}
    return [
        ("createTab", {"name": "Lisbon", "currency": "EUR", **contacts}),
        ("createContactSplit previewContactSplit", contacts | money),
        ("getTab listTabEntries listTabEvents getSettlementPlan", tab),
        ("renameTab", tab | {"name": "Carnival"}),
        ("addTabMembers", credit_tab | contacts),
        ("removeTabMember", tab | {"memberId": scenario.settled_member_id}),
        ("previewExpense", tab | split),
        ("createExpense", tab | expense),
        ("updateExpense", tab | expense | {"expenseId": scenario.expense_id, "version": 1}),
        ("disputeShare acceptShare", tab | {"expenseId": scenario.expense_id}),
        ("getTabEntry deleteTabEntry restoreTabEntry", tab | {"entryId": scenario.expense_id}),
        ("settleTab previewSettlement", tab | {"payments": payments}),
        ("requestSettlement", credit_tab),
        ("recordRepayment", credit_tab | repayment | {"amountMinor": 5_00}),
    ]


@cache
def _draw_photos():
    return {"idPhoto": draw_sample_id(), "selfie": draw_sample_selfie()}


@cache
def _record_sentence():
    return encode_audio(synthesize_speech("what is my balance"))
