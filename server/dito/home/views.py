from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.home.selectors import get_balance_summary, get_home
from dito.home.serializers import BalanceSummarySerializer, HomeSerializer


class BalanceListView(APIView):
    @extend_schema(operation_id="getBalances", responses=BalanceSummarySerializer)
    def get(self, request: UserRequest) -> Response:
        return Response(BalanceSummarySerializer(get_balance_summary(user=request.user)).data)


class HomeView(APIView):
    @extend_schema(operation_id="getHome", responses=HomeSerializer)
    def get(self, request: UserRequest) -> Response:
        home = get_home(user=request.user)
        return Response(HomeSerializer(home, context={"user": request.user}).data)
