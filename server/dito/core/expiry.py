import math
from datetime import datetime

from django.utils import timezone


def get_remaining_seconds(expires_at: datetime) -> int:
    return max(0, math.ceil((expires_at - timezone.now()).total_seconds()))
