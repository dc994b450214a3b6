export { ChannelFormScreen as default } from "../../src/channels/forms/ChannelFormScreen";
