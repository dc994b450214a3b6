import { createEmitter } from "../../sync/createEmitter";
import type { ServerMessage } from "./types";

/** New and changed messages, once they are committed. */
export const { subscribe: subscribeToMessages, publish: publishMessages } =
  createEmitter<ServerMessage[]>();
