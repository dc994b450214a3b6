import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { shareText } from "../../links/shareText";
import { Button } from "../../ui/Button";
import { copyText } from "../../messages/text/copyText";
import { LtrText } from "../../ui/LtrText";
import { Sheet } from "../../ui/overlays/Sheet";
import { QrCode } from "../../ui/QrCode";
import { spacing } from "../../ui/theme/tokens";

interface ChannelLinkSheetProps {
  name: string;
  link: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ChannelLinkSheet({
  name,
  link,
  ...sheetProps
}: ChannelLinkSheetProps) {
  const { t } = useTranslation("channels");
  return (
    <Sheet title={name} description={t("link.description")} {...sheetProps}>
      <View style={styles.code}>
        <QrCode value={link} size={220} />
        <LtrText variant="secondaryStrong" align="center" style={styles.link}>
          {link}
        </LtrText>
      </View>
      <Button
        icon={ExportIcon}
        label={t("link.share")}
        onPress={() => shareText(t("link.invitation", { name, link }))}
      />
      <Button
        icon={CopyIcon}
        label={t("link.copy")}
        variant="text"
        onPress={() => void copyText(link)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    alignItems: "center",
    gap: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xxl,
  },
  link: { alignSelf: "stretch" },
});
