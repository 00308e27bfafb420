import type { AbsenceEntry } from '@santun/domain/residents';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentAbsencesInfiniteQuery } from '../../api/residents.ts';
import {
  Button,
  Card,
  Column,
  IconDisc,
  Loaded,
  Row,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';

function Absence({ absence }: { absence: AbsenceEntry }): ReactElement {
  const { t } = useTranslation();
  const { moment } = useFormat();
  const { kind, reason, starts_at, ends_at, note, reviewed_at, reviewer_name } =
    absence;
  const awayGlyph = reason === 'hospital' ? Hospital : House;
  return (
    <Row align="flex-start">
      <IconDisc glyph={kind === 'away' ? awayGlyph : DoorOpen} />
      <Column grow gap={2}>
        <Typography variant="strong">
          {t(`residents.reasons.${reason ?? 'unstated'}`)}
        </Typography>
        <Typography variant="caption" ink="muted">
          {ends_at
            ? `${moment(starts_at)} – ${moment(ends_at)}`
            : moment(starts_at)}
        </Typography>
        {note ? <Typography>{note}</Typography> : null}
        {reviewed_at && (
          <Typography variant="caption" ink="success">
            {t('residents.review.by', {
              name: reviewer_name,
              when: moment(reviewed_at),
            })}
          </Typography>
        )}
      </Column>
    </Row>
  );
}

export function AbsenceHistory({
  residentId,
}: {
  residentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useResidentAbsencesInfiniteQuery(residentId);
  return (
    <Card>
      <Loaded reading={reading}>
        {({ pages }) => {
          const absences = pages.flatMap(({ items }) => items);
          if (absences.length === 0)
            return (
              <Typography ink="muted">{t('residents.away.never')}</Typography>
            );
          return absences.map(absence => (
            <Absence key={absence.id} absence={absence} />
          ));
        }}
      </Loaded>
      {reading.hasNextPage && (
        <Button
          compact
          variant="plain"
          label={t('residents.away.earlier')}
          busy={reading.isFetchingNextPage}
          onPress={() => void reading.fetchNextPage()}
        />
      )}
    </Card>
  );
}
