/** JSON that the database wrote. As a whole reply it is sent as it stands, and never parsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  /** Adds fields to an object. Neither may be empty. */
  with<More extends object>(more: More): JsonText<More & Value> {
    return new JsonText(
      `${JSON.stringify(more).slice(0, -1)},${this.text.slice(1)}`,
    );
  }

  toJSON(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function serialiseReply(reply: unknown): string {
  return reply instanceof JsonText ? reply.text : JSON.stringify(reply);
}
