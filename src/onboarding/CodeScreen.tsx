import { ChatTeardropDotsIcon } from "phosphor-react-native/src/icons/ChatTeardropDots";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { isolateLeftToRight } from "../i18n/direction";
import { formatPhoneNumber } from "../phone/phoneNumbers";
import { IconCircle } from "../ui/IconCircle";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { spacing } from "../ui/theme/tokens";
import { CodeForm } from "./CodeForm";
import { LockoutNotice } from "./LockoutNotice";
import { useSignInStore } from "./signInStore";
import { StepHeading } from "./StepHeading";
import { useLockoutSeconds } from "./useLockoutSeconds";

export function CodeScreen() {
  const { t } = useTranslation("auth");
  const codeRequest = useSignInStore((state) => state.codeRequest);
  const lockoutSeconds = useLockoutSeconds(codeRequest?.phone);

  if (!codeRequest) {
    return null;
  }
  return (
    <Screen
      isScrollable
      isPadded
      header={<ScreenHeader />}
      style={styles.content}
    >
      <StepHeading
        illustration={<IconCircle icon={ChatTeardropDotsIcon} size={88} />}
        title={t("code.title")}
        description={t("code.description", {
          phone: isolateLeftToRight(formatPhoneNumber(codeRequest.phone)),
        })}
      />
      {lockoutSeconds > 0 ? (
        <LockoutNotice remainingSeconds={lockoutSeconds} />
      ) : (
        <CodeForm {...codeRequest} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.xxl } });
