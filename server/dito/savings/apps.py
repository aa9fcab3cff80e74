from django.apps import AppConfig


class SavingsConfig(AppConfig):
    name = "dito.savings"

    def ready(self) -> None:
        from dito.savings import reconciliation  # noqa: F401
