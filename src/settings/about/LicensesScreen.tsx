import { VirtualList } from "../../ui/VirtualList";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { DisclosureIcon } from "../../ui/DisclosureIcon";
import { Divider } from "../../ui/Divider";
import { ListRow } from "../../ui/ListRow";
import { Sheet } from "../../ui/overlays/Sheet";
import { Screen } from "../../ui/Screen";
import { ScreenHeader } from "../../ui/ScreenHeader";
import { spacing } from "../../ui/theme/tokens";
import { useBottomInset } from "../../ui/useBottomInset";
import { UserText } from "../../ui/UserText";
import packageLicenses from "./generated/licenses.json";

type PackageLicense = (typeof packageLicenses)[number];

function RowDivider() {
  return <Divider style={styles.divider} />;
}

export function LicensesScreen() {
  const { t } = useTranslation("settings");
  const bottomInset = useBottomInset();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense>();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showLicense(packageLicense: PackageLicense) {
    setSelectedPackage(packageLicense);
    setIsSheetOpen(true);
  }

  return (
    <Screen header={<ScreenHeader title={t("about.licenses")} />}>
      <VirtualList
        data={packageLicenses}
        keyExtractor={({ name }) => name}
        renderItem={({ item }) => (
          <ListRow
            title={item.name}
            titleLineCount={2}
            subtitle={item.license || undefined}
            trailing={<DisclosureIcon />}
            onPress={() => showLicense(item)}
          />
        )}
        ItemSeparatorComponent={RowDivider}
        contentContainerStyle={{ paddingBottom: bottomInset }}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={selectedPackage?.name}
        description={selectedPackage?.license}
      >
        <UserText
          text={selectedPackage?.text ?? ""}
          variant="secondary"
          align="content"
        />
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({ divider: { marginStart: spacing.gutter } });
