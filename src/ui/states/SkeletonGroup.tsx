import { useTranslation } from "react-i18next";
import { View, type ViewProps } from "react-native";

/** Presents the skeletons inside it to a screen reader as one loading indicator. */
export function SkeletonGroup(
  viewProps: Pick<ViewProps, "style" | "children">,
) {
  const { t } = useTranslation("common");
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t("loading")}
      {...viewProps}
    />
  );
}
