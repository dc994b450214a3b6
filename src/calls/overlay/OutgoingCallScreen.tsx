import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { useTranslation } from "react-i18next";

import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import type { CallUser } from "../call";
import { setMinimized } from "../callActions";
import { CallButton } from "./CallButton";
import { CallPortraitLayout } from "./CallPortraitLayout";
import { OtherCallBanner } from "./OtherCallBanner";

interface OutgoingCallScreenProps {
  users: CallUser[];
  onCancel: () => void;
}

export function OutgoingCallScreen({
  users,
  onCancel,
}: OutgoingCallScreenProps) {
  const { t } = useTranslation("calls");
  useAndroidBack(true, () => setMinimized(true));

  return (
    <CallPortraitLayout
      isRinging
      users={users}
      status={t("status.calling")}
      banner={<OtherCallBanner />}
    >
      <CallButton
        icon={PhoneDisconnectIcon}
        label={t("actions.end")}
        variant="filled"
        hue="danger"
        size="xlarge"
        onPress={onCancel}
      />
    </CallPortraitLayout>
  );
}
