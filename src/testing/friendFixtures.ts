import { randomUUID } from "node:crypto";

import { ApiError } from "../api/ApiError";
import type { UserProfile } from "../friends/types";
import { fakeServer } from "./fakeServer";

type Relationship = UserProfile["relationship"];

export function createUserProfile(
  displayName: string,
  relationship: Relationship = "none",
): UserProfile {
  return {
    id: randomUUID(),
    displayName,
    handle: displayName.toLowerCase(),
    avatarUrl: null,
    relationship,
    mutualFriendCount: 0,
  };
}

/** Makes `fakeServer` implement the profile, friend and block endpoints, which update `profiles`. */
export function serveUserProfiles(profiles: UserProfile[]): void {
  function getProfile(id: string): UserProfile {
    const profile = profiles.find((item) => item.id === id);
    if (!profile) {
      throw new ApiError("not_found", `No user has id=${id}`);
    }
    return profile;
  }

  function setRelationship(id: string, relationship: Relationship) {
    return Object.assign(getProfile(id), { relationship });
  }

  function listUsers(relationship: Relationship) {
    const items = profiles.filter((item) => item.relationship === relationship);
    return { items, nextCursor: null };
  }

  fakeServer.onRequest("get", "/users/{id}", ({ path }) => getProfile(path.id));
  fakeServer.onRequest("get", "/friends", () => listUsers("friend"));
  fakeServer.onRequest("get", "/friend-requests/received", () =>
    listUsers("request_received"),
  );
  fakeServer.onRequest("get", "/friend-requests/sent", () =>
    listUsers("request_sent"),
  );
  fakeServer.onRequest("put", "/friends/{id}", ({ path }) => {
    const isAcceptance =
      getProfile(path.id).relationship === "request_received";
    return setRelationship(path.id, isAcceptance ? "friend" : "request_sent");
  });
  fakeServer.onRequest("delete", "/friends/{id}", ({ path }) =>
    setRelationship(path.id, "none"),
  );
  fakeServer.onRequest("put", "/blocks/{id}", ({ path }) =>
    setRelationship(path.id, "blocked"),
  );
  fakeServer.onRequest("delete", "/blocks/{id}", ({ path }) =>
    setRelationship(path.id, "none"),
  );
}
