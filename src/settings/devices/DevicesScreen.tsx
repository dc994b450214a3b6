import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ConnectionBanner } from "../../connection/ConnectionBanner";
import { QueryPlaceholder } from "../../connection/QueryPlaceholder";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { SettingsGroup } from "../../ui/settings/SettingsGroup";
import { ListSkeleton } from "../../ui/states/ListSkeleton";
import { spacing } from "../../ui/theme/tokens";
import { DeviceSessionRow } from "./DeviceSessionRow";
import { type DeviceSession, useDeviceSessions } from "./useDeviceSessions";

export function DevicesScreen() {
  const { t } = useTranslation("settings");
  const { isLoadingError } = useDeviceSessions();
  const header = (
    <>
      <ScreenHeader title={t("devices.title")} />
      <ConnectionBanner />
    </>
  );

  return (
    <Screen
      isScrollable
      isPadded={!isLoadingError}
      header={header}
      style={styles.content}
    >
      <DeviceSessionGroups />
    </Screen>
  );
}

function renderSession(session: DeviceSession) {
  return <DeviceSessionRow key={session.id} session={session} />;
}

function DeviceSessionGroups() {
  const { t } = useTranslation("settings");
  const { data: sessions, error, refetch } = useDeviceSessions();

  if (!sessions) {
    return (
      <QueryPlaceholder
        error={error}
        onRetry={refetch}
        skeleton={
          <SettingsGroup title={t("devices.current")}>
            <ListSkeleton rowCount={1} avatarSize={44} />
          </SettingsGroup>
        }
      />
    );
  }
  const otherSessions = sessions.filter((session) => !session.isCurrent);
  return (
    <>
      <SettingsGroup
        title={t("devices.current")}
        footnote={
          otherSessions.length === 0 ? t("devices.noOthers") : undefined
        }
      >
        {sessions.filter((session) => session.isCurrent).map(renderSession)}
      </SettingsGroup>
      {otherSessions.length > 0 && (
        <SettingsGroup
          title={t("devices.others")}
          footnote={t("devices.footnote")}
        >
          {otherSessions.map(renderSession)}
        </SettingsGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.sm },
});
