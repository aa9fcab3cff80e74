from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.account_closure.selectors import get_deletion
from dito.account_closure.serializers import DeletionSerializer
from dito.account_closure.services import request_deletion, withdraw_deletion_request
from dito.accounts.authentication import UserRequest
from dito.core.serializers import ActionSerializer, parse_body
from dito.core.throttling import PaymentThrottle


class DeletionRequestView(APIView):
    throttle_classes = [PaymentThrottle]

    @extend_schema(operation_id="getDeletion", responses=DeletionSerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(DeletionSerializer(get_deletion(user=request.user)).data)

    @extend_schema(
        operation_id="requestDeletion", request=ActionSerializer, responses=DeletionSerializer
    )
    def post(self, request: UserRequest) -> Response:
        request_deletion(user=request.user, **parse_body(request, ActionSerializer))
        return self.get(request)

    @extend_schema(operation_id="withdrawDeletionRequest", responses={200: DeletionSerializer})
    def delete(self, request: UserRequest) -> Response:
        withdraw_deletion_request(user=request.user)
        return self.get(request)
