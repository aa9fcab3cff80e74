from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from dito.accounts.models import User


class IsVerifiedOrReadOnly(BasePermission):
    """Any signed-in user may read; every other method needs a verified identity."""

    code = "verification_required"
    message = "Verify your identity to move money."

    def has_permission(self, request: Request, view: APIView) -> bool:
        user = request.user
        return isinstance(user, User) and (user.is_verified or request.method in SAFE_METHODS)
