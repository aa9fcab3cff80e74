from drf_spectacular.utils import extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.response import Response
from rest_framework.views import APIView

from dito.accounts.authentication import UserRequest
from dito.core.serializers import parse_body
from dito.core.throttling import UserThrottle
from dito.speech.audio import MAX_AUDIO_BYTES
from dito.speech.serializers import RecordingSerializer, TranscriptSerializer
from dito.speech.services import transcribe_recording


class TranscriptionThrottle(UserThrottle):
    scope = "transcription"


class TranscriptionView(APIView):
    parser_classes = [MultiPartParser]
    throttle_classes = [TranscriptionThrottle]

    @extend_schema(
        operation_id="transcribeRecording",
        request=RecordingSerializer,
        responses=TranscriptSerializer,
    )
    def post(self, request: UserRequest) -> Response:
        # One byte beyond the limit is enough for the size to be refused.
        content = parse_body(request, RecordingSerializer)["audio"].read(MAX_AUDIO_BYTES + 1)
        transcript = transcribe_recording(user=request.user, content=content)
        return Response(TranscriptSerializer(transcript).data)
