from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.serializers import parse_body
from dito.payments.activity_serializers import TransactionSerializer
from dito.payments.base_views import MoneyView, PreviewView
from dito.payments.provider_payments import submit_payment
from dito.payments.serializers import PreviewSerializer
from dito.pix.keys import find_key_candidates
from dito.pix.lookups import look_up_code, look_up_key
from dito.pix.previews import preview_pix_payment
from dito.pix.selectors import get_parse, get_payment, list_recent_payees
from dito.pix.serializers import (
    CompletePixSetupSerializer,
    CreatePixPaymentSerializer,
    DetectPixKeySerializer,
    ParsePixSerializer,
    PixKeyCandidatesSerializer,
    PixOverviewSerializer,
    PixParseSerializer,
    PixReceiptSerializer,
    PixSetupSerializer,
    PreviewPixPaymentSerializer,
    UpdatePixNoteSerializer,
)
from dito.pix.services import start_pix_payment, update_payment_note
from dito.pix.setup import get_setup, register_payer


class OverviewView(APIView):
    @extend_schema(operation_id="getPixOverview", responses=PixOverviewSerializer)
    def get(self, request: UserRequest) -> Response:
        overview = {
            "setup": get_setup(user=request.user),
            "recent_payees": list_recent_payees(user=request.user),
        }
        return Response(PixOverviewSerializer(overview).data)


class SetupView(MoneyView):
    @extend_schema(
        operation_id="completePixSetup",
        request=CompletePixSetupSerializer,
        responses=PixSetupSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        parse_body(request, CompletePixSetupSerializer)
        register_payer(user=request.user)
        return Response(PixSetupSerializer(get_setup(user=request.user)).data)


class KeyDetectionView(PreviewView):
    @extend_schema(
        operation_id="detectPixKey",
        request=DetectPixKeySerializer,
        responses=PixKeyCandidatesSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        candidates = find_key_candidates(parse_body(request, DetectPixKeySerializer)["pix_key"])
        return Response(PixKeyCandidatesSerializer({"candidates": candidates}).data)


class ParseListView(PreviewView):
    @extend_schema(
        operation_id="parsePix", request=ParsePixSerializer, responses=PixParseSerializer
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, ParsePixSerializer)
        if body["qr_payload"] is not None:
            parse = look_up_code(user=request.user, qr_payload=body["qr_payload"])
        else:
            parse = look_up_key(
                user=request.user, pix_key=body["pix_key"], key_type=body["key_type"]
            )
        return Response(PixParseSerializer(parse).data)


class ParseView(APIView):
    @extend_schema(operation_id="getPixParse", responses=PixParseSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        return Response(PixParseSerializer(get_parse(user=request.user, parse_id=id)).data)


class PaymentPreviewView(PreviewView):
    @extend_schema(
        operation_id="previewPixPayment",
        request=PreviewPixPaymentSerializer,
        responses=PreviewSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, PreviewPixPaymentSerializer)
        return Response(PreviewSerializer(preview_pix_payment(user=request.user, **body)).data)


class PaymentListView(MoneyView):
    @extend_schema(
        operation_id="createPixPayment",
        request=CreatePixPaymentSerializer,
        responses={201: TransactionSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreatePixPaymentSerializer)
        payment = submit_payment(start_pix_payment(user=request.user, **body))
        return Response(TransactionSerializer(payment).data, status=HTTPStatus.CREATED)


class PaymentView(APIView):
    @extend_schema(operation_id="getPixReceipt", responses=PixReceiptSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        payment = get_payment(user=request.user, transaction_id=id)
        return Response(PixReceiptSerializer(payment).data)


class PaymentNoteView(MoneyView):
    @extend_schema(
        operation_id="updatePixNote",
        request=UpdatePixNoteSerializer,
        responses=PixReceiptSerializer,
    )
    def put(self, request: UserRequest, id: UUID) -> Response:
        body = parse_body(request, UpdatePixNoteSerializer)
        payment = update_payment_note(user=request.user, transaction_id=id, **body)
        return Response(PixReceiptSerializer(payment).data)
