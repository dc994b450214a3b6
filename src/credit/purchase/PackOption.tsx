import { CheckCircleIcon } from "phosphor-react-native/src/icons/CheckCircle";
import { CircleIcon } from "phosphor-react-native/src/icons/Circle";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { formatCents } from "../../i18n/formatting";
import { Icon } from "../../ui/Icon";
import { ScalePressable } from "../../ui/ScalePressable";
import { Skeleton } from "../../ui/states/Skeleton";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useCreditEstimate } from "../useCreditEstimate";
import type { CreditPack } from "./useCreditPacks";

const OPTION_HEIGHT = 80;

interface PackOptionProps {
  pack: CreditPack;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function PackOption({
  pack,
  isSelected,
  isDisabled,
  onPress,
}: PackOptionProps) {
  const styles = useStyles();
  const estimate = useCreditEstimate(pack.creditCents);

  return (
    <ScalePressable
      accessibilityRole="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <View style={styles.texts}>
        <Text variant="heading">{formatCents(pack.creditCents)}</Text>
        {estimate !== undefined && (
          <Text variant="secondary" tone="muted">
            {estimate}
          </Text>
        )}
      </View>
      {isSelected ? (
        <Icon icon={CheckCircleIcon} tone="paid" weight="fill" />
      ) : (
        <Icon icon={CircleIcon} tone="muted" />
      )}
    </ScalePressable>
  );
}

export function PackOptionsSkeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  const option = <Skeleton height={OPTION_HEIGHT} radius={radii.card} />;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      style={styles.skeleton}
    >
      {option}
      {option}
      {option}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  option: {
    minHeight: OPTION_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.raised,
  },
  selected: {
    borderColor: colors.paid.text,
    backgroundColor: colors.paid.soft,
  },
  texts: { flex: 1 },
  skeleton: { gap: 10 },
}));
