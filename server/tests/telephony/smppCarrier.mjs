/**
 * An SMPP server in the role of the carrier: `node smppCarrier.mjs PORT`. It prints each
 * segment as a line of JSON. A segment that contains REJECT is refused at submission, and
 * one that contains UNDELIVERABLE fails in its delivery receipt.
 */
import { randomUUID } from "node:crypto";
import process from "node:process";

import smpp from "smpp";

const RECEIPT_DATES = "submit date:2601010000 done date:2601010000";

function receiveSegment(session, pdu) {
  const { message: text, udh } = pdu.short_message;
  const segment = {
    sender: pdu.source_addr,
    recipient: pdu.destination_addr,
    header: udh ? [...udh[0]] : null,
    text,
  };
  process.stdout.write(`${JSON.stringify(segment)}\n`);

  if (text.includes("REJECT")) {
    session.send(pdu.response({ command_status: smpp.ESME_RINVDSTADR }));
    return;
  }
  const messageId = randomUUID();
  const status = text.includes("UNDELIVERABLE") ? "UNDELIV" : "DELIVRD";
  session.send(pdu.response({ message_id: messageId }));
  session.deliver_sm({
    source_addr: pdu.destination_addr,
    destination_addr: pdu.source_addr,
    esm_class: smpp.ESM_CLASS.MC_DELIVERY_RECEIPT,
    short_message: `id:${messageId} sub:001 dlvrd:001 ${RECEIPT_DATES} stat:${status} err:000 text:`,
  });
}

smpp
  .createServer((session) => {
    for (const command of ["bind_transceiver", "enquire_link", "unbind"]) {
      session.on(command, (pdu) => session.send(pdu.response()));
    }
    session.on("submit_sm", (pdu) => receiveSegment(session, pdu));
    session.on("error", () => session.destroy());
  })
  .listen(Number(process.argv[2]), "127.0.0.1");
