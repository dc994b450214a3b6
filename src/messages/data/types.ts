import type { ApiErrorCode } from "../../api/ApiError";
import type { Schemas } from "../../api/types";
import type { OutboxAttachment } from "./attachments";

export type ServerMessage = Schemas["MessageResponse"];

export type MessageContent = Omit<
  Schemas["SendMessageRequest"],
  "id" | "conversationId"
>;

export type MessageStatus =
  "sending" | "sent" | "delivered" | "read" | "failed";

/** A message as screens show it, whether or not the server has it yet. */
export interface Message extends Omit<ServerMessage, "sequence" | "revision"> {
  /** Null while the message is in the outbox. */
  sequence: number | null;
  isOutgoing: boolean;
  /** Always `sent` for an incoming message. */
  status: MessageStatus;
  /** The server's reason for a `failed` status. Null when the message expired unsent. */
  errorCode: ApiErrorCode | null;
  /** The local file of an unsent message. */
  attachment?: OutboxAttachment;
}
