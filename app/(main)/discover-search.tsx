export { DiscoverSearchScreen as default } from "../../src/discovery/DiscoverSearchScreen";
