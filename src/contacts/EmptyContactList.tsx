import { AddressBookIcon } from "phosphor-react-native/src/icons/AddressBook";
import { useTranslation } from "react-i18next";

import { useServices } from "../services/useServices";
import { EmptyState } from "../ui/states/EmptyState";
import { ErrorState } from "../ui/states/ErrorState";
import { PermissionDeniedState } from "../ui/states/PermissionDeniedState";
import { ContactListSkeleton } from "./ContactListSkeleton";
import { loadContacts, requestContacts, useContactStore } from "./contactStore";

interface EmptyContactListProps {
  onEnterNumber: () => void;
}

/** Explains why there is no contact to list. */
export function EmptyContactList({ onEnterNumber }: EmptyContactListProps) {
  const { t } = useTranslation("contacts");
  const services = useServices();
  const status = useContactStore((state) => state.status);

  switch (status) {
    case "loading":
      return <ContactListSkeleton />;
    case "undetermined":
      return (
        <EmptyState
          hasAvatars
          icon={AddressBookIcon}
          title={t("permission.title")}
          message={t("permission.message")}
          action={{
            label: t("permission.allow"),
            onPress: () => void requestContacts(services),
          }}
        />
      );
    case "denied":
      return (
        <PermissionDeniedState
          icon={AddressBookIcon}
          title={t("permission.deniedTitle")}
          message={t("permission.deniedMessage")}
          onOpenSettings={() => void services.permissions.openSettings()}
        />
      );
    case "error":
      return (
        <ErrorState
          message={t("loadError")}
          onRetry={() => void loadContacts(services)}
        />
      );
    case "loaded":
      return (
        <EmptyState
          icon={AddressBookIcon}
          title={t("emptyTitle")}
          message={t("emptyMessage")}
          action={{ label: t("enterNumber"), onPress: onEnterNumber }}
        />
      );
  }
}
