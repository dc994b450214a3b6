import { useLocalSearchParams } from "expo-router";

import { UserProfileScreen } from "../../../src/friends/UserProfileScreen";

export default function UserProfileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <UserProfileScreen userId={id} />;
}
