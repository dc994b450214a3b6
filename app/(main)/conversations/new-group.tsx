export { NewGroupScreen as default } from "../../../src/groups/NewGroupScreen";
