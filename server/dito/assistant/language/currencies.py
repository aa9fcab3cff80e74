"""Currency names, symbols and codes: CLDR's through Babel, plus colloquial ones.

The table covers every currency in circulation, so that "50 rupees" is refused instead of being
read as 50 of the user's own currency.
"""

import re

from babel import Locale
from babel.numbers import get_currency_name, get_currency_symbol, get_territory_currencies

from dito.assistant.language.entities import Amount, Currency
from dito.assistant.language.normalize import normalize_text
from dito.assistant.language.utterance import Utterance, compile_pattern, join_alternatives

DOLLAR = Currency("USD", is_generic=True)
DOLLAR_CODES = ("USD", "CAD", "AUD")

COLLOQUIAL_NAMES = {
    "USD": ("american dollar", "american dollars", "united states dollars", "us$", "usd$", "u$"),
    "EUR": ("€ur", "€uro", "€uros", "eurs"),
    "GBP": ("pound", "pounds", "quid", "sterling", "pound sterling", "pounds sterling"),
    "BRL": ("reais", "reals", "reias", "brazilian reais"),
    "MXN": ("peso", "pesos", "mex$", "mxn$"),
    "CAD": ("canadian", "loonies", "c$", "cad$", "canada dollars"),
    "AUD": ("australian", "aussie dollars", "aussie", "au$", "aud$"),
    "CHF": ("franc", "francs", "franks", "swiss franks"),
    "JPY": ("yen", "yens"),
    "INR": ("rupee", "rupees", "rs"),
    "CNY": ("yuan", "rmb", "renminbi"),
    "RUB": ("rubles", "roubles", "₽"),
    "BTC": ("bitcoin", "bitcoins", "btc", "₿"),
    "ETH": ("ether", "ethereum", "eth"),
    "USDT": ("usdt",),
    "USDC": ("usdc",),
}
# As in "R $ 50". "A $" is absent because of "a $5 payment".
SPACED_DOLLAR_SIGNS = {"r": "BRL", "c": "CAD", "ca": "CAD", "au": "AUD", "mx": "MXN"}
# These codes and units are more often names or English words.
HOMOGRAPHS = {"all", "bob", "cup", "gel", "mad", "mop", "pen", "ron", "sos", "top", "try", "bam"}
HOMOGRAPHS |= {"cop", "rub", "gold", "marks", "won", "lei", "kina", "tala", "som", "rand", "dong"}
SUBUNITS = {
    **dict.fromkeys(("cent", "cents", "c", "¢", "pennies"), DOLLAR),
    **dict.fromkeys(("pence", "penny", "p"), Currency("GBP")),
    **dict.fromkeys(("centavo", "centavos"), Currency("BRL")),
    **dict.fromkeys(("euro cent", "euro cents"), Currency("EUR")),
    "us cents": Currency("USD"),
    "canadian cents": Currency("CAD"),
    "australian cents": Currency("AUD"),
}


def _build_tables() -> tuple[dict[str, Currency], dict[str, Currency]]:
    names: dict[str, Currency] = {}
    countries = {"uk": Currency("GBP"), "england": Currency("GBP"), "europe": Currency("EUR")}
    countries |= dict.fromkeys(("usa", "america"), Currency("USD"))
    for territory, country in sorted(Locale("en").territories.items()):
        for code in get_territory_currencies(territory)[:1]:
            singular, plural = (get_currency_name(code, count, "en") for count in (1, 2))
            for name in (code, singular, plural, get_currency_symbol(code, "en")):
                names[normalize_text(name).text] = Currency(code)
            names.setdefault(normalize_text(plural).tokens[-1].text, Currency(code))
            countries[normalize_text(country).text] = Currency(code)
    for code, aliases in COLLOQUIAL_NAMES.items():
        names |= dict.fromkeys(aliases, Currency(code))
    names |= {f"{letters} $": Currency(code) for letters, code in SPACED_DOLLAR_SIGNS.items()}
    names |= dict.fromkeys(("$", "dollar", "dollars", "buck", "bucks"), DOLLAR)
    return {name: names[name] for name in names if name and name not in HOMOGRAPHS}, countries


def _build_name_pattern(names: list[str]) -> str:
    return join_alternatives(*map(re.escape, sorted(names, key=len, reverse=True)))


CURRENCIES_BY_NAME, CURRENCIES_BY_COUNTRY = _build_tables()
UNIT = _build_name_pattern(list(CURRENCIES_BY_NAME))
SUBUNIT = _build_name_pattern(list(SUBUNITS))
# Only symbols and codes come before a number: "$5" and "CHF 5", but not "dollars 5".
PREFIX = _build_name_pattern(
    [
        name
        for name, currency in CURRENCIES_BY_NAME.items()
        if name == currency.code.lower() or not name[-1].isalpha()
    ]
)
UNIT_PATTERN = compile_pattern(UNIT)
COUNTRY_PATTERN = compile_pattern(_build_name_pattern(list(CURRENCIES_BY_COUNTRY)))


def tag_currencies(utterance: Utterance) -> Utterance:
    return utterance.tag(UNIT_PATTERN, lambda span: CURRENCIES_BY_NAME[span[0]])


def tag_countries(utterance: Utterance) -> Utterance:
    """Tag country names as their currencies, for "what is a dollar worth in Mexico?"."""
    return utterance.tag(COUNTRY_PATTERN, lambda span: CURRENCIES_BY_COUNTRY[span[0]])


def get_currencies(words: Utterance) -> tuple[Currency, ...]:
    """Return each currency in `words` once, those of amounts first."""
    attached = [amount.currency for amount in words.get_entities(Amount) if amount.currency]
    by_code = {currency.code: currency for currency in attached + words.get_entities(Currency)}
    return tuple(by_code.values())
