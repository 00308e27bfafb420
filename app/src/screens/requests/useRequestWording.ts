import {
  ADMIN_CLAIM_LIMIT,
  mayDecide,
  permissionToDecide,
  type StaffRequest,
} from '@santun/domain/requests';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat.ts';
import { useActor } from '../../redux/hooks.ts';
import { leaveTypeName, useDayRange } from '../leave/wording.ts';

interface Labelled {
  label: string;
  value: string;
}

interface Content {
  subject: string;
  facts: [Labelled, Labelled];
  remark: Labelled;
  /** The name of the attached file, if there is one. */
  attachment?: string;
}

interface RequestWording extends Content {
  /** Why a pending request may wait longer than most. */
  hold?: { label: string; text: string };
}

export function useRequestWording(request: StaffRequest): RequestWording {
  const { t } = useTranslation();
  const format = useFormat();
  const dayRange = useDayRange();
  const actor = useActor();

  function contentOf({ kind, payload, product }: StaffRequest): Content {
    switch (kind) {
      case 'leave':
        return {
          subject: leaveTypeName(payload.type),
          facts: [
            { label: t('leave.dates'), value: dayRange(payload) },
            {
              label: t('leave.counted'),
              value: t('leave.days', { count: payload.days }),
            },
          ],
          remark: { label: t('leave.reason'), value: payload.reason },
          attachment: payload.certificate_path && t('leave.certificate'),
        };
      case 'claim':
        return {
          subject: t('requests.claimFor', {
            category: t(`requests.categories.${payload.category}`),
          }),
          facts: [
            { label: t('requests.spentOn'), value: format.day(payload.date) },
            {
              label: t('requests.amount'),
              value: format.money(payload.amount_myr),
            },
          ],
          remark: { label: t('requests.purpose'), value: payload.note },
          attachment: payload.receipt_path && t('requests.receipt'),
        };
      case 'stock':
        return {
          subject: t('requests.titles.stock'),
          facts: [
            { label: t('requests.product'), value: product?.name ?? '' },
            {
              label: t('requests.quantity'),
              value: `${payload.qty} ${product?.unit ?? ''}`,
            },
          ],
          remark: { label: t('requests.neededFor'), value: payload.note },
        };
    }
  }

  function holdOn(): RequestWording['hold'] {
    const isBeyondActor =
      request.status === 'pending' &&
      permissionToDecide(request) === 'requests.decideLarge' &&
      !mayDecide(request, actor);
    if (!request.lacks_approver && !isBeyondActor) return undefined;
    const reason = request.lacks_approver ? 'nobody' : 'management';
    return {
      label: t(`requests.holds.${reason}`),
      text: t(`requests.holds.${reason}Hint`, {
        limit: format.money(ADMIN_CLAIM_LIMIT),
      }),
    };
  }

  return { ...contentOf(request), hold: holdOn() };
}
