import pytest

from dev.testing import post_action


@pytest.fixture
def say(api):
    """Send messages as the user, and return the reply to the last one."""

    def send_messages(*texts):
        for text in texts:
            response = post_action(api, "/assistant/messages", text=text)
            assert response.status_code == 201, response.content
        return response.json()

    return send_messages
