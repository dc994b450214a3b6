import { View } from "react-native";

import { formatCents } from "../../i18n/formatting";
import { ScalePressable } from "../../ui/ScalePressable";
import { SelectionIcon } from "../../ui/SelectionIcon";
import { Skeleton } from "../../ui/states/Skeleton";
import { SkeletonGroup } from "../../ui/states/SkeletonGroup";
import { Text } from "../../ui/Text";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii, spacing } from "../../ui/theme/tokens";
import { useCreditEstimate } from "../useCreditEstimate";
import { useBuyCreditStore } from "./buyCreditStore";
import type { CreditPack } from "./useCreditPacks";

const OPTION_HEIGHT = 80;
const BUY_BUTTON_HEIGHT = 52;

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
  const destinationPhone = useBuyCreditStore((state) => state.destinationPhone);
  const estimate = useCreditEstimate(pack.creditCents, destinationPhone);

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
      <SelectionIcon isSelected={isSelected} hue="paid" />
    </ScalePressable>
  );
}

export function PackOptionsSkeleton() {
  const styles = useStyles();
  const option = <Skeleton height={OPTION_HEIGHT} radius={radii.card} />;

  return (
    <SkeletonGroup style={styles.skeleton}>
      {option}
      {option}
      {option}
      <Skeleton height={BUY_BUTTON_HEIGHT} radius={radii.pill} />
    </SkeletonGroup>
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
