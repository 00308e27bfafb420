import {
  allergyStanding,
  scheduleOf,
  versionOf,
  type MarEntry,
  type Order,
} from '@santun/domain/medication';
import type { Resident } from '@santun/domain/residents';
import { memo, type ReactElement } from 'react';
import { Card, Column, Typography } from '../../../components/index.ts';
import { useFormat } from '../../../i18n/useFormat.ts';
import { space } from '../../../theme/index.ts';
import {
  AllergyNotice,
  ResidentIdentity,
} from '../../residents/ResidentIdentity.tsx';
import { AllergyResult } from '../AllergyResult.tsx';
import { doseAndRoute } from '../wording.ts';

interface Props {
  resident: Resident;
  order: Order;
  entry: MarEntry;
}

/** The right resident, their allergies, and then the right drug, dose, route and time. */
export const DoseHeader = memo(function DoseHeader({
  resident,
  order,
  entry,
}: Props): ReactElement {
  const format = useFormat();
  const version = versionOf(order, entry.order_version);
  return (
    <Column gap={space.sm}>
      <ResidentIdentity resident={resident} photoSize={72} />
      <AllergyNotice resident={resident} />
      <AllergyResult
        check={allergyStanding(order, resident.allergies, version)}
      />
      <Card>
        <Column gap={2}>
          <Typography variant="title">{entry.drug}</Typography>
          <Typography variant="button">{doseAndRoute(entry)}</Typography>
          <Typography ink="muted">
            {entry.as_needed
              ? scheduleOf(version, format)
              : format.moment(entry.scheduled_at)}
          </Typography>
          {version.instructions ? (
            <Typography>{version.instructions}</Typography>
          ) : null}
        </Column>
      </Card>
    </Column>
  );
});
