"""Keyset pagination, newest first, with an opaque cursor."""

from datetime import datetime
from functools import cache
from operator import attrgetter
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils.http import urlsafe_base64_decode, urlsafe_base64_encode
from rest_framework import serializers

from dito.core.serializers import ApiSerializer

PAGE_SIZE = 25


class Cursor(NamedTuple):
    timestamp: datetime
    row_id: UUID


class Page(NamedTuple):
    results: list[Any]
    next: str | None


class CursorField(serializers.CharField):
    def run_validation(self, data: Any = serializers.empty) -> Cursor | None:
        encoded_cursor = super().run_validation(data)
        if not encoded_cursor:
            return None
        try:
            timestamp, row_id = urlsafe_base64_decode(encoded_cursor).decode().split("|")
            return Cursor(serializers.DateTimeField().to_internal_value(timestamp), UUID(row_id))
        except ValueError as error:
            raise serializers.ValidationError("The cursor is not valid.") from error


class PageQuerySerializer(ApiSerializer):
    cursor = CursorField(max_length=200, allow_blank=True, default="")


def get_page(
    *querysets: QuerySet, cursor: Cursor | None = None, timestamp_field: str = "created_at"
) -> Page:
    """Return the rows after `cursor`, ordered by `timestamp_field` and UUID, descending.

    Disjoint `querysets` are merged. Each can follow its own index, which their `OR` cannot.
    """
    is_after_cursor = Q()
    if cursor is not None:
        is_after_cursor = Q(**{f"{timestamp_field}__lte": cursor.timestamp}) & ~Q(
            **{timestamp_field: cursor.timestamp}, id__gte=cursor.row_id
        )
    ordering = (f"-{timestamp_field}", "-id")
    rows = [
        row
        for queryset in querysets
        for row in queryset.filter(is_after_cursor).order_by(*ordering)[: PAGE_SIZE + 1]
    ]
    rows.sort(key=attrgetter(timestamp_field, "id"), reverse=True)
    if len(rows) <= PAGE_SIZE:
        return Page(rows, None)
    last_row = rows[PAGE_SIZE - 1]
    position = f"{getattr(last_row, timestamp_field).isoformat()}|{last_row.id}"
    return Page(rows[:PAGE_SIZE], urlsafe_base64_encode(position.encode()))


@cache
def build_page_serializer(row_serializer: type[ApiSerializer]) -> type[ApiSerializer]:
    """Return the `{results, next}` serializer of `row_serializer`, named `<Row>Page`."""
    return type(
        row_serializer.__name__.removesuffix("Serializer") + "PageSerializer",
        (ApiSerializer,),
        {"results": row_serializer(many=True), "next": serializers.CharField(allow_null=True)},
    )
