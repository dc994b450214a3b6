export { ArchivedConversationsScreen as default } from "../../../src/conversations/list/ArchivedConversationsScreen";
