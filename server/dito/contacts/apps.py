from django.apps import AppConfig


class ContactsConfig(AppConfig):
    name = "dito.contacts"

    def ready(self) -> None:
        from dito.contacts import receivers  # noqa: F401
