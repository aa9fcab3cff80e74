import os
import subprocess
import sys

import pytest
from django.conf import settings

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": "0123456789abcdefghijklmnopqrstuvwxyz-0123456789abcdefghij",
    "ALLOWED_HOSTS": "api.dito.example",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost:6379/0",
    "DATA_DIRECTORY": "unused",
    "EMAIL_URL": "smtp://localhost:25",
    "EMAIL_FROM": "hello@dito.example",
}


def run_manage(*arguments, environment):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=settings.BASE_DIR,
        env={"PATH": os.environ["PATH"], **environment},
        capture_output=True,
        text=True,
    )


@pytest.mark.parametrize("name", ["SECRET_KEY", "DATABASE_URL", "REDIS_URL", "EMAIL_URL"])
def test_production_refuses_to_start_without_a_secret(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    result = run_manage("check", environment=environment)

    assert result.returncode != 0
    assert f"Set the {name} environment variable" in result.stderr


def test_deployment_check_is_clean():
    arguments = ["check", "--deploy", "--fail-level", "WARNING"]

    result = run_manage(*arguments, environment=PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr
