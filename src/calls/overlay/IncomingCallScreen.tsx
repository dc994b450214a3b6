import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { VideoCameraSlashIcon } from "phosphor-react-native/src/icons/VideoCameraSlash";
import { useTranslation } from "react-i18next";

import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { type Call, getParties } from "../call";
import { endCall } from "../callActions";
import { useAnswerCall } from "../useAnswerCall";
import { CallButton } from "./CallButton";
import { CallPortraitLayout } from "./CallPortraitLayout";

export function IncomingCallScreen({ call }: { call: Call }) {
  const { t } = useTranslation(["calls", "common"]);
  const answer = useAnswerCall(call);
  const isVideo = call.kind === "app_video";
  // Back must neither decline the call nor navigate the hidden screen.
  useAndroidBack(true, () => undefined);

  return (
    <CallPortraitLayout
      isRinging
      parties={getParties(call)}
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
      {isVideo && (
        <CallButton
          icon={VideoCameraSlashIcon}
          label={t("actions.answerWithoutVideo")}
          size="xlarge"
          isDisabled={answer.isPending}
          onPress={() => answer.mutate({ isVideo: false })}
        />
      )}
      <CallButton
        icon={isVideo ? VideoCameraIcon : PhoneIcon}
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
