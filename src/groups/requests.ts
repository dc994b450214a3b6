import { requestApi } from "../api/client";
import { queryClient } from "../api/queryClient";
import type { Schemas } from "../api/types";
import {
  storeConversation,
  syncConversation,
} from "../conversations/data/actions";
import { createMembersQuery } from "../conversations/data/useMembers";

const MEMBER_PATH = "/conversations/{conversation_id}/members/{user_id}";

/** Resolves with the group's id. */
export async function createGroup(
  title: string,
  memberIds: string[],
): Promise<string> {
  const group = await requestApi("post", "/conversations", {
    body: { type: "group", title, memberIds },
  });
  await storeConversation(group);
  return group.id;
}

export async function updateGroup(
  groupId: string,
  body: Schemas["UpdateGroupRequest"],
): Promise<void> {
  await storeConversation(
    await requestApi("patch", "/conversations/{conversation_id}", {
      path: { conversation_id: groupId },
      body,
    }),
  );
}

export async function addMembers(
  groupId: string,
  userIds: string[],
): Promise<void> {
  await storeConversation(
    await requestApi("post", "/conversations/{conversation_id}/members", {
      path: { conversation_id: groupId },
      body: { userIds },
    }),
  );
  await queryClient.invalidateQueries(createMembersQuery(groupId));
}

export async function setMemberRole(
  groupId: string,
  userId: string,
  role: Schemas["MemberRole"],
): Promise<void> {
  await requestApi("patch", MEMBER_PATH, {
    path: { conversation_id: groupId, user_id: userId },
    body: { role },
  });
  await queryClient.invalidateQueries(createMembersQuery(groupId));
}

/** Leaves the group if `userId` is the current user's. */
export async function removeMember(
  groupId: string,
  userId: string,
): Promise<void> {
  await requestApi("delete", MEMBER_PATH, {
    path: { conversation_id: groupId, user_id: userId },
  });
  queryClient.setQueryData(createMembersQuery(groupId).queryKey, (members) =>
    members?.filter(({ user }) => user.id !== userId),
  );
  syncConversation(groupId);
}
