import { FileIcon } from "phosphor-react-native/src/icons/File";
import { GifIcon } from "phosphor-react-native/src/icons/Gif";
import { ImageIcon } from "phosphor-react-native/src/icons/Image";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { MicrophoneIcon } from "phosphor-react-native/src/icons/Microphone";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import { StickerIcon } from "phosphor-react-native/src/icons/Sticker";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";

import { describeCallMessage } from "../calls/timeline/describeCallMessage";
import { formatDuration } from "../i18n/formatting";
import { i18n } from "../i18n/i18n";
import type { IconComponent } from "../ui/Icon";
import type { Message } from "./data/types";
import { describeSystemEvent } from "./describeSystemEvent";
import { truncatePreview } from "./text/truncatePreview";

/** A message, or the quote of one. */
export type PreviewSource = Pick<
  Message,
  "kind" | "body" | "sender" | "deletedForAll"
> &
  Partial<Message>;

interface KindPreview {
  icon?: IconComponent;
  /** Shown when the message has no body. */
  getLabel: (message: PreviewSource) => string;
}

const KIND_PREVIEWS: Partial<Record<Message["kind"], KindPreview>> = {
  image: {
    icon: ImageIcon,
    getLabel: () => i18n.t("kinds.image", { ns: "media" }),
  },
  animation: {
    icon: GifIcon,
    getLabel: () => i18n.t("kinds.animation", { ns: "media" }),
  },
  video: {
    icon: VideoCameraIcon,
    getLabel: () => i18n.t("kinds.video", { ns: "media" }),
  },
  file: {
    icon: FileIcon,
    getLabel: ({ media, attachment }) =>
      (media ?? attachment)?.fileName ?? i18n.t("kinds.file", { ns: "media" }),
  },
  call: { icon: PhoneIcon, getLabel: describeCallMessage },
  voice: {
    icon: MicrophoneIcon,
    getLabel({ media, attachment }) {
      const durationMs = (media ?? attachment)?.durationMs;
      return durationMs
        ? i18n.t("preview", {
            ns: "voiceNotes",
            duration: formatDuration(durationMs / 1000),
          })
        : i18n.t("kinds.voice", { ns: "media" });
    },
  },
  sticker: {
    icon: StickerIcon,
    getLabel: () => i18n.t("kinds.sticker", { ns: "media" }),
  },
  system: {
    getLabel: ({ sender, systemEvent }) =>
      systemEvent ? describeSystemEvent(systemEvent, sender) : "",
  },
};

/** Returns a one-line summary of `message`. */
export function getMessagePreview(message: PreviewSource): string {
  if (message.deletedForAll) {
    return i18n.t("deleted", { ns: "messages" });
  }
  if (!message.body) {
    return KIND_PREVIEWS[message.kind]?.getLabel(message) ?? "";
  }
  return truncatePreview(message.body);
}

export function getMessageIcon(
  message: PreviewSource,
): IconComponent | undefined {
  return message.deletedForAll
    ? ProhibitIcon
    : KIND_PREVIEWS[message.kind]?.icon;
}
