import { useBottomSheetScrollableCreator } from "@gorhom/bottom-sheet";
import { useTranslation } from "react-i18next";

import { Sheet } from "../ui/overlays/Sheet";
import { ContactList } from "./ContactList";
import type { MatchedContact } from "./useContacts";

interface ContactPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSelect: (contact: MatchedContact) => void;
}

export function ContactPickerSheet({
  isOpen,
  onClose,
  onSelect,
}: ContactPickerSheetProps) {
  const { t } = useTranslation("contacts");
  const SheetScrollView = useBottomSheetScrollableCreator();

  function selectContact(contact: MatchedContact) {
    onClose();
    onSelect(contact);
  }

  return (
    <Sheet isFullHeight isOpen={isOpen} onClose={onClose} title={t("choose")}>
      <ContactList
        onSelect={selectContact}
        onEnterNumber={onClose}
        renderScrollComponent={SheetScrollView}
      />
    </Sheet>
  );
}
