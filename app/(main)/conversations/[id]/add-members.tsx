import { useLocalSearchParams } from "expo-router";

import { AddMembersScreen } from "../../../../src/groups/AddMembersScreen";

export default function AddMembersRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AddMembersScreen key={id} groupId={id} />;
}
