from datetime import timedelta

from django.utils import timezone

from dev.testing import create_client


def test_sign_out_revokes_the_token(api):
    api.post("/auth/sign-out")

    assert api.get("/me").status_code == 401


def test_token_expires_after_sixty_idle_days(api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=60))

    assert api.get("/me").status_code == 401


def test_use_extends_the_expiry(api, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=59))
    api.get("/me")
    time_machine.shift(timedelta(days=59))

    assert api.get("/me").status_code == 200


def test_revoking_another_device_signs_it_out(api, user):
    other_device = create_client(user)
    (other_session,) = [row for row in api.get("/sessions").json() if not row["isCurrent"]]

    api.delete(f"/sessions/{other_session['id']}")

    assert (other_device.get("/me").status_code, api.get("/me").status_code) == (401, 200)


def test_another_users_session_cannot_be_revoked(api, contact_api):
    (session,) = api.get("/sessions").json()

    assert contact_api.delete(f"/sessions/{session['id']}").status_code == 404
