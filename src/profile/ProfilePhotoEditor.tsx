import { useCurrentUser } from "../auth/sessionStore";
import { AvatarEditor } from "../media/avatars/AvatarEditor";
import { UserAvatar } from "../ui/avatar/UserAvatar";
import { updateProfile } from "./requests";

/** A change is saved at once, independently of the form around it. */
export function ProfilePhotoEditor({ size }: { size: number }) {
  const user = useCurrentUser();
  return (
    <AvatarEditor
      hasPhoto={user.avatarUrl !== null}
      onChange={(avatarKey) => updateProfile({ avatarKey })}
    >
      <UserAvatar userId={user.id} photoUrl={user.avatarUrl} size={size} />
    </AvatarEditor>
  );
}
