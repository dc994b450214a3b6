import { router } from "expo-router";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { QrCodeIcon } from "phosphor-react-native/src/icons/QrCode";
import { UsersThreeIcon } from "phosphor-react-native/src/icons/UsersThree";
import { useTranslation } from "react-i18next";

import { DisclosureIcon } from "../../ui/DisclosureIcon";
import type { IconComponent } from "../../ui/Icon";
import { IconCircle } from "../../ui/IconCircle";
import { ListRow } from "../../ui/ListRow";
import type { Hue } from "../../ui/theme/themes";

export function NewConversationShortcuts() {
  const { t } = useTranslation(["conversations", "groups", "sms"]);
  return (
    <>
      <ShortcutRow
        icon={UsersThreeIcon}
        title={t("groups:new.title")}
        subtitle={t("groups:new.hint")}
        onPress={() => router.navigate("/conversations/new-group")}
      />
      <ShortcutRow
        icon={QrCodeIcon}
        title={t("new.findByPin")}
        subtitle={t("new.findByPinHint")}
        onPress={() => router.navigate("/find-by-pin")}
      />
      <ShortcutRow
        icon={ChatTextIcon}
        hue="paid"
        title={t("sms:new.title")}
        subtitle={t("sms:new.hint")}
        onPress={() => router.navigate("/sms/new")}
      />
    </>
  );
}

interface ShortcutRowProps {
  icon: IconComponent;
  hue?: Hue;
  title: string;
  subtitle: string;
  onPress: () => void;
}

function ShortcutRow({ icon, hue, ...rowProps }: ShortcutRowProps) {
  return (
    <ListRow
      subtitleLineCount={2}
      leading={<IconCircle icon={icon} hue={hue} size={48} />}
      trailing={<DisclosureIcon />}
      {...rowProps}
    />
  );
}
