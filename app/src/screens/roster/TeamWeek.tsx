import { peopleOf, type RosterWeek, type Shift } from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import type { Day } from '@santun/domain/time';
import SearchX from 'lucide-react-native/icons/search-x';
import {
  memo,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, useWindowDimensions, View } from 'react-native';
import {
  Column,
  EmptyState,
  listWindow,
  Notice,
  SearchField,
} from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';
import { space, themedStyles, useIsWide, useTheme } from '../../theme/index.ts';
import { CoverRow, CoverSummary } from './Cover.tsx';
import { CoverSheet } from './CoverSheet.tsx';
import { DayHeading } from './DayHeading.tsx';
import { DaySheet } from './DaySheet.tsx';
import { GridRow, type WeekProps } from './GridRow.tsx';
import { PersonLabel } from './PersonLabel.tsx';
import { PlaceSheet } from './PlaceSheet.tsx';
import { ShiftSheet } from './ShiftSheet.tsx';
import { useDayCells } from './useDayCells.tsx';
import { DraftsNote } from './WeekActions.tsx';

// Below this window width a day's column is too narrow for its counts.
const COVER_FROM_WIDTH = 1200;

/** What was tapped: the week's cover, a day, a person's day, or one of their shifts. */
interface Opened {
  day?: Day;
  person?: StaffMember;
  shift?: Shift;
}

interface PersonRowProps {
  week: RosterWeek;
  person: StaffMember;
  onOpen: (opened: Opened) => void;
}

// Opening a sheet must not draw a few hundred cells again.
const PersonRow = memo(function PersonRow({
  week,
  person,
  onOpen,
}: PersonRowProps): ReactElement {
  const styles = useStyles();
  const isPlanning = useCan('roster.write');
  const cellsOf = useDayCells(week, isPlanning);
  return (
    <View style={[styles.ruled, useIsWide() ? styles.tight : styles.roomy]}>
      <GridRow
        monday={week.monday}
        label={<PersonLabel week={week} person={person} />}
      >
        {day =>
          cellsOf(person, day, shift =>
            onOpen(isPlanning ? { day, person, shift } : { day }),
          )
        }
      </GridRow>
    </View>
  );
});

function OpenedSheet({
  opened: { day, person, shift },
  onOpen,
  ...props
}: WeekProps & {
  opened: Opened;
  onOpen: (opened?: Opened) => void;
}): ReactElement {
  const close = (): void => onOpen(undefined);
  if (!day)
    return (
      <CoverSheet
        {...props}
        onOpenDay={chosen => onOpen({ day: chosen })}
        onClose={close}
      />
    );
  if (!person) return <DaySheet {...props} day={day} onClose={close} />;
  if (!shift)
    return (
      <PlaceSheet week={props.week} person={person} day={day} onClose={close} />
    );
  return (
    <ShiftSheet
      week={props.week}
      shift={shift}
      onAddAnother={() => onOpen({ day, person })}
      onClose={close}
    />
  );
}

export function TeamWeek({
  week,
  staff,
  age,
}: WeekProps & { age: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWide = useIsWide();
  const canPlan = useCan('roster.write');
  const [search, setSearch] = useState('');
  const [opened, setOpened] = useState<Opened>();
  const hasCoverRow =
    useWindowDimensions().width >= COVER_FROM_WIDTH * useTheme().textScale;
  const people = useMemo(
    () => peopleOf(week, staff, search),
    [week, staff, search],
  );

  const searchField = (
    <SearchField
      label={t('roster.search')}
      value={search}
      onChange={setSearch}
    />
  );
  return (
    <View style={styles.grid}>
      <Column gap={space.xs} style={[styles.ruled, styles.tight]}>
        <GridRow monday={week.monday} label={isWide && searchField}>
          {day => (
            <DayHeading
              week={week}
              day={day}
              onPress={() => setOpened({ day })}
            />
          )}
        </GridRow>
        {hasCoverRow && (
          <CoverRow week={week} staff={staff} onOpen={setOpened} />
        )}
      </Column>
      <FlatList
        data={people}
        keyExtractor={({ user_id }) => user_id}
        renderItem={({ item }) => (
          <PersonRow week={week} person={item} onOpen={setOpened} />
        )}
        ListHeaderComponent={
          <Column
            gap={space.sm}
            style={isWide ? styles.wideNotes : styles.notes}
          >
            {age}
            {week.shifts.length === 0 ? (
              <Notice
                tone="neutral"
                text={t(
                  canPlan ? 'roster.emptyPlan' : 'roster.unpublishedHint',
                )}
              />
            ) : (
              !hasCoverRow && (
                <CoverSummary
                  week={week}
                  staff={staff}
                  onPress={() => setOpened({})}
                />
              )
            )}
            <DraftsNote monday={week.monday} shifts={week.shifts} />
            {!isWide && searchField}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            glyph={SearchX}
            title={t('roster.noMatch')}
            hint={t('roster.noMatchHint')}
          />
        }
        {...listWindow(isWide ? 70 : 150)}
        keyboardShouldPersistTaps="handled"
      />
      {opened && (
        <OpenedSheet {...{ week, staff, opened }} onOpen={setOpened} />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colours }) => ({
  grid: { flex: 1, backgroundColor: colours.surface },
  ruled: { borderBottomWidth: 1, borderBottomColor: colours.hairline },
  tight: { paddingVertical: space.xs },
  roomy: { paddingVertical: space.gap },
  notes: { padding: space.gap, paddingBottom: space.xs },
  wideNotes: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
}));
