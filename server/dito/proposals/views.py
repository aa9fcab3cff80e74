from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.proposals.serializers import ProposalSerializer
from dito.proposals.services import cancel_proposal


class CancelProposalView(APIView):
    @extend_schema(operation_id="cancelProposal", request=None, responses=ProposalSerializer)
    def post(self, request: UserRequest, id: UUID) -> Response:
        return Response(ProposalSerializer(cancel_proposal(user=request.user, proposal_id=id)).data)
