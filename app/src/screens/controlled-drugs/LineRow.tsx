import {
  describeQuery,
  describeWitnessing,
  isIncoming,
  isQueried,
  lastFinding,
  openQueries,
  strikeOf,
  verdictOn,
  type DrugLine,
} from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Column,
  ListRow,
  Notice,
  Row,
  StatusPill,
  SyncMark,
  Typography,
} from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { formatNumber } from '../../i18n/numbers.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useQueuedWrites } from '../../offline/queue.ts';
import { useTheme, type Tone } from '../../theme/index.ts';
import { struckStyle } from '../amendments/RecordMarks.tsx';
import type { PlacedLine } from './useRegisters.ts';
import { entryTitle } from './wording.ts';

function toneOfWitnessing(line: DrugLine): Tone {
  const verdict = verdictOn(line);
  if (!verdict) return 'warning';
  return verdict.kind === 'witness' ? 'success' : 'danger';
}

export function LineMarks({ line }: { line: DrugLine }): ReactElement {
  const { t } = useTranslation();
  const unsent = useQueuedWrites().find(
    ({ id, state }) =>
      state === 'waiting' &&
      [line, ...line.marks].some(posting => posting.id === id),
  );
  const strike = strikeOf(line);
  const witnessing = describeWitnessing(line);
  return (
    <Row wrap gap={6}>
      {strike && (
        <StatusPill
          glyph={Ban}
          label={t(`controlledDrugs.marks.${strike.kind}`)}
        />
      )}
      {witnessing && (
        <StatusPill tone={toneOfWitnessing(line)} label={say(witnessing)} />
      )}
      {line.is_assumed && <StatusPill label={t('controlledDrugs.assumed')} />}
      {lastFinding(line) && !isQueried(line) && (
        <StatusPill tone="info" label={t('controlledDrugs.explain.done')} />
      )}
      <SyncMark write={unsent} />
    </Row>
  );
}

/** The late entry that made a queried line add up after all, in words. */
export function useReconciliation({
  register,
  line,
}: PlacedLine): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const finding = lastFinding(line);
  if (finding?.kind !== 'reconciliation') return undefined;
  const cause = register.lines.find(({ id }) => id === finding.cause_id);
  if (!cause) return t('controlledDrugs.explain.nowAgrees');
  return t(
    strikeOf(cause)
      ? 'controlledDrugs.explain.struckLater'
      : 'controlledDrugs.explain.arrivedLater',
    {
      entry: dotted(
        entryTitle(register, cause),
        cause.by_name,
        format.time(cause.at),
      ),
    },
  );
}

/** What is in question about a line, until someone explains it. */
export function QueryNotices(placed: PlacedLine): ReactElement {
  const { t } = useTranslation();
  const reconciliation = useReconciliation(placed);
  return (
    <>
      {openQueries(placed.line).map(query => (
        <Notice
          key={query.id}
          tone="danger"
          title={t('controlledDrugs.marks.discrepancy')}
          text={dotted(say(describeQuery(placed.line, query)), query.note)}
        />
      ))}
      {reconciliation ? (
        <Notice
          tone="success"
          title={t('controlledDrugs.marks.reconciliation')}
          text={reconciliation}
        />
      ) : null}
    </>
  );
}

function signOf(line: DrugLine): string {
  if (line.kind === 'count') return '';
  return isIncoming(line) ? '+' : '−';
}

/** A line of the register, for the inside of a card. */
export function LineRow({ register, line }: PlacedLine): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { hasLargeText } = useTheme();
  const isStruck = Boolean(strikeOf(line));
  return (
    <>
      <ListRow
        title={t(`controlledDrugs.kinds.${line.kind}`)}
        detail={dotted(format.moment(line.at), line.by_name)}
        trailing={
          <Column align={hasLargeText ? undefined : 'flex-end'} gap={2}>
            <Typography
              variant="heading"
              ink={isStruck ? 'muted' : 'ink'}
              style={isStruck && struckStyle}
            >
              {signOf(line) + formatNumber(line.quantity)}
            </Typography>
            {!isStruck && (
              <Typography
                variant="small"
                ink={line.balance < 0 ? 'danger' : 'muted'}
              >
                {t('controlledDrugs.balanceOf', {
                  balance: formatNumber(line.balance),
                })}
              </Typography>
            )}
          </Column>
        }
      />
      {line.note ? (
        <Typography style={isStruck && struckStyle}>{line.note}</Typography>
      ) : null}
      <LineMarks line={line} />
      <QueryNotices register={register} line={line} />
    </>
  );
}
