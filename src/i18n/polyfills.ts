// Hermes lacks Intl.PluralRules; without it i18next selects wrong plural forms.
// Each polyfill depends on the one before it.
import "@formatjs/intl-getcanonicallocales/polyfill.js";
import "@formatjs/intl-locale/polyfill.js";
import "@formatjs/intl-pluralrules/polyfill.js";
