from django.apps import AppConfig


class TabsConfig(AppConfig):
    name = "dito.tabs"

    def ready(self) -> None:
        from dito.payments.models import ReferenceType
        from dito.payments.request_services import payment_handlers
        from dito.tabs import receivers, reconciliation  # noqa: F401
        from dito.tabs.settlement_services import SettlementRequestHandler

        payment_handlers[ReferenceType.TAB] = SettlementRequestHandler()
