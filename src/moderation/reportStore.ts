import { create } from "zustand";

import type { Schemas } from "../api/types";

export interface ReportTarget {
  type: Schemas["ReportTargetType"];
  id: string;
  /** The user whom the sheet offers to block. */
  authorId: string;
}

interface ReportState {
  isOpen: boolean;
  /** Kept after closing, so that the content stays during the exit animation. */
  target: ReportTarget | null;
}

export const useReportStore = create<ReportState>(() => ({
  isOpen: false,
  target: null,
}));

export function openReportSheet(target: ReportTarget): void {
  useReportStore.setState({ isOpen: true, target });
}

export function closeReportSheet(): void {
  useReportStore.setState({ isOpen: false });
}
