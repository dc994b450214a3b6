import { UserProfileSkeleton } from "../../friends/UserProfileSkeleton";

const SETTINGS_GROUP_HEIGHT = 160;

/** The conversation's type is unknown until it loads, so this has the layout of a private one. */
export function ConversationInfoSkeleton() {
  return <UserProfileSkeleton controlsHeight={SETTINGS_GROUP_HEIGHT} />;
}
