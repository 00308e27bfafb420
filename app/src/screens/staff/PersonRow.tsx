import type { Invitation, StaffMember } from '@santun/domain/staff';
import { dotted } from '@santun/domain/text';
import type { Instant } from '@santun/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListRow, StatusPill } from '../../components/index.ts';
import { useNow } from '../../offline/useNow.ts';
import type { Tone } from '../../theme/index.ts';

type Person = StaffMember | Invitation;

const TONES = {
  invited: 'info',
  invitationExpired: 'warning',
  awaited: 'info',
  passwordLapsed: 'warning',
  former: 'neutral',
} satisfies Record<string, Tone>;

function standingOf(person: Person, now: Instant): keyof typeof TONES | null {
  if ('expires_at' in person)
    return person.expires_at > now ? 'invited' : 'invitationExpired';
  if (!person.active) return 'former';
  if (!person.temporary_until) return null;
  return person.temporary_until > now ? 'awaited' : 'passwordLapsed';
}

export function PersonRow({ person }: { person: Person }): ReactElement {
  const { t } = useTranslation();
  const standing = standingOf(person, useNow());
  return (
    <ListRow
      leading={<Avatar name={person.full_name} />}
      title={person.full_name}
      detail={dotted(t(`common.roles.${person.role}`), person.staff_no)}
    >
      {standing && (
        <StatusPill
          tone={TONES[standing]}
          label={t(`staff.standings.${standing}`)}
        />
      )}
    </ListRow>
  );
}
