/** The whole minutes or segments that `creditCents` pays for. `unitCents` must be positive. */
export function countAffordableUnits(
  creditCents: number,
  unitCents: number,
): number {
  return Math.max(0, Math.floor(creditCents / unitCents));
}
