import { i18n } from "../i18n/i18n";

/** Translates the names in Linnet's own pack. Any other id is read as written: "03-thumbs-up" is "thumbs up". */
export function getStickerLabel(stickerId: string): string {
  const name = stickerId.replace(/^\d+[-_]/, "");
  return i18n.t(`names.${name}`, {
    ns: "stickers",
    defaultValue: name.replace(/[-_]/g, " "),
  });
}
