export { OnboardingNavigator as default } from "../../src/onboarding/OnboardingNavigator";
