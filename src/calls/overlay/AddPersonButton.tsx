import { UserPlusIcon } from "phosphor-react-native/src/icons/UserPlus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "../../ui/overlays/toastStore";
import { type Call, getParties, MAX_PARTICIPANT_COUNT } from "../call";
import { addParty } from "../callActions";
import { CalleePickerSheet } from "../CalleePickerSheet";
import { CallButton } from "./CallButton";

export function AddPersonButton({ call }: { call: Call }) {
  const { t } = useTranslation(["calls", "errors"]);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const parties = getParties(call);

  function openPicker() {
    if (parties.length + 1 < MAX_PARTICIPANT_COUNT) setIsPickerOpen(true);
    else showToast({ message: t("errors:call_full") });
  }

  return (
    <>
      <CallButton
        icon={UserPlusIcon}
        label={t("actions.addPerson")}
        isDisabled={call.ownParticipant.isHeld}
        onPress={openPicker}
      />
      <CalleePickerSheet
        isOpen={isPickerOpen}
        title={t("actions.addPerson")}
        excludedUserIds={parties.flatMap(({ user }) => user?.id ?? [])}
        onClose={() => setIsPickerOpen(false)}
        onSelect={(user) => addParty(call, { user, phoneLeg: null })}
        onSelectNumber={(phoneLeg) => addParty(call, { user: null, phoneLeg })}
      />
    </>
  );
}
