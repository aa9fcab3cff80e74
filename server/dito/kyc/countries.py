from babel import Locale
from phonenumbers import SUPPORTED_REGIONS

from dito.core.text import normalize_search_text

_TERRITORY_NAMES = Locale("en").territories

# Babel also names groups such as "EU", so the codes come from the regions with a dialling plan.
COUNTRY_NAMES: dict[str, str] = {
    code: _TERRITORY_NAMES[code]
    for code in sorted(SUPPORTED_REGIONS, key=lambda c: normalize_search_text(_TERRITORY_NAMES[c]))
}
