import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { View } from "react-native";

import { Icon } from "../../ui/Icon";
import { createThemedStyles } from "../../ui/theme/createThemedStyles";
import { radii } from "../../ui/theme/tokens";
import { useTheme } from "../../ui/theme/useTheme";
import type { Party } from "../call";
import { CallAvatar } from "../CallAvatar";

export function MinimizedCallAvatar({ party }: { party: Party }) {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <View style={styles.background}>
      <View style={styles.outline}>
        <CallAvatar parties={[party]} size={56} />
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
