import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { useTranslation } from "react-i18next";

import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { type Call, getPeerUsers } from "../call";
import { endCall } from "../callActions";
import { useAnswerCall } from "../useAnswerCall";
import { CallButton } from "./CallButton";
import { CallPortraitLayout } from "./CallPortraitLayout";

export function IncomingCallScreen({ call }: { call: Call }) {
  const { t } = useTranslation(["calls", "common"]);
  const answer = useAnswerCall(call);
  // Back must neither decline the call nor navigate the hidden screen.
  useAndroidBack(true, () => undefined);

  return (
    <CallPortraitLayout
      isRinging
      users={getPeerUsers(call)}
      status={t(`incoming.${call.kind}`)}
    >
      <CallButton
        icon={PhoneDisconnectIcon}
        label={t("common:decline")}
        variant="filled"
        hue="danger"
        size="xlarge"
        onPress={() => endCall(call.id)}
      />
      <CallButton
        icon={PhoneIcon}
        label={t("actions.answer")}
        variant="filled"
        hue="success"
        size="xlarge"
        isDisabled={answer.isPending}
        onPress={() => answer.mutate({})}
      />
    </CallPortraitLayout>
  );
}
