export { CodeScreen as default } from "../../src/onboarding/CodeScreen";
