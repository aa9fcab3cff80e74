import pytest
from rest_framework.exceptions import Throttled

from dito.core.errors import RefusalError
from dito.core.redis import build_redis_key, get_redis
from dito.core.throttling import enforce_throttle


@pytest.fixture(autouse=True)
def allow_one_write(settings):
    settings.THROTTLE_RATES = {**settings.THROTTLE_RATES, "write": (1, 150)}


def test_request_over_the_limit_is_told_how_long_to_wait():
    enforce_throttle(scope="write", subject="sam")

    with pytest.raises(Throttled, match="Try again in 3 min"):
        enforce_throttle(scope="write", subject="sam")


def test_refused_request_does_not_extend_the_window():
    key = build_redis_key("throttle", "write", "sam")
    enforce_throttle(scope="write", subject="sam")
    get_redis().expire(key, 60)

    with pytest.raises(Throttled):
        enforce_throttle(scope="write", subject="sam")

    assert get_redis().ttl(key) <= 60


def test_each_user_has_their_own_count(api, contact_api):
    statuses = [client.patch("/me", {}).status_code for client in (api, contact_api, api)]

    assert statuses == [200, 200, 429]


def test_reads_are_not_counted(api):
    assert [api.get("/me").status_code for _ in range(2)] == [200, 200]


def test_writes_are_allowed_without_redis(api, unreachable_redis):
    assert [api.patch("/me", {}).status_code for _ in range(2)] == [200, 200]


def test_throttle_that_requires_redis_refuses_without_it(unreachable_redis):
    with pytest.raises(RefusalError) as raised:
        enforce_throttle(scope="write", subject="sam", requires_redis=True)

    assert raised.value.status == 503
