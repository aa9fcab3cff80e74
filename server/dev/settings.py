"""Development settings: the production ones, with local defaults and stand-ins."""

import os
from pathlib import Path

DEFAULT_ENVIRONMENT = {
    "SECRET_KEY": "development-only",
    "ALLOWED_HOSTS": "*",
    "DATABASE_URL": "postgres://localhost/dito",
    "REDIS_URL": "redis://localhost:6379/0",
    "DATA_DIRECTORY": str(Path(__file__).resolve().parent.parent / "var"),
    "EMAIL_URL": "dummymail://",
    "CARD_GATEWAY": "dev.cards.FakeCardGateway",
    "IDENTITY_VERIFIER": "dev.identity.FakeIdentityVerifier",
    "EMAIL_FROM": "Dito <hello@dito.example>",
    "PIX_GATEWAY": "dev.pix.gateway.FakePixGateway",
    "PUSH_SERVICE": "dev.push.FakePushService",
}
for name, value in DEFAULT_ENVIRONMENT.items():
    os.environ.setdefault(name, value)

from config import settings as production  # noqa: E402
from config.settings import *  # noqa: E402, F403

INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
ROOT_URLCONF = "dev.urls"
EMAIL_BACKEND = "dev.email.OutboxEmailBackend"

# The browser preview runs on another port.
CORS_ALLOW_ALL_ORIGINS = True

SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False
STATIC_ROOT = None
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

# Every local client shares one address.
THROTTLE_RATES = {**production.THROTTLE_RATES, "sign_in_per_address": (10_000, 60)}
# The stand-in has no lookup quota to protect.
THROTTLE_RATES["pix_lookup"] = (10_000, 60)

# Plain lines without the access log, so that sign-in codes stand out in the terminal.
LOGGING = {
    **production.LOGGING,
    "handlers": {"console": {"class": "logging.StreamHandler"}},
    "loggers": {**production.LOGGING["loggers"], "dito.access": {"level": "WARNING"}},
}
