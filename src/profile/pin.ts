const PIN_GROUP_LENGTH = 4;

/** Splits a PIN into two groups: "K7MQ 4XTD". */
export function formatPin(pin: string): string {
  return `${pin.slice(0, PIN_GROUP_LENGTH)} ${pin.slice(PIN_GROUP_LENGTH)}`.trim();
}

/** The link in a user's QR code, which opens Find by PIN. */
export function createPinLink(pin: string): string {
  return `linnet://find-by-pin?pin=${pin}`;
}
