import type { MemberScope } from './database/scope.ts';

type Listener<Event> = (scope: MemberScope, event: Event) => Promise<unknown>;

/** Lets the modules that depend on this one follow a change, inside its transaction. */
export class Hook<Event> {
  private readonly listeners: Listener<Event>[] = [];

  readonly listen = (listener: Listener<Event>): void =>
    void this.listeners.push(listener);

  async run(scope: MemberScope, event: Event): Promise<void> {
    for (const listener of this.listeners) await listener(scope, event);
  }
}
