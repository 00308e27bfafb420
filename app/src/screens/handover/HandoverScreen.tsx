import { validate } from '@santun/domain/core';
import {
  handoverKeySchema,
  ShiftClock,
  wardOf,
  type HandoverKey,
  type ShiftKey,
} from '@santun/domain/handover';
import { placesOf, type Resident } from '@santun/domain/residents';
import type { ShiftPresets } from '@santun/domain/roster';
import { dotted } from '@santun/domain/text';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLatestHandoversQuery } from '../../api/handover.ts';
import { useResidentsQuery } from '../../api/residents.ts';
import {
  FilterPills,
  Loaded,
  optionsOf,
  Screen,
  Stepper,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import type { RouteProps } from '../../navigation/routes.ts';
import { useNow } from '../../offline/useNow.ts';
import { useTimezone } from '../../redux/hooks.ts';
import { useOwnWard } from '../home/useOwnWard.ts';
import { shiftName, wardName } from './names.ts';
import { useWaitingHandovers } from './useHandovers.ts';
import { WardHandover } from './WardHandover.tsx';

function wardsOf(residents: Resident[]): string[] {
  const places = residents
    .filter(({ status }) => status !== 'inactive')
    .map(resident => ({ ...resident, ward: wardOf(resident) }));
  return [
    ...placesOf(places, 'ward'),
    ...(places.some(({ ward }) => !ward) ? [''] : []),
  ];
}

function Handovers({
  presets,
  residents,
  route,
  navigation,
}: RouteProps<'Handover'> & {
  presets: ShiftPresets;
  residents: Resident[];
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const clock = new ShiftClock(presets, useTimezone());
  const wards = useMemo(() => wardsOf(residents), [residents]);
  const ownWard = useOwnWard();
  // Fixed as the screen opens, so that acknowledging one does not slide in the next.
  const [likeliest] = useState<HandoverKey>(
    useWaitingHandovers()[0] ?? {
      ...clock.endingNear(now),
      ward: wards.find(name => name === ownWard) ?? wards[0] ?? '',
    },
  );
  const asked = validate(handoverKeySchema, route.params ?? {});
  const { ward, ...key } = asked.ok ? asked.value : likeliest;
  const shown = clock.named(key);
  const show = ({ day, shift }: ShiftKey, inWard: string = ward): void =>
    navigation.setParams({ day, shift, ward: inWard });

  return (
    <Screen
      title={t('handover.title')}
      subtitle={dotted(
        wardName(ward),
        `${format.time(shown.start)}–${format.time(shown.end)}`,
      )}
      toolbar={
        wards.length > 1 && (
          <FilterPills
            options={optionsOf(wards, wardName)}
            value={ward}
            onChange={chosen => show(shown, chosen)}
          />
        )
      }
    >
      <WardHandover key={ward} day={shown.day} shift={shown.shift} ward={ward}>
        <Stepper
          label={shiftName(shown, format)}
          isLast={shown.end > now}
          onStep={step =>
            show(step < 0 ? clock.before(shown) : clock.after(shown))
          }
        />
      </WardHandover>
    </Screen>
  );
}

export function HandoverScreen(props: RouteProps<'Handover'>): ReactElement {
  const title = useTranslation().t('handover.title');
  const people = useResidentsQuery();
  return (
    <Loaded reading={useLatestHandoversQuery()} screenTitle={title}>
      {({ presets }) => (
        <Loaded reading={people} screenTitle={title}>
          {residents => (
            <Handovers {...props} presets={presets} residents={residents} />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
