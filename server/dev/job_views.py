"""Routes that run a periodic job for one user, as of a given instant."""

from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.views import DevView
from dito.core.serializers import ApiSerializer, parse_body
from dito.payments.models import Transaction, TransactionStatus
from dito.payments.tasks import resolve_pending_payment
from dito.pix.models import PixPayment
from dito.pix.refunds import poll_refunds
from dito.recurring.models import Schedule
from dito.recurring.runs import run_schedules
from dito.savings.accrual import accrue_interest


class UserJobSerializer(ApiSerializer):
    user_id = serializers.UUIDField()


class JobSerializer(UserJobSerializer):
    now = serializers.DateTimeField(default=timezone.now)


class RecurringJobView(DevView):
    def post(self, request: Request) -> Response:
        job = parse_body(request, JobSerializer)
        schedule_ids = Schedule.objects.filter(user_id=job["user_id"]).values_list("id", flat=True)
        run_schedules(schedule_ids=schedule_ids, now=job["now"])
        return Response({})


class SavingsJobView(DevView):
    def post(self, request: Request) -> Response:
        job = parse_body(request, JobSerializer)
        accrue_interest(user_ids=[job["user_id"]], today=job["now"].date())
        return Response({})


class PixJobView(DevView):
    """Polls the gateway for each of the user's payments now, whether or not a poll is due."""

    def post(self, request: Request) -> Response:
        user_id = parse_body(request, UserJobSerializer)["user_id"]
        for payment in PixPayment.objects.filter(user_id=user_id):
            resolve_pending_payment(str(payment.pk))
            poll_refunds(payment)
        return Response({})


class PaymentsJobView(DevView):
    """Polls the provider for each of the user's pending payments."""

    def post(self, request: Request) -> Response:
        user_id = parse_body(request, UserJobSerializer)["user_id"]
        pending = Transaction.objects.filter(user_id=user_id, status=TransactionStatus.PENDING)
        for payment in pending:
            resolve_pending_payment(str(payment.id))
        return Response({})
