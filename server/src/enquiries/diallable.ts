/** The numbering plans are slow to load, so they wait for the first enquiry. */
export async function diallable(typed: string): Promise<string | null> {
  const { diallableNumber } = await import('@santun/domain/phones');
  return diallableNumber(typed);
}
