export { ChannelsScreen as default } from "../../../src/channels/ChannelsScreen";
