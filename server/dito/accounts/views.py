from http import HTTPStatus
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.accounts.serializers import (
    DeviceSessionSerializer,
    SendCodeSerializer,
    SignInSerializer,
    UpdateMeSerializer,
    UserSerializer,
    VerifyCodeSerializer,
)
from dito.accounts.services import update_profile
from dito.accounts.sessions import list_active_sessions, revoke_session
from dito.accounts.sign_in import send_sign_in_code, verify_sign_in_code
from dito.core.serializers import parse_body
from dito.core.throttling import enforce_throttle, get_client_address


class SignInThrottle(BaseThrottle):
    def allow_request(self, request: Request, view: APIView) -> bool:
        address = get_client_address(request)
        enforce_throttle(scope="sign_in_per_address", subject=address, requires_redis=True)
        return True


class SignInView(APIView):
    authentication_classes = []
    permission_classes = []
    throttle_classes = [SignInThrottle]


class SendCodeView(SignInView):
    @extend_schema(operation_id="sendCode", request=SendCodeSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        send_sign_in_code(**parse_body(request, SendCodeSerializer))
        return Response(status=HTTPStatus.ACCEPTED)


class VerifyCodeView(SignInView):
    @extend_schema(
        operation_id="verifyCode", request=VerifyCodeSerializer, responses=SignInSerializer
    )
    def post(self, request: Request) -> Response:
        sign_in = verify_sign_in_code(**parse_body(request, VerifyCodeSerializer))
        return Response(SignInSerializer(sign_in).data)


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: UserRequest) -> Response:
        revoke_session(user=request.user, session_id=request.auth.id)
        return Response(status=HTTPStatus.NO_CONTENT)


class MeView(APIView):
    @extend_schema(operation_id="getMe", responses=UserSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(UserSerializer(request.user).data)

    @extend_schema(operation_id="updateMe", request=UpdateMeSerializer, responses=UserSerializer)
    def patch(self, request: UserRequest) -> Response:
        user = update_profile(user=request.user, changes=parse_body(request, UpdateMeSerializer))
        return Response(UserSerializer(user).data)


class SessionListView(APIView):
    @extend_schema(operation_id="listSessions", responses=DeviceSessionSerializer(many=True))
    def get(self, request: UserRequest) -> Response:
        sessions = list_active_sessions().filter(user=request.user).order_by("-last_used_at")
        context = {"current_session": request.auth}
        return Response(DeviceSessionSerializer(sessions, many=True, context=context).data)


class SessionView(APIView):
    @extend_schema(operation_id="revokeSession", responses={204: None})
    def delete(self, request: UserRequest, id: UUID) -> Response:
        revoke_session(user=request.user, session_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)
