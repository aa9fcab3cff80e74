"""Read by `gunicorn` when it starts in this directory."""

import os

wsgi_app = "config.wsgi"
workers = int(os.environ.get("WEB_CONCURRENCY", os.cpu_count() or 1))
# Threads keep a worker serving while one request waits for a lock, a provider or SMTP.
threads = 4
preload_app = True
graceful_timeout = 20
