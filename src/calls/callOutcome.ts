import { type Call, isStartedByViewer } from "./call";

export type CallOutcome =
  | "completed"
  | "missed"
  | "canceled"
  | "declined"
  | "busy"
  | "unanswered"
  | "failed";

/** Returns how an ended call went for the user. */
export function getCallOutcome(call: Call): CallOutcome {
  const { state } = call.ownParticipant;
  switch (state) {
    case "busy":
    case "unanswered":
      return isStartedByViewer(call) ? state : "missed";
    case "canceled":
    case "declined":
    case "failed":
      return state;
    default:
      return "completed";
  }
}

/** Whether an ended call did not connect or did not last, against the user's intent. */
export function isUnsuccessful(call: Call): boolean {
  const outcome = getCallOutcome(call);
  return outcome !== "completed" && outcome !== "canceled";
}
