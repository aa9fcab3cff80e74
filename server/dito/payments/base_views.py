from rest_framework.views import APIView

from dito.accounts.permissions import IsVerifiedOrReadOnly
from dito.core.throttling import PaymentThrottle, PreviewThrottle


class MoneyView(APIView):
    permission_classes = [IsVerifiedOrReadOnly]
    throttle_classes = [PaymentThrottle]


class PreviewView(APIView):
    permission_classes = [IsVerifiedOrReadOnly]
    throttle_classes = [PreviewThrottle]
