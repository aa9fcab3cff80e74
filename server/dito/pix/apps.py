from django.apps import AppConfig


class PixConfig(AppConfig):
    name = "dito.pix"

    def ready(self) -> None:
        from dito.pix import provider_routes, reconciliation  # noqa: F401
