from django.apps import AppConfig


class AccountClosureConfig(AppConfig):
    name = "dito.account_closure"
    verbose_name = "Account closure"
