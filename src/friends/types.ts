import type { Schemas } from "../api/types";

export type PublicUser = Schemas["PublicUser"];
export type UserProfile = Schemas["UserProfile"];

export interface FriendRequests {
  received: PublicUser[];
  sent: PublicUser[];
}
