export { BlockedUsersScreen as default } from "../../../src/settings/privacy/BlockedUsersScreen";
