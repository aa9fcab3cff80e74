from django.apps import AppConfig


class TabsConfig(AppConfig):
    name = "dito.tabs"

    def ready(self) -> None:
        from dito.payments.models import ReferenceType
        from dito.payments.request_services import register_payment_handler
        from dito.tabs import receivers, reconciliation  # noqa: F401
        from dito.tabs.settlement_services import SettlementRequestHandler

        register_payment_handler(ReferenceType.TAB, SettlementRequestHandler())
