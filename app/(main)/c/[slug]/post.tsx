import { ChannelLoader } from "../../../../src/channels/ChannelLoader";
import { PostEditorScreen } from "../../../../src/channels/forms/PostEditorScreen";

export default function PostEditorRoute() {
  return <ChannelLoader screen={PostEditorScreen} requiresOwner />;
}
