import { useNavigation } from '@react-navigation/native';
import {
  describeQuery,
  isQueried,
  mayStrike,
  strikeOf,
} from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import { dayOf } from '@santun/domain/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Fact, Row, Sheet } from '../../components/index.ts';
import { say } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useNow } from '../../offline/useNow.ts';
import { useActor, useCan, useTimezone } from '../../redux/hooks.ts';
import {
  RecordHistory,
  type HistoryStep,
} from '../amendments/RecordHistory.tsx';
import { LineMarks, QueryNotices } from './LineRow.tsx';
import { ExplanationForm, StrikeForm } from './RemarkForms.tsx';
import type { PlacedLine } from './useRegisters.ts';
import { WitnessButtons } from './WitnessButtons.tsx';
import { amountIn, entryTitle } from './wording.ts';

function LineHistory({ register, line }: PlacedLine): ReactElement {
  const { t } = useTranslation();
  const steps = line.marks.map((mark): HistoryStep => ({
    ...mark,
    title: dotted(
      t(`controlledDrugs.marks.${mark.kind}`),
      mark.kind === 'discrepancy' && say(describeQuery(line, mark)),
    ),
    by: mark.by_name ?? t('controlledDrugs.automatic'),
    reason: mark.note,
  }));
  const first = {
    ...line,
    title: entryTitle(register, line),
    by: line.by_name,
  };
  return <RecordHistory steps={[first, ...steps]} />;
}

export function LineSheet(
  props: PlacedLine & { onClose: () => void },
): ReactElement {
  const { register, line, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const now = useNow();
  const actor = useActor();
  const timezone = useTimezone();
  const mayExplain = useCan('drugs.explain');
  const [step, setStep] = useState<'strike' | 'explain'>();
  if (step === 'strike') return <StrikeForm {...props} />;
  if (step === 'explain') return <ExplanationForm {...props} />;

  function openMar(): void {
    onClose();
    navigation.navigate('MarDay', {
      id: register.resident_id,
      date: dayOf(line.at, timezone),
    });
  }
  return (
    <Sheet
      title={entryTitle(register, line)}
      subtitle={dotted(register.drug, register.resident_name)}
      onClose={onClose}
    >
      <Row align="flex-start">
        <Fact
          grow
          label={t('controlledDrugs.time')}
          value={format.moment(line.at)}
        />
        <Fact
          grow
          label={t('controlledDrugs.balanceAfter')}
          value={amountIn(register, line.balance)}
        />
      </Row>
      {line.note ? (
        <Fact label={t('controlledDrugs.note')} value={line.note} />
      ) : null}
      <LineMarks line={line} />
      <QueryNotices register={register} line={line} />
      <LineHistory register={register} line={line} />
      {mayExplain && isQueried(line) && (
        <Button
          label={t('controlledDrugs.explain.action')}
          onPress={() => setStep('explain')}
        />
      )}
      <WitnessButtons register={register} line={line} />
      {!strikeOf(line) && mayStrike(line, actor, now) && (
        <Button
          variant="secondary"
          label={t('controlledDrugs.strike.action')}
          onPress={() => setStep('strike')}
        />
      )}
      {line.dose_id !== null && (
        <Button
          variant="secondary"
          label={t('controlledDrugs.openMar')}
          onPress={openMar}
        />
      )}
    </Sheet>
  );
}
