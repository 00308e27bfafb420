import {
  daysOfWeek,
  leaveOn,
  SHIFT_KINDS,
  shiftsOn,
  type RosterWeek,
  type ShiftKind,
} from '@santun/domain/roster';
import type { StaffMember } from '@santun/domain/staff';
import type { Day } from '@santun/domain/time';
import { memoize, without, xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as newId } from 'uuid';
import { usePlaceShiftMutation } from '../../api/roster.ts';
import {
  Card,
  FieldFrame,
  Icon,
  Notice,
  Pill,
  Row,
  Sheet,
  Typography,
  useAction,
} from '../../components/index.ts';
import { describeFailure } from '../../i18n/i18n.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { space, themedStyles } from '../../theme/index.ts';
import { hoursOf, SHIFT_GLYPHS, useShiftWords } from './shiftWords.ts';
import { WardPills } from './WardPills.tsx';

interface Props {
  week: RosterWeek;
  person: StaffMember;
  day: Day;
  onClose: () => void;
}

/** The second of two taps: choosing a preset places it, on one day or on several. */
export function PlaceSheet({
  week,
  person: { user_id, full_name },
  day,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const words = useShiftWords();
  const [placeShift] = usePlaceShiftMutation();
  const [ward, setWard] = useState(
    week.shifts.find(shift => shift.user_id === user_id)?.ward ?? '',
  );
  const [freeDays] = useState(() =>
    without(daysOfWeek(day), day).filter(
      other =>
        shiftsOn(week.shifts, { user_id, day: other }).length === 0 &&
        !leaveOn(week.leave, { user_id, day: other }),
    ),
  );
  const [moreDays, setMoreDays] = useState<Day[]>([]);
  // Trying again after a failure sends the same ids, and so places no day twice.
  const [idFor] = useState(() =>
    memoize<(key: string) => string>(() => newId()),
  );
  const leave = leaveOn(week.leave, { user_id, day });

  const { run, isBusy, failure } = useAction(
    async (kind: ShiftKind) => {
      for (const chosen of [day, ...moreDays]) {
        const shift = { user_id, day: chosen, kind, ward };
        await placeShift({
          ...shift,
          id: idFor(JSON.stringify(shift)),
        }).unwrap();
      }
      onClose();
    },
    { showsOwnFailure: true },
  );

  return (
    <Sheet
      title={full_name}
      subtitle={format.day(day, 'longWeekdayDate')}
      onClose={onClose}
    >
      {leave && <Notice tone="warning" text={words.leave(leave)} />}
      <FieldFrame label={t('roster.ward')}>
        <WardPills week={week} value={ward} onChange={setWard} />
      </FieldFrame>
      {freeDays.length > 0 && (
        <FieldFrame label={t('roster.alsoOn')}>
          <Row wrap gap={space.sm} style={styles.days}>
            {freeDays.map(other => (
              <Pill
                key={other}
                role="checkbox"
                label={format.day(other, 'weekday')}
                selected={moreDays.includes(other)}
                onPress={() => setMoreDays(xor(moreDays, [other]))}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
      {failure && <Notice tone="danger" text={describeFailure(failure)} />}
      <FieldFrame label={t('roster.choosePreset')}>
        <Row
          wrap
          gap={space.sm}
          align="stretch"
          aria-busy={isBusy}
          style={isBusy && styles.busy}
        >
          {SHIFT_KINDS.map(kind => (
            <Card key={kind} onPress={() => run(kind)} style={styles.preset}>
              <Row gap={space.sm}>
                <Icon glyph={SHIFT_GLYPHS[kind]} />
                <Typography variant="button">
                  {t(`roster.kinds.${kind}`)}
                </Typography>
              </Row>
              <Typography variant="caption" ink="primary">
                {hoursOf(week.presets[kind])}
              </Typography>
            </Card>
          ))}
        </Row>
      </FieldFrame>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colours, hasLargeText }) => ({
  days: { rowGap: 0 },
  preset: {
    flexGrow: 1,
    flexBasis: hasLargeText ? '100%' : '40%',
    gap: 2,
    alignItems: 'center',
    padding: space.gap,
    backgroundColor: colours.tint,
  },
  busy: { opacity: 0.5 },
}));
