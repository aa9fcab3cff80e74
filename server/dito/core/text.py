import unicodedata


def normalize_search_text(text: str) -> str:
    """Return `text` without case or accents."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))
