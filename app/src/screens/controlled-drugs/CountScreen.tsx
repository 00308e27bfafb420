import { useNavigation } from '@react-navigation/native';
import {
  balanceOf,
  cupboardCountSchema,
  differenceOf,
  strikeOf,
  type LinedRegister,
} from '@santun/domain/controlled-drugs';
import { naturalKey } from '@santun/domain/residents';
import type { Instant } from '@santun/domain/time';
import { groupBy, keyBy, sortBy } from 'es-toolkit';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v5 as derivedId } from 'uuid';
import { clock } from '../../api/client.ts';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  Button,
  Card,
  EmptyState,
  FormScreen,
  ListRow,
  Loaded,
  Notice,
  RowGroup,
  Screen,
  ScrollBody,
  Section,
  StatusPill,
  Typography,
  useForm,
} from '../../components/index.ts';
import { useIsOnline } from '../../redux/hooks.ts';
import { useDrugWriter } from './drugWrites.ts';
import { QuantityField } from './QuantityField.tsx';
import { linesWhere, useCupboard, type PlacedLine } from './useRegisters.ts';
import { amountIn, orderOf } from './wording.ts';

function useByWard(registers: LinedRegister[]): [string, LinedRegister[]][] {
  const { t } = useTranslation();
  const residents = keyBy(
    useResidentsQuery().currentData ?? [],
    ({ id }) => id,
  );
  const wards = groupBy(
    registers,
    ({ resident_id }) =>
      residents[resident_id]?.ward || t('controlledDrugs.count.noWard'),
  );
  return sortBy(Object.entries(wards), [([ward]) => naturalKey(ward)]);
}

function CountForm({
  stocked,
  onSaved,
}: {
  stocked: LinedRegister[];
  onSaved: (entryIds: string[]) => void;
}): ReactElement {
  const { t } = useTranslation();
  const { enter } = useDrugWriter();
  // The boxes must not move while someone is working down them.
  const [registers] = useState(stocked);
  // A dose taken between counting a drug and saving the whole form comes after that count.
  const countedAt = useRef<Record<string, Instant>>({});
  const form = useForm({
    worksOffline: true,
    schema: cupboardCountSchema(registers),
    draft: Object.fromEntries(registers.map(({ id }) => [id, ''])),
    async onSubmit(counts, formId) {
      const entryIds: string[] = [];
      for (const register of registers) {
        const quantity = counts[register.id];
        if (quantity == null) continue;
        const id = derivedId(register.id, formId);
        const at = countedAt.current[register.id];
        await enter(id, register, { kind: 'count', quantity, at });
        entryIds.push(id);
      }
      onSaved(entryIds);
    },
  });
  return (
    <FormScreen form={form} title={t('controlledDrugs.count.title')}>
      <Typography ink="muted">{t('controlledDrugs.count.hint')}</Typography>
      {useByWard(registers).map(([ward, ofWard]) => (
        <Section key={ward} title={ward}>
          <Card>
            {ofWard.map(register => (
              <QuantityField
                key={register.id}
                form={form}
                name={register.id}
                unit={register.unit}
                label={`${register.drug}\n${orderOf(register)}`}
                onChangeText={() => {
                  countedAt.current[register.id] = clock.now();
                }}
              />
            ))}
          </Card>
        </Section>
      ))}
    </FormScreen>
  );
}

function CountResult({ counts }: { counts: PlacedLine[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const differs = ({ line }: PlacedLine): boolean => differenceOf(line) !== 0;
  const count = counts.filter(differs).length;
  return (
    <Screen
      title={t('controlledDrugs.count.saved')}
      footer={
        <Button
          label={t('controlledDrugs.count.done')}
          onPress={() => navigation.goBack()}
        />
      }
    >
      <ScrollBody>
        {count > 0 ? (
          <Notice
            tone="danger"
            title={t('controlledDrugs.count.differ', { count })}
            text={t(
              isOnline
                ? 'controlledDrugs.count.alerted'
                : 'controlledDrugs.count.tellNurse',
            )}
          />
        ) : (
          <Notice tone="success" title={t('controlledDrugs.count.allMatch')} />
        )}
        <Typography ink="muted">{t('controlledDrugs.ownEntry')}</Typography>
        <RowGroup>
          {sortBy(counts, [placed => !differs(placed)]).map(placed => {
            const { register, line } = placed;
            return (
              <ListRow
                key={line.id}
                title={register.drug}
                detail={orderOf(register)}
                onPress={() =>
                  navigation.navigate('DrugRegister', { id: register.id })
                }
              >
                {differs(placed) ? (
                  <StatusPill
                    tone="danger"
                    label={t('controlledDrugs.miscounted', {
                      counted: line.quantity,
                      expected: line.expected,
                    })}
                  />
                ) : (
                  <StatusPill
                    tone="success"
                    label={t('controlledDrugs.count.matches', {
                      amount: amountIn(register, line.quantity),
                    })}
                  />
                )}
              </ListRow>
            );
          })}
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

/** The expected figures show only once the count is saved. */
export function CountScreen(): ReactElement {
  const { t } = useTranslation();
  const { reading, registers } = useCupboard();
  const [saved, setSaved] = useState<string[]>();
  if (saved)
    return (
      <CountResult
        counts={linesWhere(
          registers,
          line => saved.includes(line.id) && !strikeOf(line),
        )}
      />
    );
  const title = t('controlledDrugs.count.title');
  const stocked = registers.filter(
    ({ is_in_use, lines }) => is_in_use || balanceOf(lines) !== 0,
  );
  return (
    <Loaded reading={reading} screenTitle={title}>
      {() =>
        stocked.length > 0 ? (
          <CountForm stocked={stocked} onSaved={setSaved} />
        ) : (
          <Screen title={title}>
            <EmptyState
              glyph={LockKeyhole}
              title={t('controlledDrugs.none.open')}
              hint={t('controlledDrugs.noneHint.open')}
            />
          </Screen>
        )
      }
    </Loaded>
  );
}
