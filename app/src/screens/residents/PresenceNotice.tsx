import type { Resident } from '@santun/domain/residents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useConfirmReviewMutation } from '../../api/residents.ts';
import { Button, ConfirmSheet, Notice } from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan } from '../../redux/hooks.ts';
import { space } from '../../theme/index.ts';
import { ReturnSheet } from './AwaySheets.tsx';
import type { ResidentSheetProps } from './useResidentEdit.ts';
import { useResidentSheet } from './useResidentSheet.tsx';

function ReviewSheet({ resident, onClose }: ResidentSheetProps): ReactElement {
  const { t } = useTranslation();
  const [confirm] = useConfirmReviewMutation();
  return (
    <ConfirmSheet
      title={t('residents.review.question')}
      text={t('residents.review.statement', { name: resident.name })}
      confirmLabel={t('residents.review.done')}
      onConfirm={() => confirm(resident.id).unwrap()}
      onClose={onClose}
    />
  );
}

/** Says that someone is away, inactive or due a medication review, and offers the next step. */
export function PresenceNotice({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const canMarkBack = useCan('residents.writeClinical');
  const canReview = useCan('orders.write');
  const [sheet, open] = useResidentSheet(resident);
  const { away_reason, away_since, left_reason, left_at, review_due_since } =
    resident;
  return (
    <>
      {away_reason && away_since && (
        <Notice
          tone="warning"
          title={`${t(`residents.away.states.${away_reason}`)} · ${format.moment(away_since)}`}
          text={t('residents.away.dosesHeld')}
        >
          {canMarkBack && (
            <Button
              compact
              label={t('residents.away.markBack')}
              onPress={() => open(ReturnSheet)}
              style={styles.action}
            />
          )}
        </Notice>
      )}
      {left_at && (
        <Notice
          tone="neutral"
          title={`${t(`residents.reasons.${left_reason ?? 'unstated'}`)} · ${format.moment(left_at)}`}
          text={t('residents.leaving.hint')}
        />
      )}
      {review_due_since && (
        <Notice
          tone="warning"
          title={t('residents.review.due')}
          text={t('residents.review.hint', {
            when: format.moment(review_due_since),
          })}
        >
          {canReview && (
            <Button
              compact
              label={t('residents.review.confirm')}
              onPress={() => open(ReviewSheet)}
              style={styles.action}
            />
          )}
        </Notice>
      )}
      {sheet}
    </>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start', marginTop: space.xs },
});
