from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.serializers import parse_body
from dito.core.throttling import UserThrottle
from dito.kyc.countries import COUNTRY_NAMES
from dito.kyc.selectors import get_verification
from dito.kyc.serializers import CountrySerializer, SubmitIdentitySerializer, VerificationSerializer
from dito.kyc.services import submit_identity


class SubmissionThrottle(UserThrottle):
    scope = "kyc"


class VerificationView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [SubmissionThrottle]

    @extend_schema(operation_id="getVerification", responses=VerificationSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(VerificationSerializer(get_verification(user=request.user)).data)

    @extend_schema(
        operation_id="submitIdentity",
        request=SubmitIdentitySerializer,
        responses={201: VerificationSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        submit_identity(user=request.user, **parse_body(request, SubmitIdentitySerializer))
        verification = get_verification(user=request.user)
        return Response(VerificationSerializer(verification).data, status=HTTPStatus.CREATED)


class CountryListView(APIView):
    @extend_schema(operation_id="listCountries", responses=CountrySerializer(many=True))
    def get(self, request: UserRequest) -> Response:
        return Response([{"code": code, "name": name} for code, name in COUNTRY_NAMES.items()])
