from django.apps import AppConfig


class RecurringConfig(AppConfig):
    name = "dito.recurring"

    def ready(self) -> None:
        from dito.recurring import reconciliation  # noqa: F401
