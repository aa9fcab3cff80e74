from django.apps import AppConfig


class KycConfig(AppConfig):
    name = "dito.kyc"
    verbose_name = "Identity verification"
