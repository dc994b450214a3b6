export { NotificationSettingsScreen as default } from "../../../src/notifications/NotificationSettingsScreen";
