const FIRST_DELAY_MS = 1000;
const LONGEST_DELAY_MS = 20_000;

/** Retries without limit. The jitter keeps a ward's phones from all returning at once. */
export class Backoff {
  private failures = 0;
  private timer?: ReturnType<typeof setTimeout>;

  schedule(retry: () => void): void {
    clearTimeout(this.timer);
    const delay = Math.min(
      FIRST_DELAY_MS * 2 ** this.failures++,
      LONGEST_DELAY_MS,
    );
    this.timer = setTimeout(retry, delay * (0.5 + Math.random() / 2));
  }

  reset(): void {
    clearTimeout(this.timer);
    this.failures = 0;
  }
}
