"""Production settings. A variable without a default is required at start-up."""

from pathlib import Path
from typing import Any

import environ
from pythonjsonlogger.core import RESERVED_ATTRS

from config.schedule import BEAT_SCHEDULE

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parent.parent

SECRET_KEY = env.str("SECRET_KEY")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
DEBUG = False

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "rest_framework",
    "drf_spectacular",
    "dito.core",
    "dito.accounts",
    "dito.notifications",
    "dito.ledger",
    "dito.fx",
    "dito.contacts",
    "dito.kyc",
    "dito.proposals",
    "dito.payments",
    "dito.funding",
    "dito.pix",
    "dito.tabs",
    "dito.recurring",
    "dito.savings",
    "dito.home",
    "dito.account_closure",
    "dito.assistant",
]

MIDDLEWARE = [
    "dito.core.logging.log_requests",
    "django.middleware.security.SecurityMiddleware",
    "dito.core.middleware.limit_body_size",
    "dito.core.middleware.require_utf8",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]

ROOT_URLCONF = "config.urls"
AUTH_USER_MODEL = "accounts.User"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
TIME_ZONE = "UTC"
USE_I18N = False

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Storage

DATABASE_URL = env.str("DATABASE_URL")
DATABASES = {"default": env.db_url_config(DATABASE_URL)}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {}).update(
    pool={"min_size": 1, "max_size": env.int("DATABASE_POOL_SIZE", default=10), "timeout": 10},
    # psycopg prepares statements only when both of these are set.
    server_side_binding=True,
    prepare_threshold=5,
    # Below the app's 15-second timeout, so that a blocked payment gets an answer.
    options="-c lock_timeout=10s",
)

REDIS_URL = env.str("REDIS_URL")
REDIS_KEY_PREFIX = "dito"

DATA_DIRECTORY = Path(env.str("DATA_DIRECTORY"))
# No URL serves MEDIA_ROOT: it holds identity photos.
MEDIA_ROOT = DATA_DIRECTORY / "private"
FILE_UPLOAD_PERMISSIONS = 0o600
FILE_UPLOAD_DIRECTORY_PERMISSIONS = 0o700
STATIC_ROOT: Path | None = DATA_DIRECTORY / "static"
STATIC_URL = "static/"

# Email

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

# Providers: the dotted path of an adapter class, or empty for none.

CARD_GATEWAY = env.str("CARD_GATEWAY", default="")
PIX_GATEWAY = env.str("PIX_GATEWAY", default="")
IDENTITY_VERIFIER = env.str("IDENTITY_VERIFIER", default="")
PUSH_SERVICE = env.str("PUSH_SERVICE", default="")

# Security

TRUSTED_PROXY_COUNT = env.int("TRUSTED_PROXY_COUNT", default=0)
if TRUSTED_PROXY_COUNT:
    SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^health$", "^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 12},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
]

# Scope: (request count, window in seconds).
THROTTLE_RATES = {
    "code_per_email": (5, 15 * 60),
    "code_per_email_daily": (20, 24 * 3600),
    "sign_in_per_address": (60, 15 * 60),
    "console_login": (10, 15 * 60),
    "kyc": (10, 3600),
    "link_card": (20, 3600),
    "lookup": (60, 3600),
    "pix_lookup": (120, 3600),
    "payment": (120, 60),
    "preview": (300, 60),
    "assistant": (300, 60),
    "statement": (10, 60),
    "transcription": (20, 60),
    "write": (300, 60),
}

# API

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["dito.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["dito.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["dito.core.json.JsonRenderer"],
    "DEFAULT_THROTTLE_CLASSES": ["dito.core.throttling.WriteThrottle"],
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "dito.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "dito.core.exception_handler.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Dito API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "CAMELIZE_NAMES": True,
    "SCHEMA_PATH_PREFIX": "/",
    # Enums stay inline, because several resources have their own `status` and `type`.
    "POSTPROCESSING_HOOKS": [],
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
}

# Background jobs

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_RETRY_ON_STARTUP = True
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A request never waits for Redis: periodic tasks requeue whatever was not published.
CELERY_BROKER_TRANSPORT_OPTIONS = {"max_retries": 0, "socket_connect_timeout": 0.5}
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TASK_ACKS_LATE = True
# A batch takes seconds, so a busy worker must not reserve those that an idle one could run.
CELERY_WORKER_PREFETCH_MULTIPLIER = 1
CELERY_TASK_IGNORE_RESULT = True
CELERY_BEAT_SCHEDULE = BEAT_SCHEDULE
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

# One JSON object a line, on standard error.
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"request_id": {"()": "dito.core.logging.RequestIdFilter"}},
    "formatters": {
        "json": {
            "()": "pythonjsonlogger.json.JsonFormatter",
            "fmt": ["levelname", "name", "message"],
            # Django attaches the request, with its query string, and Celery the task's arguments.
            "reserved_attrs": [*RESERVED_ATTRS, "request", "data"],
            "timestamp": True,
        }
    },
    "handlers": {
        "console": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "filters": ["request_id"],
        }
    },
    "root": {"handlers": ["console"], "level": "INFO"},
    "loggers": {
        "django": {"handlers": [], "level": "INFO"},
        # The access log already has every refusal.
        "django.request": {"level": "ERROR"},
    },
}
