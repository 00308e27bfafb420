/** A proof runs small in `npm test`, and at its full count in `npm run prove`. */
export const sized = (small: number, full: number): number =>
  process.env.FULL_PROOFS ? full : small;

export const PROOF_TIMEOUT = { timeout: sized(10, 60) * 60_000 };

export function report(proof: string, figures: object): void {
  if (process.env.FULL_PROOFS) console.log(proof, JSON.stringify(figures));
}
