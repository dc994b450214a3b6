export { ChatsScreen as default } from "../../../src/shell/ChatsScreen";
