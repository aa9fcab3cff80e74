from django.apps import AppConfig


class FundingConfig(AppConfig):
    name = "dito.funding"

    def ready(self) -> None:
        from dito.funding import provider_routes, reconciliation  # noqa: F401
