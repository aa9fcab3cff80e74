from datetime import timedelta

import time_machine
from django.utils import timezone


def set_clock_back(*, days: int, hours: int = 0) -> time_machine.travel:
    return time_machine.travel(timezone.now() - timedelta(days=days, hours=hours))
