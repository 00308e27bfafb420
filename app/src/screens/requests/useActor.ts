import type { Actor } from '@santun/domain/requests';
import { useMember } from '../../redux/hooks.ts';

export function useActor(): Actor {
  const { user, centre } = useMember();
  return { userId: user.id, role: centre.role };
}
