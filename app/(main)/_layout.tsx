export { MainNavigator as default } from "../../src/shell/MainNavigator";

// A screen opened by a deep link has the tabs beneath it, so Back stays in the app.
export const unstable_settings = { anchor: "(tabs)" };
