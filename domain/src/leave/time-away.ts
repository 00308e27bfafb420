import { message, type Message } from '../text/index.ts';
import { typedDay, type Day } from '../time/index.ts';

export interface TimeAway {
  id: string;
  user_id: string;
  full_name: string;
  status: 'pending' | 'approved';
  from: Day;
  to: Day;
  /** Applied for at another centre. */
  elsewhere: boolean;
}

export function overlapMessage({ from, to, elsewhere }: TimeAway): Message {
  return message(elsewhere ? 'leave.overlapsElsewhere' : 'leave.overlaps', {
    from: typedDay(from),
    to: typedDay(to),
  });
}
