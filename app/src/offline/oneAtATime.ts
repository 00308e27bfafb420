/** Calls that come while the work is running share one more run of it. */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let isWaiting = false;
  return () => {
    if (isWaiting) return last;
    isWaiting = true;
    return (last = last.then(() => {
      isWaiting = false;
      return work();
    }));
  };
}
