import type { UseQueryResult } from "@tanstack/react-query";
import { BackspaceIcon } from "phosphor-react-native/src/icons/Backspace";
import { ChatTextIcon } from "phosphor-react-native/src/icons/ChatText";
import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useTranslation } from "react-i18next";

import type { Quote } from "../rates/useQuote";
import { Icon } from "../ui/Icon";
import { LtrView } from "../ui/LtrView";
import { ScalePressable } from "../ui/ScalePressable";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";
import { MAX_COMPACT_FONT_SCALE } from "../ui/text/typography";
import { createThemedStyles } from "../ui/theme/createThemedStyles";
import { DISABLED_OPACITY, radii, spacing } from "../ui/theme/tokens";
import { useTheme } from "../ui/theme/useTheme";
import { KEY_COLUMN_WIDTH } from "./DialPad";
import type { DialEntry } from "./dialString";
import { deleteLastKey, setDialString } from "./keypadStore";
import { useKeypadActions } from "./useKeypadActions";

const MIN_KEY_SIZE_FOR_LARGE_ICON = 60;

interface KeypadActionsProps {
  entry: DialEntry;
  quoteQuery: UseQueryResult<Quote>;
  keySize: number;
}

export function KeypadActions({
  entry,
  quoteQuery,
  keySize,
}: KeypadActionsProps) {
  const { t } = useTranslation(["dialer", "sms"]);
  const styles = useStyles();
  const { onFill } = useTheme().colors.success;
  const { canDial, dialNumber, isDialing, writeSms } = useKeypadActions(
    entry,
    quoteQuery,
  );
  const marginHorizontal = (KEY_COLUMN_WIDTH - keySize) / 2;

  return (
    <LtrView style={styles.row}>
      <ScalePressable onPress={writeSms} style={styles.sideButton}>
        <Icon icon={ChatTextIcon} tone="paid" weight="fill" />
        <Text
          variant="caption"
          tone="paid"
          align="center"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {t("sms:send")}
        </Text>
      </ScalePressable>
      <ScalePressable
        aria-label={t("call")}
        aria-busy={isDialing}
        disabled={!canDial || isDialing}
        onPress={dialNumber}
        style={[
          styles.callButton,
          { width: keySize, height: keySize, marginHorizontal },
          !canDial && styles.disabled,
        ]}
      >
        {isDialing ? (
          <Spinner color={onFill} />
        ) : (
          <Icon
            icon={PhoneIcon}
            size={keySize < MIN_KEY_SIZE_FOR_LARGE_ICON ? 24 : 32}
            weight="fill"
            color={onFill}
          />
        )}
      </ScalePressable>
      <ScalePressable
        aria-label={t("deleteDigit")}
        onPress={deleteLastKey}
        longPressLabel={t("clear", { ns: "common" })}
        onLongPress={() => setDialString("")}
        style={styles.sideButton}
      >
        <Icon icon={BackspaceIcon} tone="muted" />
      </ScalePressable>
    </LtrView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: "row", justifyContent: "center" },
  sideButton: {
    width: KEY_COLUMN_WIDTH,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
  },
  callButton: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.success.fill,
  },
  disabled: { opacity: DISABLED_OPACITY },
}));
