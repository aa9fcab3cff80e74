from django.apps import AppConfig


class PaymentsConfig(AppConfig):
    name = "dito.payments"

    def ready(self) -> None:
        from dito.payments import reconciliation  # noqa: F401
