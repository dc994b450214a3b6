import { ChannelLoader } from "../../../../src/channels/ChannelLoader";
import { ChannelFormScreen } from "../../../../src/channels/forms/ChannelFormScreen";

export default function EditChannelRoute() {
  return <ChannelLoader screen={ChannelFormScreen} requiresOwner />;
}
