import { ILLUSTRATION_SEEDS } from "../../ui/avatar/avatarColors";
import { AvatarGradient } from "../../ui/avatar/AvatarGradient";
import type { Party } from "../call";

/** A number is blue, the color of what costs credit. */
export function PartyGradient({ party }: { party: Party }) {
  return <AvatarGradient userId={party.user?.id ?? ILLUSTRATION_SEEDS.blue} />;
}
