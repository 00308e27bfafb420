import type * as Phones from '@santun/domain/phones';

/** The numbering plans are slow to load, so they wait for the first enquiry. */
export const loadPhones = (): Promise<typeof Phones> =>
  import('@santun/domain/phones');

export async function diallable(typed: string): Promise<string | null> {
  return (await loadPhones()).diallableNumber(typed);
}
