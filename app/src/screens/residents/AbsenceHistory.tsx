import {
  permissionToCorrect,
  type AbsenceEntry,
  type Resident,
} from '@santun/domain/residents';
import { dayOf } from '@santun/domain/time';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hospital from 'lucide-react-native/icons/hospital';
import House from 'lucide-react-native/icons/house';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useResidentAbsencesInfiniteQuery } from '../../api/residents.ts';
import {
  Button,
  Card,
  Column,
  IconButton,
  IconDisc,
  Loaded,
  Row,
  Typography,
} from '../../components/index.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan, useTimezone } from '../../redux/hooks.ts';
import { CorrectionSheet } from './CorrectionSheet.tsx';

function Absence({
  resident,
  absence,
}: {
  resident: Resident;
  absence: AbsenceEntry;
}): ReactElement {
  const { t } = useTranslation();
  const { moment, time } = useFormat();
  const timezone = useTimezone();
  const canCorrect = useCan(permissionToCorrect(absence));
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { kind, reason, starts_at, ends_at, note, reviewed_at, reviewer_name } =
    absence;
  const isOneDay =
    ends_at && dayOf(ends_at, timezone) === dayOf(starts_at, timezone);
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
            ? `${moment(starts_at)} – ${(isOneDay ? time : moment)(ends_at)}`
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
      {canCorrect && (
        <IconButton
          filled
          glyph={Pencil}
          label={t('residents.away.correct')}
          onPress={() => setIsCorrecting(true)}
        />
      )}
      {isCorrecting && (
        <CorrectionSheet
          resident={resident}
          absence={absence}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Row>
  );
}

export function AbsenceHistory({
  resident,
}: {
  resident: Resident;
}): ReactElement {
  const { t } = useTranslation();
  const reading = useResidentAbsencesInfiniteQuery(resident.id);
  return (
    <Card>
      <Loaded compact reading={reading}>
        {({ pages }) => {
          const absences = pages.flatMap(({ items }) => items);
          if (absences.length === 0)
            return (
              <Typography ink="muted">{t('residents.away.never')}</Typography>
            );
          return absences.map(absence => (
            <Absence key={absence.id} resident={resident} absence={absence} />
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
