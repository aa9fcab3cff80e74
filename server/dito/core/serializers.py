"""Base serializers and the fields whose rules every feature shares."""

from functools import cache
from typing import Any

from rest_framework import serializers
from rest_framework.request import Request

from dito.core.currencies import Currency
from dito.core.money import MAX_AMOUNT_MINOR

MAX_NAME_LENGTH = 80
MAX_NOTE_LENGTH = 140


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSerializer(serializers.Serializer):
    """Declares fields in snake_case and exposes them in camelCase.

    `validated_data` keeps snake_case keys. DRF derives `validate_<field>` hooks from the exposed
    name, so validate a single field with `validators` instead.
    """

    def get_fields(self) -> dict[str, serializers.Field]:
        exposed_fields = {}
        for name, field in super().get_fields().items():
            exposed_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif field.source is None and exposed_name != name:
                field.source = name
            exposed_fields[exposed_name] = field
        return exposed_fields

    def to_internal_value(self, data: Any) -> Any:
        values = data if isinstance(data, dict) else {}
        errors = {
            name: ["Must be a string."]
            for name, field in self.fields.items()
            if _has_number_for_string(field, values.get(name))
        }
        if errors:
            raise serializers.ValidationError(errors)
        return super().to_internal_value(data)


class ActionSerializer(ApiSerializer):
    idempotency_key = serializers.UUIDField()


class ErrorSerializer(serializers.Serializer):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, serializers.Field]:
        # `fields` cannot be declared on the class: Serializer has a property of that name.
        messages = serializers.ListField(child=serializers.CharField())
        return {
            **super().get_fields(),
            "fields": serializers.DictField(child=messages, required=False),
        }


class AmountField(serializers.IntegerField):
    default_error_messages = {
        "min_value": "Enter an amount greater than 0.",
        "max_value": "That amount is too large.",
    }

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=1, max_value=MAX_AMOUNT_MINOR, **kwargs)


class CurrencyField(serializers.ChoiceField):
    default_error_messages = {"invalid_choice": "Dito doesn’t support that currency."}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(choices=Currency.values, **kwargs)


class NameField(serializers.CharField):
    """A single line of text: runs of white space become one space."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_NAME_LENGTH, **kwargs)

    def to_internal_value(self, data: Any) -> str:
        return " ".join(super().to_internal_value(data).split())


class NoteField(serializers.CharField):
    def __init__(self) -> None:
        super().__init__(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")


class RateField(serializers.DecimalField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_digits=20, decimal_places=10, normalize_output=True, **kwargs)


def parse_body(request: Request, serializer_class: type[ApiSerializer]) -> dict[str, Any]:
    return _get_validated_data(serializer_class(data=request.data))


def parse_query(request: Request, serializer_class: type[ApiSerializer]) -> dict[str, Any]:
    return _get_validated_data(serializer_class(data=request.query_params))


def _get_validated_data(serializer: ApiSerializer) -> dict[str, Any]:
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def _has_number_for_string(field: serializers.Field, value: Any) -> bool:
    """DRF would read a number or a boolean as text, or as the UUID with that integer value."""
    if isinstance(field, serializers.ListField) and isinstance(value, list):
        return any(_has_number_for_string(field.child, item) for item in value)
    is_string_field = isinstance(field, serializers.CharField | serializers.UUIDField)
    return is_string_field and isinstance(value, int | float)
