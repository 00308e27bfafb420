import {
  awaitsWitness,
  strikeOf,
  verdictOn,
} from '@santun/domain/controlled-drugs';
import UserCheck from 'lucide-react-native/icons/user-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { clock } from '../../api/client.ts';
import {
  Button,
  CardList,
  Divider,
  EmptyState,
  ListRow,
  Screen,
  Typography,
} from '../../components/index.ts';
import { linesWhere, useCupboard } from './useRegisters.ts';
import { useWitnessing } from './WitnessButtons.tsx';
import { WitnessCard } from './WitnessCard.tsx';
import { orderOf } from './wording.ts';

export function WitnessScreen(): ReactElement {
  const { t } = useTranslation();
  const { reading, registers } = useCupboard();
  const { run, isBusy, isMineToWitness } = useWitnessing();
  const [openedAt] = useState(() => clock.now());
  // A confirmed line stays, or the next one would slide under a thumb that taps twice.
  const listed = linesWhere(
    registers,
    line => awaitsWitness(line) || (verdictOn(line)?.acted_at ?? '') > openedAt,
  );
  const counts = listed
    .filter(isMineToWitness)
    .filter(({ line }) => line.kind === 'count' && !strikeOf(line));
  return (
    <Screen
      title={t('controlledDrugs.witness.title')}
      footer={
        counts.length > 1 && (
          <Button
            label={t('controlledDrugs.witness.confirmCounts', {
              total: counts.length,
            })}
            busy={isBusy}
            onPress={() => run(counts)}
          />
        )
      }
    >
      <CardList
        reading={reading}
        items={listed}
        header={
          listed.length > 0 && (
            <Typography ink="muted">
              {t('controlledDrugs.witness.hint')}
            </Typography>
          )
        }
        renderItem={({ register, line }) => (
          <WitnessCard
            register={register}
            line={line}
            heading={
              <>
                <ListRow title={register.drug} detail={orderOf(register)} />
                <Divider />
              </>
            }
          />
        )}
        empty={
          <EmptyState
            glyph={UserCheck}
            tone="success"
            title={t('controlledDrugs.witness.none')}
            hint={t('controlledDrugs.witness.noneHint')}
          />
        }
      />
    </Screen>
  );
}
