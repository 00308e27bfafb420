/** JSON that the database wrote. As a whole reply it is sent as it stands, and never parsed. */
export class JsonText<Value> {
  constructor(readonly text: string) {}

  toJSON(): Value {
    return JSON.parse(this.text) as Value;
  }
}

export function serialiseReply(reply: unknown): string {
  return reply instanceof JsonText ? reply.text : JSON.stringify(reply);
}
