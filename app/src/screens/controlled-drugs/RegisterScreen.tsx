import {
  balanceOf,
  isQueried,
  type LinedRegister,
} from '@santun/domain/controlled-drugs';
import { dotted } from '@santun/domain/text';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useDrugLinesInfiniteQuery,
  useDrugRegisterQuery,
  useOpenRegistersQuery,
} from '../../api/controlled-drugs.ts';
import { loadedItems } from '../../api/reading.ts';
import {
  Button,
  Card,
  CardList,
  Column,
  EmptyState,
  Fact,
  Loaded,
  Notice,
  Row,
  Screen,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { LineRow } from './LineRow.tsx';
import { LineSheet } from './LineSheet.tsx';
import { MovementSheet } from './MovementSheet.tsx';
import { useWithQueued } from './useRegisters.ts';
import { amountIn, orderOf } from './wording.ts';

function Standing({
  register,
  onOpen,
}: {
  register: LinedRegister;
  onOpen: (lineId: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const balance = balanceOf(register.lines);
  return (
    <Card>
      <Row spread wrap align="flex-start">
        <Column gap={0}>
          <Typography variant="small" ink="muted">
            {t('controlledDrugs.balance')}
          </Typography>
          <Typography variant="figure" ink={balance < 0 ? 'danger' : 'ink'}>
            {amountIn(register, balance)}
          </Typography>
        </Column>
        <Fact
          label={t('controlledDrugs.oneDose')}
          value={amountIn(register, register.dose_quantity)}
        />
      </Row>
      {!register.is_in_use && balance > 0 && (
        <Notice
          tone="warning"
          title={t('controlledDrugs.leftOver')}
          text={t('controlledDrugs.leftOverHint')}
        />
      )}
      {register.lines.filter(isQueried).map(({ id, at }) => (
        <Button
          key={id}
          compact
          variant="danger"
          label={dotted(
            t('controlledDrugs.marks.discrepancy'),
            format.moment(at),
          )}
          onPress={() => onOpen(id)}
        />
      ))}
    </Card>
  );
}

export function RegisterDetail({
  id,
  isPane,
}: {
  id: string;
  isPane?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const mayRecord = useCan('care.record');
  const [openId, setOpenId] = useState<string>();
  const [isAdding, setIsAdding] = useState(false);
  const reading = useDrugRegisterQuery(id);
  const held = useOpenRegistersQuery().currentData?.find(one => one.id === id);
  const pages = useDrugLinesInfiniteQuery(id);
  const { currentData } = pages;
  const older = useMemo(
    () => loadedItems({ currentData }).reverse(),
    [currentData],
  );
  const local = useWithQueued(held ?? reading.currentData, older);
  const open = local?.lines.find(line => line.id === openId);
  return (
    <Loaded
      reading={{ ...reading, currentData: local }}
      screenTitle={t('controlledDrugs.title')}
    >
      {register => (
        <Screen
          isPane={isPane}
          title={register.drug}
          subtitle={orderOf(register)}
          footer={
            mayRecord && (
              <Button
                glyph={Plus}
                label={t('controlledDrugs.movement.title')}
                onPress={() => setIsAdding(true)}
              />
            )
          }
        >
          <CardList
            reading={pages}
            items={[...register.lines].reverse()}
            header={
              <>
                <Standing register={register} onOpen={setOpenId} />
                {pages.isError && (
                  <Notice text={t('controlledDrugs.partlyLoaded')} />
                )}
              </>
            }
            renderItem={line => (
              <Card onPress={() => setOpenId(line.id)}>
                <LineRow register={register} line={line} />
              </Card>
            )}
            empty={
              <EmptyState
                glyph={BookOpen}
                title={t('controlledDrugs.noEntries')}
                hint={t('controlledDrugs.noEntriesHint')}
              />
            }
          />
          {open && (
            <LineSheet
              register={register}
              line={open}
              onClose={() => setOpenId(undefined)}
            />
          )}
          {isAdding && (
            <MovementSheet
              register={register}
              onClose={() => setIsAdding(false)}
            />
          )}
        </Screen>
      )}
    </Loaded>
  );
}

export function RegisterScreen({
  route,
}: RouteProps<'DrugRegister'>): ReactElement {
  return <RegisterDetail id={route.params.id} />;
}
