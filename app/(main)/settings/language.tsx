export { LanguageSettingsScreen as default } from "../../../src/settings/LanguageSettingsScreen";
