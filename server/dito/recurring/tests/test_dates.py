import calendar
from datetime import date, timedelta

from hypothesis import given
from hypothesis import strategies as st

from dito.recurring.dates import Recurrence

start_dates = st.dates(date(2027, 1, 1), date(2032, 12, 31))


def is_due(frequency, start_date, day):
    if frequency == "weekly":
        return day >= start_date and day.weekday() == start_date.weekday()
    _, month_length = calendar.monthrange(day.year, day.month)
    return day >= start_date and day.day == min(start_date.day, month_length)


def test_monthly_from_31_january_returns_to_the_31st():
    recurrence = Recurrence("monthly", date(2027, 1, 31))

    due_dates = recurrence.list_dates(first_day=date(2027, 2, 1), last_day=date(2027, 4, 30))

    assert due_dates == [date(2027, 2, 28), date(2027, 3, 31), date(2027, 4, 30)]


def test_monthly_uses_29_february_in_a_leap_year():
    recurrence = Recurrence("monthly", date(2028, 1, 30))

    assert recurrence.find_date_after(date(2028, 1, 30)) == date(2028, 2, 29)


def test_end_date_is_included():
    recurrence = Recurrence("weekly", date(2027, 3, 1), date(2027, 3, 8))

    assert recurrence.find_date_after(date(2027, 3, 1)) == date(2027, 3, 8)
    assert recurrence.find_date_after(date(2027, 3, 8)) is None


@given(st.sampled_from(["weekly", "monthly"]), start_dates, st.integers(-40, 800))
def test_due_dates_equal_a_day_by_day_scan(frequency, start_date, offset_days):
    days = [start_date + timedelta(days=offset_days + index) for index in range(100)]

    due_dates = Recurrence(frequency, start_date).list_dates(first_day=days[0], last_day=days[-1])

    assert due_dates == [day for day in days if is_due(frequency, start_date, day)]
