export { OnboardingNavigator as default } from "../../src/onboarding/OnboardingNavigator";

// Without an anchor, the group opens at its alphabetically first route.
export const unstable_settings = { anchor: "welcome" };
