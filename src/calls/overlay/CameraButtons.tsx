import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { useTranslation } from "react-i18next";

import { useServices } from "../../services/useServices";
import { flipCamera, setCameraOn } from "../callActions";
import { requestCallPermission } from "../callPreconditions";
import { useCallStore } from "../callStore";
import { CallButton } from "./CallButton";

export function CameraButtons({ callId }: { callId: string }) {
  const { t } = useTranslation("calls");
  const { permissions } = useServices();
  const isCameraOn = useCallStore((state) =>
    state.cameraCallIds.includes(callId),
  );

  async function toggleCamera() {
    setCameraOn(
      callId,
      !isCameraOn && (await requestCallPermission(permissions, "camera")),
    );
  }

  return (
    <>
      <CallButton
        icon={VideoCameraIcon}
        label={t("actions.camera")}
        isSelected={isCameraOn}
        onPress={() => void toggleCamera()}
      />
      <CallButton
        icon={CameraRotateIcon}
        label={t("actions.flip")}
        isDisabled={!isCameraOn}
        onPress={flipCamera}
      />
    </>
  );
}
