import {
  warningsFor,
  WEEKLY_HOURS_LIMIT,
  type RosterWeek,
  type Shift,
} from '@santun/domain/roster';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCopyWeekMutation,
  useSettleDraftsMutation,
} from '../../api/roster.ts';
import {
  Button,
  ConfirmSheet,
  Row,
  toast,
  Typography,
  useAction,
  type ButtonProps,
} from '../../components/index.ts';
import { paragraph } from '../../i18n/phrases.ts';
import { space, useIsWide } from '../../theme/index.ts';

/** While a week loads, only its Monday is known. */
type Props = Partial<RosterWeek> & Pick<RosterWeek, 'monday'>;

const countDrafts = (shifts: Shift[] = []): number =>
  shifts.filter(({ published }) => !published).length;

interface DraftsButtonProps extends Pick<ButtonProps, 'variant' | 'grow'> {
  verb: 'publish' | 'discard';
  week: Props;
  /** Said before asking. */
  caution?: string;
}

function DraftsButton({
  verb,
  week: { monday, shifts },
  caution = '',
  ...button
}: DraftsButtonProps): ReactElement {
  const { t } = useTranslation();
  const [settleDrafts] = useSettleDraftsMutation();
  const [isAsking, setIsAsking] = useState(false);
  const count = countDrafts(shifts);
  async function settle(): Promise<void> {
    const outcome = await settleDrafts({ verb, week: monday }).unwrap();
    toast(t(`roster.${verb}.done`, { count: outcome.shifts }));
  }
  return (
    <>
      <Button
        {...button}
        compact
        label={t(`roster.${verb}.action`)}
        disabled={count === 0}
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          destructive={verb === 'discard'}
          title={t(`roster.${verb}.question`, { count })}
          text={paragraph([caution, t(`roster.${verb}.hint`)])}
          confirmLabel={t(`roster.${verb}.action`)}
          onConfirm={settle}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}

export function WeekActions(props: Props): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [copyWeek] = useCopyWeekMutation();
  const { run, isBusy } = useAction(async () => {
    const { copied, skipped } = await copyWeek(props.monday).unwrap();
    const done = t('roster.copied', { count: copied });
    if (skipped > 0)
      toast(`${done} ${t('roster.skipped', { count: skipped })}`, 'info');
    else if (copied > 0) toast(done);
    else toast(t('roster.nothingToCopy'), 'info');
  });
  const count = props.workloads?.filter(
    workload => warningsFor(workload).length > 0,
  ).length;
  const caution = count
    ? t('roster.overworked', { count, hours: WEEKLY_HOURS_LIMIT })
    : '';
  return (
    <Row gap={space.sm} align="stretch">
      <Button
        compact
        grow={!isWide}
        variant="secondary"
        label={t('roster.copy')}
        busy={isBusy}
        onPress={() => run()}
      />
      <DraftsButton
        week={props}
        caution={caution}
        verb="publish"
        grow={!isWide}
      />
    </Row>
  );
}

export function DraftsNote(props: Props): ReactElement | null {
  const { t } = useTranslation();
  const count = countDrafts(props.shifts);
  if (count === 0) return null;
  return (
    <Row spread>
      <Typography variant="caption" ink="muted">
        {t('roster.drafts', { count })}
      </Typography>
      <DraftsButton week={props} verb="discard" variant="plain" />
    </Row>
  );
}
