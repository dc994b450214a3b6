export { DiscoverScreen as default } from "../../../src/discovery/DiscoverScreen";
