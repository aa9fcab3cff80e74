from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.accounts.permissions import IsVerifiedOrReadOnly
from dito.core.serializers import parse_body
from dito.core.throttling import PreviewThrottle
from dito.fx.selectors import get_current_rates
from dito.fx.serializers import CreateQuoteSerializer, CurrencyRateSerializer, QuoteSerializer
from dito.fx.services import create_quote


class CurrencyListView(APIView):
    @extend_schema(operation_id="listCurrencies", responses=CurrencyRateSerializer(many=True))
    def get(self, request: UserRequest) -> Response:
        return Response(CurrencyRateSerializer(get_current_rates().values(), many=True).data)


class QuoteListView(APIView):
    permission_classes = [IsVerifiedOrReadOnly]
    throttle_classes = [PreviewThrottle]

    @extend_schema(
        operation_id="createQuote", request=CreateQuoteSerializer, responses={201: QuoteSerializer}
    )
    def post(self, request: UserRequest) -> Response:
        quote = create_quote(user=request.user, **parse_body(request, CreateQuoteSerializer))
        return Response(QuoteSerializer(quote).data, status=HTTPStatus.CREATED)
