import { peopleOf, type RosterWeek, type Shift } from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import type { Day } from '@santun/domain/time';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import {
  Column,
  EmptyState,
  listWindow,
  Notice,
  SearchField,
} from '../../components/index.ts';
import { useCan } from '../../redux/hooks.ts';
import { space, themedStyles, useIsWide } from '../../theme/index.ts';
import { CoverCell, CoverLabel, NoNurseNotice } from './Cover.tsx';
import { DayCell } from './DayCell.tsx';
import { DayHeading } from './DayHeading.tsx';
import { DaySheet } from './DaySheet.tsx';
import { GridRow, type WeekProps } from './GridRow.tsx';
import { PersonLabel } from './PersonLabel.tsx';
import { PlaceSheet } from './PlaceSheet.tsx';
import { ShiftSheet } from './ShiftSheet.tsx';
import { DraftsNote } from './WeekActions.tsx';

/** What was tapped: a day, a person's day, or one of their shifts. */
interface Opened {
  day: Day;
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
  return (
    <View style={[styles.ruled, useIsWide() ? styles.tight : styles.roomy]}>
      <GridRow
        monday={week.monday}
        label={<PersonLabel week={week} person={person} />}
      >
        {day => (
          <DayCell
            {...{ week, person, day, isPlanning }}
            onPress={shift =>
              onOpen(isPlanning ? { day, person, shift } : { day })
            }
          />
        )}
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

  const searchField = (
    <SearchField
      label={t('roster.search')}
      value={search}
      onChange={setSearch}
    />
  );
  const cover = (
    <GridRow monday={week.monday} label={<CoverLabel />}>
      {day => (
        <CoverCell
          {...{ week, staff, day }}
          onPress={() => setOpened({ day })}
        />
      )}
    </GridRow>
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
        {isWide && cover}
      </Column>
      <FlatList
        data={peopleOf(week, staff, search)}
        keyExtractor={({ user_id }) => user_id}
        renderItem={({ item }) => (
          <PersonRow week={week} person={item} onOpen={setOpened} />
        )}
        ListHeaderComponent={
          <Column style={isWide ? styles.tight : styles.roomy}>
            {!isWide && cover}
            <Column
              gap={space.sm}
              style={isWide ? styles.wideNotes : styles.notes}
            >
              {age}
              {week.shifts.length === 0 && (
                <Notice
                  tone="neutral"
                  text={t(
                    canPlan ? 'roster.emptyPlan' : 'roster.unpublishedHint',
                  )}
                />
              )}
              <NoNurseNotice week={week} staff={staff} />
              <DraftsNote monday={week.monday} shifts={week.shifts} />
              {!isWide && searchField}
            </Column>
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            glyph={SearchX}
            title={t('roster.noMatch')}
            hint={t('roster.noMatchHint')}
          />
        }
        {...listWindow(isWide ? 60 : 140)}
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
  roomy: { paddingVertical: 10 },
  notes: { paddingHorizontal: space.gap },
  wideNotes: { paddingHorizontal: space.gutter },
}));
