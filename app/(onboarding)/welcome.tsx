export { WelcomeScreen as default } from "../../src/onboarding/WelcomeScreen";
