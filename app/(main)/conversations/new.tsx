export { NewConversationScreen as default } from "../../../src/conversations/new/NewConversationScreen";
