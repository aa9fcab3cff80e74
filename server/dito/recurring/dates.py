"""Due dates. Each derives from the start date, so a short month does not shift later ones."""

from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from dateutil.relativedelta import relativedelta
from django.db import models

RUN_TIME = time(9)


class Frequency(models.TextChoices):
    WEEKLY = "weekly"
    MONTHLY = "monthly"


@dataclass(frozen=True)
class Recurrence:
    frequency: str
    start_date: date
    end_date: date | None = None

    def list_dates(self, *, first_day: date, last_day: date) -> list[date]:
        """Return the due dates from `first_day` to `last_day`, both included."""
        first_index = self._count_dates_through(first_day - timedelta(days=1))
        end_index = self._count_dates_through(min(last_day, self.end_date or last_day))
        return [self._get_date(index) for index in range(first_index, end_index)]

    def find_date_after(self, day: date) -> date | None:
        """Return the first due date after `day`, or None if it is after `end_date`."""
        due_date = self._get_date(self._count_dates_through(day))
        return None if self.end_date and due_date > self.end_date else due_date

    def _get_date(self, index: int) -> date:
        if self.frequency == Frequency.WEEKLY:
            return self.start_date + timedelta(weeks=index)
        return self.start_date + relativedelta(months=index)

    def _count_dates_through(self, day: date) -> int:
        if day < self.start_date:
            return 0
        if self.frequency == Frequency.WEEKLY:
            return (day - self.start_date).days // 7 + 1
        elapsed = relativedelta(day, self.start_date)
        return elapsed.years * 12 + elapsed.months + 1


def get_latest_due_day(*, now: datetime, zone: ZoneInfo) -> date:
    """Return the latest date whose `RUN_TIME` has been reached in `zone`."""
    local_now = now.astimezone(zone)
    if local_now.time() >= RUN_TIME:
        return local_now.date()
    return local_now.date() - timedelta(days=1)
