from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request

from dito.accounts.models import DeviceSession, User
from dito.accounts.sessions import authenticate_token


class UserRequest(Request):
    """The type of a request that passed `BearerAuthentication`."""

    user: User
    auth: DeviceSession


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, DeviceSession]:
        session = authenticate_token(key)
        if session is None:
            raise AuthenticationFailed("Your session has ended. Sign in again.")
        return session.user, session
