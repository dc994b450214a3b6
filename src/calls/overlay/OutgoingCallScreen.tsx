import { CameraRotateIcon } from "phosphor-react-native/src/icons/CameraRotate";
import { PhoneDisconnectIcon } from "phosphor-react-native/src/icons/PhoneDisconnect";
import { useTranslation } from "react-i18next";

import { IconButton } from "../../ui/IconButton";
import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import type { Party } from "../call";
import { flipCamera, setMinimized } from "../callActions";
import { formatRate } from "../phone/formatRate";
import { MuteButton, SpeakerButton } from "./AudioButtons";
import { CallButton } from "./CallButton";
import { CallPortraitLayout } from "./CallPortraitLayout";
import { MinimizeButton } from "./MinimizeButton";
import { OtherCallBanner } from "./OtherCallBanner";
import { useLocalVideo } from "./useLocalVideo";

export function OutgoingCallScreen({
  parties,
  onCancel,
}: {
  parties: Party[];
  onCancel: () => void;
}) {
  const { t } = useTranslation("calls");
  const video = useLocalVideo();
  const phoneLeg = parties[0]?.phoneLeg;
  useAndroidBack(true, () => setMinimized(true));

  return (
    <CallPortraitLayout
      isRinging
      parties={parties}
      status={t("status.calling")}
      detail={phoneLeg && formatRate(phoneLeg.perMinuteCents)}
      video={video}
      headerActions={
        <>
          <MinimizeButton />
          {video && (
            <IconButton
              icon={CameraRotateIcon}
              label={t("actions.flip")}
              variant="soft"
              weight="fill"
              onPress={flipCamera}
            />
          )}
        </>
      }
      banner={<OtherCallBanner />}
    >
      <MuteButton size="xlarge" />
      <CallButton
        icon={PhoneDisconnectIcon}
        label={t("actions.end")}
        variant="filled"
        hue="danger"
        size="xlarge"
        onPress={onCancel}
      />
      <SpeakerButton size="xlarge" />
    </CallPortraitLayout>
  );
}
