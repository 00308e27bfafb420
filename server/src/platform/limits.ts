const KIB = 1024;

/** What any one client may ask of a replica. docs/limits.md gives the reasons. */
export const LIMITS = {
  bodyBytes: 256 * KIB,
  headerBytes: 16 * KIB,
  nesting: 20,

  headerSeconds: 30,
  requestSeconds: 300,
  silenceSeconds: 120,

  frameBytes: 16 * KIB,
  unreadSocketBytes: 1024 * KIB,
  socketsPerPerson: 50,

  requestsAMinutePerSignIn: 30_000,
  requestsAMinutePerAddress: 12_000,
  framesAMinutePerSignIn: 1200,
} as const;

/** JSON parses at any depth, but what then walks or stores it would run out of stack. */
export function nestsTooDeeply(
  value: unknown,
  levelsLeft: number = LIMITS.nesting,
): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return (
    levelsLeft === 0 ||
    Object.values(value).some(inner => nestsTooDeeply(inner, levelsLeft - 1))
  );
}
