from typing import Any

from rest_framework import serializers

from dito.accounts.serializers import EmailField, HandleField
from dito.core.pagination import PageQuerySerializer, build_page_serializer
from dito.core.serializers import MAX_NAME_LENGTH, ActionSerializer, ApiSerializer, NameField


class PersonSerializer(ApiSerializer):
    name = serializers.CharField()
    verified_name = serializers.CharField(source="user.verified_name")
    handle = serializers.CharField(source="user.handle")


class ContactSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    email = serializers.CharField()
    user_id = serializers.UUIDField(source="counterparty_id", allow_null=True)
    handle = serializers.CharField(source="counterparty.handle", allow_null=True)
    verified_name = serializers.CharField(source="counterparty.verified_name", allow_null=True)
    is_payable = serializers.BooleanField()


ContactPageSerializer = build_page_serializer(ContactSerializer)


class ContactQuerySerializer(PageQuerySerializer):
    search = serializers.CharField(max_length=MAX_NAME_LENGTH, allow_blank=True, default="")


class UpdateContactSerializer(ApiSerializer):
    name = NameField(allow_blank=True, default="")
    identifier = serializers.CharField(
        allow_blank=True, default="", max_length=254, help_text="A handle or an email address."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        identifier = attrs.pop("identifier")
        if not identifier and not attrs["name"]:
            raise serializers.ValidationError({"identifier": "Enter a handle or an email address."})
        if not identifier:
            return attrs
        try:
            if "@" in identifier[1:]:
                return {**attrs, "email": EmailField().run_validation(identifier)}
            return {**attrs, "handle": HandleField().run_validation(identifier)}
        except serializers.ValidationError as error:
            raise serializers.ValidationError({"identifier": error.detail}) from error


class CreateContactSerializer(ActionSerializer, UpdateContactSerializer):
    pass


class HandleQuerySerializer(ApiSerializer):
    handle = HandleField()


class HandleOwnerSerializer(ApiSerializer):
    handle = serializers.CharField()
    verified_name = serializers.CharField()
    contact_id = serializers.UUIDField(allow_null=True)
