from django.apps import AppConfig


class NotificationsConfig(AppConfig):
    name = "dito.notifications"

    def ready(self) -> None:
        from dito.notifications import receivers  # noqa: F401
