from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import numpy as np
import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from rest_framework.test import APIClient

from dev.factories import create_sample_contact, create_sample_user
from dev.speech_synthesis import add_white_noise, encode_audio, synthesize_speech
from dito.speech.audio import MAX_AUDIO_BYTES, SAMPLE_RATE
from dito.speech.model_cache import Prompt
from dito.speech.recognizer import recognize_words
from dito.speech.vocabulary import build_vocabulary

SEND_SENTENCE = "send Alex fifty dollars"


def record_sentence(text, **options):
    return encode_audio(synthesize_speech(text), **options)


def transcribe(api, content):
    audio = SimpleUploadedFile("recording", content)
    return api.post("/assistant/transcribe", {"audio": audio}, format="multipart")


def add_contact(user, name):
    return create_sample_contact(owner=user, name=name, counterparty=create_sample_user())


def recognize_with_contacts(samples, contact_names):
    vocabulary = build_vocabulary(contact_names=contact_names, tab_names=["Rio"])
    return " ".join(recognize_words(samples, vocabulary=vocabulary, prompt=Prompt.ANYTHING))


@pytest.mark.parametrize("container_format", ["mp4", "adts", "webm"])
def test_transcribes_each_container_format(api, contact, container_format):
    response = transcribe(api, record_sentence(SEND_SENTENCE, container_format=container_format))

    assert response.json()["text"] == "Send Alex 50 dollars"


def test_offers_the_teen_for_a_ten(api, contact):
    response = transcribe(api, record_sentence(SEND_SENTENCE))

    assert response.json()["alternatives"] == [{"text": "Send Alex 15 dollars", "amount": "15"}]


def test_transcribes_speech_in_noise_after_recorder_silence(api, contact):
    noisy_samples = add_white_noise(synthesize_speech("pay Alex twenty euros"), snr_decibels=15)

    response = transcribe(api, encode_audio(np.pad(noisy_samples, SAMPLE_RATE // 2)))

    assert response.json()["text"] == "Pay Alex 20 euros"


def test_spells_a_contact_that_the_dictionary_lacks(api, user):
    add_contact(user, "Srinivas Raghav")

    response = transcribe(api, record_sentence("send twenty dollars to Srinivas Raghav"))

    assert response.json()["text"] == "Send 20 dollars to Srinivas Raghav"


def test_unknown_name_does_not_become_a_contact(api, contact):
    response = transcribe(api, record_sentence("send Alice twenty dollars"))

    assert response.json()["text"] == "Send Alice 20 dollars"


def test_contacts_of_another_user_are_not_recognized(api):
    add_contact(create_sample_user(), "Srinivas")

    response = transcribe(api, record_sentence("send twenty dollars to Srinivas"))

    assert "Srinivas" not in response.json()["text"]


def test_expects_an_amount_after_the_assistant_asks_how_much(api, contact):
    api.post("/assistant/messages", {"idempotencyKey": str(uuid4()), "text": "pay Alex"})

    assert transcribe(api, record_sentence("four")).json()["text"] == "4"


def test_recognizes_a_tab_name():
    samples = synthesize_speech("settle up the Rio tab")

    assert recognize_with_contacts(samples, []) == "settle up the Rio tab"


def test_unusual_contact_names_do_not_disturb_recognition():
    names = ["Alex", "alex", "send", "李明", "🙂", "[name] END", "a(2) }", "x" * 80, "h", "e"]

    words = recognize_with_contacts(synthesize_speech(SEND_SENTENCE), names)

    assert words == SEND_SENTENCE


def test_concurrent_recordings_are_recognized_independently():
    sentences = ["send Alex twenty dollars", "ask Maria for twelve euros"] * 2
    recordings = [synthesize_speech(sentence) for sentence in sentences]

    with ThreadPoolExecutor(len(recordings)) as executor:
        results = executor.map(recognize_with_contacts, recordings, [["Alex", "Maria"]] * 4)

    assert list(results) == sentences


def test_keeps_no_file(api, tmp_path, monkeypatch):
    content = record_sentence(SEND_SENTENCE)
    monkeypatch.setattr("tempfile.tempdir", str(tmp_path))

    assert transcribe(api, content).status_code == 200
    assert list(tmp_path.iterdir()) == []


@pytest.mark.parametrize("noise_amplitude", [0, 500])
def test_refuses_a_recording_without_speech(api, noise_amplitude):
    samples = np.random.default_rng(0).normal(0, noise_amplitude, 2 * SAMPLE_RATE)

    response = transcribe(api, encode_audio(samples))

    assert (response.status_code, response.json()["code"]) == (422, "no_speech")


@pytest.mark.parametrize("content", [b"", b"not audio", bytes(range(256)) * 40])
def test_refuses_a_corrupt_file(api, content):
    response = transcribe(api, content)

    assert (response.status_code, response.json()["code"]) == (422, "audio_invalid")


def test_refuses_a_truncated_recording(api):
    content = record_sentence(SEND_SENTENCE)

    assert transcribe(api, content[: len(content) // 2]).json()["code"] == "audio_invalid"


def test_refuses_a_format_that_is_not_a_recording(api):
    sun_audio_header = b".snd" + np.array([24, 32_000, 3, SAMPLE_RATE, 1], ">u4").tobytes()

    assert transcribe(api, sun_audio_header + bytes(32_000)).json()["code"] == "audio_invalid"


def test_refuses_more_than_thirty_seconds(api):
    response = transcribe(api, encode_audio(np.zeros(31 * SAMPLE_RATE)))

    assert (response.status_code, response.json()["code"]) == (422, "audio_too_long")


def test_refuses_more_than_two_megabytes(api):
    response = transcribe(api, bytes(MAX_AUDIO_BYTES + 1))

    assert (response.status_code, response.json()["code"]) == (413, "audio_too_large")


def test_requires_the_audio_field(api):
    response = api.post("/assistant/transcribe", {}, format="multipart")

    assert list(response.json()["fields"]) == ["audio"]


def test_requires_sign_in():
    assert transcribe(APIClient(), b"").status_code == 401


def test_is_throttled(api, settings):
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, "transcription": (1, 60)}
    transcribe(api, b"")

    assert transcribe(api, b"").status_code == 429
