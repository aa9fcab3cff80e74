// Hermes has no Intl.PluralRules, which i18next needs to select `_one` and `_other` keys.
import '@formatjs/intl-pluralrules/polyfill.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
