import { PhoneIcon } from "phosphor-react-native/src/icons/Phone";
import { VideoCameraIcon } from "phosphor-react-native/src/icons/VideoCamera";
import { WalletIcon } from "phosphor-react-native/src/icons/Wallet";
import { XIcon } from "phosphor-react-native/src/icons/X";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { openBuyCredit } from "../../credit/purchase/buyCreditStore";
import { formatCents, formatDuration } from "../../i18n/formatting";
import { joinDetails } from "../../i18n/joinDetails";
import { useAndroidBack } from "../../ui/overlays/useAndroidBack";
import { type Call, getParties } from "../call";
import { dismissEndedCall } from "../callActions";
import { getCallOutcome } from "../callOutcome";
import { PhoneFallbackCard } from "../phone/PhoneFallbackCard";
import { useRedial } from "../useRedial";
import { CallButton } from "./CallButton";
import { CallPortraitLayout } from "./CallPortraitLayout";

const DISMISS_DELAY_MS = 1_500;

function getEndReason(call: Call) {
  const cutoffCode =
    call.peers.length === 1 && call.peers[0]?.phoneLeg?.cutoffCode;
  if (!cutoffCode) return getCallOutcome(call);
  return cutoffCode === "insufficient_credit" ? "outOfCredit" : "dailyLimit";
}

/** Says why a call ended. It stays on screen after a call that was unsuccessful or cost credit. */
export function EndedCallScreen({ call }: { call: Call }) {
  const { t } = useTranslation(["calls", "common"]);
  const redial = useRedial();
  const parties = getParties(call);
  const [party] = parties;
  const reason = getEndReason(call);
  const canRedial = reason !== "completed" && reason !== "canceled";
  const isPersistent = canRedial || call.costCents > 0;
  useAndroidBack(true, dismissEndedCall);

  useEffect(() => {
    if (isPersistent) return;
    const timer = setTimeout(dismissEndedCall, DISMISS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isPersistent]);

  function redialParty() {
    dismissEndedCall();
    if (party) redial(party, call.kind);
  }

  return (
    <CallPortraitLayout
      parties={parties}
      status={t(`outcomes.${reason}`)}
      detail={joinDetails([
        call.durationSeconds !== null && formatDuration(call.durationSeconds),
        call.costCents > 0 && formatCents(call.costCents),
      ])}
      banner={
        reason === "unanswered" &&
        party?.user && <PhoneFallbackCard userId={party.user.id} />
      }
    >
      <CallButton
        icon={XIcon}
        label={t("common:close")}
        size="xlarge"
        weight="bold"
        onPress={dismissEndedCall}
      />
      {canRedial &&
        (reason === "outOfCredit" ? (
          <CallButton
            icon={WalletIcon}
            label={t("actions.buyCredit")}
            variant="filled"
            hue="paid"
            size="xlarge"
            onPress={() => {
              // The Keypad keeps the number under the sheet.
              redialParty();
              openBuyCredit();
            }}
          />
        ) : (
          <CallButton
            icon={call.kind === "app_video" ? VideoCameraIcon : PhoneIcon}
            label={t("actions.callAgain")}
            variant="filled"
            hue="success"
            size="xlarge"
            onPress={redialParty}
          />
        ))}
    </CallPortraitLayout>
  );
}
