export { ChannelsScreen as default } from "../../../src/channels/feed/ChannelsScreen";
