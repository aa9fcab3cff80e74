from django.apps import AppConfig


class PixConfig(AppConfig):
    name = "dito.pix"

    def ready(self) -> None:
        from dito.payments.models import TransactionType
        from dito.payments.provider_payments import register_provider_route
        from dito.pix import reconciliation  # noqa: F401
        from dito.pix.settlement import PIX_ROUTE

        register_provider_route(TransactionType.PIX, PIX_ROUTE)
