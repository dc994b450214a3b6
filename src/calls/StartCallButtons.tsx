import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";

import { IconButton } from "../ui/IconButton";
import type { CallUser } from "./call";
import { useStartCall } from "./useStartCall";

/** The call actions of a screen header. */
export function StartCallButtons({ user }: { user: CallUser }) {
  const { t } = useTranslation("calls");
  const startCall = useStartCall();
  return (
    <>
      <IconButton
        icon={PhoneIcon}
        label={t("start.app_voice")}
        onPress={() => startCall(user, "app_voice")}
      />
      <IconButton
        icon={VideoCameraIcon}
        label={t("start.app_video")}
        onPress={() => startCall(user, "app_video")}
      />
    </>
  );
}
