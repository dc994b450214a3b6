import { AirplaneIcon } from "phosphor-react-native/src/icons/Airplane";
import { BasketballIcon } from "phosphor-react-native/src/icons/Basketball";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { HamburgerIcon } from "phosphor-react-native/src/icons/Hamburger";
import { HandWavingIcon } from "phosphor-react-native/src/icons/HandWaving";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";
import emojiGroups from "unicode-emoji-json/data-by-group.json";

/** Newer emoji are missing from the fonts of phones that are still in common use. */
const MAX_EMOJI_VERSION = 15;

export const EMOJI_CATEGORIES = [
  { slug: "smileys_emotion", icon: SmileyIcon },
  { slug: "people_body", icon: HandWavingIcon },
  { slug: "animals_nature", icon: PawPrintIcon },
  { slug: "food_drink", icon: HamburgerIcon },
  { slug: "travel_places", icon: AirplaneIcon },
  { slug: "activities", icon: BasketballIcon },
  { slug: "objects", icon: LightbulbIcon },
  { slug: "symbols", icon: HashIcon },
  { slug: "flags", icon: FlagIcon },
] as const;

/** Lists one category, or with `searchText` the emoji of every category whose English name contains it. */
export function listEmoji(categorySlug: string, searchText: string): string[] {
  const query = searchText.trim().toLowerCase();
  return emojiGroups
    .filter((group) => query !== "" || group.slug === categorySlug)
    .flatMap((group) => group.emojis)
    .filter((entry) => Number(entry.emoji_version) <= MAX_EMOJI_VERSION)
    .filter(
      ({ name, emoji }) =>
        name.toLowerCase().includes(query) || emoji === query,
    )
    .map((entry) => entry.emoji);
}
