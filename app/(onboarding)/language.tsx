export { LanguageStepScreen as default } from "../../src/onboarding/LanguageStepScreen";
