import { AirplaneIcon } from "phosphor-react-native/src/icons/Airplane";
import { BasketballIcon } from "phosphor-react-native/src/icons/Basketball";
import { FlagIcon } from "phosphor-react-native/src/icons/Flag";
import { HamburgerIcon } from "phosphor-react-native/src/icons/Hamburger";
import { HashIcon } from "phosphor-react-native/src/icons/Hash";
import { LightbulbIcon } from "phosphor-react-native/src/icons/Lightbulb";
import { PawPrintIcon } from "phosphor-react-native/src/icons/PawPrint";
import { SmileyIcon } from "phosphor-react-native/src/icons/Smiley";

import catalog from "./generated/catalog.json";

function listEmojis(...groupNames: (keyof typeof catalog.groups)[]): string[] {
  return groupNames.flatMap((name) => catalog.groups[name].split(" "));
}

export const EMOJI_CATEGORIES = [
  {
    id: "people",
    icon: SmileyIcon,
    emojis: listEmojis("smileys_emotion", "people_body"),
  },
  { id: "nature", icon: PawPrintIcon, emojis: listEmojis("animals_nature") },
  { id: "food", icon: HamburgerIcon, emojis: listEmojis("food_drink") },
  { id: "travel", icon: AirplaneIcon, emojis: listEmojis("travel_places") },
  { id: "activities", icon: BasketballIcon, emojis: listEmojis("activities") },
  { id: "objects", icon: LightbulbIcon, emojis: listEmojis("objects") },
  { id: "symbols", icon: HashIcon, emojis: listEmojis("symbols") },
  { id: "flags", icon: FlagIcon, emojis: listEmojis("flags") },
] as const;

export type EmojiCategoryId = (typeof EMOJI_CATEGORIES)[number]["id"];
