import { Injectable } from '@nestjs/common';
import {
  INVITATION_ALPHABET,
  INVITATION_CODE_LENGTH,
  INVITATION_DAYS,
  permissionOver,
  type Invitation,
  type NewStaff,
} from '@santun/domain/staff';
import { message, translate } from '@santun/domain/text';
import { addHours, minutesBetween } from '@santun/domain/time';
import { eq } from 'drizzle-orm';
import { nameOf } from '../accounts/names.ts';
import { fingerprint, randomCode } from '../accounts/secrets.ts';
import { audit, claimWrite } from '../audit/audit.ts';
import { centres } from '../centres/centres.tables.ts';
import { found } from '../platform/database/queries.ts';
import type { MemberScope } from '../platform/database/scope.ts';
import { conflict, demand, tooOften } from '../platform/http/problem.ts';
import { announce } from '../platform/live-events.ts';
import { Outbox } from '../platform/outbox/outbox.ts';
import { Settings } from '../platform/settings.ts';
import { checkIsNewcomer, lockRollAsMember } from './staff-roll.ts';
import { invitations, type InvitationRow } from './staff.tables.ts';

const RESEND_GAP_MINUTES = 1;

type Sending = Pick<
  InvitationRow,
  'code_hash' | 'sent_by' | 'sent_at' | 'expires_at'
>;

function freshCode({ userId, now }: MemberScope): [code: string, Sending] {
  const code = randomCode(INVITATION_ALPHABET, INVITATION_CODE_LENGTH);
  return [
    code.replace(/.{4}(?!$)/g, '$&-'),
    {
      code_hash: fingerprint(code),
      sent_by: userId,
      sent_at: now,
      expires_at: addHours(now, INVITATION_DAYS * 24),
    },
  ];
}

/** The office's side of invitations. It never looks at whether an address has an account. */
@Injectable()
export class InvitationsService {
  constructor(
    private readonly outbox: Outbox,
    private readonly settings: Settings,
  ) {}

  list({ db }: MemberScope): Promise<Invitation[]> {
    const { id, full_name, email, role, staff_no, sent_at, expires_at } =
      invitations;
    return db
      .select({ id, full_name, email, role, staff_no, sent_at, expires_at })
      .from(invitations)
      .orderBy(full_name, id);
  }

  async invite(
    scope: MemberScope,
    id: string,
    person: NewStaff,
  ): Promise<void> {
    const event = {
      action: 'invitation.send',
      subjectId: id,
      detail: person,
    } as const;
    if (!(await claimWrite(scope, id, event))) return;
    await checkIsNewcomer(scope, person);
    const [code, sending] = freshCode(scope);
    const invitation = found(
      await scope.db
        .insert(invitations)
        .values({ ...person, ...sending, id, centre_id: scope.centreId })
        .returning(),
    );
    await this.mail(scope, invitation, code);
    announce(scope, 'staff');
  }

  async resend(scope: MemberScope, id: string): Promise<void> {
    const invitation = await this.startChange(scope, id, 'resend');
    if (!this.outbox.sendsMail)
      throw conflict('no_mail', message('staff.noMail'));
    // Either way, since the clock may have been put back.
    const gap = Math.abs(minutesBetween(invitation.sent_at, scope.now));
    if (gap < RESEND_GAP_MINUTES) throw tooOften(message('staff.justSent'));
    const [code, sending] = freshCode(scope);
    await scope.db
      .update(invitations)
      .set(sending)
      .where(eq(invitations.id, id));
    await this.mail(scope, invitation, code);
  }

  async withdraw(scope: MemberScope, id: string): Promise<void> {
    await this.startChange(scope, id, 'withdraw');
    await scope.db.delete(invitations).where(eq(invitations.id, id));
  }

  private async startChange(
    scope: MemberScope,
    id: string,
    verb: 'resend' | 'withdraw',
  ): Promise<InvitationRow> {
    await lockRollAsMember(scope);
    const invitation = found(
      await scope.db.select().from(invitations).where(eq(invitations.id, id)),
    );
    demand(scope, permissionOver(invitation.role));
    await audit(scope, {
      action: `invitation.${verb}`,
      subjectId: id,
      detail: { email: invitation.email },
    });
    // Either change ends the old code, so its mail must not outlast an outage.
    await this.outbox.cancelMail(scope, invitation.id);
    announce(scope, 'staff');
    return invitation;
  }

  private async mail(
    scope: MemberScope,
    { id, email, language }: InvitationRow,
    code: string,
  ): Promise<void> {
    const address = this.settings.publicUrl ?? '';
    const names = found(
      await scope.db
        .select({ centre: centres.name, inviter: nameOf<string>(scope.userId) })
        .from(centres),
    );
    const values = { ...names, code, address, days: INVITATION_DAYS };
    const word = (part: 'subject' | 'withLink' | 'codeOnly'): string =>
      translate(message(`staff.invitationMail.${part}`, values), language);
    await this.outbox.mail(scope, [
      {
        to: email,
        subject: word('subject'),
        text: word(address ? 'withLink' : 'codeOnly'),
        about: id,
      },
    ]);
  }
}
