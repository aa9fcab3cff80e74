from collections.abc import AsyncIterator, Iterator
from uuid import UUID

from asgiref.sync import sync_to_async
from django.http import StreamingHttpResponse
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.serializers import parse_query
from dito.core.throttling import enforce_throttle
from dito.payments.activity_selectors import (
    find_transaction_party,
    get_transaction,
    list_transactions,
)
from dito.payments.activity_serializers import (
    TransactionDetailSerializer,
    TransactionFilterSerializer,
)
from dito.payments.activity_statement import generate_statement


class TransactionView(APIView):
    @extend_schema(operation_id="getTransaction", responses=TransactionDetailSerializer)
    def get(self, request: UserRequest, id: UUID) -> Response:
        transaction = get_transaction(user=request.user, transaction_id=id)
        context = {"party": find_transaction_party(transaction)}
        return Response(TransactionDetailSerializer(transaction, context=context).data)


class StatementView(APIView):
    @extend_schema(
        operation_id="getStatement",
        parameters=[TransactionFilterSerializer],
        responses={(200, "text/csv"): OpenApiTypes.STR},
    )
    def get(self, request: UserRequest) -> StreamingHttpResponse:
        filters = parse_query(request, TransactionFilterSerializer)
        enforce_throttle(scope="statement", subject=request.user.id)
        transactions = list_transactions(user=request.user, **filters)
        chunks = generate_statement(transactions, zone=request.user.zone_info)
        is_wsgi = "wsgi.version" in request.META
        return StreamingHttpResponse(
            chunks if is_wsgi else _iterate_async(chunks),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": 'attachment; filename="dito-statement.csv"'},
        )


async def _iterate_async(chunks: Iterator[str]) -> AsyncIterator[str]:
    """Under ASGI, Django reads a synchronous iterator into memory before it responds."""
    while chunk := await sync_to_async(lambda: next(chunks, ""))():
        yield chunk
