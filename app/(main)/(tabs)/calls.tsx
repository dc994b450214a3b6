export { CallsScreen as default } from "../../../src/calls/CallsScreen";
