import { can, type Actor, type Permission } from '@santun/domain/access';
import type { Me, Membership } from '@santun/domain/accounts';
import { DEFAULT_TIMEZONE } from '@santun/domain/time';
import { createContext, use } from 'react';
import { useSelector } from 'react-redux';
import type { StoreState } from './store.ts';

export const useStoreValue = useSelector.withTypes<StoreState>();

export interface Member {
  user: Me;
  centre: Membership;
}

// A context, so that screens and the member they show go in the same render.
export const MemberContext = createContext<Member | undefined>(undefined);

/** Who is signed in and where, on any screen inside a centre. */
export function useMember(): Member {
  const member = use(MemberContext);
  if (!member)
    throw new Error('This screen needs a signed-in member of a centre.');
  return member;
}

export function useActor(): Actor {
  const { user, centre } = useMember();
  return { userId: user.id, role: centre.role };
}

export function useCan(permission: Permission): boolean {
  return can(useMember().centre.role, permission);
}

export function useTimezone(): string {
  return use(MemberContext)?.centre.timezone ?? DEFAULT_TIMEZONE;
}

export function useIsOnline(): boolean {
  return useStoreValue(({ status }) => status.isOnline);
}
