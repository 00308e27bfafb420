import { countedEntries, type CareKind } from '@santun/domain/daily-care';
import type { Resident } from '@santun/domain/residents';
import { addDays, dayOf } from '@santun/domain/time';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  CardList,
  EmptyState,
  FilterPills,
  optionsOf,
  Stepper,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useToday } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { PartialListNotice } from '../amendments/PartialListNotice.tsx';
import { CareTiles } from './CareTiles.tsx';
import { EntryCard, EntrySheet } from './EntryCard.tsx';
import { DayFluids, WeekFluids } from './FluidCards.tsx';
import { isAccepted } from './localCare.ts';
import { QuickEntrySheet } from './QuickEntrySheet.tsx';
import { JustSaved } from './Undo.tsx';
import { useCareDays, useDailyCare } from './useDailyCare.ts';
import { WeightCard } from './WeightCard.tsx';

const VIEWS = ['day', 'fluids', 'weight'] as const;

export function DailyCareTab({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timezone = useTimezone();
  const today = useToday();
  const { reading, careOf } = useDailyCare();
  const care = careOf(resident);
  const [view, setView] = useState<(typeof VIEWS)[number]>('day');
  const [chosenDay, setChosenDay] = useState(
    resident.left_at && dayOf(resident.left_at, timezone),
  );
  const [recording, setRecording] = useState<CareKind>();
  const [savedIds, setSavedIds] = useState<string[]>([]);
  const [openId, setOpenId] = useState<string>();

  const day = chosenDay ?? today;
  const listing = useCareDays(resident, day, day);
  const accepted = listing.records.filter(isAccepted);
  const counted = countedEntries(accepted, timezone);
  const open = listing.records.find(({ id }) => id === openId);

  const views = {
    day: (
      <>
        <Stepper
          label={format.nearDay(day)}
          isLast={day >= today}
          onStep={direction => {
            const next = addDays(day, direction);
            setChosenDay(next === today ? null : next);
          }}
        />
        <PartialListNotice {...listing} />
        {listing.reading.currentData !== undefined && counted.length > 0 && (
          <DayFluids
            counted={counted}
            targets={day === today ? care.targets : undefined}
          />
        )}
      </>
    ),
    fluids: <WeekFluids resident={resident} lastDay={day} />,
    weight: <WeightCard care={care} />,
  };

  return (
    <>
      <CardList
        reading={view === 'day' ? listing.reading : reading}
        items={view === 'day' ? listing.records : []}
        renderItem={entry => (
          <EntryCard
            entry={entry}
            isReplaced={accepted.includes(entry) && !counted.includes(entry)}
            onPress={() => setOpenId(entry.id)}
          />
        )}
        header={
          <>
            {resident.status !== 'inactive' && (
              <>
                <CareTiles
                  care={care}
                  isKnown={reading.currentData !== undefined}
                  onRecord={setRecording}
                />
                <FilterPills
                  options={optionsOf(VIEWS, name =>
                    t(`dailyCare.views.${name}`),
                  )}
                  value={view}
                  onChange={setView}
                />
              </>
            )}
            {views[view]}
          </>
        }
        empty={
          view === 'day' && (
            <EmptyState
              glyph={HandHeart}
              title={t('dailyCare.none')}
              hint={t('dailyCare.noneHint')}
            />
          )
        }
      />
      <JustSaved care={care} ids={savedIds} />
      {recording && (
        <QuickEntrySheet
          care={care}
          kind={recording}
          onSaved={setSavedIds}
          onClose={() => setRecording(undefined)}
        />
      )}
      {open && (
        <EntrySheet
          resident={resident}
          entry={open}
          onClose={() => setOpenId(undefined)}
        />
      )}
    </>
  );
}
