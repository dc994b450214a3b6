import { ChannelLoader } from "../../../../src/channels/ChannelLoader";
import { ChannelScreen } from "../../../../src/channels/page/ChannelScreen";

export default function ChannelRoute() {
  return <ChannelLoader screen={ChannelScreen} />;
}
