import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { Sheet } from "../ui/overlays/Sheet";
import { ReportForm } from "./ReportForm";
import { closeReportSheet, useReportStore } from "./reportStore";

export function ReportSheet() {
  const { t } = useTranslation("moderation");
  const { isOpen, target } = useReportStore();

  // The sheet unmounts on sign-out, and must not reopen for the next user.
  useEffect(() => closeReportSheet, []);

  return (
    target && (
      <Sheet
        isOpen={isOpen}
        onClose={closeReportSheet}
        title={t(`titles.${target.type}`)}
        description={t(
          target.type === "user" ? "userDisclosure" : "contentDisclosure",
        )}
      >
        <ReportForm key={target.id} target={target} />
      </Sheet>
    )
  );
}
