import { FileIcon } from "phosphor-react-native/src/icons/File";
import { FileAudioIcon } from "phosphor-react-native/src/icons/FileAudio";
import { FileImageIcon } from "phosphor-react-native/src/icons/FileImage";
import { FilePdfIcon } from "phosphor-react-native/src/icons/FilePdf";
import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import { FileVideoIcon } from "phosphor-react-native/src/icons/FileVideo";
import { FileZipIcon } from "phosphor-react-native/src/icons/FileZip";

import type { IconComponent } from "../ui/Icon";

const ICONS_BY_MIME_PREFIX: [string, IconComponent][] = [
  ["application/pdf", FilePdfIcon],
  ["application/zip", FileZipIcon],
  ["audio/", FileAudioIcon],
  ["image/", FileImageIcon],
  ["text/", FileTextIcon],
  ["video/", FileVideoIcon],
];

export function getFileIcon(mimeType: string): IconComponent {
  return (
    ICONS_BY_MIME_PREFIX.find(([prefix]) => mimeType.startsWith(prefix))?.[1] ??
    FileIcon
  );
}
