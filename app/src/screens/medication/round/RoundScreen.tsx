import { useFocusEffect } from '@react-navigation/native';
import type { MarEntry } from '@santun/domain/medication';
import {
  useCallback,
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import { Screen, type FrameProps } from '../../../components/index.ts';
import type { RouteProps } from '../../../navigation/routes.ts';
import { TabScreen } from '../../../navigation/TabScreen.tsx';
import { DoseSheet } from '../doses/DoseSheet.tsx';
import { RoundStops } from './RoundStops.tsx';
import { RoundToolbar } from './RoundToolbar.tsx';
import { RoundContext, useRound } from './useRound.ts';

function Round({
  Frame,
  firstId,
}: {
  Frame: ComponentType<FrameProps & { title: string }>;
  firstId?: string;
}): ReactElement {
  const { t } = useTranslation();
  const [ward, setWard] = useState('');
  const [chosenId, setChosenId] = useState(firstId);
  const [tapped, setTapped] = useState<MarEntry>();
  // The round being worked on stays put, and moves on with the clock once the screen is left.
  useFocusEffect(useCallback(() => setChosenId(firstId), [firstId]));

  const round = useRound(ward, chosenId);
  const openDose = useLatestCallback((entry: MarEntry) => {
    setChosenId(round.shownId);
    setTapped(entry);
  });
  // The round is handed past the frame, so that a dose draws only its card and the count.
  const screen = useMemo(
    () => (
      <Frame
        title={t('common.tabs.Round')}
        toolbar={
          <RoundToolbar ward={ward} onWard={setWard} onChoose={setChosenId} />
        }
      >
        <RoundStops ward={ward} onChoose={setChosenId} onTap={openDose} />
      </Frame>
    ),
    [Frame, t, ward, openDose],
  );
  return (
    <RoundContext value={round}>
      {screen}
      {tapped && (
        <DoseSheet
          tapped={tapped}
          resident={round.residents.find(({ id }) => id === tapped.resident_id)}
          sources={round.orders}
          onClose={() => setTapped(undefined)}
        />
      )}
    </RoundContext>
  );
}

export function RoundScreen(): ReactElement {
  return <Round Frame={TabScreen} />;
}

/** Reached from Home and from alerts, also by the roles that have no Round tab. */
export function LinkedRoundScreen({
  route,
}: RouteProps<'MedicationRound'>): ReactElement {
  return <Round Frame={Screen} firstId={route.params.id} />;
}
