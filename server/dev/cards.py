"""A stand-in card gateway. The card's number chooses the outcome of its payments."""

from enum import StrEnum

from dev.provider_store import ProviderStore
from dito.funding.gateway import CardDetails, CardRefusedError, TokenizedCard
from dito.funding.models import CardBrand
from dito.payments.provider_payments import ProviderResult, ProviderStatus, ProviderTimeoutError


class SampleCard(StrEnum):
    """Any other number with a valid check digit behaves as `SUCCEEDS`."""

    SUCCEEDS = "4242424242424242"
    DECLINED = "4000000000000002"
    PENDING_THEN_SUCCEEDS = "4000000000000077"
    PENDING_THEN_DECLINED = "4000000000000341"
    # The first submission is lost, so the payment completes only when it is resubmitted.
    REQUEST_TIMES_OUT = "4000000000000119"
    # The payment succeeds but the answer is lost.
    RESPONSE_TIMES_OUT = "4000000000000259"
    CANNOT_BE_LINKED = "4000000000000127"


DECLINED_CARDS = {SampleCard.DECLINED, SampleCard.PENDING_THEN_DECLINED}
DELAYED_CARDS = {SampleCard.PENDING_THEN_SUCCEEDS, SampleCard.PENDING_THEN_DECLINED}
BRANDS_BY_FIRST_DIGIT = {
    "2": CardBrand.MASTERCARD,
    "3": CardBrand.AMEX,
    "4": CardBrand.VISA,
    "5": CardBrand.MASTERCARD,
}


class FakeCardGateway:
    def __init__(self) -> None:
        self.store = ProviderStore("cards")

    def tokenize_card(self, *, reference: str, card: CardDetails) -> TokenizedCard:
        if card.number == SampleCard.CANNOT_BE_LINKED:
            raise CardRefusedError("Your bank didn’t accept these card details.")
        sample = next((s for s in SampleCard if s == card.number), SampleCard.SUCCEEDS)
        brand = BRANDS_BY_FIRST_DIGIT.get(card.number[0], CardBrand.OTHER)
        return TokenizedCard(f"{sample.name}:{reference}", brand)

    def charge_card(
        self, *, reference: str, token: str, amount_minor: int, currency: str
    ) -> ProviderResult:
        return self._process_payment(reference, token)

    def create_payout(
        self, *, reference: str, token: str, amount_minor: int, currency: str
    ) -> ProviderResult:
        return self._process_payment(reference, token)

    def get_status(self, *, reference: str) -> ProviderResult:
        return self.store.get_status(reference)

    def _process_payment(self, reference: str, token: str) -> ProviderResult:
        sample = SampleCard[token.partition(":")[0]]
        is_first_attempt = self.store.is_first_attempt(reference)
        if sample == SampleCard.REQUEST_TIMES_OUT and is_first_attempt:
            raise ProviderTimeoutError
        final_result = (
            ProviderResult(ProviderStatus.FAILED, "Your bank declined this payment.")
            if sample in DECLINED_CARDS
            else ProviderResult(ProviderStatus.SUCCEEDED)
        )
        is_delayed = sample in DELAYED_CARDS
        result = self.store.record_payment(reference, final_result, is_delayed=is_delayed)
        if sample == SampleCard.RESPONSE_TIMES_OUT and is_first_attempt:
            raise ProviderTimeoutError
        return result
