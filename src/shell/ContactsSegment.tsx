import { ChatCircleIcon } from "phosphor-react-native/src/icons/ChatCircle";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { DeviceMobileIcon } from "phosphor-react-native/src/icons/DeviceMobile";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";

import { useStartCall } from "../calls/useStartCall";
import { ContactList } from "../contacts/ContactList";
import type { MatchedContact } from "../contacts/useContacts";
import { useOpenConversation } from "../conversations/useOpenConversation";
import { openKeypad } from "../dialer/openKeypad";
import { openSmsThread } from "../sms/openSmsThread";
import { IconButton } from "../ui/IconButton";
import { showActionSheet } from "../ui/overlays/actionSheetStore";
import { useIsLargeText } from "../ui/text/useIsLargeText";

const ROW_ACTION_COUNT = 2;

/** The Contacts segment of Calls. */
export function ContactsSegment() {
  const { t } = useTranslation(["contacts", "calls"]);
  const startCall = useStartCall();
  const { openConversation } = useOpenConversation();
  // With large text a row has no room for buttons. Its action sheet has all of them.
  const rowActionCount = useIsLargeText() ? 0 : ROW_ACTION_COUNT;

  /** The free actions come first. */
  function listActions({ phone, user }: MatchedContact) {
    const paidActions = [
      {
        label: t("actions.sendSms"),
        icon: ChatTextIcon,
        onPress: () => openSmsThread(phone),
      },
      {
        label: t("actions.callPhone"),
        icon: user ? DeviceMobileIcon : PhoneIcon,
        onPress: () => openKeypad(phone),
      },
    ].map((action) => ({ ...action, iconHue: "paid" as const }));
    if (!user) {
      return paidActions;
    }
    const freeActions = [
      {
        label: t("actions.freeMessage"),
        icon: ChatCircleIcon,
        onPress: () => openConversation(user.id),
      },
      {
        label: t("actions.freeCall"),
        icon: PhoneIcon,
        onPress: () => startCall(user, "app_voice"),
      },
      {
        label: t("calls:start.app_video"),
        icon: VideoCameraIcon,
        onPress: () => startCall(user, "app_video"),
      },
    ].map((action) => ({ ...action, iconHue: "accent" as const }));
    return [...freeActions, ...paidActions];
  }

  return (
    <ContactList
      onSelect={(contact) =>
        showActionSheet({ title: contact.name, actions: listActions(contact) })
      }
      onEnterNumber={() => openKeypad()}
      renderActions={(contact) =>
        listActions(contact)
          .slice(0, rowActionCount)
          .map(({ label, icon, iconHue, onPress }) => (
            <IconButton
              key={label}
              icon={icon}
              label={t("actions.label", { action: label, name: contact.name })}
              variant="soft"
              hue={iconHue}
              weight="fill"
              onPress={onPress}
            />
          ))
      }
    />
  );
}
