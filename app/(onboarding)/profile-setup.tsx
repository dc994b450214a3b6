export { ProfileSetupScreen as default } from "../../src/onboarding/ProfileSetupScreen";
