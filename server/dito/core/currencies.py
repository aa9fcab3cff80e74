from django.db import models


class Currency(models.TextChoices):
    USD = "USD", "US dollar"
    EUR = "EUR", "Euro"
    GBP = "GBP", "British pound"
    BRL = "BRL", "Brazilian real"
    MXN = "MXN", "Mexican peso"
    CAD = "CAD", "Canadian dollar"
    AUD = "AUD", "Australian dollar"
    CHF = "CHF", "Swiss franc"
    JPY = "JPY", "Japanese yen"


def get_decimal_count(currency: str) -> int:
    return 0 if currency == Currency.JPY else 2
