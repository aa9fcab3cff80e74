"""Runs the API under the production settings on a loopback port, for benchmarks and tests."""

import os
import secrets
import socket
import subprocess
import sys
import tempfile
from collections.abc import Iterator
from contextlib import contextmanager
from http.client import HTTPConnection
from pathlib import Path
from typing import Any, NamedTuple
from urllib.parse import urlsplit

import msgspec
from django.conf import settings
from django.db import connection

TIMEOUT_SECONDS = 60


class ProductionApi(NamedTuple):
    port: int
    log_path: Path


class HttpClient:
    """One keep-alive connection, with the header that a TLS proxy adds."""

    def __init__(self, port: int, token: str = "") -> None:
        self.connection = HTTPConnection("127.0.0.1", port, timeout=TIMEOUT_SECONDS)
        self.headers = {"X-Forwarded-Proto": "https", "Content-Type": "application/json"}
        if token:
            self.headers["Authorization"] = f"Bearer {token}"

    def send(self, path: str, body: Any = None) -> tuple[int, bytes]:
        """GET `path`, or POST `body` to it. Return the status and the response body."""
        method, content = ("GET", None) if body is None else ("POST", msgspec.json.encode(body))
        self.connection.request(method, path, content, self.headers)
        response = self.connection.getresponse()
        return response.status, response.read()

    def send_or_raise(self, path: str, body: Any = None) -> bytes:
        status, content = self.send(path, body)
        if status >= 300:
            raise RuntimeError(f"request failed: path={path}, status={status}, body={content!r}")
        return content


def get_database_url() -> str:
    """Return the URL of the current database, which in tests is not `settings.DATABASE_URL`."""
    scheme, address, _, query, _ = urlsplit(settings.DATABASE_URL)
    return f"{scheme}://{address}/{connection.settings_dict['NAME']}?{query}".rstrip("?")


def build_production_environment(*, data_directory: Path) -> dict[str, str]:
    libpq_variables = {name: value for name, value in os.environ.items() if name.startswith("PG")}
    return libpq_variables | {
        "PATH": os.environ["PATH"],
        "SECRET_KEY": secrets.token_urlsafe(50),
        "ALLOWED_HOSTS": "127.0.0.1",
        "DATABASE_URL": get_database_url(),
        "REDIS_URL": settings.REDIS_URL,
        "DATA_DIRECTORY": str(data_directory),
        "EMAIL_URL": "dummymail://",
        "EMAIL_FROM": "hello@dito.example",
        "TRUSTED_PROXY_COUNT": "1",
    }


@contextmanager
def run_production_api(**environment: str) -> Iterator[ProductionApi]:
    """Start gunicorn on the current database, with `environment` added to its variables."""
    with (
        tempfile.TemporaryDirectory() as directory,
        socket.create_server(("127.0.0.1", 0)) as listener,
    ):
        data_directory = Path(directory)
        (data_directory / "static").mkdir()
        api = ProductionApi(listener.getsockname()[1], data_directory / "api.log")
        with api.log_path.open("wb") as log_file:
            process = subprocess.Popen(
                [sys.executable, "-m", "gunicorn", f"--bind=fd://{listener.fileno()}"],
                cwd=settings.BASE_DIR,
                env=build_production_environment(data_directory=data_directory) | environment,
                pass_fds=[listener.fileno()],
                stderr=log_file,
            )
        try:
            # The socket already listens, so this request waits until a worker has started.
            HttpClient(api.port).send_or_raise("/ready")
            yield api
        finally:
            process.terminate()
            process.wait()
