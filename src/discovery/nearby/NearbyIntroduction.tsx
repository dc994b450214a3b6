import { EyeIcon } from "phosphor-react-native/src/icons/Eye";
import { MapPinIcon } from "phosphor-react-native/src/icons/MapPin";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ILLUSTRATION_SEEDS } from "../../ui/avatar/avatarColors";
import { UserAvatar } from "../../ui/avatar/UserAvatar";
import { Card } from "../../ui/Card";
import { IconCircle } from "../../ui/IconCircle";
import { Text } from "../../ui/Text";
import { useIsLargeText } from "../../ui/text/useIsLargeText";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { applyOpacity } from "../../ui/theme/tones";

const FACTS = [
  { name: "precision", icon: ShieldCheckIcon },
  { name: "audience", icon: EyeIcon },
  { name: "erasure", icon: TrashIcon },
] as const;
const AVATARS = [
  { seed: ILLUSTRATION_SEEDS.pink, size: 52, top: 14, start: 4 },
  { seed: ILLUSTRATION_SEEDS.teal, size: 40, top: 44, start: 158 },
  { seed: ILLUSTRATION_SEEDS.orange, size: 48, top: 166, start: 190 },
  { seed: ILLUSTRATION_SEEDS.blue, size: 40, top: 160, start: 44 },
];

export function NearbyIntroduction() {
  const { t } = useTranslation("discovery");
  const styles = useStyles();
  // The facts must be in view when the user opts in, so large text replaces the illustration.
  const isLargeText = useIsLargeText();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {!isLargeText && (
        <View aria-hidden style={styles.ring}>
          <View style={styles.ring}>
            <IconCircle icon={MapPinIcon} hue="success" size={88} />
          </View>
          {AVATARS.map(({ seed, size, ...offsets }) => (
            <UserAvatar
              key={seed}
              userId={seed}
              size={size}
              style={[styles.avatar, offsets]}
            />
          ))}
        </View>
      )}
      <Text role="heading" variant="heading" align="center">
        {t("nearby.introduction")}
      </Text>
      <Card style={styles.facts}>
        {FACTS.map(({ name, icon }) => (
          <View key={name} style={styles.fact}>
            <IconCircle icon={icon} size={40} />
            <Text variant="secondary" style={styles.factText}>
              {t(`nearby.facts.${name}`)}
            </Text>
          </View>
        ))}
      </Card>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: spacing.xxl,
    padding: spacing.gutter,
  },
  ring: {
    alignSelf: "center",
    padding: 36,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.success.text, 0.2),
    backgroundColor: applyOpacity(colors.success.fill, 0.04),
  },
  avatar: { position: "absolute" },
  facts: { gap: spacing.lg },
  fact: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  factText: { flex: 1 },
}));
