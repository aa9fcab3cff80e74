from rest_framework import serializers

from dito.core.serializers import ApiSerializer


class RecordingSerializer(ApiSerializer):
    audio = serializers.FileField(
        allow_empty_file=True, help_text="AAC or WebM, of at most 30 seconds and 2 MB."
    )


class TranscriptAlternativeSerializer(ApiSerializer):
    text = serializers.CharField()
    amount = serializers.CharField(help_text="The number that differs from the transcript's.")


class TranscriptSerializer(ApiSerializer):
    text = serializers.CharField()
    alternatives = TranscriptAlternativeSerializer(many=True)
