import { createContext } from "react";

export interface BubbleContextValue {
  hasSenderName: boolean;
  isLastInGroup: boolean;
  openMenu?: () => void;
  /** Absent when the message cannot be replied to. */
  startReply?: () => void;
}

/** What a row provides to the content of any message kind. */
export const BubbleContext = createContext<BubbleContextValue>({
  hasSenderName: false,
  isLastInGroup: true,
});
