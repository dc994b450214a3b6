export { TabNavigator as default } from "../../../src/shell/tabs/TabNavigator";
