import pytest

from dito.accounts.models import User

EMAIL, PASSWORD = "staff@example.com", "a long staff password"


@pytest.fixture
def log_in(db, client):
    User.objects.create_superuser(EMAIL, PASSWORD)

    def post_login(password, email=EMAIL, address="127.0.0.1"):
        form = {"username": email, "password": password}
        return client.post("/console/login/", form, REMOTE_ADDR=address)

    return post_login


def test_staff_log_in_with_their_email_in_any_case(log_in):
    assert log_in(PASSWORD, email=EMAIL.upper()).status_code == 302


def test_right_password_is_refused_after_ten_attempts_from_any_address(log_in):
    for index in range(10):
        log_in("wrong", address=f"127.0.0.{index + 2}")

    assert "Too many attempts" in log_in(PASSWORD).text


def test_console_login_is_refused_without_redis(log_in, unreachable_redis):
    assert log_in(PASSWORD).status_code == 200
