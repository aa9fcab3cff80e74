from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.assistant.selectors import list_messages, list_suggestions
from dito.assistant.serializers import (
    ChatMessagePageSerializer,
    ChatMessageSerializer,
    ChatSuggestionsSerializer,
    CreateChatMessageSerializer,
)
from dito.assistant.services import clear_conversation, reply_to_message
from dito.core.pagination import PageQuerySerializer, get_page
from dito.core.serializers import parse_body, parse_query
from dito.core.throttling import UserThrottle


class MessageThrottle(UserThrottle):
    scope = "assistant"


class MessageListView(APIView):
    throttle_classes = [MessageThrottle]

    @extend_schema(
        operation_id="listChatMessages",
        parameters=[PageQuerySerializer],
        responses=ChatMessagePageSerializer,
    )
    def get(self, request: UserRequest) -> Response:
        query = parse_query(request, PageQuerySerializer)
        page = get_page(list_messages(user=request.user), **query)
        return Response(ChatMessagePageSerializer(page).data)

    @extend_schema(
        operation_id="createChatMessage",
        request=CreateChatMessageSerializer,
        responses={201: ChatMessageSerializer},
    )
    def post(self, request: UserRequest) -> Response:
        body = parse_body(request, CreateChatMessageSerializer)
        reply = reply_to_message(user=request.user, **body)
        return Response(ChatMessageSerializer(reply).data, status=HTTPStatus.CREATED)

    @extend_schema(operation_id="clearChatMessages", responses={204: None})
    def delete(self, request: UserRequest) -> Response:
        clear_conversation(user=request.user)
        return Response(status=HTTPStatus.NO_CONTENT)


class SuggestionListView(APIView):
    @extend_schema(operation_id="listChatSuggestions", responses=ChatSuggestionsSerializer)
    def get(self, request: UserRequest) -> Response:
        suggestions = list_suggestions(user=request.user)
        return Response(ChatSuggestionsSerializer({"suggestions": suggestions}).data)
