export { DiscoverSearchScreen as default } from "../../src/discovery/search/DiscoverSearchScreen";
