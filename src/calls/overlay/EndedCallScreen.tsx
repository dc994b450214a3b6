import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { formatDuration } from "../../i18n/formatting";
import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { type Call, getPeerUsers } from "../call";
import { dismissEndedCall } from "../callActions";
import { getCallOutcome } from "../callOutcome";
import { useStartCall } from "../useStartCall";
import { CallButton } from "./CallButton";
import { CallPortraitLayout } from "./CallPortraitLayout";

const DISMISS_DELAY_MS = 1_500;

/** Says why a call ended. An unsuccessful call stays on screen and offers another attempt. */
export function EndedCallScreen({ call }: { call: Call }) {
  const { t } = useTranslation(["calls", "common"]);
  const startCall = useStartCall();
  const users = getPeerUsers(call);
  const [user] = users;
  const outcome = getCallOutcome(call);
  const isUnsuccessful = outcome !== "completed" && outcome !== "canceled";
  const reason = t(`outcomes.${outcome}`);
  useAndroidBack(true, dismissEndedCall);

  useEffect(() => {
    if (isUnsuccessful) return;
    const timer = setTimeout(dismissEndedCall, DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isUnsuccessful]);

  return (
    <CallPortraitLayout
      users={users}
      status={
        call.durationSeconds === null
          ? reason
          : `${reason} · ${formatDuration(call.durationSeconds)}`
      }
    >
      <CallButton
        icon={XIcon}
        label={t("common:close")}
        size="xlarge"
        weight="bold"
        onPress={dismissEndedCall}
      />
      {isUnsuccessful && user && (
        <CallButton
          icon={PhoneIcon}
          label={t("actions.callAgain")}
          variant="filled"
          hue="success"
          size="xlarge"
          onPress={() => startCall(user, call.kind)}
        />
      )}
    </CallPortraitLayout>
  );
}
