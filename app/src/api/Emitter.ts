export class Emitter<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** Returns a function that stops listening. */
  readonly listen = (listener: (value: Value) => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  emit(value: Value): void {
    for (const listener of [...this.listeners]) listener(value);
  }
}
