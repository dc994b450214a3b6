import { router } from "expo-router";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { Linking } from "react-native";

import { openKeypad } from "../../dialer/openKeypad";
import { i18n } from "../../i18n/i18n";
import { getAppLinkPath } from "../../links/appLinks";
import { formatPhoneNumber } from "../../phone/phoneNumbers";
import { openSmsThread } from "../../sms/openSmsThread";
import { showActionSheet } from "../../ui/overlays/actionSheetStore";
import { showToast } from "../../ui/overlays/toastStore";
import { copyText } from "./copyText";

function openLink(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast({
      message: i18n.t("links.cannotOpen", { ns: "messages" }),
      kind: "error",
    }),
  );
}

/** Opens Linnet's own links in the app, and any other link outside it. */
export function openWebLink(url: string, serverUrl: string): void {
  const path = getAppLinkPath(url, serverUrl);
  if (path) {
    router.navigate(path);
  } else {
    openLink(url);
  }
}

export function showPhoneActions(phone: string): void {
  const t = i18n.getFixedT(null, "messages");
  showActionSheet({
    title: formatPhoneNumber(phone),
    actions: [
      {
        label: t("links.call"),
        icon: PhoneIcon,
        iconHue: "paid",
        onPress: () => openKeypad(phone),
      },
      {
        label: t("links.sendSms"),
        icon: ChatTextIcon,
        iconHue: "paid",
        onPress: () => openSmsThread(phone),
      },
      {
        label: t("links.copyNumber"),
        icon: CopyIcon,
        onPress: () => void copyText(phone),
      },
    ],
  });
}
