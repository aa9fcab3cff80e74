"""The production settings with Django's default database connections, as a benchmark baseline."""

from config import settings as production
from config.settings import *  # noqa: F403

DATABASES = {"default": production.env.db_url_config(production.DATABASE_URL)}

# What `django-admin startproject` generates.
MIDDLEWARE = [
    "django.middleware.security.SecurityMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
]
