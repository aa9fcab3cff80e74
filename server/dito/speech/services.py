from dito.accounts.models import User
from dito.assistant.dialogue.state import SlotName
from dito.assistant.selectors import get_pending_slot, get_wallet
from dito.core.errors import RefusalError
from dito.speech.audio import decode_audio
from dito.speech.model_cache import Prompt
from dito.speech.recognizer import recognize_words
from dito.speech.transcript import Transcript, build_transcript
from dito.speech.vocabulary import build_vocabulary


def transcribe_recording(*, user: User, content: bytes) -> Transcript:
    """Transcribe `content` with the names that `user` knows. Nothing is stored."""
    samples = decode_audio(content)
    context = get_wallet(user=user).parsing
    vocabulary = build_vocabulary(
        contact_names=[contact.name for contact in context.contacts.records.values()],
        tab_names=[tab.name for tab in context.tabs.records.values()],
    )
    prompt = Prompt.AMOUNT if get_pending_slot(user=user) is SlotName.AMOUNT else Prompt.ANYTHING
    words = recognize_words(samples, vocabulary=vocabulary, prompt=prompt)
    if not words:
        raise RefusalError(
            "no_speech", "Dito didn’t hear anything. Try again, closer to the microphone."
        )
    return build_transcript(words)
