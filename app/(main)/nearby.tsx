export { NearbyScreen as default } from "../../src/discovery/nearby/NearbyScreen";
