"""Emails and handles. Both ignore case and outer spaces."""

import re
import secrets

from dito.core.text import normalize_search_text

MAX_HANDLE_LENGTH = 24
HANDLE_PATTERN = re.compile(rf"[a-z][a-z0-9_]{{2,{MAX_HANDLE_LENGTH - 1}}}")
_RESERVED_HANDLE_PATTERN = re.compile(r"dito.*|admin|support|help|security|staff|closed_.*")
_SUFFIX_LENGTH = 5


def normalize_email(email: str) -> str:
    return email.strip().lower()


def normalize_handle(handle: str) -> str:
    return handle.strip().removeprefix("@").lower()


def is_reserved_handle(handle: str) -> bool:
    return _RESERVED_HANDLE_PATTERN.fullmatch(handle) is not None


def suggest_handle(email: str, *, has_suffix: bool) -> str:
    local_part = normalize_search_text(email.partition("@")[0].partition("+")[0])
    stem = re.sub(r"[^a-z0-9]", "", local_part)[: MAX_HANDLE_LENGTH - _SUFFIX_LENGTH]
    if not HANDLE_PATTERN.fullmatch(stem) or is_reserved_handle(stem):
        stem = "user"
    return f"{stem}{secrets.randbelow(10**_SUFFIX_LENGTH)}" if has_suffix else stem
