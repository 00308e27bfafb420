import { useNavigation } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import {
  awaitsWitness,
  balanceOf,
  isQueried,
  type LinedRegister,
} from '@santun/domain/controlled-drugs';
import ListChecks from 'lucide-react-native/icons/list-checks';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useClosedRegistersInfiniteQuery } from '../../api/controlled-drugs.ts';
import { loadedItems } from '../../api/reading.ts';
import { useResident } from '../../api/residents.ts';
import {
  Button,
  Card,
  CardList,
  EmptyState,
  FilterPills,
  ListRow,
  optionsOf,
  Panes,
  RowGroup,
  Screen,
  StatusPill,
} from '../../components/index.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useCan } from '../../redux/hooks.ts';
import { useIsWide } from '../../theme/index.ts';
import { ResidentAvatar } from '../residents/ResidentIdentity.tsx';
import { RegisterDetail } from './RegisterScreen.tsx';
import { linesWhere, useCupboard } from './useRegisters.ts';
import { AwaitingRow } from './useWaitingRows.tsx';
import { orderOf } from './wording.ts';

const LISTS = ['open', 'closed'] as const;

/** It shows no balance, because a count starts from this list. */
function RegisterRow({ register }: { register: LinedRegister }): ReactElement {
  const { t } = useTranslation();
  const resident = useResident(register.resident_id).currentData;
  const { lines, is_in_use } = register;
  return (
    <ListRow
      leading={resident && <ResidentAvatar resident={resident} size={48} />}
      title={register.drug}
      detail={orderOf(register)}
    >
      {lines.some(isQueried) && (
        <StatusPill
          tone="danger"
          label={t('controlledDrugs.marks.discrepancy')}
        />
      )}
      {lines.some(awaitsWitness) && (
        <StatusPill
          tone="warning"
          label={t('controlledDrugs.awaitingWitness')}
        />
      )}
      {!is_in_use && balanceOf(lines) > 0 && (
        <StatusPill tone="info" label={t('controlledDrugs.leftOver')} />
      )}
    </ListRow>
  );
}

function Cupboard({
  openId,
  onOpen,
}: {
  openId?: string;
  onOpen: (id: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mayCount = useCan('care.record');
  const mayWitness = useCan('drugs.witness');
  const [list, setList] = useState<(typeof LISTS)[number]>('open');
  const isOpen = list === 'open';
  const { reading, registers } = useCupboard();
  const closed = useClosedRegistersInfiniteQuery(
    isOpen ? skipToken : undefined,
  );
  const awaited = linesWhere(registers, awaitsWitness).length;
  return (
    <Screen
      title={t('controlledDrugs.title')}
      toolbar={
        <FilterPills
          options={optionsOf(LISTS, name => t(`controlledDrugs.lists.${name}`))}
          value={list}
          onChange={setList}
        />
      }
      footer={
        mayCount &&
        registers.length > 0 && (
          <Button
            glyph={ListChecks}
            label={t('controlledDrugs.count.title')}
            onPress={() => navigation.navigate('DrugCount')}
          />
        )
      }
    >
      <CardList
        reading={isOpen ? reading : closed}
        items={isOpen ? registers : loadedItems(closed)}
        header={
          isOpen &&
          mayWitness &&
          awaited > 0 && (
            <RowGroup>
              <AwaitingRow count={awaited} />
            </RowGroup>
          )
        }
        renderItem={register => (
          <Card
            selected={register.id === openId}
            onPress={() => onOpen(register.id)}
          >
            <RegisterRow register={register} />
          </Card>
        )}
        empty={
          <EmptyState
            glyph={LockKeyhole}
            title={t(`controlledDrugs.none.${list}`)}
            hint={t(`controlledDrugs.noneHint.${list}`)}
          />
        }
      />
    </Screen>
  );
}

export function CupboardScreen({
  route,
  navigation,
}: RouteProps<'ControlledDrugs'>): ReactElement {
  const { t } = useTranslation();
  const openId = route.params?.open;
  if (!useIsWide())
    return (
      <Cupboard onOpen={id => navigation.navigate('DrugRegister', { id })} />
    );
  return (
    <Panes
      list={
        <Cupboard
          openId={openId}
          onOpen={open => navigation.setParams({ open })}
        />
      }
    >
      {openId ? (
        <RegisterDetail isPane key={openId} id={openId} />
      ) : (
        <EmptyState
          glyph={LockKeyhole}
          title={t('controlledDrugs.choose')}
          hint={t('controlledDrugs.chooseHint')}
        />
      )}
    </Panes>
  );
}
