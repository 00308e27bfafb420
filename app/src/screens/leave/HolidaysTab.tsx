import {
  holidayName,
  type Holiday,
  type HolidayList,
  type ObservedHoliday,
} from '@santun/domain/leave';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useHolidaysQuery, useSaveHolidaysMutation } from '../../api/leave.ts';
import {
  Button,
  Column,
  EmptyState,
  Footer,
  ListRow,
  Loaded,
  Notice,
  ReadingAge,
  RowGroup,
  ScrollBody,
  StatusPill,
  toast,
  useAction,
} from '../../components/index.ts';
import { appLanguage } from '../../i18n/phrases.ts';
import { useFormat } from '../../i18n/useFormat.ts';
import { useCan, useMember } from '../../redux/hooks.ts';
import { HolidaySheet } from './HolidaySheet.tsx';
import { useYearStepper } from './useYearStepper.tsx';

function Unconfirmed({ list }: { list: HolidayList }): ReactElement {
  const { t } = useTranslation();
  const state = t(`accounts.states.${useMember().centre.state}`);
  const canEdit = useCan('leave.manage');
  const [save] = useSaveHolidaysMutation();
  const confirm = useAction(async () => {
    await save(list).unwrap();
    toast(t('common.saved'));
  });
  return (
    <>
      <Notice
        tone="warning"
        title={t('leave.unconfirmed')}
        text={t(
          canEdit ? 'leave.unconfirmedHintAdmin' : 'leave.unconfirmedHint',
          { state },
        )}
      />
      {canEdit && (
        <Button
          variant="secondary"
          label={t('leave.confirmHolidays')}
          busy={confirm.isBusy}
          onPress={() => confirm.run()}
        />
      )}
    </>
  );
}

function HolidayRow({
  holiday,
  onPress,
}: {
  holiday: ObservedHoliday;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      title={holidayName(holiday.name, appLanguage())}
      detail={format.day(holiday.date, 'longWeekdayDate')}
      onPress={onPress}
    >
      {holiday.replaced_on !== null && (
        <StatusPill
          tone="info"
          label={t('leave.replacedOn', {
            day: format.day(holiday.replaced_on, 'weekdayDate'),
          })}
        />
      )}
      {holiday.may_move && <StatusPill label={t('leave.mayMove')} />}
    </ListRow>
  );
}

export function HolidaysTab(): ReactElement {
  const { t } = useTranslation();
  const canEdit = useCan('leave.manage');
  const [year, stepper] = useYearStepper();
  const reading = useHolidaysQuery(year);
  const [editing, setEditing] = useState<{ holiday?: Holiday }>();
  return (
    <>
      <ScrollBody>
        <Column>
          <ReadingAge reading={reading} />
          {stepper}
          <Loaded reading={reading}>
            {list =>
              list.holidays.length === 0 ? (
                <EmptyState
                  glyph={CalendarDays}
                  title={t('leave.noHolidays', { year })}
                  hint={t(
                    canEdit
                      ? 'leave.noHolidaysHintAdmin'
                      : 'leave.noHolidaysHint',
                  )}
                />
              ) : (
                <>
                  {!list.confirmed && <Unconfirmed list={list} />}
                  <RowGroup>
                    {list.holidays.map(holiday => (
                      <HolidayRow
                        key={holiday.date + holiday.name}
                        holiday={holiday}
                        onPress={
                          canEdit ? () => setEditing({ holiday }) : undefined
                        }
                      />
                    ))}
                  </RowGroup>
                </>
              )
            }
          </Loaded>
        </Column>
      </ScrollBody>
      {canEdit && reading.currentData && (
        <Footer>
          <Button
            label={t('leave.addHoliday')}
            onPress={() => setEditing({})}
          />
        </Footer>
      )}
      {editing && reading.currentData && (
        <HolidaySheet
          list={reading.currentData}
          holiday={editing.holiday}
          onClose={() => setEditing(undefined)}
        />
      )}
    </>
  );
}
