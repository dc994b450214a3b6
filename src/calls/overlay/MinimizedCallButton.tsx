import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";
import { useTheme } from "../../ui/theme/useTheme";
import { type Call, getPeerUsers } from "../call";
import { setMinimized } from "../callActions";
import { CallAvatar } from "../CallAvatar";
import { FloatingWindow } from "./FloatingWindow";

const SIZE = { width: 76, height: 76 };

export function MinimizedCallButton({ call }: { call: Call }) {
  const { t } = useTranslation("calls");
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <FloatingWindow
      size={SIZE}
      label={t("actions.returnToCall")}
      onPress={() => setMinimized(false)}
    >
      <View style={styles.background}>
        <View style={styles.outline}>
          <CallAvatar users={getPeerUsers(call).slice(0, 1)} size={56} />
        </View>
        <View style={styles.badge}>
          <Icon
            icon={PhoneIcon}
            size={16}
            weight="fill"
            color={colors.success.onFill}
          />
        </View>
      </View>
    </FloatingWindow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    backgroundColor: colors.success.soft,
  },
  outline: {
    padding: 2,
    borderWidth: 3,
    borderRadius: radii.pill,
    borderColor: colors.success.fill,
  },
  badge: {
    position: "absolute",
    end: 2,
    bottom: 2,
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.success.fill,
  },
}));
